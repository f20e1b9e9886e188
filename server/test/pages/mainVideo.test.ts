import { expect, test } from 'vitest';
import { ARTICLE_HTML, buildMeta, extractPage } from './support/html.js';

const player = '<video controls><source src="/clip.mp4" type="video/mp4"></video>';
const videoUrl = 'https://blog.example/clip.mp4';

test('is a player with a short description', () => {
  expect(extractPage('', `${player}<p>Boats at dawn.</p>`).videoUrl).toBe(videoUrl);
});

test('is the file that a video page declares, whatever its text', () => {
  const head = buildMeta({ 'og:type': 'video.other', 'og:video': videoUrl });
  expect(extractPage(head, ARTICLE_HTML + ARTICLE_HTML).videoUrl).toBe(videoUrl);
});

test.each([
  ['a clip in an article', buildMeta({ 'og:type': 'article' }), player + ARTICLE_HTML],
  ['a background loop', '', '<video autoplay muted loop src="/bg.mp4"></video><p>Welcome.</p>'],
  ['a playlist', '', '<video controls src="/live.m3u8"></video><p>Live.</p>'],
  [
    'a player page',
    buildMeta({ 'og:type': 'video.other', 'og:video': '/embed/1' }),
    '<p>Boats.</p>',
  ],
])('is not %s', (_name, head, body) => {
  const page = extractPage(head, body);
  expect(page.status).toBe('content');
  expect(page.videoUrl).toBeUndefined();
});
