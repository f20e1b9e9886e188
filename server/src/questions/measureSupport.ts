import { isEnglishWord } from '../search/language/dictionary.js';
import { getIntendedWord } from '../search/parseQuery.js';
import type { RankedItem } from '../search/rankCandidates.js';
import { sumShares, type WeightedTerm } from '../search/scoreText.js';
import { measureProximity, mentionsTerm } from './scoreSentences.js';
import type { Sentence, Source } from './sources.js';

/** A missing name rules an item out sooner than another missing word: "wine bar in Paris". */
const MISSING_NAME_PENALTY = 0.6;
/** The part of a term's weight that it keeps anywhere in the item, however far from the rest. */
const DISTANT_TERM_WEIGHT = 0.5;

/** Returns the share of the question's weight that the item matches, from 0 to 1. */
export function measureItemSupport(
  terms: WeightedTerm[],
  { matchedTerms, coverage }: RankedItem,
  names: ReadonlySet<string>,
): number {
  const missingNames = terms
    .filter((term) => !matchedTerms.includes(term))
    .filter((term) => names.has(term.word) || !isEnglishWord(getIntendedWord(term)));
  return coverage / (1 + MISSING_NAME_PENALTY * sumShares(missingNames));
}

/**
 * Returns how close together the matched terms are in the item's best passage, from 0.5 to 1.
 * A long article contains most words somewhere, which does not make it an answer.
 */
export function measureConcentration(
  { sentences, titleSentence }: Source,
  { matchedTerms }: RankedItem,
): number {
  // A term that no sentence has matched the title, the link, the author or the category.
  const bodyTerms = matchedTerms.filter(
    (term) =>
      !term.category &&
      !mentionsTerm(titleSentence, term) &&
      sentences.some((sentence) => mentionsTerm(sentence, term)),
  );
  const measureDistantShare = (sentence: Sentence) =>
    bodyTerms.reduce((sum, term) => sum + term.share * (1 - measureProximity(sentence, term)), 0);
  const minDistantShare = sentences.reduce(
    (minimum, sentence) => Math.min(minimum, measureDistantShare(sentence)),
    sumShares(bodyTerms),
  );
  return 1 - ((1 - DISTANT_TERM_WEIGHT) * minDistantShare) / sumShares(matchedTerms);
}
