import { TaskPool } from '../../tasks/taskPool.js';
import { groupBlocks } from './groupBlocks.js';
import { isSamePicture, type RgbImage } from './rgbImage.js';
import type { ScreenTextTasks } from './screenTextTasks.js';
import type { TextRow } from './textBox.js';
import { countWords } from './textSimilarity.js';
import { isSameText } from './trackRows.js';

/** Overlays are large, so a video frame can be searched at a lower resolution than a photo. */
const FRAME_DETECTION_PIXELS = 352 * 640;
const PHOTO_DETECTION_PIXELS = 960 * 960;
/** Word-by-word captions show at most this many words at a time. */
const MAX_FRAGMENT_WORDS = 4;
const TASK_TIMEOUT_MS = 180_000;

interface Sample {
  frame: RgbImage;
  /** The frames one second before and after, where the video has them. */
  adjacentFrames: RgbImage[];
}

type SampleReading = Sample & { rows: TextRow[] };

/** Reads text in a child process, one image per task, so that concurrent calls interleave. */
export class ScreenTextReader {
  private readonly pool = new TaskPool<ScreenTextTasks>({
    moduleUrl: new URL('./screenTextTasks', import.meta.url),
    processCount: 1,
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });

  /** Reads every second one of `frames`, which are one second apart. */
  async readFrames(
    frames: AsyncIterable<RgbImage>,
    signal: AbortSignal,
  ): Promise<string | undefined> {
    const rowsBySample: TextRow[][] = [];
    let lastRead: SampleReading | undefined;
    // A sample is finished once the rows of the next one are known.
    let pending: SampleReading | undefined;
    const finishPending = async (nextRows: TextRow[]) => {
      if (!pending) return;
      const adjacentRows = [...(rowsBySample.at(-1) ?? []), ...nextRows];
      rowsBySample.push(await this.dropFragments(pending, adjacentRows, signal));
    };

    for await (const sample of selectSamples(frames)) {
      if (!lastRead || !isSamePicture(lastRead.frame, sample.frame)) {
        const input = { image: sample.frame, detectionPixels: FRAME_DETECTION_PIXELS };
        lastRead = {
          ...sample,
          rows: await this.pool.run('readImage', input, toRunOptions(signal)),
        };
      }
      await finishPending(lastRead.rows);
      pending = { ...sample, rows: lastRead.rows };
    }
    await finishPending([]);
    return this.pool.run('composeVideoText', rowsBySample, toRunOptions(signal));
  }

  async readImages(
    images: AsyncIterable<RgbImage>,
    signal: AbortSignal,
  ): Promise<string | undefined> {
    const rowsByImage: TextRow[][] = [];
    for await (const image of images) {
      const input = { image, detectionPixels: PHOTO_DETECTION_PIXELS };
      rowsByImage.push(await this.pool.run('readImage', input, toRunOptions(signal)));
    }
    return this.pool.run('composePhotoText', rowsByImage, toRunOptions(signal));
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  /**
   * Removes fragments of word-by-word captions: a few words that are on screen neither a second
   * before nor a second after. A short label that stays for two seconds is kept.
   */
  private async dropFragments(
    { rows, adjacentFrames }: SampleReading,
    adjacentRows: TextRow[],
    signal: AbortSignal,
  ): Promise<TextRow[]> {
    if (adjacentFrames.length === 0) return rows;
    const isAbsentFrom = (others: TextRow[]) => (row: TextRow) =>
      !others.some((other) => isSameText(row, other));

    let fragments = groupBlocks(rows)
      .filter((block) => countWords(block.map(({ text }) => text).join(' ')) <= MAX_FRAGMENT_WORDS)
      .flat()
      .filter(isAbsentFrom(adjacentRows));
    for (const image of adjacentFrames) {
      if (fragments.length === 0) break;
      const input = { image, boxes: fragments.map(({ box }) => box) };
      const readings = await this.pool.run('readBoxes', input, toRunOptions(signal));
      fragments = fragments.filter(isAbsentFrom(readings));
    }
    return rows.filter((row) => !fragments.includes(row));
  }
}

function toRunOptions(signal: AbortSignal) {
  return { timeoutMs: TASK_TIMEOUT_MS, signal };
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
