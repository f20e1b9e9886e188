import { hash } from 'node:crypto';
import type pg from 'pg';
import { isDatabaseUnavailable } from './databaseErrors.js';
import type { Database } from './pool.js';

type Statement = string | pg.QueryConfig;

/**
 * Names a statement, so that each connection parses and plans it once. It suits frequent statements
 * whose best plan does not depend on their values, for which planning takes longer than running.
 */
export function prepare(text: string): pg.QueryConfig {
  return { name: hash('sha1', text), text };
}

export async function queryRows<Row extends pg.QueryResultRow>(
  db: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await db.query<Row>(sql, values);
  return rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  db: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row;
}

/** Runs a statement that always returns a row. */
export async function queryRow<Row extends pg.QueryResultRow>(
  db: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected one row and received none from ${JSON.stringify(sql)}`);
  return row;
}

/** Commits when `run` resolves and rolls back when it rejects. */
export async function withTransaction<Result>(
  pool: pg.Pool,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isReusable = false;
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    isReusable = true;
    return result;
  } catch (error) {
    // A connection that may not answer is closed instead, which also rolls back.
    if (!isDatabaseUnavailable(error)) {
      await client.query('ROLLBACK');
      isReusable = true;
    }
    throw error;
  } finally {
    client.release(!isReusable);
  }
}
