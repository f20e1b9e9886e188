import { execa } from 'execa';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createSpeechSource } from '../../benchmarks/video/generateVideo.js';
import { SAMPLE_RATE_HZ } from '../../src/processing/speech/speechRecognizer.js';
import { SpeechSegmenter } from '../../src/processing/speech/speechSegments.js';

// This process loads onnxruntime itself.
vi.hoisted(() => vi.stubEnv('ORT_DISABLE_TELEMETRY', '1'));

const segmenter = new SpeechSegmenter();
const SENTENCE = 'we will all be away in a warm and lonely land while you are on your own';

async function synthesizeAudio(source) {
  const output = ['-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-f', 'f32le', '-'];
  const { stdout } = await execa('ffmpeg', ['-f', 'lavfi', '-i', source, ...output], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  return new Float32Array(stdout.slice().buffer);
}

async function measureSegmentSeconds(chunks) {
  const durations = [];
  for await (const segment of segmenter.splitIntoSegments(chunks)) {
    durations.push(segment.length / SAMPLE_RATE_HZ);
  }
  return durations;
}

test('splits speech at a long pause', async () => {
  const speech = await synthesizeAudio(createSpeechSource(SENTENCE));
  const pause = new Float32Array(30 * SAMPLE_RATE_HZ);
  expect(await measureSegmentSeconds([speech, pause, speech])).toHaveLength(2);
});

describe('unbroken speech', () => {
  let speech;
  let durations;

  beforeAll(async () => {
    speech = await synthesizeAudio(createSpeechSource(`${SENTENCE} and `.repeat(10)));
    durations = await measureSegmentSeconds([speech]);
  });

  test('is cut into segments that fit Whisper', () => {
    expect(Math.max(...durations)).toBeLessThan(22);
  });

  test('is kept in full', () => {
    const totalSeconds = durations.reduce((sum, seconds) => sum + seconds);
    expect(totalSeconds).toBeGreaterThan(speech.length / SAMPLE_RATE_HZ - 1);
  });
});
