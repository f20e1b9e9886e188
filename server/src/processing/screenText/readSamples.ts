import type { ImageReading } from './findUnchangedRow.js';
import { groupBlocks } from './groupBlocks.js';
import { isSamePicture, type RgbImage } from './rgbImage.js';
import type { RowReader } from './rowReader.js';
import type { TextRow } from './textBox.js';
import { countWords } from './textSimilarity.js';
import { isSameText } from './trackRows.js';

/** Overlays are large, so a video frame can be searched at a lower resolution than a photo. */
const FRAME_DETECTION_PIXELS = 352 * 640;
/** Word-by-word captions show at most this many words at a time. */
const MAX_FRAGMENT_WORDS = 4;

interface Sample {
  frame: RgbImage;
  /** The frames one second before and after, where the video has them. */
  adjacentFrames: RgbImage[];
}

type SampleReading = Sample & { rows: TextRow[] };

/** Returns the rows of every second one of `frames`, which are one second apart. */
export async function readSamples(
  rowReader: RowReader,
  frames: AsyncIterable<RgbImage>,
): Promise<TextRow[][]> {
  const rowsBySample: TextRow[][] = [];
  let lastRead: ImageReading | undefined;
  // A sample is finished once the rows of the next one are known.
  let pending: SampleReading | undefined;
  async function finishPending(nextRows: TextRow[]): Promise<void> {
    if (!pending) return;
    const adjacentRows = [...(rowsBySample.at(-1) ?? []), ...nextRows];
    rowsBySample.push(await dropFragments(rowReader, pending, adjacentRows));
  }

  for await (const sample of selectSamples(frames)) {
    const image = sample.frame;
    if (!lastRead || !isSamePicture(lastRead.image, image)) {
      const rows = await rowReader.readImage(image, FRAME_DETECTION_PIXELS, lastRead);
      lastRead = { image, rows };
    }
    await finishPending(lastRead.rows);
    pending = { ...sample, rows: lastRead.rows };
  }
  await finishPending([]);
  return rowsBySample;
}

/**
 * Removes fragments of word-by-word captions: a few words that are on screen neither a second
 * before nor a second after. A short label that stays for two seconds is kept.
 */
async function dropFragments(
  rowReader: RowReader,
  { rows, adjacentFrames }: SampleReading,
  adjacentRows: TextRow[],
): Promise<TextRow[]> {
  if (adjacentFrames.length === 0) return rows;
  const isAbsentFrom = (others: TextRow[]) => (row: TextRow) =>
    !others.some((other) => isSameText(row, other));

  let fragments = groupBlocks(rows)
    .filter((block) => countWords(block.map(({ text }) => text).join(' ')) <= MAX_FRAGMENT_WORDS)
    .flat()
    .filter(isAbsentFrom(adjacentRows));
  for (const frame of adjacentFrames) {
    const boxes = fragments.map(({ box }) => box);
    fragments = fragments.filter(isAbsentFrom(await rowReader.readBoxes(frame, boxes)));
  }
  return rows.filter((row) => !fragments.includes(row));
}

async function* selectSamples(frames: AsyncIterable<RgbImage>): AsyncGenerator<Sample> {
  let framesBefore: RgbImage[] = [];
  let sampledFrame: RgbImage | undefined;
  for await (const frame of frames) {
    if (sampledFrame) {
      yield { frame: sampledFrame, adjacentFrames: [frame, ...framesBefore] };
      framesBefore = [frame];
      sampledFrame = undefined;
    } else {
      sampledFrame = frame;
    }
  }
  if (sampledFrame) yield { frame: sampledFrame, adjacentFrames: framesBefore };
}
