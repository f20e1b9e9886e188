import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Database } from '../db/pool.js';
import { prepare } from '../db/query.js';
import type { Logger } from '../logger.js';
import type { QueueName } from './jobQueue.js';

interface ItemJob {
  itemId: string;
  attemptNumber: number;
}

function adaptDatabase(db: Database): PgBoss.Db {
  return { executeSql: (text, values) => db.query(prepare(text), values) };
}

/** A worker's end of the pg-boss queues. */
export class JobConsumer {
  private constructor(private readonly boss: PgBoss) {}

  static async start(pool: pg.Pool, logger: Logger): Promise<JobConsumer> {
    const boss = new PgBoss({
      db: adaptDatabase(pool),
      migrate: false,
      schedule: false,
      supervise: false,
    });
    boss.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
    return new JobConsumer(await boss.start());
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
