import { parseConfig, workerConfigSchema } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startWorker } from '../../src/processing/startWorker.js';
import { runProcess } from '../../src/runProcess.js';
import { createLoopbackPolicy } from './loopbackPolicy.js';

await runProcess(async () => {
  const config = parseConfig(workerConfigSchema, process.env);
  const fetchPolicy = createLoopbackPolicy(process.argv.slice(2));
  const worker = await startWorker(config, fetchPolicy, createLogger(config.LOG_LEVEL));
  process.send?.('started');
  return worker;
});
