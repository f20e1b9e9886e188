import { CHANNEL_COUNT, fitSize, type RgbImage } from '../screenText/rgbImage.js';
import { decodeStream, type MediaFile } from './ffmpeg.js';
import type { VideoStream } from './probeVideo.js';

const MAX_FRAME_PIXELS = 1920 * 1080;
/** ffmpeg decodes this many frames ahead while OCR blocks the consumer. */
const BUFFERED_FRAME_COUNT = 2;

/** Yields one upright frame per second of the video. */
export async function* decodeFrames(
  file: MediaFile,
  stream: VideoStream,
): AsyncGenerator<RgbImage> {
  const { width, height } = fitSize(stream, MAX_FRAME_PIXELS);
  const frameByteLength = width * height * CHANNEL_COUNT;
  const chunks = decodeStream(file, {
    streamIndex: stream.index,
    // No other frame depends on a non-reference frame, and a neighbouring frame shows the same text.
    inputArguments: ['-skip_frame', 'noref'],
    outputArguments: [
      ['-vf', `fps=1:eof_action=pass,scale=${width}:${height}`],
      ['-c:v', 'rawvideo', '-pix_fmt', 'rgb24', '-threads', '1'],
      ['-f', 'fifo', '-fifo_format', 'rawvideo', '-queue_size', String(BUFFERED_FRAME_COUNT)],
    ].flat(),
    chunkByteLength: frameByteLength,
  });
  for await (const pixels of chunks) {
    if (pixels.length === frameByteLength) yield { width, height, pixels };
  }
}
