import type { Database } from '../db/pool.js';
import { findItemLexemes } from '../search/itemTextQueries.js';
import { listRelatedWords } from '../search/language/thesaurus.js';
import { collectLexemes, toLexeme } from '../search/language/tokenize.js';
import { STOP_WORDS } from '../search/language/wordLists.js';
import {
  getIntendedWord,
  IMPORTANCE,
  isSpecificTerm,
  listLexemes,
  matchesTerm,
  type QueryTerm,
} from '../search/parseQuery.js';
import type { RankedItem } from '../search/rankCandidates.js';
import type { Retrieval } from '../search/retrieveItems.js';
import { sumShares, type WeightedTerm } from '../search/scoreText.js';

/** The item that a question names is sought among this many of the best. */
const CANDIDATE_COUNT = 3;
/** Relative to a match of the typed word. */
const RELATED_WORD_WEIGHT = 0.7;

interface ItemMatch {
  terms: WeightedTerm[];
  item: RankedItem;
}

function isMatched(term: QueryTerm, { matchedTerms }: RankedItem): boolean {
  return matchedTerms.some(({ word }) => word === term.word);
}

function isTitleTerm(term: QueryTerm, { title }: RankedItem): boolean {
  return isSpecificTerm(term) && matchesTerm(term, collectLexemes(title));
}

/** A word of the title is the subject even as a verb: "forgetting" for "Why we forget". */
function weighTitleTermsAsNouns({ terms, item }: ItemMatch): ItemMatch {
  const scaledTerms = terms.map((term) =>
    isTitleTerm(term, item)
      ? { ...term, share: (term.share * IMPORTANCE.noun) / term.importance }
      : term,
  );
  const totalShare = sumShares(scaledTerms);
  const newTerms = scaledTerms.map((term) => ({ ...term, share: term.share / totalShare }));
  const matchedTerms = newTerms.filter((term) => isMatched(term, item));
  const coverage = (item.coverage * sumShares(matchedTerms)) / sumShares(item.matchedTerms);
  return { terms: newTerms, item: { ...item, matchedTerms, coverage } };
}

/** Leaves out `typedLexemes`, so that one word of an item never matches two terms. */
function addRelatedLexemes(term: WeightedTerm, typedLexemes: string[]): WeightedTerm {
  const relatedEntries = listRelatedWords(getIntendedWord(term))
    .filter((word) => !STOP_WORDS.has(word))
    .map(toLexeme)
    .filter((lexeme) => !typedLexemes.includes(lexeme))
    .map((lexeme) => [lexeme, RELATED_WORD_WEIGHT] as const);
  return { ...term, lexemeWeights: new Map([...term.lexemeWeights, ...relatedEntries]) };
}

/** Accepts a related word for each term that the item lacks: "prawns" for "shrimp". */
async function matchRelatedWords(db: Database, { terms, item }: ItemMatch): Promise<ItemMatch> {
  const typedLexemes = listLexemes(terms);
  const newTerms = terms.map((term) =>
    isSpecificTerm(term) && !isMatched(term, item) ? addRelatedLexemes(term, typedLexemes) : term,
  );
  const itemLexemes = await findItemLexemes(db, item.id, listLexemes(newTerms));
  const matchedTerms = newTerms.filter(
    (term) => isMatched(term, item) || matchesTerm(term, itemLexemes),
  );
  const addedShare = sumShares(matchedTerms) - sumShares(item.matchedTerms);
  const coverage = item.coverage + RELATED_WORD_WEIGHT * addedShare;
  return { terms: newTerms, item: { ...item, matchedTerms, coverage } };
}

/**
 * Yields `retrieval`, and then ever looser matches of the item whose title the question names.
 * Other items are not matched loosely, since most texts contain some related word by chance.
 */
export async function* relaxRetrieval(
  db: Database,
  retrieval: Retrieval,
): AsyncGenerator<Retrieval> {
  yield retrieval;
  const namedItem = retrieval.items
    .slice(0, CANDIDATE_COUNT)
    .find((item) => item.matchedTerms.some((term) => isTitleTerm(term, item)));
  if (!namedItem) return;
  const titleMatch = weighTitleTermsAsNouns({ terms: retrieval.terms, item: namedItem });
  yield { terms: titleMatch.terms, items: [titleMatch.item] };
  const relatedMatch = await matchRelatedWords(db, titleMatch);
  yield { terms: relatedMatch.terms, items: [relatedMatch.item] };
}
