import { expect, test } from 'vitest';
import { deleteExpiredSessions } from '../../src/auth/sessions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const refresh = ({ refresh_token }) =>
  server.anonymous.post('/auth/refresh').send({ refresh_token });
const getProfile = ({ access_token }) =>
  server.anonymous.get('/me').auth(access_token, { type: 'bearer' });

async function advanceTime(user, interval) {
  await server.pool.query(
    `UPDATE session_tokens
     SET access_expires_at = access_expires_at - $2::interval,
         refresh_expires_at = refresh_expires_at - $2::interval
     WHERE session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
    [user.id, interval],
  );
}

test('signing in twice gives the same profile', async () => {
  const [first, second] = await Promise.all([server.signIn('twice'), server.signIn('twice')]);
  expect(second.id).toBe(first.id);
});

test('an unknown time zone does not block sign-in', async () => {
  const user = await server.signIn('unknown-zone', 'GMT+05:30/Nowhere');
  expect(user.session.profile.tz).toBe('UTC');
});

test('an access token expires after 15 minutes', async () => {
  const user = await server.signIn();
  await advanceTime(user, '14 minutes');
  expect((await getProfile(user.session)).status).toBe(200);
  await advanceTime(user, '1 minute');
  expect((await getProfile(user.session)).status).toBe(401);
});

test('a refresh returns a working token pair', async () => {
  const user = await server.signIn();
  await advanceTime(user, '30 days');
  const { body: pair } = await refresh(user.session).expect(200);
  expect((await getProfile(pair)).body.id).toBe(user.id);
});

test('a used refresh token still works during the grace period', async () => {
  const user = await server.signIn();
  await refresh(user.session).expect(200);
  expect((await refresh(user.session)).status).toBe(200);
});

test('only the successor of a refresh token works after the grace period', async () => {
  const user = await server.signIn();
  const { body: pair } = await refresh(user.session).expect(200);
  await advanceTime(user, '3 minutes');
  expect((await refresh(user.session)).body.error.code).toBe('invalid_refresh_token');
  expect((await refresh(pair)).status).toBe(200);
});

test('logout revokes every token of the session', async () => {
  const user = await server.signIn();
  const { body: pair } = await refresh(user.session).expect(200);
  await server.anonymous.post('/auth/logout').send(pair).expect(204);
  const responses = await Promise.all([refresh(user.session), refresh(pair), getProfile(pair)]);
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 401]);
});

test("logout keeps the user's other sessions", async () => {
  const [phone, tablet] = [await server.signIn('two-devices'), await server.signIn('two-devices')];
  await server.anonymous.post('/auth/logout').send(phone.session).expect(204);
  expect((await getProfile(tablet.session)).status).toBe(200);
});

test('a refresh token is not accepted as an access token', async () => {
  const { session } = await server.signIn();
  expect((await getProfile({ access_token: session.refresh_token })).status).toBe(401);
});

test('concurrent requests are each answered for their own token', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, () => server.signIn()));
  const sessions = users.flatMap(({ session }) => [session, { access_token: 'unknown' }]);
  const responses = await Promise.all(sessions.map(getProfile));
  expect(responses.map(({ body }) => body.id ?? body.error.code)).toEqual(
    users.flatMap(({ id }) => [id, 'unauthorized']),
  );
});

test('the sweep deletes a session whose last token has expired', async () => {
  const user = await server.signIn();
  await advanceTime(user, '181 days');
  await deleteExpiredSessions(server.pool);
  const { rows } = await server.pool.query('SELECT FROM sessions WHERE user_id = $1', [user.id]);
  expect(rows).toEqual([]);
});

test('the sweep keeps a session whose expired token has a successor', async () => {
  const user = await server.signIn();
  const { body: pair } = await refresh(user.session).expect(200);
  await advanceTime(user, '1 hour');
  await deleteExpiredSessions(server.pool);
  expect((await refresh(pair)).status).toBe(200);
});
