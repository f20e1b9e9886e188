import { limitWords } from '../search/language/sentences.js';

const MAX_TITLE_WORD_COUNT = 16;

/** The part of an answer that quotes one item. */
export interface Passage {
  itemId: string;
  text: string;
}

export interface Answer {
  /** Words that precede the passages and quote no item. */
  introduction: string | null;
  passages: Passage[];
}

export function formatTitle({ title }: { title: string }): string {
  return limitWords(title, MAX_TITLE_WORD_COUNT);
}

/** Joins an answer's parts, and ends the first line of the nth passage with the citation `[n]`. */
export function formatAnswer({ introduction, passages }: Answer): string {
  const citedPassages = passages.map(({ text }, index) =>
    // A quoted "[2]" would read as a citation.
    text.replace(/\[(\d+)\]/g, '($1)').replace(/\n|$/, ` [${index + 1}]$&`),
  );
  return introduction ? [introduction, ...citedPassages].join('\n') : citedPassages.join('\n\n');
}
