import { expect, test } from 'vitest';
import {
  applyReceipt,
  createFolder,
  getBody,
  joinFolder,
  saveItem,
  waitForItem,
} from '../support/actions.js';
import { listFiles } from '../support/listFiles.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { ARTICLE_SENTENCE, createHeldHandler, startTestSite } from '../support/testSite.js';

const site = await startTestSite();
const server = await startTestServer({ allowedOrigins: [site.origin] });
await server.startWorker();

const listMediaFiles = async (item) =>
  (await listFiles(server.environment.MEDIA_DIRECTORY)).filter((path) => path.includes(item.id));

async function createActiveUser() {
  const user = await server.signIn();
  const folder = await createFolder(user);
  const item = await saveItem(user, { url: site.addPage().url, folder_id: folder.id });
  await waitForItem(user, item, { status: 'ready' });
  await user.post('/questions').send({ text: 'what was the tide pools article' }).expect(200);
  await applyReceipt(user);
  return { user, folder, item };
}

async function listTablesContaining(text) {
  const { rows: tables } = await server.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${tablename} AS entry WHERE strpos(entry::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('the export holds whole items, folders and questions', async () => {
  const { user, folder, item } = await createActiveUser();
  expect(await getBody(user, '/me/export')).toMatchObject({
    items: [{ id: item.id, page_text: expect.stringContaining(ARTICLE_SENTENCE) }],
    folders: [{ id: folder.id }],
    questions: [{ source_item_ids: [item.id] }],
  });
});

test('the export of a large library lists every item once', async () => {
  const user = await server.signIn();
  const { rows } = await server.pool.query(
    `INSERT INTO items (owner_id, url, fetch_url, canonical_url, source, kind, title, status)
     SELECT $1, url, url, url, 'web', 'page', 'Soup', 'ready'
     FROM generate_series(1, 250) AS number, concat('https://blog.example/', number) AS url
     RETURNING id`,
    [user.id],
  );
  const { items } = await getBody(user, '/me/export');
  expect(items.map(({ id }) => id).sort()).toEqual(rows.map(({ id }) => id).sort());
});

test("the export omits other members' items", async () => {
  const { folder } = await createActiveUser();
  const member = await server.signIn();
  await joinFolder(member, folder);
  expect((await getBody(member, '/me/export')).items).toEqual([]);
});

test('deleting the account removes every row of the user', async () => {
  const { user } = await createActiveUser();
  expect(await listTablesContaining(user.id)).toHaveLength(9);
  await user.delete('/me').expect(204);
  expect(await listTablesContaining(user.id)).toEqual([]);
});

test('deleting the account removes its media files', async () => {
  const { user, item } = await createActiveUser();
  expect(await listMediaFiles(item)).toHaveLength(1);
  await user.delete('/me').expect(204);
  expect(await listMediaFiles(item)).toEqual([]);
});

test('the access token of a deleted account stops working', async () => {
  const user = await server.signIn();
  await user.delete('/me').expect(204);
  expect((await user.get('/items')).status).toBe(401);
});

test("members keep their items when the folder's owner deletes the account", async () => {
  const { user, folder } = await createActiveUser();
  const member = await server.signIn();
  await joinFolder(member, folder);
  const item = await saveItem(member, { url: site.addPage().url, folder_id: folder.id });
  await user.delete('/me').expect(204);
  expect(await getBody(member, `/items/${item.id}`)).toMatchObject({ folders: [] });
});

test('an item that is processing during the deletion leaves no file', async () => {
  const user = await server.signIn();
  const { handler, release } = createHeldHandler();
  const page = site.addPage(handler);
  const item = await saveItem(user, { url: page.url });
  await waitUntil(() => expect(page.requestCount).toBe(1));
  await user.delete('/me').expect(204);
  release();
  await server.waitForIdleWorker();
  expect(await listMediaFiles(item)).toEqual([]);
});
