import type { Database } from '../db/pool.js';
import { queryOptionalRow } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import type { FolderRole } from './folderSchemas.js';

export function createFolderNotFoundError(folderId: string): ApiError {
  return new ApiError('folder_not_found', `Folder ${folderId} was not found`);
}

/** Returns the user's role, or throws 404 when they are not a member. */
export async function getFolderRole(
  db: Database,
  userId: string,
  folderId: string,
): Promise<FolderRole> {
  const membership = await queryOptionalRow<{ role: FolderRole }>(
    db,
    'SELECT role FROM folder_members WHERE folder_id = $1 AND user_id = $2',
    [folderId, userId],
  );
  if (!membership) throw createFolderNotFoundError(folderId);
  return membership.role;
}

export async function assertFolderOwner(
  db: Database,
  userId: string,
  folderId: string,
): Promise<void> {
  if ((await getFolderRole(db, userId, folderId)) !== 'owner') {
    throw new ApiError('forbidden', `Only the owner of folder ${folderId} may change it`);
  }
}
