import { collectLexemes, listWords, toLexeme } from '../../search/language/tokenize.js';
import { STOP_WORDS } from '../../search/language/wordLists.js';

const MIN_INFORMATIVE_LEXEME_COUNT = 4;
const MIN_TITLE_OVERLAP = 0.4;

function listContentLexemes(text: string): string[] {
  return listWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(toLexeme);
}

/** Whether `sentence` says what the item with this title is. */
export function namesSubject(sentence: string, title: string): boolean {
  return measureOverlap(title, sentence) >= MIN_TITLE_OVERLAP && !sentence.endsWith('?');
}

/** False for a text such as "worth the wait", which says nothing about the content. */
export function isInformative(text: string): boolean {
  return listContentLexemes(text).length >= MIN_INFORMATIVE_LEXEME_COUNT;
}

/** Returns the share of the content words of `sentence` that occur in `text`. */
export function measureOverlap(sentence: string, text: string): number {
  const lexemes = listContentLexemes(sentence);
  const textLexemes = collectLexemes(text);
  return lexemes.filter((lexeme) => textLexemes.has(lexeme)).length / (lexemes.length || 1);
}
