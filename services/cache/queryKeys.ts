import type { Category } from '../api/types';

/** The first element names the query's family; invalidating `[family]` covers all of it. */
export const queryKeys = {
  library: (category?: Category) => ['library', category ?? 'all'] as const,
  item: (itemId: string) => ['item', itemId] as const,
  search: (text: string, category?: Category) => ['search', text, category ?? 'all'] as const,
  folders: () => ['folders'] as const,
  folder: (folderId: string) => ['folder', folderId] as const,
  folderItems: (folderId: string) => ['folderItems', folderId] as const,
  invite: (code: string | null) => ['invite', code] as const,
  questions: () => ['questions'] as const,
  usage: () => ['usage'] as const,
  entitlement: () => ['entitlement'] as const,
  products: () => ['products'] as const,
};

export type QueryFamily = keyof typeof queryKeys;
