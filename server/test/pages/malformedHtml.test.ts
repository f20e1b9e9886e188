import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractHtml } from '../../src/processing/pages/html/extractHtml.js';
import { buildJsonLd, extractPage, PARAGRAPHS } from './support/html.js';

const OPTIONS = { seed: 20_240_503, numRuns: 300 };
const STATUSES = ['content', 'interstitial', 'empty'];

const TAG_NAMES =
  'html head body frameset title h1 p div span a ul ol li table tr td pre br noscript nav button video svg math script form'.split(
    ' ',
  );
const ATTRIBUTES = [
  '',
  'hidden',
  'class="price"',
  'class="cookie-bar"',
  'id="comments"',
  'href="http://["',
  'itemscope itemtype="https://schema.org/Recipe"',
  'itemprop="recipeIngredient __proto__"',
];
const TEXTS = ['Ingredients', '200 g flour', '$5', 'We use cookies.', 'Accept', ' ', ...PARAGRAPHS];

test('any sequence of tags yields a result', () => {
  const tagName = fc.constantFrom(...TAG_NAMES);
  const token = fc.oneof(
    fc.tuple(tagName, fc.constantFrom(...ATTRIBUTES)).map((parts) => `<${parts.join(' ')}>`),
    tagName.map((name) => `</${name}>`),
    fc.constantFrom(...TEXTS),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
      const page = extractHtml({
        bytes: Buffer.from(tokens.join('')),
        url: 'https://blog.example/',
      });
      expect(STATUSES).toContain(page.status);
    }),
    OPTIONS,
  );
});

test('structured data with values of any type yields a result', () => {
  const propertyNames =
    '@id name author image offers price priceCurrency recipeIngredient recipeInstructions itemListElement recipeYield totalTime'.split(
      ' ',
    );
  const { entity } = fc.letrec((tie) => ({
    entity: fc.dictionary(fc.constantFrom(...propertyNames), tie('value'), { maxKeys: 5 }),
    value: fc.oneof({ maxDepth: 2 }, fc.jsonValue({ maxDepth: 1 }), tie('entity')),
  }));
  fc.assert(
    fc.property(fc.constantFrom('Recipe', 'Product', 'Article'), entity, (type, properties) => {
      const page = extractPage(buildJsonLd({ ...properties, '@type': type }), '');
      expect(STATUSES).toContain(page.status);
    }),
    OPTIONS,
  );
});
