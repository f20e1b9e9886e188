import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createFetchPolicy } from '../../src/processing/download/fetchPolicy.js';
import { createHttpClient } from '../../src/processing/download/httpClient.js';
import { createPageReader } from '../../src/processing/pages/pageReader.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  buildHtml,
  buildInflatingPdf,
  buildMeta,
  buildPdf,
} from './support.js';

const MEGABYTE = 1024 * 1024;
const MP4_BYTES = Buffer.concat([
  Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isomiso2'),
  Buffer.alloc(2000),
]);
const PNG_BYTES = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

let routes;
let workingDirectory;
const server = await startLoopbackServer((request, response) =>
  (routes[request.url] ?? (() => response.writeHead(404).end()))(response),
);
const reader = createPageReader(
  createHttpClient(createFetchPolicy({ allowedOrigins: [server.origin] })),
);

beforeEach(async () => {
  routes = {};
  workingDirectory = await mkdtemp(join(tmpdir(), 'page-reader-'));
});
afterEach(() => rm(workingDirectory, { recursive: true }));
afterAll(() => Promise.all([reader.close(), server.close()]));

const respondWith =
  (body, contentType = 'text/html') =>
  (response) =>
    response.writeHead(200, contentType ? { 'content-type': contentType } : {}).end(body);

function readRoute(route, signal = new AbortController().signal) {
  routes['/'] = route;
  return reader.readPage(`${server.origin}/`, { workingDirectory, signal });
}

const readBody = (body, contentType) => readRoute(respondWith(body, contentType));

describe('cover', () => {
  const html = buildHtml(
    buildMeta({ 'og:image': '/first', 'twitter:image': '/second' }),
    ARTICLE_HTML,
  );

  test('is the first candidate that is an image', async () => {
    routes['/first'] = respondWith('<p>Not found</p>');
    routes['/second'] = respondWith(PNG_BYTES, 'image/png');
    const { coverPath } = await readBody(html);
    expect(coverPath.startsWith(workingDirectory)).toBe(true);
    expect(await readFile(coverPath)).toEqual(PNG_BYTES);
  });

  test.each([
    ['fails', (response) => response.writeHead(500).end()],
    ['never arrives', () => {}],
  ])('is omitted when it %s', async (_name, route) => {
    routes['/first'] = route;
    expect(await readBody(html)).toMatchObject({
      kind: 'page',
      pageText: ARTICLE_TEXT,
      coverPath: undefined,
    });
  });
});

