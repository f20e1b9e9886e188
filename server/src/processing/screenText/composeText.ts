import { groupBlocks } from './groupBlocks.js';
import { joinWrappedRows } from './joinWrappedRows.js';
import { markMissingQuantity } from './quantities.js';
import { sortSteps } from './stepNumbers.js';
import { isSamePosition, type TextRow } from './textBox.js';
import { toComparisonKey } from './textSimilarity.js';
import { stabilizeRows } from './trackRows.js';
import { extractWatermarks } from './watermarks.js';

/** Shapes in a picture are often read as a character or two. */
const MIN_KEY_LENGTH = 3;
const SHORT_QUANTITY = /^(?:\p{Sc}\p{N}|\p{N}[\p{Sc}g])$/u;

interface Line {
  text: string;
  key: string;
  rows: TextRow[];
}

/** Returns each line of a video's samples once, in first-seen order. */
export function composeVideoText(rowsBySample: TextRow[][]): string | undefined {
  const { samples, handles } = extractWatermarks(rowsBySample);
  const linesBySample = stabilizeRows(samples).map(layOutLines);
  const partialKeys = findPartialKeys(linesBySample);
  const completeLines = linesBySample.map((lines) =>
    lines.filter(({ key }) => !partialKeys.has(key)),
  );
  return joinLines(completeLines, handles);
}

/** Returns the lines of a carousel in order. A line that repeats on later images appears once. */
export function composePhotoText(rowsByImage: TextRow[][]): string | undefined {
  const { samples, handles } = extractWatermarks(rowsByImage);
  return joinLines(samples.map(layOutLines), handles);
}

function layOutLines(sample: TextRow[]): Line[] {
  return groupBlocks(sample)
    .flatMap(joinWrappedRows)
    .map((rows) => {
      const text = markMissingQuantity(rows.map((row) => row.text).join(' '));
      return { text, key: toComparisonKey(text), rows };
    })
    .filter(({ key }) => key.length >= MIN_KEY_LENGTH || SHORT_QUANTITY.test(key));
}

/** Finds lines that were sampled while being typed out or partly hidden, and complete nearby. */
function findPartialKeys(linesBySample: Line[][]): Set<string> {
  const partialLines = linesBySample.flatMap((lines, index) => {
    const neighbors = [index - 1, index + 1].flatMap((other) => linesBySample[other] ?? []);
    return lines.filter((line) => neighbors.some((neighbor) => isPartOf(line, neighbor)));
  });
  return new Set(partialLines.map(({ key }) => key));
}

function isPartOf(line: Line, other: Line): boolean {
  if (line.key === other.key) return false;
  const [before, after] = other.key.split(line.key);
  // "5 reps" is not part of "15 reps".
  const splitsNumber =
    /^\d\d$/.test(`${before?.at(-1)}${line.key.at(0)}`) ||
    /^\d\d$/.test(`${line.key.at(-1)}${after?.at(0)}`);
  return (
    after !== undefined &&
    !splitsNumber &&
    line.rows.every((row) => other.rows.some(({ box }) => isSamePosition(row.box, box)))
  );
}

function joinLines(linesBySample: Line[][], handles: string[]): string | undefined {
  const seenKeys = new Set<string>();
  const texts = linesBySample.flatMap((lines) => {
    // A line may repeat within one image, such as an ingredient of both dough and filling.
    const newLines = lines.filter(({ key }) => !seenKeys.has(key));
    for (const { key } of newLines) seenKeys.add(key);
    return newLines.map(({ text }) => text);
  });
  return [...sortSteps(texts), ...handles].join('\n') || undefined;
}
