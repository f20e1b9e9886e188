import path from 'node:path';

import { ALL_SCREENS } from '../screens/allScreens';
import { showScreen } from '../screens/screen';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '..', 'output', 'screenshots');

for (const [name, open] of Object.entries(ALL_SCREENS)) {
  test(name, async ({ app, api, page, viewport }) => {
    await showScreen(open, { app, api });

    const size = `${viewport?.width}x${viewport?.height}`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, size, `${name}.png`) });
  });
}
