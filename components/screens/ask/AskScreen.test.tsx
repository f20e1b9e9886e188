import { screen } from '@testing-library/react-native';

import { device, InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../../dev/testing/userActions';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

async function openAsk() {
  await renderApp({ api });
  await openTab('Ask');
}

async function askQuestion(text: string) {
  await enterText('Your question', text);
  await pressButton('Ask');
}

test('is disabled until something is saved', async () => {
  await openAsk();

  expect(await screen.findByText('Save something first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
});

describe('with a ready item', () => {
  beforeEach(() => {
    api.addItem({ title: 'Lemon pasta', category: 'recipe', summary: 'Spaghetti with zest.' });
  });

  test('is disabled offline', async () => {
    await openAsk();

    await device.setOnline(false);

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
  });

  test('counts the remaining questions', async () => {
    await openAsk();

    await askQuestion('lemon pasta');

    expect(await screen.findByText('19 questions left this week')).toBeOnTheScreen();
  });

  test('shows no count on Pro', async () => {
    api.entitlement = { pro: true, product: 'monthly', expires_at: null };
    await openAsk();

    expect(screen.queryByText(/left this week/)).toBeNull();
  });

  test('shows an error for a blank question', async () => {
    await openAsk();

    await askQuestion('  ');

    expect(screen.getByText('Type a question first')).toBeOnTheScreen();
  });

  test('shows the start of an answer while it streams', async () => {
    api.hold('answerAfterFirstToken');
    await openAsk();

    await askQuestion('lemon pasta');

    expect(await screen.findByText('Spaghetti')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Answering' })).toBeOnTheScreen();
  });

  test('opens the item from its source card', async () => {
    await openAsk();
    await askQuestion('lemon pasta');

    await pressButton('Source 1: Lemon pasta');

    expect(await screen.findByRole('button', { name: 'Open original' })).toBeOnTheScreen();
  });

  test('asks an example question in one tap', async () => {
    await openAsk();

    await pressButton(/Lemon pasta/);

    expect(await screen.findByText('Spaghetti with zest. [1]')).toBeOnTheScreen();
  });

  test('says when it finds no answer', async () => {
    await openAsk();

    await askQuestion('zeppelin');

    expect(await screen.findByText("I couldn't find that in your saves")).toBeOnTheScreen();
  });

  test('searches the library for a question without an answer', async () => {
    await openAsk();
    await askQuestion('zeppelin');

    await pressButton('Search your library instead');

    expect(await screen.findByLabelText('Search your saves')).toHaveDisplayValue('zeppelin');
  });

  test('says that a failed answer was refunded', async () => {
    api.fail('POST /questions');
    await openAsk();

    await askQuestion('lemon pasta');

    expect(await screen.findByText(/didn’t count toward your limit/)).toBeOnTheScreen();
  });

  test('asks a failed question again', async () => {
    const recover = api.fail('POST /questions');
    await openAsk();
    await askQuestion('lemon pasta');

    recover();
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Source 1/ })).toBeOnTheScreen();
  });

  test('offers Upgrade at the weekly limit', async () => {
    api.usage.question_count = 20;
    await openAsk();

    expect(await screen.findByText('Weekly question limit reached')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  test('expands a past question to its sources', async () => {
    api.addQuestion({ text: 'Which pasta?', answer: 'Spaghetti. [1]', sources: api.items });
    await openAsk();

    await pressButton('Which pasta?');

    expect(screen.getByRole('button', { name: 'Source 1: Lemon pasta' })).toBeOnTheScreen();
  });

  test('explains a past answer whose source is gone', async () => {
    api.addQuestion({ answer: null, has_removed_sources: true });
    await openAsk();

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  });
});
