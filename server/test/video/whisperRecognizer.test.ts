import { describe, expect, test, vi } from 'vitest';
import { SAMPLE_RATE_HZ } from '../../src/processing/speech/speechRecognizer.js';
import { createWhisperRecognizer } from '../../src/processing/speech/whisperRecognizer.js';
import { setUpReader, SPOKEN_VIDEO } from './support.js';

// This process loads onnxruntime itself.
vi.hoisted(() => vi.stubEnv('ORT_DISABLE_TELEMETRY', '1'));

async function* generateSegment() {
  yield new Float32Array(2 * SAMPLE_RATE_HZ);
}

/** Like sherpa-onnx, returns at most six tokens per second of input. */
const createDecoder = (text) =>
  vi.fn(async (samples) => {
    const tokens = text.split(' ').slice(0, (6 * samples.length) / SAMPLE_RATE_HZ);
    return { text: ` ${tokens.join(' ')}`, tokens };
  });

const transcribeSegment = (decoder) =>
  createWhisperRecognizer(decoder).transcribeSegments(generateSegment(), '');

test('decodes speech of normal speed once', async () => {
  const decoder = createDecoder('Boil the pasta.');
  await transcribeSegment(decoder);
  expect(decoder).toHaveBeenCalledOnce();
});

test('loses no words of speech that exceeds the token cap', async () => {
  const text = 'so first you take the eggs and then you whisk them up really fast with sugar';
  expect(await transcribeSegment(createDecoder(text))).toEqual([text]);
});

test('removes descriptions of sounds', async () => {
  expect(await transcribeSegment(createDecoder('[Music] Boil it. (sizzling) ♪'))).toEqual([
    'Boil it.',
  ]);
});

const modelDirectory = process.env.WHISPER_MODEL_DIRECTORY;

describe('with the model in WHISPER_MODEL_DIRECTORY', () => {
  const { readGenerated } = setUpReader({ speech: { engine: 'whisper', modelDirectory } });

  test.runIf(modelDirectory)('transcribes a video', async () => {
    expect(await readGenerated(SPOKEN_VIDEO)).toMatchObject({
      transcript: expect.stringMatching(/water into a large/i),
      isLowAccuracy: false,
    });
  });
});
