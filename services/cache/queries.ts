import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import { hasStatus } from '../api/apiError';
import type { Category } from '../api/types';
import { pruneFolderQueries } from './folderCache';
import { removeItemFromLists, shareItemsById, toItemSummary, updateItemInLists } from './itemCache';
import { queryKeys } from './queryKeys';

const PAGE_SIZE = 50;
/** Only this user changes their Library, and every change on this phone invalidates it. */
const LIBRARY_STALE_TIME_MS = 30_000;
const FIRST_PAGE_CURSOR: string | null = null;

const cursorPagination = {
  initialPageParam: FIRST_PAGE_CURSOR,
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
};

export function createLibraryQuery(api: ApiClient, category?: Category) {
  return infiniteQueryOptions({
    queryKey: queryKeys.library(category),
    queryFn: ({ pageParam, signal }) =>
      api.request('GET /items', {
        query: { category, cursor: pageParam ?? undefined, limit: PAGE_SIZE },
        signal,
      }),
    ...cursorPagination,
    staleTime: LIBRARY_STALE_TIME_MS,
    structuralSharing: shareItemsById,
  });
}

/** Fetching an item also brings its card up to date in every list. */
export function createItemQuery(api: ApiClient, itemId: string) {
  return queryOptions({
    queryKey: queryKeys.item(itemId),
    queryFn: async ({ client, signal }) => {
      try {
        const item = await api.request('GET /items/{id}', { path: { id: itemId }, signal });
        updateItemInLists(client, itemId, toItemSummary(item));
        return item;
      } catch (error) {
        if (hasStatus(error, 404)) removeItemFromLists(client, itemId);
        throw error;
      }
    },
  });
}

export function createFoldersQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.folders(),
    queryFn: async ({ client, signal }) => {
      const { folders } = await api.request('GET /folders', { signal });
      pruneFolderQueries(client, folders);
      return folders;
    },
  });
}

export function createFolderItemsQuery(api: ApiClient, folderId: string) {
  return infiniteQueryOptions({
    queryKey: queryKeys.folderItems(folderId),
    queryFn: ({ pageParam, signal }) =>
      api.request('GET /folders/{id}/items', {
        path: { id: folderId },
        query: { cursor: pageParam ?? undefined, limit: PAGE_SIZE },
        signal,
      }),
    ...cursorPagination,
    structuralSharing: shareItemsById,
  });
}

export function createQuestionsQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: queryKeys.questions(),
    queryFn: ({ pageParam, signal }) =>
      api.request('GET /questions', { query: { cursor: pageParam ?? undefined }, signal }),
    ...cursorPagination,
  });
}

export function createEntitlementQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.entitlement(),
    queryFn: ({ signal }) => api.request('GET /entitlement', { signal }),
  });
}
