import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  applyReceipt,
  getBody,
  getSaveCount,
  saveItem,
  waitForItem,
  waitForResult,
} from '../support/actions.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { createHeldHandler, sendArticle, sendStatus, startTestSite } from '../support/testSite.js';

const site = await startTestSite();
const server = await startTestServer({ allowedOrigins: [site.origin] });

beforeEach(async () => {
  await server.pool.query('DELETE FROM profiles');
});

async function startWorker(settings) {
  const worker = await server.startWorker(settings);
  onTestFinished(() => worker.stop());
  return worker;
}

const sendVideo = (_request, response) => response.type('mp4').send('not a video');

test('retries wait 30 s, 2 min and 10 min', async () => {
  await startWorker();
  const user = await server.signIn();
  const item = await saveItem(user, { url: site.addPage(sendStatus(503)).url });
  const delays = [];
  while (delays.length < 3) {
    await waitForItem(user, item, { status: 'queued', next_attempt_at: expect.any(String) });
    const { rows } = await server.pool.query(
      `SELECT extract(epoch FROM start_after - created_on)::int AS seconds
       FROM pgboss.job
       JOIN items ON items.id::text = data ->> 'itemId' AND start_after = next_attempt_at`,
    );
    delays.push(rows[0].seconds);
    await user.post(`/items/${item.id}/retry`).expect(200);
  }
  expect(delays).toEqual([30, 120, 600]);
  expect((await waitForResult(user, item)).status).toBe('failed');
});

test("one user's backlog does not hold up another user's video", async () => {
  const [busyUser, otherUser] = [await server.signIn(), await server.signIn()];
  await applyReceipt(busyUser);
  const requestOrder = [];
  const saveVideo = (user) => {
    const page = site.addPage((request, response) => {
      requestOrder.push(user.id);
      sendVideo(request, response);
    });
    return saveItem(user, { url: page.url });
  };
  for (let index = 0; index < 100; index++) await saveVideo(busyUser);
  const item = await saveVideo(otherUser);

  const pageWorker = await startWorker({ MEDIA_CONCURRENCY: '0' });
  await waitUntil(async () => {
    const { rowCount } = await server.pool.query(`SELECT FROM items WHERE kind = 'video'`);
    expect(rowCount).toBe(101);
  });
  await pageWorker.stop();
  requestOrder.length = 0;
  await startWorker();
  await waitForResult(otherUser, item);

  // Each attempt makes two requests; at most the busy user's first video comes earlier.
  expect(requestOrder.indexOf(otherUser.id)).toBeLessThanOrEqual(2);
});

test("only one of a user's concurrently saved posts has the highest priority", async () => {
  const user = await server.signIn();
  await applyReceipt(user);
  const urls = Array.from({ length: 30 }, (_, index) => `https://x.com/cook/status/${100 + index}`);
  await Promise.all(urls.map((url) => saveItem(user, { url })));
  await server.pool.query('UPDATE items SET created_at = now() WHERE owner_id = $1', [user.id]);

  await startWorker({ MEDIA_CONCURRENCY: '0' });
  const priorities = await waitUntil(async () => {
    const { rows } = await server.pool.query(
      `SELECT priority
       FROM pgboss.job
       JOIN items ON items.id::text = data ->> 'itemId'
       WHERE name = 'media'`,
    );
    expect(rows).toHaveLength(urls.length);
    return rows.map(({ priority }) => priority);
  });
  expect(priorities.filter((priority) => priority === 0)).toHaveLength(1);
});

test('an article is processed while the media queue is busy', async () => {
  await startWorker();
  const user = await server.signIn();
  const video = site.addPage((request, response) => {
    if (video.requestCount === 1) sendVideo(request, response);
  });
  const videoItem = await saveItem(user, { url: video.url });
  await waitUntil(() => expect(video.requestCount).toBe(2));
  await waitForItem(user, await saveItem(user, { url: site.addPage().url }), { status: 'ready' });
  expect((await getBody(user, `/items/${videoItem.id}`)).status).toBe('processing');
});

test('two workers process each item once', async () => {
  await Promise.all([startWorker(), startWorker()]);
  const user = await server.signIn();
  await applyReceipt(user);
  const pages = Array.from({ length: 30 }, () => site.addPage());
  await Promise.all(
    pages.map(async ({ url }) => waitForResult(user, await saveItem(user, { url }))),
  );
  expect(pages.map(({ requestCount }) => requestCount)).toEqual(Array(30).fill(1));
});

test('a heartbeat keeps a slow attempt from being requeued', async () => {
  await startWorker({ HEARTBEAT_TIMEOUT_SECONDS: '3' });
  const user = await server.signIn();
  const page = site.addPage((request, response) =>
    setTimeout(sendArticle, 5_000, request, response),
  );
  await waitForItem(user, await saveItem(user, { url: page.url }), { status: 'ready' });
  expect(page.requestCount).toBe(1);
});

test('a stopping worker requeues its item without counting a failure', async () => {
  const worker = await startWorker({ RETRY_DELAYS_SECONDS: '' });
  const user = await server.signIn();
  const item = await saveItem(user, { url: site.addPage(createHeldHandler().handler).url });
  await waitForItem(user, item, { status: 'processing' });
  await worker.stop();
  expect(await getBody(user, `/items/${item.id}`)).toMatchObject({ status: 'queued', error: null });
  expect(await getSaveCount(user)).toBe(1);
});

test('an item becomes ready without a thumbnail when media cannot be written', async () => {
  const filePath = join(server.environment.TEMPORARY_DIRECTORY, 'regular-file');
  await writeFile(filePath, '');
  await startWorker({ MEDIA_DIRECTORY: join(filePath, 'media') });
  const user = await server.signIn();
  const item = await waitForResult(user, await saveItem(user, { url: site.addPage().url }));
  expect(item).toMatchObject({ status: 'ready', thumbnail_url: null });
});
