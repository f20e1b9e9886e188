import { distance } from 'fastest-levenshtein';

/** Everything but letters, numbers, currency signs and the separators inside a number. */
const INSIGNIFICANT_CHARACTER = /(?!(?<=\d)[.,/:-]\d)[^\p{L}\p{N}\p{Sc}]/gu;

/** Reduces text to what OCR reads reliably: no case, spaces, punctuation or accents. */
export function toComparisonKey(text: string): string {
  return text.toLowerCase().normalize('NFD').replaceAll(INSIGNIFICANT_CHARACTER, '');
}

/** Returns the edit distance between the numbers and currency signs of two texts. */
export function countNumberEdits(first: string, second: string): number {
  const toNumbers = (text: string) => toComparisonKey(text).replaceAll(/\p{L}/gu, '');
  return distance(toNumbers(first), toNumbers(second));
}

/** Returns the edit distance between the comparison keys as a share of the longer key. */
export function measureDifference(first: string, second: string): number {
  const firstKey = toComparisonKey(first);
  const secondKey = toComparisonKey(second);
  return distance(firstKey, secondKey) / Math.max(1, firstKey.length, secondKey.length);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}
