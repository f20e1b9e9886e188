import { expect, it } from 'vitest';
import { convertSubtitlesToText } from '../../src/processing/posts/subtitles.js';

function buildWebVtt(...cueTexts) {
  const cues = cueTexts.map((text, index) => `00:0${index}.000 --> 00:0${index}.900\n${text}`);
  return ['WEBVTT', ...cues].join('\n\n');
}

it('skips the header, notes, cue identifiers and cue settings', () => {
  const subtitles =
    '\uFEFFWEBVTT\nKind: captions\n\nNOTE a\n\nintro\n00:01.000 --> 00:02.000 line:0\nHello';
  expect(convertSubtitlesToText(subtitles)).toBe('Hello');
});

it('reads SubRip with CRLF line endings and keeps a cue that is a number', () => {
  const subtitles =
    '1\r\n00:00:01,000 --> 00:00:02,000\r\nBake at\r\n\r\n2\r\n00:00:02,000 --> 00:00:03,000\r\n180\r\n';
  expect(convertSubtitlesToText(subtitles)).toBe('Bake at 180');
});

it('removes markup and decodes entities', () => {
  const subtitles = buildWebVtt('{\\an8}<v Cook>Salt <00:00.500><i>&amp;</i> pepper, 1 < 2 > 0');
  expect(convertSubtitlesToText(subtitles)).toBe('Salt & pepper, 1 < 2 > 0');
});

it('reads a rolled-up line once', () => {
  expect(convertSubtitlesToText(buildWebVtt('one', 'one\ntwo', 'two\nthree'))).toBe(
    'one two three',
  );
});

it('reads a cue that two segments repeat once', () => {
  expect(convertSubtitlesToText(`${buildWebVtt('Stir')}\n\n${buildWebVtt('Stir')}`)).toBe('Stir');
});

it('keeps words that the speaker repeats', () => {
  expect(convertSubtitlesToText(buildWebVtt('Stir', 'Stir'))).toBe('Stir Stir');
});

it('gives no text for an error page', () => {
  expect(convertSubtitlesToText('<html>Access denied</html>')).toBe('');
});
