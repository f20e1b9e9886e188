import cors from 'cors';
import pretty from 'pino-pretty';
import { z } from 'zod';
import {
  apiConfigSchema,
  listSchema,
  parseConfig,
  portSchema,
  StartupError,
  workerConfigSchema,
} from '../src/config.js';
import { describeConnectionError } from '../src/db/databaseErrors.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { startApi } from '../src/http/startApi.js';
import { createLogger } from '../src/logger.js';
import { createFetchPolicy } from '../src/processing/download/fetchPolicy.js';
import { findMissingTools } from '../src/processing/readers.js';
import { startWorker } from '../src/processing/startWorker.js';
import { runProcess } from '../src/runProcess.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { readDevEnvironment } from './devEnvironment.js';
import { seedSampleLibrary } from './sampleLibrary.js';
import { startSampleSite } from './sampleSite/sampleSite.js';
import { fakeReceiptVerifier, testLoginVerifier } from './standIns.js';

const devConfigSchema = apiConfigSchema.extend({
  SAMPLE_SITE_PORT: portSchema.optional(),
  SEED_SAMPLE_LIBRARY: z.stringbool().default(true),
  DEV_FETCH_ORIGINS: listSchema.pipe(z.array(z.url())).default([]),
});

function createConnectionError(databaseUrl: string, error: unknown): StartupError {
  const { host, username } = new URL(databaseUrl);
  return new StartupError(
    `Cannot use PostgreSQL at ${host} as user "${username}". ${describeConnectionError(error)}\n` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
  );
}

await runProcess(async () => {
  const environment = readDevEnvironment();
  const config = parseConfig(devConfigSchema, environment);
  const workerConfig = parseConfig(workerConfigSchema, environment);
  const logger = createLogger(
    config.LOG_LEVEL,
    pretty({ ignore: 'pid,hostname', singleLine: true }),
  );

  await createDatabaseIfMissing(config.DATABASE_URL).catch((error: unknown) => {
    throw createConnectionError(config.DATABASE_URL, error);
  });
  await migrateDatabase(config.DATABASE_URL, logger);

  for (const tool of await findMissingTools(workerConfig)) {
    logger.warn(`Missing media tool: ${tool}. Saves that need it will fail.`);
  }

  const site = await startSampleSite(config.SAMPLE_SITE_PORT ?? config.PORT + 1);
  logger.info(`Sample site is at ${site.origin}`);
  const fetchPolicy = createFetchPolicy({
    allowedOrigins: [site.origin, ...config.DEV_FETCH_ORIGINS],
  });
  const api = await startApi(config, {
    logger,
    fetchPolicy,
    idTokenVerifier: testLoginVerifier,
    receiptVerifier: fakeReceiptVerifier,
    // The browser preview calls the API from Metro's origin.
    middleware: [cors({ origin: true, credentials: true, maxAge: 3600 })],
  });
  const worker = await startWorker(workerConfig, fetchPolicy, logger);

  if (config.SEED_SAMPLE_LIBRARY) {
    await seedSampleLibrary({ apiOrigin: `http://127.0.0.1:${api.port}`, siteOrigin: site.origin });
  }

  return {
    async stop() {
      await Promise.all([api.stop(), worker.stop()]);
      await site.close();
    },
  };
});
