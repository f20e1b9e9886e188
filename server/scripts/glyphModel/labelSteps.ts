/** A glyph's class and its horizontal extent, measured in time steps. */
interface GlyphExtent {
  classIndex: number;
  start: number;
  end: number;
}

/** A step has the class of the glyph that covers its centre. A narrow glyph gets the nearest step. */
export function labelSteps(stepCount: number, glyphs: GlyphExtent[]): number[] {
  return Array.from({ length: stepCount }, (_value, step) => {
    const glyph = glyphs.find(
      ({ start, end }) =>
        (start <= step + 0.5 && step + 0.5 <= end) || Math.floor((start + end) / 2) === step,
    );
    return glyph?.classIndex ?? 0;
  });
}
