import sharp from 'sharp';
import workerpool from 'workerpool';
import { CoverSelector } from '../video/coverSelector.js';
import { decodeFrames } from '../video/decodeFrames.js';
import { decodeImage } from '../video/decodeImage.js';
import type { MediaFile } from '../video/ffmpeg.js';
import { lowerPriority } from '../video/mediaPriority.js';
import type { VideoStream } from '../video/probeVideo.js';
import { composePhotoText, composeVideoText } from './composeText.js';
import { readSamples } from './readSamples.js';
import { loadRowReader } from './rowReader.js';
import type { TextRow } from './textBox.js';

const PHOTO_DETECTION_PIXELS = 960 * 960;

interface FramesInput {
  file: MediaFile;
  stream: VideoStream;
  workingDirectory: string;
}

lowerPriority();
sharp.cache(false);
sharp.concurrency(1);
const rowReader = await loadRowReader();

/** A video stream that cannot be decoded has the duration 0 and no cover. */
async function readFrames({ file, stream, workingDirectory }: FramesInput) {
  const coverSelector = new CoverSelector();
  let durationSeconds = 0;
  async function* iterateFrames() {
    for await (const frame of decodeFrames(file, stream)) {
      durationSeconds++;
      coverSelector.addFrame(frame);
      yield frame;
    }
  }

  const screenText = composeVideoText(await readSamples(rowReader, iterateFrames()));
  const coverPath = await coverSelector.writeCover(workingDirectory);
  return { screenText, coverPath, durationSeconds };
}

async function readPhotos(paths: string[]): Promise<string | undefined> {
  const rowsByImage: TextRow[][] = [];
  for (const path of paths) {
    const image = await decodeImage(path);
    if (image) rowsByImage.push(await rowReader.readImage(image, PHOTO_DETECTION_PIXELS));
  }
  return composePhotoText(rowsByImage);
}

const tasks = { readFrames, readPhotos };
export type ScreenTextTasks = typeof tasks;

workerpool.worker(tasks);
