import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { renderAppHook, runAction } from '../dev/testing/startApp';
import { getDeviceTimeZone } from '../utils/timeZone';
import { useProfile, useSessionStatus, useSignIn } from './useSession';

test.each([
  ['a valid ID token', (api) => api.user.id, { signIn: { data: 'signedIn' }, status: 'signedIn' }],
  ['a cancelled prompt', () => null, { signIn: { data: 'cancelled' }, status: 'signedOut' }],
  ['a refused ID token', () => 'refused', { signIn: { isError: true }, status: 'signedOut' }],
])('signing in with %s', async (_, getIdToken, expectedState) => {
  const api = new InMemoryApi();
  const { result } = await renderAppHook(
    () => ({ signIn: useSignIn(), status: useSessionStatus() }),
    {
      api,
      isSignedIn: false,
      services: { identityProvider: { requestIdToken: async () => getIdToken(api) } },
    },
  );

  await runAction(() => result.current.signIn.mutate());

  expect(result.current).toMatchObject(expectedState);
});

test("the profile follows the phone's time zone", async () => {
  const api = new InMemoryApi();
  api.user.tz = 'Antarctica/Troll';

  const { result } = await renderAppHook(useProfile, { api });

  expect([api.user.tz, result.current.tz]).toEqual([getDeviceTimeZone(), getDeviceTimeZone()]);
});
