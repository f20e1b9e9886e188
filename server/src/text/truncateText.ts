const graphemeSegmenter = new Intl.Segmenter();

/** Returns at most `maxLength` UTF-16 code units of `text`, cut at a grapheme boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Two further code units show whether the code point at the cut extends the last grapheme.
  const segments = graphemeSegmenter.segment(text.slice(0, maxLength + 2));
  return text.slice(0, segments.containing(maxLength)?.index);
}
