import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { device, InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { runAction } from '../../../dev/testing/startApp';
import { enterText, pressButton, pressControl } from '../../../dev/testing/userActions';

jest.mock('expo-clipboard');

const SOUP_URL = 'https://blog.example/soup';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

const getSavedUrls = () => api.items.map((item) => item.url);

describe('incoming share', () => {
  async function receiveShare(text: string) {
    const app = await renderApp({ api });
    await app.share({ text });
    return app;
  }

  async function savePastLimit() {
    api.usage.save_count = 10;
    await receiveShare(SOUP_URL);
    await pressButton('Save');
  }

  test('previews the domain and the caption', async () => {
    await receiveShare(`A warming soup ${SOUP_URL}`);

    expect(await screen.findByText('blog.example')).toBeOnTheScreen();
    expect(screen.getByText('A warming soup')).toBeOnTheScreen();
  });

  test('selects no folder by default', async () => {
    api.addFolder({ name: 'Dinners' });

    await receiveShare(SOUP_URL);

    expect(await screen.findByRole('radio', { name: 'No folder' })).toBeChecked();
  });

  test('saves in one tap and closes', async () => {
    await receiveShare(SOUP_URL);

    await pressButton('Save');

    expect(await screen.findByText('Saved, processing')).toBeOnTheScreen();
    expect(screen.queryByText('Save to Tuckaway')).toBeNull();
    expect(getSavedUrls()).toEqual([SOUP_URL]);
  });

  test('stays open and busy while saving', async () => {
    api.hold('POST /items');
    await receiveShare(SOUP_URL);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  test('saves into the selected folder', async () => {
    const folder = api.addFolder({ name: 'Dinners' });
    await receiveShare(SOUP_URL);

    await pressControl('radio', 'Dinners');
    await pressButton('Save');

    expect(folder.itemIds).toHaveLength(1);
  });

  test('selects a folder that is created from the sheet', async () => {
    await receiveShare(SOUP_URL);

    await pressButton('New folder');
    await enterText('Folder name', 'Soups');
    await pressButton('Create');

    expect(await screen.findByRole('radio', { name: 'Soups' })).toBeChecked();
  });

  test('opens the existing item for a duplicate', async () => {
    api.addItem({ url: SOUP_URL, title: 'Tomato soup' });
    await receiveShare(SOUP_URL);

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Tomato soup' })).toBeOnTheScreen();
  });

  test('says when the weekly limit is reached', async () => {
    await savePastLimit();

    expect(await screen.findByText('Weekly save limit reached')).toBeOnTheScreen();
  });

  test('leads from the weekly limit to Plan', async () => {
    await savePastLimit();

    await pressButton('Upgrade');

    expect(await screen.findByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
  });

  test('keeps a link past the limit in Library', async () => {
    await savePastLimit();

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
  });

  test('discards a waiting link after confirmation', async () => {
    await savePastLimit();
    await pressButton('Not now');

    await pressButton('Discard blog.example/soup');
    await pressButton('Discard');

    expect(screen.queryByText('blog.example/soup')).toBeNull();
  });

  test('refuses text without a link', async () => {
    await receiveShare('TODO: buy milk');

    expect(await screen.findByText('Only links can be saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('saves the chosen one of several links', async () => {
    await receiveShare(`${SOUP_URL}\nhttps://blog.example/bread`);

    await pressControl('radio', 'blog.example/bread');
    await pressButton('Save');

    expect(getSavedUrls()).toEqual(['https://blog.example/bread']);
  });

  test('queues the link when offline', async () => {
    await receiveShare(SOUP_URL);
    await device.setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText('Link queued')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  });

  test('saves nothing on Cancel', async () => {
    await receiveShare(SOUP_URL);

    await pressButton('Cancel');

    expect(screen.queryByText('Save to Tuckaway')).toBeNull();
    expect(getSavedUrls()).toEqual([]);
  });

  test('shows two waiting shares in turn', async () => {
    const { share } = await receiveShare(SOUP_URL);
    await share({ text: 'https://blog.example/bread' });

    await pressButton('Save');
    await pressButton('Save');

    expect(getSavedUrls().sort()).toEqual(['https://blog.example/bread', SOUP_URL]);
  });

  test('opens after sign-in when it arrived while signed out', async () => {
    const { share } = await renderApp({ api, isSignedIn: false });
    await share({ text: SOUP_URL });

    await pressButton('Continue with Google');

    expect(await screen.findByText('Save to Tuckaway')).toBeOnTheScreen();
  });
});

describe('Add link', () => {
  beforeEach(async () => {
    await renderApp({ api });
    await pressButton('Add link');
  });

  test('saves a link typed without a scheme', async () => {
    await enterText('Link', '  Blog.Example/soup ');
    await pressButton('Save');

    expect(getSavedUrls()).toEqual([SOUP_URL]);
  });

  test('fills the field from the clipboard', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(SOUP_URL);

    await pressButton('Paste');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue(SOUP_URL);
  });

  test('shows an error beside text that is not a link', async () => {
    await enterText('Link', 'buy milk');
    await pressButton('Save');

    expect(screen.getByText('Only links can be saved')).toBeOnTheScreen();
  });

  test('keeps typed text when the sheet is closed and reopened', async () => {
    await enterText('Link', SOUP_URL);

    await pressButton('Cancel');
    await pressButton('Add link');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue(SOUP_URL);
  });

  test('keeps a new link that is typed while the previous one is being saved', async () => {
    const release = api.hold('POST /items');
    await enterText('Link', SOUP_URL);
    await pressButton('Save');
    await pressButton('Cancel');
    await pressButton('Add link');
    await enterText('Link', 'blog.example/bread');

    await runAction(release);

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('blog.example/bread');
  });

  test('names the length limit of a link', async () => {
    await enterText('Link', SOUP_URL.padEnd(4_097, 'p'));
    await pressButton('Save');

    expect(await screen.findByText(/longer than 4,096 characters/)).toBeOnTheScreen();
  });

  test('starts empty after a save', async () => {
    await enterText('Link', SOUP_URL);

    await pressButton('Save');
    await pressButton('Add link');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('');
  });
});
