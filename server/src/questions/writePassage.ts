import { parseLists, type Lists } from '../search/language/lists.js';
import { extractSentences } from '../search/language/prose.js';
import { countWords, limitWords, toSentence } from '../search/language/sentences.js';
import { collectLexemes } from '../search/language/tokenize.js';
import { IMPORTANCE, matchesTerm, type QueryTerm } from '../search/parseQuery.js';
import type { ItemWithText } from '../search/searchQueries.js';
import type { QuestionKind } from './classifyQuestion.js';
import { selectSentences, type SentenceRequest } from './selectSentences.js';

const MAX_LIST_LENGTH = 30;
const MAX_TITLE_WORD_COUNT = 16;

const SOURCE_NAMES = { instagram: 'Instagram', tiktok: 'TikTok', x: 'X' };

export interface PassageRequest extends SentenceRequest {
  kind: QuestionKind;
}

export function formatTitle({ title }: ItemWithText): string {
  return limitWords(title, MAX_TITLE_WORD_COUNT);
}

function findUnmatchedTerms(terms: QueryTerm[], text: string): QueryTerm[] {
  const lexemes = collectLexemes(text);
  return terms.filter(
    (term) => term.importance > IMPORTANCE.generic && !term.category && !matchesTerm(term, lexemes),
  );
}

/** Names the save and says what it is, then quotes the part that the question recalls. */
function writeOverview(item: ItemWithText, { terms }: PassageRequest): string {
  const origin =
    item.source === 'web'
      ? new URL(item.canonical_url).hostname.replace(/^www\./, '')
      : SOURCE_NAMES[item.source];
  const introduction = `That's “${formatTitle(item)}”, a ${item.kind} from ${origin}.`;
  // The title has just been said, so it is dropped where the summary opens with it.
  const summary = (item.summary ?? '').replace(
    /^(.{1,120}?)(?:: a |[.!?] (?=\S))/,
    (opening, subject: string) => {
      if (subject.toLowerCase() !== item.title.toLowerCase()) return opening;
      return opening.endsWith(': a ') ? "It's a " : '';
    },
  );
  const recalledTerms = findUnmatchedTerms(terms, `${item.title} ${summary}`);
  const [quotation = ''] = selectSentences(item, { terms: recalledTerms, maxWordCount: 0 });
  const isRecalled = findUnmatchedTerms(recalledTerms, quotation).length < recalledTerms.length;
  return [introduction, summary, isRecalled ? quotation : ''].filter(Boolean).join(' ');
}

/** Takes each list from the field that has the longest. */
function findLists(item: ItemWithText): Pick<Lists, 'ingredients' | 'steps'> {
  const fieldLists = [item.page_text, item.caption, item.screen_text].map((text) =>
    parseLists(text ?? ''),
  );
  const findLongest = (name: 'ingredients' | 'steps') =>
    fieldLists
      .map((lists) => lists[name])
      .reduce((longest, list) => (list.length > longest.length ? list : longest));
  return { ingredients: findLongest('ingredients'), steps: findLongest('steps') };
}

function formatList(heading: string, lines: string[]): string[] {
  if (lines.length === 0) return [];
  const omittedCount = lines.length - MAX_LIST_LENGTH;
  const ending = omittedCount > 0 ? [`…and ${omittedCount} more in the save.`] : [];
  return [[heading, ...lines.slice(0, MAX_LIST_LENGTH), ...ending].join('\n')];
}

function writeLists(item: ItemWithText, kind: QuestionKind): string {
  const { ingredients, steps } = findLists(item);
  const title = `“${formatTitle(item)}”`;
  const ingredientLines = ingredients.map((line) => (line.endsWith(':') ? line : `• ${line}`));
  const stepLines = steps.map((step, index) => `${index + 1}. ${step}`);
  const sections = [
    ...(kind === 'steps' || kind === 'method'
      ? []
      : formatList(`Ingredients for ${title}`, ingredientLines)),
    ...(kind === 'ingredients' ? [] : formatList(`Steps for ${title}`, stepLines)),
  ];
  return sections.join('\n\n');
}

/** Quotes the opening of the content, for a question about all of it that no list answers. */
function writeOpening(item: ItemWithText, maxWordCount: number): string {
  const isRough = item.processing_notice === 'low_accuracy_transcript';
  const fields = [item.page_text, isRough ? null : item.transcript, item.screen_text, item.caption];
  const [sentences = []] = fields
    .map((text) => extractSentences(text ?? ''))
    .sort((first, second) => second.join().length - first.join().length);
  let wordCount = 0;
  const leadingSentences = sentences.filter(
    (sentence, index) => (wordCount += countWords(sentence)) <= maxWordCount || index === 0,
  );
  return limitWords(leadingSentences.map(toSentence).join(' '), maxWordCount);
}

/** Returns what one item says in answer to the question, or an empty string. */
export function writePassage(item: ItemWithText, request: PassageRequest): string {
  const { kind, terms, answerType, maxWordCount } = request;
  const isAboutWholeItem = !answerType && findUnmatchedTerms(terms, item.title).length === 0;
  const writeDetail = () => selectSentences(item, request).join(' ');
  switch (kind) {
    case 'ingredients':
    case 'steps':
    case 'recipe':
      return writeLists(item, kind) || writeOpening(item, maxWordCount);
    case 'method': {
      const content = [item.page_text, item.transcript, item.screen_text, item.caption].join('\n');
      const detailTerms = findUnmatchedTerms(terms, item.title);
      const hasDetail = findUnmatchedTerms(detailTerms, content).length < detailTerms.length;
      return hasDetail ? writeDetail() : writeLists(item, kind) || writeOpening(item, maxWordCount);
    }
    case 'saves':
    case 'overview':
      return answerType && kind === 'overview' ? writeDetail() : writeOverview(item, request);
    case 'detail':
      return isAboutWholeItem ? writeOverview(item, request) : writeDetail();
  }
}
