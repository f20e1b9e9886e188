import type { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../../store/session';
import { canEditItem } from '../../utils/permissions';
import type { Folder, Item } from '../api/types';
import { invalidateFamilies } from './queryClient';
import { queryKeys } from './queryKeys';

export function findCachedFolder(queryClient: QueryClient, folderId: string): Folder | undefined {
  return (
    queryClient.getQueryData<Folder>(queryKeys.folder(folderId)) ??
    queryClient.getQueryData<Folder[]>(queryKeys.folders())?.find(({ id }) => id === folderId)
  );
}

/** Shows a created, joined or changed folder in the folder list and in its own screen. */
export function storeFolder(queryClient: QueryClient, folder: Folder): void {
  queryClient.setQueryData(queryKeys.folder(folder.id), folder);
  queryClient.setQueryData<Folder[]>(queryKeys.folders(), (folders) =>
    folders?.some(({ id }) => id === folder.id)
      ? folders.map((other) => (other.id === folder.id ? folder : other))
      : folders && [folder, ...folders],
  );
  invalidateFamilies(queryClient, 'folders');
}

export function removeFolder(queryClient: QueryClient, folderId: string): void {
  const folders = queryClient.setQueryData<Folder[]>(queryKeys.folders(), (oldFolders) =>
    oldFolders?.filter(({ id }) => id !== folderId),
  );
  if (folders) pruneFolderQueries(queryClient, folders);
  invalidateFamilies(queryClient, 'folders', 'item', 'search', 'questions');
}

/**
 * Drops the cached content of folders that the user no longer belongs to, other members' items
 * included. A query on screen is left to its own refetch, which answers 404.
 */
export function pruneFolderQueries(queryClient: QueryClient, folders: Folder[]): void {
  const folderIds = new Set<unknown>(folders.map(({ id }) => id));
  const { profile } = useSessionStore.getState();

  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => {
      const [family, id] = queryKey;
      if (family === 'folder' || family === 'folderItems') return !folderIds.has(id);

      const item = family === 'item' ? queryClient.getQueryData<Item>(queryKey) : undefined;
      if (!item || canEditItem(item, profile)) return false;
      return !item.folders.some((folder) => folderIds.has(folder.id));
    },
  });
}
