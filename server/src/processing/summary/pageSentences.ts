import { parseLists } from '../../search/language/lists.js';
import { extractSentences, listContentSentences } from '../../search/language/prose.js';
import { countWords, isTerminated } from '../../search/language/sentences.js';
import { listWords } from '../../search/language/tokenize.js';
import type { ItemText } from '../content.js';
import { measureOverlap, namesSubject } from './contentWords.js';
import { describeIngredients, describeLists, describeSteps, introduce } from './describeLists.js';

/** Shorter lines are headings, bylines and labels. */
const MIN_PARAGRAPH_WORD_COUNT = 7;
/** A description of this length needs no sentence from the page. */
const SUFFICIENT_DESCRIPTION_WORD_COUNT = 16;
/** The share of its content words below which a sentence is about the site, not the page. */
const MIN_DESCRIPTION_OVERLAP = 0.4;
/** A description that starts with this many words of the page is an excerpt of it. */
const EXCERPT_WORD_COUNT = 6;

const PRICE_LINE_COUNT = 4;

const PRICE_LINE_PATTERN =
  /^(?:Price:? )?((?:\p{Sc}|[A-Z]{3}) ?\d[\d.,]*|\d[\d.,]* ?(?:\p{Sc}|[A-Z]{3}))$/u;
const CREDIT_PATTERN =
  /^(?:by|written by|posted|published|updated|last updated|photo|image|credit|source)\b.{0,80}$|\bgetty images\b|\((?:ap )?photo\b|©/i;
/** "NEW YORK (Reuters) — " and "NEW DELHI: ". */
const DATELINE_PATTERN =
  /^(?:[A-Z]{3}[A-Z .,]{0,30}(?:[A-Z][a-z.]+ )?(?:\([\w ]+\) ?)?|\([\w ]+\) ?)(?:[—–:]|--?) ?(?=[A-Z“"])/;

function listDescriptionSentences(
  { description = '', pageText, categoryHint }: ItemText,
  title: string,
): string[] {
  const sentences = extractSentences(description.replace(DATELINE_PATTERN, ''));
  if (!pageText) return sentences;
  // An excerpt is cut at a fixed length or taken from the middle, so the page's opening is better.
  const opening = listWords(description).slice(0, EXCERPT_WORD_COUNT).join(' ');
  if (categoryHint !== 'recipe' && listWords(pageText).join(' ').includes(opening)) return [];
  const isComplete = (sentence: string) =>
    !/(?:\.\.\.|…)\]?$/.test(sentence) && (isTerminated(sentence) || sentences.length === 1);
  const isAboutPage = (sentence: string) =>
    measureOverlap(sentence, `${title} ${pageText}`) >= MIN_DESCRIPTION_OVERLAP &&
    measureOverlap(sentence, title) < 1;
  return sentences.filter((sentence) => isComplete(sentence) && isAboutPage(sentence));
}

function listLeadSentences(lines: string[], title: string): string[] {
  return lines
    .filter((line) => countWords(line) >= MIN_PARAGRAPH_WORD_COUNT && !CREDIT_PATTERN.test(line))
    .flatMap((line) => listContentSentences(line.replace(DATELINE_PATTERN, '')))
    .filter((sentence) => isTerminated(sentence) && measureOverlap(sentence, title) < 1);
}

/** Lists a page's candidate summary sentences in order of preference. */
export function listPageSentences(text: ItemText, title: string): (string | undefined)[] {
  const lists = parseLists(text.pageText ?? '');
  const description = listDescriptionSentences(text, title);
  const lead = listLeadSentences(lists.otherLines, title);
  const isDescribed = countWords(description.join(' ')) >= SUFFICIENT_DESCRIPTION_WORD_COUNT;
  const prose = isDescribed ? description : [...description, ...lead];

  if (text.categoryHint === 'product' || !lists.isRecipe) {
    const price = lists.otherLines
      .slice(0, PRICE_LINE_COUNT)
      .map((line) => PRICE_LINE_PATTERN.exec(line)?.[1])
      .find(Boolean);
    if (price && !description.join(' ').includes(price))
      return [introduce(title, `listed at ${price}`), ...prose];
    return [...prose, isDescribed ? undefined : describeSteps(lists)];
  }
  const [opening = '', ...otherSentences] = description;
  if (namesSubject(opening, title)) {
    return [opening, `The recipe uses ${describeIngredients(lists)}`, ...otherSentences];
  }
  const details = description.length > 0 ? description : [lead[0] ?? describeSteps(lists)];
  return [describeLists(lists, title), ...details];
}
