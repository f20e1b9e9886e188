import type { QueryTerm } from './parseQuery.js';
import type { CorpusStatistics, TextMatch } from './searchQueries.js';

const BM25_K1 = 1.2;
const BM25_B = 0.6;
/** Added to the item count, so that in a library of one item its words still count as rare. */
const PRIOR_ITEM_COUNT = 50;
/** For a word such as "workout", being in the category counts for more than containing it. */
const CATEGORY_WORD_WEIGHT = 0.6;

export interface TextScore {
  id: string;
  /** The share of the query's weight that the item matches, from 0 to 1. */
  coverage: number;
  /** BM25 divided by the query's weight: about 1 when each term occurs once. */
  relevance: number;
  /** The number of terms that the item matches. */
  matchedTermCount: number;
}

export function computeIdf(documentCount: number, matchCount: number): number {
  return Math.log(1 + (documentCount - matchCount + 0.5) / (matchCount + 0.5));
}

function matchTerm(term: QueryTerm, match: TextMatch): { weight: number; frequency: number } {
  let weight = 0;
  let frequency = 0;
  for (const [lexeme, lexemeFrequency] of match.frequencies) {
    const lexemeWeight = term.lexemeWeights.get(lexeme) ?? 0;
    if (lexemeWeight > weight) [weight, frequency] = [lexemeWeight, lexemeFrequency];
  }
  if (!term.category) return { weight, frequency };
  if (term.category === match.category) return { weight: 1, frequency: frequency + 1 };
  return { weight: weight * CATEGORY_WORD_WEIGHT, frequency };
}

export function isTermMatched(term: QueryTerm, matches: TextMatch[]): boolean {
  return matches.some((match) => matchTerm(term, match).weight > 0);
}

/** Scores every match by BM25, best first. `matches` must hold all items that match any term. */
export function scoreText(
  terms: QueryTerm[],
  matches: TextMatch[],
  { itemCount, meanWordCount }: CorpusStatistics,
): TextScore[] {
  const weightedTerms = terms.map((term) => {
    const matchCount = matches.filter((match) => matchTerm(term, match).weight > 0).length;
    const idf = computeIdf(itemCount + PRIOR_ITEM_COUNT, Math.max(matchCount, 1));
    return { term, termWeight: term.importance * idf };
  });
  const queryWeight = weightedTerms.reduce((sum, { termWeight }) => sum + termWeight, 0);

  return matches
    .map((match) => {
      const lengthFactor = 1 - BM25_B + (BM25_B * match.wordCount) / (meanWordCount || 1);
      const score = { id: match.id, coverage: 0, relevance: 0, matchedTermCount: 0 };
      for (const { term, termWeight } of weightedTerms) {
        const { weight, frequency } = matchTerm(term, match);
        const share = (weight * termWeight) / queryWeight;
        score.coverage += share;
        score.matchedTermCount += Math.sign(weight);
        score.relevance +=
          (share * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthFactor);
      }
      return score;
    })
    .sort((first, second) => second.coverage + second.relevance - first.coverage - first.relevance);
}
