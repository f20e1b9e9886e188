import { decodeText } from './decodeText.js';
import { MAX_PAGE_TEXT_LENGTH, type DocumentInput, type ParsedPage } from './parsedPage.js';
import { unwrapLines } from './unwrapLines.js';

/** Leaves room for the white space that unwrapping removes. */
const MAX_SOURCE_LENGTH = 4 * MAX_PAGE_TEXT_LENGTH;

export function extractPlainText(input: DocumentInput): ParsedPage {
  const pageText = unwrapLines(decodeText(input).trimStart().slice(0, MAX_SOURCE_LENGTH));
  if (!pageText) return { status: 'empty' };
  return { status: 'content', fields: { pageText }, coverUrls: [] };
}
