import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { advanceTime, device, InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../dev/testing/userActions';
import { REQUEST_TIMEOUT_MS } from '../../../services/api/httpClient';
import type { Category, Item } from '../../../services/api/types';

jest.mock('expo-clipboard');

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

async function openItem(fields: Partial<Item> = {}) {
  const item = api.addItem({ title: 'Lemon pasta', ...fields });
  await renderApp({ api });
  await pressButton(/^Lemon pasta,/);
  return item;
}

async function selectCategory(category: Category) {
  if (Platform.OS === 'ios') await pressButton('Category');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', category);
  if (Platform.OS === 'ios') await pressButton('Done');
  await advanceTime(0);
}

describe('content', () => {
  test('shows on-screen steps as a numbered list', async () => {
    await openItem({ screen_text: '1. Boil the pasta\n2. Zest two lemons' });

    expect(await screen.findByText('Zest two lemons')).toBeOnTheScreen();
    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  test('hides sections without content', async () => {
    await openItem({ page_text: 'An article about lemons.' });

    expect(await screen.findByRole('button', { name: 'Page text' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Transcript' })).toBeNull();
  });

  test('collapses a section', async () => {
    await openItem({ transcript: 'First boil the water.' });

    await pressButton('Transcript');

    expect(screen.queryByText('First boil the water.')).toBeNull();
  });

  test('copies a section', async () => {
    await openItem({ transcript: 'First boil the water.' });

    await pressButton('Copy transcript');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('First boil the water.');
  });

  test('explains the mark for an unreadable character', async () => {
    await openItem({ screen_text: 'Add [?] cup of milk' });

    expect(await screen.findByText(/marks a character that couldn’t be read/)).toBeOnTheScreen();
  });

  test('continues a long text in the reader, which renders only its visible part', async () => {
    const paragraphs = Array.from({ length: 1000 }, (_, index) => `Paragraph ${index} is here.`);
    await openItem({ page_text: paragraphs.join('\n') });

    await pressButton('Continue reading');

    expect(await screen.findByText(/min read/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Paragraph/).length).toBeLessThan(50);
  });

  test('marks a rough transcript in the reader too', async () => {
    const transcript = 'Boil the water. '.repeat(300);
    await openItem({ transcript, processing_notice: 'low_accuracy_transcript' });

    await pressButton('Continue reading');

    expect(await screen.findByText(/Rough transcript/)).toBeOnTheScreen();
  });

  test('says that the full text needs a connection when only the card is cached', async () => {
    api.fail('GET /items/{id}', 'network');
    await openItem({ summary: 'A quick dinner.' });

    await device.setOnline(false);

    expect(await screen.findByText(/full text will load/)).toBeOnTheScreen();
    expect(screen.getByText('A quick dinner.')).toBeOnTheScreen();
  });

  test('says when the item has been deleted elsewhere', async () => {
    const item = await openItem();
    await device.setAppState('background');

    api.deleteItem(item.id);
    await advanceTime(60_000);
    await device.setAppState('active');

    expect(await screen.findByText('This save is gone')).toBeOnTheScreen();
  });
});

describe('processing', () => {
  test.each([
    [{ status: 'processing' }, /writing everything down/],
    [{ status: 'failed', error: 'post_unavailable' }, 'This post is private or has been removed.'],
    [{ status: 'queued', error: 'timeout', next_attempt_at: '2030-01-01T10:00:00Z' }, /again at/],
    [{ processing_notice: 'video_unavailable' }, 'Video unavailable, saved from caption'],
    [{ processing_notice: 'video_too_large' }, /Video too long/],
    [{ processing_notice: 'metadata_only' }, 'Saved from the link preview'],
    [{ processing_notice: 'low_accuracy_transcript', transcript: 'Boil.' }, /may have mistakes/],
  ] as const)('explains %j', async (fields, expectedText) => {
    await openItem(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['failed', 'Retry'],
    ['ready', 'Process again'],
  ] as const)('queues a %s item on "%s"', async (status, buttonName) => {
    await openItem({ status });

    await pressButton(buttonName);

    expect(await screen.findByText(/writing everything down/)).toBeOnTheScreen();
  });

  test('offers Upgrade when the weekly limit refuses a retry', async () => {
    api.usage.save_count = 10;
    await openItem({ status: 'failed' });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('opens the original', async () => {
    const item = await openItem();

    await pressButton('Open original');

    expect(openURL).toHaveBeenCalledWith(item.url);
  });

  test('changes the category', async () => {
    await openItem({ category: 'recipe' });

    await selectCategory('travel');

    expect(api.items[0]?.category).toBe('travel');
  });

  test('reports a category change that fails', async () => {
    await openItem({ category: 'recipe' });
    await device.setOnline(false);

    await selectCategory('travel');

    expect(await screen.findByText('Couldn’t change the category')).toBeOnTheScreen();
  });

  test('reports a category change that fails after the user has left', async () => {
    await openItem({ category: 'recipe' });
    api.hold('PATCH /items/{id}');
    await selectCategory('travel');

    await pressButton('Back');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText('Couldn’t change the category')).toBeOnTheScreen();
  });

  test('lists a folder that the item is added to', async () => {
    api.addFolder({ name: 'Dinners' });
    await openItem();

    await pressButton('Add to folder');
    await pressControl('checkbox', 'Dinners');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Dinners' })).toBeOnTheScreen();
  });

  test('adds the item to a folder that is created from the picker', async () => {
    await openItem();

    await pressButton('Add to folder');
    await pressButton('New folder');
    await enterText('Folder name', 'Dinners');
    await pressButton('Create');

    expect(
      await screen.findByRole('checkbox', { name: 'Dinners', checked: true }),
    ).toBeOnTheScreen();
  });

  test('deletes after confirmation and returns to Library', async () => {
    await openItem();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('Share a post or link here from any app')).toBeOnTheScreen();
  });

  test('reports a deletion that fails after the user has left', async () => {
    await openItem();
    api.hold('DELETE /items/{id}');
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Back');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText('Couldn’t delete the save')).toBeOnTheScreen();
  });

  test('keeps the item when the confirmation is cancelled', async () => {
    await openItem();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(api.items).toHaveLength(1);
  });

  test('is read-only for another member’s item', async () => {
    const member = api.addUser('Sam Lee');
    const item = api.addItem({ title: 'Shakshuka', owner_id: member.id });
    api.addFolder({ name: 'Dinners', members: [member], items: [item] });
    await renderApp({ api });

    await openTab('Folders');
    await pressButton(/^Dinners,/);
    await pressButton(/^Shakshuka,/);

    expect(await screen.findByText(/Saved by Sam Lee/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Delete|Add to folder|Process again/ })).toBeNull();
  });
});
