import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { findMissingMediaTools } from '../../src/processing/video/mediaReader.js';
import { READER_OPTIONS, setUpReader } from './support.js';

const { directory, readGenerated } = setUpReader({ ffmpegPath: '/missing/ffmpeg' });

test('reports nothing when every tool is installed', async () => {
  expect(await findMissingMediaTools(READER_OPTIONS)).toEqual([]);
});

test('names a missing program', async () => {
  const options = { ...READER_OPTIONS, ffprobePath: '/missing/ffprobe' };
  expect(await findMissingMediaTools(options)).toEqual(['/missing/ffprobe']);
});

test('names the missing file of a Whisper model', async () => {
  const modelDirectory = join(directory, 'whisper');
  await mkdir(modelDirectory);
  await writeFile(join(modelDirectory, 'small.en-tokens.txt'), '');
  await writeFile(join(modelDirectory, 'small.en-encoder.int8.onnx'), '');
  const options = { ...READER_OPTIONS, speech: { engine: 'whisper', modelDirectory } };
  expect(await findMissingMediaTools(options)).toEqual([
    join(modelDirectory, 'small.en-decoder.int8.onnx'),
  ]);
});

test('does not blame the video for a missing program', async () => {
  await expect(readGenerated({})).rejects.toMatchObject({
    name: 'Error',
    message: expect.stringContaining('ENOENT'),
  });
});
