import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasStatus } from '../api/apiError';
import { PERSISTED_FAMILIES } from './offlineCache';
import type { QueryFamily } from './queryKeys';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // What the user may no longer see must not stay readable from the cache.
      onError: (error, query) => {
        if (hasStatus(error, 404)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // Offline, a call fails at once and the screen says so, instead of pausing unnoticed.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  for (const family of PERSISTED_FAMILIES) {
    queryClient.setQueryDefaults([family], { gcTime: Infinity });
  }
  return queryClient;
}

/** Marks the queries of `families` as stale and refetches those on screen, without waiting. */
export function invalidateFamilies(queryClient: QueryClient, ...families: QueryFamily[]): void {
  for (const family of families) {
    void queryClient.invalidateQueries({ queryKey: [family] });
  }
}
