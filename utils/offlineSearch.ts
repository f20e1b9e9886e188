import type { ItemSummary, SearchResult, Snippet, SnippetField } from '../services/api/types';

/** A list entry, or a whole item when its details are cached. */
type SearchableItem = ItemSummary & Partial<Record<SnippetField, string | null>>;

/** In the order in which a field is preferred for the snippet. */
const FIELDS = ['title', 'summary', 'transcript', 'screen_text', 'caption', 'page_text'] as const;
const MAX_RESULT_COUNT = 50;
const SNIPPET_LENGTH = 160;
const SNIPPET_LEAD_LENGTH = 40;
/** The share of the best score below which an item has matched only common words. */
const MIN_RELATIVE_SCORE = 0.5;

const foldedFieldsByItem = new WeakMap<SearchableItem, string[]>();

/**
 * Finds the items in which a word starts with a word of `text`, ignoring case and accents. Rare
 * words count for more than common ones, so the filler in a plain-language query does no harm.
 */
export function searchItems(items: SearchableItem[], text: string): SearchResult[] {
  const terms = [...new Set(foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu))];
  const scores = new Map<SearchableItem, number>();

  for (const term of terms) {
    const pattern = createTermPattern([term]);
    const matchingItems = items.filter((item) =>
      getFoldedFields(item).some((field) => field.search(pattern) >= 0),
    );
    const weight = term.length * Math.log(1 + items.length / matchingItems.length);
    for (const item of matchingItems) scores.set(item, (scores.get(item) ?? 0) + weight);
  }

  const minScore = Math.max(...scores.values()) * MIN_RELATIVE_SCORE;
  return [...scores]
    .filter(([, score]) => score >= minScore)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_RESULT_COUNT)
    .map(([item]) => ({ item, match_type: 'text', snippet: buildSnippet(item, terms) }));
}

/** Lower-cases `text` and removes its accents. Offsets in the result are valid in `text`. */
function foldText(text: string): string {
  return text
    .replace(/[\u00c0-\u052f\u1e00-\u1fff]/g, (letter) => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}

function getFoldedFields(item: SearchableItem): string[] {
  const fields = foldedFieldsByItem.get(item) ?? FIELDS.map((field) => foldText(item[field] ?? ''));
  foldedFieldsByItem.set(item, fields);
  return fields;
}

/** Only a Latin term must start a word: other scripts may be written without spaces. */
function createTermPattern(terms: string[]): RegExp {
  const alternatives = terms.map((term) => (/^\w/.test(term) ? `\\b${term}` : term));
  return new RegExp(alternatives.join('|'), 'g');
}

/** Shows the first occurrence of the longest term that the item contains. */
function buildSnippet(item: SearchableItem, terms: string[]): Snippet | null {
  const foldedFields = getFoldedFields(item);
  const longestTermsFirst = [...terms].sort((a, b) => b.length - a.length);

  for (const term of longestTermsFirst) {
    for (const [index, field] of FIELDS.entries()) {
      const offset = foldedFields[index]?.search(createTermPattern([term])) ?? -1;
      if (offset < 0) continue;

      const text = extractExcerpt(item[field] ?? '', offset);
      const highlights = [...foldText(text).matchAll(createTermPattern(longestTermsFirst))].map(
        (match) => ({ start: match.index, end: match.index + match[0].length }),
      );
      return { field, text, highlights };
    }
  }
  return null;
}

function extractExcerpt(text: string, offset: number): string {
  const start = Math.max(0, offset - SNIPPET_LEAD_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const lead = text.slice(start, offset);
  const tail = text.slice(offset, end);

  // Each cut drops the partial word at that end.
  return [
    start > 0 ? lead.replace(/^(\S*\s)?/, '…') : lead,
    end < text.length ? tail.replace(/(\s\S*)?$/, '…') : tail,
  ]
    .join('')
    .replace(/\s+/g, ' ');
}
