import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { ARTICLE_HTML, ARTICLE_TEXT } from './support/html.js';
import { buildInflatingPdf } from './support/pdf.js';
import { MEGABYTE, startReaderFixture } from './support/readerFixture.js';

const { readRoute, readBody } = await startReaderFixture();

describe('oversized input', () => {
  const buildDataUriPage = (size) =>
    `<img src="data:image/png;base64,${'A'.repeat(size)}">${ARTICLE_HTML}`;

  test.each([
    ['a 30 MB data URI', (response) => response.end(buildDataUriPage(30 * MEGABYTE))],
    [
      'a compression bomb',
      (response) =>
        response
          .setHeader('content-encoding', 'gzip')
          .end(Buffer.concat(Array(1000).fill(gzipSync(' '.repeat(MEGABYTE))))),
    ],
    [
      'a body that never ends',
      (response) => {
        const writeChunk = () => response.write('<p>soup</p>'.repeat(10_000));
        response.on('drain', writeChunk);
        writeChunk();
      },
    ],
  ])('%s fails without retries', async (_name, route) => {
    await expect(readRoute(route)).rejects.toMatchObject({ code: 'too_large', isRetryable: false });
  });

  test.each([
    ['a 15 MB data URI', () => buildDataUriPage(15 * MEGABYTE)],
    ['a 15 MB script', () => `<script>${'a<b;'.repeat(3.75 * MEGABYTE)}</script>${ARTICLE_HTML}`],
    ['400,000 class names', () => `<div class="${'a '.repeat(400_000)}">${ARTICLE_HTML}`],
    [
      '3 MB of malformed JSON-LD',
      () =>
        `<script type="application/ld+json">{"text":"${'Say "hi" now. '.repeat(220_000)}"}</script>${ARTICLE_HTML}`,
    ],
    ['1,000 nested elements', () => '<div>'.repeat(1000) + ARTICLE_HTML],
    ['100,000 nested elements', () => ARTICLE_HTML + '<div>'.repeat(100_000)],
  ])('an article with %s is read', async (_name, buildPage) => {
    expect((await readBody(buildPage())).pageText).toBe(ARTICLE_TEXT);
  });

  test('a PDF that inflates past the memory limit fails, and the next page is read', async () => {
    await expect(readBody(buildInflatingPdf(), 'application/pdf')).rejects.toHaveProperty(
      'code',
      'too_large',
    );
    expect((await readBody(ARTICLE_HTML)).pageText).toBe(ARTICLE_TEXT);
  });

  test('text beneath 100,000 nested elements fails without retries', async () => {
    await expect(readBody('<div>'.repeat(100_000) + ARTICLE_HTML)).rejects.toMatchObject({
      code: 'too_large',
      isRetryable: false,
    });
  });

  test.each([
    ['text/plain', ''],
    ['text/html', '<p>'],
  ])('%s is capped at 60,000 characters without splitting one', async (contentType, prefix) => {
    const text = 'a'.repeat(59_997);
    expect((await readBody(`${prefix}${text}👩‍🍳 soup`, contentType)).pageText).toBe(text);
  });
});
