import type { Database } from '../db/pool.js';
import { queryRows } from '../db/query.js';
import { quoteLexeme } from './searchIndex.js';
import { buildAnyQuery, listScopeValues, SCOPED_ITEMS, type SearchScope } from './searchScope.js';

/** Words are read from this many of the items that contain one. */
const MAX_SOURCE_COUNT = 200;
/** With hundreds of operands, a GIN scan takes quadratic time and the planner avoids the index. */
const WORDS_PER_QUERY = 50;

/** Returns those of `words` that occur in the scope's items, most frequent first. */
export async function findExistingWords(
  db: Database,
  scope: SearchScope,
  words: string[],
): Promise<string[]> {
  const queries = Array.from({ length: Math.ceil(words.length / WORDS_PER_QUERY) }, (_, index) =>
    buildAnyQuery(words.slice(index * WORDS_PER_QUERY, (index + 1) * WORDS_PER_QUERY)),
  );
  const rows = await queryRows<{ word: string }>(
    db,
    `SELECT word
     FROM unnest($4::tsquery[]) AS query,
       LATERAL (
         SELECT search_words FROM ${SCOPED_ITEMS}
         WHERE search_words @@ query
         ORDER BY word_count
         LIMIT $5
       ) AS sources,
       unnest(tsvector_to_array(search_words)) AS word
     WHERE word = ANY($6)
     GROUP BY word
     ORDER BY count(*) DESC, word`,
    [...listScopeValues(scope), queries, MAX_SOURCE_COUNT, words],
  );
  return rows.map(({ word }) => word);
}

/**
 * Lists the scope's words that start with `prefix`: first those of items that contain one of
 * `preferredLexemes`, then the most frequent.
 */
export async function findWordsByPrefix(
  db: Database,
  scope: SearchScope,
  prefix: string,
  preferredLexemes: string[] = [],
): Promise<string[]> {
  const rows = await queryRows<{ word: string }>(
    db,
    `WITH preferred_items AS (
       SELECT id FROM ${SCOPED_ITEMS} WHERE search_tsv @@ $4::tsquery
     ), sources AS (
       SELECT search_words, id IN (SELECT id FROM preferred_items) AS is_preferred
       FROM ${SCOPED_ITEMS}
       WHERE search_words @@ $5::tsquery
       ORDER BY is_preferred DESC, word_count
       LIMIT $6
     )
     SELECT word
     FROM sources, unnest(tsvector_to_array(search_words)) AS word
     WHERE starts_with(word, $7)
     GROUP BY word
     ORDER BY bool_or(is_preferred) DESC, count(*) DESC, word`,
    [
      ...listScopeValues(scope),
      buildAnyQuery(preferredLexemes),
      `${quoteLexeme(prefix)}:*`,
      MAX_SOURCE_COUNT,
      prefix,
    ],
  );
  return rows.map(({ word }) => word);
}
