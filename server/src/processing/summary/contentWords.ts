import { collectLexemes, listWords, toLexeme } from '../../search/language/tokenize.js';
import { STOP_WORDS } from '../../search/language/wordLists.js';

const MIN_INFORMATIVE_LEXEME_COUNT = 4;
const MIN_TITLE_OVERLAP = 0.4;
/** A number, or a word as short as the function words of most languages with an alphabet. */
const MINOR_WORD_PATTERN = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]{1,2}$|^\d/u;

function listContentLexemes(text: string): string[] {
  return listWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(toLexeme);
}

/** Whether `sentence` says what the item with this title is. */
export function namesSubject(sentence: string, title: string): boolean {
  return measureOverlap(title, sentence) >= MIN_TITLE_OVERLAP && !sentence.endsWith('?');
}

/** Whether `text` has any significant word of `title`, in whichever language. */
export function mentionsTitleWord(text: string, title: string): boolean {
  const titleWords = listWords(title).filter((word) => !MINOR_WORD_PATTERN.test(word));
  return measureOverlap(titleWords.join(' '), text) > 0;
}

/** Whether every content word of `text` is in `title`. */
export function repeatsTitle(text: string, title: string): boolean {
  return measureOverlap(text, title) === 1;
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
