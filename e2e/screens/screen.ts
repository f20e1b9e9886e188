import { expect, type Locator, type Page } from '@playwright/test';

import type { ApiInterceptor } from '../support/apiInterceptor';
import type { App } from '../support/app';

export interface ScreenContext {
  app: App;
  api: ApiInterceptor;
}

/** Takes the app to a state, and returns an element whose presence proves that state. */
export type OpenScreen = (context: ScreenContext) => Promise<Locator>;

/** Screen states by name, which is also the name of the screenshot. */
export type Screens = Record<string, OpenScreen>;

/** Only the first shape, so that bringing it into view does not scroll a long skeleton. */
export function getSkeleton(app: App): Locator {
  return app.page.getByRole('progressbar', { name: 'Loading' }).locator('> *').first();
}

/** Waits until the images have loaded and two frames in a row are equal, spinners aside. */
async function waitUntilStable(page: Page): Promise<void> {
  const style = '[aria-busy=true] [role=progressbar] { visibility: hidden; }';
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  let frame: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousFrame = frame;
    frame = await page.screenshot({ type: 'jpeg', scale: 'css', style });
    expect(frame.equals(previousFrame), 'The screen has stopped changing').toBe(true);
  }).toPass({ timeout: 30_000, intervals: [100] });
}

export async function showScreen(open: OpenScreen, context: ScreenContext): Promise<void> {
  const element = await open(context);
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await waitUntilStable(context.app.page);
}
