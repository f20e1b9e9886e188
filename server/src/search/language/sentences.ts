import { truncateText } from '../../text/truncateText.js';

/** Bounds other text without spaces, where one "word" can be a paragraph. */
const MAX_CHARACTERS_PER_WORD = 12;
/** Two Chinese or Japanese characters count as one word. */
const WORD_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}[、。]?|[^\s\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+/gu;

const BOUNDARY_PATTERN = /(?<=[.!?…]["'”’)\]]{0,2})\s+|(?<=[。！？])/u;
const ABBREVIATION_PATTERN =
  /(?:^|[\s(])(?:\p{Lu}|(?:\p{L}\.){1,3}\p{L}|Mr|Mrs|Ms|Dr|Prof|St|Mt|Sen|Rep|Gov|Gen|Lt|Col|Sgt|Capt|Rev|vs?|approx|ca?|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\.$/u;
const WEAK_BOUNDARY_PATTERN =
  /(?:\b(?:tbsp|tsp|oz|lbs?|min|in|ft|etc|al|inc|co|jr|sr)\.|["”)]|\.\.|…)$/i;
const TERMINATOR_PATTERN = /[.!?…。！？]["'”’)\]]{0,2}$/u;

function continuesSentence(previous: string, next: string): boolean {
  const ending = previous.slice(-12);
  if (/\bNo\.$/.test(ending)) return /^\d/.test(next);
  if (ABBREVIATION_PATTERN.test(ending) || /^\d{1,2}\.$/.test(previous)) return true;
  return WEAK_BOUNDARY_PATTERN.test(ending) && /^[\p{Ll}(]/u.test(next);
}

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * Splits one line. `Intl.Segmenter` would split after "Dr." and never before a lower-case letter,
 * which is how many captions start a sentence.
 */
export function splitSentences(line: string): string[] {
  const sentences: string[] = [];
  for (const part of line.split(BOUNDARY_PATTERN).filter(Boolean)) {
    const previous = sentences.at(-1);
    if (previous && continuesSentence(previous, part)) {
      sentences[sentences.length - 1] = `${previous} ${part}`;
    } else {
      sentences.push(part);
    }
  }
  return sentences;
}

export function isTerminated(sentence: string): boolean {
  return TERMINATOR_PATTERN.test(sentence);
}

export function countWords(text: string): number {
  const wordCount = text.match(WORD_PATTERN)?.length ?? 0;
  return Math.max(wordCount, Math.floor(text.length / MAX_CHARACTERS_PER_WORD));
}

/** Shortens `text` to `maxWordCount` words, and marks a cut with an ellipsis. */
export function limitWords(text: string, maxWordCount: number): string {
  if (countWords(text) <= maxWordCount) return text;
  const opening = truncateText(text, maxWordCount * MAX_CHARACTERS_PER_WORD);
  const head = opening.slice(0, [...opening.matchAll(WORD_PATTERN)][maxWordCount]?.index);
  return `${head.replace(/[\s,;:.–—-]+$/, '')}…`;
}

/** Returns the leading `texts` that together have at most `maxWordCount` words. */
export function takeLeadingTexts(texts: string[], maxWordCount: number): string[] {
  let wordCount = 0;
  return texts.filter((text) => (wordCount += countWords(text)) <= maxWordCount);
}

/** Leaves a word with inner capitals, such as `iPhone`, as it is. */
export function capitalize(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** Gives a fragment a capital letter and a full stop. */
export function toSentence(fragment: string): string {
  const text = capitalize(fragment.replace(/[\s,;:–—-]+$/, '')).replace(
    /(?<= )i(?=['’](?:m|ve|d|ll)\b)/g,
    'I',
  );
  return isTerminated(text) ? text : `${text}.`;
}

const listFormat = new Intl.ListFormat('en-GB');

/** Returns `a, b and c`. */
export function joinAsList(entries: string[]): string {
  return listFormat.format(entries);
}
