import { advanceTime, startApp } from '../dev/testing/startApp';
import { useSessionStore } from '../store/session';
import { REQUEST_TIMEOUT_MS } from './api/httpClient';

const getStatus = () => useSessionStore.getState().status;

async function startWithExpiredToken() {
  const app = await startApp();
  app.api.sessions.accessTokens.clear();
  return { ...app, requestUsage: () => app.runtime.api.request('GET /usage', {}) };
}

test('five concurrent 401s share one refresh and are all replayed', async () => {
  const { api, requestUsage } = await startWithExpiredToken();

  const responses = await Promise.all(Array.from({ length: 5 }, requestUsage));

  expect(responses.map((usage) => usage.save_limit)).toEqual([10, 10, 10, 10, 10]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the answer stream shares the refresh with other requests', async () => {
  const { api, runtime, requestUsage } = await startWithExpiredToken();

  await Promise.all([requestUsage(), runtime.api.streamAnswer({ text: 'soup', onToken() {} })]);

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 that arrives after the refresh reuses the new token', async () => {
  const { api, runtime, requestUsage } = await startWithExpiredToken();
  const release = api.hold('GET /me');
  const slowRequest = runtime.api.request('GET /me', {});

  await requestUsage();
  release();

  await expect(slowRequest).resolves.toEqual(api.user);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the rotated tokens survive a restart', async () => {
  const { api, runtime, requestUsage } = await startWithExpiredToken();
  await requestUsage();
  api.sessions.accessTokens.clear();

  const restarted = await startApp({ api, services: { tokenStore: runtime.tokenStore } });

  await expect(restarted.runtime.api.request('GET /me', {})).resolves.toEqual(api.user);
});

test('a refresh that times out keeps the session', async () => {
  const { api, requestUsage } = await startWithExpiredToken();
  api.hold('POST /auth/refresh');

  const failure = requestUsage().catch((error) => error);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'timeout' });
  expect(getStatus()).toBe('signedIn');
});

test.each(['network', 'service_unavailable', 'rate_limited'])(
  'a refresh that fails with %s keeps the session',
  async (code) => {
    const { api, requestUsage } = await startWithExpiredToken();
    const recover = api.fail('POST /auth/refresh', code);
    await expect(requestUsage()).rejects.toMatchObject({ code });

    recover();

    await expect(requestUsage()).resolves.toMatchObject({ save_count: 0 });
  },
);

test('a refused refresh ends the session', async () => {
  const { api, runtime, requestUsage } = await startWithExpiredToken();
  api.sessions.refreshTokens.clear();

  await expect(requestUsage()).rejects.toMatchObject({ status: 401 });

  expect(getStatus()).toBe('signedOut');
  expect(await runtime.tokenStore.read()).toBeNull();
});

test('a second 401 ends the session without another refresh', async () => {
  const { api, requestUsage } = await startWithExpiredToken();
  api.fail('GET /usage', 'unauthorized');

  await expect(requestUsage()).rejects.toMatchObject({ status: 401 });

  expect(getStatus()).toBe('signedOut');
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test("a request is never replayed with the next account's token", async () => {
  const { api, runtime } = await startWithExpiredToken();
  const release = api.hold('POST /items');
  const request = runtime.api.request('POST /items', { body: { url: 'https://blog.example/a' } });

  await runtime.session.signOut();
  await runtime.session.signIn(api.addUser('Sam').id);
  release();

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(api.items).toEqual([]);
  expect(getStatus()).toBe('signedIn');
});

test('signing out revokes the refresh token', async () => {
  const { api, runtime } = await startApp();

  await runtime.session.signOut();
  await advanceTime(0);

  expect(api.sessions.refreshTokens.size).toBe(0);
});

test('signing out does not wait for the server', async () => {
  const { api, runtime } = await startApp();
  api.hold('POST /auth/logout');

  await runtime.session.signOut();

  expect(getStatus()).toBe('signedOut');
});

test.each([
  ['corrupt', async () => '{"accessToken":'],
  ['unreadable', () => Promise.reject(new Error('Could not decrypt'))],
])('a stored session that is %s leads to sign-in', async (_, read) => {
  await startApp({ services: { tokenStore: { read, write: jest.fn(), clear: jest.fn() } } });
  expect(getStatus()).toBe('signedOut');
});
