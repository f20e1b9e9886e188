import { expect, test } from '../support/fixtures';
import { SAMPLES } from '../support/samples';

test('an answer cites its source, which opens on a tap', async ({ app, page }) => {
  await app.launchAs('demo');
  await app.openTab('Ask');

  await app.ask('what was the lemon pasta');

  const source = app.getButton(`Source 1: ${SAMPLES.recipeVideo.title}`);
  await expect(source).toBeVisible();
  // Only the answer's text is followed by a citation; the question and the source card are not.
  await expect(page.getByText(/lemon pasta.*\s\[1\]/i).first()).toBeVisible();
  await source.click();
  await expect(app.getHeading(SAMPLES.recipeVideo.title)).toBeVisible();
  await expect(app.getButton('Open original')).toBeVisible();
});

test('search shows results for an unfinished word', async ({ app, page }) => {
  await app.launchAs('demo');

  await page.getByRole('searchbox').pressSequentially('walnuts bana');

  await expect(app.getHeading('Best matches')).toBeVisible();
  await expect(app.getCard(SAMPLES.blogRecipe.title)).toBeVisible();
  await expect(app.getCard(SAMPLES.travelGuide.title)).toBeHidden();
});

test('search finds words that a video only says', async ({ app }) => {
  await app.launchAs('demo');

  await app.search('heels on the floor');

  await expect(app.getCard('morning workout')).toContainText('Said in video');
});
