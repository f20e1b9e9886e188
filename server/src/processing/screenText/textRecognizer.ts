import { correctText } from './correctText.js';
import { UNKNOWN_GLYPH } from './glyphClasses.js';
import { GlyphModel } from './glyphModel.js';
import { mayContainSymbol, restoreGlyphs } from './restoreGlyphs.js';
import type { RgbImage } from './rgbImage.js';
import { loadRowEncoder } from './rowEncoder.js';
import { computeMean } from './statistics.js';
import type { TextBox, TextRow } from './textBox.js';

const MIN_CONFIDENCE = 0.8;
/** A row that may hold a fraction or a currency sign is also read at these crop heights. */
const SYMBOL_HEIGHT_SCALES = [0.85, 1.15];

/** Returns undefined when the box holds no legible Latin text. */
export type RecognizeText = (image: RgbImage, box: TextBox) => Promise<TextRow | undefined>;

export async function loadTextRecognizer(): Promise<RecognizeText> {
  const encodeRow = await loadRowEncoder();
  const glyphModel = await GlyphModel.load();

  async function readCharacters(image: RgbImage, box: TextBox) {
    const { characters, features } = await encodeRow(image, box);
    const steps = glyphModel.classifySteps(features);
    if (!mayContainSymbol(steps)) return restoreGlyphs(characters, steps);

    const variants = [steps];
    for (const heightScale of SYMBOL_HEIGHT_SCALES) {
      variants.push(glyphModel.classifySteps((await encodeRow(image, box, heightScale)).features));
    }
    const meanSteps = steps.map((probabilities, step) =>
      probabilities.map((_value, index) =>
        computeMean(variants.map((variant) => variant[step]?.[index] ?? 0)),
      ),
    );
    return restoreGlyphs(characters, meanSteps);
  }

  return async (image, box) => {
    const characters = await readCharacters(image, box);
    const probabilities = characters
      .filter(({ character }) => character !== ' ' && character !== UNKNOWN_GLYPH)
      .map(({ probability }) => probability);
    const confidence = computeMean(probabilities);
    if (probabilities.length === 0 || confidence < MIN_CONFIDENCE) return undefined;

    const text = correctText(characters.map(({ character }) => character).join(''));
    const minConfidence = text.includes(UNKNOWN_GLYPH) ? 0 : Math.min(...probabilities);
    return { box, text, confidence, minConfidence, firstConfidence: probabilities[0] ?? 0 };
  };
}
