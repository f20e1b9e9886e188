import { findVisiblePrice, formatPrice, parseAmount } from './price.js';
import type { SourcePage } from './sourcePage.js';
import { getText, isEntity, listLines, listValues, type Entity } from './structuredData.js';
import { readLines, toComparisonKey } from './textBlocks.js';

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
    parseAmount(getText(value)),
  );
  const isRange = !price && highPrice !== lowPrice;
  const amounts = isRange ? [lowPrice, highPrice] : [price ?? lowPrice];
  return amounts.flatMap((amount) => (amount ? formatPrice(amount, currency) : [])).join(' – ');
}

function readMetaPrice(page: SourcePage): string | undefined {
  const names = ['product:sale_price', 'product:price', 'og:price'];
  const amount = parseAmount(page.getMetaValue(...names.map((name) => `${name}:amount`)));
  const currency = page.getMetaValue(...names.map((name) => `${name}:currency`));
  return amount ? formatPrice(amount, currency) : undefined;
}

/** Returns the product that the page is about, as opposed to one that it lists or mentions. */
export function readProduct(page: SourcePage, title: string | undefined): Product | undefined {
  const allProducts = page.findEntities(PRODUCT_TYPE_PATTERN);
  const namedProducts = allProducts.filter((entity) => isSameName(getText(entity.name), title));
  const isOnlyProduct = allProducts.length === 1 && !page.isDeclaredArticle;
  const products = isOnlyProduct ? allProducts : namedProducts;
  const entityName = products.map((entity) => getText(entity.name)).find(Boolean);

  const heading = [...page.document.querySelectorAll('h1, h2')].find((element) =>
    [title, entityName].some((name) => isSameName(readLines(element).join(' '), name)),
  );
  const isProductType = page.openGraphType.includes('product');
  const looseOffers = page.findEntities(/^(Aggregate)?Offer$/);
  const offers = products.flatMap(listOffers);
  if (looseOffers.length === 1 && !page.isDeclaredArticle) offers.push(...looseOffers);
  const mayShowPrice = isProductType || products.length > 0 || !page.isDeclaredArticle;
  const price =
    offers.map(readOfferPrice).find(Boolean) ??
    readMetaPrice(page) ??
    (heading && mayShowPrice ? findVisiblePrice(heading) : undefined);

  const name = entityName ?? title;
  const isProductPage = price || isProductType || (products.length > 0 && !page.isDeclaredArticle);
  if (!name || !isProductPage) return undefined;
  return {
    name,
    price,
    brand: getText(products[0]?.brand),
    descriptionLines: listLines(listValues(products[0]?.description)[0]),
  };
}

export function renderProduct({ name, price, brand, descriptionLines }: Product): string {
  const facts = [name, price && `Price: ${price}`, brand && `Brand: ${brand}`].filter(Boolean);
  return [facts.join('\n'), ...descriptionLines].join('\n\n');
}
