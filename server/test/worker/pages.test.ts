import { expect, test } from 'vitest';
import { getSaveCount, saveItem, waitForItem, waitForResult } from '../support/actions.js';
import { listFiles } from '../support/listFiles.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import {
  ARTICLE_SENTENCE,
  createHeldHandler,
  renderArticle,
  sendArticle,
  sendStatus,
  startTestSite,
} from '../support/testSite.js';

const site = await startTestSite();
const blockedSite = await startTestSite();
const server = await startTestServer({ allowedOrigins: [site.origin] });
await server.startWorker({ RETRY_DELAYS_SECONDS: '0,0,0' });

const sendScriptOnlyPage = (_request, response) => response.send('<div id="root"></div>');

async function processPage(page, fields = {}) {
  const user = await server.signIn();
  const item = await waitForResult(user, await saveItem(user, { url: page.url, ...fields }));
  return { user, item };
}

async function retryItem(user, item) {
  await user.post(`/items/${item.id}/retry`).expect(200);
  return waitForResult(user, item);
}

test('an article becomes ready with its text and a summary', async () => {
  const { item } = await processPage(site.addPage());
  expect(item).toMatchObject({
    status: 'ready',
    kind: 'page',
    title: 'Life in tide pools',
    page_text: expect.stringContaining(ARTICLE_SENTENCE),
    summary: expect.stringContaining('anemones'),
    transcript: null,
    error: null,
  });
});

test('the thumbnail is served as WebP without a token', async () => {
  const { item } = await processPage(site.addPage());
  const response = await server.anonymous.get(new URL(item.thumbnail_url).pathname).expect(200);
  expect(response.body.subarray(8, 12).toString()).toBe('WEBP');
});

test('deleting an item deletes its media files', async () => {
  const { user, item } = await processPage(site.addPage());
  await user.delete(`/items/${item.id}`).expect(204);
  expect((await listFiles(server.environment.MEDIA_DIRECTORY)).join()).not.toContain(item.id);
});

test('a refused page is tried four times, then failed and refunded', async () => {
  const page = site.addPage(sendStatus(403));
  const { user, item } = await processPage(page);
  expect(item).toMatchObject({ status: 'failed', error: 'fetch_refused', next_attempt_at: null });
  expect(page.requestCount).toBe(4);
  expect(await getSaveCount(user)).toBe(0);
});

test('a page that recovers becomes ready and stays counted once', async () => {
  const page = site.addPage((request, response) =>
    page.requestCount < 3 ? response.sendStatus(503) : sendArticle(request, response),
  );
  const { user, item } = await processPage(page);
  expect(item).toMatchObject({ status: 'ready', error: null });
  expect(await getSaveCount(user)).toBe(1);
});

test('an unsupported type fails without a retry', async () => {
  const page = site.addPage((_request, response) => response.type('zip').send('PK\x03\x04'));
  const { item } = await processPage(page);
  expect([item.error, page.requestCount]).toEqual(['unsupported_type', 1]);
});

test('a loopback address outside the policy fails and receives no request', async () => {
  const page = blockedSite.addPage();
  const { item } = await processPage(page, { caption: 'A caption' });
  expect([item.error, page.requestCount]).toEqual(['blocked_address', 0]);
});

test('a script-only page is saved from its caption', async () => {
  const { item } = await processPage(site.addPage(sendScriptOnlyPage), { caption: 'Wool socks' });
  expect(item).toMatchObject({ status: 'ready', processing_notice: 'metadata_only' });
});

test('a script-only page without a caption is failed and refunded', async () => {
  const { user, item } = await processPage(site.addPage(sendScriptOnlyPage));
  expect([item.error, await getSaveCount(user)]).toEqual(['no_content', 0]);
});

test('retrying a failed item charges a save again', async () => {
  const page = site.addPage(sendStatus(500));
  const { user, item } = await processPage(page);
  page.handler = sendArticle;
  expect((await retryItem(user, item)).status).toBe('ready');
  expect(await getSaveCount(user)).toBe(1);
});

test('retrying a ready item reads the page again for free', async () => {
  const page = site.addPage();
  const { user, item } = await processPage(page);
  page.handler = (_request, response) => response.send(renderArticle({ title: 'Second edition' }));
  expect((await retryItem(user, item)).title).toBe('Second edition');
  expect(await getSaveCount(user)).toBe(1);
});

test.each([
  ['fails', sendStatus(404)],
  ['has only the caption', sendScriptOnlyPage],
])('a ready item keeps its content and its charge when a new run %s', async (_name, handler) => {
  const page = site.addPage();
  const { user, item } = await processPage(page, { caption: 'For the weekend' });
  page.handler = handler;
  expect(await retryItem(user, item)).toEqual(item);
  expect(await getSaveCount(user)).toBe(1);
});

test('an edited category survives a retry', async () => {
  const { user, item } = await processPage(site.addPage());
  await user.patch(`/items/${item.id}`).send({ category: 'fitness' }).expect(200);
  expect((await retryItem(user, item)).category).toBe('fitness');
});

test('a category that is edited during processing is kept', async () => {
  const user = await server.signIn();
  const { handler, release } = createHeldHandler();
  const item = await saveItem(user, { url: site.addPage(handler).url });
  await waitForItem(user, item, { status: 'processing' });
  await user.patch(`/items/${item.id}`).send({ category: 'fitness' }).expect(200);
  release();
  expect(await waitForResult(user, item)).toMatchObject({ status: 'ready', category: 'fitness' });
});

test('deleting an item during processing ends its download', async () => {
  const user = await server.signIn();
  let isClosed = false;
  const page = site.addPage((_request, response) => response.on('close', () => (isClosed = true)));
  const item = await saveItem(user, { url: page.url });
  await waitUntil(() => expect(page.requestCount).toBe(1));
  await user.delete(`/items/${item.id}`).expect(204);
  await server.waitForIdleWorker();
  expect([isClosed, page.requestCount]).toEqual([true, 1]);
});
