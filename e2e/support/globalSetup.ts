import path from 'node:path';

import { expect } from '@playwright/test';

import { createScratchEnvironment } from '../../server/dev/scratchEnvironment';
import { getOrigins, publishOrigins } from './origins';
import {
  exportPreview,
  findFreePorts,
  formatOrigin,
  startDevServer,
  startNoteSite,
  startPreviewServer,
} from './servers';
import { TestUser } from './testUser';

const STARTUP_TIMEOUT_MS = 180_000;

async function waitForSampleLibrary(): Promise<void> {
  // The guest's save is the last request of the seeding.
  await expect(async () => {
    const guest = await TestUser.signIn('guest');
    expect(await guest.listItems(), `The guest's items at ${getOrigins().api}`).toHaveLength(1);
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });

  for (const name of ['demo', 'guest']) {
    const user = await TestUser.signIn(name);
    for (const item of await user.listItems()) await user.waitUntilReady(item);
  }
}

/**
 * Starts the dev server on free ports and a database of its own, and serves a fresh web export, or
 * the one in `PREVIEW_DIRECTORY`. Returns the teardown.
 */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const cleanups: (() => Promise<void>)[] = [];
  async function tearDown(): Promise<void> {
    for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  }

  try {
    const { environment, remove } = await createScratchEnvironment();
    cleanups.push(remove);

    const previewDirectory =
      process.env.PREVIEW_DIRECTORY ?? path.join(environment.MEDIA_DIRECTORY, '..', 'preview');
    if (!process.env.PREVIEW_DIRECTORY) await exportPreview(previewDirectory);
    const previewServer = await startPreviewServer(previewDirectory);
    cleanups.push(previewServer.stop);
    const noteSite = await startNoteSite();
    cleanups.push(noteSite.stop);

    const [apiPort, sampleSitePort] = await findFreePorts();
    publishOrigins({
      api: formatOrigin(apiPort),
      noteSite: formatOrigin(noteSite.port),
      preview: formatOrigin(previewServer.port),
      sampleSite: `http://localhost:${sampleSitePort}`,
    });
    const devServer = startDevServer({
      ...environment,
      PORT: String(apiPort),
      PUBLIC_BASE_URL: formatOrigin(apiPort),
      SAMPLE_SITE_PORT: String(sampleSitePort),
      DEV_FETCH_ORIGINS: formatOrigin(noteSite.port),
      SEED_SAMPLE_LIBRARY: 'true',
      LOG_LEVEL: 'warn',
    });
    cleanups.push(devServer.stop);
    await Promise.race([waitForSampleLibrary(), devServer.failure]);
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
