import type { Database } from '../db/pool.js';
import type { ItemKind } from '../items/itemEnums.js';

// A job is sent and taken in the transaction that changes its item, so every `queued` item has a
// job. Heartbeats, not job expiry, recover a `processing` item.

/** Slow work has a queue of its own, so that a page never waits behind a video. */
export const QUEUE_NAMES = ['pages', 'media'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** Bounds the cost of computing a job's priority. */
const MAX_BACKLOG_COUNT = 50;

/**
 * Returns SQL that inserts a job for each row of the relation `queued_item`. pg-boss documents its
 * job table for this use. Every user's first unfinished item runs before any user's second.
 */
export function buildJobInsert(queueName: QueueName): string {
  return `
    INSERT INTO pgboss.job (name, data, start_after, priority)
    SELECT
      '${queueName}',
      jsonb_build_object('itemId', id, 'attemptNumber', attempt_number),
      coalesce(next_attempt_at, now()),
      -(
        SELECT count(*) FROM (
          SELECT FROM items AS earlier
          WHERE earlier.owner_id = queued_item.owner_id
            AND earlier.status IN ('queued', 'processing')
            AND (earlier.created_at, earlier.id) < (queued_item.created_at, queued_item.id)
          LIMIT ${MAX_BACKLOG_COUNT}
        ) AS backlog
      )
    FROM queued_item`;
}

/** Sets the item to `queued` and makes its earlier jobs and running attempt obsolete. */
export async function requeueItem(
  db: Database,
  itemId: string,
  queueName: QueueName,
  delaySeconds = 0,
): Promise<void> {
  await db.query(
    `WITH queued_item AS (
       UPDATE items
       SET status = 'queued',
           attempt_number = attempt_number + 1,
           next_attempt_at = now() + make_interval(secs => nullif($2::float, 0))
       WHERE id = $1
       RETURNING id, owner_id, created_at, attempt_number, next_attempt_at
     )
     ${buildJobInsert(queueName)}`,
    [itemId, delaySeconds],
  );
}

/** A link to a page can turn out to be a video; its job then moves to `media`. */
export function selectQueue(kind: ItemKind): QueueName {
  return kind === 'page' ? 'pages' : 'media';
}
