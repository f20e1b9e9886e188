import { describe, expect, test } from 'vitest';
import { extractHtml } from '../../src/processing/pages/html/extractHtml.js';
import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  buildList,
  extractFields,
  PARAGRAPHS,
  PARAGRAPHS_HTML,
} from './support/html.js';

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

  test('is read from inside a heading that lacks its end tag', () => {
    const body = `<h1>Harbour${PARAGRAPHS_HTML.repeat(2)}`;
    expect(extractFields('<title>Harbour</title>', body).pageText).toBe(
      `${ARTICLE_TEXT}\n\n${ARTICLE_TEXT}`,
    );
  });

  test('omits the title and the dateline', () => {
    const body = `<article><p>Harbour mornings</p><p>Updated 10:01, May 3, 2024</p>${PARAGRAPHS_HTML}</article>`;
    expect(extractFields('<title>Harbour mornings</title>', body).pageText).toBe(ARTICLE_TEXT);
  });

  test.each([
    ['a heading in its own case', '<h2>Getting there</h2><p>Walk.</p>', 'Getting there\n\nWalk.'],
    ['bullets', buildList('ul', ['Boots', 'A torch']), '- Boots\n- A torch'],
    ['numbers', '<ol start="3"><li>Park</li><li>Walk</li></ol>', '3. Park\n4. Walk'],
    ['a countdown', '<ol reversed><li>Bergen</li><li>Hull</li></ol>', '2. Bergen\n1. Hull'],
    [
      'an item with its own number',
      '<ol><li value="7">Park</li><li>Walk</li></ol>',
      '7. Park\n8. Walk',
    ],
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
    [
      'an empty cell',
      '<table><tr><th>Boat<th>May<th>June</tr><tr><td>Tern<td><td>sails</tr></table>',
      'Boat | May | June\nTern | | sails',
    ],
    ['a mixed number', '<p>Walk 1<sup>1</sup>/<sub>2</sub> miles.</p>', 'Walk 1 1/2 miles.'],
    ['an exponent', '<p>It holds 10<sup>6</sup> litres.</p>', 'It holds 10⁶ litres.'],
    [
      'a formula once',
      '<p>So <math><mi>x</mi><annotation>x</annotation></math> is 2.</p>',
      'So x is 2.',
    ],
    [
      'a collapsed section',
      '<h3><button>Is it cold?</button></h3><p hidden="until-found">Yes.</p>',
      'Is it cold?\n\nYes.',
    ],
    [
      'highlighted code',
      '<pre><span class="comment"># tide</span>\n<span>x</span><span>1</span></pre>',
      '# tide\nx1',
    ],
    ['a quoted data URI', '<p>Use data:;base64,AAAA here.</p>', 'Use data:;base64,AAAA here.'],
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

describe('markup that resembles a script or a comment', () => {
  test.each([
    ['a tag in an attribute', '<meta name="description" content="How a <script> loads">'],
    ['a comment opener in an attribute', "<meta name='description' content='Open with <!--'>"],
    ['a tag in the title', '<title>The <style> element</title>'],
    ['a tag in a text area', '<textarea><script></textarea>'],
    ['a self-closed script', '<script src="app.js"/>'],
  ])('%s does not hide the article', (_name, head) => {
    expect(extractFields(head, ARTICLE_HTML).pageText).toBe(ARTICLE_TEXT);
  });
});

describe('wrapper', () => {
  test.each(['hidden', 'style="visibility: hidden"', 'aria-hidden="true"'])(
    'with %s is read when the page shows nothing else',
    (attribute) => {
      const body = `<p>Loading…</p><div ${attribute}>${ARTICLE_HTML}</div>`;
      expect(extractFields('', body).pageText).toBe(ARTICLE_TEXT);
    },
  );

  test('that is hidden beside an article is omitted, however long', () => {
    const terms = '<p>These terms, as amended, bind you, your heirs and your guests.</p>'.repeat(
      200,
    );
    expect(extractFields('', `${ARTICLE_HTML}<div hidden>${terms}</div>`).pageText).toBe(
      ARTICLE_TEXT,
    );
  });

  test('of hidden data is not content', () => {
    const body = `<p>Open daily.</p><div hidden>${JSON.stringify(PARAGRAPHS)}</div>`;
    expect(extractFields('', body).pageText).toBe('Open daily.');
  });

  test('that is named after a widget keeps text that has no paragraph tags', () => {
    const body = `<div class="has-share-bar"><h1>Harbour</h1>${PARAGRAPHS.join('<br><br>')}</div>`;
    expect(extractFields('', body).pageText).toBe(ARTICLE_TEXT);
  });
});
