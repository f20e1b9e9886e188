import { getRandomInteger, getRandomNumber, pickRandom } from './random.js';

const FRACTIONS = [...'½½½¼¼¼¾¾¾⅓⅓⅓⅔⅔⅔⅛⅛'];
/** These train the class UNKNOWN_GLYPH. */
export const RARE_SYMBOLS = [...'⅜⅝⅞⅕⅖⅗⅘⅙⅚₹₩₺₽₱'];
const UNITS = 'cup cups tsp tbsp lb oz inch c. kg L of mile hour g ml x min'.split(' ');
const WORDS = (
  'the and with Easy Extra Effect Fresh Left Cook Chill Keep Yes Very zest jam quick fluffy fill ' +
  'little milk onion water butter salt egg mix bake Add Stir Pour Step Only was for per each ' +
  "night ticket reps hold Don't it's glue wall view tour Big Night Day Wait Use Ready Great"
).split(' ');
const ACCENTED_WORDS = (
  'jalapeño piña Señor crème brûlée sauté purée café pâté façade Curaçao Kürbis Köln Käse São ' +
  'limão Málaga país jamón Perú crêpe côte voilà maïs açaí Belém près España über où château'
).split(' ');
const PUNCTUATION = [...'!?.,:*"\'#@&+=~()-•%/'];

const generateNumber = () => String(getRandomInteger(0, pickRandom([9, 9, 40, 99, 450])));
const generateDigit = () => String(getRandomInteger(1, 8));
const generateLetters = () =>
  String.fromCharCode(...Array.from({ length: 4 }, () => getRandomInteger(97, 122)));

/** Glyphs that the model must find, and ordinary text that resembles them. */
const TOKEN_GENERATORS: [weight: number, generate: () => string][] = [
  [6, () => `${pickRandom(FRACTIONS)} ${pickRandom(UNITS)}`],
  [3, () => `${generateDigit()}${pickRandom(['', ' '])}${pickRandom(FRACTIONS)}`],
  [1, () => `${pickRandom(FRACTIONS)}${pickRandom([...UNITS, '-', '"', ')', ','])}`],
  [2, () => `${pickRandom(RARE_SYMBOLS)}${pickRandom([' cup', generateNumber()])}`],
  [3, () => `${pickRandom([...'€£'])}${generateNumber()}${pickRandom(['', '', '.99', '.50'])}`],
  [1, () => `${generateNumber()}${pickRandom(['€', ' €', '£'])}`],
  [1, () => `${generateNumber()}°${pickRandom(['C', 'F', ''])}`],
  [4, () => pickRandom(ACCENTED_WORDS)],
  [2, () => `${generateDigit()}/${generateDigit()}`],
  [1, () => `${generateNumber()}%`],
  [2, () => `${pickRandom([...'$$¥EfLC#'])}${generateNumber()}`],
  [3, () => `${generateNumber()}${pickRandom([' ', ' ', '', '. '])}${pickRandom(UNITS)}`],
  [2, () => `${pickRandom(WORDS)}${pickRandom(PUNCTUATION)}`],
  [1, () => `${pickRandom(PUNCTUATION)}${generateLetters()}`],
  [7, () => pickRandom(WORDS)],
];
const WEIGHTED_GENERATORS = TOKEN_GENERATORS.flatMap(([weight, generate]) =>
  Array.from({ length: weight }, () => generate),
);

export function generateText(): string {
  const tokens = Array.from({ length: getRandomInteger(2, 3) }, () =>
    pickRandom(WEIGHTED_GENERATORS)(),
  );
  return getRandomNumber() < 0.2 ? tokens.join(' ').toUpperCase() : tokens.join(' ');
}
