import { parseConfig, readEnvironment, StartupError, workerConfigSchema } from './config.js';
import { createLogger } from './logger.js';
import { MediaStore } from './media/mediaStore.js';
import { createFetchPolicy } from './processing/download/fetchPolicy.js';
import { findMissingTools } from './processing/readers.js';
import { startWorker } from './processing/startWorker.js';
import { runProcess } from './runProcess.js';

await runProcess(async () => {
  const config = parseConfig(workerConfigSchema, readEnvironment());
  const missingTools = await findMissingTools(config);
  if (missingTools.length > 0) {
    throw new StartupError(`Missing media tools: ${missingTools.join(', ')}`);
  }
  await new MediaStore(config.MEDIA_DIRECTORY).assertWritable().catch((error: unknown) => {
    throw new StartupError(`Cannot write to MEDIA_DIRECTORY. ${String(error)}`);
  });
  return startWorker(config, createFetchPolicy({}), createLogger(config.LOG_LEVEL));
});
