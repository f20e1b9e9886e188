import { Fragment } from 'react';

import { Text } from '../ui/Text';
import { fontFamilies } from '../ui/theme';

interface HighlightedTextProps {
  text: string;
  /** Sorted, disjoint ranges in UTF-16 code units; `end` is exclusive. */
  highlights: { start: number; end: number }[];
}

/** Inline content for a `Text` parent. */
export function HighlightedText({ text, highlights }: HighlightedTextProps) {
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text className="bg-primary/30" style={{ fontFamily: fontFamilies.semibold }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </>
  );
}
