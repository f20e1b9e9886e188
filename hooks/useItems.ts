import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isConnectionError } from '../services/api/apiError';
import type { Category, Item, ItemSummary } from '../services/api/types';
import {
  findCachedItem,
  listItems,
  listUniqueItems,
  removeItemFromLists,
  storeItem,
  updateItemInLists,
} from '../services/cache/itemCache';
import { createItemQuery, createLibraryQuery } from '../services/cache/queries';
import { invalidateFamilies } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';
import { useItemPolling } from './useItemPolling';
import { useListResource, useResource, type ListResource, type Resource } from './useResource';
import { useRuntime } from './useRuntime';

const EMPTY_DETAILS = {
  owner_display_name: '',
  caption: null,
  transcript: null,
  screen_text: null,
  page_text: null,
  folders: [],
};

export function useLibrary(category?: Category): ListResource<ItemSummary> {
  const { api, shareQueue } = useRuntime();
  const query = useInfiniteQuery(createLibraryQuery(api, category));
  const { data: unfilteredData } = useInfiniteQuery(createLibraryQuery(api));

  // Until a category has loaded, and offline, its items come from the unfiltered list.
  const data = query.data ?? unfilteredData;
  const canShowEmptyList = query.data !== undefined || isConnectionError(query.error);
  const items = useMemo(() => {
    const matches = listItems(data).filter((item) => !category || item.category === category);
    return data && (canShowEmptyList || matches.length > 0) ? matches : undefined;
  }, [data, category, canShowEmptyList]);

  // An item has no final category before it is processed, so the filter must not stop its polling.
  useItemPolling(
    useMemo(() => listUniqueItems([unfilteredData, query.data]), [unfilteredData, query.data]),
  );

  const resource = useListResource(query, items);
  function refreshLibrary(): void {
    void shareQueue.flush();
    resource.refresh();
  }
  return { ...resource, refresh: refreshLibrary };
}

export type ItemResource = Resource<Item> & {
  /** Only a list's fields are known yet: no long texts and no folders. */
  isPartial: boolean;
};

export function useItem(itemId: string): ItemResource {
  const { api, queryClient } = useRuntime();
  const query = useQuery(createItemQuery(api, itemId));
  const { data: item } = query;
  useItemPolling(useMemo(() => item && [item], [item]));

  const summary = item ? undefined : findCachedItem(queryClient, itemId);
  const partialItem = summary && { ...EMPTY_DETAILS, ...summary };
  return { ...useResource(query, item ?? partialItem), isPartial: !item };
}

/** Shows the new category at once, and the old one again when the server does not confirm it. */
export function useSetCategory(itemId: string) {
  const { api, queryClient } = useRuntime();
  const queryKey = queryKeys.item(itemId);

  function showCategory(category: Category): void {
    queryClient.setQueryData<Item>(queryKey, (item) => item && { ...item, category });
    updateItemInLists(queryClient, itemId, { category });
  }

  return useMutation({
    mutationFn: (category: Category) =>
      api.request('PATCH /items/{id}', { path: { id: itemId }, body: { category } }),
    onMutate: async (category) => {
      await queryClient.cancelQueries({ queryKey });
      const previousItem =
        queryClient.getQueryData<Item>(queryKey) ?? findCachedItem(queryClient, itemId);
      showCategory(category);
      return previousItem;
    },
    onError: (_error, _category, previousItem) => {
      if (previousItem) showCategory(previousItem.category);
    },
    onSuccess: (item) => {
      storeItem(queryClient, item);
      invalidateFamilies(queryClient, 'library', 'search', 'questions');
    },
  });
}

/** Queues a failed or ready item for processing again. */
export function useRetryItem(itemId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.request('POST /items/{id}/retry', { path: { id: itemId } }),
    onSuccess: (item) => {
      storeItem(queryClient, item);
      invalidateFamilies(queryClient, 'library', 'folderItems', 'usage');
    },
  });
}

export function useDeleteItem(itemId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.request('DELETE /items/{id}', { path: { id: itemId } }),
    onSuccess: () => {
      removeItemFromLists(queryClient, itemId);
      queryClient.removeQueries({ queryKey: queryKeys.item(itemId) });
      invalidateFamilies(
        queryClient,
        'library',
        'folders',
        'folder',
        'folderItems',
        'search',
        'questions',
      );
    },
  });
}
