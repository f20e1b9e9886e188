import { SAMPLE_RATE_HZ } from '../speech/speechRecognizer.js';
import { decodeStream, type MediaFile } from './ffmpeg.js';

const CHUNK_SAMPLE_COUNT = 16_384;

/** Yields an audio stream as chunks of mono samples at SAMPLE_RATE_HZ. */
export async function* decodeAudio(
  file: MediaFile,
  streamIndex: number,
): AsyncGenerator<Float32Array> {
  const chunks = decodeStream(file, {
    streamIndex,
    outputArguments: ['-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 'f32le'],
    chunkByteLength: CHUNK_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT,
  });
  for await (const bytes of chunks) {
    yield new Float32Array(bytes.buffer, 0, bytes.length / Float32Array.BYTES_PER_ELEMENT);
  }
}
