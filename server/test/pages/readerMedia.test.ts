import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { ARTICLE_HTML, ARTICLE_TEXT, buildHtml, buildMeta } from './support/html.js';
import { MEGABYTE, respondWith, startReaderFixture } from './support/readerFixture.js';

const MP4_BYTES = Buffer.concat([
  Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isomiso2'),
  Buffer.alloc(2000),
]);
const PNG_BYTES = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

const { routes, readRoute, readBody, getWorkingDirectory } = await startReaderFixture();

describe('cover', () => {
  const html = buildHtml(
    buildMeta({ 'og:image': '/first', 'twitter:image': '/second' }),
    ARTICLE_HTML,
  );

  test('is the first candidate that is an image', async () => {
    routes.set('/first', respondWith('<p>Not found</p>'));
    routes.set('/second', respondWith(PNG_BYTES, 'image/png'));
    const { coverPath } = await readBody(html);
    expect(coverPath.startsWith(getWorkingDirectory())).toBe(true);
    expect(await readFile(coverPath)).toEqual(PNG_BYTES);
  });

  test.each([
    ['fails', (response) => response.writeHead(500).end()],
    ['never arrives', () => {}],
  ])('is omitted when it %s', async (_name, route) => {
    routes.set('/first', route);
    expect(await readBody(html)).toMatchObject({
      kind: 'page',
      pageText: ARTICLE_TEXT,
      coverPath: undefined,
    });
  });
});

test('an image is its own cover and is offered for OCR', async () => {
  const content = await readBody(PNG_BYTES, 'image/png');
  expect(content).toEqual({
    kind: 'page',
    coverPath: content.coverPath,
    imagePaths: [content.coverPath],
  });
  expect(await readFile(content.coverPath)).toEqual(PNG_BYTES);
});

describe('video', () => {
  test.each(['video/mp4', 'application/octet-stream'])(
    'served as %s is downloaded on demand',
    async (contentType) => {
      const content = await readBody(MP4_BYTES, contentType);
      expect(content.kind).toBe('video');
      expect(await readdir(getWorkingDirectory())).toEqual([]);
      expect(await readFile((await content.downloadVideo()).path)).toEqual(MP4_BYTES);
    },
  );

  test('is identified without waiting for its body', async () => {
    expect((await readRoute((response) => response.write(MP4_BYTES))).kind).toBe('video');
  });

  test('leaves no connection open once it is identified', async () => {
    let closeEvent;
    await readRoute((response) => {
      closeEvent = once(response, 'close');
      response.write(MP4_BYTES);
    });
    await expect(closeEvent).resolves.toEqual([]);
  });

  test('over the limit fails on download', async () => {
    const content = await readRoute((response) =>
      response.setHeader('content-length', 501 * MEGABYTE).write(MP4_BYTES),
    );
    await expect(content.downloadVideo()).rejects.toHaveProperty('code', 'too_large');
  });

  test('that is the main content of a page keeps the page title', async () => {
    routes.set('/clip.mp4', respondWith(MP4_BYTES, 'video/mp4'));
    const content = await readBody('<title>Boats</title><video controls src="/clip.mp4"></video>');
    expect(content).toMatchObject({ kind: 'video', title: 'Boats' });
    expect(await readFile((await content.downloadVideo()).path)).toEqual(MP4_BYTES);
  });
});
