import { cleanLines, listContentSentences } from '../search/language/prose.js';
import { countWords, isTerminated, limitWords, splitLines } from '../search/language/sentences.js';
import { collectLexemes, toLexeme, tokenizeWithVariants } from '../search/language/tokenize.js';
import type { ItemWithText } from '../search/itemTextQueries.js';

/** Longer sentences, and speech without punctuation, are quoted in overlapping windows. */
const MAX_SENTENCE_WORD_COUNT = 70;
const MAX_UNPUNCTUATED_WORD_COUNT = 45;
const WINDOW_WORD_COUNT = 36;
const WINDOW_STRIDE = WINDOW_WORD_COUNT / 2;
const MAX_HEADING_WORD_COUNT = 9;
const MIN_PARAGRAPH_WORD_COUNT = 12;

const STEP_NUMBER_PATTERN = /^(?:step \d+[.):]?|\d{1,2}[.)]) /i;
const BULLET_PATTERN = /^[-*•] /;
/** A sentence, a price, or a label with a number: short, but not a heading. */
const FACT_LINE_PATTERN = /[.!]$|\p{Sc}|: \d|^\d/u;
const FIELDS = ['page_text', 'transcript', 'screen_text', 'caption'] as const;

type Field = (typeof FIELDS)[number] | 'summary' | 'title';

export interface Sentence {
  text: string;
  words: Set<string>;
  lexemes: Set<string>;
  field: Field;
  /** Those of the heading above the sentence, which is context and is never quoted. */
  headingLexemes: Set<string>;
  /** The number of sentences between the heading and this one. */
  headingDistance: number;
  /** Neighbours within the paragraph. */
  previous?: Sentence;
  next?: Sentence;
  isStep: boolean;
  /** From the less accurate speech engine. */
  isLowAccuracy: boolean;
}

/** An item with its text split into quotable sentences. */
export interface Source extends ItemWithText {
  titleSentence: Sentence;
  sentences: Sentence[];
}

function splitIntoWindows(sentence: string): string[] {
  const words = sentence.split(' ');
  const maxWordCount = isTerminated(sentence)
    ? MAX_SENTENCE_WORD_COUNT
    : MAX_UNPUNCTUATED_WORD_COUNT;
  if (words.length <= maxWordCount) return [limitWords(sentence, maxWordCount)];
  return Array.from({ length: Math.ceil(words.length / WINDOW_STRIDE) - 1 }, (_, index) => {
    const start = index * WINDOW_STRIDE;
    const end = start + WINDOW_WORD_COUNT;
    const window = words.slice(start, end).join(' ');
    return `${start > 0 ? '…' : ''}${window}${end < words.length ? '…' : ''}`;
  });
}

function createSentence(text: string, field: Field): Sentence {
  const words = new Set(Array.from(tokenizeWithVariants(text), ({ word }) => word));
  const lexemes = new Set(Array.from(words, toLexeme));
  return {
    text,
    words,
    lexemes,
    field,
    headingLexemes: new Set(),
    headingDistance: 0,
    isStep: false,
    isLowAccuracy: false,
  };
}

function isListEntry(line: string): boolean {
  return BULLET_PATTERN.test(line) || STEP_NUMBER_PATTERN.test(line);
}

function isHeading(line: string, nextLine = ''): boolean {
  const isLabel = countWords(line) <= MAX_HEADING_WORD_COUNT && !FACT_LINE_PATTERN.test(line);
  return (
    isLabel &&
    !isListEntry(line) &&
    (isListEntry(nextLine) || countWords(nextLine) >= MIN_PARAGRAPH_WORD_COUNT)
  );
}

function listFieldSentences(item: ItemWithText, field: Field): Sentence[] {
  const lines = splitLines(item[field] ?? '');
  const isPage = field === 'page_text';
  const isLowAccuracy =
    field === 'transcript' && item.processing_notice === 'low_accuracy_transcript';
  const sentences: Sentence[] = [];
  let headingLexemes = new Set<string>();
  let sectionStart = 0;
  let previous: Sentence | undefined;

  for (const [index, line] of lines.entries()) {
    if (isPage && isHeading(line, lines[index + 1])) {
      headingLexemes = collectLexemes(line);
      sectionStart = sentences.length;
      continue;
    }
    // Outside pages, a line break is layout and does not end the topic.
    if (isPage || isListEntry(line)) previous = undefined;
    const isStep = STEP_NUMBER_PATTERN.test(line);
    const texts = cleanLines(line.replace(STEP_NUMBER_PATTERN, '')).flatMap(listContentSentences);
    for (const text of texts.flatMap(splitIntoWindows)) {
      const sentence = {
        ...createSentence(text, field),
        headingLexemes,
        headingDistance: sentences.length - sectionStart,
        previous,
        isStep,
        isLowAccuracy,
      };
      if (previous) previous.next = sentence;
      sentences.push(sentence);
      previous = sentence;
    }
  }
  return sentences;
}

export function createSource(item: ItemWithText): Source {
  // An item that was saved from its metadata has its description only in the summary.
  const fields = FIELDS.some((field) => item[field]) ? FIELDS : (['summary'] as const);
  return {
    ...item,
    titleSentence: createSentence(item.title, 'title'),
    sentences: fields.flatMap((field) => listFieldSentences(item, field)),
  };
}
