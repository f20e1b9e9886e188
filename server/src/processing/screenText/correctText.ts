import { UNKNOWN_GLYPH } from './glyphClasses.js';
import { UNIT_PATTERN } from './quantities.js';

const BEFORE_UNIT = `(?= ?${UNIT_PATTERN})`;

/** Each rule repairs a confusion between glyphs that look alike, or a space that the model drops. */
const CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  [/\s+/g, ' '],
  // The edge of a box or a speck next to the text
  [/^ ?[[|](?!.*\])| [.,|] ?$/g, ''],
  [/^ | $/g, ''],
  // "1.Boil", "Step1:Boil" and "salt,pepper"
  [/^(\d{1,2}[.)])(?=\p{L})/u, '$1 '],
  [/^(step) ?(\d+) ?([:.]) ?(?=\S)/i, '$1 $2$3 '],
  [/(\p{L}[,:])(?=\p{L})/gu, '$1 '],
  // "2lemons", "Add½cup" and "Only£5"
  [/(?<=(?:^| )\d+)(?=\p{Ll}{5})/gu, ' '],
  [/(?<=\p{No}|\[\?\])(?=\p{L})|(?<=\p{L})(?=[\p{No}€£]|\[\?\])/gu, ' '],
  // "2 Ib", "2 1b" and "250 mI"
  [/(?<=[\p{N}\]] )1b(s?)\b/gu, 'lb$1'],
  [/(?<=\p{No})1b(s?)\b/gu, ' lb$1'],
  [/(?<=[\p{N}\]] ?)[I|]b(s?)\b/gu, 'lb$1'],
  [/(?<=\p{N} ?)m[I|](?!\w)/gu, 'ml'],
  // "3×20": people type and search for the letter.
  [/(?<=\d) ?× ?(?=\d)/g, ' x '],
  [/×/g, 'x'],
  // "18O°C" and "8 0z"
  [/(?<=\d)[Oo](?=[Oo]*[\d°%])/g, '0'],
  [/(?<=\p{N} |\p{No}|\] ?)0z\b/gu, 'oz'],
  // "11/2 cups": nobody measures in improper fractions.
  [new RegExp(String.raw`\b(\d)(1/[2348]|2/3|3/4)${BEFORE_UNIT}`, 'gi'), '$1 $2'],
  // "% cup" and "/4 tsp" are the remains of a fraction.
  [new RegExp(String.raw`(?:%\d?|(?<![\d\p{L}])/\d)${BEFORE_UNIT}`, 'giu'), UNKNOWN_GLYPH],
];

/** Capitals with one stray lower-case letter inside a word, but not "mAh" or the plural "DVDs". */
const MISREAD_CAPITALS = /^(?=.{8})\P{Ll}*\p{Lu}{2}(?!s\b)\p{Ll}\P{Ll}*$/u;

export function correctText(text: string): string {
  const corrected = CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return MISREAD_CAPITALS.test(corrected) ? corrected.toUpperCase() : corrected;
}
