import { createGoogleIdTokenVerifier } from './auth/idTokenVerifier.js';
import { rejectingReceiptVerifier } from './billing/receiptVerifier.js';
import { parseConfig, productionApiConfigSchema, readEnvironment } from './config.js';
import { startApi } from './http/startApi.js';
import { createLogger } from './logger.js';
import { createFetchPolicy } from './processing/download/fetchPolicy.js';
import { runProcess } from './runProcess.js';

await runProcess(async () => {
  const config = parseConfig(productionApiConfigSchema, readEnvironment());
  return startApi(config, {
    logger: createLogger(config.LOG_LEVEL),
    idTokenVerifier: createGoogleIdTokenVerifier(config.GOOGLE_CLIENT_IDS),
    receiptVerifier: rejectingReceiptVerifier,
    fetchPolicy: createFetchPolicy({}),
  });
});
