import { expect, test } from '../support/fixtures';
import { getSampleUrl, SAMPLES } from '../support/samples';
import { PROCESSING_TIMEOUT_MS } from '../support/testUser';

test('a new account sees the empty state and cannot ask', async ({ app, user }) => {
  await app.launchAs(user.name);

  await expect(app.getText('Share a post or link here from any app')).toBeVisible();
  await app.openTab('Ask');
  await expect(app.getText('Save something first')).toBeVisible();
  await expect(app.getButton('Ask')).toBeDisabled();
});

test('a shared recipe video gets a transcript, steps, a summary and a category', async ({
  app,
  page,
  user,
}) => {
  test.slow();
  await app.launchAs(user.name);

  await app.shareAndSave(SAMPLES.recipeVideo);

  await expect(app.getToast('Saved, processing')).toBeVisible();
  await expect(app.getButton(/, Processing, /)).toBeVisible();
  await expect(app.getCard(SAMPLES.recipeVideo.title)).toHaveAccessibleName(/, Recipe, /, {
    timeout: PROCESSING_TIMEOUT_MS,
  });
  await app.openItem(SAMPLES.recipeVideo);
  await expect(app.getHeading('Summary')).toBeVisible();
  const summary = (await user.listItems())[0]?.summary ?? '';
  expect(summary).toMatch(/lemon/i);
  await expect(app.getText(summary)).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Category' })).toHaveValue('recipe');
  await expect(page.getByRole('listitem')).toContainText([
    'Boil the spaghetti for 9 minutes',
    'Melt the butter with the garlic',
    'Add the lemon zest and juice',
    'Toss with parmesan and pasta water',
  ]);
  await expect(app.getButton('Transcript')).toBeVisible();
  // These words are spoken, and appear neither on screen nor on the page.
  await expect(app.getText(/turn off the heat/i)).toBeVisible();
});

test('a shared article gets page text and no transcript', async ({ app, user }) => {
  await app.launchAs(user.name);

  await app.shareAndSave(SAMPLES.article);

  await app.openItem(SAMPLES.article);
  await expect(app.getButton('Page text')).toBeVisible();
  await expect(app.getText('Researchers call it the illusion of fluency')).toBeVisible();
  await expect(app.getButton('Process again')).toBeVisible();
  await expect(app.getButton('Transcript')).toBeHidden();
});

test('a duplicate link opens the existing item and uses no save', async ({ app, page, user }) => {
  await user.saveSample(SAMPLES.article);
  await app.launchAs(user.name);

  await app.shareAndSave(SAMPLES.article);

  await expect(app.getHeading(SAMPLES.article.title)).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Settings');
  await expect(page.getByRole('progressbar', { name: 'Saves' })).toContainText('1/10');
  expect(await user.listItems()).toHaveLength(1);
});

test('an edited category survives processing again', async ({ app, page, user }) => {
  const item = await user.saveSample(SAMPLES.blogRecipe);
  const categoryPicker = page.getByRole('combobox', { name: 'Category' });
  await app.launchAs(user.name);
  await app.openItem(SAMPLES.blogRecipe);
  await expect(categoryPicker).toHaveValue('recipe');

  await categoryPicker.selectOption({ label: 'Travel' });
  await expect.poll(() => user.getItem(item)).toMatchObject({ category: 'travel' });
  await app.getButton('Process again').click();

  await expect.poll(() => user.getItem(item)).not.toHaveProperty('processed_at', item.processed_at);
  await expect(app.getButton('Process again')).toBeEnabled();
  await expect(categoryPicker).toHaveValue('travel');
  expect(await user.getItem(item)).toMatchObject({ status: 'ready', category: 'travel' });
});

test('a typed link is saved into the chosen folder', async ({ app, page, user }) => {
  await user.createFolder('Baking');
  await app.launchAs(user.name);

  await app.getButton('Add link').click();
  await page.getByRole('textbox', { name: 'Link' }).fill(` ${getSampleUrl(SAMPLES.blogRecipe)} `);
  await page.getByRole('radio', { name: 'Baking' }).click();
  await app.getButton('Save').click();

  await app.openFolder('Baking');
  await expect(app.getHeading('Baking')).toBeVisible();
  await expect(app.getCard(SAMPLES.blogRecipe.title)).toBeVisible();
});
