import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { renderAppHook, runAction } from '../dev/testing/startApp';
import { createItemQuery } from '../services/cache/queries';
import { queryKeys } from '../services/cache/queryKeys';
import {
  useAddToFolder,
  useCreateFolder,
  useFolder,
  useFolderItems,
  useFolders,
  useLeaveFolder,
  useRemoveFromFolder,
  useRemoveMember,
  useRenameFolder,
} from './useFolders';
import { useItem } from './useItems';

async function renderOwnFolder() {
  const api = new InMemoryApi();
  const member = api.addUser('Sam');
  const item = api.addItem({ title: 'Soup' });
  const folder = api.addFolder({
    members: [member],
    items: [api.addItem({ owner_id: member.id, title: 'Pasta' })],
  });
  const app = await renderAppHook(
    () => ({
      folders: useFolders(),
      folder: useFolder(folder.id),
      items: useFolderItems(folder.id),
      item: useItem(item.id),
      create: useCreateFolder(),
      rename: useRenameFolder(folder.id),
      add: useAddToFolder(),
      remove: useRemoveFromFolder(),
      removeMember: useRemoveMember(folder.id),
    }),
    { api },
  );
  return { ...app, member, ids: { folderId: folder.id, itemId: item.id } };
}

test('a created folder is listed before the list is fetched again', async () => {
  const { api, result } = await renderOwnFolder();
  api.hold('GET /folders');

  await runAction(() => result.current.create.mutateAsync(' Gifts '));

  expect(result.current.folders.data).toMatchObject([{ name: 'Gifts' }, { name: 'Dinners' }]);
});

test('a new name shows in the folder, the list and its items', async () => {
  const { result, ids } = await renderOwnFolder();
  await runAction(() => result.current.add.mutateAsync(ids));

  await runAction(() => result.current.rename.mutateAsync('Lunches'));

  expect(result.current).toMatchObject({
    folder: { data: { name: 'Lunches' } },
    folders: { data: [{ name: 'Lunches' }] },
    item: { data: { folders: [{ name: 'Lunches' }] } },
  });
});

test('an added item shows in the folder and its count', async () => {
  const { result, ids } = await renderOwnFolder();

  await runAction(() => result.current.add.mutateAsync(ids));

  expect(result.current).toMatchObject({
    items: { data: [{ title: 'Pasta' }, { title: 'Soup' }] },
    folders: { data: [{ item_count: 2 }] },
  });
});

test('a removed item leaves the folder', async () => {
  const { result, ids } = await renderOwnFolder();
  await runAction(() => result.current.add.mutateAsync(ids));

  await runAction(() => result.current.remove.mutateAsync(ids));

  expect(result.current).toMatchObject({
    items: { data: [{ title: 'Pasta' }] },
    item: { data: { folders: [] } },
  });
});

test('a removed member leaves with their items', async () => {
  const { result, member } = await renderOwnFolder();

  await runAction(() => result.current.removeMember.mutateAsync(member.id));

  expect(result.current).toMatchObject({
    items: { data: [] },
    folder: { data: { members: [{ role: 'owner' }] } },
  });
});

test('removing a member shows the new invite code', async () => {
  const { result, member } = await renderOwnFolder();
  const oldCode = result.current.folder.data.invite_code;

  await runAction(() => result.current.removeMember.mutateAsync(member.id));

  expect(result.current.folder.data.invite_code).not.toBe(oldCode);
});

test('a folder that was deleted elsewhere is not found', async () => {
  const { api, result, ids } = await renderOwnFolder();
  api.deleteFolder(ids.folderId);

  await runAction(() => result.current.folder.refresh());

  expect(result.current.folder.status).toBe('notFound');
});

describe("other members' items leave the cache", () => {
  async function renderJoinedFolder() {
    const api = new InMemoryApi();
    const owner = api.addUser('Sam');
    const item = api.addItem({ owner_id: owner.id });
    const folder = api.addFolder({ owner, members: [api.user], items: [item] });
    const app = await renderAppHook(
      () => ({ folders: useFolders(), leave: useLeaveFolder(folder.id) }),
      { api },
    );

    const { queryClient } = app.runtime;
    await queryClient.fetchQuery(createItemQuery(app.runtime.api, item.id));
    const countCachedQueries = () =>
      [queryKeys.item(item.id), queryKeys.folderItems(folder.id)].filter((key) =>
        queryClient.getQueryData(key),
      ).length;
    expect(countCachedQueries()).toBe(2);
    return { ...app, folder, countCachedQueries };
  }

  test('when the user leaves the folder', async () => {
    const { result, countCachedQueries } = await renderJoinedFolder();
    await runAction(() => result.current.leave.mutateAsync());
    expect(countCachedQueries()).toBe(0);
  });

  test('when the owner has removed the user', async () => {
    const { api, result, folder, countCachedQueries } = await renderJoinedFolder();
    api.removeMember(folder, api.user.id);
    await runAction(() => result.current.folders.refresh());
    expect(countCachedQueries()).toBe(0);
  });
});
