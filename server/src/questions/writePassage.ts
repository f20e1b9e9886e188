import type { Category } from '../items/itemEnums.js';
import { parseLists } from '../search/language/lists.js';
import { countWords, limitWords, toSentence } from '../search/language/sentences.js';
import { collectLexemes } from '../search/language/tokenize.js';
import { createTerm, IMPORTANCE, matchesTerm, type QueryTerm } from '../search/parseQuery.js';
import type { QuestionKind } from './classifyQuestion.js';
import { mentionsTerm } from './scoreSentences.js';
import { selectSentences, type SentenceRequest } from './selectSentences.js';
import type { SupportedSource } from './selectSources.js';
import type { Source } from './sources.js';

const MAX_LIST_LENGTH = 30;
const MAX_TITLE_WORD_COUNT = 16;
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

export function formatTitle({ title }: { title: string }): string {
  return limitWords(title, MAX_TITLE_WORD_COUNT);
}

/** Returns the specific terms that the item's sentences have and `lexemes` lacks. */
function findDetailTerms(
  { sentences }: Source,
  terms: QueryTerm[],
  lexemes: ReadonlySet<string>,
): QueryTerm[] {
  return terms.filter(
    (term) =>
      term.importance > IMPORTANCE.generic &&
      !term.category &&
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

function formatList(heading: string, lines: string[]): string {
  if (lines.length === 0) return '';
  const omittedCount = lines.length - MAX_LIST_LENGTH;
  const ending = omittedCount > 0 ? [`…and ${omittedCount} more in the save.`] : [];
  return [heading, ...lines.slice(0, MAX_LIST_LENGTH), ...ending].join('\n');
}

/** Takes each list from the field that has the longest. */
function writeLists(source: Source, names: ('ingredients' | 'steps')[]): string {
  const fieldLists = [source.page_text, source.caption, source.screen_text].map((text) =>
    parseLists(text ?? ''),
  );
  const title = `“${formatTitle(source)}”`;
  const sections = names.map((name) => {
    const [entries = []] = fieldLists
      .map((lists) => lists[name])
      .sort((first, second) => second.length - first.length);
    return name === 'steps'
      ? formatList(
          `Steps for ${title}`,
          entries.map((step, index) => `${index + 1}. ${step}`),
        )
      : formatList(
          `What you need for ${title}`,
          entries.map((line) => (line.endsWith(':') ? line : `- ${line}`)),
        );
  });
  return sections.filter(Boolean).join('\n\n');
}

/** Quotes the opening of the main text, for a question about all of it that no list answers. */
function writeOpening({ sentences }: Source, maxWordCount: number): string {
  const mainField = (sentences.find(({ isRough }) => !isRough) ?? sentences[0])?.field;
  let wordCount = 0;
  return sentences
    .filter(({ field }) => field === mainField)
    .filter(({ text }, index) => (wordCount += countWords(text)) <= maxWordCount || index === 0)
    .map(({ text }) => toSentence(text))
    .join(' ');
}

/** Returns what one item says in answer to the question, or an empty string. */
export function writePassage(source: SupportedSource, request: PassageRequest): string {
  const { kind, terms, answerType, maxWordCount } = request;
  const hasDetailTerms = findDetailTerms(source, terms, source.titleSentence.lexemes).length > 0;
  const labelTerms =
    answerType?.label && !hasDetailTerms ? [createTerm(answerType.label, IMPORTANCE.noun)] : [];
  const writeDetail = () =>
    selectSentences(source, { ...request, terms: [...terms, ...labelTerms] }).join(' ');
  const writeProse = () => {
    if (hasDetailTerms) return writeDetail();
    return INSTRUCTION_CATEGORIES.has(source.category) || source.missingTerms.length === 0
      ? writeOpening(source, maxWordCount)
      : '';
  };
  const isSubject = ({ word, importance }: QueryTerm) =>
    importance === IMPORTANCE.noun && word !== request.focusWord;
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
      // Only the title matches: "how many calories in the pasta", where the item gives none.
      if (source.missingTerms.some(isSubject)) return '';
      return answerType ? writeDetail() : writeOverview(source, request);
  }
}
