import { CATEGORIES } from '../items/itemEnums.js';
import { measureCategorySimilarity } from '../processing/category/classifyItem.js';
import { collectLexemes } from './language/tokenize.js';
import { matchesTerm } from './parseQuery.js';
import { sumShares, type TextScore } from './scoreText.js';
import type { Candidate } from './searchQueries.js';
import { computeCosine, decodeEmbedding } from './vectors.js';

/** Relative to the text relevance, which is about 1 for an item that has every term once. */
const WEIGHTS = { title: 0.4, similarity: 3, categoryDistance: 1.2 };

export interface RankedItem extends TextScore {
  title: string;
  /** The cosine between the query and the item's opening words. */
  similarity: number;
  score: number;
}

/** Returns, for each category, how much less the query resembles it than the nearest one. */
function measureCategoryDistances(embedding: Float32Array): Map<string, number> {
  const similarities = CATEGORIES.map((category) => measureCategorySimilarity(embedding, category));
  const maxSimilarity = Math.max(...similarities);
  return new Map(
    CATEGORIES.map((category, index) => [category, maxSimilarity - (similarities[index] ?? 0)]),
  );
}

function measureTitleCoverage(title: string, { matchedTerms, coverage }: TextScore): number {
  if (coverage === 0) return 0;
  const titleLexemes = collectLexemes(title);
  const titleTerms = matchedTerms.filter((term) => matchesTerm(term, titleLexemes));
  return coverage * sumShares(titleTerms);
}

/** Combines words and meaning into one score, best first. Without `embedding`, words decide. */
export function rankCandidates(
  candidates: Candidate[],
  textScores: TextScore[],
  embedding?: Float32Array,
): RankedItem[] {
  const textScoreById = new Map(textScores.map((score) => [score.id, score]));
  const categoryDistances = embedding && measureCategoryDistances(embedding);
  return candidates
    .map(({ id, title, category, embedding: itemEmbedding }) => {
      const textScore = textScoreById.get(id) ?? {
        id,
        coverage: 0,
        relevance: 0,
        matchedTerms: [],
      };
      const similarity =
        embedding && itemEmbedding ? computeCosine(embedding, decodeEmbedding(itemEmbedding)) : 0;
      const score =
        textScore.relevance +
        WEIGHTS.title * measureTitleCoverage(title, textScore) +
        WEIGHTS.similarity * similarity -
        WEIGHTS.categoryDistance * (categoryDistances?.get(category) ?? 0);
      return { ...textScore, title, similarity, score };
    })
    .sort((first, second) => second.score - first.score);
}
