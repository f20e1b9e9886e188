import { expect, test } from 'vitest';
import { createFetchPolicy } from '../../src/processing/download/fetchPolicy.js';
import {
  createFolder,
  getBody,
  getSaveCount,
  saveItem,
  waitForResult,
} from '../support/actions.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { startTestSite } from '../support/testSite.js';

const site = await startTestSite();
const toShortUrl = (url) => url.replace('127.0.0.1', 'bit.ly');
const fetchPolicy = createFetchPolicy({
  allowedOrigins: [site.origin, toShortUrl(site.origin)],
  lookup: async () => [{ address: '127.0.0.1', family: 4 }],
});
const server = await startTestServer({ adapters: { fetchPolicy } });
await server.startWorker();

/** With `isSlow`, the first request is never answered, so that `POST /items` times out. */
function addShortLink(targetUrl, { isSlow = false } = {}) {
  const page = site.addPage((_request, response) => {
    if (!isSlow || page.requestCount > 1) response.redirect(targetUrl);
  });
  return toShortUrl(page.url);
}

test('a short link to a saved page returns that item', async () => {
  const user = await server.signIn();
  const item = await saveItem(user, { url: site.addPage().url });
  const { body } = await user
    .post('/items')
    .send({ url: addShortLink(item.url) })
    .expect(200);
  expect([body.id, await getSaveCount(user)]).toEqual([item.id, 1]);
});

test('the worker resolves a short link that timed out', async () => {
  const user = await server.signIn();
  const page = site.addPage();
  const url = addShortLink(page.url, { isSlow: true });
  const item = await waitForResult(user, await saveItem(user, { url }));
  expect(item).toMatchObject({ status: 'ready', url, canonical_url: page.url });
});

test('a late duplicate is merged with its folder and refunded', async () => {
  const user = await server.signIn();
  const folder = await createFolder(user);
  const item = await saveItem(user, { url: site.addPage().url });
  const url = addShortLink(item.url, { isSlow: true });
  const duplicate = await saveItem(user, { url, folder_id: folder.id });
  await waitUntil(() => user.get(`/items/${duplicate.id}`).expect(404));
  expect((await getBody(user, `/items/${item.id}`)).folders).toMatchObject([{ id: folder.id }]);
  expect(await getSaveCount(user)).toBe(1);
});

test('two short links to one login page stay two items', async () => {
  const user = await server.signIn();
  const first = await saveItem(user, { url: addShortLink(`${site.origin}/login`) });
  const second = await saveItem(user, { url: addShortLink(`${site.origin}/login`) });
  expect(second.canonical_url).not.toBe(first.canonical_url);
});
