import { Readability } from '@mozilla/readability';
import { readBlocks, toComparisonKey, type TextBlock } from './textBlocks.js';

export interface Article {
  blocks: TextBlock[];
  byline?: string;
}

/** Finds the main text. Readability changes `document`, so this must be its last reader. */
export function readArticle(document: Document, title: string | undefined): Article {
  const article = new Readability(document, {
    disableJSONLD: true,
    serializer: readBlocks,
  }).parse();
  const titleKey = toComparisonKey(title ?? '');
  const blocks = (article?.content ?? []).filter(
    ({ text }, index, allBlocks) =>
      index > 2 || allBlocks.length === 1 || toComparisonKey(text) !== titleKey,
  );
  return { blocks, byline: article?.byline ?? undefined };
}
