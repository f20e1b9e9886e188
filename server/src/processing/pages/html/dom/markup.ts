import { parseHtml } from './parseHtml.js';
import { collapseWhitespace } from './strings.js';
import { readLines } from './textBlocks.js';

const MARKUP_PATTERN = /<\/?[a-z][^<>]*>|&#?\w+;/i;
/** Publishing tools often escape a value that is already escaped. */
const MAX_DECODE_COUNT = 2;

/** Returns the plain-text lines of a metadata value that may hold tags and entities. */
export function splitMarkupLines(value: string): string[] {
  let text = value;
  for (let count = 0; count < MAX_DECODE_COUNT && MARKUP_PATTERN.test(text); count++) {
    text = readLines(parseHtml(`<body>${text.replaceAll('\n', '<br>')}`).document.body).join('\n');
  }
  return text
    .split(/[\r\n]/)
    .map(collapseWhitespace)
    .filter(Boolean);
}
