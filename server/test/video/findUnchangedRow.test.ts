import sharp from 'sharp';
import { expect, test } from 'vitest';
import { findUnchangedRow } from '../../src/processing/screenText/findUnchangedRow.js';

const SIZE = { width: 400, height: 60 };
const BOX = { centerX: 200, centerY: 30, width: 380, height: 44, angle: 0 };

async function renderImage(text, { background = '#204060', color = 'white' } = {}) {
  const svg = `<svg width="${SIZE.width}" height="${SIZE.height}">
    <rect width="100%" height="100%" fill="${background}" />
    <text x="20" y="42" font-family="Liberation Mono" font-size="32" fill="${color}">${text}</text>
  </svg>`;
  return { ...SIZE, pixels: await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer() };
}

async function createReading(text, { minConfidence = 0.99, ...style } = {}) {
  return { image: await renderImage(text, style), rows: [{ text, box: BOX, minConfidence }] };
}

test('returns a row whose background has changed', async () => {
  const previous = await createReading('Hold for 30 s');
  const image = await renderImage('Hold for 30 s', { background: '#506030' });
  expect(findUnchangedRow(previous, image, BOX)).toBe(previous.rows[0]);
});

test.each([
  ['one digit', 'Hold for 30 s', 'Hold for 80 s', {}],
  ['a decimal point', 'Lift 1 5 kg', 'Lift 1.5 kg', {}],
  ['one digit of faint text', 'Hold for 30 s', 'Hold for 80 s', { color: '#406080' }],
])('returns no row after a change of %s', async (_name, previousText, text, style) => {
  const previous = await createReading(previousText, style);
  expect(findUnchangedRow(previous, await renderImage(text, style), BOX)).toBeUndefined();
});

test('returns no row that was read without certainty', async () => {
  const previous = await createReading('Hold for 30 s', { minConfidence: 0.6 });
  expect(findUnchangedRow(previous, previous.image, BOX)).toBeUndefined();
});

test('returns no row for a box that has grown', async () => {
  const previous = await createReading('Hold for 30 s');
  expect(findUnchangedRow(previous, previous.image, { ...BOX, width: 460 })).toBeUndefined();
});
