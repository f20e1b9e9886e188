import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll, expect, test } from 'vitest';
import { readDevEnvironment } from '../../dev/devEnvironment.js';
import { applyReceipt, waitForResult } from '../support/actions.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { startTestSite } from '../support/testSite.js';

/** Forwards connections to the test database's server, and can cut them all. */
async function startDatabaseProxy() {
  const { hostname, port } = new URL(readDevEnvironment().DATABASE_URL);
  const sockets = new Set();
  let isCut = false;
  const proxy = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port) || 5432, hostname), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void proxy.close());
  return {
    port: proxy.address().port,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restore: () => (isCut = false),
  };
}

const proxy = await startDatabaseProxy();
const site = await startTestSite();
const server = await startTestServer({ allowedOrigins: [site.origin], databasePort: proxy.port });
await server.startWorker({ RETRY_DELAYS_SECONDS: '0,0,0', HEARTBEAT_TIMEOUT_SECONDS: '6' });

test('the API answers 503 during an outage, and no accepted save is lost', async () => {
  const user = await server.signIn();
  await applyReceipt(user);
  const responses = [];
  async function sendSaves() {
    for (let index = 0; index < 6; index++) {
      responses.push(await user.post('/items').send({ url: site.addPage().url }));
      if (responses.length === 20) proxy.cut();
    }
  }
  await Promise.all(Array.from({ length: 8 }, sendSaves));
  await server.anonymous.get('/health').expect(503);
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 503]));

  proxy.restore();
  await waitUntil(() => server.anonymous.get('/health').expect(200));
  for (const { body: item } of responses.filter(({ status }) => status === 201)) {
    expect((await waitForResult(user, item)).status).toBe('ready');
  }
});
