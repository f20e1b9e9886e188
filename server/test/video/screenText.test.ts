import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { setUpReader } from './support.js';

const { directory, reader, createContext, readGenerated } = setUpReader();
const readScreenText = async (description, fileName?) =>
  (await readGenerated(description, fileName)).screenText;

describe('videos', () => {
  test('reads each numbered step as one line', async () => {
    const overlays = [
      { text: '1. Rinse the rice\nunder the tap', endSeconds: 4, y: 0.25 },
      { text: '2. Simmer it for\n20 minutes', startSeconds: 2, y: 0.7, style: 'whiteBox' },
    ];
    expect(await readScreenText({ durationSeconds: 6, overlays })).toBe(
      '1. Rinse the rice under the tap\n2. Simmer it for 20 minutes',
    );
  });

  test.each(['DejaVu Sans', 'Liberation Serif'])(
    'reads fractions and currency signs in %s',
    async (font) => {
      const lines = [
        '½ cup milk',
        '1¼ lb beef',
        '¾ tsp salt',
        '⅓ cup oil',
        'Add ⅔ cup rice',
        'Only £12',
        '€4.50 each',
      ];
      const overlays = lines.map((text, index) => ({
        text,
        font,
        fontSize: 48,
        y: 0.1 + index * 0.13,
      }));
      expect(await readScreenText({ height: 640, overlays })).toBe(lines.join('\n'));
    },
  );

  test('marks a fraction that it does not know', async () => {
    expect(await readScreenText({ overlays: [{ text: '⅝ inch bolt' }] })).toBe('[?] inch bolt');
  });

  test('drops word-by-word captions', async () => {
    const fragments = 'HERE IS,WHAT,NOBODY,TELLS,YOU ABOUT,BAKING,GOOD,BREAD'.split(',');
    const overlays = fragments.map((text, index) => ({
      text,
      startSeconds: index / 2,
      endSeconds: (index + 1) / 2,
    }));
    expect(await readScreenText({ durationSeconds: 4, overlays })).toBeUndefined();
  });

  test('keeps a short label that stays for two seconds', async () => {
    const overlays = [{ text: 'GARLIC', startSeconds: 1, endSeconds: 3 }];
    expect(await readScreenText({ durationSeconds: 4, overlays })).toBe('GARLIC');
  });

  test.each([
    ['rotation metadata', 'video.mp4', { height: 480, isRotated: true }],
    ['VP9 in WebM', 'video.webm', { outputArguments: ['-deadline', 'realtime'] }],
    ['HEVC in QuickTime', 'video.mov', { outputArguments: ['-c:v', 'libx265'] }],
    ['non-square pixels', 'video.mp4', { videoFilters: ['scale=180:360', 'setsar=2'] }],
    ['a duration under one second', 'video.mp4', { durationSeconds: 0.25 }],
  ])('reads a video with %s', async (_name, fileName, description) => {
    const overlays = [{ text: 'Tomato soup' }];
    expect(await readScreenText({ overlays, ...description }, fileName)).toBe('Tomato soup');
  });

  test('reads tilted text', async () => {
    expect(await readScreenText({ overlays: [{ text: 'Secret beach', tiltDegrees: 15 }] })).toBe(
      'Secret beach',
    );
  });
});

describe('photos', () => {
  const renderText = (text) =>
    sharp({ text: { text, font: 'Liberation Sans 36', rgba: true } })
      .extend({ top: 60, bottom: 60, left: 60, right: 60, background: 'white' })
      .flatten({ background: 'white' });

  async function writePhoto(fileName, image) {
    await image.toFile(join(directory, fileName));
    return join(directory, fileName);
  }

  test('reads a carousel in order', async () => {
    const paths = [
      await writePhoto('first.png', renderText('Three days in Rome')),
      await writePhoto('second.webp', renderText('Start at the market')),
    ];
    expect(await reader.readImages(paths, createContext())).toBe(
      'Three days in Rome\nStart at the market',
    );
  });

  test('applies the EXIF orientation', async () => {
    const upright = await renderText('Ferry timetable').png().toBuffer();
    const path = await writePhoto(
      'exif.jpg',
      sharp(upright).rotate(-90).withMetadata({ orientation: 6 }),
    );
    expect(await reader.readImages([path], createContext())).toBe('Ferry timetable');
  });

  test('reads a greyscale photo', async () => {
    const path = await writePhoto('grey.png', renderText('Opening hours').toColourspace('b-w'));
    expect(await reader.readImages([path], createContext())).toBe('Opening hours');
  });

  test('skips a corrupt photo', async () => {
    const corruptPath = join(directory, 'corrupt.jpg');
    await writeFile(corruptPath, 'not an image');
    const path = await writePhoto('intact.png', renderText('Packing list'));
    expect(await reader.readImages([corruptPath, path], createContext())).toBe('Packing list');
  });

  test('returns no text for a photo without any', async () => {
    const blank = sharp({ create: { width: 3000, height: 2, channels: 3, background: 'teal' } });
    expect(
      await reader.readImages([await writePhoto('blank.png', blank)], createContext()),
    ).toBeUndefined();
  });
});
