const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff]|(?![\t\n\r\f])\p{Cc}/gu;
const LIST_MARKER_PATTERN = /^(?:[-–•*·]\s+|[▢□]\s*|\d{1,2}(?:[.)]\s+|\.-\s*))/;

export function collapseWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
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
