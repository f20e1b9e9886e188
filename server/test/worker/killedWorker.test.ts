import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { listProcessGroup, spawnWorker } from '../../dev/standalone/spawnServices.js';
import { getSaveCount, saveItem, waitForResult } from '../support/actions.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { RECIPE_VIDEO_PATH, startTestSite } from '../support/testSite.js';

const site = await startTestSite();
const server = await startTestServer({ settings: { HEARTBEAT_TIMEOUT_SECONDS: '6' } });

async function startWorkerProcess(settings = {}) {
  const worker = await spawnWorker({ ...server.environment, ...settings }, site.origin);
  onTestFinished(() => worker.stop());
  return worker;
}

test('a video survives SIGKILL, charged once, with no file or process left', async () => {
  const videoBytes = await readFile(RECIPE_VIDEO_PATH);
  const page = site.addPage((_request, response) => response.type('mp4').send(videoBytes));
  const killedWorker = await startWorkerProcess();
  const user = await server.signIn();
  const item = await saveItem(user, { url: page.url });
  await waitUntil(async () => {
    expect(JSON.stringify(await listProcessGroup(killedWorker))).toContain('ffmpeg');
  });
  await killedWorker.stop('SIGKILL');

  await startWorkerProcess();
  expect((await waitForResult(user, item)).status).toBe('ready');
  expect(await getSaveCount(user)).toBe(1);
  await server.waitForIdleWorker();
  expect(await listProcessGroup(killedWorker)).toEqual([]);
}, 240_000);

test('an input that kills every worker ends as failed and refunded', async () => {
  const settings = { RETRY_DELAYS_SECONDS: '30' };
  const page = site.addPage(() => {});
  const user = await server.signIn();
  const item = await saveItem(user, { url: page.url });
  for (const expectedRequestCount of [1, 2]) {
    const worker = await startWorkerProcess(settings);
    await waitUntil(() => expect(page.requestCount).toBe(expectedRequestCount));
    await worker.stop('SIGKILL');
  }

  await startWorkerProcess(settings);
  expect(await waitForResult(user, item)).toMatchObject({
    status: 'failed',
    error: 'internal_error',
  });
  expect(await getSaveCount(user)).toBe(0);
}, 240_000);
