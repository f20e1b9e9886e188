import { isEnglishWord } from '../search/language/dictionary.js';

import type { RankedItem } from '../search/rankCandidates.js';
import type { WeightedTerm } from '../search/scoreText.js';
import { measureProximity, mentionsTerm } from './scoreSentences.js';
import type { Source } from './sources.js';

/** A missing name rules an item out sooner than another missing word: "wine bar in Paris". */
const MISSING_NAME_PENALTY = 0.6;
/** The part of a term's weight that it earns anywhere in the item, however far from the rest. */
const DISTANT_TERM_WEIGHT = 0.5;

/** Returns the share of the question's weight that the item matches, from 0 to 1. */
export function measureItemSupport(
  terms: WeightedTerm[],
  { matchedTerms, coverage }: RankedItem,
  names: ReadonlySet<string>,
): number {
  const missingNameShare = terms
    .filter((term) => !matchedTerms.includes(term))
    .filter((term) => names.has(term.word) || !isEnglishWord(term.replacement ?? term.word))
    .reduce((sum, { share }) => sum + share, 0);
  return coverage / (1 + MISSING_NAME_PENALTY * missingNameShare);
}

/**
 * Returns how close together the matched terms stand in the item's best passage, from 0.5 to 1.
 * A long article contains most words somewhere, which does not make it an answer.
 */
export function measureConcentration(
  { sentences, titleSentence }: Source,
  { matchedTerms }: RankedItem,
): number {
  const totalShare = matchedTerms.reduce((sum, { share }) => sum + share, 0);
  // A term that no sentence has matched the title, the link, the author or the category.
  const bodyTerms = matchedTerms.filter(
    (term) =>
      !term.category &&
      !mentionsTerm(titleSentence, term) &&
      sentences.some((sentence) => mentionsTerm(sentence, term)),
  );
  const distantShare = sentences.reduce(
    (minimum, sentence) =>
      Math.min(
        minimum,
        bodyTerms.reduce(
          (sum, term) => sum + term.share * (1 - measureProximity(sentence, term)),
          0,
        ),
      ),
    bodyTerms.reduce((sum, { share }) => sum + share, 0),
  );
  return 1 - ((1 - DISTANT_TERM_WEIGHT) * distantShare) / totalShare;
}
