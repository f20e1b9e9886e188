import { TaskPool } from '../../tasks/taskPool.js';
import { composeText } from './composeText.js';
import type { RgbImage } from './rgbImage.js';
import type { ScreenTextTasks } from './screenTextTasks.js';
import type { TextRow } from './textBox.js';
import { stabilizeRows } from './trackRows.js';

const FRAME_DETECTION_PIXELS = 416 * 736;
const PHOTO_DETECTION_PIXELS = 960 * 960;
const TASK_TIMEOUT_MS = 180_000;

/** Reads text in a child process, one image per task, so that concurrent calls interleave. */
export class ScreenTextReader {
  private readonly pool = new TaskPool<ScreenTextTasks>({
    moduleUrl: new URL('./screenTextTasks', import.meta.url),
    processCount: 1,
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });

  /** `frames` are one second apart. Every second one is sampled. */
  async readFrames(frames: AsyncIterable<RgbImage>, signal: AbortSignal) {
    const samples: TextRow[][] = [];
    let frameIndex = 0;
    for await (const frame of frames) {
      if (frameIndex++ % 2 === 0)
        samples.push(await this.readImage(frame, FRAME_DETECTION_PIXELS, signal));
    }
    return composeText(stabilizeRows(samples));
  }

  async readImages(images: AsyncIterable<RgbImage>, signal: AbortSignal) {
    const samples: TextRow[][] = [];
    for await (const image of images) {
      samples.push(await this.readImage(image, PHOTO_DETECTION_PIXELS, signal));
    }
    return composeText(samples);
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private readImage(image: RgbImage, detectionPixels: number, signal: AbortSignal) {
    return this.pool.run(
      'readImage',
      { image, detectionPixels },
      { timeoutMs: TASK_TIMEOUT_MS, signal },
    );
  }
}
