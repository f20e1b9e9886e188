import { truncateText } from '../../../text/truncateText.js';
import type { SourcePage } from './dom/sourcePage.js';
import { readLines } from './dom/textBlocks.js';

/** Bounds the comparisons of titles with headings, which are quadratic. */
export const MAX_COMPARED_TITLE_LENGTH = 1_000;

export interface Heading {
  element: Element;
  text: string;
}

export function listHeadings(page: SourcePage, tagName: 'h1' | 'h2'): Heading[] {
  return page.listElements(tagName).map((element) => ({
    element,
    text: truncateText(readLines(element).join(' '), MAX_COMPARED_TITLE_LENGTH),
  }));
}
