import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';

import { advanceTime, runAction, startApp } from '../dev/testing/startApp';
import { useFolders } from './useFolders';

async function renderFoldersScreen() {
  const { api, wrapper: Providers } = await startApp();
  const navigation = { addListener: jest.fn() };
  const { result } = renderHook(useFolders, {
    wrapper: ({ children }) => (
      <Providers>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </Providers>
    ),
  });
  await advanceTime(0);

  const [[, focusListener]] = navigation.addListener.mock.calls;
  return { api, result, focusScreen: () => runAction(focusListener) };
}

test('a screen that regains focus shows what has changed on the server', async () => {
  const { api, result, focusScreen } = await renderFoldersScreen();
  api.addFolder({ name: 'Trips' });

  await focusScreen();

  expect(result.current.data).toMatchObject([{ name: 'Trips' }]);
});

test('only a refresh by the user counts as refreshing', async () => {
  const { api, result, focusScreen } = await renderFoldersScreen();
  api.hold('GET /folders');

  await focusScreen();
  expect(result.current.isRefreshing).toBe(false);

  await runAction(() => result.current.refresh());
  expect(result.current.isRefreshing).toBe(true);
});
