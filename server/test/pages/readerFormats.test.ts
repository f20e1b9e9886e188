import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { ARTICLE_HTML, ARTICLE_TEXT, buildHtml } from './support/html.js';
import { buildPdf } from './support/pdf.js';
import { startReaderFixture } from './support/readerFixture.js';

const { readBody } = await startReaderFixture();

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
    [
      'UTF-16 text of a generic type',
      Buffer.from('\ufeffKürbis', 'utf16le'),
      'application/octet-stream',
    ],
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

  test.each([
    ['no Content-Type', buildHtml('', ARTICLE_HTML), ''],
    ['a byte order mark and a generic type', `\ufeff${ARTICLE_HTML}`, 'application/octet-stream'],
    ['a control character near its start', `<!-- \x03 -->${ARTICLE_HTML}`, 'text/html'],
  ])('HTML with %s is parsed', async (_name, body, contentType) => {
    expect((await readBody(body, contentType)).pageText).toBe(ARTICLE_TEXT);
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
