import { expect, test } from '@playwright/test';

import { findLowContrastText } from './contrast';

test('the contrast measurement reports only the text on the light end of a gradient', async ({
  page,
}) => {
  await page.setContent(`
    <meta name="viewport" content="width=device-width">
    <body style="color: white; background: linear-gradient(black, white 100vh)">
      <p>On black</p>
      <p style="margin-top: 80vh">On grey</p>
    </body>`);

  expect(await findLowContrastText(page)).toEqual([expect.stringContaining('On grey')]);
});
