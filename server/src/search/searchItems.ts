import { addThumbnailUrl } from '../items/itemRows.js';
import { buildSnippet } from './buildSnippet.js';
import { listLexemes, parseQuery } from './parseQuery.js';
import type { RankedItem } from './rankCandidates.js';
import { retrieveItems, type RetrievalServices } from './retrieveItems.js';
import { listItemsWithText } from './itemTextQueries.js';
import type { SearchScope } from './searchScope.js';
import type { SearchResult } from './searchSchemas.js';

const MAX_TEXT_RESULT_COUNT = 40;
const MAX_RELATED_RESULT_COUNT = 12;
/** An item with this share of the query is a text match whatever its meaning. */
const STRONG_COVERAGE = 0.85;
/** An item with less matches only a minor word of the query. */
const MIN_COVERAGE = 0.25;
const MIN_RELATED_SCORE = 0.6;
/** As a share of the best score. Beside a clear match, only close items are worth showing. */
const MIN_RELATIVE_SCORE = 0.45;

/**
 * An item that has only part of the query is a text match if it outranks every item that has none
 * of it. Otherwise it is related, so that one shared word does not displace the better result.
 */
function groupByMatchType(items: RankedItem[]): Record<SearchResult['match_type'], RankedItem[]> {
  const bestScoreWithoutText = items.find((item) => item.coverage === 0)?.score ?? -Infinity;
  const minScore = Math.max(MIN_RELATED_SCORE, (items[0]?.score ?? 0) * MIN_RELATIVE_SCORE);
  const isTextMatch = ({ coverage, score }: RankedItem) =>
    coverage >= STRONG_COVERAGE || (coverage >= MIN_COVERAGE && score > bestScoreWithoutText);
  const isRelated = (item: RankedItem) =>
    !isTextMatch(item) && (item.score >= minScore || item.coverage >= MIN_COVERAGE);
  return {
    text: items.filter(isTextMatch).slice(0, MAX_TEXT_RESULT_COUNT),
    related: items.filter(isRelated).slice(0, MAX_RELATED_RESULT_COUNT),
  };
}

/** Returns the text matches and then the related items, each group best first. */
export async function searchItems(
  services: RetrievalServices,
  scope: SearchScope,
  text: string,
  baseUrl: string,
): Promise<SearchResult[]> {
  const query = parseQuery(text);
  const { terms, items } = await retrieveItems(services, { scope, query, isTyping: true });
  const groups = groupByMatchType(items);
  const rankedItems = new Map([...groups.text, ...groups.related].map((item) => [item.id, item]));
  const rows = await listItemsWithText(services.pool, scope.userId, [...rankedItems.keys()]);
  const lexemes = new Set(listLexemes(terms));
  return rows.map((row) => {
    const matchedTermCount = rankedItems.get(row.id)?.matchedTerms.length ?? 0;
    return {
      item: addThumbnailUrl(row, baseUrl),
      match_type: groups.text.some(({ id }) => id === row.id) ? 'text' : 'related',
      snippet: matchedTermCount > 0 ? buildSnippet(row, lexemes, matchedTermCount) : null,
    };
  });
}
