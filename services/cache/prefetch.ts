import { partialMatchKey, type QueryClient } from '@tanstack/react-query';

import { isInProgress } from '../../utils/itemStatus';
import type { ApiClient } from '../api/apiClient';
import { listItems } from './itemCache';
import {
  createFolderItemsQuery,
  createFoldersQuery,
  createItemQuery,
  createLibraryQuery,
} from './queries';
import { queryKeys } from './queryKeys';

export const PREFETCHED_ITEM_COUNT = 30;
const PREFETCHED_FOLDER_COUNT = 10;

/**
 * Keeps recent items and folders in the cache although the user has not opened them, so that they
 * open offline. Returns a function that stops doing so.
 */
export function startPrefetching(api: ApiClient, queryClient: QueryClient): () => void {
  const controller = new AbortController();

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;

    // A failed prefetch ends its run; the list's next fetch starts another.
    if (partialMatchKey(event.query.queryKey, queryKeys.library())) {
      void Promise.allSettled([prefetchRecentItems(api, queryClient, controller.signal)]);
    } else if (partialMatchKey(event.query.queryKey, queryKeys.folders())) {
      void Promise.allSettled([prefetchFolderItems(api, queryClient, controller.signal)]);
    }
  });
  void queryClient.prefetchQuery(createFoldersQuery(api));

  return () => {
    unsubscribe();
    controller.abort();
  };
}

async function prefetchRecentItems(api: ApiClient, queryClient: QueryClient, signal: AbortSignal) {
  const library = queryClient.getQueryData(createLibraryQuery(api).queryKey);

  for (const summary of listItems(library).slice(0, PREFETCHED_ITEM_COUNT)) {
    const query = createItemQuery(api, summary.id);
    const item = queryClient.getQueryData(query.queryKey);
    const isCurrent = item?.status === summary.status && item.processed_at === summary.processed_at;
    if (!isCurrent && !isInProgress(summary) && !signal.aborted) {
      await queryClient.fetchQuery(query);
    }
  }
}

async function prefetchFolderItems(api: ApiClient, queryClient: QueryClient, signal: AbortSignal) {
  const folders = queryClient.getQueryData(createFoldersQuery(api).queryKey) ?? [];

  for (const folder of folders.slice(0, PREFETCHED_FOLDER_COUNT)) {
    const query = createFolderItemsQuery(api, folder.id);
    const data = queryClient.getQueryData(query.queryKey);
    const isCurrent =
      data && (data.pages.at(-1)?.next_cursor || listItems(data).length === folder.item_count);
    if (!isCurrent && !signal.aborted) await queryClient.fetchInfiniteQuery(query);
  }
}
