import type { Category } from '../items/itemEnums.js';
import { takeLeadingTexts, toSentence } from '../search/language/sentences.js';
import { collectLexemes } from '../search/language/tokenize.js';
import {
  createTerm,
  IMPORTANCE,
  isSpecificTerm,
  matchesTerm,
  type QueryTerm,
} from '../search/parseQuery.js';
import { formatTitle } from './answers.js';
import type { QuestionKind } from './classifyQuestion.js';
import { mentionsTerm } from './scoreSentences.js';
import { selectSentences, type SentenceRequest } from './selectSentences.js';
import type { SupportedSource } from './selectSources.js';
import type { Source } from './sources.js';
import { writeLists } from './writeLists.js';

/** Below this support, the answer does not claim that the item is the one in question. */
const CERTAIN_SUPPORT = 0.75;

/** The text of such an item as a whole says how something is done. */
const INSTRUCTION_CATEGORIES: ReadonlySet<Category> = new Set(['recipe', 'howto', 'fitness']);

const SOURCE_NAMES = { instagram: 'Instagram', tiktok: 'TikTok', x: 'X' };

export interface PassageRequest extends SentenceRequest {
  kind: QuestionKind;
  /** "Angle" in "what angle": it names the kind of answer, so the item need not contain it. */
  focusWord?: string;
  isFirst: boolean;
}

/** Returns the specific terms that the item's sentences have and `lexemes` lacks. */
function findDetailTerms(
  { sentences }: Source,
  terms: QueryTerm[],
  lexemes: ReadonlySet<string>,
): QueryTerm[] {
  return terms.filter(
    (term) =>
      isSpecificTerm(term) &&
      !matchesTerm(term, lexemes) &&
      sentences.some((sentence) => mentionsTerm(sentence, term)),
  );
}

/** Turns "Title: a recipe…" into "It's a recipe…", since the answer has just named the title. */
function removeLeadingTitle(summary: string, title: string): string {
  if (!summary.toLowerCase().startsWith(title.toLowerCase())) return summary;
  const rest = summary.slice(title.length);
  if (/^: (?:a |listed )/.test(rest)) return `It's ${rest.slice(2)}`;
  return /^[.!?]?$|^[.!?] /.test(rest) ? rest.slice(2) : summary;
}

/** Names the save and says what it is, then quotes the part that the question recalls. */
function writeOverview(source: SupportedSource, { terms, isFirst }: PassageRequest): string {
  const origin =
    source.source === 'web'
      ? new URL(source.canonical_url).hostname.replace(/^www\./, '')
      : SOURCE_NAMES[source.source];
  const firstOpening = source.support >= CERTAIN_SUPPORT ? "That's" : 'The closest match is';
  const opening = isFirst ? firstOpening : "There's also";
  const summary = removeLeadingTitle(source.summary ?? '', source.title);
  const recalledTerms = findDetailTerms(
    source,
    terms,
    collectLexemes(`${source.title} ${summary}`),
  );
  const quotations =
    recalledTerms.length > 0
      ? selectSentences(source, { terms: recalledTerms, maxWordCount: 0 })
      : [];
  return [
    `${opening} “${formatTitle(source)}”, a ${source.kind} from ${origin}.`,
    summary,
    ...quotations,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Quotes the opening of the main text, for a question about all of it that no list answers. */
function writeOpening({ sentences }: Source, maxWordCount: number): string {
  const mainField = (sentences.find(({ isLowAccuracy }) => !isLowAccuracy) ?? sentences[0])?.field;
  const texts = sentences.filter(({ field }) => field === mainField).map(({ text }) => text);
  const sentenceCount = Math.max(1, takeLeadingTexts(texts, maxWordCount).length);
  return texts.slice(0, sentenceCount).map(toSentence).join(' ');
}

/** Returns what one item says in answer to the question, or an empty string. */
export function writePassage(source: SupportedSource, request: PassageRequest): string {
  const { kind, terms, answerType, maxWordCount } = request;
  const hasDetailTerms = findDetailTerms(source, terms, source.titleSentence.lexemes).length > 0;
  const labelTerms =
    answerType?.label && !hasDetailTerms ? [createTerm(answerType.label, IMPORTANCE.noun)] : [];
  const writeDetail = () =>
    selectSentences(source, { ...request, terms: [...terms, ...labelTerms] }).join(' ');
  // As in "how many calories in the pasta", where the item gives none.
  const lacksSubject = source.missingTerms.some(
    ({ word, importance }) => importance === IMPORTANCE.noun && word !== request.focusWord,
  );
  const writeProse = () => {
    if (hasDetailTerms) return writeDetail();
    if (INSTRUCTION_CATEGORIES.has(source.category) || source.missingTerms.length === 0)
      return writeOpening(source, maxWordCount);
    // The summary of an article on the subject is the nearest to advice that it has.
    const isAdvice = kind === 'method' && source.category === 'article' && !lacksSubject;
    return isAdvice ? writeOverview(source, request) : '';
  };
  switch (kind) {
    case 'ingredients':
    case 'steps':
      return writeLists(source, [kind]) || writeProse();
    case 'recipe':
      return writeLists(source, ['ingredients', 'steps']) || writeProse();
    case 'method':
      return hasDetailTerms ? writeDetail() : writeLists(source, ['steps']) || writeProse();
    case 'saves':
    case 'overview':
      return answerType?.isReliable ? writeDetail() : writeOverview(source, request);
    case 'detail':
      if (hasDetailTerms || answerType?.isReliable) return writeDetail();
      if (lacksSubject) return '';
      return answerType ? writeDetail() : writeOverview(source, request);
  }
}
