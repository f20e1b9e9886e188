import { readdir, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createSpeechSource, runFfmpeg } from '../../benchmarks/video/generateVideo.js';
import { MAX_VIDEO_SECONDS } from '../../src/processing/content.js';
import { setUpReader } from './support.js';

const { directory, reader, createContext, createVideo, readPath, readGenerated } = setUpReader();
const SPOKEN_VIDEO = {
  durationSeconds: 4,
  audioSource: createSpeechSource('Pour the water into a large pan'),
};

describe('speech', () => {
  test('transcribes speech and flags PocketSphinx as low accuracy', async () => {
    expect(await readGenerated(SPOKEN_VIDEO)).toMatchObject({
      transcript: expect.stringMatching(/water.*large/),
      isLowAccuracy: true,
    });
  });

  test('uses subtitles instead of speech recognition', async () => {
    const video = { path: await createVideo(SPOKEN_VIDEO), subtitleText: 'From the platform.' };
    expect(await reader.readVideo(video, createContext())).toMatchObject({
      transcript: 'From the platform.',
      isLowAccuracy: false,
    });
  });

  test.each([
    ['no audio track', undefined],
    ['silence', 'anullsrc'],
    ['noise', 'anoisesrc=color=pink:seed=1'],
    ['a melody', "aevalsrc='0.4*sin(2*PI*t*(330+110*mod(floor(t*3),4)))*(1-mod(t*3,1))'"],
  ])('returns no sections for a textless video with %s', async (_name, audioSource) => {
    const content = await readGenerated({ durationSeconds: 4, audioSource });
    expect(content).toEqual({ coverPath: expect.any(String), isLowAccuracy: false });
  });

  test('transcribes a file that has only audio', async () => {
    const path = join(directory, 'audio.m4a');
    await runFfmpeg(['-f', 'lavfi', '-i', SPOKEN_VIDEO.audioSource, path]);
    expect(await readPath(path)).toEqual({
      transcript: expect.stringContaining('water'),
      isLowAccuracy: true,
    });
  });
});

test('selects a cover after a black opening', async () => {
  const { coverPath } = await readGenerated({
    durationSeconds: 5,
    videoFilters: ['fade=in:st=2:d=1'],
  });
  const { channels } = await sharp(coverPath).stats();
  expect(channels[0].mean).toBeGreaterThan(30);
});

test('leaves only the cover in the working directory', async () => {
  const context = createContext();
  await reader.readVideo({ path: await createVideo(SPOKEN_VIDEO) }, context);
  expect(await readdir(context.workingDirectory)).toEqual(['video-cover.jpg']);
});

test('keeps the results of concurrent calls apart', async () => {
  const results = await Promise.all([
    readGenerated({ ...SPOKEN_VIDEO, overlays: [{ text: 'First video' }] }),
    readGenerated({
      durationSeconds: 4,
      audioSource: createSpeechSource('Take the train to the city'),
      overlays: [{ text: 'Second video' }],
    }),
  ]);
  expect(results).toMatchObject([
    { screenText: 'First video', transcript: expect.stringContaining('water') },
    { screenText: 'Second video', transcript: expect.stringContaining('city') },
  ]);
});

describe('damaged and oversized files', () => {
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
});
