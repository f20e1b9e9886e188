import { SAMPLES, SHARED_FOLDER_NAME } from '../support/samples';
import { TestUser } from '../support/testUser';
import type { ScreenContext, Screens } from './screen';

/** For display only: saving one of these links would make the worker look up its host. */
const POST_URL = 'https://www.instagram.com/reel/C0000000000/';
const BLOG_URL = 'https://blog.example/recipes/miso-glazed-aubergine';

export async function sharePastLimit({ app, api }: ScreenContext): Promise<void> {
  await api.fail('POST /items', 402, 'save_limit_reached');
  await app.launchAs('demo');
  await app.shareAndSave(SAMPLES.travelGuide);
}

export const SHARE_SCREENS: Screens = {
  share: async ({ app }) => {
    await app.launchAs('demo');
    await app.receiveShare(
      `Four ingredients, and so sticky 🍆 ${POST_URL}`,
      'Miso-glazed aubergine',
    );
    await app.page.getByRole('radio', { name: SHARED_FOLDER_NAME }).waitFor();
    return app.getButton('Save');
  },
  'share-saving': async ({ app, api }) => {
    await api.stall('POST /items');
    await app.launchAs('demo');
    await app.shareAndSave(SAMPLES.travelGuide);
    return app.page.getByRole('button', { name: 'Save', disabled: true });
  },
  'share-saved': async ({ app }) => {
    await app.launchAs((await TestUser.create()).name);
    await app.shareAndSave(SAMPLES.blogRecipe);
    return app.getToast('Saved, processing');
  },
  'share-duplicate': async ({ app }) => {
    await app.launchAs('demo');
    await app.shareAndSave(SAMPLES.travelGuide);
    return app.getToast('Already in your library');
  },
  'share-limit-reached': async (context) => {
    await sharePastLimit(context);
    return context.app.getButton('Not now');
  },
  'share-not-a-link': async ({ app }) => {
    await app.launchAs('demo');
    await app.receiveShare('TODO: buy milk');
    return app.getText('Only links can be saved');
  },
  'share-several-links': async ({ app }) => {
    await app.launchAs('demo');
    await app.receiveShare(`${POST_URL}\n${BLOG_URL}`);
    return app.getText('Which link do you want to save?');
  },
  'share-queued-offline': async ({ app }) => {
    await app.launchAs('demo');
    await app.getCard(SAMPLES.recipeVideo.title).waitFor();
    await app.goOffline();
    await app.shareAndSave(SAMPLES.travelGuide);
    return app.getText('Waiting for connection');
  },
  'add-link': async ({ app }) => {
    await app.launchAs('demo');
    await app.getButton('Add link').click();
    await app.page.getByRole('radio', { name: SHARED_FOLDER_NAME }).waitFor();
    return app.getButton('Save');
  },
  'add-link-invalid': async ({ app }) => {
    await app.launchAs('demo');
    await app.getButton('Add link').click();
    await app.page.getByRole('textbox', { name: 'Link' }).fill('that pasta video');
    await app.getButton('Save').click();
    return app.getText('Only links can be saved');
  },
};
