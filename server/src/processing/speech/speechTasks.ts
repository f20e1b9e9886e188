import workerpool from 'workerpool';
import { decodeAudio } from '../video/decodeAudio.js';
import type { MediaFile } from '../video/ffmpeg.js';
import { lowerPriority } from '../video/mediaPriority.js';
import { createPocketSphinxRecognizer } from './pocketSphinxRecognizer.js';
import { SAMPLE_RATE_HZ, type SpeechOptions, type SpeechRecognizer } from './speechRecognizer.js';
import { SpeechSegmenter } from './speechSegments.js';
import { createWhisperRecognizer, loadWhisperModel } from './whisperRecognizer.js';

interface TranscriptionInput {
  file: MediaFile;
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

/** An audio stream that cannot be decoded has the duration 0. */
async function transcribeAudio({
  file,
  streamIndex,
  speech,
  workingDirectory,
}: TranscriptionInput) {
  let durationSeconds = 0;
  async function* iterateChunks() {
    for await (const samples of decodeAudio(file, streamIndex)) {
      durationSeconds += samples.length / SAMPLE_RATE_HZ;
      yield samples;
    }
  }

  recognizer ??= createRecognizer(speech);
  const segments = segmenter.splitIntoSegments(iterateChunks());
  const texts = await recognizer.transcribeSegments(segments, workingDirectory);
  return { transcript: texts.filter(Boolean).join(' ') || undefined, durationSeconds };
}

const tasks = { transcribeAudio };
export type SpeechTasks = typeof tasks;

workerpool.worker(tasks);
