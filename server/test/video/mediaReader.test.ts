import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createSpeechSource, runFfmpeg } from '../../benchmarks/video/generateVideo.js';
import { setUpReader, SPOKEN_VIDEO } from './support.js';

const { directory, reader, createContext, createVideo, readPath, readGenerated } = setUpReader();

describe('speech', () => {
  test('transcribes speech', async () => {
    expect((await readGenerated(SPOKEN_VIDEO)).transcript).toMatch(/water.*large/);
  });

  test('flags a PocketSphinx transcript as low accuracy', async () => {
    expect((await readGenerated(SPOKEN_VIDEO)).isLowAccuracy).toBe(true);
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
