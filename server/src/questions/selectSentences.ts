import { countWords, toSentence } from '../search/language/sentences.js';
import { matchesTerm, type QueryTerm } from '../search/parseQuery.js';

import { computeIdf } from '../search/scoreText.js';
import type { AnswerType } from './answerTypes.js';
import type { Sentence, Source } from './sources.js';

/** A word of the title identifies the item, and says little about which sentence answers. */
const TITLE_TERM_WEIGHT = 0.4;
/** For a term that only the preceding or the following sentence has. */
const PREVIOUS_SENTENCE_WEIGHT = 0.4;
const NEXT_SENTENCE_WEIGHT = 0.2;
/** Lets the answer type decide among sentences that have no term. */
const BASE_SCORE = 0.15;
const FACTORS = {
  lacksType: 0.7,
  hasCount: 1.3,
  isRough: 0.5,
};
/** A further sentence is quoted only if it has this share of the best score. */
const MIN_RELATIVE_SCORE = 0.35;
/** The share of its words from which a sentence only repeats those already chosen. */
const REPETITION_OVERLAP = 0.8;

/** A sentence that opens like this needs the one before it. */
const REFERENCE_PATTERN = /^(?:He|She|His|Her|They|Their|This|These|Such)\b/;

export interface SentenceRequest {
  terms: QueryTerm[];
  answerType?: AnswerType;
  maxWordCount: number;
}

interface ScoredSentence extends Sentence {
  score: number;
  /** Whether it has a term that the title lacks. */
  hasDetailTerm: boolean;
  previous?: Sentence;
}

/** Returns 1 if the sentence at `index` has the term, less if a neighbour has it, and else 0. */
export function measureProximity(sentences: Sentence[], index: number, term: QueryTerm): number {
  const occursAt = (offset: number) => {
    const sentence = sentences[index + offset];
    return (
      sentence?.field === sentences[index]?.field && sentence && matchesTerm(term, sentence.lexemes)
    );
  };
  if (occursAt(0)) return 1;
  if (occursAt(-1)) return PREVIOUS_SENTENCE_WEIGHT;
  return occursAt(1) ? NEXT_SENTENCE_WEIGHT : 0;
}

function getTypeFactor({ text }: Sentence, answerType?: AnswerType): number {
  if (!answerType) return 1;
  if (answerType.countPattern?.test(text)) return FACTORS.hasCount;
  if (answerType.answerPattern.test(text)) return 1;
  return answerType.isReliable ? 0 : FACTORS.lacksType;
}

/** Scores by the terms' rarity within the item and by the expected kind of fact. */
function scoreSentences(
  { sentences, titleLexemes }: Source,
  { terms, answerType }: SentenceRequest,
): ScoredSentence[] {
  const weightedTerms = terms.flatMap((term) => {
    const matchCount = sentences.filter(({ lexemes }) => matchesTerm(term, lexemes)).length;
    const weight = Math.sqrt(term.importance) * computeIdf(sentences.length + 1, matchCount);
    return matchCount > 0 ? [{ term, weight, isInTitle: matchesTerm(term, titleLexemes) }] : [];
  });
  const totalWeight = weightedTerms.reduce((sum, { weight }) => sum + weight, 0);

  return sentences.map((sentence, index) => {
    let termScore = BASE_SCORE;
    let hasDetailTerm = false;
    for (const { term, weight, isInTitle } of weightedTerms) {
      const proximity = measureProximity(sentences, index, term);
      termScore += (proximity * weight * (isInTitle ? TITLE_TERM_WEIGHT : 1)) / totalWeight;
      hasDetailTerm ||= proximity === 1 && !isInTitle;
    }
    const score =
      termScore * getTypeFactor(sentence, answerType) * (sentence.isRough ? FACTORS.isRough : 1);
    const previous = sentences[index - 1];
    return {
      ...sentence,
      score,
      hasDetailTerm,
      previous: previous?.field === sentence.field ? previous : undefined,
    };
  });
}

/** Whether `sentence` adds nothing to `chosen`, as a screen line that repeats the speech. */
function isRedundant({ text, lexemes }: Sentence, chosen: Sentence[]): boolean {
  const repeatedLexemes = [...lexemes].filter((lexeme) =>
    chosen.some((sentence) => sentence.lexemes.has(lexeme)),
  );
  const isWindow = text.startsWith('…') || text.endsWith('…');
  return repeatedLexemes.length >= lexemes.size * (isWindow ? 0.5 : REPETITION_OVERLAP);
}

/** Returns the item's sentences that best answer the question, best first, or none. */
export function selectSentences(source: Source, request: SentenceRequest): string[] {
  const { answerType, maxWordCount } = request;
  const [best, ...others] = scoreSentences(source, request).sort(
    (first, second) => second.score - first.score,
  );
  if (!best?.score) return [];

  const chosen: Sentence[] = [best];
  const canAdd = (sentence: Sentence) =>
    countWords([...chosen, sentence].map(({ text }) => text).join(' ')) <= maxWordCount &&
    !isRedundant(sentence, chosen);
  const needsAntecedent = !answerType?.isReliable && REFERENCE_PATTERN.test(best.text);
  if (needsAntecedent && best.previous && canAdd(best.previous)) chosen.unshift(best.previous);

  for (const sentence of others.filter(({ score }) => score >= best.score * MIN_RELATIVE_SCORE)) {
    const isRelevant =
      (sentence.hasDetailTerm ||
        !best.hasDetailTerm ||
        (sentence.previous?.text === best.text && !answerType?.isReliable)) &&
      (!sentence.isRough || best.isRough);
    if (isRelevant && canAdd(sentence)) chosen.push(sentence);
  }
  return chosen.map(({ text }) => toSentence(text));
}
