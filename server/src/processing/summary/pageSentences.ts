import { parseLists } from '../../search/language/lists.js';
import { extractSentences, listContentSentences } from '../../search/language/prose.js';
import { countWords, isTerminated, splitSentences } from '../../search/language/sentences.js';
import { listWords } from '../../search/language/tokenize.js';
import type { ItemText } from '../content.js';
import { measureOverlap, mentionsTitleWord, namesSubject, repeatsTitle } from './contentWords.js';
import {
  describeIngredients,
  describeLists,
  describeSteps,
  prefixSubject,
} from './describeLists.js';

/** Shorter lines are headings, bylines and labels. */
const MIN_PARAGRAPH_WORD_COUNT = 7;
/** A description of this length needs no sentence from the page. */
const SUFFICIENT_DESCRIPTION_WORD_COUNT = 16;
/** The share of its content words below which a sentence is about the site, not the page. */
const MIN_DESCRIPTION_OVERLAP = 0.4;
/** A description that starts with this many words of the page is an excerpt of it. */
const EXCERPT_WORD_COUNT = 6;

/** The price, and a paragraph that belongs to the title, are among this many leading lines. */
const HEADER_LINE_COUNT = 4;
/** Ordinary prose repeats a shorter title. */
const MIN_STUFFED_TITLE_WORD_COUNT = 5;
/** A sentence with this many commas is a list of keywords. */
const MIN_KEYWORD_COMMA_COUNT = 10;

const PRICE_LINE_PATTERN =
  /^(?:Price:? )?((?:\p{Sc}|[A-Z]{3}) ?\d[\d.,]*|\d[\d.,]* ?(?:\p{Sc}|[A-Z]{3})|(?<=: )\d[\d.,]* ?\p{L}{1,3})$/u;
const TABLE_CELL_SEPARATOR = ' | ';
const TRUNCATION_PATTERN = /(?:\.\.\.|…)\]?$/;
const CREDIT_PATTERN =
  /^(?:by|written by|posted|published|updated|last updated|photo|image|credit|source)\b.{0,80}$|\bgetty images\b|\((?:ap )?photo\b|©/i;
/** "NEW YORK (Reuters) — " and "NEW DELHI: ". */
const DATELINE_PATTERN =
  /^(?:[A-Z]{3}[A-Z .,]{0,30}(?:[A-Z][a-z.]+ )?(?:\([\w ]+\) ?)?|\([\w ]+\) ?)(?:[—–:]|--?) ?(?=[A-Z“"])/;

/** Whether `text` was written for search engines: it repeats the whole title, or lists keywords. */
function isKeywordStuffed(text: string, title: string): boolean {
  const titleWords = listWords(title);
  const titleCount = listWords(text).join(' ').split(titleWords.join(' ')).length - 1;
  if (titleWords.length >= MIN_STUFFED_TITLE_WORD_COUNT && titleCount > 1) return true;
  return splitSentences(text).some(
    (sentence) => sentence.split(',').length > MIN_KEYWORD_COMMA_COUNT,
  );
}

function listDescriptionSentences(
  { description = '', pageText, categoryHint }: ItemText,
  title: string,
): string[] {
  const sentences = extractSentences(description.replace(DATELINE_PATTERN, ''));
  if (!pageText) return sentences;
  if (isKeywordStuffed(description, title)) return [];
  // An excerpt is cut at a fixed length or taken from the middle, so the page's opening is better.
  const opening = listWords(description).slice(0, EXCERPT_WORD_COUNT).join(' ');
  if (categoryHint !== 'recipe' && listWords(pageText).join(' ').includes(opening)) return [];
  const isComplete = (sentence: string) =>
    !TRUNCATION_PATTERN.test(sentence) && (isTerminated(sentence) || sentences.length === 1);
  const isAboutPage = (sentence: string) =>
    measureOverlap(sentence, `${title} ${pageText}`) >= MIN_DESCRIPTION_OVERLAP &&
    !repeatsTitle(sentence, title);
  return sentences.filter((sentence) => isComplete(sentence) && isAboutPage(sentence));
}

function isParagraph(line: string): boolean {
  return countWords(line) >= MIN_PARAGRAPH_WORD_COUNT && !CREDIT_PATTERN.test(line);
}

/**
 * Product and recipe pages mix their text with notices about delivery, payment and reviews. In any
 * language, those do not name the subject.
 */
function selectSubjectParagraphs(lines: string[], title: string): string[] {
  const isProse = (line: string) =>
    isParagraph(line) &&
    !TRUNCATION_PATTERN.test(line) &&
    !line.includes(TABLE_CELL_SEPARATOR) &&
    !isKeywordStuffed(line, title);
  const paragraphs = lines.filter(
    (line) => isProse(line) && mentionsTitleWord(line, title) && !repeatsTitle(line, title),
  );
  return paragraphs.length > 0 ? paragraphs : lines.slice(0, HEADER_LINE_COUNT).filter(isProse);
}

function listLeadSentences(lines: string[], { categoryHint }: ItemText, title: string): string[] {
  const hasNotices = categoryHint === 'product' || categoryHint === 'recipe';
  return (hasNotices ? selectSubjectParagraphs(lines, title) : lines.filter(isParagraph))
    .flatMap((line) => listContentSentences(line.replace(DATELINE_PATTERN, '')))
    .filter((sentence) => isTerminated(sentence) && !repeatsTitle(sentence, title));
}

function findPrice(lines: string[]): string | undefined {
  return lines
    .slice(0, HEADER_LINE_COUNT)
    .map((line) => PRICE_LINE_PATTERN.exec(line)?.[1])
    .find(Boolean);
}

/** Compares only the amount, since a page can write its currency in two ways. */
function statesPrice(sentences: string[], price: string): boolean {
  const amount = listWords(price).find((word) => /^\d/.test(word)) ?? price;
  return listWords(sentences.join(' ')).includes(amount);
}

/** Lists a page's candidate summary sentences in order of preference. */
export function listPageSentences(text: ItemText, title: string): (string | undefined)[] {
  const lists = parseLists(text.pageText ?? '');
  const description = listDescriptionSentences(text, title);
  const lead = listLeadSentences(lists.otherLines, text, title);
  const isDescribed = countWords(description.join(' ')) >= SUFFICIENT_DESCRIPTION_WORD_COUNT;
  const prose = isDescribed ? description : [...description, ...lead];

  if (text.categoryHint === 'product' || !lists.isRecipe) {
    const price = findPrice(lists.otherLines);
    if (price && !statesPrice(description, price))
      return [prefixSubject(title, `listed at ${price}`), ...prose];
    return [...prose, isDescribed ? undefined : describeSteps(lists)];
  }
  const [opening = '', ...otherSentences] = description;
  if (namesSubject(opening, title)) {
    return [opening, `The recipe uses ${describeIngredients(lists)}`, ...otherSentences];
  }
  const details = description.length > 0 ? description : [lead[0] ?? describeSteps(lists)];
  return [describeLists(lists, title), ...details];
}
