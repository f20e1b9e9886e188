import { afterAll, expect, test } from 'vitest';
import { createScratchEnvironment } from '../../dev/scratchEnvironment.js';
import { createPool } from '../../src/db/pool.js';
import { withTransaction } from '../../src/db/query.js';
import { toApiError } from '../../src/http/errorHandler.js';
import { createLogger } from '../../src/logger.js';

const QUERY_TIMEOUT_MS = 3_000;

const scratch = await createScratchEnvironment();
const url = new URL(scratch.environment.DATABASE_URL);
url.searchParams.set('options', '-c TimeZone=Asia/Kolkata -c DateStyle=German');
const pool = createPool(url.href, createLogger('silent'), QUERY_TIMEOUT_MS);

afterAll(async () => {
  await pool.end();
  await scratch.remove();
});

test.each([
  ['2030-01-02 03:04:05+00', '2030-01-02T03:04:05.000Z'],
  ['2030-01-02 03:04:05.6+00', '2030-01-02T03:04:05.600Z'],
  ['2030-01-02 03:04:05.678901+00', '2030-01-02T03:04:05.678Z'],
  ['2030-01-02 03:04:05+05:30', '2030-01-01T21:34:05.000Z'],
])('the timestamp %s is read as %s under other session defaults', async (timestamp, expected) => {
  const { rows } = await pool.query('SELECT $1::timestamptz AS value', [timestamp]);
  expect(rows).toEqual([{ value: expected }]);
});

test('a date is read as ISO 8601 under other session defaults', async () => {
  const { rows } = await pool.query(`SELECT '2030-01-02'::date AS value`);
  expect(rows).toEqual([{ value: '2030-01-02' }]);
});

test('a query without a response is reported as 503', async () => {
  const error = await pool.query('SELECT pg_sleep(600)').catch(toApiError);
  expect(error.status).toBe(503);
});

test('the connection of a transaction that timed out is not reused', async () => {
  const transaction = withTransaction(pool, (db) => db.query('SELECT pg_sleep(600)'));
  await expect(transaction).rejects.toThrow('timeout');
  expect((await pool.query('SELECT 1 AS value')).rows).toEqual([{ value: 1 }]);
});
