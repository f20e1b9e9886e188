import { expect, test } from 'vitest';
import { applyReceipt, getBody, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listIds(user, query) {
  const ids = [];
  let cursor = '';
  do {
    const page = await getBody(user, `/items?${query}&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next_cursor;
  } while (cursor);
  return ids;
}

async function saveItems(user, itemCount) {
  const ids = [];
  while (ids.length < itemCount) ids.push((await saveItem(user)).id);
  return ids;
}

test('pages list every item once, newest first', async () => {
  const user = await server.signIn();
  const ids = await saveItems(user, 7);
  expect(await listIds(user, 'limit=3')).toEqual(ids.reverse());
});

test('pages skip no item that shares its timestamp with another', async () => {
  const user = await server.signIn();
  const ids = await saveItems(user, 5);
  await server.pool.query('UPDATE items SET created_at = now() WHERE owner_id = $1', [user.id]);
  expect((await listIds(user, 'limit=2')).sort()).toEqual(ids.sort());
});

test('the category filter follows an edit', async () => {
  const user = await server.signIn();
  const [id] = await saveItems(user, 2);
  await user.patch(`/items/${id}`).send({ category: 'travel' }).expect(200);
  expect(await listIds(user, 'category=travel')).toEqual([id]);
});

test('a list omits the long text fields', async () => {
  const user = await server.signIn();
  await saveItem(user, { caption: 'A caption' });
  const [item] = (await getBody(user, '/items')).items;
  expect(Object.keys(item).filter((key) => /caption|transcript|_text$/.test(key))).toEqual([]);
});

test('a downgrade hides none of 40 items', async () => {
  const user = await server.signIn();
  await applyReceipt(user);
  await saveItems(user, 40);
  await applyReceipt(user, 'dev:expired');
  expect(await listIds(user, 'limit=30')).toHaveLength(40);
});
