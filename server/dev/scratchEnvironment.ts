import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './databaseAdmin.js';
import { readDevEnvironment } from './devEnvironment.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createLogger } from '../src/logger.js';

export interface ScratchEnvironment {
  environment: NodeJS.ProcessEnv &
    Record<'DATABASE_URL' | 'MEDIA_DIRECTORY' | 'TEMPORARY_DIRECTORY', string>;
  remove(): Promise<void>;
}

/**
 * Creates a migrated database and empty media and temporary directories, and returns the
 * environment of a test or benchmark server that uses them.
 */
export async function createScratchEnvironment(): Promise<ScratchEnvironment> {
  const devEnvironment = readDevEnvironment();
  const name = `tuckaway_scratch_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(devEnvironment.DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, createLogger('silent'));

  const directory = await mkdtemp(join(tmpdir(), 'tuckaway-scratch-'));
  const temporaryDirectory = join(directory, 'temporary');
  await mkdir(temporaryDirectory);
  return {
    environment: {
      ...devEnvironment,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: join(directory, 'media'),
      TEMPORARY_DIRECTORY: temporaryDirectory,
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true, force: true });
    },
  };
}
