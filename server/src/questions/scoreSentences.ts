import { getIntendedWord, matchesTerm, type QueryTerm } from '../search/parseQuery.js';
import { computeIdf } from '../search/scoreText.js';
import type { AnswerType } from './answerTypes.js';
import type { Sentence, Source } from './sources.js';

/** A term's weight by its position. Another form can be another word: `bake`, `baking soda`. */
const PROXIMITY = {
  sameWord: 1,
  otherForm: 0.85,
  heading: 1,
  previous: 0.4,
  next: 0.2,
};
/** The factor by which a heading's words lose weight with each sentence below it. */
const HEADING_DECAY = 0.75;
/** A word of the title identifies the item, and says little about which sentence answers. */
const TITLE_TERM_WEIGHT = 0.2;
/** Lets the factors decide among sentences that have no term. */
const BASE_SCORE = 0.15;
const FACTORS = { hasExactType: 1.5, lacksType: 0.7, isStep: 1.2, isLowAccuracy: 0.5 };

export interface ScoredSentence {
  sentence: Sentence;
  score: number;
  /** Whether it has a term that the title lacks. */
  hasDetailTerm: boolean;
}

export function measureProximity(sentence: Sentence, term: QueryTerm): number {
  const { words, lexemes, headingLexemes, headingDistance, previous, next } = sentence;
  const headingProximity = matchesTerm(term, headingLexemes)
    ? PROXIMITY.heading * HEADING_DECAY ** headingDistance
    : 0;
  if (words.has(getIntendedWord(term))) return PROXIMITY.sameWord;
  if (matchesTerm(term, lexemes)) return PROXIMITY.otherForm;
  if (previous && matchesTerm(term, previous.lexemes))
    return Math.max(PROXIMITY.previous, headingProximity);
  return Math.max(next && matchesTerm(term, next.lexemes) ? PROXIMITY.next : 0, headingProximity);
}

/** Whether the sentence or its heading has the term. */
export function mentionsTerm({ lexemes, headingLexemes }: Sentence, term: QueryTerm): boolean {
  return matchesTerm(term, lexemes) || matchesTerm(term, headingLexemes);
}

function getTypeFactor({ text }: Sentence, answerType?: AnswerType): number {
  if (!answerType) return 1;
  if (answerType.exactPattern?.test(text)) return FACTORS.hasExactType;
  if (answerType.answerPattern.test(text)) return 1;
  return answerType.isReliable ? 0 : FACTORS.lacksType;
}

/** Scores by the terms' rarity within the item and by the expected kind of fact, best first. */
export function scoreSentences(
  { sentences, titleSentence }: Source,
  terms: QueryTerm[],
  answerType?: AnswerType,
): ScoredSentence[] {
  const weightedTerms = terms.flatMap((term) => {
    const matchCount = sentences.filter((sentence) => mentionsTerm(sentence, term)).length;
    const weight = Math.sqrt(term.importance) * computeIdf(sentences.length + 1, matchCount);
    return matchCount > 0 ? [{ term, weight, isInTitle: mentionsTerm(titleSentence, term) }] : [];
  });
  const totalWeight = weightedTerms.reduce((sum, { weight }) => sum + weight, 0);
  // A title such as "10-minute workout" can state the fact itself.
  const candidates = answerType?.isReliable ? [...sentences, titleSentence] : sentences;

  return candidates
    .map((sentence) => {
      let score = BASE_SCORE;
      let hasDetailTerm = false;
      for (const { term, weight, isInTitle } of weightedTerms) {
        const share = (weight * (isInTitle ? TITLE_TERM_WEIGHT : 1)) / totalWeight;
        score += share * measureProximity(sentence, term);
        hasDetailTerm ||= !isInTitle && matchesTerm(term, sentence.lexemes);
      }
      score *= getTypeFactor(sentence, answerType);
      if (sentence.isStep) score *= FACTORS.isStep;
      if (sentence.isLowAccuracy) score *= FACTORS.isLowAccuracy;
      return { sentence, score, hasDetailTerm };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
