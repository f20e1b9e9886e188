import { NavigationContext } from '@react-navigation/native';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { hasStatus, isConnectionError } from '../services/api/apiError';

type ResourceState<T> =
  | { status: 'ready'; data: T }
  | { status: 'loading' | 'offline' | 'notFound' | 'error'; data: undefined };

/** Server data as a screen needs it. Cached data stays `ready` when a refetch fails. */
export type Resource<T> = ResourceState<T> & {
  error: Error | null;
  /** True only during `refresh`, never during a background refetch. */
  isRefreshing: boolean;
  refresh: () => void;
};

export type ListResource<T> = Resource<T[]> & {
  loadMore: () => void;
  isLoadingMore: boolean;
};

/** Describes `query` as a resource that shows `data`, and refetches it when its screen gains focus. */
export function useResource<T>(query: UseQueryResult<unknown>, data: T | undefined): Resource<T> {
  const { error, isStale, refetch } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Tabs and the screens beneath the top of a stack stay mounted, so `refetchOnMount` misses them.
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useEffectEvent(() => {
    if (isStale) void refetch({ cancelRefetch: false });
  });
  useEffect(() => navigation?.addListener('focus', () => refetchIfStale()), [navigation]);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { ...getResourceState(data, error), error, isRefreshing, refresh };
}

export function useListResource<T>(
  query: UseInfiniteQueryResult<unknown>,
  entries: T[] | undefined,
): ListResource<T> {
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  async function loadMore(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // A running refetch must not be cancelled, and `fetchNextPage` would only join it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...useResource(query, entries),
    loadMore: () => void loadMore(),
    isLoadingMore: isFetchingNextPage,
  };
}

function getResourceState<T>(data: T | undefined, error: Error | null): ResourceState<T> {
  if (hasStatus(error, 404)) return { status: 'notFound', data: undefined };
  if (data !== undefined) return { status: 'ready', data };
  if (!error) return { status: 'loading', data: undefined };
  return { status: isConnectionError(error) ? 'offline' : 'error', data: undefined };
}
