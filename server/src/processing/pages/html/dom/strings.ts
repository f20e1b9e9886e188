const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff]|(?![\t\n\r\f])\p{Cc}/gu;
/** Matches no single space, so that text which is already collapsed is not copied. */
const WHITESPACE_RUN_PATTERN = /\s{2,}|[^\S ]/g;
const LIST_MARKER_PATTERN = /^(?:[-–•*·]\s+|[▢□]\s*|\d{1,2}(?:[.)]\s+|\.-\s*))/;

export function collapseWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(WHITESPACE_RUN_PATTERN, ' ').trim();
}

/** Keeps lower-case letters and digits only, for comparisons that ignore formatting. */
export function toComparisonKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

export function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER_PATTERN, '');
}

export function endsSentence(text: string): boolean {
  return /[.!?…。！？]["'”’»)\]]*$/.test(text);
}
