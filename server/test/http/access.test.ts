import { describe, expect, test } from 'vitest';
import { routes } from '../../src/http/routes.js';
import { createFolder, createUrl, joinFolder, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const CALLERS = ['owner', 'member', 'formerMember', 'stranger', 'signedOut'];
const ANY_USER = (status) => [status, status, status, status, 401];
const ANYONE = (status) => CALLERS.map(() => status);
const MEMBERS_ONLY = [200, 200, 404, 404, 401];
const OWNER_ONLY = (status) => [status, 403, 404, 404, 401];

/** Method, path, expected status for each of CALLERS, and request body. */
const CASES = [
  ['get', '/health', ANYONE(200)],
  ['post', '/auth/google', ANYONE(200), () => ({ id_token: 'any' })],
  ['post', '/auth/refresh', ANYONE(401), () => ({ refresh_token: 'unknown' })],
  ['post', '/auth/logout', ANYONE(204), () => ({ refresh_token: 'unknown' })],
  ['get', '/me', ANY_USER(200)],
  ['patch', '/me', ANY_USER(200), () => ({ tz: 'Europe/Lisbon' })],
  ['delete', '/me', ANY_USER(204)],
  ['get', '/me/export', ANY_USER(200)],
  [
    'post',
    '/items',
    [201, 201, 404, 404, 401],
    (folder) => ({ url: createUrl(), folder_id: folder.id }),
  ],
  ['get', '/items', ANY_USER(200)],
  ['get', '/items/{id}', MEMBERS_ONLY],
  ['patch', '/items/{id}', OWNER_ONLY(200), () => ({ category: 'travel' })],
  ['delete', '/items/{id}', OWNER_ONLY(204)],
  ['post', '/items/{id}/retry', OWNER_ONLY(200)],
  ['get', '/thumbnails/{key}', ANYONE(404)],
  ['get', '/search', ANY_USER(200)],
  ['get', '/folders', ANY_USER(200)],
  ['post', '/folders', ANY_USER(201), () => ({ name: 'Trips' })],
  ['get', '/folders/{id}', MEMBERS_ONLY],
  ['patch', '/folders/{id}', OWNER_ONLY(200), () => ({ name: 'Trips' })],
  ['delete', '/folders/{id}', OWNER_ONLY(204)],
  ['get', '/folders/{id}/items', MEMBERS_ONLY],
  ['put', '/folders/{id}/items/{item_id}', OWNER_ONLY(204)],
  ['delete', '/folders/{id}/items/{item_id}', OWNER_ONLY(204)],
  ['post', '/folders/{id}/invite', OWNER_ONLY(200)],
  ['get', '/invites/{code}', ANY_USER(200)],
  ['post', '/folders/join', ANY_USER(200), (folder) => ({ code: folder.invite_code })],
  ['post', '/folders/{id}/leave', [403, 204, 404, 404, 401]],
  ['delete', '/folders/{id}/members/{user_id}', OWNER_ONLY(204)],
  ['get', '/join/{code}', ANYONE(200)],
  ['post', '/questions', ANY_USER(200), () => ({ text: 'what was the soup' })],
  ['get', '/questions', ANY_USER(200)],
  ['get', '/usage', ANY_USER(200)],
  ['get', '/entitlement', ANY_USER(200)],
  ['post', '/entitlement', ANY_USER(200), () => ({ receipt: 'dev:monthly' })],
];

/** The owner owns both the folder and the item in it. */
async function createScenario() {
  const [owner, member, formerMember, stranger] = await Promise.all(
    [1, 2, 3, 4].map(() => server.signIn()),
  );
  const folder = await createFolder(owner);
  const item = await saveItem(owner, { folder_id: folder.id });
  await Promise.all([joinFolder(member, folder), joinFolder(formerMember, folder)]);
  await formerMember.post(`/folders/${folder.id}/leave`).expect(204);
  return { owner, member, formerMember, stranger, signedOut: server.anonymous, folder, item };
}

function fillPath(path, { folder, item, member }) {
  return path
    .replace('/search', '/search?q=soup')
    .replace('{id}', path.startsWith('/items') ? item.id : folder.id)
    .replace('{item_id}', item.id)
    .replace('{user_id}', member.id)
    .replace('{code}', folder.invite_code)
    .replace('{key}', '0'.repeat(32));
}

test('the table covers every route', () => {
  expect(CASES.map(([method, path]) => `${method} ${path}`).sort()).toEqual(
    routes.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

describe.each(CASES)('%s %s', (method, path, expectedStatuses, createBody) => {
  test.each(CALLERS.map((caller, index) => [caller, expectedStatuses[index]]))(
    '%s receives %i',
    async (caller, expectedStatus) => {
      const scenario = await createScenario();
      const request = scenario[caller][method](fillPath(path, scenario));
      expect((await request.send(createBody?.(scenario.folder))).status).toBe(expectedStatus);
    },
  );
});

describe("a member's item in the folder", () => {
  test.each([
    ['owner', 'delete', '/folders/{id}/items/{item_id}', 204],
    ['member', 'delete', '/folders/{id}/items/{item_id}', 204],
    ['owner', 'put', '/folders/{id}/items/{item_id}', 403],
    ['owner', 'delete', '/items/{id}', 403],
  ])('%s receives for %s %s the status %i', async (caller, method, path, expectedStatus) => {
    const scenario = await createScenario();
    const item = await saveItem(scenario.member, { folder_id: scenario.folder.id });
    const response = await scenario[caller][method](fillPath(path, { ...scenario, item }));
    expect(response.status).toBe(expectedStatus);
  });
});
