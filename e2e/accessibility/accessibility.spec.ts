import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { ALL_SCREENS } from '../screens/allScreens';
import { showScreen } from '../screens/screen';
import { expect, test } from '../support/fixtures';
import { findLowContrastText } from './contrast';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, open] of Object.entries(ALL_SCREENS)) {
  test(`${name} is labelled and legible`, async ({ app, api, page }) => {
    await showScreen(open, { app, api });

    expect.soft(await findViolations(page)).toEqual([]);
    expect.soft(await findLowContrastText(page)).toEqual([]);
  });
}
