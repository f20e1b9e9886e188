import type { Database } from '../db/pool.js';
import { isEnglishWord } from '../search/language/dictionary.js';
import { listSingleEdits } from '../search/language/spelling.js';
import { isLatinWord } from '../search/language/tokenize.js';
import { FILLER_WORDS, GENERIC_WORDS, STOP_WORDS } from '../search/language/wordLists.js';
import type { SearchScope } from '../search/searchScope.js';
import { findExistingWords } from '../search/wordQueries.js';
import { MEASURE_WORDS } from './answerTypes.js';

/** In order of preference: `wat` is `what` before it is `want`. */
const WORDING_WORDS = [
  ...['what', 'how', 'when', 'where', 'which', 'who', 'why'],
  ...STOP_WORDS,
  ...GENERIC_WORDS,
  ...FILLER_WORDS,
];

const WORD_PATTERN = /\p{L}+/gu;

/** Of two strings at one edit: whether `typo` lacks a letter of `word` or transposes two. */
function isOmissionOrTransposition(typo: string, word: string): boolean {
  const sortLetters = (text: string) => [...text].sort().join('');
  return typo.length < word.length || sortLetters(typo) === sortLetters(word);
}

function findCorrection(word: string, previousWord?: string): string | undefined {
  if (!isLatinWord(word) || STOP_WORDS.has(word) || isEnglishWord(word)) return undefined;
  const edits = new Set(listSingleEdits(word).filter((edit) => edit[0] === word[0]));
  const measureWord = MEASURE_WORDS.find((candidate) => edits.has(candidate));
  if (previousWord === 'how' && measureWord) return measureWord;
  // Other edits turn too many content words into function words: `tofo`, `too`.
  return WORDING_WORDS.find(
    (candidate) => edits.has(candidate) && isOmissionOrTransposition(word, candidate),
  );
}

/**
 * Corrects the words that frame a question, as in "hw lnog", which retrieval would take for its
 * subject. A word that an item of `scope` contains is kept.
 */
export async function correctWording(
  db: Database,
  scope: SearchScope,
  question: string,
): Promise<string> {
  const corrections = new Map<string, string>();
  let previousWord: string | undefined;
  for (const word of question.toLowerCase().match(WORD_PATTERN) ?? []) {
    const correction = findCorrection(word, previousWord);
    if (correction) corrections.set(word, correction);
    previousWord = correction ?? word;
  }
  if (corrections.size === 0) return question;
  for (const word of await findExistingWords(db, scope, [...corrections.keys()])) {
    corrections.delete(word);
  }
  return question.replace(WORD_PATTERN, (word) => corrections.get(word.toLowerCase()) ?? word);
}
