import { parseLists } from '../../search/language/lists.js';
import { extractSentences, listContentSentences } from '../../search/language/prose.js';
import {
  countWords,
  isTerminated,
  limitWords,
  toSentence,
} from '../../search/language/sentences.js';
import { collectLexemes, listWords, toLexeme } from '../../search/language/tokenize.js';
import { STOP_WORDS } from '../../search/language/wordLists.js';
import type { ItemText } from '../content.js';
import { normalizeCapitals } from './deriveTitle.js';
import {
  describeGuide,
  describeRecipe,
  describeSteps,
  takeLeadingEntries,
} from './describeLists.js';

export const MAX_SUMMARY_WORD_COUNT = 60;
/** No further sentence is added to a summary of this length. */
const SUFFICIENT_WORD_COUNT = 28;
/** A shorter summary takes the start of a sentence that does not fit. */
const MIN_WORD_COUNT = 12;
const MAX_UNPUNCTUATED_WORD_COUNT = 40;
const MIN_PARAGRAPH_WORD_COUNT = 7;
/** A caption with fewer content words, such as "worth the wait", says nothing of the content. */
const MIN_CAPTION_LEXEME_COUNT = 4;
/** The share of a sentence's content words above which it only repeats another text. */
const REPETITION_OVERLAP = 0.75;
/** The share of its content words below which a description is about the site, not the page. */
const MIN_DESCRIPTION_OVERLAP = 0.4;

const PRICE_LINE_PATTERN =
  /^(?:price:? )?(\p{Sc} ?[\d.,]+|[A-Z]{3} [\d.,]+|[\d.,]+ ?(?:\p{Sc}|[A-Z]{3}))$/iu;
const CREDIT_PATTERN =
  /^(?:by|written by|posted|published|updated|last updated|photo|image|credit|source)\b.{0,80}$|\bgetty images\b|\((?:ap )?photo\b|©/i;
const DATELINE_PATTERN =
  /^(?:[A-Z][A-Z .,]{2,30}(?:[A-Z][a-z.]+ )?(?:\([\w ]+\) )?|\([\w ]+\) )(?:[—–]|--?) ?(?=[A-Z“"])/;

function listContentLexemes(text: string): string[] {
  return listWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(toLexeme);
}

/** Returns the share of the content words of `sentence` that occur in `text`. */
function measureOverlap(sentence: string, text: string): number {
  const lexemes = listContentLexemes(sentence);
  const textLexemes = collectLexemes(text);
  return lexemes.filter((lexeme) => textLexemes.has(lexeme)).length / (lexemes.length || 1);
}

function listDescriptionSentences({ description = '', pageText }: ItemText, title: string) {
  const isAboutSite =
    pageText && measureOverlap(description, `${title} ${pageText}`) < MIN_DESCRIPTION_OVERLAP;
  if (isAboutSite) return [];
  const sentences = extractSentences(description.replace(DATELINE_PATTERN, ''));
  if (!pageText) return sentences;
  // Publishers cut descriptions at a fixed length, and the page has the sentence in full.
  const isCutOff = (sentence: string) =>
    /(?:\.\.\.|…)\]?$/.test(sentence) ||
    (!isTerminated(sentence) && (sentences.length > 1 || pageText.includes(sentence.slice(0, 60))));
  return sentences.filter((sentence) => !isCutOff(sentence) && measureOverlap(sentence, title) < 1);
}

function listPageSentences(text: ItemText, title: string): (string | undefined)[] {
  const lists = parseLists(text.pageText ?? '');
  const price = lists.otherLines
    .slice(0, 4)
    .map((line) => PRICE_LINE_PATTERN.exec(line)?.[1])
    .find(Boolean);
  const leadSentences = lists.otherLines
    .filter((line) => countWords(line) >= MIN_PARAGRAPH_WORD_COUNT && !CREDIT_PATTERN.test(line))
    .flatMap((line) => listContentSentences(line.replace(DATELINE_PATTERN, '')))
    .filter((sentence) => isTerminated(sentence) && measureOverlap(sentence, title) < 1);
  const descriptionSentences = listDescriptionSentences(text, title);
  const recipe = describeRecipe(lists, title);
  if (recipe)
    return [recipe, ...(descriptionSentences.length ? descriptionSentences : leadSentences)];
  const offer = price && `${limitWords(title, 12)}, listed at ${price}`;
  return [offer, ...descriptionSentences, ...leadSentences];
}

function describeScreenLines(lines: string[], title: string): string | undefined {
  const entries = lines.filter((line) => measureOverlap(line, title) < 1).map(normalizeCapitals);
  const leadingEntries = takeLeadingEntries(entries);
  if (leadingEntries.length === 0) return undefined;
  if (leadingEntries.some(isTerminated)) return leadingEntries.map(toSentence).join(' ');
  return `The text on screen reads: ${leadingEntries.join('; ')}`;
}

function listPostSentences(text: ItemText, title: string): (string | undefined)[] {
  const captionLists = parseLists(text.caption ?? '');
  const screenLists = parseLists(text.screenText ?? '');
  const lists = {
    ...screenLists,
    ingredients: (captionLists.ingredients.length ? captionLists : screenLists).ingredients,
    steps: (captionLists.steps.length ? captionLists : screenLists).steps,
  };
  const subject = lists.heading ?? title;
  const overview = describeRecipe(lists, subject) ?? describeGuide(lists, subject);
  const captionSentences = captionLists.otherLines.flatMap(listContentSentences);
  const isCaptionInformative =
    listContentLexemes(captionSentences.join(' ')).length >= MIN_CAPTION_LEXEME_COUNT;
  const spokenSentences =
    text.notice === 'low_accuracy_transcript' ? [] : extractSentences(text.transcript ?? '');
  const steps = describeSteps(lists);
  const needsScreenLines = !overview && spokenSentences.length === 0;
  return [
    overview,
    ...(isCaptionInformative ? captionSentences : []),
    ...extractSentences(text.description ?? ''),
    ...(steps ? [steps] : spokenSentences),
    needsScreenLines ? describeScreenLines(screenLists.otherLines, title) : undefined,
  ];
}

function joinLeadingSentences(candidates: (string | undefined)[]): string {
  let summary = '';
  for (const candidate of candidates) {
    const wordCount = countWords(summary);
    if (wordCount >= SUFFICIENT_WORD_COUNT) break;
    if (!candidate || measureOverlap(candidate, summary) > REPETITION_OVERLAP) continue;
    const sentence = toSentence(
      isTerminated(candidate) ? candidate : limitWords(candidate, MAX_UNPUNCTUATED_WORD_COUNT),
    );
    const extendedSummary = `${summary} ${sentence}`.trim();
    if (countWords(extendedSummary) > MAX_SUMMARY_WORD_COUNT && wordCount >= MIN_WORD_COUNT) break;
    summary = limitWords(extendedSummary, MAX_SUMMARY_WORD_COUNT);
  }
  return summary;
}

/** Returns at most 60 words made of the item's own leading sentences, or null if it has no text. */
export function summarize(text: ItemText, title: string): string | null {
  const isPage = text.kind === 'page';
  const [listMainSentences, listOtherSentences] = isPage
    ? [listPageSentences, listPostSentences]
    : [listPostSentences, listPageSentences];
  return (
    joinLeadingSentences(listMainSentences(text, title)) ||
    joinLeadingSentences(listOtherSentences(text, title)) ||
    joinLeadingSentences(extractSentences([text.caption, text.pageText].join('\n'))) ||
    null
  );
}
