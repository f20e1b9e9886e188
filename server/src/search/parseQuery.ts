import { CATEGORIES, type Category } from '../items/itemEnums.js';
import { findModifiers } from './language/dictionary.js';
import { isLatinWord, listWords, toLexeme } from './language/tokenize.js';
import { CATEGORY_WORDS, FILLER_WORDS, GENERIC_WORDS, STOP_WORDS } from './language/wordLists.js';

const MAX_TERM_COUNT = 24;

/** People recall a save's nouns, and replace its verbs and adjectives with their own. */
export const IMPORTANCE = { noun: 1, modifier: 0.5, generic: 0.2 };

const FILLER_PHRASE_PATTERN =
  /\b(?:(?:from )?(?:last|this) (?:week|month|year|night)|the other day|a while (?:ago|back)|(?:a few|a couple of|\w+) (?:days?|weeks?|months?) ago)\b/gi;

const RECIPE_REQUEST_PATTERN = /^what (?:can|could|should) (?:i|we) (?:cook|make|bake)\b/i;

export interface QueryTerm {
  word: string;
  /** The likeliest correction or completion of a misspelt or unfinished word. */
  replacement?: string;
  importance: number;
  /** The lexemes that match the term, each with a weight of at most 1. */
  lexemeWeights: Map<string, number>;
  /** Items of this category match the term without containing it. */
  category?: Category;
}

export interface ParsedQuery {
  /** All words in their order, function words included. */
  words: string[];
  terms: QueryTerm[];
  /** False when the query has only function and filler words, which then are its terms. */
  hasContentWords: boolean;
}

export function createTerm(word: string, importance: number): QueryTerm {
  const category = CATEGORIES.find((candidate) => CATEGORY_WORDS[candidate]?.includes(word));
  return {
    word,
    importance: category ? IMPORTANCE.modifier : importance,
    lexemeWeights: new Map([[toLexeme(word), 1]]),
    category,
  };
}

/** Lets "sun screen" and "wi-fi" match `sunscreen` and `wifi`. */
function addJoinedWords(terms: QueryTerm[], words: string[]): void {
  for (const [index, word] of words.slice(1).entries()) {
    const pair = [words[index], word];
    const joinedWord = pair.join('');
    const pairTerms = terms.filter((term) => pair.includes(term.word));
    if (pairTerms.length < 2 || !isLatinWord(joinedWord)) continue;
    for (const term of pairTerms) term.lexemeWeights.set(toLexeme(joinedWord), 1);
  }
}

export function parseQuery(text: string): ParsedQuery {
  const phraseWords = listWords(
    text.replace(FILLER_PHRASE_PATTERN, ' ').replace(RECIPE_REQUEST_PATTERN, 'recipes'),
  );
  const words = phraseWords.length > 0 ? phraseWords : listWords(text);
  const nonStopWords = words.filter((word) => !STOP_WORDS.has(word));
  const contentWords = nonStopWords.filter((word) => !FILLER_WORDS.has(word));
  const termWords = [contentWords, nonStopWords].find((list) => list.length > 0) ?? words;
  const modifiers = findModifiers(words);

  const getImportance = (word: string) => {
    if (GENERIC_WORDS.has(word)) return IMPORTANCE.generic;
    return modifiers.has(word) ? IMPORTANCE.modifier : IMPORTANCE.noun;
  };
  const distinctWords = new Map(termWords.map((word) => [toLexeme(word), word])).values();
  const terms = [...distinctWords]
    .slice(0, MAX_TERM_COUNT)
    .map((word) => createTerm(word, getImportance(word)));
  addJoinedWords(terms, words);
  return { words, terms, hasContentWords: contentWords.length > 0 };
}

export function getIntendedWord({ word, replacement }: QueryTerm): string {
  return replacement ?? word;
}

/** False for a generic word and for a word that stands for a category. */
export function isSpecificTerm({ importance, category }: QueryTerm): boolean {
  return importance > IMPORTANCE.generic && !category;
}

export function listLexemes(terms: QueryTerm[]): string[] {
  return [...new Set(terms.flatMap((term) => [...term.lexemeWeights.keys()]))];
}

export function matchesTerm(term: QueryTerm, lexemes: ReadonlySet<string>): boolean {
  return [...term.lexemeWeights.keys()].some((lexeme) => lexemes.has(lexeme));
}
