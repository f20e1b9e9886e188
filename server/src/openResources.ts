import type pg from 'pg';
import { createPool } from './db/pool.js';
import type { Logger } from './logger.js';
import { MediaStore } from './media/mediaStore.js';
import type { FetchPolicy } from './processing/download/fetchPolicy.js';
import { createHttpClient, type HttpClient } from './processing/download/httpClient.js';
import { JobQueue } from './processing/jobQueue.js';
import { createTextEmbedder, type TextEmbedder } from './search/textEmbedder.js';

/** What both the API and a worker use. */
export interface Resources {
  pool: pg.Pool;
  logger: Logger;
  jobQueue: JobQueue;
  mediaStore: MediaStore;
  httpClient: HttpClient;
  embedder: TextEmbedder;
}

export async function openResources(
  config: { DATABASE_URL: string; MEDIA_DIRECTORY: string },
  fetchPolicy: FetchPolicy,
  logger: Logger,
): Promise<Resources & { close(): Promise<void> }> {
  const pool = createPool(config.DATABASE_URL, logger);
  const jobQueue = await JobQueue.start(pool, logger);
  const httpClient = createHttpClient(fetchPolicy);
  const embedder = createTextEmbedder();
  return {
    pool,
    logger,
    jobQueue,
    mediaStore: new MediaStore(config.MEDIA_DIRECTORY),
    httpClient,
    embedder,
    async close() {
      await Promise.all([jobQueue.stop(), httpClient.close(), embedder.close()]);
      await pool.end();
    },
  };
}
