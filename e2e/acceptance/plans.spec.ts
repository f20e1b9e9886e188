import { expect, test } from '../support/fixtures';
import { SAMPLES } from '../support/samples';

const WEEKLY_SAVE_LIMIT = 10;

test('a free user past the weekly limit cannot save', async ({ app, user }) => {
  await user.saveNotes(WEEKLY_SAVE_LIMIT);
  await app.launchAs(user.name);

  await app.shareAndSave(SAMPLES.blogRecipe);

  const sheet = app.getDialog('Save to Tuckaway');
  await expect(sheet.getByText('Weekly save limit reached')).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  expect(await user.listItems()).toHaveLength(WEEKLY_SAVE_LIMIT);
});

test('the monthly plan lifts the limit and hides the counters', async ({ app, page, user }) => {
  await user.saveNotes(WEEKLY_SAVE_LIMIT);
  await app.launchAs(user.name);
  await app.shareAndSave(SAMPLES.blogRecipe);

  await app.getDialog('Save to Tuckaway').getByRole('button', { name: 'Upgrade' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await app.getButton('Subscribe').click();
  await app.getButton('Done').click();
  await app.shareAndSave(SAMPLES.travelGuide);

  await expect(app.getCard(SAMPLES.travelGuide.title)).toBeVisible();
  await expect(app.getCard(SAMPLES.blogRecipe.title), 'The blocked share').toBeVisible();
  await app.openTab('Settings');
  await expect(app.getText('Monthly plan')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Saves|Questions/ })).toHaveCount(0);
});

test('an expired subscriber still sees all 40 items', async ({ app, page, user }) => {
  const itemCount = 40;
  await user.setPlan('monthly');
  await user.saveNotes(itemCount);
  await user.setPlan('expired');

  await app.launchAs(user.name);

  for (let noteNumber = itemCount; noteNumber >= 1; noteNumber--) {
    await app.scrollToCard(`Note ${noteNumber},`);
  }
  await app.openTab('Settings');
  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
});
