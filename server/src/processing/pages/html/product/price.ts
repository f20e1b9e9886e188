import { getNameWords } from '../dom/nameWords.js';
import { collapseWhitespace, endsSentence } from '../dom/strings.js';
import { isElement } from '../dom/textBlocks.js';

/** A price further from the product's heading than this belongs to another product. */
const MAX_HEADING_DISTANCE = 400;
const MAX_PRICE_LABEL_LENGTH = 60;
const MIN_PROSE_LENGTH = 400;

const CURRENCY_CODES = Intl.supportedValuesOf('currency').join('|');
const CURRENCY = `(?:[A-Z]{0,2}\\p{Sc}|(?<!\\p{L})(?:${CURRENCY_CODES}|[kK][rn]|Rs|zł|Kč|Ft|lei|TL|руб|грн|лв)(?!\\p{L})\\.?|[円元원])`;
const AMOUNT = '(?:\\d{1,3}(?: \\d{3})+|\\d+)(?:[.,’]\\d+)*';
const PRICE_PATTERN = new RegExp(`${CURRENCY} ?${AMOUNT}|${AMOUNT} ?${CURRENCY}`, 'u');
const DECIMAL_POINT_CURRENCY_PATTERN = /^(USD|GBP|CAD|AUD|NZD|CHF|INR|KWD|BHD|OMR|JOD)$/i;
const PRICE_NAME_PATTERN = /price|preis|prix|precio|prezzo|preco|prijs/;
const BUY_NAME_PATTERN = /\b(add ?(to)? ?(cart|basket|bag)|buy ?(btn|button|box|now))\b/;
const OTHER_PRICE_NAME_PATTERN =
  /\b((price)?old(price)?|was|before|compare|strike\w*|rrp|msrp|original|previous|saving|save|shipping|delivery|related|minicart)\b/;

/**
 * Reads "1,299.00", "1.299,00" and "1299". "12.500" is ambiguous: its point groups thousands
 * unless `currency` is written with a decimal point.
 */
export function parseAmount(text: string | undefined, currency = ''): number | undefined {
  const digits = /\d[\d.,’' ]*/.exec(text ?? '')?.[0].replace(/[’' ]|[.,]\s*$/g, '');
  if (!digits) return undefined;
  const hasDecimalPoint =
    DECIMAL_POINT_CURRENCY_PATTERN.test(currency) || /^(0|\d{4,})\./.test(digits);
  if (hasDecimalPoint && /^\d+\.\d+$/.test(digits)) return Number(digits) || undefined;
  const [, integerPart = digits, fractionPart = ''] =
    /^(.*)[.,](\d{1,2}|\d{4,})$/.exec(digits) ?? [];
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) || undefined;
}

export function formatPrice(amount: number, currency: string | undefined): string {
  const fractionDigitCount = Number.isInteger(amount) ? 0 : 2;
  const options = {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  };
  if (currency && /^[a-z]{3}$/i.test(currency)) {
    return collapseWhitespace(
      amount.toLocaleString('en', { ...options, style: 'currency', currency }),
    );
  }
  return `${amount.toLocaleString('en', options)} ${currency ?? ''}`.trim();
}

function isOtherPrice(element: Element): boolean {
  return (
    /^(del|s|strike)$/.test(element.localName) ||
    element.hasAttribute('hidden') ||
    OTHER_PRICE_NAME_PATTERN.test(getNameWords(element))
  );
}

/** Returns the text of `node` without its crossed-out prices, with superscript cents as decimals. */
function readCurrentText(node: Node): string {
  if (!isElement(node)) return node.textContent ?? '';
  if (isOtherPrice(node)) return ' ';
  if (node.localName === 'sup' && /^\d\d$/.test(node.textContent)) return `.${node.textContent}`;
  return [...node.childNodes].map(readCurrentText).join('');
}

function readPriceLabel(element: Element): string | undefined {
  if (collapseWhitespace(element.textContent).length > MAX_PRICE_LABEL_LENGTH) return undefined;
  const price = PRICE_PATTERN.exec(collapseWhitespace(readCurrentText(element)))?.[0];
  return parseAmount(price) ? price : undefined;
}

/** Returns the elements that follow `heading`, without those inside another price. */
function listNearbyElements(heading: Element): Element[] {
  const elements = [...heading.ownerDocument.body.querySelectorAll('*')];
  const startIndex = elements.indexOf(heading);
  let skippedElement: Element | undefined;
  return elements.slice(startIndex, startIndex + MAX_HEADING_DISTANCE).filter((element) => {
    if (!skippedElement?.contains(element) && isOtherPrice(element)) skippedElement = element;
    return !skippedElement?.contains(element);
  });
}

/** Returns the index of the paragraph at which `elements` amount to prose, or -1. */
function findProseIndex(elements: Element[]): number {
  let length = 0;
  return elements.findIndex((element) => {
    const text = element.localName === 'p' ? collapseWhitespace(element.textContent) : '';
    if (endsSentence(text)) length += text.length;
    return length > MIN_PROSE_LENGTH;
  });
}

/**
 * Returns the first current price after `heading`, in the page's own notation. On a page with no
 * other sign of a shop, only an element named as a price and placed before any prose counts.
 */
export function findVisiblePrice(
  heading: Element,
  { isDeclaredProduct }: { isDeclaredProduct: boolean },
): string | undefined {
  const elements = listNearbyElements(heading);
  const isShop =
    isDeclaredProduct || elements.some((element) => BUY_NAME_PATTERN.test(getNameWords(element)));
  const proseIndex = findProseIndex(elements);
  const namedElements = elements
    .slice(0, isDeclaredProduct || proseIndex < 0 ? undefined : proseIndex)
    .filter((element) => PRICE_NAME_PATTERN.test(getNameWords(element)));
  const otherElements = isShop && (isDeclaredProduct || proseIndex < 0) ? elements : [];
  return [...namedElements, ...otherElements].map(readPriceLabel).find(Boolean);
}
