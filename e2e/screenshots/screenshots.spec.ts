import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ALL_SCREENS } from '../screens/allScreens';
import { showScreen } from '../screens/screen';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '..', 'output', 'screenshots');

for (const [name, open] of Object.entries(ALL_SCREENS)) {
  test(name, async ({ app, api, viewport }) => {
    const screenshot = await showScreen(open, { app, api });

    const directory = path.join(OUTPUT_DIRECTORY, `${viewport?.width}x${viewport?.height}`);
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${name}.png`), screenshot);
  });
}
