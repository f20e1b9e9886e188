import { expect, test } from 'vitest';
import { createFolder, getBody, joinFolder, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createSharedFolder() {
  const [owner, member] = [await server.signIn(), await server.signIn()];
  const folder = await createFolder(owner);
  await joinFolder(member, folder);
  const ownerItem = await saveItem(owner, { folder_id: folder.id });
  const memberItem = await saveItem(member, { folder_id: folder.id });
  return { owner, member, folder, ownerItem, memberItem };
}

async function listItemIds(user, path) {
  return (await getBody(user, path)).items.map(({ id }) => id);
}

test("a folder lists every member's items with who added them", async () => {
  const { owner, member, folder, ownerItem, memberItem } = await createSharedFolder();
  expect((await getBody(owner, `/folders/${folder.id}/items`)).items).toMatchObject([
    { id: memberItem.id, added_by: member.id },
    { id: ownerItem.id, added_by: owner.id },
  ]);
});

test("a folder's items are paginated", async () => {
  const { owner, folder, ownerItem } = await createSharedFolder();
  const path = `/folders/${folder.id}/items?limit=1`;
  const { next_cursor: cursor } = await getBody(owner, path);
  expect(await listItemIds(owner, `${path}&cursor=${cursor}`)).toEqual([ownerItem.id]);
});

test('the library lists own items only', async () => {
  const { owner, ownerItem } = await createSharedFolder();
  expect(await listItemIds(owner, '/items')).toEqual([ownerItem.id]);
});

test('a member sees neither the invite code nor an email address', async () => {
  const { member, folder } = await createSharedFolder();
  const { text, body } = await member.get('/folders').expect(200);
  expect(body.folders).toMatchObject([{ id: folder.id, role: 'member', item_count: 2 }]);
  expect(text).not.toMatch(new RegExp(`${folder.invite_code}|@`));
});

test("a member does not see the owner's other folders on a shared item", async () => {
  const { owner, member, folder, ownerItem } = await createSharedFolder();
  const privateFolder = await createFolder(owner, 'Gifts');
  await owner.put(`/folders/${privateFolder.id}/items/${ownerItem.id}`).expect(204);
  const { folders } = await getBody(member, `/items/${ownerItem.id}`);
  expect(folders).toEqual([{ id: folder.id, name: 'Dinners' }]);
});

test('a deleted item leaves the folder for every member', async () => {
  const { owner, member, folder, ownerItem, memberItem } = await createSharedFolder();
  await owner.delete(`/items/${ownerItem.id}`).expect(204);
  expect(await listItemIds(member, `/folders/${folder.id}/items`)).toEqual([memberItem.id]);
});

test("deleting a folder keeps its items in their owners' libraries", async () => {
  const { owner, member, folder, memberItem } = await createSharedFolder();
  await owner.delete(`/folders/${folder.id}`).expect(204);
  expect(await listItemIds(member, '/items')).toEqual([memberItem.id]);
});

test('a member who leaves takes their items out', async () => {
  const { owner, member, folder, ownerItem } = await createSharedFolder();
  await member.post(`/folders/${folder.id}/leave`).expect(204);
  expect(await listItemIds(owner, `/folders/${folder.id}/items`)).toEqual([ownerItem.id]);
});

test('a removed member cannot rejoin with the old code', async () => {
  const { owner, member, folder } = await createSharedFolder();
  await owner.delete(`/folders/${folder.id}/members/${member.id}`).expect(204);
  const { body } = await member.post('/folders/join').send({ code: folder.invite_code });
  expect(body.error.code).toBe('invalid_invite_code');
});

test('a new invite code replaces the old one', async () => {
  const { owner, folder } = await createSharedFolder();
  const { body: invite } = await owner.post(`/folders/${folder.id}/invite`).expect(200);
  const guest = await server.signIn();
  await guest.get(`/invites/${folder.invite_code}`).expect(404);
  expect((await joinFolder(guest, invite)).id).toBe(folder.id);
});

test("a preview shows the name and the owner's initials but no id", async () => {
  const folder = await createFolder(await server.signIn('first middle last'));
  expect(await getBody(await server.signIn(), `/invites/${folder.invite_code}`)).toEqual({
    name: 'Dinners',
    owner_initials: 'FL',
    member_count: 1,
    is_full: false,
    folder_id: null,
  });
});

test('joining twice adds one member', async () => {
  const { member, folder } = await createSharedFolder();
  expect((await joinFolder(member, folder)).members).toHaveLength(2);
});

test('30 concurrent joins fill a folder to 20 members', async () => {
  const owner = await server.signIn();
  const folder = await createFolder(owner);
  const guests = await Promise.all(Array.from({ length: 30 }, () => server.signIn()));
  const responses = await Promise.all(
    guests.map((guest) => guest.post('/folders/join').send({ code: folder.invite_code })),
  );
  expect(responses.filter(({ body }) => body.error?.code === 'folder_full')).toHaveLength(11);
  expect((await getBody(owner, `/folders/${folder.id}`)).members).toHaveLength(20);
});

test("the invite link's page opens the app", async () => {
  const folder = await createFolder(await server.signIn());
  const { text } = await server.anonymous.get(new URL(folder.invite_url).pathname).expect(200);
  expect(text).toContain(`href="tuckaway://join/${folder.invite_code}"`);
});

test('a name is stored trimmed, without NUL, and otherwise as typed', async () => {
  const folder = await createFolder(await server.signIn(), ` <b>Mum's\0 🍋</b> `);
  expect(folder.name).toBe(`<b>Mum's 🍋</b>`);
});
