import workerpool from 'workerpool';
import { MAX_VIDEO_SECONDS } from '../content.js';
import { ProcessingError } from '../processingError.js';
import { buildInputArguments, streamFfmpegOutput } from '../video/ffmpeg.js';
import { lowerPriority } from '../video/mediaPriority.js';
import { createPocketSphinxRecognizer } from './pocketSphinxRecognizer.js';
import { SAMPLE_RATE_HZ, type SpeechOptions, type SpeechRecognizer } from './speechRecognizer.js';
import { SpeechSegmenter } from './speechSegments.js';
import { createWhisperRecognizer, loadWhisperModel } from './whisperRecognizer.js';

const CHUNK_SAMPLE_COUNT = 16_384;
/** Decoding stops just past the limit, which is enough for the caller to reject the video. */
const MAX_DECODED_SECONDS = MAX_VIDEO_SECONDS + 5;

interface TranscriptionInput {
  ffmpegPath: string;
  path: string;
  streamIndex: number;
  speech: SpeechOptions;
  workingDirectory: string;
}

lowerPriority();
const segmenter = new SpeechSegmenter();
/** A process serves one MediaReader, so every task has the same speech options. */
let recognizer: SpeechRecognizer | undefined;

function createRecognizer({ engine, modelDirectory }: SpeechOptions): SpeechRecognizer {
  return engine === 'whisper'
    ? createWhisperRecognizer(loadWhisperModel(modelDirectory))
    : createPocketSphinxRecognizer(modelDirectory);
}

/** An audio stream that cannot be decoded has the duration 0, and the frames may still be read. */
async function transcribeAudio(
  input: TranscriptionInput,
): Promise<{ transcript?: string; durationSeconds: number }> {
  const { ffmpegPath, path, streamIndex, speech, workingDirectory } = input;
  let durationSeconds = 0;

  async function* decodeSamples() {
    const ffmpegArguments = [
      buildInputArguments(path),
      ['-map', `0:${streamIndex}`, '-t', String(MAX_DECODED_SECONDS)],
      ['-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 'f32le'],
    ].flat();
    const chunkByteLength = CHUNK_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT;
    for await (const bytes of streamFfmpegOutput({
      ffmpegPath,
      ffmpegArguments,
      chunkByteLength,
    })) {
      const samples = new Float32Array(
        bytes.buffer,
        0,
        bytes.length / Float32Array.BYTES_PER_ELEMENT,
      );
      durationSeconds += samples.length / SAMPLE_RATE_HZ;
      yield samples;
    }
  }

  recognizer ??= createRecognizer(speech);
  try {
    const segments = segmenter.splitIntoSegments(decodeSamples());
    const texts = await recognizer.transcribeSegments(segments, workingDirectory);
    return { transcript: texts.filter(Boolean).join(' ') || undefined, durationSeconds };
  } catch (error) {
    if (error instanceof ProcessingError) return { durationSeconds: 0 };
    throw error;
  }
}

const tasks = { transcribeAudio };
export type SpeechTasks = typeof tasks;

workerpool.worker(tasks);
