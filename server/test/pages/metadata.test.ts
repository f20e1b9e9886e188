import { describe, expect, test } from 'vitest';
import {
  ARTICLE_HTML,
  buildJsonLd,
  buildMeta,
  extractFields,
  extractPage,
} from './support/html.js';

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

test('reads the author from a Dublin Core tag', () => {
  const head = '<meta name="DC.creator" content="Travel desk">';
  expect(extractFields(head, ARTICLE_HTML).author).toBe('Travel desk');
});
