import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { generateVideo } from '../../benchmarks/video/generateVideo.js';
import { createMediaReader } from '../../src/processing/video/mediaReader.js';

export const READER_OPTIONS = {
  ffmpegPath: 'ffmpeg',
  ffprobePath: 'ffprobe',
  speech: {
    engine: 'pocketsphinx' as const,
    modelDirectory:
      process.env.POCKETSPHINX_MODEL_DIRECTORY ?? '/usr/share/pocketsphinx/model/en-us',
  },
};

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tuckaway-video-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function setUpReader(options = {}) {
  const directory = createTemporaryDirectory();
  const reader = createMediaReader({ ...READER_OPTIONS, ...options });
  afterAll(() => reader.close());

  const createContext = (signal = new AbortController().signal) => ({
    workingDirectory: mkdtempSync(join(directory, 'attempt-')),
    signal,
  });
  async function createVideo(description, fileName = 'video.mp4') {
    const path = join(mkdtempSync(join(directory, 'input-')), fileName);
    await generateVideo(path, { durationSeconds: 2, width: 360, height: 360, ...description });
    return path;
  }
  const readPath = (path) => reader.readVideo({ path }, createContext());
  const readGenerated = async (description, fileName?) =>
    readPath(await createVideo(description, fileName));

  return { directory, reader, createContext, createVideo, readPath, readGenerated };
}

/** A row as the recogniser reports it, centred in a frame 720 pixels wide. */
export function createRow(text, centerY = 100, { minConfidence = 0.99, centerX = 360 } = {}) {
  const box = { centerX, centerY, width: 20 * text.length + 20, height: 40, angle: 0 };
  return { text, box, confidence: 0.95, minConfidence };
}

export const createBlock = (...texts) =>
  texts.map((text, index) => createRow(text, 100 + 50 * index));
