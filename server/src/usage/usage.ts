import { z } from 'zod';
import { getEntitlement } from '../billing/entitlements.js';
import type { Database } from '../db/pool.js';
import { queryOptionalRow } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import { timestampSchema } from '../http/commonSchemas.js';
import { getProfile } from '../profiles/profiles.js';
import { getUsageWeek } from './usageWeek.js';

/** Each key is a column of `usage`; `table` holds the rows that are charged to it. */
const COUNTERS = {
  saves: { limit: 10, errorCode: 'save_limit_reached', table: 'items', userColumn: 'owner_id' },
  questions: {
    limit: 20,
    errorCode: 'question_limit_reached',
    table: 'questions',
    userColumn: 'user_id',
  },
} as const;
type Counter = keyof typeof COUNTERS;

export const usageSchema = z
  .object({
    save_count: z.int(),
    question_count: z.int(),
    save_limit: z.int().nullable().describe('Null for pro users.'),
    question_limit: z.int().nullable().describe('Null for pro users.'),
    resets_at: timestampSchema,
  })
  .meta({ id: 'Usage' });

export async function getUsage(db: Database, userId: string): Promise<z.infer<typeof usageSchema>> {
  const { pro } = await getEntitlement(db, userId);
  const week = getUsageWeek(new Date(), (await getProfile(db, userId)).tz);
  const counts = await queryOptionalRow<Record<Counter, number>>(
    db,
    'SELECT saves, questions FROM usage WHERE user_id = $1 AND week_start = $2',
    [userId, week.startDate],
  );
  return {
    save_count: counts?.saves ?? 0,
    question_count: counts?.questions ?? 0,
    save_limit: pro ? null : COUNTERS.saves.limit,
    question_limit: pro ? null : COUNTERS.questions.limit,
    resets_at: week.resetsAt.toISOString(),
  };
}

/**
 * Counts the item or question `rowId` against the current week, unless the user is pro. Call it in
 * the transaction that writes the row: at the limit it throws a 402, which rolls the row back.
 */
export async function chargeUsage(
  db: Database,
  counter: Counter,
  userId: string,
  rowId: string,
): Promise<void> {
  if ((await getEntitlement(db, userId)).pro) return;
  const { limit, errorCode, table } = COUNTERS[counter];
  const week = getUsageWeek(new Date(), (await getProfile(db, userId)).tz);
  const { rowCount } = await db.query(
    `WITH charge AS (
       INSERT INTO usage (user_id, week_start, ${counter})
       VALUES ($1, $2, 1)
       ON CONFLICT (user_id, week_start) DO UPDATE
       SET ${counter} = usage.${counter} + 1
       WHERE usage.${counter} < $3
       RETURNING week_start
     )
     UPDATE ${table} SET charged_week = charge.week_start FROM charge WHERE id = $4`,
    [userId, week.startDate, limit, rowId],
  );
  if (rowCount === 0) {
    throw new ApiError(errorCode, `The limit of ${limit} ${counter} per week is reached`);
  }
}

/** Credits the week that the item or question `rowId` was charged to, at most once per charge. */
export async function refundUsage(db: Database, counter: Counter, rowId: string): Promise<void> {
  const { table, userColumn } = COUNTERS[counter];
  await db.query(
    `WITH charge AS (
       SELECT id, ${userColumn} AS user_id, charged_week
       FROM ${table}
       WHERE id = $1 AND charged_week IS NOT NULL
       FOR NO KEY UPDATE
     ), cleared AS (
       UPDATE ${table} SET charged_week = NULL WHERE id IN (SELECT id FROM charge)
     )
     UPDATE usage SET ${counter} = ${counter} - 1
     FROM charge
     WHERE usage.user_id = charge.user_id AND usage.week_start = charge.charged_week`,
    [rowId],
  );
}
