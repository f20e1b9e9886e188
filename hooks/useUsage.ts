import { useQuery } from '@tanstack/react-query';

import type { Usage } from '../services/api/types';
import { queryKeys } from '../services/cache/queryKeys';
import { useResource, type Resource } from './useResource';
import { useRuntime } from './useRuntime';

export function useUsage(): Resource<Usage> {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.usage(),
    queryFn: ({ signal }) => api.request('GET /usage', { signal }),
  });
  return useResource(query, query.data);
}
