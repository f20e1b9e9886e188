import { expect, test } from 'vitest';
import { getReadTimeoutMs } from '../../src/processing/video/durationLimit.js';

const MINUTE_MS = 60_000;

test('a one-minute video times out after 18 minutes', () => {
  expect(getReadTimeoutMs(60)).toBe(18 * MINUTE_MS);
});

test('a video without a stated duration has the timeout of the longest video', () => {
  expect(getReadTimeoutMs(undefined)).toBe(getReadTimeoutMs(3_600));
});
