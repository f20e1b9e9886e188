import sharp from 'sharp';
import workerpool from 'workerpool';
import { lowerPriority } from '../video/mediaPriority.js';
import { composePhotoText, composeVideoText } from './composeText.js';
import { recognizeWithQuantity } from './quantities.js';
import type { RgbImage } from './rgbImage.js';
import { isInside, type TextBox, type TextRow } from './textBox.js';
import { loadTextDetector } from './textDetector.js';
import { loadTextRecognizer } from './textRecognizer.js';

/** Bounds the time that a frame full of tiny text can take. The tallest rows are read. */
const MAX_BOX_COUNT = 150;

lowerPriority();
sharp.cache(false);
sharp.concurrency(1);
const detectText = await loadTextDetector();
const recognizeText = await loadTextRecognizer();

async function readBoxes(input: { image: RgbImage; boxes: TextBox[] }): Promise<TextRow[]> {
  const rows: TextRow[] = [];
  for (const box of input.boxes) {
    const row = await recognizeWithQuantity(recognizeText, input.image, box);
    if (row) rows.push(row);
  }
  // An extended box may have taken in a quantity that was also detected by itself.
  return rows.filter(({ box }) => !rows.some((other) => isInside(box, other.box)));
}

async function readImage(input: { image: RgbImage; detectionPixels: number }): Promise<TextRow[]> {
  const boxes = await detectText(input.image, input.detectionPixels);
  boxes.sort((first, second) => second.height - first.height);
  return readBoxes({ image: input.image, boxes: boxes.slice(0, MAX_BOX_COUNT) });
}

const tasks = { readImage, readBoxes, composeVideoText, composePhotoText };
export type ScreenTextTasks = typeof tasks;

workerpool.worker(tasks);
