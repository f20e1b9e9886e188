import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createApiUser, processLink } from '../../benchmarks/support/apiUser.js';
import { createScratchEnvironment } from '../../dev/scratchEnvironment.js';
import { spawnApi, spawnWorker } from '../../dev/standalone/spawnServices.js';
import { RECIPE_VIDEO_PATH, startTestSite } from '../support/testSite.js';

const site = await startTestSite();

test("the API and the worker connect only to the database and the link's host", async () => {
  const scratch = await createScratchEnvironment();
  const { hostname, port } = new URL(scratch.environment.DATABASE_URL);
  const environment = {
    ...scratch.environment,
    NODE_OPTIONS: `--import ${new URL('fixtures/recordConnections.js', import.meta.url)}`,
    CONNECTION_LOG_PATH: join(scratch.environment.TEMPORARY_DIRECTORY, 'connections.log'),
    ALLOWED_CONNECTION_HOSTS: `127.0.0.1,${hostname}`,
  };
  const [api, worker] = await Promise.all([
    spawnApi(environment),
    spawnWorker(environment, site.origin),
  ]);
  onTestFinished(async () => {
    await Promise.all([api.stop(), worker.stop()]);
    await scratch.remove();
  });

  const videoBytes = await readFile(RECIPE_VIDEO_PATH);
  const video = site.addPage((_request, response) => response.type('mp4').send(videoBytes));
  const user = await createApiUser(api.origin);
  await Promise.all([processLink(user, site.addPage().url), processLink(user, video.url)]);
  await user.sendRequest('/search?q=spaghetti');
  await (await user.sendRequest('/questions', { text: 'what was the lemon pasta' })).text();

  const destinations = (await readFile(environment.CONNECTION_LOG_PATH, 'utf8')).trim().split('\n');
  expect(new Set(destinations)).toEqual(
    new Set([`${hostname}:${port || 5432}`, new URL(site.origin).host]),
  );
}, 240_000);
