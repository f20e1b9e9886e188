import type { Database } from '../db/pool.js';
import { queryOptionalRow, queryRows } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import { splitPage, type PageQuery } from '../http/pagination.js';
import { addThumbnailUrl, ITEM_SUMMARY_COLUMNS, type ThumbnailRow } from '../items/itemRows.js';
import { getFolderRole } from './folderAccess.js';
import type { FolderItem, FolderItemPage } from './folderSchemas.js';

interface FolderItemKey {
  userId: string;
  folderId: string;
  itemId: string;
}

export async function listFolderItems(
  db: Database,
  userId: string,
  folderId: string,
  { cursor, limit }: PageQuery,
  baseUrl: string,
): Promise<FolderItemPage> {
  await getFolderRole(db, userId, folderId);
  const rows = await queryRows<ThumbnailRow<FolderItem>>(
    db,
    `SELECT ${ITEM_SUMMARY_COLUMNS}, added_by, added_at
     FROM folder_items
     JOIN items ON items.id = folder_items.item_id
     WHERE folder_id = $1 AND (added_at, item_id) < ($2, $3)
     ORDER BY added_at DESC, item_id DESC
     LIMIT $4`,
    [folderId, cursor.timestamp, cursor.id, limit + 1],
  );
  const page = splitPage(rows, limit, (row) => ({ timestamp: row.added_at, id: row.id }));
  return {
    items: page.rows.map((row) => addThumbnailUrl(row, baseUrl)),
    next_cursor: page.nextCursor,
  };
}

/** Files an item that `userId` owns. Filing it again changes nothing. */
export async function addFolderItem(
  db: Database,
  { userId, folderId, itemId }: FolderItemKey,
): Promise<void> {
  await getFolderRole(db, userId, folderId);
  await db.query(
    `INSERT INTO folder_items (folder_id, item_id, added_by)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [folderId, itemId, userId],
  );
}

export async function removeFolderItem(
  db: Database,
  { userId, folderId, itemId }: FolderItemKey,
): Promise<void> {
  const role = await getFolderRole(db, userId, folderId);
  const entry = await queryOptionalRow<{ added_by: string }>(
    db,
    'SELECT added_by FROM folder_items WHERE folder_id = $1 AND item_id = $2',
    [folderId, itemId],
  );
  if (!entry) throw new ApiError('not_found', `Item ${itemId} is not in folder ${folderId}`);
  if (role !== 'owner' && entry.added_by !== userId) {
    throw new ApiError('forbidden', `Item ${itemId} was added by another member`);
  }
  await db.query('DELETE FROM folder_items WHERE folder_id = $1 AND item_id = $2', [
    folderId,
    itemId,
  ]);
}
