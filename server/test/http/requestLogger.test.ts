import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createFolder } from '../support/actions.js';
import { startTestServer, waitUntil } from '../support/testServer.js';

const lines = [];
const logger = createLogger('debug', { write: (line) => lines.push(line) });
const server = await startTestServer({ adapters: { logger } });

test('the log names routes and holds no token or invite code', async () => {
  const user = await server.signIn();
  const folder = await createFolder(user);
  await server.anonymous.post('/auth/refresh').send(user.session).expect(200);
  await user.get(`/invites/${folder.invite_code}`).expect(200);

  await waitUntil(() => expect(lines.join('')).toContain('"route":"/invites/:code"'));
  const secrets = [user.session.access_token, user.session.refresh_token, folder.invite_code];
  expect(secrets.filter((secret) => lines.join('').includes(secret))).toEqual([]);
});
