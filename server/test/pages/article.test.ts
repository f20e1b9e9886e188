import { describe, expect, test } from 'vitest';
import { extractHtml } from '../../src/processing/pages/html/extractHtml.js';
import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  buildJsonLd,
  buildList,
  buildMeta,
  extractFields,
  extractPage,
  PARAGRAPHS_HTML,
} from './support.js';

/** Returns what `html` adds to the text when it follows an article's paragraphs. */
const renderAfterArticle = (html) =>
  extractFields('', `<article>${PARAGRAPHS_HTML}${html}</article>`)
    .pageText.replace(ARTICLE_TEXT, '')
    .trim();

describe('text', () => {
  test('is the article without the page around it', () => {
    const body = `<nav><a href="/">Home</a></nav>${ARTICLE_HTML}<footer>Copyright</footer>`;
    expect(extractFields('', body).pageText).toBe(ARTICLE_TEXT);
  });

  test('is read from a document without html and body tags', () => {
    const page = extractHtml({ bytes: Buffer.from(PARAGRAPHS_HTML), url: 'https://blog.example/' });
    expect(page.fields.pageText).toBe(ARTICLE_TEXT);
  });

  test('omits the title and the dateline', () => {
    const body = `<article><p>Harbour mornings</p><p>Updated 10:01, May 3, 2024</p>${PARAGRAPHS_HTML}</article>`;
    expect(extractFields('<title>Harbour mornings</title>', body).pageText).toBe(ARTICLE_TEXT);
  });

  test.each([
    ['a heading in its own case', '<h2>Getting there</h2><p>Walk.</p>', 'Getting there\n\nWalk.'],
    ['bullets', buildList('ul', ['Boots', 'A torch']), '- Boots\n- A torch'],
    ['numbers', '<ol start="3"><li>Park</li><li>Walk</li></ol>', '3. Park\n4. Walk'],
    ['a nested list', '<ol><li>Pack<ul><li>Boots</li></ul></li></ol>', '1. Pack\n  - Boots'],
    [
      'a link without its URL',
      '<p>Take the <a href="/ferry">ferry</a> home.</p>',
      'Take the ferry home.',
    ],
    ['a line break', '<p>Salt air,<br>cold hands.</p>', 'Salt air,\ncold hands.'],
    [
      'table rows',
      '<table><tr><th>Day</th><th>Hour</th></tr><tr><td>Monday</td><td>5</td></tr></table>',
      'Day | Hour\nMonday | 5',
    ],
    ['indented code', '<pre>if (tide)\n  sail();</pre>', 'if (tide)\n  sail();'],
    [
      'a section whose id resembles a widget',
      '<section id="sharing-a-boat"><p>Split the fuel.</p></section>',
      'Split the fuel.',
    ],
  ])('renders %s', (_name, html, expected) => {
    expect(renderAfterArticle(html)).toBe(expected);
  });

  test.each([
    ['a caption', '<figure><img src="a.jpg"><figcaption>The quay at dawn.</figcaption></figure>'],
    ['a hidden element', '<p style="display: none">A tooltip about the quay.</p>'],
    ['a script and a style', '<script>const a = "<p>b</p>";</script><style>p { top: 0 }</style>'],
    ['a cross-link', '<p>Read more: <a href="/b">Ten ports</a></p>'],
    ['a promotion', '<p>Sign up for <a href="/n">the weekly mail</a> from our editors today.</p>'],
    [
      'trailing links',
      `<h3>Elsewhere</h3>${buildList('ul', ['<a href="/b">Ten ports to see</a>'])}`,
    ],
  ])('omits %s', (_name, html) => {
    expect(renderAfterArticle(html)).toBe('');
  });

  test('omits comments that are longer than the article', () => {
    const comments = '<p>Thanks, we went in May, loved it, and will go again next year.</p>'.repeat(
      40,
    );
    const body = `${ARTICLE_HTML}<div id="comments" class="main-column">${comments}</div>`;
    expect(extractFields('', body).pageText).toBe(ARTICLE_TEXT);
  });

  test('keeps a long list of links that is the content', () => {
    const links = Array.from(
      { length: 40 },
      (_, index) => `<a href="/${index}">Harbour guide ${index}</a>`,
    );
    const body = `<main><p>Guides that we like.</p>${buildList('ul', links)}</main>`;
    expect(extractFields('', body).pageText).toContain('- Harbour guide 39');
  });
});

describe('title', () => {
  test.each([
    ['a declared site name', 'Harbour mornings | The Coast Post', { 'og:site_name': 'Coast Post' }],
    ['a leading site name', 'Coast Post – Harbour mornings', { 'og:site_name': 'Coast Post' }],
    ['the host name', 'Harbour mornings - blog.example', {}],
    [
      'a generic Open Graph title',
      'Harbour mornings',
      { 'og:title': 'Coast Post', 'og:site_name': 'Coast Post' },
    ],
  ])('omits %s', (_name, title, tags) => {
    const head = `<title>${title}</title>${buildMeta(tags)}`;
    expect(extractFields(head, ARTICLE_HTML).title).toBe('Harbour mornings');
  });

  test('omits a suffix that the heading lacks', () => {
    const fields = extractFields(
      '<title>Harbour mornings · Travel · CP</title>',
      `<h1>Harbour mornings</h1>${ARTICLE_HTML}`,
    );
    expect(fields.title).toBe('Harbour mornings');
  });

  test('keeps a dash that is part of it', () => {
    const title = 'Lemon pasta – a weeknight dinner';
    expect(extractFields(`<title>${title}</title>`, ARTICLE_HTML).title).toBe(title);
  });
});

test('decodes a twice-escaped description', () => {
  const head = buildMeta({ 'og:description': 'Fish &amp;amp; chips' });
  expect(extractFields(head, ARTICLE_HTML).description).toBe('Fish & chips');
});

test('resolves an author that JSON-LD names by reference', () => {
  const head = buildJsonLd({
    '@graph': [
      { '@type': 'NewsArticle', author: { '@id': '#desk' } },
      { '@type': 'Organization', '@id': '#desk', name: 'Travel desk' },
    ],
  });
  expect(extractFields(head, ARTICLE_HTML).author).toBe('Travel desk');
});

test('lists only http covers, as absolute URLs', () => {
  const head = buildMeta({ 'og:image': 'data:image/png,a', 'twitter:image': '../quay.jpg' });
  expect(extractPage(head, ARTICLE_HTML).coverUrls).toEqual(['https://blog.example/quay.jpg']);
});

describe('main video', () => {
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
});
