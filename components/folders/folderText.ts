import type { Folder } from '../../services/api/types';
import { formatCount } from '../ui/formatting';

export function isShared(folder: Folder): boolean {
  return folder.members.length > 1;
}

export function formatFolderSummary(folder: Folder): string {
  const saveCount = formatCount(folder.item_count, 'save');
  return isShared(folder) ? `${saveCount} · Shared` : saveCount;
}
