import { UNKNOWN_GLYPH } from './glyphClasses.js';
import type { RgbImage } from './rgbImage.js';
import { CERTAIN_CONFIDENCE, type TextBox, type TextRow } from './textBox.js';
import type { RecognizeText } from './textRecognizer.js';
import { toComparisonKey } from './textSimilarity.js';

/** Units that are commonly measured in fractions. */
export const UNIT_PATTERN = String.raw`(?:cups?|tsp|tbsp|teaspoons?|tablespoons?|lbs?|oz|inch(?:es)?)\b`;
const MAY_FOLLOW_QUANTITY = new RegExp(String.raw`^(?:\p{No}|\[|${UNIT_PATTERN})`, 'iu');
/** "cup of tea" needs no quantity, but "cup flour" has lost one. */
const STARTS_WITH_BARE_UNIT = new RegExp(String.raw`^${UNIT_PATTERN} (?!of\b)`, 'u');
const QUANTITY = /^(?:[\p{N}/. ]|\[\?\])+/u;
/** The room for a whole number and a fraction, in box heights. */
const QUANTITY_WIDTH = 1.5;

/**
 * The detector often misses a lone digit or fraction at the start of a row. When a row may have
 * lost one, it is read again with a box that reaches further to the left.
 */
export async function recognizeWithQuantity(
  recognizeText: RecognizeText,
  image: RgbImage,
  box: TextBox,
): Promise<TextRow | undefined> {
  const row = await recognizeText(image, box);
  if (!row || !MAY_FOLLOW_QUANTITY.test(row.text)) return row;

  const extension = QUANTITY_WIDTH * box.height;
  const extendedRow = await recognizeText(image, {
    ...box,
    centerX: box.centerX - (extension / 2) * Math.cos(box.angle),
    centerY: box.centerY - (extension / 2) * Math.sin(box.angle),
    width: box.width + extension,
  });
  const extendedQuantity = getLeadingQuantity(extendedRow?.text ?? '');
  const quantity = getLeadingQuantity(row.text);
  const hasGained =
    extendedQuantity.length > quantity.length && extendedQuantity.endsWith(quantity);
  if (!extendedRow || !hasGained) return row;
  // The extension may also have read a line in the background as a digit.
  const isCertain = extendedRow.firstConfidence >= CERTAIN_CONFIDENCE;
  return isCertain
    ? extendedRow
    : { ...row, text: `${UNKNOWN_GLYPH} ${row.text}`, minConfidence: 0 };
}

export function markMissingQuantity(line: string): string {
  return STARTS_WITH_BARE_UNIT.test(line) ? `${UNKNOWN_GLYPH} ${line}` : line;
}

function getLeadingQuantity(text: string): string {
  return toComparisonKey(QUANTITY.exec(text)?.[0] ?? '');
}
