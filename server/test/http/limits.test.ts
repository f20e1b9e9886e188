import { expect, test } from 'vitest';
import { createFolder, createUrl, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  settings: {
    TRUSTED_PROXY_COUNT: '1',
    RATE_LIMIT_TOTAL: '8',
    RATE_LIMIT_SAVES: '3',
    RATE_LIMIT_RETRIES: '2',
    RATE_LIMIT_FAILED_INVITES: '2',
    RATE_LIMIT_SIGN_INS: '30',
  },
});

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  while (statuses.length < requestCount) statuses.push((await sendRequest()).status);
  return statuses;
}

test.each([
  ['url', '/items', { url: createUrl().padEnd(4097, 'a') }],
  ['caption', '/items', { url: createUrl(), caption: 'a'.repeat(10_001) }],
  ['name', '/folders', { name: 'a'.repeat(61) }],
  ['name', '/folders', { name: '   ' }],
  ['text', '/questions', { text: 'a'.repeat(501) }],
])('the error names %s when POST %s has it out of bounds', async (field, path, body) => {
  const user = await server.signIn();
  const response = await user.post(path).send(body).expect(400);
  expect(response.body.error.message).toContain(`at ${field}`);
});

test.each([
  ['q', `/search?q=${'a'.repeat(501)}`],
  ['limit', '/items?limit=101'],
  ['cursor', '/items?cursor=abc'],
])('the error names the query parameter %s', async (parameter, path) => {
  const response = await (await server.signIn()).get(path).expect(400);
  expect(response.body.error.message).toContain(`at ${parameter}`);
});

test('a body over 100 KB is refused', async () => {
  const user = await server.signIn();
  const { body } = await user.post('/items').send({ caption: 'a'.repeat(103_000) });
  expect(body.error.code).toBe('request_too_large');
});

test('the total rate limit counts each user separately', async () => {
  const user = await server.signIn();
  expect((await collectStatuses(9, () => user.get('/me'))).slice(-2)).toEqual([200, 429]);
  await (await server.signIn()).get('/me').expect(200);
});

test('saves are rate limited', async () => {
  const user = await server.signIn();
  const statuses = await collectStatuses(4, () => user.post('/items').send({ url: createUrl() }));
  expect(statuses).toEqual([201, 201, 201, 429]);
});

test('retries are rate limited', async () => {
  const user = await server.signIn();
  const item = await saveItem(user);
  const statuses = await collectStatuses(3, () => user.post(`/items/${item.id}/retry`));
  expect(statuses).toEqual([200, 200, 429]);
});

test('failed previews and failed joins share one rate limit', async () => {
  const user = await server.signIn();
  await user.get('/invites/AAAAAAAA').expect(404);
  const statuses = await collectStatuses(2, () => user.post('/folders/join').send({ code: 'B' }));
  expect(statuses).toEqual([404, 429]);
});

test('valid invite codes do not count as failures', async () => {
  const user = await server.signIn();
  const folder = await createFolder(user);
  const statuses = await collectStatuses(3, () => user.get(`/invites/${folder.invite_code}`));
  expect(statuses).toEqual([200, 200, 200]);
});

test('sign-ins are rate limited per client address', async () => {
  const signInFrom = (address) =>
    server.anonymous.post('/auth/google').set('X-Forwarded-For', address).send({ id_token: 'a' });
  expect((await collectStatuses(31, () => signInFrom('127.0.0.2'))).slice(-2)).toEqual([200, 429]);
  await signInFrom('127.0.0.3').expect(200);
});
