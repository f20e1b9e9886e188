import pg from 'pg';
import type { Logger } from '../logger.js';

const CONNECTION_TIMEOUT_MS = 15_000;

/** A pool, or a client inside a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

// Timestamps and dates are read as the ISO 8601 strings that the API returns.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Compiling a plan takes longer than any of this server's queries.
    options: '-c jit=off',
    types,
  });
  // A lost connection emits `error` on its client and, when idle, on the pool. Either would end
  // the process without a listener. The pool replaces the connection.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database client discarded'));
  return pool;
}
