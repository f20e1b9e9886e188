import { test as base, expect, type Page } from '@playwright/test';

import { ApiInterceptor } from './apiInterceptor';
import { App } from './app';
import { lengthenText } from './longText';
import { getOrigins } from './origins';
import { TestUser } from './testUser';

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
  /** Lengthens the titles and names in the API's responses. */
  hasLongText: boolean;
}

interface Fixtures {
  app: App;
  /** A second phone, with its own storage. */
  otherApp: App;
  api: ApiInterceptor;
  /** A new, empty account on the free plan. */
  user: TestUser;
  otherUser: TestUser;
}

/** Provides the app in `page`, and fails the test if the app has thrown an uncaught error. */
async function provideApp(
  page: Page,
  insets: DeviceOptions['safeAreaInsets'],
  provide: (app: App) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), getOrigins().api);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await provide(new App(page));

  // Removing the routes releases stalled requests, which must not reach the server.
  await page.context().setOffline(true);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(uncaughtErrors).toEqual([]);
}

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
async function provideUser({}, provide: (user: TestUser) => Promise<void>): Promise<void> {
  await provide(await TestUser.create());
}

export const test = base.extend<DeviceOptions & Fixtures>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  hasLongText: [false, { option: true }],

  app: ({ page, safeAreaInsets }, provide) => provideApp(page, safeAreaInsets, provide),

  otherApp: async ({ browser, safeAreaInsets }, provide) => {
    const page = await browser.newPage();
    await provideApp(page, safeAreaInsets, provide);
    await page.close();
  },

  api: async ({ page, hasLongText }, provide) =>
    provide(await ApiInterceptor.install(page, hasLongText ? lengthenText : undefined)),

  user: provideUser,
  otherUser: provideUser,
});

export { expect };
