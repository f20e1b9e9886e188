import { expect, test } from 'vitest';
import { parseAmount } from '../../src/processing/pages/html/product/amounts.js';
import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  buildJsonLd,
  buildMeta,
  extractFields,
} from './support/html.js';

const TITLE = '<title>Enamel Kettle | Buy online</title>';
const HEADING = '<h1>Enamel Kettle</h1>';

const buildProduct = (properties) =>
  buildJsonLd({ '@type': 'Product', name: 'Enamel Kettle', ...properties });
const extractLines = (head, body = '') =>
  extractFields(TITLE + head, HEADING + body).pageText.split('\n');

test('puts the name, price, brand and description first', () => {
  const head = buildProduct({
    brand: { '@type': 'Brand', name: 'Hob' },
    description: '<p>Holds two litres.</p>',
    offers: { '@type': 'Offer', price: 49.5, priceCurrency: 'EUR' },
  });
  expect(extractFields(TITLE + head, HEADING + ARTICLE_HTML)).toMatchObject({
    title: 'Enamel Kettle',
    categoryHint: 'product',
    pageText: `Enamel Kettle\nPrice: €49.50\nBrand: Hob\n\nHolds two litres.\n\n${ARTICLE_TEXT}`,
  });
});

test.each([
  [
    'a range',
    buildProduct({ offers: { lowPrice: 40, highPrice: 60, priceCurrency: 'USD' } }),
    '$40 – $60',
  ],
  [
    'a price specification',
    buildProduct({ offers: [{ priceSpecification: { price: '1299', priceCurrency: 'JPY' } }] }),
    '¥1,299',
  ],
  [
    'a number with three decimals',
    buildProduct({ offers: { price: 19.999, priceCurrency: 'EUR' } }),
    '€20',
  ],
  [
    'a currency with three decimals',
    buildProduct({ offers: { price: '1.255', priceCurrency: 'KWD' } }),
    'KWD 1.255',
  ],
  [
    'a specification without its own currency',
    buildProduct({ offers: { priceCurrency: 'EUR', priceSpecification: { price: 20 } } }),
    '€20',
  ],
  [
    'the specification that is not crossed out',
    buildProduct({
      offers: {
        priceSpecification: [
          { price: 30, priceType: 'https://schema.org/StrikethroughPrice' },
          { price: 20 },
        ],
      },
    }),
    '20',
  ],
  [
    'a variant',
    buildProduct({ hasVariant: [{ offers: { price: '12.00', priceCurrency: 'GBP' } }] }),
    '£12',
  ],
  [
    'Open Graph tags',
    buildMeta({ 'product:price:amount': '19,90', 'product:price:currency': 'CHF' }),
    'CHF 19.90',
  ],
])('reads the price from %s', (_name, head, price) => {
  expect(extractLines(head).slice(0, 2)).toEqual(['Enamel Kettle', `Price: ${price}`]);
});

test.each([
  ['a crossed-out price', '<p class="price"><del>$60.00</del> $45.00</p>', '$45.00'],
  ['a previous price', '<b class="old-price">60,00 €</b><b class="price">45,00 €</b>', '45,00 €'],
  ['superscript cents', '<p class="price">$45<sup>99</sup></p>', '$45.99'],
  ['a line-through class', '<p class="price"><b class="line-through">$60</b> $45</p>', '$45'],
  [
    'a line-through style',
    '<p class="price"><b style="text-decoration: line-through">$60</b> $45</p>',
    '$45',
  ],
  ['superscript cents after a comma', '<p class="price">45,<sup>99</sup> €</p>', '45,99 €'],
  ['cents in an element of their own', '<p class="price">$45<b class="cents">99</b></p>', '$45.99'],
  ['a dash for no cents', '<p class="price">49,- €</p>', '49,- €'],
  ['an apostrophe between thousands', `<p class="price">CHF 1'299.00</p>`, "CHF 1'299.00"],
  ['a buy button', '<p>1 299 kr</p><button class="add-to-cart">Köp</button>', '1 299 kr'],
])('reads a visible price beside %s', (_name, body, price) => {
  expect(extractLines('', body)[1]).toBe(`Price: ${price}`);
});

test('reads the price of offers that refer to each other', () => {
  const referTo = (id) => Array(1000).fill({ '@id': id });
  const head = buildProduct({
    '@id': 'kettle',
    hasVariant: referTo('kettle'),
    offers: [
      { '@type': 'Offer', '@id': 'offer', price: 49, offers: referTo('offer') },
      ...referTo('offer'),
    ],
  });
  expect(extractLines(head)[1]).toBe('Price: 49');
});

test('ignores the price of a related product', () => {
  const head =
    buildProduct({ name: 'Tea Towel', offers: { price: 5 } }) +
    buildProduct({ offers: { price: 49 } });
  expect(extractLines(head)[1]).toBe('Price: 49');
});

test('states no price for a placeholder of zero', () => {
  expect(extractLines(buildProduct({ offers: { price: 0 } }))).toEqual(['Enamel Kettle']);
});

test.each([
  [
    'an article that advertises a product',
    buildMeta({ 'og:type': 'article' }) + buildProduct({ offers: { price: 49 } }),
    '',
  ],
  [
    'a list of products',
    buildProduct({ offers: { price: 49 } }) + buildProduct({ name: 'Tea Towel' }),
    '',
  ],
  ['a price after prose', '', '<p class="price">$5</p>'],
])('does not treat %s as a product page', (_name, head, trailer) => {
  const fields = extractFields(head, `<h1>Harbour mornings</h1>${ARTICLE_HTML}${trailer}`);
  expect(fields.categoryHint).toBeUndefined();
});

test.each([
  ['1299', 1299],
  ['1,299.50', 1299.5],
  ['1.299,50 €', 1299.5],
  ['1 299', 1299],
  ['24.990', 24990],
  ['67.8400', 67.84],
  ['12.500', 12500],
  ['Free', undefined],
])('parses the amount %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test('reads a declared price with three decimals as a decimal', () => {
  const head = buildProduct({ offers: { price: '12.500', priceCurrency: 'USD' } });
  expect(extractLines(head)[1]).toBe('Price: $12.50');
});
