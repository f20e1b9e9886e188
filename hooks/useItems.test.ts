import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { advanceTime, renderAppHook, runAction } from '../dev/testing/startApp';
import { REQUEST_TIMEOUT_MS } from '../services/api/httpClient';
import { useFolderItems } from './useFolders';
import { useDeleteItem, useItem, useLibrary, useRetryItem, useSetCategory } from './useItems';

async function renderItem(fields = {}) {
  const api = new InMemoryApi();
  const item = api.addItem({ category: 'recipe', ...fields });
  const folder = api.addFolder({ items: [item] });
  const app = await renderAppHook(
    () => ({
      item: useItem(item.id),
      library: useLibrary(),
      travel: useLibrary('travel'),
      folderItems: useFolderItems(folder.id),
      setCategory: useSetCategory(item.id),
      retry: useRetryItem(item.id),
      deleteItem: useDeleteItem(item.id),
    }),
    { api },
  );
  return { ...app, itemId: item.id };
}

describe('useLibrary', () => {
  async function renderLibrary(itemCount) {
    const api = new InMemoryApi();
    for (let index = 0; index < itemCount; index++) api.addItem();
    return renderAppHook(() => useLibrary(), { api });
  }

  test('loads the next page', async () => {
    const { result } = await renderLibrary(60);
    await runAction(() => result.current.loadMore());
    expect(result.current.data).toHaveLength(60);
  });

  test('loads the next page that was requested during a refetch', async () => {
    const { api, result } = await renderLibrary(60);
    const release = api.hold('GET /items');
    await runAction(() => result.current.refresh());

    await runAction(() => result.current.loadMore());
    await runAction(release);

    expect(result.current.data).toHaveLength(60);
  });

  test('keeps the identity of 1,000 unchanged items when a new one shifts them', async () => {
    const { api, result } = await renderLibrary(1_000);
    while (result.current.data.length < 1_000) await runAction(() => result.current.loadMore());
    const oldItems = new Set(result.current.data);

    api.addItem({ title: 'New' });
    await runAction(() => result.current.refresh());

    expect(result.current.data.filter((item) => !oldItems.has(item))).toMatchObject([
      { title: 'New' },
    ]);
  });

  test('keeps its items when a refresh fails', async () => {
    const { api, result } = await renderLibrary(1);
    api.fail('GET /items');

    await runAction(() => result.current.refresh());

    expect(result.current).toMatchObject({
      status: 'ready',
      data: [{}],
      error: { code: 'internal_error' },
    });
  });

  test('fails at the request timeout', async () => {
    const api = new InMemoryApi();
    api.hold('GET /items');
    const { result } = await renderAppHook(() => useLibrary(), { api });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(result.current).toMatchObject({ status: 'offline', error: { code: 'timeout' } });
  });

  test('loads by itself on reconnect', async () => {
    await device.setOnline(false);
    const { result } = await renderLibrary(1);
    expect(result.current.status).toBe('offline');

    await device.setOnline(true);
    await advanceTime(0);

    expect(result.current.data).toHaveLength(1);
  });
});

describe('useSetCategory', () => {
  test('shows the category before the server answers', async () => {
    const { api, result } = await renderItem();
    api.hold('PATCH /items/{id}');

    await runAction(() => result.current.setCategory.mutate('travel'));

    expect(result.current).toMatchObject({
      item: { data: { category: 'travel' } },
      library: { data: [{ category: 'travel' }] },
    });
  });

  test("moves the item into the category's list", async () => {
    const { result, itemId } = await renderItem();
    await runAction(() => result.current.setCategory.mutateAsync('travel'));
    expect(result.current.travel.data).toMatchObject([{ id: itemId }]);
  });

  test('fails at once and rolls back when offline', async () => {
    const { result } = await renderItem();
    await device.setOnline(false);

    await runAction(() => result.current.setCategory.mutate('travel'));

    expect(result.current).toMatchObject({
      setCategory: { error: { code: 'network' }, isPaused: false },
      item: { data: { category: 'recipe' } },
      library: { data: [{ category: 'recipe' }] },
    });
  });
});

test('a retried item is queued in every list', async () => {
  const { result } = await renderItem({ status: 'failed' });

  await runAction(() => result.current.retry.mutateAsync());

  expect(result.current).toMatchObject({
    library: { data: [{ status: 'queued' }] },
    folderItems: { data: [{ status: 'queued' }] },
  });
});

test('a deleted item leaves every list', async () => {
  const { result } = await renderItem();

  await runAction(() => result.current.deleteItem.mutateAsync());

  expect(result.current).toMatchObject({ library: { data: [] }, folderItems: { data: [] } });
});

test('an item that was deleted elsewhere is not found and leaves the lists', async () => {
  const { api, result, itemId } = await renderItem();
  api.deleteItem(itemId);

  await runAction(() => result.current.item.refresh());

  expect(result.current).toMatchObject({ item: { status: 'notFound' }, library: { data: [] } });
});
