import type { Database } from '../db/pool.js';
import { queryRow, queryRows } from '../db/query.js';
import type { Category } from '../items/itemEnums.js';
import { ITEM_SUMMARY_COLUMNS, type ItemSummaryRow } from '../items/itemRows.js';
import { quoteLexeme } from './searchIndex.js';
import { encodeSigns } from './vectors.js';

/** Words are read from this many of the items that contain one. */
const MAX_WORD_SOURCE_COUNT = 200;
/** More than an hour of speech. Snippets and answers come from this much of each field. */
const MAX_FIELD_LENGTH = 100_000;

export interface SearchScope {
  userId: string;
  category?: Category;
  isReadyOnly?: boolean;
}

/** The items of a scope, whose values are the parameters $1 to $3. */
const SCOPED_ITEMS = `(
  SELECT * FROM visible_items($1)
  WHERE ($2::item_category IS NULL OR category = $2) AND (NOT $3 OR status = 'ready')
) AS items`;

function listScopeValues({ userId, category, isReadyOnly = false }: SearchScope): unknown[] {
  return [userId, category, isReadyOnly];
}

export interface CorpusStatistics {
  itemCount: number;
  meanWordCount: number;
}

export function getCorpusStatistics(db: Database, scope: SearchScope): Promise<CorpusStatistics> {
  return queryRow(
    db,
    `SELECT count(*)::int AS "itemCount", coalesce(avg(word_count), 0)::float AS "meanWordCount"
     FROM ${SCOPED_ITEMS}`,
    listScopeValues(scope),
  );
}

export interface TextMatch {
  id: string;
  category: Category;
  wordCount: number;
  frequencies: [lexeme: string, frequency: number][];
}

/** Finds the items that contain any of `lexemes` or belong to any of `categories`. */
export function findTextMatches(
  db: Database,
  scope: SearchScope,
  lexemes: string[],
  categories: Category[],
): Promise<TextMatch[]> {
  // Marking the query's lexemes and filtering by the mark avoids unnesting the whole vector.
  return queryRows(
    db,
    `SELECT id, category, word_count AS "wordCount",
       array_to_json(ARRAY(
         SELECT json_build_array(lexeme, cardinality(positions))
         FROM unnest(ts_filter(setweight(search_tsv, 'A', $4), '{a}'))
       )) AS frequencies
     FROM ${SCOPED_ITEMS}
     WHERE search_tsv @@ $5::tsquery OR (cardinality($6::item_category[]) > 0 AND category = ANY($6))`,
    [...listScopeValues(scope), lexemes, lexemes.map(quoteLexeme).join('|'), categories],
  );
}

/** Lists the scope's words that equal one of `words` or start with `prefix`, commonest first. */
export async function findWords(
  db: Database,
  scope: SearchScope,
  { words = [], prefix }: { words?: string[]; prefix?: string },
): Promise<string[]> {
  const operands = [...words.map(quoteLexeme), ...(prefix ? [`${quoteLexeme(prefix)}:*`] : [])];
  const rows = await queryRows<{ word: string }>(
    db,
    `WITH matches AS MATERIALIZED (
       SELECT search_words FROM ${SCOPED_ITEMS} WHERE search_words @@ $4::tsquery
     )
     SELECT word
     FROM (SELECT * FROM matches LIMIT $5) AS sources,
       unnest(tsvector_to_array(search_words)) AS word
     WHERE word = ANY($6) OR starts_with(word, $7)
     GROUP BY word
     ORDER BY count(*) DESC, word`,
    [...listScopeValues(scope), operands.join('|'), MAX_WORD_SOURCE_COUNT, words, prefix],
  );
  return rows.map((row) => row.word);
}

export interface EmbeddedItem {
  id: string;
  embedding: Buffer | null;
}

/** Returns the items `itemIds`, and the `limit` items whose signs are nearest to `embedding`. */
export function findEmbeddings(
  db: Database,
  scope: SearchScope,
  { itemIds, embedding, limit }: { itemIds: string[]; embedding: Float32Array; limit: number },
): Promise<EmbeddedItem[]> {
  return queryRows(
    db,
    `SELECT id, embedding
     FROM items
     WHERE id = ANY($4::uuid[] || ARRAY(
       SELECT id FROM ${SCOPED_ITEMS}
       WHERE embedding_signs IS NOT NULL
       ORDER BY bit_count(embedding_signs # $5::bit(512))
       LIMIT $6
     ))
     ORDER BY created_at DESC, id`,
    [...listScopeValues(scope), itemIds, encodeSigns(embedding), limit],
  );
}

export async function listNewestItemIds(
  db: Database,
  scope: SearchScope,
  limit: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM ${SCOPED_ITEMS} ORDER BY created_at DESC LIMIT $4`,
    [...listScopeValues(scope), limit],
  );
  return rows.map((row) => row.id);
}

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
