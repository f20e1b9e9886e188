import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from '../logger.js';
import { installJobQueues } from '../processing/jobQueue.js';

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
