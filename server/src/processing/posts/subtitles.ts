import { decodeHTML } from 'entities';

const CUE_TIMING_PATTERN = /^[\d:.,]+ +--> /;
/** WebVTT tags and timestamps, and the positioning overrides that SubRip files borrow from ASS. */
const MARKUP_PATTERN = /<(?:\/?[a-z]|\d+:)[^<>]*>|\{\\[^{}]*\}/gi;

/** Converts WebVTT or SubRip subtitles to running text. */
export function convertSubtitlesToText(subtitles: string): string {
  const cues = subtitles
    .replace(/\r\n?/g, '\n')
    .split(/\n{2,}/)
    .map(parseCue)
    .filter((cue) => cue !== undefined);

  return cues
    .flatMap((cue, index) => removeRepeatedLines(cue, cues[index - 1]))
    .join(' ')
    .replace(/\s+/g, ' ');
}

interface Cue {
  timing: string;
  lines: string[];
}

/** Returns undefined for a block without a timing line: a header, a note or a style sheet. */
function parseCue(block: string): Cue | undefined {
  const blockLines = block.split('\n');
  const timingIndex = blockLines.findIndex((line) => CUE_TIMING_PATTERN.test(line));
  const timing = blockLines[timingIndex];
  if (timing === undefined) return undefined;
  const lines = blockLines
    .slice(timingIndex + 1)
    .map((line) => decodeHTML(line.replace(MARKUP_PATTERN, '')).trim())
    .filter(Boolean);
  return { timing, lines };
}

/** Segmented subtitles repeat a cue in each segment, and roll-up subtitles repeat its last line. */
function removeRepeatedLines(cue: Cue, previousCue: Cue | undefined): string[] {
  if (cue.timing === previousCue?.timing) {
    const previousLines = new Set(previousCue.lines);
    return cue.lines.filter((line) => !previousLines.has(line));
  }
  const isRollUp = cue.lines.length > 1 && cue.lines[0] === previousCue?.lines.at(-1);
  return isRollUp ? cue.lines.slice(1) : cue.lines;
}
