import { execa } from 'execa';
import { expect, test, vi } from 'vitest';
import { createSpeechSource } from '../../benchmarks/video/generateVideo.js';
import { SAMPLE_RATE_HZ } from '../../src/processing/speech/speechRecognizer.js';
import { SpeechSegmenter } from '../../src/processing/speech/speechSegments.js';

// This process loads onnxruntime itself.
vi.hoisted(() => vi.stubEnv('ORT_DISABLE_TELEMETRY', '1'));

const segmenter = new SpeechSegmenter();
const SENTENCE = 'we will all be away in a warm and lonely land while you are on your own';

async function synthesize(source) {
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
  const speech = await synthesize(createSpeechSource(SENTENCE));
  const pause = new Float32Array(30 * SAMPLE_RATE_HZ);
  expect(await measureSegmentSeconds([speech, pause, speech])).toHaveLength(2);
});

test('cuts unbroken speech into segments that fit Whisper, and loses none', async () => {
  const speech = await synthesize(createSpeechSource(`${SENTENCE} and `.repeat(10)));
  const durations = await measureSegmentSeconds([speech]);
  expect(Math.max(...durations)).toBeLessThan(22);
  expect(durations.reduce((sum, seconds) => sum + seconds)).toBeGreaterThan(
    speech.length / SAMPLE_RATE_HZ - 1,
  );
});
