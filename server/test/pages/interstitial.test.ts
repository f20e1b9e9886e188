import { describe, expect, test } from 'vitest';
import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  buildJsonLd,
  buildMeta,
  extractFields,
  extractPage,
  PARAGRAPHS_HTML,
} from './support/html.js';

const buildTitle = (title) => `<title>${title}</title>`;
const OPEN_GRAPH = buildMeta({ 'og:title': 'Harbour mornings', 'og:description': 'Boats.' });

describe('consent notice', () => {
  const NOTICE =
    '<p>We use cookies to improve your experience, measure traffic and personalise advertising.</p><button>Accept all</button>';
  const notices = [
    ['in a named banner', `<div id="cookie-banner">${NOTICE}</div>`],
    ['in a dialog', `<div role="dialog">${NOTICE}</div>`],
    ['in an unnamed element', `<div>${NOTICE}</div>`],
    [
      'of several paragraphs',
      `<div><h2>Your choices</h2>${NOTICE}<p>Our 214 partners may process personal data such as your address, device and browsing history.</p><p>You can withdraw consent at any time from the link at the bottom of each page of this site.</p></div>`,
    ],
    [
      'in German',
      '<div><p>Wir verwenden Cookies, um Inhalte und Anzeigen zu personalisieren.</p></div>',
    ],
  ];

  test.each(notices)('%s is not content', (_name, notice) => {
    expect(extractPage(buildTitle('Coast Post'), notice)).toEqual({
      status: 'interstitial',
      type: 'consent',
    });
  });

  test.each(notices)('%s is omitted above an article', (_name, notice) => {
    expect(extractFields('', notice + ARTICLE_HTML).pageText).toBe(ARTICLE_TEXT);
  });

  test('does not take with it the wrapper that is named after it', () => {
    const body = `<div class="has-cookie-bar"><div class="cookie-bar">${NOTICE}</div>${PARAGRAPHS_HTML}</div>`;
    expect(extractFields('', body).pageText).toBe(ARTICLE_TEXT);
  });

  test('is not inferred from 5,000 accept buttons that share a parent', () => {
    const rows = '<p>An invitation to the harbour.</p><button>Accept</button>'.repeat(5000);
    expect(extractPage('', `<div>${rows}</div>`).status).toBe('content');
  });

  test('with a title of its own is not stored as metadata', () => {
    const head =
      buildTitle('Before you continue') + buildMeta({ 'og:title': 'Before you continue' });
    expect(extractPage(head, NOTICE).type).toBe('consent');
  });

  test.each([
    'These cookies keep for a week in a tin.',
    'Allow cookies to cool on the tray. We store the cookies in a jar.',
  ])('is not inferred from the baking text "%s"', (text) => {
    const body = `<div class="cookie-recipe"><p>${text}</p></div>`;
    expect(extractFields(buildTitle('Oat cookies'), body).pageText).toBe(text);
  });
});

describe('bot challenge', () => {
  test.each([
    ['its title', 'Just a moment...', ''],
    [
      'a title with a vendor',
      'Attention Required! | Cloudflare',
      '<p>Sorry, you have been blocked.</p>',
    ],
    ['its prompt', 'blog.example', '<p>Please verify you are a human to continue.</p>'],
    ['its widget', 'blog.example', '<div id="px-captcha"></div>'],
  ])('is identified by %s', (_name, title, body) => {
    expect(extractPage(buildTitle(title), body)).toEqual({
      status: 'interstitial',
      type: 'challenge',
    });
  });

  test.each([
    ['Just a moment with my grandmother', '<p>She poured the tea.</p>'],
    ['Access denied', ARTICLE_HTML.repeat(3)],
  ])('is not an article titled "%s"', (title, body) => {
    expect(extractFields(buildTitle(title), body).title).toBe(title);
  });
});

describe('login page', () => {
  const FORM = '<form><label>Password <input type="password"></label></form>';

  test.each([
    ['its title', buildTitle('Login • Photos') + OPEN_GRAPH, '', undefined],
    ['its path', OPEN_GRAPH, '', 'https://blog.example/accounts/login/?next=/p/1'],
    ['its form', buildTitle('Welcome back'), FORM, undefined],
  ])('is identified by %s', (_name, head, body, url) => {
    expect(extractPage(head, body, url)).toEqual({ status: 'interstitial', type: 'login' });
  });

  test('is not an article with a login form', () => {
    expect(extractFields(buildTitle('Harbour mornings'), FORM + ARTICLE_HTML).pageText).toBe(
      ARTICLE_TEXT,
    );
  });
});

describe('script-only page', () => {
  const shells = [
    '<div id="root"></div>',
    '<noscript>You need to enable JavaScript to run this app.</noscript><div id="root"></div>',
    '<div id="root">Loading…</div>',
    '<header><a href="/">Home</a> <a href="/about">About</a></header><div id="root"></div>',
  ];

  test.each(shells)('%s with Open Graph tags is metadata only', (body) => {
    expect(extractFields(OPEN_GRAPH, body)).toMatchObject({
      title: 'Harbour mornings',
      description: 'Boats.',
      pageText: '',
      notice: 'metadata_only',
    });
  });

  test.each(shells)('%s without them is empty', (body) => {
    expect(extractPage(buildTitle('App'), body)).toEqual({ status: 'empty' });
  });

  test('that shows only its name is metadata only', () => {
    const fields = extractFields(buildTitle('Coast Post') + OPEN_GRAPH, '<h1>Coast Post</h1>');
    expect(fields.notice).toBe('metadata_only');
  });

  test('is read from its structured article body', () => {
    const head = buildJsonLd({ '@type': 'Article', articleBody: ARTICLE_TEXT });
    expect(extractFields(head, '<div id="root"></div>').pageText).toBe(ARTICLE_TEXT);
  });

  test('is read from its noscript version', () => {
    expect(extractFields('', `<noscript>${ARTICLE_HTML}</noscript>`).pageText).toBe(ARTICLE_TEXT);
  });
});
