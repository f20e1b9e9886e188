import type { Database } from '../db/pool.js';
import { queryRow, queryRows } from '../db/query.js';
import type { Category } from '../items/itemEnums.js';
import { buildAnyQuery, listScopeValues, SCOPED_ITEMS, type SearchScope } from './searchScope.js';
import { encodeSigns } from './vectors.js';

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
