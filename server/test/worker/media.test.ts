import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createYtDlpStandIn,
  PRIVATE_POST_ERROR,
  RATE_LIMIT_ERROR,
} from '../posts/support/ytDlpStandIn.js';
import { getSaveCount, saveItem, waitForResult } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';
import { RECIPE_VIDEO_PATH, startTestSite } from '../support/testSite.js';

const ytDlp = createYtDlpStandIn();
afterAll(() => ytDlp.close());
const site = await startTestSite();
const server = await startTestServer({ allowedOrigins: [site.origin] });
await server.startWorker({ YT_DLP_PATH: ytDlp.path, RETRY_DELAYS_SECONDS: '0,0,0' });

const videoBytes = await readFile(RECIPE_VIDEO_PATH);
const addVideo = (bytes) => site.addPage((_request, response) => response.type('mp4').send(bytes));

function addPost(post) {
  const url = `https://www.tiktok.com/@cook/video/70000${randomInt(1e13, 1e14)}`;
  ytDlp.setPost(url, post);
  return { url };
}

async function processLink({ url }, caption) {
  const user = await server.signIn();
  return { user, item: await waitForResult(user, await saveItem(user, { url, caption })) };
}

describe('a direct video URL', () => {
  test('becomes a recipe with a transcript, steps and a thumbnail', async () => {
    const { item } = await processLink(addVideo(videoBytes));
    expect(item).toMatchObject({
      status: 'ready',
      kind: 'video',
      category: 'recipe',
      transcript: expect.stringMatching(/lemon/i),
      screen_text: expect.stringMatching(/^1\. .*^2\. .*^3\. /ms),
      summary: expect.stringMatching(/pasta/i),
      thumbnail_url: expect.any(String),
    });
  });

  test('is failed and refunded when the file is corrupt', async () => {
    const { user, item } = await processLink(addVideo(videoBytes.subarray(0, 200)));
    expect([item.error, await getSaveCount(user)]).toEqual(['unreadable_media', 0]);
  });

  test('is saved from its caption when the file is corrupt', async () => {
    const { item } = await processLink(addVideo(videoBytes.subarray(0, 200)), 'Quick pasta');
    expect(item).toMatchObject({ status: 'ready', processing_notice: 'video_unavailable' });
  });

  test('is saved from its caption when it announces more than 500 MB', async () => {
    const page = site.addPage((_request, response) => {
      response
        .type('mp4')
        .set('Content-Length', `${600 * 1024 * 1024}`)
        .write(videoBytes);
    });
    const { item } = await processLink(page, 'A long lecture');
    expect(item).toMatchObject({ status: 'ready', processing_notice: 'video_too_large' });
  });
});

describe('a platform post', () => {
  const subtitles = 'WEBVTT\n\n00:00.000 --> 00:02.000\nBoil the linguine first.\n';

  test('is read again from its stored video after the post is removed', async () => {
    const post = addPost({ caption: 'Lemon pasta', videoPath: RECIPE_VIDEO_PATH, subtitles });
    const { user, item } = await processLink(post);
    await server.pool.query('UPDATE items SET screen_text = NULL WHERE id = $1', [item.id]);
    ytDlp.setPost(post.url, { error: PRIVATE_POST_ERROR });
    await user.post(`/items/${item.id}/retry`).expect(200);
    expect(await waitForResult(user, item)).toMatchObject({
      caption: 'Lemon pasta',
      transcript: 'Boil the linguine first.',
      screen_text: item.screen_text,
      processing_notice: null,
    });
  });

  test("keeps the share's caption beside its own", async () => {
    const { item } = await processLink(addPost({ caption: 'Five stretches' }), 'For Monday');
    expect(item).toMatchObject({ kind: 'post', caption: 'Five stretches\n\nFor Monday' });
  });

  test('is saved from the caption when it is private', async () => {
    const { item } = await processLink(addPost({ error: PRIVATE_POST_ERROR }), 'Miso soup');
    expect(item).toMatchObject({
      status: 'ready',
      title: 'Miso soup',
      processing_notice: 'video_unavailable',
    });
  });

  test('is failed and refunded when it is private and has no caption', async () => {
    const { user, item } = await processLink(addPost({ error: PRIVATE_POST_ERROR }));
    expect([item.error, await getSaveCount(user)]).toEqual(['post_unavailable', 0]);
  });

  test('is retried on a rate limit before it is saved from the caption', async () => {
    const callCount = ytDlp.listCalls().length;
    const { item } = await processLink(addPost({ error: RATE_LIMIT_ERROR }), 'Miso soup');
    expect(item.processing_notice).toBe('video_unavailable');
    expect(ytDlp.listCalls()).toHaveLength(callCount + 4);
  });

  test('is saved from its own caption when its video is over 60 minutes', async () => {
    const post = addPost({
      caption: 'A talk',
      videoPath: RECIPE_VIDEO_PATH,
      durationSeconds: 3601,
    });
    const { item } = await processLink(post);
    expect(item).toMatchObject({ caption: 'A talk', processing_notice: 'video_too_large' });
  });
});
