import { CHANNEL_COUNT, fitSize, type RgbImage } from '../screenText/rgbImage.js';
import { buildInputArguments, streamFfmpegOutput } from './ffmpeg.js';
import { assertDurationWithinLimit, type VideoStream } from './probeVideo.js';

const MAX_FRAME_PIXELS = 1920 * 1080;

/** Yields one upright frame per second of the video. */
export async function* decodeFrames(
  ffmpegPath: string,
  path: string,
  stream: VideoStream,
  signal: AbortSignal,
): AsyncGenerator<RgbImage> {
  const { width, height } = fitSize(stream, MAX_FRAME_PIXELS);
  const chunkByteLength = width * height * CHANNEL_COUNT;
  const ffmpegArguments = [
    // No other frame depends on a non-reference frame, and a neighbouring frame shows the same text.
    ['-skip_frame', 'noref'],
    buildInputArguments(path),
    ['-map', `0:${stream.index}`],
    ['-vf', `fps=1:eof_action=pass,scale=${width}:${height}`],
    ['-pix_fmt', 'rgb24', '-threads', '1', '-f', 'rawvideo'],
  ].flat();

  let elapsedSeconds = 0;
  const chunks = streamFfmpegOutput({ ffmpegPath, ffmpegArguments, chunkByteLength, signal });
  for await (const pixels of chunks) {
    assertDurationWithinLimit(elapsedSeconds++);
    if (pixels.length === chunkByteLength) yield { width, height, pixels };
  }
}
