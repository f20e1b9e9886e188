import { decodeHTML } from 'entities';
import { parseHtml } from './parseHtml.js';
import { collapseWhitespace } from './strings.js';
import { readLines } from './textBlocks.js';

const TAG_PATTERN = /<\/?[a-z][^<>]*>/i;
const ENTITY_PATTERN = /&#?\w+;/;
/** Publishing tools often escape a value that is already escaped. */
const MAX_DECODE_COUNT = 2;

function decodeMarkup(text: string): string {
  if (!TAG_PATTERN.test(text)) return ENTITY_PATTERN.test(text) ? decodeHTML(text) : text;
  return readLines(parseHtml(`<body>${text.replaceAll('\n', '<br>')}`).document.body).join('\n');
}

/** Returns the plain-text lines of a metadata value that may hold tags and entities. */
export function splitMarkupLines(value: string): string[] {
  let text = value;
  for (let count = 0; count < MAX_DECODE_COUNT; count++) text = decodeMarkup(text);
  return text
    .split(/[\r\n]/)
    .map(collapseWhitespace)
    .filter(Boolean);
}
