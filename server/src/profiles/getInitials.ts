const graphemeSegmenter = new Intl.Segmenter();

/** Returns the first characters of the first and last words of `displayName`. */
export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map((word) => graphemeSegmenter.segment(word).containing(0)?.segment)
    .join('')
    .toUpperCase();
}
