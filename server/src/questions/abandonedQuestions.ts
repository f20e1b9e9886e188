import type pg from 'pg';
import { queryRows } from '../db/query.js';
import { failQuestion } from './questionLifecycle.js';

/** Longer than any answer takes, so a question this old belongs to an API process that ended. */
const ABANDONED_AFTER_SECONDS = 60;

/** Fails and refunds the questions that a crashed or disconnected API process left pending. */
export async function failAbandonedQuestions(pool: pg.Pool): Promise<void> {
  const questions = await queryRows<{ id: string }>(
    pool,
    `SELECT id FROM questions
     WHERE status = 'pending' AND created_at < now() - make_interval(secs => $1)`,
    [ABANDONED_AFTER_SECONDS],
  );
  for (const { id } of questions) await failQuestion(pool, id);
}
