import { distance } from 'fastest-levenshtein';
import type { Database } from '../db/pool.js';
import { isEnglishWord, splitCompound } from './language/dictionary.js';
import { listSpellingCandidates } from './language/spelling.js';
import { isLatinWord, toLexeme } from './language/tokenize.js';
import { STOP_WORDS } from './language/wordLists.js';
import { createTerm, IMPORTANCE, type QueryTerm } from './parseQuery.js';
import type { SearchScope } from './searchScope.js';
import { findExistingWords, findWordsByPrefix } from './wordQueries.js';

const MAX_ALTERNATIVE_COUNT = 30;
/** A longer word counts for less when the typed word is a whole word too: `car`, `carbonara`. */
const WEIGHTS = { correction: 0.9, completion: 0.9, longerWord: 0.7, uncertain: 0.5 };
const MIN_WHOLE_WORD_LENGTH = 3;
/** Words that start with a stem of this length are mostly derived from it: `cheap`, `cheapest`. */
const MIN_ROOT_LENGTH = 5;

const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 20;
/** A shorter English word is one edit from unrelated words: `bench`, `beach`. */
const MIN_CORRECTED_ENGLISH_LENGTH = 7;
const MAX_EDIT_DISTANCE = 2;
const MIN_DOUBLE_EDIT_LENGTH = 8;
/** Candidates at two edits must share this many leading letters, so that the index finds them. */
const DOUBLE_EDIT_PREFIX_LENGTH = 3;

function addAlternatives(term: QueryTerm, words: string[], weight: number): QueryTerm {
  const lexemeWeights = new Map(term.lexemeWeights);
  for (const lexeme of words.slice(0, MAX_ALTERNATIVE_COUNT).map(toLexeme)) {
    lexemeWeights.set(lexeme, Math.max(weight, lexemeWeights.get(lexeme) ?? 0));
  }
  return { ...term, lexemeWeights };
}

/** Lets the term match the words that start with it, first those of items with `otherLexemes`. */
export async function completeTerm(
  db: Database,
  scope: SearchScope,
  term: QueryTerm,
  otherLexemes: string[],
): Promise<QueryTerm> {
  if (!/^\p{L}/u.test(term.word)) return term;
  const words = await findWordsByPrefix(db, scope, term.word, otherLexemes);
  if (words.length === 0) return term;
  if (term.word.length < MIN_WHOLE_WORD_LENGTH)
    return addAlternatives(term, words, WEIGHTS.completion);
  if (words.includes(term.word) || isEnglishWord(term.word)) {
    return addAlternatives(term, words, WEIGHTS.longerWord);
  }
  // The stem of an unfinished word can be another word: `speake` is not `speak`.
  const lexemeWeights = new Map(term.lexemeWeights);
  lexemeWeights.set(toLexeme(term.word), WEIGHTS.uncertain);
  return addAlternatives(
    { ...term, lexemeWeights, replacement: words[0] },
    words,
    WEIGHTS.completion,
  );
}

async function findCorrections(db: Database, scope: SearchScope, word: string): Promise<string[]> {
  const isEnglish = isEnglishWord(word);
  const minLength = isEnglish ? MIN_CORRECTED_ENGLISH_LENGTH : MIN_CORRECTED_LENGTH;
  if (!isLatinWord(word) || word.length < minLength || word.length > MAX_CORRECTED_LENGTH)
    return [];
  const singleEdits = await findExistingWords(db, scope, listSpellingCandidates(word));
  if (singleEdits.length > 0 || isEnglish || word.length < MIN_DOUBLE_EDIT_LENGTH)
    return singleEdits;
  const words = await findWordsByPrefix(db, scope, word.slice(0, DOUBLE_EDIT_PREFIX_LENGTH));
  return words.filter((candidate) => distance(word, candidate) <= MAX_EDIT_DISTANCE);
}

/** Replaces a term that no item contains with corrections, derived words or its parts. */
export async function correctTerm(
  db: Database,
  scope: SearchScope,
  term: QueryTerm,
): Promise<QueryTerm[]> {
  const candidates = await findCorrections(db, scope, term.word);
  const corrections = candidates.filter((word) => !STOP_WORDS.has(word));
  // A misspelt function word says as little about the item as a correct one.
  if (candidates.length > 0 && corrections.length === 0)
    return [{ ...term, importance: IMPORTANCE.generic }];
  const [replacement] = corrections;
  if (replacement) {
    // An English word is probably meant as typed, and typing errors seldom hit the first letter.
    const isUncertain = isEnglishWord(term.word) || replacement[0] !== term.word[0];
    if (isUncertain) return [addAlternatives(term, corrections, WEIGHTS.uncertain)];
    return [addAlternatives({ ...term, replacement }, corrections, WEIGHTS.correction)];
  }
  const root = toLexeme(term.word);
  const derivedWords =
    root.length >= MIN_ROOT_LENGTH && isEnglishWord(term.word)
      ? await findWordsByPrefix(db, scope, root)
      : [];
  if (derivedWords.length > 0) return [addAlternatives(term, derivedWords, WEIGHTS.uncertain)];
  const parts = splitCompound(term.word);
  const knownParts = parts.length > 0 ? await findExistingWords(db, scope, parts) : [];
  const isCompound = parts.length > 0 && parts.every((part) => knownParts.includes(part));
  return isCompound ? parts.map((part) => createTerm(part, term.importance)) : [term];
}
