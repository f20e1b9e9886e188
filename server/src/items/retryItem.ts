import type pg from 'pg';
import { queryOptionalRow, withTransaction } from '../db/query.js';
import { requeueItem, selectQueue } from '../processing/jobQueue.js';
import { chargeUsage } from '../usage/usage.js';
import type { ItemKind, ItemStatus } from './itemEnums.js';

/**
 * Starts a new run for a ready or failed item, and ends the wait of one that is between attempts.
 * An item that is due or processing is left alone.
 */
export function retryItem(pool: pg.Pool, userId: string, itemId: string): Promise<void> {
  return withTransaction(pool, async (db) => {
    const item = await queryOptionalRow<{ status: ItemStatus; kind: ItemKind }>(
      db,
      `SELECT status, kind
       FROM items
       WHERE id = $1 AND (status IN ('ready', 'failed') OR next_attempt_at IS NOT NULL)
       FOR NO KEY UPDATE`,
      [itemId],
    );
    if (!item) return;
    if (item.status === 'failed') await chargeUsage(db, 'saves', userId, itemId);
    await requeueItem(db, itemId, selectQueue(item.kind));
    if (item.status !== 'queued') {
      await db.query('UPDATE items SET failure_count = 0, error = NULL WHERE id = $1', [itemId]);
    }
  });
}
