import type { Item } from '../../services/api/types';
import { SAMPLES, SHARED_FOLDER_NAME } from '../support/samples';
import { TestUser } from '../support/testUser';
import { getSkeleton, type OpenScreen, type ScreenContext, type Screens } from './screen';

const RETRY_DELAY_MS = 120_000;
const NO_TEXT = { transcript: null, screen_text: null, page_text: null };
const NOT_PROCESSED = {
  ...NO_TEXT,
  summary: null,
  thumbnail_url: null,
  processed_at: null,
  processing_notice: null,
  category: 'other',
} as const;
const CAPTION_ONLY = {
  ...NO_TEXT,
  source: 'instagram',
  caption: 'Lemon pasta for busy nights 🍋 Full recipe in the video. #pasta #dinner',
} as const;

async function openRecipeVideo({ app }: ScreenContext): Promise<void> {
  await app.launchAs('demo');
  await app.openItem(SAMPLES.recipeVideo);
}

/** The recipe video with `fields` replaced, which makes the screen show `expectedText`. */
function createVariant(expectedText: string, fields: Partial<Item>): OpenScreen {
  return async (context) => {
    context.api.patch('GET /items/{id}', (item) =>
      item.url.endsWith(SAMPLES.recipeVideo.path) ? { ...item, ...fields } : item,
    );
    await openRecipeVideo(context);
    return context.app.getText(expectedText);
  };
}

export const ITEM_SCREENS: Screens = {
  item: async (context) => {
    await openRecipeVideo(context);
    await context.app.getButton('Transcript').waitFor();
    return context.app.getButton('Open original');
  },
  'item-steps': async (context) => {
    await openRecipeVideo(context);
    return context.app.page.getByRole('listitem').last();
  },
  'item-transcript': async (context) => {
    await openRecipeVideo(context);
    await context.app.getButton('On-screen text').click();
    return context.app.getButton('Process again');
  },
  'item-page-text': async ({ app }) => {
    await app.launchAs('demo');
    await app.openItem(SAMPLES.blogRecipe);
    return app.getText('240 g plain flour');
  },
  'item-reader': async ({ app, api }) => {
    api.patch('GET /items/{id}', (item) => ({
      ...item,
      page_text: item.page_text && `${item.page_text}\n\n${item.page_text}`,
    }));
    await app.launchAs('demo');
    await app.openItem(SAMPLES.travelGuide);
    await app.getButton('Continue reading').click();
    return app.getText('min read');
  },
  'item-processing': createVariant('writing everything down', {
    ...NOT_PROCESSED,
    status: 'processing',
  }),
  'item-waiting-for-retry': createVariant('Waiting to try again', {
    ...NOT_PROCESSED,
    status: 'queued',
    error: 'fetch_failed',
    next_attempt_at: new Date(Date.now() + RETRY_DELAY_MS).toISOString(),
  }),
  'item-failed': createVariant('Processing failed', {
    ...NOT_PROCESSED,
    status: 'failed',
    error: 'fetch_refused',
  }),
  'item-video-unavailable': createVariant('Video unavailable, saved from caption', {
    ...CAPTION_ONLY,
    processing_notice: 'video_unavailable',
  }),
  'item-video-too-large': createVariant('Video too long', {
    ...CAPTION_ONLY,
    processing_notice: 'video_too_large',
  }),
  'item-metadata-only': createVariant('Saved from the link preview', {
    ...NO_TEXT,
    kind: 'page',
    processing_notice: 'metadata_only',
  }),
  'item-low-accuracy-transcript': createVariant('may have mistakes', {
    processing_notice: 'low_accuracy_transcript',
  }),
  'item-several-folders': createVariant('Summer trip', {
    folders: ['Weeknight dinners', 'Italy', 'Summer trip'].map((name) => ({ id: name, name })),
  }),
  'item-read-only': async ({ app }) => {
    await app.launchAs('demo');
    await app.openFolder(SHARED_FOLDER_NAME);
    await app.openItem(SAMPLES.guestRecipe);
    return app.getText('Saved by Guest');
  },
  'item-loading': async (context) => {
    await context.api.stall('GET /items/{id}');
    await openRecipeVideo(context);
    return getSkeleton(context.app);
  },
  'item-error': async (context) => {
    await context.api.fail('GET /items/{id}');
    await openRecipeVideo(context);
    return context.app.getButton('Retry');
  },
  'item-offline': async (context) => {
    await context.api.stall('GET /items/{id}');
    await openRecipeVideo(context);
    await context.app.goOffline();
    return context.app.getText('The full text will load');
  },
  'item-deleted': async ({ app }) => {
    const user = await TestUser.create();
    const { id } = await user.saveSample(SAMPLES.travelGuide);
    // A prefetch after the deletion would remove the card before it is tapped.
    await Promise.all([app.page.waitForResponse(`**/items/${id}`), app.launchAs(user.name)]);
    await user.request('DELETE /items/{id}', { path: { id } });
    await app.openItem(SAMPLES.travelGuide);
    return app.getText('This save is gone');
  },
  'item-folder-picker': async (context) => {
    await openRecipeVideo(context);
    await context.app.getButton('Add to folder').click();
    return context.app.page.getByRole('checkbox', { name: SHARED_FOLDER_NAME, checked: true });
  },
  'item-delete-confirmation': async (context) => {
    await openRecipeVideo(context);
    await context.app.getButton('Delete').click();
    return context.app.getDialog('Delete this save?');
  },
};
