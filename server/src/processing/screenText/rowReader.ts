import { findUnchangedRow, type ImageReading } from './findUnchangedRow.js';
import { recognizeWithQuantity } from './quantities.js';
import type { RgbImage } from './rgbImage.js';
import { isInside, type TextBox, type TextRow } from './textBox.js';
import { loadTextDetector } from './textDetector.js';
import { loadTextRecognizer } from './textRecognizer.js';

/** Bounds the time that an image full of tiny text can take. The tallest rows are read. */
const MAX_BOX_COUNT = 150;

export interface RowReader {
  /**
   * Finds rows in a copy of `image` with about `detectionPixels`, and reads them at full size.
   * A row that has not changed since the `previous` frame is not read again.
   */
  readImage(image: RgbImage, detectionPixels: number, previous?: ImageReading): Promise<TextRow[]>;
  /** Leaves out a box that holds no legible text. */
  readBoxes(image: RgbImage, boxes: TextBox[]): Promise<TextRow[]>;
}

export async function loadRowReader(): Promise<RowReader> {
  const detectText = await loadTextDetector();
  const recognizeText = await loadTextRecognizer();

  async function readBoxes(
    image: RgbImage,
    boxes: TextBox[],
    previous?: ImageReading,
  ): Promise<TextRow[]> {
    const rows: TextRow[] = [];
    for (const box of boxes) {
      const unchangedRow = previous && findUnchangedRow(previous, image, box);
      const row = unchangedRow ?? (await recognizeWithQuantity(recognizeText, image, box));
      if (row) rows.push(row);
    }
    // An extended box may have taken in a quantity that was also detected by itself.
    return rows.filter(({ box }) => !rows.some((other) => isInside(box, other.box)));
  }

  async function readImage(
    image: RgbImage,
    detectionPixels: number,
    previous?: ImageReading,
  ): Promise<TextRow[]> {
    const boxes = await detectText(image, detectionPixels);
    boxes.sort((first, second) => second.height - first.height);
    return readBoxes(image, boxes.slice(0, MAX_BOX_COUNT), previous);
  }

  return { readImage, readBoxes };
}
