import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { GLYPH_MODEL_URL } from '../../src/processing/screenText/glyphModel.js';
import { generateText } from './generateText.js';
import { labelSteps } from './labelSteps.js';
import { pickRandom } from './random.js';
import { renderRow } from './renderRow.js';
import { trainModel, type TrainingRow } from './trainModel.js';

const ROW_COUNT = 7000;
const PHOTO_SIZE = { width: 1024, height: 768 };
const FONT_FAMILIES = (
  'Roboto,Roboto,Roboto Condensed,Inter,DejaVu Sans,DejaVu Serif,DejaVu Sans Mono,Liberation Sans,' +
  'Liberation Serif,Liberation Mono,Liberation Sans Narrow,Open Sans,Noto Sans,Noto Serif,Carlito,' +
  'Comic Neue,Cabin,Quicksand,Fira Code,League Spartan,Karla,URW Bookman'
).split(',');
const FONT_STYLES = ['', 'Bold', 'Bold', 'Medium', 'Heavy', 'Bold Italic'];

const [photoDirectory] = process.argv.slice(2);
if (!photoDirectory) throw new Error('Usage: tsx scripts/glyphModel/main.ts <photo directory>');

// onnxruntime reads the variable when it loads, so the import must follow the assignment.
process.env.ORT_DISABLE_TELEMETRY = '1';
const { loadRowEncoder } = await import('../../src/processing/screenText/rowEncoder.js');
const encodeRow = await loadRowEncoder();

const photos = [];
for (const name of await readdir(photoDirectory, { recursive: true })) {
  if (!name.endsWith('.jpg')) continue;
  const image = sharp(join(photoDirectory, name)).resize(PHOTO_SIZE).removeAlpha();
  photos.push({ ...PHOTO_SIZE, pixels: await image.raw().toBuffer() });
}

const rows: TrainingRow[] = [];
while (rows.length < ROW_COUNT) {
  const text = generateText();
  const font = `${pickRandom(FONT_FAMILIES)}, ${pickRandom(FONT_STYLES)}`;
  const { image, box, glyphs } = await renderRow(text, font, pickRandom(photos));
  const { stepCount, features } = await encodeRow(image, box);
  const toStep = (x: number) => ((x - box.centerX) / box.width + 0.5) * stepCount;
  const extents = glyphs.map(({ classIndex, left, right }) => ({
    classIndex,
    start: toStep(left),
    end: toStep(right),
  }));
  rows.push({ features, classIndexes: labelSteps(stepCount, extents) });
}

await writeFile(GLYPH_MODEL_URL, trainModel(rows).weights);
