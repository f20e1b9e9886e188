import { Readability } from '@mozilla/readability';
import { countCharacters, readBlocks, type TextBlock } from '../dom/textBlocks.js';
import { removeClutter } from './clutter.js';

const MAX_LINK_DENSITY = 0.5;
const MIN_ARTICLE_LENGTH = 200;
/** Below this length, Readability runs again with looser rules. Its default is 500. */
const MIN_SUPPLEMENT_LENGTH = 100;
const MIN_PROSE_BLOCK_LENGTH = 80;
const MIN_MISSED_PROSE_LENGTH = 600;
/** Pages keep data for their scripts in hidden elements. */
const JSON_PATTERN = /^\[?\{\s*"|^\["/;

interface ArticleOptions {
  title: string | undefined;
  /** True when the text only follows a recipe or a product, so that a short one is plausible. */
  isSupplementary: boolean;
}

export interface Article {
  blocks: TextBlock[];
  byline?: string;
}

const isUnlinked = ({ linkDensity }: TextBlock) => linkDensity < MAX_LINK_DENSITY;

/** True when Readability chose a teaser list or a legal notice and left the prose behind. */
function hasMissedContent(articleBlocks: TextBlock[], pageBlocks: TextBlock[]): boolean {
  const proseBlocks = pageBlocks.filter(({ text }) => text.length >= MIN_PROSE_BLOCK_LENGTH);
  return (
    countCharacters(articleBlocks.filter(isUnlinked)) < MIN_ARTICLE_LENGTH &&
    countCharacters(proseBlocks.filter(isUnlinked)) > MIN_MISSED_PROSE_LENGTH
  );
}

function listBlocksAfterTitle(pageBlocks: TextBlock[], title: string): TextBlock[] {
  const titleIndex = pageBlocks.findIndex(({ type, text }) => type === 'heading' && text === title);
  return pageBlocks.slice(titleIndex + 1).filter(isUnlinked);
}

/**
 * Finds the main text among `pageBlocks`, which are the blocks of the whole `document`.
 * Readability changes `document`, so this must be its last reader.
 */
export function readArticle(
  document: Document,
  pageBlocks: TextBlock[],
  { title = '', isSupplementary }: ArticleOptions,
): Article {
  // Readability compares each heading with the document's title, which has no length limit.
  document.title = title;
  const charThreshold = isSupplementary ? MIN_SUPPLEMENT_LENGTH : undefined;
  const article = new Readability(document, {
    charThreshold,
    disableJSONLD: true,
    keepClasses: true,
    serializer: readBlocks,
  }).parse();
  const articleBlocks = article?.content ?? [];
  const textBlocks = pageBlocks.filter(({ text }) => !JSON_PATTERN.test(text));
  const blocks = hasMissedContent(articleBlocks, textBlocks)
    ? listBlocksAfterTitle(textBlocks, title)
    : articleBlocks;
  return { blocks: removeClutter(blocks, title), byline: article?.byline ?? undefined };
}
