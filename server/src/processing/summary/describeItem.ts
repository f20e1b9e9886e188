import { parseLists } from '../../search/language/lists.js';
import { extractSentences } from '../../search/language/prose.js';
import { limitWords } from '../../search/language/sentences.js';
import { buildSearchIndex, type SearchIndex } from '../../search/searchIndex.js';
import { truncateText } from '../../text/truncateText.js';
import type { ItemText } from '../content.js';
import { deriveTitle, isOriginTitle } from './deriveTitle.js';
import { buildSummary } from './buildSummary.js';

/** The title, the summary and the embedding depend only on the opening of each field. */
const MAX_OPENING_LENGTH = 8_000;
const MAX_EMBEDDED_WORD_COUNT = 80;

export interface ItemDescription {
  title: string;
  summary: string | null;
  searchIndex: SearchIndex;
  embeddingText: string;
  /** Whether the text has measured ingredients and steps. */
  isRecipe: boolean;
}

function takeOpenings(text: ItemText): ItemText {
  const takeOpening = (field = '') => truncateText(field, MAX_OPENING_LENGTH);
  return {
    ...text,
    description: takeOpening(text.description),
    caption: takeOpening(text.caption),
    screenText: takeOpening(text.screenText),
    transcript: takeOpening(text.transcript),
    pageText: takeOpening(text.pageText),
  };
}

/** Hashtags stay in the caption, since they often name the topic. */
function buildEmbeddingText(text: ItemText, title: string, summary: string | null): string {
  const { caption = '', screenText = '', transcript = '', pageText = '' } = text;
  const speechAndScreen =
    text.notice === 'low_accuracy_transcript' ? [screenText, transcript] : [transcript, screenText];
  const parts = [
    caption.startsWith(title) || isOriginTitle(title) ? '' : title,
    caption.replaceAll('#', ''),
    text.description ? (summary ?? '') : '',
    ...[...speechAndScreen, pageText].flatMap(extractSentences),
  ];
  return limitWords([...new Set(parts)].filter(Boolean).join(' '), MAX_EMBEDDED_WORD_COUNT);
}

/** Derives everything that needs no model. */
export function describeItem(text: ItemText): ItemDescription {
  const openings = takeOpenings(text);
  const title = deriveTitle(openings);
  const summary = buildSummary(openings, title);
  return {
    title,
    summary,
    // A summary without a description only repeats the other fields, inside a fixed template.
    searchIndex: buildSearchIndex({ ...text, title, summary: text.description ? summary : null }),
    embeddingText: buildEmbeddingText(openings, title, summary),
    isRecipe: [openings.caption, openings.screenText, openings.pageText]
      .map((field) => parseLists(field ?? ''))
      .some(
        ({ isRecipe, ingredients, steps }) =>
          isRecipe && ingredients.length > 2 && steps.length > 0,
      ),
  };
}
