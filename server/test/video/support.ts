import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createSpeechSource, generateVideo } from '../../benchmarks/video/generateVideo.js';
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

export const SPOKEN_VIDEO = {
  durationSeconds: 4,
  audioSource: createSpeechSource('Pour the water into a large pan'),
};

export function setUpReader(options = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tuckaway-video-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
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
