import { countWords, toSentence } from '../search/language/sentences.js';
import type { QueryTerm } from '../search/parseQuery.js';
import type { AnswerType } from './answerTypes.js';
import { scoreSentences } from './scoreSentences.js';
import type { Sentence, Source } from './sources.js';

const MAX_SENTENCE_COUNT = 3;
/** The share of the best score that a further sentence needs, by whether the best has the fact. */
const MIN_RELATIVE_SCORE = { withFact: 0.75, withoutFact: 0.35 };
/** The share of its words from which a sentence or a window only repeats those already chosen. */
const REPETITION_OVERLAP = { sentence: 0.8, window: 0.5 };

/** A sentence that opens like this needs the one before it. */
const REFERENCE_PATTERN = /^(?:He|She|His|Her|They|Their|This|These|Such)\b/;

export interface SentenceRequest {
  terms: QueryTerm[];
  answerType?: AnswerType;
  maxWordCount: number;
}

/** Whether `sentence` adds nothing to `chosen`, as a screen line that repeats the speech. */
function isRedundant({ text, lexemes }: Sentence, chosen: Sentence[]): boolean {
  const repeatedLexemes = [...lexemes].filter((lexeme) =>
    chosen.some((sentence) => sentence.lexemes.has(lexeme)),
  );
  const isWindow = text.startsWith('…') || text.endsWith('…');
  return (
    repeatedLexemes.length >= lexemes.size * REPETITION_OVERLAP[isWindow ? 'window' : 'sentence']
  );
}

/** Returns the item's sentences that best answer the question, best first, or none. */
export function selectSentences(
  source: Source,
  { terms, answerType, maxWordCount }: SentenceRequest,
): string[] {
  const [best, ...others] = scoreSentences(source, terms, answerType);
  if (!best) return [];
  const { text, previous, next, isLowAccuracy } = best.sentence;
  const hasFact = answerType?.isReliable || answerType?.exactPattern?.test(text);

  const chosen = [best.sentence];
  const canAdd = (sentence: Sentence) =>
    chosen.length < MAX_SENTENCE_COUNT &&
    countWords([...chosen, sentence].map((entry) => entry.text).join(' ')) <= maxWordCount &&
    (isLowAccuracy || !sentence.isLowAccuracy) &&
    !isRedundant(sentence, chosen);
  if (!hasFact && previous && REFERENCE_PATTERN.test(text) && canAdd(previous))
    chosen.unshift(previous);

  const minScore = best.score * MIN_RELATIVE_SCORE[hasFact ? 'withFact' : 'withoutFact'];
  for (const { sentence, hasDetailTerm } of others.filter(({ score }) => score >= minScore)) {
    const isRelevant = hasDetailTerm || (!hasFact && sentence === next);
    if (isRelevant && canAdd(sentence)) chosen.push(sentence);
  }
  return chosen.map((sentence) => toSentence(sentence.text));
}
