import { collapseWhitespace } from '../dom/strings.js';

const DECIMAL_POINT_CURRENCY_PATTERN = /^(USD|GBP|CAD|AUD|NZD|CHF|INR|KWD|BHD|OMR|JOD)$/i;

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

/** Omits the decimals of a whole amount. `currency` is an ISO 4217 code or any other label. */
export function formatPrice(amount: number, currency = ''): string {
  const isCurrencyCode = /^[a-z]{3}$/i.test(currency);
  const text = amount.toLocaleString('en', {
    trailingZeroDisplay: 'stripIfInteger',
    ...(isCurrencyCode
      ? { style: 'currency', currency }
      : { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  });
  return collapseWhitespace(isCurrencyCode ? text : `${text} ${currency}`);
}
