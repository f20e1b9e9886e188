import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, device, InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '../../../dev/testing/userActions';
import * as itemPreview from '../../items/ItemPreview';

const SEARCH_FIELD = 'Search your saves';
const POLLING_TIMEOUT_MS = 10_000;

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

describe('list', () => {
  test('prompts a new user to share a link', async () => {
    await renderApp({ api });

    expect(await screen.findByText('Share a post or link here from any app')).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    api.hold('GET /items');
    await renderApp({ api });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads again on Retry after an error', async () => {
    api.addItem({ title: 'Lemon pasta' });
    const recover = api.fail('GET /items');
    await renderApp({ api });
    await advanceTime(POLLING_TIMEOUT_MS);

    recover();
    await pressButton('Retry');

    expect(await screen.findByText('Lemon pasta')).toBeOnTheScreen();
  });

  test('says "No connection" when offline with nothing cached', async () => {
    device.isOnline = false;
    await renderApp({ api });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('keeps its items and says so when the connection is lost', async () => {
    api.addItem({ title: 'Lemon pasta' });
    await renderApp({ api });

    await device.setOnline(false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Lemon pasta')).toBeOnTheScreen();
  });

  test.each([
    ['ready', 'Recipe'],
    ['queued', 'Processing'],
    ['processing', 'Processing'],
    ['failed', 'Failed'],
  ] as const)('labels a %s recipe "%s"', async (status, badge) => {
    api.addItem({ title: 'Soup', category: 'recipe', status });
    await renderApp({ api });

    const name = new RegExp(`^Soup, ${badge}, blog.example`);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the path of a link that has no title yet', async () => {
    api.addItem({ url: 'https://blog.example/soup', title: 'blog.example', status: 'queued' });
    await renderApp({ api });

    expect(await screen.findByText('blog.example/soup')).toBeOnTheScreen();
  });

  test('shows only the selected category', async () => {
    api.addItem({ title: 'Lemon pasta', category: 'recipe' });
    api.addItem({ title: 'Lisbon guide', category: 'travel' });
    await renderApp({ api });

    await pressControl('radio', 'Travel');

    expect(await screen.findByText('Lisbon guide')).toBeOnTheScreen();
    expect(screen.queryByText('Lemon pasta')).toBeNull();
  });

  test('offers all saves when a category is empty', async () => {
    api.addItem({ title: 'Lemon pasta', category: 'recipe' });
    await renderApp({ api });

    await pressControl('radio', 'Fitness');
    await pressButton('Show all saves');

    expect(await screen.findByText('Lemon pasta')).toBeOnTheScreen();
  });
});

describe('with 1,000 items', () => {
  // A card calls `describeItem` once per render.
  const describeItem = jest.spyOn(itemPreview, 'describeItem');
  const getRenderedTitles = () => describeItem.mock.calls.map(([item]) => item.title);

  beforeEach(() => {
    for (let number = 1000; number > 0; number -= 1) api.addItem({ title: `Save ${number}` });
  });

  test('scrolling renders only the cards that come into view', async () => {
    await renderApp({ api });
    await advanceTime(1000);
    const initialTitles = getRenderedTitles();
    describeItem.mockClear();

    fireEvent.scroll(screen.getByText('Save 1'), { nativeEvent: { contentOffset: { y: 600 } } });
    await advanceTime(1000);

    expect(initialTitles.length).toBeLessThan(30);
    expect(getRenderedTitles()).not.toEqual([]);
    expect(getRenderedTitles().filter((title) => initialTitles.includes(title))).toEqual([]);
  });

  test('finishing one item renders only its card', async () => {
    const item = api.addItem({ title: 'blog.example', status: 'processing' });
    await renderApp({ api });
    await advanceTime(1000);
    describeItem.mockClear();

    api.updateItem(item.id, { title: 'Lemon pasta', status: 'ready' });
    await advanceTime(POLLING_TIMEOUT_MS);

    expect(getRenderedTitles()).toEqual(['Lemon pasta']);
  });
});

describe('search', () => {
  test('shows the matching words and where they are from', async () => {
    api.addItem({ title: 'Weeknight pasta', transcript: 'Now add the capers and stir' });
    await renderApp({ api });

    await enterText(SEARCH_FIELD, 'capers');

    expect(await screen.findByText('Said in video')).toBeOnTheScreen();
    expect(screen.getByText('capers')).toBeOnTheScreen();
    expect(screen.getByText('Now add the capers and stir')).toBeOnTheScreen();
  });

  test('lists matches by meaning under Related', async () => {
    const item = api.addItem({ title: 'Lemon pasta' });
    api.stub('GET /search', { results: [{ item, match_type: 'related', snippet: null }] });
    await renderApp({ api });

    await enterText(SEARCH_FIELD, 'noodles');

    expect(await screen.findByRole('heading', { name: 'Related' })).toBeOnTheScreen();
  });

  test('says when there are only matches by meaning', async () => {
    const item = api.addItem({ title: 'Lemon pasta' });
    api.stub('GET /search', { results: [{ item, match_type: 'related', snippet: null }] });
    await renderApp({ api });

    await enterText(SEARCH_FIELD, 'noodles');

    expect(await screen.findByText(/No save has those words/)).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderApp({ api });

    await enterText(SEARCH_FIELD, 'zeppelin');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  test('says that an offline search covers only this phone', async () => {
    api.addItem({ title: 'Lemon pasta' });
    await renderApp({ api });
    await device.setOnline(false);

    await enterText(SEARCH_FIELD, 'lemon');

    expect(await screen.findByText(/only the saves stored on this phone/)).toBeOnTheScreen();
  });

  test('returns to the list when cleared', async () => {
    api.addItem({ title: 'Lemon pasta' });
    await renderApp({ api });
    await enterText(SEARCH_FIELD, 'zeppelin');

    await pressButton('Clear search');

    expect(await screen.findByText('Lemon pasta')).toBeOnTheScreen();
  });
});
