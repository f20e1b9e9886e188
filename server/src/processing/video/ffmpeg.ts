import { execa } from 'execa';
import { ProcessingError } from '../processingError.js';
import { lowerPriority } from './mediaPriority.js';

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

interface DecodeOptions {
  ffmpegPath: string;
  /** Input and output arguments. The output is standard output. */
  ffmpegArguments: string[];
  chunkByteLength: number;
  signal?: AbortSignal;
}

/**
 * Yields ffmpeg's output in chunks of `chunkByteLength` bytes; only the last may be shorter.
 * ffmpeg blocks while the consumer is busy, and exits on a broken pipe if this process dies.
 * A decoding error after some output ends the stream, so a truncated file yields its intact part.
 */
export async function* streamFfmpegOutput({
  ffmpegPath,
  ffmpegArguments,
  chunkByteLength,
  signal,
}: DecodeOptions): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const ffmpeg = execa(
    ffmpegPath,
    ['-nostdin', '-v', 'fatal', '-filter_threads', '1', ...ffmpegArguments, 'pipe:1'],
    {
      stdin: 'ignore',
      buffer: { stdout: false },
      cancelSignal: signal,
      killSignal: 'SIGKILL',
      reject: false,
    },
  );
  if (ffmpeg.pid !== undefined) lowerPriority(ffmpeg.pid);

  try {
    let hasOutput = false;
    for await (const chunk of splitIntoChunks(ffmpeg.stdout, chunkByteLength)) {
      hasOutput = true;
      yield chunk;
    }
    const result = await ffmpeg;
    signal?.throwIfAborted();
    if (result.exitCode === undefined) throw new Error(result.shortMessage);
    if (result.failed && !hasOutput) throw createUnreadableMediaError(result.stderr);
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
