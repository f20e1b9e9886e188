import { cleanLines, listContentSentences } from '../search/language/prose.js';
import { isTerminated, limitWords } from '../search/language/sentences.js';
import { collectLexemes } from '../search/language/tokenize.js';
import type { ItemWithText } from '../search/searchQueries.js';

/** Longer sentences, and speech without punctuation, are quoted in overlapping windows. */
const MAX_SENTENCE_WORD_COUNT = 70;
const MAX_UNPUNCTUATED_WORD_COUNT = 45;
const WINDOW_WORD_COUNT = 36;
const WINDOW_STRIDE = WINDOW_WORD_COUNT / 2;

const STEP_NUMBER_PATTERN = /^(?:step \d+[.):]?|\d{1,2}[.)]) /i;
const FIELDS = ['page_text', 'transcript', 'screen_text', 'caption'] as const;

export interface Sentence {
  text: string;
  lexemes: Set<string>;
  field: (typeof FIELDS)[number] | 'summary';
  /** From the less accurate speech engine. */
  isRough: boolean;
}

/** An item with its text split into quotable sentences. */
export interface Source extends ItemWithText {
  titleLexemes: Set<string>;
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

export function createSource(item: ItemWithText): Source {
  // An item that was saved from its metadata has its description only in the summary.
  const fields = FIELDS.some((field) => item[field]) ? FIELDS : (['summary'] as const);
  const sentences = fields.flatMap((field) => {
    const isRough = field === 'transcript' && item.processing_notice === 'low_accuracy_transcript';
    return cleanLines(item[field] ?? '')
      .flatMap((line) => listContentSentences(line.replace(STEP_NUMBER_PATTERN, '')))
      .flatMap(splitIntoWindows)
      .map((text) => ({ text, lexemes: collectLexemes(text), field, isRough }));
  });
  return { ...item, titleLexemes: collectLexemes(item.title), sentences };
}
