import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { device } from '../dev/testing/device';
import { advanceTime, renderAppHook } from '../dev/testing/startApp';
import { useLibrary } from './useItems';
import { DEBOUNCE_MS, useSearch } from './useSearch';

async function renderSearch() {
  const api = new InMemoryApi();
  api.addItem({ title: 'Lemon pasta', transcript: 'Add the parmesan.' });
  api.addItem({ title: 'Lisbon' });
  const app = await renderAppHook(
    (text) => {
      useLibrary();
      return useSearch(text);
    },
    { api, initialProps: '' },
  );

  async function typeText(text, pauseMs = DEBOUNCE_MS) {
    app.rerender(text);
    await advanceTime(pauseMs);
  }
  return { ...app, typeText };
}

test('sends one request for a burst of keystrokes', async () => {
  const { api, result, typeText } = await renderSearch();

  await typeText('le', 50);
  await typeText('lem', 50);
  await typeText(' lemon ');

  expect(api.getRequests('GET /search').map(({ query }) => query.q)).toEqual(['lemon']);
  expect(result.current.data).toMatchObject([{ item: { title: 'Lemon pasta' } }]);
});

test('is loading, not empty, until the first results arrive', async () => {
  const { result, typeText } = await renderSearch();
  await typeText('lemon', 50);
  expect(result.current).toMatchObject({ status: 'loading', isSearching: true });
});

test('aborts a request that a newer text replaces', async () => {
  const { api, typeText } = await renderSearch();
  api.hold('GET /search');

  await typeText('lemon');
  await typeText('lisbon');

  expect(api.getRequests('GET /search').map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('keeps the previous results while the next ones load', async () => {
  const { api, result, typeText } = await renderSearch();
  await typeText('lemon');
  api.hold('GET /search');

  await typeText('lisbon');

  expect(result.current).toMatchObject({
    isSearching: true,
    data: [{ item: { title: 'Lemon pasta' } }],
  });
});

test("searches the cached items' long texts when offline", async () => {
  const { result, typeText } = await renderSearch();
  await device.setOnline(false);

  await typeText('parmesan');

  expect(result.current).toMatchObject({
    isOffline: true,
    data: [{ snippet: { field: 'transcript' } }],
  });
});

test('searches the cached items when the server is unreachable', async () => {
  const { api, result, typeText } = await renderSearch();
  api.fail('GET /search', 'network');

  await typeText('lisbon');

  expect(result.current).toMatchObject({ isOffline: true, data: [{ item: { title: 'Lisbon' } }] });
});
