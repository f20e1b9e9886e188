import type pg from 'pg';
import { queryRow, withTransaction } from '../db/query.js';
import { chargeUsage, refundUsage } from '../usage/usage.js';
import type { Answer } from './answers.js';

/** Stores a pending question and charges it. At the weekly limit it throws a 402. */
export function createQuestion(pool: pg.Pool, userId: string, text: string): Promise<string> {
  return withTransaction(pool, async (db) => {
    const { id } = await queryRow<{ id: string }>(
      db,
      'INSERT INTO questions (user_id, text) VALUES ($1, $2) RETURNING id',
      [userId, text],
    );
    await chargeUsage(db, 'questions', userId, id);
    return id;
  });
}

export async function storeAnswer(
  pool: pg.Pool,
  questionId: string,
  { introduction, passages }: Answer,
): Promise<void> {
  await pool.query(
    `WITH answered AS (
       UPDATE questions SET status = 'answered', answer = $2, source_item_ids = $3
       WHERE id = $1
       RETURNING id
     )
     INSERT INTO answer_passages (question_id, item_id, text)
     SELECT answered.id, passages.item_id, passages.text
     FROM answered, unnest($3::uuid[], $4::text[]) AS passages (item_id, text)`,
    [
      questionId,
      introduction,
      passages.map(({ itemId }) => itemId),
      passages.map(({ text }) => text),
    ],
  );
}

/** Marks a pending question as failed and refunds it. */
export async function failQuestion(pool: pg.Pool, questionId: string): Promise<void> {
  await withTransaction(pool, async (db) => {
    const { rowCount } = await db.query(
      "UPDATE questions SET status = 'failed' WHERE id = $1 AND status = 'pending'",
      [questionId],
    );
    if (rowCount) await refundUsage(db, 'questions', questionId);
  });
}
