import { screen } from '@testing-library/react-native';

import { device, InMemoryApi, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const GOOGLE_BUTTON = 'Continue with Google';

test('shows the product line and the affiliation disclaimer', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByText('Save it now. Find it when you need it.')).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated/)).toBeOnTheScreen();
});

test('opens Library after signing in', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton(GOOGLE_BUTTON);

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('marks the button as busy while signing in', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.hold('POST /auth/google');

  await pressButton(GOOGLE_BUTTON);

  expect(screen.getByRole('button', { name: GOOGLE_BUTTON })).toBeBusy();
});

test('reports a refused sign-in', async () => {
  const api = new InMemoryApi();
  api.fail('POST /auth/google', 'invalid_id_token');
  await renderApp({ api, isSignedIn: false });

  await pressButton(GOOGLE_BUTTON);

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('shows no error after a cancelled sign-in', async () => {
  const identityProvider = { requestIdToken: async () => null };
  await renderApp({ isSignedIn: false, services: { identityProvider } });

  await pressButton(GOOGLE_BUTTON);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('says that a shared link is kept until sign-in', async () => {
  const { share } = await renderApp({ isSignedIn: false });

  await share({ text: 'https://blog.example/soup' });

  expect(await screen.findByText('Sign in to save your link')).toBeOnTheScreen();
});

test('says that an invite is kept until sign-in', async () => {
  device.initialUrl = 'tuckaway://join/ABCD2345';
  await renderApp({ isSignedIn: false });

  expect(await screen.findByText('Sign in to join the folder')).toBeOnTheScreen();
});
