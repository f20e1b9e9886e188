import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import type { IdTokenVerifier } from '../auth/idTokenVerifier.js';
import type { ReceiptVerifier } from '../billing/receiptVerifier.js';
import { StartupError, type ApiConfig } from '../config.js';
import { batchCalls } from '../db/batchCalls.js';
import { insertNewItems } from '../items/newItems.js';
import type { Logger } from '../logger.js';
import { openResources } from '../openResources.js';
import type { FetchPolicy } from '../processing/download/fetchPolicy.js';
import type { Service } from '../runProcess.js';
import type { ApiServices } from './apiServices.js';
import { createApp } from './createApp.js';
import { createServer } from './createServer.js';

const IDLE_CONNECTION_CHECK_MS = 100;

/** What an entry point decides. */
export interface ApiAdapters {
  logger: Logger;
  idTokenVerifier: IdTokenVerifier;
  receiptVerifier: ReceiptVerifier;
  fetchPolicy: FetchPolicy;
  /** Runs before every route. */
  middleware?: RequestHandler[];
}

export async function startApi(
  config: ApiConfig,
  { logger, idTokenVerifier, receiptVerifier, fetchPolicy, middleware = [] }: ApiAdapters,
): Promise<Service & { port: number }> {
  const resources = await openResources(config, fetchPolicy, logger);
  const services: ApiServices = {
    ...resources,
    idTokenVerifier,
    receiptVerifier,
    insertNewItem: batchCalls((newItems) => insertNewItems(resources.pool, newItems)),
  };
  const app = createApp(services, config, middleware);
  const server = createServer(app).listen(config.PORT);
  await once(server, 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on PORT ${config.PORT}. ${String(error)}`);
  });
  const { port } = server.address() as AddressInfo;
  logger.info(`API is listening on port ${port}`);

  return {
    port,
    async stop() {
      // Requests in progress finish; their keep-alive connections then close.
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
      await promisify(server.close.bind(server))();
      clearInterval(timer);
      await resources.close();
    },
  };
}
