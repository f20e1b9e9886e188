import { stem } from 'porter2';
import { splitCompound } from './dictionary.js';
import { WORD_ALIASES } from './wordLists.js';

const MAX_WORD_LENGTH = 40;

/** Scripts that write no spaces between words, or attach particles to them. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`((?:${UNSPACED}\p{M}{0,4}){1,200})`,
    String.raw`\p{N}{1,${MAX_WORD_LENGTH}}(?:,\d{3}(?!\d)){0,4}(?:\.\d{1,8})?`,
    String.raw`(?!${UNSPACED})\p{L}(?:(?!${UNSPACED})[\p{L}\p{M}]){0,${MAX_WORD_LENGTH - 1}}`,
    String.raw`\p{Emoji_Presentation}`,
  ].join('|'),
  'gu',
);
const IDEOGRAPH_PATTERN = /\p{sc=Han}/u;
const LATIN_WORD_PATTERN = /^[a-z]+$/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }),
);

export interface Token {
  /** Lower case, without accents. */
  word: string;
  /** UTF-16 offsets in the tokenized text. */
  start: number;
  end: number;
}

function foldWord(word: string): string {
  if (/^[A-Za-z\d]+$/.test(word)) return word.toLowerCase();
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}\p{Emoji_Presentation}.]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_FOLDS.get(letter) ?? letter)
    .normalize('NFC');
}

/** Overlapping character pairs match any word of the run without a dictionary of its language. */
function* tokenizeUnspacedRun(run: string, runStart: number): Generator<Token> {
  const characters = run.match(/.\p{M}*/gu) ?? [];
  let start = runStart;
  for (const [index, character] of characters.entries()) {
    const nextCharacter = characters[index + 1];
    if (characters.length === 1 || IDEOGRAPH_PATTERN.test(character)) {
      yield { word: character.normalize('NFC'), start, end: start + character.length };
    }
    if (nextCharacter) {
      const pair = character + nextCharacter;
      yield { word: pair.normalize('NFC'), start, end: start + pair.length };
    }
    start += character.length;
  }
}

/** Yields words, numbers and emoji. Digits and letters separate, so `200g` equals `200 g`. */
function* tokenize(text: string): Generator<Token> {
  for (const { 0: match, 1: unspacedRun, index: start } of text.matchAll(TOKEN_PATTERN)) {
    if (unspacedRun) {
      yield* tokenizeUnspacedRun(unspacedRun, start);
      continue;
    }
    const word = foldWord(match);
    if (word) yield { word, start, end: start + match.length };
  }
}

/** Like `tokenize`, and also yields the parts of a hashtag and `pullup` for `pull-up`. */
export function* tokenizeWithVariants(text: string): Generator<Token> {
  let previous: Token | undefined;
  for (const token of tokenize(text)) {
    yield token;
    const separator = text[token.start - 1];
    if (separator === '#') {
      for (const word of splitCompound(token.word)) yield { ...token, word };
    } else if (separator === '-' && previous?.end === token.start - 1) {
      const word = previous.word + token.word;
      if (isLatinWord(word)) yield { word, start: previous.start, end: token.end };
    }
    previous = token;
  }
}

export function isLatinWord(word: string): boolean {
  return LATIN_WORD_PATTERN.test(word);
}

/** Returns the form under which a folded word is indexed and matched. */
export function toLexeme(word: string): string {
  const canonicalWord = WORD_ALIASES.get(word) ?? word;
  return isLatinWord(canonicalWord) ? stem(canonicalWord) : canonicalWord;
}

export function listWords(text: string): string[] {
  return Array.from(tokenize(text), (token) => token.word);
}

export function collectLexemes(text: string): Set<string> {
  return new Set(Array.from(tokenizeWithVariants(text), (token) => toLexeme(token.word)));
}
