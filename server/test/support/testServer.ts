import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import supertest from 'supertest';
import { afterAll, expect, vi } from 'vitest';
import { createScratchEnvironment } from '../../dev/scratchEnvironment.js';
import { createLoopbackPolicy } from '../../dev/standalone/loopbackPolicy.js';
import { fakeReceiptVerifier, testLoginVerifier } from '../../dev/standIns.js';
import { apiConfigSchema, parseConfig, workerConfigSchema } from '../../src/config.js';
import { createPool } from '../../src/db/pool.js';
import { startApi } from '../../src/http/startApi.js';
import { createLogger } from '../../src/logger.js';
import { startWorker } from '../../src/processing/startWorker.js';

/**
 * Starts the API on a database of its own, until the test file ends. Call it at the top level.
 * No worker runs before `startWorker` is called. With `databasePort`, the API and the workers
 * connect through the proxy on that loopback port.
 */
export async function startTestServer({
  settings = {},
  allowedOrigins = [],
  adapters = {},
  databasePort,
} = {}) {
  const scratch = await createScratchEnvironment();
  const environment = { ...scratch.environment, ...settings };
  if (databasePort) {
    const url = new URL(environment.DATABASE_URL);
    url.host = `127.0.0.1:${databasePort}`;
    environment.DATABASE_URL = url.href;
  }
  const logger = adapters.logger ?? createLogger(environment.LOG_LEVEL);
  const fetchPolicy = adapters.fetchPolicy ?? createLoopbackPolicy(allowedOrigins);
  const pool = createPool(scratch.environment.DATABASE_URL, logger);
  const api = await startApi(parseConfig(apiConfigSchema, environment), {
    idTokenVerifier: testLoginVerifier,
    receiptVerifier: fakeReceiptVerifier,
    ...adapters,
    logger,
    fetchPolicy,
  });
  const origin = `http://127.0.0.1:${api.port}`;
  const workers = new Set();

  afterAll(async () => {
    await Promise.all([api, ...workers].map((service) => service.stop()));
    await pool.end();
    await scratch.remove();
  });

  return {
    origin,
    pool,
    environment,
    anonymous: supertest(origin),

    /** Returns a supertest agent with the `id` and `session` of a new or named user. */
    async signIn(name = randomUUID(), tz = 'UTC') {
      const { body: session } = await supertest(origin)
        .post('/auth/google')
        .send({ id_token: `dev:${name}`, tz })
        .expect(200);
      const agent = supertest.agent(origin).auth(session.access_token, { type: 'bearer' });
      return Object.assign(agent, { id: session.profile.id, session });
    },

    /** Resolves once no attempt has a working directory. */
    waitForIdleWorker: () =>
      waitUntil(() => expect(readdirSync(environment.TEMPORARY_DIRECTORY)).toEqual([])),

    async startWorker(workerSettings = {}) {
      const config = parseConfig(workerConfigSchema, { ...environment, ...workerSettings });
      const worker = await startWorker(config, fetchPolicy, logger);
      workers.add(worker);
      return { stop: () => workers.delete(worker) && worker.stop() };
    },
  };
}

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 100_000, interval: 100 });
}
