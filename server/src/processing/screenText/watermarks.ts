import { distance } from 'fastest-levenshtein';
import { ReadingVotes } from './readingVotes.js';
import { CERTAIN_CONFIDENCE, isInside, isSamePosition, type TextRow } from './textBox.js';
import { measureDifference } from './textSimilarity.js';

const HANDLE = /^@ ?[\w.]{3,}$/;
/** The logo that platforms stamp on downloaded videos, with its symbol read as a letter or two. */
const PLATFORM_LOGO = /^.{0,2}(?:Tik ?Tok|Instagram|CapCut)$/;
/** A watermark is small and translucent, so its readings vary far more than an overlay's. */
const MAX_DIFFERENCE_AT_SAME_POSITION = 0.5;
const MAX_DIFFERENCE_ELSEWHERE = 0.2;
const MAX_HANDLE_COUNT = 50;

/** Removes logos and account handles from the samples, and returns each handle once. */
export function extractWatermarks(samples: TextRow[][]): {
  samples: TextRow[][];
  handles: string[];
} {
  const handleRows = samples.flat().filter(({ text }) => HANDLE.test(text));
  const handles: ReadingVotes[] = [];
  for (const row of handleRows.sort((first, second) => getQuality(second) - getQuality(first))) {
    const handle = handles.find(({ best }) => isReadingOf(row, best));
    if (handle) handle.addReading(row);
    else if (handles.length < MAX_HANDLE_COUNT) handles.push(new ReadingVotes(row));
  }

  const isWatermark = (row: TextRow) =>
    PLATFORM_LOGO.test(row.text) || handles.some(({ best }) => isReadingOf(row, best));
  return {
    samples: samples.map((rows) => rows.filter((row) => !isWatermark(row))),
    handles: handles.map(({ best }) => best.text.replace(' ', '')),
  };
}

/** A complete reading must come before a piece of it. */
function getQuality({ confidence, box }: TextRow): number {
  return confidence * box.width;
}

function isReadingOf(row: TextRow, handle: TextRow): boolean {
  const difference = measureDifference(row.text, handle.text);
  if (!isSamePosition(row.box, handle.box)) {
    return row.text.startsWith('@') && difference <= MAX_DIFFERENCE_ELSEWHERE;
  }
  // Part of a watermark disappears against a light background.
  const isPiece =
    !row.text.includes(' ') &&
    isInside(row.box, handle.box) &&
    (row.minConfidence < CERTAIN_CONFIDENCE || isNearSubstring(row.text, handle.text));
  return isPiece || difference <= MAX_DIFFERENCE_AT_SAME_POSITION;
}

function isNearSubstring(text: string, longerText: string): boolean {
  const surplusLength = longerText.length - text.length;
  return distance(text, longerText) - surplusLength <= MAX_DIFFERENCE_ELSEWHERE * text.length;
}
