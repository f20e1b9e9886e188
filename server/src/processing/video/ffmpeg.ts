import { execa } from 'execa';
import { ProcessingError } from '../processingError.js';
import { MAX_DECODED_SECONDS } from './durationLimit.js';

/** Self-contained containers only: playlists (hls, dash, concat) would open other files and URLs. */
const ALLOWED_FORMATS = 'mov,matroska,avi,mpegts,mpeg,flv,ogg,asf,gif,mp3,aac,wav';
const MAX_FRAME_PIXELS = 8192 * 4320;
const MAX_ERROR_LENGTH = 300;

/** Returns the ffmpeg and ffprobe arguments that open `path` and nothing else. */
export function buildInputArguments(path: string): string[] {
  return [
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', ALLOWED_FORMATS],
    ['-max_pixels', String(MAX_FRAME_PIXELS)],
    ['-threads', '1'],
    ['-i', `file:${path}`],
  ].flat();
}

export function createUnreadableMediaError(stderr: string): ProcessingError {
  const reason = stderr.trim().slice(-MAX_ERROR_LENGTH);
  return new ProcessingError('unreadable_media', `The media file cannot be decoded: ${reason}`);
}

export interface MediaFile {
  path: string;
  /** The program that decodes the file. */
  ffmpegPath: string;
}

interface DecodeOptions {
  streamIndex: number;
  inputArguments?: string[];
  outputArguments: string[];
  chunkByteLength: number;
}

/**
 * Yields one decoded stream in chunks of `chunkByteLength` bytes; only the last may be shorter.
 * ffmpeg blocks while the consumer is busy, and exits on a broken pipe if this process dies.
 * A decoding error ends the output, so a damaged stream yields its intact part, which may be empty.
 */
export async function* decodeStream(
  { path, ffmpegPath }: MediaFile,
  { streamIndex, inputArguments = [], outputArguments, chunkByteLength }: DecodeOptions,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const ffmpeg = execa(
    ffmpegPath,
    [
      ['-nostdin', '-v', 'quiet', '-filter_threads', '1'],
      [...inputArguments, ...buildInputArguments(path)],
      ['-map', `0:${streamIndex}`, '-t', String(MAX_DECODED_SECONDS)],
      [...outputArguments, 'pipe:1'],
    ].flat(),
    { stdin: 'ignore', stderr: 'ignore', buffer: false, killSignal: 'SIGKILL', reject: false },
  );

  try {
    yield* splitIntoChunks(ffmpeg.stdout, chunkByteLength);
    const result = await ffmpeg;
    if (result.exitCode === undefined) throw new Error(result.shortMessage);
  } finally {
    ffmpeg.kill();
    await ffmpeg;
  }
}

async function* splitIntoChunks(source: AsyncIterable<Buffer>, chunkByteLength: number) {
  let chunk = new Uint8Array(chunkByteLength);
  let filledLength = 0;
  for await (const data of source) {
    for (let offset = 0; offset < data.length;) {
      const copiedLength = data.copy(chunk, filledLength, offset);
      offset += copiedLength;
      filledLength += copiedLength;
      if (filledLength === chunkByteLength) {
        yield chunk;
        chunk = new Uint8Array(chunkByteLength);
        filledLength = 0;
      }
    }
  }
  if (filledLength > 0) yield chunk.subarray(0, filledLength);
}
