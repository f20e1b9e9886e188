import type pg from 'pg';
import type { Database } from './pool.js';

export async function queryRows<Row extends pg.QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await db.query<Row>(sql, values);
  return rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row;
}

/** Runs a statement that always returns a row. */
export async function queryRow<Row extends pg.QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected one row and received none from: ${sql}`);
  return row;
}

/** Commits when `run` resolves and rolls back when it rejects. */
export async function withTransaction<Result>(
  pool: pg.Pool,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
