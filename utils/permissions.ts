import type { Folder, FolderItem, ItemSummary, Profile } from '../services/api/types';

/** Only an item's owner files, edits, retries or deletes it. */
export function canEditItem(item: Pick<ItemSummary, 'owner_id'>, profile: Profile | null): boolean {
  return item.owner_id === profile?.id;
}

export function isFolderOwner(folder: Pick<Folder, 'owner_id'>, profile: Profile | null): boolean {
  return folder.owner_id === profile?.id;
}

export function canRemoveFromFolder(
  folder: Pick<Folder, 'owner_id'>,
  folderItem: Pick<FolderItem, 'added_by'>,
  profile: Profile | null,
): boolean {
  return isFolderOwner(folder, profile) || folderItem.added_by === profile?.id;
}
