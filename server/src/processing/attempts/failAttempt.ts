import type { WorkerConfig } from '../../config.js';
import type { Database } from '../../db/pool.js';
import { queryRows, withTransaction } from '../../db/query.js';
import { refundUsage } from '../../usage/usage.js';
import { requeueItem, selectQueue } from '../jobQueue.js';
import { ProcessingError } from '../processingError.js';
import type { WorkerServices } from '../workerServices.js';
import { ATTEMPT_ITEM_COLUMNS, type AttemptItem } from './attempt.js';

/** Returns undefined when `error` ends the run. An item that has content is not retried. */
export function getRetryDelaySeconds(
  config: WorkerConfig,
  item: AttemptItem,
  error: ProcessingError,
): number | undefined {
  if (item.has_content || !error.isRetryable) return undefined;
  return config.RETRY_DELAYS_SECONDS[item.failure_count];
}

/** Queues a retry after `retryDelaySeconds`, or ends the run. The caller holds the item's lock. */
export async function failAttempt(
  db: Database,
  item: AttemptItem,
  error: ProcessingError,
  retryDelaySeconds: number | undefined,
): Promise<void> {
  if (retryDelaySeconds !== undefined) {
    await db.query('UPDATE items SET error = $2, failure_count = failure_count + 1 WHERE id = $1', [
      item.id,
      error.code,
    ]);
    await requeueItem(db, item.id, selectQueue(item.kind), retryDelaySeconds);
  } else if (item.has_content) {
    await db.query(`UPDATE items SET status = 'ready' WHERE id = $1`, [item.id]);
  } else {
    await db.query(`UPDATE items SET status = 'failed', error = $2 WHERE id = $1`, [
      item.id,
      error.code,
    ]);
    await refundUsage(db, 'saves', item.id);
  }
}

/**
 * Requeues the items whose worker died, without a delay. Each death counts as a failed attempt, so
 * that an input which kills every worker ends as failed.
 */
export function recoverAbandonedAttempts({ pool, config, logger }: WorkerServices): Promise<void> {
  return withTransaction(pool, async (db) => {
    const items = await queryRows<AttemptItem>(
      db,
      `SELECT ${ATTEMPT_ITEM_COLUMNS}
       FROM items
       WHERE status = 'processing' AND heartbeat_at < now() - make_interval(secs => $1)
       FOR NO KEY UPDATE SKIP LOCKED`,
      [config.HEARTBEAT_TIMEOUT_SECONDS],
    );
    for (const item of items) {
      const error = new ProcessingError('internal_error', 'The heartbeat timed out');
      logger.warn({ itemId: item.id }, error.message);
      const canRetry = getRetryDelaySeconds(config, item, error) !== undefined;
      await failAttempt(db, item, error, canRetry ? 0 : undefined);
    }
  });
}
