import type { SourcePage } from '../dom/sourcePage.js';
import { toComparisonKey } from '../dom/strings.js';
import { getText, isEntity, listLines, listValues, type Entity } from '../dom/structuredData.js';
import { readLines } from '../dom/textBlocks.js';
import { findVisiblePrice, formatPrice, parseAmount } from './price.js';

export interface Product {
  name: string;
  price?: string;
  brand?: string;
  descriptionLines: string[];
}

const PRODUCT_TYPE_PATTERN = /^(Product|ProductGroup|ProductModel|IndividualProduct|Vehicle|Car)$/i;
const MIN_SHARED_WORD_RATIO = 0.6;

const listWords = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** True when most words of the shorter name are in the longer one. */
function isSameName(first = '', second = ''): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  const words = listWords(shorter);
  const longerKey = toComparisonKey(longer);
  const sharedCount = words.filter((word) => longerKey.includes(toComparisonKey(word))).length;
  return sharedCount > 0 && sharedCount >= words.length * MIN_SHARED_WORD_RATIO;
}

const listEntities = (value: unknown) => listValues(value).filter(isEntity);

function listOffers(product: Entity): Entity[] {
  return [product, ...listEntities(product.hasVariant)]
    .flatMap((variant) => listEntities(variant.offers))
    .flatMap((offer) => [offer, ...listEntities(offer.offers)])
    .flatMap((offer) => [offer, ...listEntities(offer.priceSpecification)])
    .concat(product);
}

function readOfferPrice(offer: Entity): string | undefined {
  const currency = getText(offer.priceCurrency);
  const [price, lowPrice, highPrice] = [offer.price, offer.lowPrice, offer.highPrice].map((value) =>
    parseAmount(getText(value), currency),
  );
  const isRange = !price && highPrice !== lowPrice;
  const amounts = isRange ? [lowPrice, highPrice] : [price ?? lowPrice];
  return amounts.flatMap((amount) => (amount ? formatPrice(amount, currency) : [])).join(' – ');
}

function readMetaPrice(page: SourcePage): string | undefined {
  const names = ['product:sale_price', 'product:price', 'og:price'];
  const currency = page.getMetaValue(...names.map((name) => `${name}:currency`));
  const amount = parseAmount(page.getMetaValue(...names.map((name) => `${name}:amount`)), currency);
  return amount ? formatPrice(amount, currency) : undefined;
}

/** Returns the heading that names the product, or else the page's last top-level heading. */
function findHeading(page: SourcePage, names: (string | undefined)[]): Element | undefined {
  const mainHeadings = [...page.document.querySelectorAll('h1')];
  const namedHeading = [...mainHeadings, ...page.document.querySelectorAll('h2')].find((heading) =>
    names.some((name) => isSameName(readLines(heading).join(' '), name)),
  );
  return namedHeading ?? mainHeadings.at(-1);
}

/** Titles add slogans, headings add labels, and entity names omit brands; two that agree win. */
function chooseName(title = '', heading = '', entityName = ''): string {
  const contains = (outer: string, inner: string) =>
    inner !== '' && toComparisonKey(outer).includes(toComparisonKey(inner));
  if (contains(heading, title) && (contains(title, heading) || contains(title, entityName))) {
    return title;
  }
  if (contains(entityName, heading)) return entityName;
  return !entityName || isSameName(heading, entityName) ? heading || title : entityName;
}

function findProductEntities(page: SourcePage, title: string | undefined): Entity[] {
  const entities = page.findEntities(PRODUCT_TYPE_PATTERN);
  if (entities.length === 1 && !page.isDeclaredArticle) return entities;
  return entities.filter((entity) => isSameName(getText(entity.name), title));
}

function readDeclaredPrice(page: SourcePage, products: Entity[]): string | undefined {
  const offers = products.flatMap(listOffers);
  // Some shops publish the offer without the product that it belongs to.
  const pageOffers = page.findEntities(/^(Aggregate)?Offer$/);
  if (pageOffers.length === 1 && !page.isDeclaredArticle) offers.push(...pageOffers);
  return offers.map(readOfferPrice).find(Boolean) ?? readMetaPrice(page);
}

/** Returns the product that the page is about, as opposed to one that it lists or mentions. */
export function readProduct(page: SourcePage, title: string | undefined): Product | undefined {
  const products = findProductEntities(page, title);
  const entityName = products.map((entity) => getText(entity.name)).find(Boolean);
  const heading = findHeading(page, [title, entityName]);
  const isDeclaredProduct =
    page.openGraphType.includes('product') || (products.length > 0 && !page.isDeclaredArticle);

  let price = readDeclaredPrice(page, products);
  if (!price && heading && (isDeclaredProduct || !page.isDeclaredArticle)) {
    price = findVisiblePrice(heading, { isDeclaredProduct });
  }
  const name = chooseName(title, heading && readLines(heading).join(' '), entityName);
  if (!name || !(price || isDeclaredProduct)) return undefined;
  return {
    name,
    price,
    brand: getText(products[0]?.brand),
    descriptionLines: listLines(listValues(products[0]?.description)[0]),
  };
}

export function renderProduct({ name, price, brand, descriptionLines }: Product): string {
  const facts = [name, price && `Price: ${price}`, brand && `Brand: ${brand}`].filter(Boolean);
  return [facts.join('\n'), ...descriptionLines.filter((line) => line !== name)].join('\n\n');
}
