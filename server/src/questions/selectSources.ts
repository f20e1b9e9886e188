import type { Database } from '../db/pool.js';
import { listWords } from '../search/language/tokenize.js';
import type { QueryTerm } from '../search/parseQuery.js';
import type { RankedItem } from '../search/rankCandidates.js';
import type { Retrieval } from '../search/retrieveItems.js';
import { listItemsWithText } from '../search/itemTextQueries.js';
import { measureConcentration, measureItemSupport } from './measureSupport.js';
import { createSource, type Source } from './sources.js';

export const RETRIEVED_ITEM_COUNT = 12;
/** Only this many of the retrieved items are split into sentences. */
const READ_ITEM_COUNT = 4;
const MAX_SOURCE_COUNT = 2;

/** An item that is named as the save in question must match most of the question. */
const MIN_NAMING_SUPPORT = 0.6;
/** A question about a detail often uses other words than the item, so meaning counts too. */
const MIN_DETAIL_SUPPORT = 0.3;
/** One shared word is often chance: "car battery" and the battery of a phone. */
const MIN_SINGLE_TERM_SUPPORT = 0.55;
const MIN_DETAIL_CONFIDENCE = 0.47;
const SIMILARITY_WEIGHT = 0.3;
const RELEVANCE_WEIGHT = 0.2;
/** A further item that is listed has this share of the best item's coverage. */
const MIN_RELATIVE_COVERAGE = 0.75;
/** A further item that is quoted has this share of the best item's score. */
const MIN_RELATIVE_SCORE = 0.93;

interface SupportedItem extends RankedItem {
  support: number;
}

export interface SupportedSource extends Source {
  /** The share of the question that the item matches. */
  support: number;
  missingTerms: QueryTerm[];
}

/** Returns the folded words that the user capitalized inside the sentence. */
function findNames(question: string): Set<string> {
  const capitalizedWords = question.match(/(?<=\p{Ll} )\p{Lu}\p{Ll}+/gu) ?? [];
  return new Set(capitalizedWords.flatMap(listWords));
}

function addSupport({ terms, items }: Retrieval, question: string): SupportedItem[] {
  const names = findNames(question);
  return items
    .slice(0, RETRIEVED_ITEM_COUNT)
    .map((item) => ({ ...item, support: measureItemSupport(terms, item, names) }));
}

/** Returns the ids of the items that match a question such as "which workouts did I save". */
export function selectListedItemIds(retrieval: Retrieval, question: string): string[] {
  const items = addSupport(retrieval, question).filter(
    ({ support }) => support >= MIN_NAMING_SUPPORT,
  );
  const bestCoverage = Math.max(...items.map(({ coverage }) => coverage));
  return items
    .filter(({ coverage }) => coverage >= bestCoverage * MIN_RELATIVE_COVERAGE)
    .map(({ id }) => id);
}

/** Returns the one or two items to quote, or none when the saves do not answer the question. */
export async function selectSources(
  db: Database,
  userId: string,
  retrieval: Retrieval,
  { question, isDetail }: { question: string; isDetail: boolean },
): Promise<SupportedSource[]> {
  const candidates = addSupport(retrieval, question)
    .filter(({ support }) => support >= (isDetail ? MIN_DETAIL_SUPPORT : MIN_NAMING_SUPPORT))
    .filter(
      ({ support, matchedTerms }) => matchedTerms.length > 1 || support >= MIN_SINGLE_TERM_SUPPORT,
    )
    .slice(0, READ_ITEM_COUNT);
  const rows = await listItemsWithText(
    db,
    userId,
    candidates.map(({ id }) => id),
  );
  const sources = rows.flatMap((row) => {
    const item = candidates.find(({ id }) => id === row.id);
    if (!item) return [];
    const source = createSource(row);
    const confidence =
      item.support * measureConcentration(source, item) + SIMILARITY_WEIGHT * item.similarity;
    if (isDetail && confidence < MIN_DETAIL_CONFIDENCE) return [];
    const missingTerms = retrieval.terms.filter((term) => !item.matchedTerms.includes(term));
    const score = confidence + RELEVANCE_WEIGHT * item.relevance;
    return [{ ...source, support: item.support, missingTerms, score }];
  });
  const [best] = sources.sort((first, second) => second.score - first.score);
  return sources
    .filter(({ score }) => best && score >= best.score * MIN_RELATIVE_SCORE)
    .slice(0, MAX_SOURCE_COUNT);
}
