import pg from 'pg';
import type { Logger } from '../logger.js';

const CONNECTION_TIMEOUT_MS = 15_000;

const SESSION_SETTINGS = `
  -- The type parsers need these two, whatever the database's defaults are.
  SET TimeZone = 'UTC';
  SET DateStyle = 'ISO';
  -- Compiling a plan takes longer than any of this server's queries.
  SET jit = off;
  -- Releases the row locks of a process whose machine lost its network.
  SET idle_in_transaction_session_timeout = '30s'`;

/** A pool, or a client inside a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

/** Turns `2030-01-02 03:04:05.6+00` into `2030-01-02T03:04:05.600Z`, faster than `Date` does. */
function toIsoTimestamp(text: string): string {
  const milliseconds = text.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Timestamps and dates are read as the ISO 8601 strings that the API returns.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoTimestamp);
types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** Without `queryTimeoutMs`, a query waits for as long as the database stays silent. */
export function createPool(databaseUrl: string, logger: Logger, queryTimeoutMs?: number): pg.Pool {
  // A lost connection emits `error` on its client and, when idle, on the pool. Either would end
  // the process without a listener. The pool replaces the connection.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    types,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook; its type omits that.
    async onConnect(client) {
      client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
      await client.query(SESSION_SETTINGS);
    },
  });
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database client discarded'));
  return pool;
}
