import sherpaOnnx from 'sherpa-onnx-node';
import { SAMPLE_RATE_HZ, type SpeechRecognizer } from './speechRecognizer.js';
import { getWhisperModelPaths } from './whisperModel.js';

/** sherpa-onnx stops decoding at this many tokens per second of input. */
const MAX_TOKENS_PER_SECOND = 6;
/** sherpa-onnx discards input from 29.5 s on. */
const MAX_INPUT_SECONDS = 29;
/** Whisper describes other sounds as "[Music]", "(applause)" or with note symbols. */
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|[♪♫]/g;

type DecodeSamples = (samples: Float32Array) => Promise<{ text: string; tokens: string[] }>;

export function createWhisperRecognizer(decodeSamples: DecodeSamples): SpeechRecognizer {
  /** Fast speech can reach the token cap. Trailing silence raises the cap for a second pass. */
  async function transcribeSegment(samples: Float32Array): Promise<string> {
    const { text, tokens } = await decodeSamples(samples);
    const tokenCap = Math.floor((samples.length / SAMPLE_RATE_HZ) * MAX_TOKENS_PER_SECOND);
    if (tokens.length < tokenCap - 1) return text;

    const paddedSamples = new Float32Array(MAX_INPUT_SECONDS * SAMPLE_RATE_HZ);
    paddedSamples.set(samples);
    return (await decodeSamples(paddedSamples)).text;
  }

  return {
    async transcribeSegments(segments) {
      const texts: string[] = [];
      for await (const samples of segments) {
        const text = await transcribeSegment(samples);
        texts.push(text.replaceAll(SOUND_ANNOTATION, ' ').replaceAll(/\s+/g, ' ').trim());
      }
      return texts;
    },
  };
}

export function loadWhisperModel(modelDirectory: string): DecodeSamples {
  const { encoder, decoder, tokens } = getWhisperModelPaths(modelDirectory);
  const recognizer = new sherpaOnnx.OfflineRecognizer({
    featConfig: { sampleRate: SAMPLE_RATE_HZ, featureDim: 80 },
    modelConfig: {
      // With an empty language, a multilingual model detects the language of each segment.
      whisper: { encoder, decoder, language: '', task: 'transcribe' },
      tokens,
      numThreads: 1,
      provider: 'cpu',
    },
  });

  return (samples) => {
    const stream = recognizer.createStream();
    stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE_HZ });
    return recognizer.decodeAsync(stream);
  };
}
