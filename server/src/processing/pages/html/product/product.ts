import type { SourcePage } from '../dom/sourcePage.js';
import { toComparisonKey } from '../dom/strings.js';
import {
  getText,
  listEntities,
  listLines,
  listValues,
  type Entity,
} from '../dom/structuredData.js';
import { listHeadings, type Heading } from '../headings.js';
import { isSameName } from '../isSameName.js';
import { formatPrice, parseAmount } from './amounts.js';
import { findVisiblePrice } from './visiblePrice.js';

export interface Product {
  name: string;
  price?: string;
  brand?: string;
  descriptionLines: string[];
}

const PRODUCT_TYPE_PATTERN = /^(Product|ProductGroup|ProductModel|IndividualProduct|Vehicle|Car)$/i;
/** The price that a shop shows crossed out. */
const PREVIOUS_PRICE_TYPE_PATTERN = /(StrikethroughPrice|ListPrice|MSRP|SRP)$/;

/** Returns `entities`, each followed by those in its `property`. References can repeat an entity. */
function addChildren(entities: Entity[], property: string): Entity[] {
  return [...new Set(entities.flatMap((entity) => [entity, ...listEntities(entity[property])]))];
}

function listOffers(products: Entity[]): Entity[] {
  const offers = addChildren(products, 'hasVariant').flatMap(({ offers }) => listEntities(offers));
  return [...addChildren([...new Set(offers)], 'offers'), ...products];
}

/** A JSON number is exact, whereas the separators of a text are ambiguous. */
function readAmount(value: unknown, currency: string | undefined): number | undefined {
  const [amount] = listValues(value);
  return typeof amount === 'number' ? amount : parseAmount(getText(amount), currency);
}

function readPrice(entity: Entity, currency: string | undefined): string {
  const [price, lowPrice, highPrice] = [entity.price, entity.lowPrice, entity.highPrice].map(
    (value) => readAmount(value, currency) || undefined,
  );
  const isRange = !price && highPrice !== lowPrice;
  const amounts = isRange ? [lowPrice, highPrice] : [price ?? lowPrice];
  return amounts.flatMap((amount) => (amount ? formatPrice(amount, currency) : [])).join(' – ');
}

function readOfferPrice(offer: Entity): string | undefined {
  const isPrevious = ({ priceType }: Entity) =>
    PREVIOUS_PRICE_TYPE_PATTERN.test(getText(priceType) ?? '');
  return addChildren([offer], 'priceSpecification')
    .sort((first, second) => Number(isPrevious(first)) - Number(isPrevious(second)))
    .map((entity) => readPrice(entity, getText(entity.priceCurrency ?? offer.priceCurrency)))
    .find(Boolean);
}

function readMetaPrice(page: SourcePage): string | undefined {
  const names = ['product:sale_price', 'product:price', 'og:price'];
  const currency = page.getMetaValue(...names.map((name) => `${name}:currency`));
  const amount = parseAmount(page.getMetaValue(...names.map((name) => `${name}:amount`)), currency);
  return amount ? formatPrice(amount, currency) : undefined;
}

/** Returns the heading that names the product, or else the page's last top-level heading. */
function findHeading(page: SourcePage, names: (string | undefined)[]): Heading | undefined {
  const isNamed = ({ text }: Heading) => names.some((name) => isSameName(text, name));
  const mainHeadings = listHeadings(page, 'h1');
  return (
    mainHeadings.find(isNamed) ?? listHeadings(page, 'h2').find(isNamed) ?? mainHeadings.at(-1)
  );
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
  const offers = listOffers(products);
  // Some shops publish the offer without the product that it belongs to.
  const pageOffers = page.findEntities(/^(Aggregate)?Offer$/);
  if (pageOffers.length === 1 && !page.isDeclaredArticle) offers.push(...pageOffers);
  const pricedOffer = offers.find(readOfferPrice);
  return pricedOffer ? readOfferPrice(pricedOffer) : readMetaPrice(page);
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
    price = findVisiblePrice(heading.element, { isDeclaredProduct });
  }
  const name = chooseName(title, heading?.text, entityName);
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
