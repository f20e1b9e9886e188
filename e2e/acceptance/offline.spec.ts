import type { App } from '../support/app';
import { expect, test } from '../support/fixtures';
import { SAMPLES } from '../support/samples';

/** The cache is written in the background, with no sign of it on screen. */
async function waitUntilStored(app: App, text: string): Promise<void> {
  await app.page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}

test('a link shared offline is queued, and saved at the next launch', async ({ app, user }) => {
  await app.launchAs(user.name);
  await app.goOffline();

  await app.shareAndSave(SAMPLES.article);

  await expect(app.getToast('Link queued')).toBeVisible();
  await expect(app.getText('Waiting for connection')).toBeVisible();
  await app.quit();
  await app.goOnline();
  expect(await user.listItems()).toHaveLength(0);
  await app.launch();
  await expect(app.getCard(SAMPLES.article.title)).toBeVisible();
  await expect(app.getText('Waiting for connection')).toBeHidden();
  expect(await user.listItems()).toHaveLength(1);
});

test('after an offline cold start, an item that was never opened is readable', async ({
  app,
  user,
}) => {
  const pageSentence = 'Researchers call it the illusion of fluency';
  await user.saveSample(SAMPLES.article);
  await app.launchAs(user.name);
  await waitUntilStored(app, pageSentence);
  await app.quit();

  await app.goOffline();
  await app.launch();

  await app.openItem(SAMPLES.article);
  await expect(app.getText(pageSentence)).toBeVisible();
});

test('Ask is disabled offline', async ({ app }) => {
  await app.launchAs('demo');
  await app.openTab('Ask');
  await expect(app.getHeading('Try asking')).toBeVisible();

  await app.goOffline();

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Ask')).toBeDisabled();
});
