import type { Category, ItemSummary } from '../../services/api/types';
import { SAMPLES } from '../support/samples';
import { getSkeleton, type Screens } from './screen';
import { sharePastLimit } from './share';

/** Replaces fields of the first items, in order. */
const MIXED_ITEM_FIELDS: Partial<ItemSummary>[] = [
  { status: 'processing', source: 'instagram', thumbnail_url: null, processed_at: null },
  { status: 'failed', error: 'fetch_refused', thumbnail_url: null, processed_at: null },
  { source: 'tiktok' },
  { source: 'x', thumbnail_url: null },
];

export const LIBRARY_SCREENS: Screens = {
  library: async ({ app }) => {
    await app.launchAs('demo');
    return app.getCard(SAMPLES.recipeVideo.title);
  },
  'library-end': async ({ app }) => {
    await app.launchAs('demo');
    const lastCard = await app.scrollToCard(SAMPLES.article.title);
    await app.scrollDown(2000);
    return lastCard;
  },
  'library-empty': async ({ app }) => {
    await app.launchAs('newcomer');
    return app.getText('Share a post or link here from any app');
  },
  'library-loading': async ({ app, api }) => {
    await api.stall('GET /items');
    await app.launchAs('demo');
    return getSkeleton(app);
  },
  'library-error': async ({ app, api }) => {
    await api.fail('GET /items');
    await app.launchAs('demo');
    return app.getButton('Retry');
  },
  'library-offline': async ({ app }) => {
    await app.launchAs('demo');
    await app.getCard(SAMPLES.recipeVideo.title).waitFor();
    await app.goOffline();
    return app.getText('You’re offline');
  },
  'library-processing-and-failed': async ({ app, api }) => {
    await api.stall('GET /items/{id}');
    api.patch('GET /items', (page) => ({
      ...page,
      items: page.items.map((item, index) => ({ ...item, ...MIXED_ITEM_FIELDS[index] })),
    }));
    await app.launchAs('demo');
    return app.getText('Failed');
  },
  'library-share-over-limit': async (context) => {
    await sharePastLimit(context);
    await context.app.getButton('Not now').click();
    return context.app.getButton('Send again');
  },
  'library-filtered': async ({ app }) => {
    await app.launchAs('demo');
    await app.page.getByRole('radio', { name: 'Recipe' }).click();
    await app.getCard(SAMPLES.travelGuide.title).waitFor({ state: 'hidden' });
    return app.getCard(SAMPLES.blogRecipe.title);
  },
  'library-filtered-empty': async ({ app }) => {
    await app.launchAs('demo');
    await app.page.getByRole('radio', { name: 'Other' }).click();
    return app.getButton('Show all saves');
  },
  'library-crash': async ({ app, api }) => {
    // No card can render a category that the API's schema does not have.
    const category = 'unknown' as Category;
    api.patch('GET /items', (page) => ({
      ...page,
      items: page.items.map((item) => ({ ...item, category })),
    }));
    await app.launch();
    await app.submitTestLogin('demo');
    return app.getButton('Reload');
  },
  search: async ({ app }) => {
    await app.launchAs('demo');
    await app.search('garlic');
    return app.getHeading('Best matches');
  },
  'search-related': async ({ app }) => {
    await app.launchAs('demo');
    await app.search('houseplant');
    return app.getHeading('Related');
  },
  'search-loading': async ({ app, api }) => {
    await api.stall('GET /search');
    await app.launchAs('demo');
    await app.search('garlic');
    return getSkeleton(app);
  },
  'search-no-results': async ({ app }) => {
    await app.launchAs('demo');
    await app.search('xylophone');
    return app.getText('No results');
  },
  'search-error': async ({ app, api }) => {
    await api.fail('GET /search');
    await app.launchAs('demo');
    await app.search('garlic');
    return app.getButton('Retry');
  },
  'search-offline': async ({ app }) => {
    await app.launchAs('demo');
    await app.getCard(SAMPLES.recipeVideo.title).waitFor();
    await app.goOffline();
    await app.search('lemon');
    return app.getHeading('Best matches');
  },
};
