import { screen } from '@testing-library/react-native';

import { renderApp } from '../dev/testing/renderApp';
import { pressButton } from '../dev/testing/userActions';
import { AppRoot } from './AppRoot';

test('replaces a crashed tree with a message, and recovers on Reload', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function BrokenComponent() {
    if (isBroken) throw new Error('Render failure');
    return null;
  }
  await renderApp({
    ui: (
      <AppRoot>
        <BrokenComponent />
      </AppRoot>
    ),
  });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await pressButton('Reload');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
