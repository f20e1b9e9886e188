import { distance } from 'fastest-levenshtein';
import type { Database } from '../db/pool.js';
import { isEnglishWord, splitCompound } from './language/dictionary.js';
import { listSingleEdits } from './language/spelling.js';
import { isLatinWord, toLexeme } from './language/tokenize.js';
import { createTerm, type QueryTerm } from './parseQuery.js';
import { findWords, type SearchScope } from './searchQueries.js';

const MAX_ALTERNATIVE_COUNT = 30;
/** A completion counts for less when the typed word is a whole word too: `car`, `carbonara`. */
const WEIGHTS = { correction: 0.9, completion: 0.9, completionOfWholeWord: 0.5 };

const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 20;
/** A shorter English word is one edit from unrelated words: `bench`, `beach`. */
const MIN_CORRECTED_ENGLISH_LENGTH = 7;
const MIN_DOUBLE_EDIT_LENGTH = 8;
/** Candidates at two edits must share this many leading letters, so that the index finds them. */
const DOUBLE_EDIT_PREFIX_LENGTH = 3;

function addAlternatives(term: QueryTerm, words: string[], weight: number): QueryTerm {
  const alternatives = words
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map((word): [string, number] => [toLexeme(word), weight]);
  return { ...term, lexemeWeights: new Map([...alternatives, ...term.lexemeWeights]) };
}

/** Lets the term match the scope's words that start with it. */
export async function completeTerm(
  db: Database,
  scope: SearchScope,
  term: QueryTerm,
): Promise<QueryTerm> {
  if (!/^\p{L}/u.test(term.word)) return term;
  const words = await findWords(db, scope, { prefix: term.word });
  if (words.includes(term.word)) return addAlternatives(term, words, WEIGHTS.completionOfWholeWord);
  const completedTerm = addAlternatives(term, words, WEIGHTS.completion);
  return { ...completedTerm, replacement: isEnglishWord(term.word) ? undefined : words[0] };
}

async function findCorrections(db: Database, scope: SearchScope, word: string): Promise<string[]> {
  const isEnglish = isEnglishWord(word);
  const minLength = isEnglish ? MIN_CORRECTED_ENGLISH_LENGTH : MIN_CORRECTED_LENGTH;
  if (!isLatinWord(word) || word.length < minLength || word.length > MAX_CORRECTED_LENGTH)
    return [];
  const singleEdits = await findWords(db, scope, { words: listSingleEdits(word) });
  if (singleEdits.length > 0 || isEnglish || word.length < MIN_DOUBLE_EDIT_LENGTH)
    return singleEdits;
  const words = await findWords(db, scope, { prefix: word.slice(0, DOUBLE_EDIT_PREFIX_LENGTH) });
  return words.filter((candidate) => distance(word, candidate) <= 2);
}

/** Replaces a term that no item contains with its spelling corrections, or with its parts. */
export async function correctTerm(
  db: Database,
  scope: SearchScope,
  term: QueryTerm,
): Promise<QueryTerm[]> {
  const corrections = await findCorrections(db, scope, term.word);
  if (corrections.length > 0) {
    return [
      { ...addAlternatives(term, corrections, WEIGHTS.correction), replacement: corrections[0] },
    ];
  }
  const parts = splitCompound(term.word);
  const knownParts = parts.length > 0 ? await findWords(db, scope, { words: parts }) : [];
  const isCompound = parts.length > 0 && parts.every((part) => knownParts.includes(part));
  return isCompound ? parts.map((part) => createTerm(part, term.importance)) : [term];
}
