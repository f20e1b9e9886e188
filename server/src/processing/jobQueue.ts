import type pg from 'pg';
import PgBoss from 'pg-boss';
import { StartupError } from '../config.js';
import type { Database } from '../db/pool.js';
import { prepare, queryRow } from '../db/query.js';
import type { ItemKind } from '../items/itemEnums.js';
import type { Logger } from '../logger.js';

/** Slow work has a queue of its own, so that a page never waits behind a video. */
export const QUEUE_NAMES = ['pages', 'media'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** Bounds the cost of computing a job's priority. */
const MAX_BACKLOG_COUNT = 50;

export interface ItemJob {
  itemId: string;
  attemptNumber: number;
}

function adaptDatabase(db: Database): PgBoss.Db {
  return { executeSql: (text, values) => db.query(prepare(text), values) };
}

export async function installJobQueues(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const name of QUEUE_NAMES) await boss.createQueue(name);
  } finally {
    await boss.stop({ graceful: false });
  }
}

/**
 * The pg-boss queues. Jobs are sent and taken inside the transaction that changes their item, so
 * every `queued` item has a job. Heartbeats, not job expiry, recover a `processing` item.
 */
export class JobQueue {
  private constructor(private readonly boss: PgBoss) {}

  static async start(pool: pg.Pool, logger: Logger): Promise<JobQueue> {
    const boss = new PgBoss({
      db: adaptDatabase(pool),
      migrate: false,
      schedule: false,
      supervise: false,
    });
    boss.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
    if (!(await boss.isInstalled())) {
      throw new StartupError('The database at DATABASE_URL is empty. Run `npm run migrate`.');
    }
    return new JobQueue(await boss.start());
  }

  /** Sets the item to `queued` and makes its earlier jobs and running attempt obsolete. */
  async enqueueItem(
    db: Database,
    itemId: string,
    queueName: QueueName,
    delaySeconds = 0,
  ): Promise<void> {
    const item = await queryRow<{ attempt_number: number; backlog_count: number }>(
      db,
      prepare(`UPDATE items
       SET status = 'queued',
           attempt_number = attempt_number + 1,
           next_attempt_at = now() + make_interval(secs => nullif($2::float, 0))
       WHERE id = $1
       RETURNING attempt_number, (
         SELECT count(*)::int FROM (
           SELECT FROM items AS earlier
           WHERE earlier.owner_id = items.owner_id
             AND earlier.status IN ('queued', 'processing')
             AND earlier.created_at < items.created_at
           LIMIT $3
         ) AS backlog
       ) AS backlog_count`),
      [itemId, delaySeconds, MAX_BACKLOG_COUNT],
    );
    const job: ItemJob = { itemId, attemptNumber: item.attempt_number };
    await this.boss.send(queueName, job, {
      db: adaptDatabase(db),
      startAfter: delaySeconds,
      // Every user's first unfinished item runs before any user's second.
      priority: -item.backlog_count,
    });
  }

  /** Removes and returns the next job that is due. */
  async takeJob(db: Database, queueName: QueueName): Promise<ItemJob | undefined> {
    const options = { db: adaptDatabase(db) };
    const [job] = await this.boss.fetch<ItemJob>(queueName, options);
    if (job) await this.boss.deleteJob(queueName, job.id, options);
    return job?.data;
  }

  async stop(): Promise<void> {
    await this.boss.stop({ graceful: false, close: false });
  }
}

/** A link to a page can turn out to be a video; its job then moves to `media`. */
export function selectQueue(kind: ItemKind): QueueName {
  return kind === 'page' ? 'pages' : 'media';
}
