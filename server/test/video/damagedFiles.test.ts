import { readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runFfmpeg } from '../../benchmarks/video/generateVideo.js';
import { MAX_VIDEO_SECONDS } from '../../src/processing/content.js';
import { setUpReader, SPOKEN_VIDEO } from './support.js';

const { directory, createVideo, readPath, readGenerated } = setUpReader();

async function writeInput(fileName, content) {
  await writeFile(join(directory, fileName), content);
  return join(directory, fileName);
}

test.each([
  ['an empty file', ''],
  ['an HTML page', '<!doctype html><title>Not found</title>'],
])('rejects %s', async (_name, content) => {
  const path = await writeInput('invalid.mp4', content);
  await expect(readPath(path)).rejects.toMatchObject({ code: 'unreadable_media' });
});

test.each([
  ['an HLS', '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.ts\n#EXT-X-ENDLIST\n'],
  ['a concat', 'ffconcat version 1.0\nfile other.ts\n'],
])('rejects %s playlist that names a readable video', async (_name, playlist) => {
  await writeInput('other.ts', await readFile(await createVideo({}, 'video.ts')));
  const path = await writeInput('playlist.mp4', playlist);
  await expect(readPath(path)).rejects.toMatchObject({ code: 'unreadable_media' });
});

test('rejects a truncated file whose index is lost', async () => {
  const path = await createVideo({});
  await truncate(path, Math.floor((await stat(path)).size / 2));
  await expect(readPath(path)).rejects.toMatchObject({ code: 'unreadable_media' });
});

test('reads the intact part of a truncated file', async () => {
  const path = await createVideo({
    durationSeconds: 8,
    overlays: [{ text: 'Opening title' }],
    outputArguments: ['-movflags', 'faststart', '-g', '4'],
  });
  await truncate(path, Math.floor((await stat(path)).size * 0.6));
  expect((await readPath(path)).screenText).toBe('Opening title');
});

test.each([
  ['video', '-bsf:v', { transcript: expect.stringContaining('water') }],
  ['audio', '-bsf:a', { screenText: 'Intact track' }],
])('reads the other track of a file whose %s is corrupt', async (_name, option, expected) => {
  const description = {
    ...SPOKEN_VIDEO,
    overlays: [{ text: 'Intact track' }],
    outputArguments: [option, 'noise=amount=1'],
  };
  expect(await readGenerated(description)).toMatchObject(expected);
});

test('reads a file that states no duration', async () => {
  const description = { overlays: [{ text: 'Live stream' }], outputArguments: ['-live', '1'] };
  expect((await readGenerated(description, 'video.mkv')).screenText).toBe('Live stream');
});

test.each([
  ['states', []],
  ['omits', ['-live', '1']],
])('rejects a video over the limit that %s its duration', async (_name, outputArguments) => {
  const path = join(directory, 'long.mkv');
  const source = `color=size=16x16:rate=1/60:duration=${MAX_VIDEO_SECONDS + 120}`;
  await runFfmpeg(['-f', 'lavfi', '-i', source, ...outputArguments, path]);
  await expect(readPath(path)).rejects.toMatchObject({ code: 'too_large' });
});
