import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import PgBoss from 'pg-boss';
import type { Logger } from '../logger.js';
import { QUEUE_NAMES } from '../processing/jobQueue.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending SQL migrations, and creates pg-boss's schema and queues. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info(`Applied migration ${name}`);
  await installJobQueues(databaseUrl);
}

async function installJobQueues(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  try {
    for (const name of QUEUE_NAMES) await boss.createQueue(name);
  } finally {
    await boss.stop({ graceful: false });
  }
}
