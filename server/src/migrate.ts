import { databaseConfigSchema, parseConfig, readEnvironment } from './config.js';
import { migrateDatabase } from './db/migrateDatabase.js';
import { createLogger } from './logger.js';
import { runProcess } from './runProcess.js';

await runProcess(async () => {
  const config = parseConfig(databaseConfigSchema, readEnvironment());
  await migrateDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  return undefined;
});
