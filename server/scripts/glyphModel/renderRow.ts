import sharp from 'sharp';
import {
  DIACRITICS,
  GLYPH_CLASSES,
  UNKNOWN_GLYPH,
} from '../../src/processing/screenText/glyphClasses.js';
import { toSharp, type RgbImage, type Size } from '../../src/processing/screenText/rgbImage.js';
import type { TextBox } from '../../src/processing/screenText/textBox.js';
import { cropBox } from '../../src/processing/screenText/cropBox.js';
import { RARE_SYMBOLS } from './generateText.js';
import { getRandomInteger, getRandomNumber, pickRandom } from './random.js';

type Color = number[];

interface RenderedRow {
  image: RgbImage;
  /** A box like the detector's, with random error. */
  box: TextBox;
  glyphs: { classIndex: number; left: number; right: number }[];
}

/** Labelled glyphs are drawn in multiples of this red value, which gives their position. */
const LABEL_COLOR_STEP = 32;
const MAX_LABEL_COUNT = 7;

const pickColor = (min: number, max: number): Color =>
  [0, 1, 2].map(() => getRandomInteger(min, max));

function getClassIndex(character: string): number {
  if (RARE_SYMBOLS.includes(character)) return GLYPH_CLASSES.indexOf(UNKNOWN_GLYPH);
  const diacritic = DIACRITICS.find((mark) => character.normalize('NFD').includes(mark));
  return Math.max(0, GLYPH_CLASSES.indexOf(diacritic ?? character));
}

/** Draws `text` as an overlay on a part of `photo`, with the artefacts of compressed video. */
export async function renderRow(text: string, font: string, photo: RgbImage): Promise<RenderedRow> {
  const fontSize = Math.round(getRandomNumber(4.5, 8) ** 2);
  const { size, coverage, glyphs } = await renderCoverage(text, font, fontSize);
  const image = cropBox(photo, pickPhotoArea(photo), size);
  await paintText(image, coverage, fontSize);

  const compressed = await toSharp(image)
    .blur(getRandomNumber(0.3, 0.9))
    .jpeg({ quality: getRandomInteger(20, 85) })
    .toBuffer();
  const box = {
    centerX: size.width / 2 + fontSize * getRandomNumber(-0.15, 0.15),
    centerY: size.height / 2 + fontSize * getRandomNumber(-0.12, 0.12),
    width: size.width - fontSize * getRandomNumber(0.6, 1.7),
    height: fontSize * getRandomNumber(1, 1.8),
    angle: getRandomNumber(-0.012, 0.012),
  };
  return { image: { ...size, pixels: await sharp(compressed).raw().toBuffer() }, box, glyphs };
}

function pickPhotoArea(photo: RgbImage): TextBox {
  const width = photo.width * getRandomNumber(0.2, 0.7);
  const centerY = photo.height * getRandomNumber(0.15, 0.85);
  return {
    centerX: photo.width / 2,
    centerY,
    width,
    height: width / 4,
    angle: getRandomNumber(0, 6),
  };
}

async function renderCoverage(text: string, font: string, fontSize: number) {
  const glyphs: RenderedRow['glyphs'] = [];
  const markup = [...text].map((character) => {
    const classIndex = getClassIndex(character);
    if (classIndex === 0 || glyphs.length === MAX_LABEL_COUNT)
      return `&#${character.charCodeAt(0)};`;
    const red = glyphs.push({ classIndex, left: Infinity, right: 0 }) * LABEL_COLOR_STEP;
    return `<span foreground="#${red.toString(16)}0000">${character}</span>`;
  });
  const { data, info } = await sharp({
    text: { text: markup.join(''), font: `${font} ${fontSize}`, rgba: true },
  })
    .extend({
      top: fontSize,
      bottom: fontSize,
      left: fontSize,
      right: fontSize,
      background: '#0000',
    })
    .raw()
    .toBuffer({ resolveWithObject: true });

  const size: Size = { width: info.width, height: info.height };
  const coverage = new Uint8Array(size.width * size.height).map(
    (_zero, index) => data[index * 4 + 3] ?? 0,
  );
  coverage.forEach((alpha, index) => {
    const glyph = glyphs[Math.round((data[index * 4] ?? 0) / LABEL_COLOR_STEP) - 1];
    if (!glyph || alpha < 96) return;
    glyph.left = Math.min(glyph.left, index % size.width);
    glyph.right = Math.max(glyph.right, (index % size.width) + 1);
  });
  return { size, coverage, glyphs: glyphs.filter(({ right }) => right > 0) };
}

async function paintText(image: RgbImage, coverage: Uint8Array, fontSize: number) {
  const { width, height, pixels } = image;
  const blendColor = (color: Color, getAlpha: (index: number) => number) => {
    for (let index = 0; index < coverage.length; index++) {
      const alpha = Math.min(1, getAlpha(index));
      color.forEach((value, channel) => {
        const offset = index * 3 + channel;
        pixels[offset] = (pixels[offset] ?? 0) * (1 - alpha) + value * alpha;
      });
    }
  };
  const light = pickRandom([[255, 255, 255], [255, 255, 255], [255, 230, 40], pickColor(190, 255)]);
  const dark = pickRandom([[0, 0, 0], pickColor(0, 70)]);
  const blurred = await sharp(coverage, { raw: { width, height, channels: 1 } })
    .blur(Math.max(0.5, fontSize * getRandomNumber(0.01, 0.06)))
    .extractChannel(0)
    .raw()
    .toBuffer();

  const style = pickRandom(['outline', 'shadow', 'lightBox', 'colorBox']);
  if (style === 'outline') {
    blendColor(dark, (index) => (blurred[index] ?? 0) / 25);
  } else if (style === 'shadow') {
    const shadowOffset = getRandomInteger(1, 3) * (width + 1);
    const opacity = getRandomNumber(0.6, 1.3);
    blendColor(dark, (index) => (opacity * (blurred[index - shadowOffset] ?? 0)) / 255);
  } else {
    const inset = fontSize * getRandomNumber(0.6, 0.9);
    const isInside = (position: number, length: number) =>
      position > inset && position < length - inset;
    const boxColor =
      style === 'lightBox' ? light : pickRandom([dark, [230, 50, 60], pickColor(0, 170)]);
    blendColor(boxColor, (index) =>
      Number(isInside(index % width, width) && isInside(index / width, height)),
    );
  }
  blendColor(style === 'lightBox' ? dark : light, (index) => (coverage[index] ?? 0) / 255);
}
