import type pg from 'pg';
import type { IdTokenVerifier } from '../auth/idTokenVerifier.js';
import type { ReceiptVerifier } from '../billing/receiptVerifier.js';
import type { Logger } from '../logger.js';
import type { MediaStore } from '../media/mediaStore.js';
import type { HttpClient } from '../processing/download/httpClient.js';
import type { JobQueue } from '../processing/jobQueue.js';
import type { TextEmbedder } from '../search/textEmbedder.js';

/** Everything that a route handler may use. */
export interface ApiServices {
  pool: pg.Pool;
  logger: Logger;
  jobQueue: JobQueue;
  mediaStore: MediaStore;
  httpClient: HttpClient;
  embedder: TextEmbedder;
  idTokenVerifier: IdTokenVerifier;
  receiptVerifier: ReceiptVerifier;
}
