import type { Database } from '../db/pool.js';
import { queryRows } from '../db/query.js';
import { ITEM_SUMMARY_COLUMNS, type ItemSummaryRow } from '../items/itemRows.js';

/** More than an hour of speech. Snippets and answers come from this much of each field. */
const MAX_FIELD_LENGTH = 100_000;

export type ItemWithText = ItemSummaryRow &
  Record<'caption' | 'screen_text' | 'transcript' | 'page_text', string | null>;

/** Returns those of `itemIds` that the user can see, in the same order. */
export function listItemsWithText(
  db: Database,
  userId: string,
  itemIds: string[],
): Promise<ItemWithText[]> {
  return queryRows(
    db,
    `SELECT ${ITEM_SUMMARY_COLUMNS}, caption, left(screen_text, $3) AS screen_text,
       left(transcript, $3) AS transcript, left(page_text, $3) AS page_text
     FROM visible_items($1) AS items
     WHERE id = ANY($2)
     ORDER BY array_position($2, id)`,
    [userId, itemIds, MAX_FIELD_LENGTH],
  );
}

/** Returns those of `lexemes` that the item contains. */
export async function findItemLexemes(
  db: Database,
  itemId: string,
  lexemes: string[],
): Promise<Set<string>> {
  const rows = await queryRows<{ lexeme: string }>(
    db,
    `SELECT lexeme FROM items, unnest(tsvector_to_array(search_tsv)) AS lexeme
     WHERE id = $1 AND lexeme = ANY($2)`,
    [itemId, lexemes],
  );
  return new Set(rows.map(({ lexeme }) => lexeme));
}
