import { screen } from '@testing-library/react-native';

import { InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../dev/testing/userActions';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

async function openSettings() {
  await renderApp({ api });
  await openTab('Settings');
}

test('shows the account', async () => {
  await openSettings();

  expect(await screen.findByText(api.user.display_name)).toBeOnTheScreen();
});

test('shows the user’s initials', async () => {
  await openSettings();

  expect(await screen.findByText('AR')).toBeOnTheScreen();
});

test('shows this week’s usage', async () => {
  api.usage = { save_count: 3, question_count: 7 };
  await openSettings();

  expect(await screen.findByText('3/10')).toBeOnTheScreen();
  expect(screen.getByText('7/20')).toBeOnTheScreen();
});

test('keeps the account actions when usage cannot be loaded', async () => {
  api.fail('GET /usage', 'rate_limited');
  await openSettings();

  expect(await screen.findByText('Couldn’t load your plan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('shows no counters on Pro', async () => {
  api.entitlement = { pro: true, product: 'yearly', expires_at: null };
  await openSettings();

  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('says when there is nothing to restore', async () => {
  await openSettings();

  await pressButton('Restore purchases');

  expect(await screen.findByText('No purchases to restore')).toBeOnTheScreen();
});

test('reports a failed export', async () => {
  api.fail('GET /me/export');
  await openSettings();

  await pressButton('Export my data');

  expect(await screen.findByText('Couldn’t export your data')).toBeOnTheScreen();
});

test('returns to Sign-in on Sign out', async () => {
  await openSettings();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('names only the shared folders before deleting the account', async () => {
  api.addFolder({ name: 'Dinners', members: [api.addUser('Sam Lee')] });
  api.addFolder({ name: 'Gifts' });
  await openSettings();

  await pressButton('Delete account');

  expect(screen.getByText(/will lose “Dinners”, but/)).toBeOnTheScreen();
  expect(screen.queryByText(/Gifts/)).toBeNull();
});

test('tells a subscriber that deleting the account does not end the subscription', async () => {
  api.entitlement = { pro: true, product: 'yearly', expires_at: null };
  await openSettings();

  await pressButton('Delete account');

  expect(screen.getByText(/doesn’t end your subscription/)).toBeOnTheScreen();
});

test('deletes the account after confirmation', async () => {
  await openSettings();

  await pressButton('Delete account');
  await pressButton('Delete');

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /me')).toHaveLength(1);
});
