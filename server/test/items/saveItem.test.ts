import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  applyReceipt,
  createFolder,
  createUrl,
  getBody,
  getSaveCount,
  saveItem,
} from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('a new link is queued and counted', async () => {
  const user = await server.signIn();
  const item = await saveItem(user, { url: 'https://www.blog.example/soup?utm_source=feed' });
  expect(item).toMatchObject({
    status: 'queued',
    source: 'web',
    title: 'blog.example',
    url: 'https://www.blog.example/soup?utm_source=feed',
    canonical_url: 'https://www.blog.example/soup',
  });
  expect(await getSaveCount(user)).toBe(1);
});

test('a save returns the item as a later request does', async () => {
  const user = await server.signIn();
  const item = await saveItem(user, { caption: 'Lemon pasta' });
  expect(await getBody(user, `/items/${item.id}`)).toEqual(item);
});

test('a save into a folder lists that folder', async () => {
  const user = await server.signIn();
  const { id, name } = await createFolder(user);
  expect((await saveItem(user, { folder_id: id })).folders).toEqual([{ id, name }]);
});

test.each(['TODO: buy milk', 'javascript:alert(1)', 'file:///a', 'ftp://blog.example/a', ''])(
  'rejects %j as invalid_url',
  async (url) => {
    const user = await server.signIn();
    const { body } = await user.post('/items').send({ url }).expect(400);
    expect(body.error.code).toBe('invalid_url');
  },
);

test.each([
  ['https://blog.example/soup?utm_source=feed', 'https://blog.example/soup'],
  ['https://www.google.com/url?sa=t&url=https://blog.example/soup', 'https://blog.example/soup'],
  [
    'https://tiktok.com/@/video/7000000000000000001',
    'https://www.tiktok.com/@cook/video/7000000000000000001?_t=x',
  ],
])('%s and %s are one item, counted once', async (firstUrl, secondUrl) => {
  const user = await server.signIn();
  const item = await saveItem(user, { url: firstUrl });
  const { body: duplicate } = await user.post('/items').send({ url: secondUrl }).expect(200);
  expect(duplicate.id).toBe(item.id);
  expect(await getSaveCount(user)).toBe(1);
});

test("another user's link is not a duplicate", async () => {
  const url = createUrl();
  const first = await saveItem(await server.signIn(), { url });
  const second = await saveItem(await server.signIn(), { url });
  expect(second.id).not.toBe(first.id);
});

test('20 concurrent saves of one URL create one item and count once', async () => {
  const user = await server.signIn();
  const url = createUrl();
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => user.post('/items').send({ url })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect(await getSaveCount(user)).toBe(1);
});

test("a pro user's concurrent saves of one URL create one job", async () => {
  const user = await server.signIn();
  await applyReceipt(user);
  const url = createUrl();
  await Promise.all(Array.from({ length: 20 }, () => user.post('/items').send({ url })));
  const { rowCount } = await server.pool.query(
    `SELECT FROM pgboss.job JOIN items ON items.id::text = data ->> 'itemId' WHERE owner_id = $1`,
    [user.id],
  );
  expect(rowCount).toBe(1);
});

test('a duplicate shared with a folder is added to that folder', async () => {
  const user = await server.signIn();
  const { url } = await saveItem(user);
  const folder = await createFolder(user);
  const { body } = await user.post('/items').send({ url, folder_id: folder.id }).expect(200);
  expect(body.folders).toEqual([{ id: folder.id, name: folder.name }]);
});

test('a save into a missing folder creates and counts nothing', async () => {
  const user = await server.signIn();
  const { body } = await user.post('/items').send({ url: createUrl(), folder_id: randomUUID() });
  expect(body.error.code).toBe('folder_not_found');
  expect((await getBody(user, '/items')).items).toEqual([]);
  expect(await getSaveCount(user)).toBe(0);
});

test("a pro user's save into a missing folder creates nothing", async () => {
  const user = await server.signIn();
  await applyReceipt(user);
  await user.post('/items').send({ url: createUrl(), folder_id: randomUUID() }).expect(404);
  expect((await getBody(user, '/items')).items).toEqual([]);
});

test('a URL of the maximum length is saved', async () => {
  const url = `https://blog.example/${randomBytes(4096).toString('hex')}`.slice(0, 4096);
  expect((await saveItem(await server.signIn(), { url })).url).toBe(url);
});

test('NUL is removed from a caption', async () => {
  const item = await saveItem(await server.signIn(), { caption: 'lemon\0 pasta' });
  expect(item.caption).toBe('lemon pasta');
});
