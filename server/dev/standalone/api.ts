import { apiConfigSchema, parseConfig } from '../../src/config.js';
import { startApi } from '../../src/http/startApi.js';
import { createLogger } from '../../src/logger.js';
import { runProcess } from '../../src/runProcess.js';
import { fakeReceiptVerifier, testLoginVerifier } from '../standIns.js';
import { createLoopbackPolicy } from './loopbackPolicy.js';

await runProcess(async () => {
  const config = parseConfig(apiConfigSchema, process.env);
  const api = await startApi(config, {
    logger: createLogger(config.LOG_LEVEL),
    fetchPolicy: createLoopbackPolicy(),
    idTokenVerifier: testLoginVerifier,
    receiptVerifier: fakeReceiptVerifier,
  });
  process.send?.(api.port);
  return api;
});
