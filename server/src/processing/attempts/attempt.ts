import type { Database } from '../../db/pool.js';
import { queryOptionalRow, withTransaction } from '../../db/query.js';
import type { ItemKind, ProcessingNotice } from '../../items/itemEnums.js';
import type { QueueName } from '../jobQueue.js';
import type { WorkerServices } from '../workerServices.js';

/** An item as it was when its attempt began. */
export interface AttemptItem {
  id: string;
  owner_id: string;
  fetch_url: string;
  kind: ItemKind;
  shared_caption: string | null;
  attempt_number: number;
  failure_count: number;
  /** True when an earlier run succeeded. A failed attempt then leaves that content in place. */
  has_content: boolean;
  title: string;
  author: string | null;
  caption: string | null;
  summary: string | null;
  transcript: string | null;
  page_text: string | null;
  processing_notice: ProcessingNotice | null;
}

export interface Attempt {
  item: AttemptItem;
  queueName: QueueName;
}

export const ATTEMPT_ITEM_COLUMNS = `
  id, owner_id, fetch_url, kind, shared_caption, attempt_number, failure_count,
  processed_at IS NOT NULL AS has_content,
  title, author, caption, summary, transcript, page_text, processing_notice`;

/** Sets the item of the next due job to `processing`. Obsolete jobs are discarded on the way. */
export function claimAttempt(
  { pool, jobConsumer }: WorkerServices,
  queueName: QueueName,
): Promise<Attempt | undefined> {
  return withTransaction(pool, async (db) => {
    for (;;) {
      const job = await jobConsumer.takeJob(db, queueName);
      if (!job) return undefined;
      const item = await queryOptionalRow<AttemptItem>(
        db,
        `UPDATE items
         SET status = 'processing', heartbeat_at = now(), next_attempt_at = NULL, error = NULL
         WHERE id = $1 AND attempt_number = $2 AND status = 'queued'
         RETURNING ${ATTEMPT_ITEM_COLUMNS}`,
        [job.itemId, job.attemptNumber],
      );
      if (item) return { item, queueName };
    }
  });
}

/** Returns false when the attempt is obsolete. Inside a transaction, it also locks the item. */
export async function renewHeartbeat(db: Database, item: AttemptItem): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE items
     SET heartbeat_at = now()
     WHERE id = $1 AND attempt_number = $2 AND status = 'processing'`,
    [item.id, item.attempt_number],
  );
  return rowCount === 1;
}

/** Runs `write` in a transaction that locks the item, unless the attempt is obsolete. */
export function writeIfCurrent<Result>(
  { pool }: WorkerServices,
  item: AttemptItem,
  write: (db: Database) => Promise<Result>,
): Promise<Result | undefined> {
  return withTransaction(pool, async (db) =>
    (await renewHeartbeat(db, item)) ? write(db) : undefined,
  );
}
