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

/** Returns a tsquery literal, or null, which matches nothing, for no lexemes. */
function buildAnyQuery(lexemes: string[]): string | null {
  return lexemes.map(quoteLexeme).join('|') || null;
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
    [...listScopeValues(scope), lexemes, buildAnyQuery(lexemes), categories],
  );
}

interface WordFilter {
  words?: string[];
  prefix?: string;
  /** The words of items that contain one of these come first. */
  preferredLexemes?: string[];
}

/** Lists the scope's words that equal one of `words` or start with `prefix`, commonest first. */
export async function findWords(
  db: Database,
  scope: SearchScope,
  { words = [], prefix, preferredLexemes = [] }: WordFilter,
): Promise<string[]> {
  const operands = [...words.map(quoteLexeme), ...(prefix ? [`${quoteLexeme(prefix)}:*`] : [])];
  const rows = await queryRows<{ word: string }>(
    db,
    `WITH sources AS (
       SELECT search_words, id IN (SELECT id FROM ${SCOPED_ITEMS} WHERE search_tsv @@ $8::tsquery) AS is_preferred
       FROM ${SCOPED_ITEMS}
       WHERE search_words @@ $4::tsquery
       ORDER BY is_preferred DESC, word_count
       LIMIT $5
     )
     SELECT word
     FROM sources, unnest(tsvector_to_array(search_words)) AS word
     WHERE word = ANY($6) OR starts_with(word, $7)
     GROUP BY word
     ORDER BY bool_or(is_preferred) DESC, count(*) DESC, word`,
    [
      ...listScopeValues(scope),
      operands.join('|'),
      MAX_WORD_SOURCE_COUNT,
      words,
      prefix,
      buildAnyQuery(preferredLexemes),
    ],
  );
  return rows.map((row) => row.word);
}

export interface Candidate {
  id: string;
  title: string;
  category: Category;
  embedding: Buffer | null;
}

interface CandidateFilter {
  itemIds: string[];
  embedding?: Float32Array;
  nearestCount: number;
}

/** Returns the items `itemIds` and those whose signs are nearest to `embedding`, newest first. */
export function findCandidates(
  db: Database,
  scope: SearchScope,
  { itemIds, embedding, nearestCount }: CandidateFilter,
): Promise<Candidate[]> {
  return queryRows(
    db,
    `SELECT id, title, category, embedding
     FROM items
     WHERE id = ANY($4::uuid[] || ARRAY(
       SELECT id FROM ${SCOPED_ITEMS}
       WHERE $5::bit(512) IS NOT NULL AND embedding_signs IS NOT NULL
       ORDER BY bit_count(embedding_signs # $5)
       LIMIT $6
     ))
     ORDER BY created_at DESC, id`,
    [...listScopeValues(scope), itemIds, embedding && encodeSigns(embedding), nearestCount],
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
