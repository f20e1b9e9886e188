import { describe, expect, test } from 'vitest';
import { ARTICLE_HTML, ARTICLE_TEXT, buildHtml, buildMeta } from './support/html.js';
import { respondWith, startReaderFixture } from './support/readerFixture.js';

const { routes, readRoute, readBody } = await startReaderFixture();

describe('substitute pages', () => {
  test('a bot challenge is a retryable refusal', async () => {
    await expect(readBody('<title>Just a moment...</title>')).rejects.toMatchObject({
      code: 'fetch_refused',
      isRetryable: true,
    });
  });

  test('a redirect to a login page is a refusal', async () => {
    routes.set('/login', respondWith(buildHtml(buildMeta({ 'og:title': 'Welcome back' }), '')));
    await expect(
      readRoute((response) => response.writeHead(302, { location: '/login' }).end()),
    ).rejects.toHaveProperty('code', 'fetch_refused');
  });

  test('a script-only page without tags has no content', async () => {
    await expect(readBody('<div id="root"></div>')).rejects.toHaveProperty('code', 'no_content');
  });

  test.each([
    ["0; URL='/harbour'", '/harbour'],
    ['0.5;url=/harbour', '/harbour'],
    ["0;url=/fisherman's-wharf", "/fisherman's-wharf"],
  ])('the meta refresh %s is followed', async (refresh, path) => {
    routes.set(path, respondWith(ARTICLE_HTML));
    const content = await readBody(`<meta http-equiv="refresh" content="${refresh}">`);
    expect(content.pageText).toBe(ARTICLE_TEXT);
  });

  test('a meta refresh loop fails', async () => {
    routes.set('/next', respondWith('<meta http-equiv="refresh" content="0;url=/">'));
    await expect(
      readBody('<meta http-equiv="refresh" content="0;url=/next">'),
    ).rejects.toHaveProperty('code', 'fetch_failed');
  });
});

test('rejects with the reason of an abort', async () => {
  const controller = new AbortController();
  await expect(
    readRoute(() => controller.abort(new Error('item deleted')), controller.signal),
  ).rejects.toThrow('item deleted');
});
