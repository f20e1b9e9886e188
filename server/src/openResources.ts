import type pg from 'pg';
import { StartupError } from './config.js';
import { createPool, type Database } from './db/pool.js';
import { queryRow } from './db/query.js';
import type { Logger } from './logger.js';
import { MediaStore } from './media/mediaStore.js';
import type { FetchPolicy } from './processing/download/fetchPolicy.js';
import { createHttpClient, type HttpClient } from './processing/download/httpClient.js';
import { createTextEmbedder, type TextEmbedder } from './search/textEmbedder.js';

const QUERY_TIMEOUT_MS = 30_000;

/** What both the API and a worker use. */
export interface Resources {
  pool: pg.Pool;
  logger: Logger;
  mediaStore: MediaStore;
  httpClient: HttpClient;
  embedder: TextEmbedder;
}

export async function openResources(
  config: { DATABASE_URL: string; MEDIA_DIRECTORY: string },
  fetchPolicy: FetchPolicy,
  logger: Logger,
): Promise<Resources & { close(): Promise<void> }> {
  const pool = createPool(config.DATABASE_URL, logger, QUERY_TIMEOUT_MS);
  await assertDatabaseMigrated(pool);
  const httpClient = createHttpClient(fetchPolicy);
  const embedder = createTextEmbedder();
  return {
    pool,
    logger,
    mediaStore: new MediaStore(config.MEDIA_DIRECTORY),
    httpClient,
    embedder,
    async close() {
      await Promise.all([httpClient.close(), embedder.close()]);
      await pool.end();
    },
  };
}

async function assertDatabaseMigrated(db: Database): Promise<void> {
  const jobTable = await queryRow<{ exists: boolean }>(
    db,
    `SELECT to_regclass('pgboss.job') IS NOT NULL AS exists`,
  );
  if (!jobTable.exists) {
    throw new StartupError('The database at DATABASE_URL is empty. Run `npm run migrate`.');
  }
}
