import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';

import type { Snippet } from '../../services/api/types';
import { fontFamilies, textColors } from '../ui/theme';

const HIGHLIGHT_STYLE = { color: textColors.primary, fontFamily: fontFamilies.semibold };

interface HighlightedTextProps {
  text: string;
  /** Sorted, disjoint ranges in UTF-16 code units; `end` is exclusive. */
  highlights: Snippet['highlights'];
}

/** Inline content for a `Text` parent, whose size the highlights inherit. */
export function HighlightedText({ text, highlights }: HighlightedTextProps) {
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <NativeText className="bg-primary/30" style={HIGHLIGHT_STYLE}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </>
  );
}
