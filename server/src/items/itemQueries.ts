import type { Database } from '../db/pool.js';
import { prepare, queryOptionalRow, queryRows } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import {
  FIRST_POSITION,
  splitPage,
  type PagePosition,
  type PageQuery,
} from '../http/pagination.js';
import type { Category } from './itemEnums.js';
import {
  addThumbnailUrl,
  ITEM_DETAIL_COLUMNS,
  ITEM_SUMMARY_COLUMNS,
  type ItemRow,
  type ItemSummaryRow,
} from './itemRows.js';
import type { Item, ItemPage } from './itemSchemas.js';

const ITEM_BATCH_SIZE = 100;

/** The columns of an Item as the user $1 sees it. */
const ITEM_COLUMNS = `${ITEM_DETAIL_COLUMNS},
  ARRAY(
    SELECT json_build_object('id', folders.id, 'name', folders.name)
    FROM folder_items
    JOIN folder_members USING (folder_id)
    JOIN folders ON folders.id = folder_items.folder_id
    WHERE folder_items.item_id = items.id AND folder_members.user_id = $1
    ORDER BY folder_items.added_at
  ) AS folders`;

const SELECT_VISIBLE_ITEM = prepare(`
  SELECT ${ITEM_COLUMNS}
  FROM visible_items($1) AS items
  WHERE items.id = $2`);

const SELECT_OWN_ITEM_PAGE = prepare(`
  SELECT ${ITEM_SUMMARY_COLUMNS}
  FROM items
  WHERE owner_id = $1
    AND ($2::item_category IS NULL OR category = $2)
    AND (created_at, id) < ($3, $4)
  ORDER BY created_at DESC, id DESC
  LIMIT $5`);

function getItemPosition(row: ItemSummaryRow): PagePosition {
  return { timestamp: row.created_at, id: row.id };
}

function createItemNotFoundError(itemId: string): ApiError {
  return new ApiError('not_found', `Item ${itemId} was not found`);
}

export async function getItem(
  db: Database,
  userId: string,
  itemId: string,
  baseUrl: string,
): Promise<Item> {
  const row = await queryOptionalRow<ItemRow>(db, SELECT_VISIBLE_ITEM, [userId, itemId]);
  if (!row) throw createItemNotFoundError(itemId);
  return addThumbnailUrl(row, baseUrl);
}

/** Yields the user's own whole items, newest first, with only one batch in memory. */
export async function* iterateOwnItems(
  db: Database,
  userId: string,
  baseUrl: string,
): AsyncGenerator<Item> {
  let position = FIRST_POSITION;
  for (;;) {
    const rows = await queryRows<ItemRow>(
      db,
      `SELECT ${ITEM_COLUMNS}
       FROM items
       WHERE owner_id = $1 AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC
       LIMIT $4`,
      [userId, position.timestamp, position.id, ITEM_BATCH_SIZE],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    position = getItemPosition(lastRow);
    yield* rows.map((row) => addThumbnailUrl(row, baseUrl));
  }
}

export async function listOwnItems(
  db: Database,
  userId: string,
  { category, cursor, limit }: PageQuery & { category?: Category },
  baseUrl: string,
): Promise<ItemPage> {
  const rows = await queryRows<ItemSummaryRow>(db, SELECT_OWN_ITEM_PAGE, [
    userId,
    category,
    cursor.timestamp,
    cursor.id,
    limit + 1,
  ]);
  const page = splitPage(rows, limit, getItemPosition);
  return {
    items: page.rows.map((row) => addThumbnailUrl(row, baseUrl)),
    next_cursor: page.nextCursor,
  };
}

/** Throws 404 when the user cannot see the item, and 403 when they see it but do not own it. */
export async function assertItemOwner(db: Database, userId: string, itemId: string): Promise<void> {
  const item = await queryOptionalRow<{ owner_id: string }>(
    db,
    'SELECT owner_id FROM visible_items($1) WHERE id = $2',
    [userId, itemId],
  );
  if (!item) throw createItemNotFoundError(itemId);
  if (item.owner_id !== userId) {
    throw new ApiError('forbidden', `Only the owner of item ${itemId} may change it`);
  }
}

export async function lockCategory(
  db: Database,
  itemId: string,
  category: Category,
): Promise<void> {
  await db.query('UPDATE items SET category = $2, category_locked = true WHERE id = $1', [
    itemId,
    category,
  ]);
}

export async function deleteItem(db: Database, itemId: string): Promise<void> {
  await db.query('DELETE FROM items WHERE id = $1', [itemId]);
}

export async function findItemIdByCanonicalUrl(
  db: Database,
  ownerId: string,
  canonicalUrl: string,
): Promise<string | undefined> {
  const item = await queryOptionalRow<{ id: string }>(
    db,
    'SELECT id FROM items WHERE owner_id = $1 AND md5(canonical_url) = md5($2)',
    [ownerId, canonicalUrl],
  );
  return item?.id;
}