describe('charset', () => {
  const html = '<p>Kürbis</p>';
  const toLatin1 = (text) => Buffer.from(text, 'latin1');

  test.each([
    ['ISO-8859-1 in a meta tag', toLatin1(`<meta charset="iso-8859-1">${html}`), 'text/html'],
    ['ISO-8859-1 in the header', toLatin1(html), 'text/html; charset="ISO-8859-1"'],
    ['undeclared ISO-8859-1', toLatin1(html), 'text/html'],
    ['undeclared UTF-8', html, 'text/html'],
    [
      'a header that overrides a stale tag',
      `<meta charset="windows-1251">${html}`,
      'text/html;charset=utf-8',
    ],
    ['an unknown label', html, 'text/html; charset=bogus'],
    ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${html}`, 'utf16le'), 'text/html'],
    ['plain text in ISO-8859-1', toLatin1('Kürbis'), 'text/plain'],
  ])('decodes %s', async (_name, body, contentType) => {
    expect((await readBody(body, contentType)).pageText).toBe('Kürbis');
  });
});

describe('NUL', () => {
  test('is removed from a page and its title', async () => {
    const content = await readBody('<title>a\0 soup</title><p>lemon\0 pasta</p>');
    expect(content).toMatchObject({ title: 'a soup', pageText: 'lemon pasta' });
  });

  test('is removed from plain text', async () => {
    expect((await readBody('lemon\0 pasta', 'text/plain')).pageText).toBe('lemon pasta');
  });
});

describe('PDF', () => {
  const lines = [
    [700, 'The harbour wakes before dawn, when the first boats'],
    [686, 'return with the catch.'],
    [650, 'The ferry arrives at noon.'],
  ];

  test.each(['Application/PDF; charset=utf-8', 'application/octet-stream', 'text/html'])(
    'served as %s yields its paragraphs',
    async (contentType) => {
      expect(await readBody(buildPdf(lines, 'Harbour guide'), contentType)).toMatchObject({
        kind: 'page',
        title: 'Harbour guide',
        pageText:
          'The harbour wakes before dawn, when the first boats return with the catch.\n\nThe ferry arrives at noon.',
      });
    },
  );

  test('has no title when its editor generated one', async () => {
    const content = await readBody(
      buildPdf(lines, 'Microsoft Word - final2.doc'),
      'application/pdf',
    );
    expect(content.title).toBeUndefined();
  });

  test.each([
    ['without text', buildPdf([]), 'no_content'],
    ['that is corrupt', '%PDF-1.4 \x01\x02', 'unreadable_media'],
  ])('%s fails', async (_name, body, code) => {
    await expect(readBody(body, 'application/pdf')).rejects.toHaveProperty('code', code);
  });
});

describe('other formats', () => {
  test('plain text is unwrapped, and keeps its lists and angle brackets', async () => {
    const text =
      'The harbour wakes before dawn, when the first boats\r\nreturn.\r\n\r\n- <b> boots\r\n- a torch';
    expect((await readBody(text, 'text/plain')).pageText).toBe(
      'The harbour wakes before dawn, when the first boats return.\n\n- <b> boots\n- a torch',
    );
  });

  test('HTML without a Content-Type is parsed', async () => {
    expect((await readBody(buildHtml('', ARTICLE_HTML), '')).pageText).toBe(ARTICLE_TEXT);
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

  test.each([
    ['an archive', gzipSync('soup'), 'application/gzip'],
    ['binary data declared as text', Buffer.from([1, 2, 3, 0, 200]), 'text/plain'],
    ['binary data declared as HTML', Buffer.from([1, 2, 3, 4, 5, 0, 200]), 'text/html'],
    ['a playlist', '#EXTM3U', 'application/vnd.apple.mpegurl'],
  ])('%s is unsupported', async (_name, body, contentType) => {
    await expect(readBody(body, contentType)).rejects.toMatchObject({
      code: 'unsupported_type',
      isRetryable: false,
    });
  });
});

describe('video', () => {
  test.each(['video/mp4', 'application/octet-stream'])(
    'served as %s is downloaded on demand',
    async (contentType) => {
      const content = await readBody(MP4_BYTES, contentType);
      expect(content.kind).toBe('video');
      expect(await readdir(workingDirectory)).toEqual([]);
      expect(await readFile((await content.downloadVideo()).path)).toEqual(MP4_BYTES);
    },
  );

  test('is identified without waiting for its body, and its connection is closed', async () => {
    let closeEvent;
    const content = await readRoute((response) => {
      closeEvent = once(response, 'close');
      response.write(MP4_BYTES);
    });
    expect(content.kind).toBe('video');
    await closeEvent;
  });

  test('over the limit fails on download', async () => {
    const content = await readRoute((response) =>
      response.setHeader('content-length', 501 * MEGABYTE).write(MP4_BYTES),
    );
    await expect(content.downloadVideo()).rejects.toHaveProperty('code', 'too_large');
  });

  test('that is the main content of a page keeps the page title', async () => {
    routes['/clip.mp4'] = respondWith(MP4_BYTES, 'video/mp4');
    const content = await readBody('<title>Boats</title><video controls src="/clip.mp4"></video>');
    expect(content).toMatchObject({ kind: 'video', title: 'Boats' });
    expect(await readFile((await content.downloadVideo()).path)).toEqual(MP4_BYTES);
  });
});

describe('substitute pages', () => {
  test('a bot challenge is a retryable refusal', async () => {
    await expect(readBody('<title>Just a moment...</title>')).rejects.toMatchObject({
      code: 'fetch_refused',
      isRetryable: true,
    });
  });

  test('a redirect to a login page is a refusal', async () => {
    routes['/login'] = respondWith(buildHtml(buildMeta({ 'og:title': 'Welcome back' }), ''));
    await expect(
      readRoute((response) => response.writeHead(302, { location: '/login' }).end()),
    ).rejects.toHaveProperty('code', 'fetch_refused');
  });

  test('a script-only page without tags has no content', async () => {
    await expect(readBody('<div id="root"></div>')).rejects.toHaveProperty('code', 'no_content');
  });

  test('a meta refresh is followed', async () => {
    routes['/harbour'] = respondWith(ARTICLE_HTML);
    const content = await readBody('<meta http-equiv="refresh" content="0; URL=\'/harbour\'">');
    expect(content.pageText).toBe(ARTICLE_TEXT);
  });

  test('a meta refresh loop fails', async () => {
    routes['/next'] = respondWith('<meta http-equiv="refresh" content="0;url=/">');
    await expect(
      readBody('<meta http-equiv="refresh" content="0;url=/next">'),
    ).rejects.toHaveProperty('code', 'fetch_failed');
  });
});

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

test('rejects with the reason of an abort', async () => {
  const controller = new AbortController();
  await expect(
    readRoute(() => controller.abort(new Error('item deleted')), controller.signal),
  ).rejects.toThrow('item deleted');
});
