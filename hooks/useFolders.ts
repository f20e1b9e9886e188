import { useInfiniteQuery, useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Folder, FolderItem } from '../services/api/types';
import { findCachedFolder, removeFolder, storeFolder } from '../services/cache/folderCache';
import { removeItemFromFolder } from '../services/cache/itemCache';
import { createFolderItemsQuery, createFoldersQuery } from '../services/cache/queries';
import { invalidateFamilies } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';
import { useItemPolling } from './useItemPolling';
import { useListResource, useResource, type ListResource, type Resource } from './useResource';
import { useRuntime } from './useRuntime';

export interface FolderItemIds {
  folderId: string;
  itemId: string;
}

export function useFolders(): Resource<Folder[]> {
  const query = useQuery(createFoldersQuery(useRuntime().api));
  return useResource(query, query.data);
}

export function useFolder(folderId: string): Resource<Folder> {
  const { api, queryClient } = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.folder(folderId),
    queryFn: ({ signal }) => api.request('GET /folders/{id}', { path: { id: folderId }, signal }),
  });
  return useResource(query, query.data ?? findCachedFolder(queryClient, folderId));
}

export function useFolderItems(folderId: string): ListResource<FolderItem> {
  const query = useInfiniteQuery(createFolderItemsQuery(useRuntime().api, folderId));
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  useItemPolling(items);
  return useListResource(query, items);
}

export function useCreateFolder() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (name: string) => api.request('POST /folders', { body: { name: name.trim() } }),
    onSuccess: (folder) => storeFolder(queryClient, folder),
  });
}

export function useRenameFolder(folderId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (name: string) =>
      api.request('PATCH /folders/{id}', { path: { id: folderId }, body: { name: name.trim() } }),
    onSuccess: (folder) => {
      storeFolder(queryClient, folder);
      invalidateFamilies(queryClient, 'item');
    },
  });
}

export function useDeleteFolder(folderId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.request('DELETE /folders/{id}', { path: { id: folderId } }),
    onSuccess: () => removeFolder(queryClient, folderId),
  });
}

export function useLeaveFolder(folderId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.request('POST /folders/{id}/leave', { path: { id: folderId } }),
    onSuccess: () => removeFolder(queryClient, folderId),
  });
}

/** The member's items leave the folder with them, and the server replaces the invite code. */
export function useRemoveMember(folderId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (userId: string) =>
      api.request('DELETE /folders/{id}/members/{user_id}', {
        path: { id: folderId, user_id: userId },
      }),
    onSuccess: () => {
      invalidateFamilies(queryClient, 'folders', 'folderItems', 'search', 'questions');
      return queryClient.invalidateQueries({ queryKey: queryKeys.folder(folderId) });
    },
  });
}

export function useAddToFolder() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ folderId, itemId }: FolderItemIds) =>
      api.request('PUT /folders/{id}/items/{item_id}', { path: { id: folderId, item_id: itemId } }),
    onSuccess: (_, ids) => refetchFolderItem(queryClient, ids),
  });
}

export function useRemoveFromFolder() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ folderId, itemId }: FolderItemIds) =>
      api.request('DELETE /folders/{id}/items/{item_id}', {
        path: { id: folderId, item_id: itemId },
      }),
    onSuccess: (_, ids) => {
      removeItemFromFolder(queryClient, ids.folderId, ids.itemId);
      invalidateFamilies(queryClient, 'search', 'questions');
      return refetchFolderItem(queryClient, ids);
    },
  });
}

/** Resolves when the screens that show whether the item is in the folder are up to date. */
async function refetchFolderItem(queryClient: QueryClient, { folderId, itemId }: FolderItemIds) {
  invalidateFamilies(queryClient, 'folders', 'folder');
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.item(itemId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.folderItems(folderId) }),
  ]);
}
