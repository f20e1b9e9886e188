import { expect, test } from 'vitest';
import { CtcDecoder } from '../../src/processing/screenText/ctcDecoder.js';

const DICTIONARY = ['a', 'b', '1', '2'];

/** Decodes two certain characters with one step between them, which is a blank or a space. */
function decodePair([first, second], spaceProbability) {
  const createStep = (character) => [0, ...DICTIONARY.map((entry) => +(entry === character)), 0];
  const gap = [1 - spaceProbability, ...DICTIONARY.map(() => 0), spaceProbability];
  const output = Float32Array.of(...createStep(first), ...gap, ...createStep(second));
  return new CtcDecoder(DICTIONARY)
    .decode(output)
    .map(({ character }) => character)
    .join('');
}

test('separates two letters at a low space probability', () => {
  expect(decodePair('ab', 0.1)).toBe('a b');
});

test('does not split a number at a low space probability', () => {
  expect(decodePair('12', 0.1)).toBe('12');
});

test('does not split a word at a negligible space probability', () => {
  expect(decodePair('ab', 0.01)).toBe('ab');
});
