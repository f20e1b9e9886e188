import type { Database } from '../db/pool.js';
import { queryRow, queryRows } from '../db/query.js';
import { splitPage, type PageQuery } from '../http/pagination.js';
import { addThumbnailUrl, ITEM_SUMMARY_COLUMNS, type ItemSummaryRow } from '../items/itemRows.js';
import { formatAnswer } from './answers.js';
import type { Question, QuestionPage } from './questionSchemas.js';

type QuestionRow = Omit<Question, 'sources' | 'has_removed_sources'>;
type SourceRow = ItemSummaryRow & { question_id: string; passage: string };

const SELECT_QUESTIONS = `
  SELECT id, text, status, answer, source_item_ids, created_at FROM questions WHERE user_id = $1`;

function buildQuestion(row: QuestionRow, sources: SourceRow[], baseUrl: string): Question {
  const hasRemovedSources = sources.length < row.source_item_ids.length;
  const hasAnswer = row.status === 'answered' && (sources.length > 0 || !hasRemovedSources);
  const passages = sources.map(({ id, passage }) => ({ itemId: id, text: passage }));
  return {
    ...row,
    answer: hasAnswer ? formatAnswer({ introduction: row.answer, passages }) : null,
    source_item_ids: sources.map(({ id }) => id),
    sources: sources.map((source) => addThumbnailUrl(source, baseUrl)),
    has_removed_sources: hasRemovedSources,
  };
}

/** Rebuilds each answer from the passages whose items the user can see now. */
async function attachSources(
  db: Database,
  userId: string,
  rows: QuestionRow[],
  baseUrl: string,
): Promise<Question[]> {
  const sources = await queryRows<SourceRow>(
    db,
    `SELECT ${ITEM_SUMMARY_COLUMNS}, passages.question_id, passages.text AS passage
     FROM answer_passages AS passages
     JOIN visible_items($1) AS items ON items.id = passages.item_id
     WHERE passages.question_id = ANY($2) AND items.id = ANY($3)`,
    [userId, rows.map(({ id }) => id), rows.flatMap((row) => row.source_item_ids)],
  );
  const sourceByKey = new Map(sources.map((source) => [source.question_id + source.id, source]));
  return rows.map((row) => {
    const rowSources = row.source_item_ids.flatMap(
      (itemId) => sourceByKey.get(row.id + itemId) ?? [],
    );
    return buildQuestion(row, rowSources, baseUrl);
  });
}

async function countReadyItems(db: Database, userId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    "SELECT count(*)::int FROM visible_items($1) WHERE status = 'ready'",
    [userId],
  );
  return count;
}

export async function listQuestions(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
  baseUrl: string,
): Promise<QuestionPage> {
  const rows = await queryRows<QuestionRow>(
    db,
    `${SELECT_QUESTIONS} AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`,
    [userId, cursor.timestamp, cursor.id, limit + 1],
  );
  const page = splitPage(rows, limit, (row) => ({ timestamp: row.created_at, id: row.id }));
  return {
    questions: await attachSources(db, userId, page.rows, baseUrl),
    next_cursor: page.nextCursor,
    ready_item_count: await countReadyItems(db, userId),
  };
}

export async function listAllQuestions(
  db: Database,
  userId: string,
  baseUrl: string,
): Promise<Question[]> {
  const rows = await queryRows<QuestionRow>(db, `${SELECT_QUESTIONS} ORDER BY created_at DESC`, [
    userId,
  ]);
  return attachSources(db, userId, rows, baseUrl);
}
