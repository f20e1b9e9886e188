import { cropBox } from './cropBox.js';
import { computeLuma, type RgbImage } from './rgbImage.js';
import { measureRange } from './statistics.js';
import { CERTAIN_CONFIDENCE, isSamePosition, type TextBox, type TextRow } from './textBox.js';

/** The detector's box of one row varies by this much between frames, in box heights. */
const MAX_WIDTH_DIFFERENCE = 0.5;
/** High enough to resolve a decimal point. */
const COMPARISON_HEIGHT = 24;
/**
 * A glyph that changes moves some pixel by most of the row's contrast. A background that moves
 * behind the text often stays below this share of it.
 */
const MAX_CHANGE_SHARE = 0.35;

export interface ImageReading {
  image: RgbImage;
  rows: TextRow[];
}

/** Returns the row of `previous` that `image` still shows in `box`, if it was read with certainty. */
export function findUnchangedRow(
  previous: ImageReading,
  image: RgbImage,
  box: TextBox,
): TextRow | undefined {
  return previous.rows.find(
    (row) =>
      row.minConfidence >= CERTAIN_CONFIDENCE &&
      isSamePosition(row.box, box) &&
      Math.abs(row.box.width - box.width) <= MAX_WIDTH_DIFFERENCE * box.height &&
      hasSameGlyphs(previous.image, image, row.box),
  );
}

function hasSameGlyphs(firstImage: RgbImage, secondImage: RgbImage, box: TextBox): boolean {
  const width = Math.ceil((box.width / box.height) * COMPARISON_HEIGHT);
  const size = { width, height: COMPARISON_HEIGHT };
  const first = computeLuma(cropBox(firstImage, box, size));
  const second = computeLuma(cropBox(secondImage, box, size));
  const maxChange = MAX_CHANGE_SHARE * measureRange(first).length;
  return first.every((luma, index) => Math.abs(luma - (second[index] ?? 0)) <= maxChange);
}
