import { json } from 'node:stream/consumers';

import { expect, test } from '../support/fixtures';
import { getOrigins } from '../support/origins';
import { SAMPLES, SHARED_FOLDER_NAME } from '../support/samples';

test('the export holds the saves with their text, and the folders', async ({ app, page, user }) => {
  await user.saveSample(SAMPLES.blogRecipe, await user.createFolder('Baking'));
  await app.launchAs(user.name);
  await app.openTab('Settings');

  const download = page.waitForEvent('download');
  await app.getButton('Export my data').click();

  expect(await json(await (await download).createReadStream())).toMatchObject({
    items: [{ title: SAMPLES.blogRecipe.title, page_text: expect.stringContaining('walnuts') }],
    folders: [{ name: 'Baking' }],
  });
});

test('deleting the account signs out and removes the saves', async ({ app, user }) => {
  await user.saveSample(SAMPLES.blogRecipe);
  await app.launchAs(user.name);
  await app.openTab('Settings');

  await app.getButton('Delete account').click();
  await app.confirmDialog('Delete');

  await expect(app.getButton('Continue with Google')).toBeVisible();
  await expect(user.listItems()).rejects.toThrow('401');
  await app.submitTestLogin(user.name);
  await expect(app.getText('Share a post or link here from any app')).toBeVisible();
});

test('the app contacts no origin but its API', async ({ app, context }) => {
  const contactedOrigins = new Set<string>();
  context.on('request', (request) => contactedOrigins.add(new URL(request.url()).origin));

  await app.launchAs('demo');
  await app.openItem(SAMPLES.recipeVideo);
  await app.getButton('Back').click();
  await app.search('garlic');
  await app.getHeading('Best matches').waitFor();
  await app.openTab('Ask');
  await app.ask('where should I stay in Lisbon');
  await app.getButton(/^Source 1: /).waitFor();
  await app.openFolder(SHARED_FOLDER_NAME);
  await app.getButton('Back').click();
  await app.receiveShare('https://blog.example/soup');
  await app.getButton('Cancel').click();
  await app.openTab('Settings');
  await app.getButton('Sign out').click();
  await app.getButton('Continue with Google').waitFor();

  const { api, preview } = getOrigins();
  expect(contactedOrigins).toEqual(new Set([api, preview]));
});
