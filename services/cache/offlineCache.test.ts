import AsyncStorage from '@react-native-async-storage/async-storage';

import { InMemoryApi } from '../../dev/testing/api/InMemoryApi';
import { device } from '../../dev/testing/device';
import { advanceTime, renderAppHook, runAction, startApp } from '../../dev/testing/startApp';
import { useFolder, useFolderItems, useFolders } from '../../hooks/useFolders';
import { useItem, useLibrary } from '../../hooks/useItems';
import { usePendingSharesStore } from '../../store/pendingShares';
import { receiveShare } from '../receiveShare';
import { MAX_CACHE_BYTES, MAX_ENTRY_BYTES, WRITE_DELAY_MS } from './offlineCache';
import { PREFETCHED_ITEM_COUNT } from './prefetch';
import { queryKeys } from './queryKeys';

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('tuckaway:cache:'));
}

/** Opens Library once while online, then ends the process. */
async function visitLibrary(api) {
  const { unmount } = await renderAppHook(() => useLibrary(), { api });
  await advanceTime(WRITE_DELAY_MS);
  unmount();
}

async function restartOffline(api, useHook) {
  await visitLibrary(api);
  await device.setOnline(false);
  return (await renderAppHook(useHook, { api })).result.current;
}

describe('after a cold start without a network', () => {
  test('Library shows the cached items', async () => {
    const api = new InMemoryApi();
    api.addItem({ title: 'Soup' });

    const library = await restartOffline(api, () => useLibrary());

    expect(library).toMatchObject({ status: 'ready', data: [{ title: 'Soup' }] });
  });

  test('a category that was never loaded is filtered from the cached items', async () => {
    const api = new InMemoryApi();
    api.addItem({ title: 'Soup', category: 'recipe' });
    api.addItem({ title: 'Lisbon', category: 'travel' });

    const library = await restartOffline(api, () => useLibrary('travel'));

    expect(library.data).toMatchObject([{ title: 'Lisbon' }]);
  });

  test('a recent item that was never opened has its long texts', async () => {
    const api = new InMemoryApi();
    const { id } = api.addItem({ transcript: 'Boil the water.' });

    const item = await restartOffline(api, () => useItem(id));

    expect(item).toMatchObject({ isPartial: false, data: { transcript: 'Boil the water.' } });
  });

  test("an older item still shows the list's fields", async () => {
    const api = new InMemoryApi();
    const { id } = api.addItem({ summary: 'A quick soup.' });
    for (let index = 0; index < PREFETCHED_ITEM_COUNT; index++) api.addItem();

    const item = await restartOffline(api, () => useItem(id));

    expect(item).toMatchObject({ isPartial: true, data: { summary: 'A quick soup.' } });
  });

  test('folders that were never opened have their items', async () => {
    const api = new InMemoryApi();
    const { id } = api.addFolder({ name: 'Dinners', items: [api.addItem({ title: 'Soup' })] });

    const resources = await restartOffline(api, () => [
      useFolders(),
      useFolder(id),
      useFolderItems(id),
    ]);

    expect(resources).toMatchObject([
      { data: [{ name: 'Dinners' }] },
      { data: { name: 'Dinners' } },
      { data: [{ title: 'Soup' }] },
    ]);
  });
});

test('restored data is fetched again when there is a network', async () => {
  const api = new InMemoryApi();
  await visitLibrary(api);
  api.addItem({ title: 'From another phone' });

  const { result } = await renderAppHook(() => useLibrary(), { api });

  expect(result.current.data).toMatchObject([{ title: 'From another phone' }]);
});

test('an unchanged item is not prefetched again', async () => {
  const api = new InMemoryApi();
  api.addItem();

  await visitLibrary(api);
  await visitLibrary(api);

  expect(api.getRequests('GET /items/{id}')).toHaveLength(1);
});

test.each([
  ['is not JSON', '{"queryKey":['],
  ['has the wrong shape', JSON.stringify({ queryKey: ['library', 'all'], updatedAt: 1, data: 42 })],
])('an entry that %s is dropped, and other entries and pending shares stay', async (_, json) => {
  const api = new InMemoryApi();
  await visitLibrary(api);
  await receiveShare({ text: 'https://blog.example/a' });
  const libraryKey = (await listCacheKeys()).find((key) => key.endsWith('library:all'));
  await AsyncStorage.setItem(libraryKey, json);

  const { runtime } = await startApp({ api });

  expect(await listCacheKeys()).not.toContain(libraryKey);
  expect(runtime.queryClient.getQueryData(queryKeys.folders())).toEqual([]);
  expect(usePendingSharesStore.getState().shares).toHaveLength(1);
});

test('entries of another version are deleted', async () => {
  const api = new InMemoryApi();
  const entry = { queryKey: ['folders'], updatedAt: 1, data: [] };
  await AsyncStorage.setItem(`tuckaway:cache:v0:${api.user.id}:folders`, JSON.stringify(entry));

  await startApp({ api });

  expect(await listCacheKeys()).toEqual([]);
});

test("another account never sees this account's entries", async () => {
  await visitLibrary(new InMemoryApi());

  const { runtime } = await startApp({ api: new InMemoryApi() });

  expect(runtime.queryClient.getQueryData(queryKeys.library())).toBeUndefined();
  expect(await listCacheKeys()).toEqual([]);
});

test('signing out empties the cache in memory and on disk', async () => {
  const api = new InMemoryApi();
  await visitLibrary(api);
  const { runtime } = await startApp({ api });

  await runAction(() => runtime.session.signOut());
  await advanceTime(WRITE_DELAY_MS);

  expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await listCacheKeys()).toEqual([]);
});

test('the least recently fetched items are evicted at the size limit', async () => {
  const { api, runtime } = await startApp();
  const items = Array.from({ length: 25 }, () => api.addItem({ page_text: '面'.repeat(60_000) }));

  for (const item of items) {
    runtime.queryClient.setQueryData(queryKeys.item(item.id), item);
    await advanceTime(WRITE_DELAY_MS);
  }

  const storedJson = (await AsyncStorage.multiGet(await listCacheKeys()))
    .map(([, json]) => json)
    .join('');
  expect(Buffer.byteLength(storedJson)).toBeLessThanOrEqual(MAX_CACHE_BYTES);
  expect([items.at(0), items.at(-1)].map(({ id }) => storedJson.includes(id))).toEqual([
    false,
    true,
  ]);
});

test('an item over the entry limit is not stored', async () => {
  const { api, runtime } = await startApp();
  const item = api.addItem({ transcript: 'a'.repeat(MAX_ENTRY_BYTES) });

  runtime.queryClient.setQueryData(queryKeys.item(item.id), item);
  await advanceTime(WRITE_DELAY_MS);

  expect(await listCacheKeys()).toEqual([]);
});
