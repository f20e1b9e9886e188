import { getNameWords } from '../dom/nameWords.js';
import { collapseWhitespace, endsSentence } from '../dom/strings.js';
import { isElement } from '../dom/inlineText.js';
import { parseAmount } from './amounts.js';

/** A price further from the product's heading than this belongs to another product. */
const MAX_HEADING_DISTANCE = 400;
const MAX_PRICE_LABEL_LENGTH = 60;
const MIN_PROSE_LENGTH = 400;

const CURRENCY_CODES = Intl.supportedValuesOf('currency').join('|');
const CURRENCY = `(?:[A-Z]{0,2}\\p{Sc}|(?<!\\p{L})(?:${CURRENCY_CODES}|[kK][rn]|Rs|zł|Kč|Ft|lei|TL|руб|грн|лв)(?!\\p{L})\\.?|[円元원])`;
const AMOUNT = "(?:\\d{1,3}(?: \\d{3})+|\\d+)(?:[.,’']\\d+)*(?:[.,][-–])?";
const PRICE_PATTERN = new RegExp(`${CURRENCY} ?${AMOUNT}|${AMOUNT} ?${CURRENCY}`, 'u');
const PRICE_NAME_PATTERN = /price|preis|prix|precio|prezzo|preco|prijs/;
const CENTS_NAME_PATTERN = /\b(cents?|decimals?|fraction)\b/;
const BUY_NAME_PATTERN = /\b(add ?(to)? ?(cart|basket|bag)|buy ?(btn|button|box|now))\b/;
const OTHER_PRICE_NAME_PATTERN =
  /\b((price)?old(price)?|was|before|compare|strike\w*|line through|rrp|msrp|original|previous|saving|save|shipping|delivery|related|minicart)\b/;

function isOtherPrice(element: Element): boolean {
  return (
    /^(del|s|strike)$/.test(element.localName) ||
    element.hasAttribute('hidden') ||
    element.getAttribute('style')?.includes('line-through') ||
    OTHER_PRICE_NAME_PATTERN.test(getNameWords(element))
  );
}

/** True for two digits that only their style separates from the digits before them. */
function isUnseparatedCents(element: Element): boolean {
  return (
    /^\d\d$/.test(element.textContent) &&
    /\d$/.test(element.previousSibling?.textContent ?? '') &&
    (element.localName === 'sup' || CENTS_NAME_PATTERN.test(getNameWords(element)))
  );
}

/** Returns the text of `node` without its crossed-out prices, and with a point before its cents. */
function readCurrentText(node: Node): string {
  if (!isElement(node)) return node.textContent ?? '';
  if (isOtherPrice(node)) return ' ';
  if (isUnseparatedCents(node)) return `.${node.textContent}`;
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
  const priceElement = [...namedElements, ...otherElements].find(readPriceLabel);
  return priceElement && readPriceLabel(priceElement);
}
