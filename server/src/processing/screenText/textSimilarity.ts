import { distance } from 'fastest-levenshtein';

/** Reduces text to what OCR reads reliably: no case, spaces, punctuation or accents. */
export function toComparisonKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

export function hasSameNumbers(first: string, second: string): boolean {
  return first.replaceAll(/\P{N}/gu, '') === second.replaceAll(/\P{N}/gu, '');
}

/** Returns the edit distance between the comparison keys as a share of the longer key. */
export function measureDifference(first: string, second: string): number {
  const firstKey = toComparisonKey(first);
  const secondKey = toComparisonKey(second);
  return distance(firstKey, secondKey) / Math.max(1, firstKey.length, secondKey.length);
}
