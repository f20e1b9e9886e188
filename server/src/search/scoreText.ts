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
  /** Based on BM25, and about 1 when each term occurs once. */
  relevance: number;
  matchedTerms: WeightedTerm[];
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

export interface WeightedTerm extends QueryTerm {
  /** The term's part of the query's weight, by importance and rarity. The shares sum to 1. */
  share: number;
}

export function sumShares(terms: WeightedTerm[]): number {
  return terms.reduce((sum, { share }) => sum + share, 0);
}

/** `matches` must hold all items that match any term. */
export function weighTerms(
  terms: QueryTerm[],
  matches: TextMatch[],
  { itemCount }: CorpusStatistics,
): WeightedTerm[] {
  const weights = terms.map((term) => {
    const matchCount = matches.filter((match) => matchTerm(term, match).weight > 0).length;
    return term.importance * computeIdf(itemCount + PRIOR_ITEM_COUNT, Math.max(matchCount, 1));
  });
  const queryWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return terms.map((term, index) => ({ ...term, share: (weights[index] ?? 0) / queryWeight }));
}

export function scoreText(
  terms: WeightedTerm[],
  match: TextMatch,
  { meanWordCount }: CorpusStatistics,
): TextScore {
  const lengthFactor = 1 - BM25_B + (BM25_B * match.wordCount) / (meanWordCount || 1);
  const matchedTerms: WeightedTerm[] = [];
  let coverage = 0;
  let bm25 = 0;
  for (const term of terms) {
    const { weight, frequency } = matchTerm(term, match);
    if (weight === 0) continue;
    matchedTerms.push(term);
    coverage += weight * term.share;
    bm25 +=
      (weight * term.share * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthFactor);
  }
  // Scaling by coverage keeps one frequent word from outweighing the rest of the query.
  return { id: match.id, matchedTerms, coverage, relevance: (coverage * (coverage + bm25)) / 2 };
}
