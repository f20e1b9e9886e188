import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { advanceTime, renderAppHook } from '../dev/testing/startApp';
import { POLL_INTERVAL_MS } from './useItemPolling';
import { useItem, useLibrary } from './useItems';
import { useUsage } from './useUsage';

async function renderProcessingItem(useHook = () => useLibrary()) {
  const api = new InMemoryApi();
  api.addItem({ title: 'Older' });
  const { id } = api.addItem({ status: 'processing' });
  const app = await renderAppHook(() => useHook(id), { api });

  async function finishItem(changes) {
    api.updateItem(id, changes);
    await advanceTime(POLL_INTERVAL_MS);
  }
  return { ...app, finishItem, itemId: id };
}

async function countPollsInOneMinute(api) {
  const initialCount = api.getRequests('GET /items/{id}').length;
  await advanceTime(60_000);
  return api.getRequests('GET /items/{id}').length - initialCount;
}

test('a card updates without a refetch of the list', async () => {
  const { api, result, finishItem } = await renderProcessingItem();

  await finishItem({ status: 'ready', title: 'Soup' });

  expect(result.current.data[0]).toMatchObject({ status: 'ready', title: 'Soup' });
  expect(api.getRequests('GET /items')).toHaveLength(1);
});

test('the other items keep their identity when one finishes', async () => {
  const { result, finishItem } = await renderProcessingItem();
  const olderItem = result.current.data[1];

  await finishItem({ status: 'ready' });

  expect(result.current.data[1]).toBe(olderItem);
});

test('an open item updates by itself', async () => {
  const { result, finishItem } = await renderProcessingItem((itemId) => useItem(itemId));
  await finishItem({ status: 'ready', transcript: 'Boil the water.' });
  expect(result.current.data.transcript).toBe('Boil the water.');
});

test('a poll that changes nothing causes no render', async () => {
  const useCountedLibrary = jest.fn(() => useLibrary());
  const { api } = await renderProcessingItem(useCountedLibrary);
  const initialCount = api.getRequests('GET /items/{id}').length;
  useCountedLibrary.mockClear();

  await advanceTime(POLL_INTERVAL_MS);

  expect(api.getRequests('GET /items/{id}')).toHaveLength(initialCount + 1);
  expect(useCountedLibrary).not.toHaveBeenCalled();
});

test('a finished item joins the category on screen', async () => {
  const { result, finishItem } = await renderProcessingItem(() => useLibrary('recipe'));
  await finishItem({ status: 'ready', category: 'recipe' });
  await advanceTime(0);
  expect(result.current.data).toHaveLength(1);
});

test("a failed item's refund shows in the usage", async () => {
  const { api, result, finishItem } = await renderProcessingItem(() => [useUsage(), useLibrary()]);
  api.usage.save_count = 4;
  await finishItem({ status: 'failed' });
  await advanceTime(0);
  expect(result.current[0].data.save_count).toBe(4);
});

test('an item that was merged into an older one leaves the list', async () => {
  const { api, result, itemId } = await renderProcessingItem();
  api.deleteItem(itemId);
  await advanceTime(POLL_INTERVAL_MS);
  expect(result.current.data).toMatchObject([{ title: 'Older' }]);
});

test('polling stops when nothing is processing', async () => {
  const { api, finishItem } = await renderProcessingItem();
  await finishItem({ status: 'ready' });
  expect(await countPollsInOneMinute(api)).toBe(0);
});

test('polling pauses in the background', async () => {
  const { api } = await renderProcessingItem();

  await device.setAppState('background');

  expect(await countPollsInOneMinute(api)).toBe(0);
});

test('polling resumes in the foreground', async () => {
  const { api } = await renderProcessingItem();
  await device.setAppState('background');

  await device.setAppState('active');

  expect(await countPollsInOneMinute(api)).toBeGreaterThan(0);
});

test("a long queue stays far below the server's 600 requests a minute", async () => {
  const api = new InMemoryApi();
  for (let index = 0; index < 50; index++) api.addItem({ status: 'queued' });
  await renderAppHook(() => useLibrary(), { api });

  expect(await countPollsInOneMinute(api)).toBeLessThanOrEqual(150);
});
