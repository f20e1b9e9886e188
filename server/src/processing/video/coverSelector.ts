import { join } from 'node:path';
import { CHANNEL_COUNT, toSharp, type RgbImage } from '../screenText/rgbImage.js';

const SAMPLE_COLUMN_COUNT = 64;
const SAMPLE_COUNT = SAMPLE_COLUMN_COUNT ** 2;
/** A frame with this standard deviation of brightness (0 to 255) is as good a cover as any. */
const SUFFICIENT_CONTRAST = 40;
/** A frame darker than this mean brightness is probably part of a fade. */
const SUFFICIENT_BRIGHTNESS = 70;
/** The score that a frame loses per second: the opening is what the user saw and remembers. */
const DELAY_PENALTY = 0.08;
const MAX_DELAY_PENALTY = 0.8;

/** Keeps the earliest frame that is well exposed and not blank. Frames arrive one per second. */
export class CoverSelector {
  private best?: { frame: RgbImage; score: number };
  private frameCount = 0;

  addFrame(frame: RgbImage): void {
    const penalty = Math.min(MAX_DELAY_PENALTY, DELAY_PENALTY * this.frameCount++);
    const score = scoreExposure(frame) * (1 - penalty);
    if (!this.best || score > this.best.score) this.best = { frame, score };
  }

  /** Returns the path of the written cover, or undefined when no frame was added. */
  async writeCover(outputDirectory: string): Promise<string | undefined> {
    if (!this.best) return undefined;
    const coverPath = join(outputDirectory, 'video-cover.jpg');
    await toSharp(this.best.frame).jpeg({ quality: 92 }).toFile(coverPath);
    return coverPath;
  }
}

function scoreExposure({ width, height, pixels }: RgbImage): number {
  let sum = 0;
  let squareSum = 0;
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex++) {
    const x = Math.floor(((sampleIndex % SAMPLE_COLUMN_COUNT) * width) / SAMPLE_COLUMN_COUNT);
    const y = Math.floor((sampleIndex * height) / SAMPLE_COUNT);
    const offset = (y * width + x) * CHANNEL_COUNT;
    const brightness = Math.max(
      pixels[offset] ?? 0,
      pixels[offset + 1] ?? 0,
      pixels[offset + 2] ?? 0,
    );
    sum += brightness;
    squareSum += brightness ** 2;
  }
  const mean = sum / SAMPLE_COUNT;
  const contrast = Math.sqrt(Math.max(0, squareSum / SAMPLE_COUNT - mean ** 2));
  return Math.min(1, contrast / SUFFICIENT_CONTRAST) * Math.min(1, mean / SUFFICIENT_BRIGHTNESS);
}
