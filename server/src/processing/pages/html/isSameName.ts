import { toComparisonKey } from './dom/strings.js';
import { MAX_COMPARED_TITLE_LENGTH } from './headings.js';

const MIN_SHARED_WORD_RATIO = 0.6;

const listWords = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** True when most words of the shorter name are in the longer one. */
export function isSameName(first = '', second = ''): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  const words = listWords(shorter);
  const longerKey = toComparisonKey(longer.slice(0, MAX_COMPARED_TITLE_LENGTH));
  const sharedCount = words.filter((word) => longerKey.includes(toComparisonKey(word))).length;
  return sharedCount > 0 && sharedCount >= words.length * MIN_SHARED_WORD_RATIO;
}
