import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withTransaction } from '../../src/db/query.js';
import { buildNewItem, insertNewItems } from '../../src/items/newItems.js';
import { parseLink } from '../../src/links/parseLink.js';
import { deleteProfile } from '../../src/profiles/profiles.js';
import { createUrl } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const createNewItem = (ownerId, url = createUrl(), caption = undefined) =>
  buildNewItem(ownerId, parseLink(url), caption);

async function insertAndListIds(newItems) {
  return (await insertNewItems(server.pool, newItems)).map((row) => row?.id);
}

test('rows are returned in the order of the items', async () => {
  const users = [await server.signIn(), await server.signIn()];
  const newItems = Array.from({ length: 10 }, (_, index) => createNewItem(users[index % 2].id));
  expect(await insertAndListIds(newItems)).toEqual(newItems.map(({ id }) => id));
});

test('a URL that occurs twice in a batch is inserted once', async () => {
  const [user, url] = [await server.signIn(), createUrl()];
  const ids = await insertAndListIds([createNewItem(user.id, url), createNewItem(user.id, url)]);
  expect(ids.filter(Boolean)).toHaveLength(1);
});

test("a deleted account does not fail another user's item", async () => {
  const newItem = createNewItem((await server.signIn()).id);
  const ids = await insertAndListIds([createNewItem(randomUUID()), newItem]);
  expect(ids).toEqual([undefined, newItem.id]);
});

test("an account that is being deleted does not block another user's item", async () => {
  const [deletedUser, user] = [await server.signIn(), await server.signIn()];
  const newItem = createNewItem(user.id);
  const ids = await withTransaction(server.pool, async (db) => {
    await deleteProfile(db, deletedUser.id);
    return insertAndListIds([createNewItem(deletedUser.id), newItem]);
  });
  expect(ids).toEqual([undefined, newItem.id]);
});

test.each([
  ['quotes and backslashes', String.raw`it's "a" \u0000 \ {b}`],
  ['one long word', 'é'.repeat(10_000)],
  ['characters outside the BMP', '𝐀𠮷🍋'.repeat(1_500)],
])('a caption of %s is stored unchanged', async (_name, caption) => {
  const user = await server.signIn();
  const [row] = await insertNewItems(server.pool, [createNewItem(user.id, createUrl(), caption)]);
  expect(row.caption).toBe(caption);
});
