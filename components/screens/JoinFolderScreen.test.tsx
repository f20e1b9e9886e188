import { fireEvent, screen } from '@testing-library/react-native';

import { device, InMemoryApi, renderApp } from '../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../dev/testing/userActions';
import type { Profile } from '../../services/api/types';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi();
});

function createInviteCode(members: Profile[] = []) {
  return api.addFolder({ name: 'Dinners', owner: api.addUser('Sam Lee'), members }).inviteCode;
}

async function enterCode(code: string) {
  await renderApp({ api });
  await openTab('Folders');
  await pressButton('Join with a code');
  await enterText('Invite code', code);
}

test('previews the folder’s name and its owner’s initials', async () => {
  await enterCode(createInviteCode().toLowerCase());

  expect(await screen.findByRole('heading', { name: 'Dinners' })).toBeOnTheScreen();
  expect(screen.getByText('SL')).toBeOnTheScreen();
});

test('opens the folder after joining', async () => {
  await enterCode(createInviteCode());

  await pressButton('Join');

  expect(await screen.findByRole('button', { name: '2 members' })).toBeOnTheScreen();
});

test('opens from an invite link', async () => {
  await renderApp({ api });

  await device.openUrl(`tuckaway://join/${createInviteCode()}`);

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('opens after sign-in from an invite link that launched the app', async () => {
  device.initialUrl = `tuckaway://join/${createInviteCode()}`;
  await renderApp({ api, isSignedIn: false });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('shows an error beside an unknown code', async () => {
  await enterCode('ZZZZ9999');

  expect(await screen.findByText(/That code doesn’t work/)).toBeOnTheScreen();
});

test('shows an error beside a submitted code that is too short', async () => {
  await enterCode('ZZZ');

  fireEvent(screen.getByLabelText('Invite code'), 'submitEditing');

  expect(screen.getByText('An invite code has 8 letters and numbers')).toBeOnTheScreen();
});

test('says when the folder is full', async () => {
  const members = Array.from({ length: 19 }, (_, index) => api.addUser(`Member ${index}`));
  await enterCode(createInviteCode(members));

  expect(await screen.findByText('This folder is full')).toBeOnTheScreen();
});

test('says when the user is already a member', async () => {
  await enterCode(createInviteCode([api.user]));

  expect(await screen.findByText('You’re already a member')).toBeOnTheScreen();
});

test('says "No connection" offline', async () => {
  await enterCode(createInviteCode());

  await device.setOnline(false);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});
