import pg from 'pg';
import type { Logger } from '../logger.js';

const CONNECTION_TIMEOUT_MS = 15_000;

/**
 * The type parsers need UTC and the ISO style, whatever the database's defaults are. Compiling a
 * plan takes longer than any of this server's queries.
 */
const SESSION_SETTINGS = `SET TimeZone = 'UTC'; SET DateStyle = 'ISO'; SET jit = off`;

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

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  // A lost connection emits `error` on its client and, when idle, on the pool. Either would end
  // the process without a listener. The pool replaces the connection.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
