import { replaceEqualDeep, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import type { Item, ItemSummary } from '../api/types';
import { invalidateFamilies } from './queryClient';
import { queryKeys } from './queryKeys';

/** The pages of a Library or folder list. */
type ItemPages = InfiniteData<{ items: ItemSummary[] }>;

export function listItems(data: ItemPages | undefined): ItemSummary[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function listUniqueItems(lists: (ItemPages | undefined)[]): ItemSummary[] {
  return [...new Map(lists.flatMap(listItems).map((item) => [item.id, item])).values()];
}

/** Returns every item that some cached list holds. */
export function listCachedItems(queryClient: QueryClient): ItemSummary[] {
  return listUniqueItems(getItemLists(queryClient).map(([, data]) => data));
}

export function findCachedItem(queryClient: QueryClient, itemId: string): ItemSummary | undefined {
  return listCachedItems(queryClient).find(({ id }) => id === itemId);
}

export function toItemSummary(item: Item): ItemSummary {
  const { owner_display_name, caption, transcript, screen_text, page_text, folders, ...summary } =
    item;
  return summary;
}

/** Stores the item's details and shows its new state in every list that holds it. */
export function storeItem(queryClient: QueryClient, item: Item): void {
  queryClient.setQueryData(queryKeys.item(item.id), item);
  updateItemInLists(queryClient, item.id, toItemSummary(item));
}

/** Shows a new item at the top of Library at once. A duplicate may have joined a folder. */
export function storeSavedItem(queryClient: QueryClient, item: Item): void {
  storeItem(queryClient, item);
  queryClient.setQueryData<ItemPages>(queryKeys.library(), (data) => {
    const [firstPage, ...otherPages] = data?.pages ?? [];
    const newestItem = firstPage?.items[0];
    if (!data || !firstPage || (newestItem && newestItem.created_at >= item.created_at)) return;
    const items = [toItemSummary(item), ...firstPage.items];
    return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
  });
  invalidateFamilies(queryClient, 'library', 'folders', 'folder', 'folderItems', 'usage');
}

export function updateItemInLists(
  queryClient: QueryClient,
  itemId: string,
  changes: Partial<ItemSummary>,
): void {
  editItemLists(queryClient, (items) =>
    items.map((item) =>
      item.id === itemId ? replaceEqualDeep(item, { ...item, ...changes }) : item,
    ),
  );
}

export function removeItemFromLists(queryClient: QueryClient, itemId: string): void {
  editItemLists(queryClient, (items) => items.filter((item) => item.id !== itemId));
}

export function removeItemFromFolder(
  queryClient: QueryClient,
  folderId: string,
  itemId: string,
): void {
  queryClient.setQueryData<ItemPages>(
    queryKeys.folderItems(folderId),
    (data) => data && editPages(data, (items) => items.filter((item) => item.id !== itemId)),
  );
}

/**
 * Reuses the objects of unchanged items, so that their cards do not render again. The default
 * structural sharing compares by index, which one new item at the top defeats.
 */
export function shareItemsById(oldData: unknown, newData: unknown): unknown {
  if (!isItemPages(oldData) || !isItemPages(newData)) return newData;
  if (replaceEqualDeep(oldData, newData) === oldData) return oldData;

  const oldItems = new Map(listItems(oldData).map((item) => [item.id, item]));
  return editPages(newData, (items) =>
    items.map((item) => replaceEqualDeep(oldItems.get(item.id), item)),
  );
}

function isItemPages(data: unknown): data is ItemPages {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function getItemLists(queryClient: QueryClient) {
  return [
    ...queryClient.getQueriesData<ItemPages>({ queryKey: ['folderItems'] }),
    ...queryClient.getQueriesData<ItemPages>({ queryKey: ['library'] }),
  ];
}

function editItemLists(
  queryClient: QueryClient,
  edit: (items: ItemSummary[]) => ItemSummary[],
): void {
  for (const [queryKey, data] of getItemLists(queryClient)) {
    const newData = data && replaceEqualDeep(data, editPages(data, edit));
    if (newData === data) continue;

    // Editing one item says nothing about the others, so the list stays as stale as it was.
    const state = queryClient.getQueryState(queryKey);
    const updatedAt = state?.isInvalidated ? 0 : state?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, newData, { updatedAt });
  }
}

function editPages(data: ItemPages, edit: (items: ItemSummary[]) => ItemSummary[]): ItemPages {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) };
}
