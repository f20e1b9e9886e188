import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { isConnectionError } from '../services/api/apiError';
import type { Category, Item, SearchResult } from '../services/api/types';
import { listCachedItems } from '../services/cache/itemCache';
import { queryKeys } from '../services/cache/queryKeys';
import { searchItems } from '../utils/offlineSearch';
import { MAX_QUERY_LENGTH } from '../utils/validation';
import { useIsOnline } from './useConnectivity';
import { useResource, type Resource } from './useResource';
import { useRuntime } from './useRuntime';

export const DEBOUNCE_MS = 250;
const NO_RESULTS: SearchResult[] = [];

export type SearchResource = Resource<SearchResult[]> & {
  /** The results come from the items cached on this phone. */
  isOffline: boolean;
  /** The results do not reflect the latest text yet. */
  isSearching: boolean;
};

/** Searches while the user types. A request is aborted as soon as a newer text replaces it. */
export function useSearch(text: string, category?: Category): SearchResource {
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const typedText = text.trim().slice(0, MAX_QUERY_LENGTH);
  const [debouncedText] = useDebounce(typedText, DEBOUNCE_MS);
  const searchText = typedText && debouncedText;

  const query = useQuery({
    queryKey: queryKeys.search(searchText, category),
    queryFn: async ({ signal }) => {
      if (!searchText) return null;
      const { results } = await api.request('GET /search', {
        query: { q: searchText, category },
        signal,
      });
      return results;
    },
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });

  const isOffline = !isOnline || isConnectionError(query.error);
  const offlineResults = useMemo(() => {
    if (!isOffline || !searchText) return undefined;
    const items = listCachedItems(queryClient)
      .filter((item) => !category || item.category === category)
      .map((item) => queryClient.getQueryData<Item>(queryKeys.item(item.id)) ?? item);
    return searchItems(items, searchText);
  }, [isOffline, searchText, category, queryClient]);

  const results = isOffline ? offlineResults : (query.data ?? undefined);
  return {
    ...useResource(query, typedText ? results : NO_RESULTS),
    isOffline,
    isSearching: typedText !== '' && (typedText !== searchText || query.isFetching),
  };
}
