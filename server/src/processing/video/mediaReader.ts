import { Readable } from 'node:stream';
import { TaskPool } from '../../tasks/taskPool.js';
import { MAX_VIDEO_SECONDS, type AttemptContext, type DownloadedVideo } from '../content.js';
import { ScreenTextReader } from '../screenText/screenTextReader.js';
import type { SpeechTasks } from '../speech/speechTasks.js';
import { CoverSelector } from './coverSelector.js';
import { decodeFrames } from './decodeFrames.js';
import { decodeImage } from './decodeImage.js';
import { createUnreadableMediaError } from './ffmpeg.js';
import type { MediaReaderOptions } from './mediaTools.js';
import { assertDurationWithinLimit, probeVideo, type VideoStream } from './probeVideo.js';

export { findMissingMediaTools, type MediaReaderOptions } from './mediaTools.js';

/** Allows the longest video to be transcribed at half of real time on a loaded machine. */
const SPEECH_TIMEOUT_MS = 2 * MAX_VIDEO_SECONDS * 1000;
/** ffmpeg decodes this many frames ahead while OCR reads the current one. */
const BUFFERED_FRAME_COUNT = 2;

export interface VideoContent {
  transcript?: string;
  screenText?: string;
  /** A JPEG inside the working directory. */
  coverPath?: string;
  /** True when `transcript` comes from PocketSphinx. */
  isLowAccuracy: boolean;
}

export interface MediaReader {
  /** Throws a ProcessingError with the code `too_large` or `unreadable_media` for such a file. */
  readVideo(video: DownloadedVideo, context: AttemptContext): Promise<VideoContent>;
  /** Returns the text of the images in order. An image that cannot be decoded is skipped. */
  readImages(paths: string[], context: AttemptContext): Promise<string | undefined>;
  close(): Promise<void>;
}

/** Starts one OCR process and one speech process, which concurrent calls share. */
export function createMediaReader(options: MediaReaderOptions): MediaReader {
  const { ffmpegPath, ffprobePath, speech } = options;
  const screenTextReader = new ScreenTextReader();
  const speechPool = new TaskPool<SpeechTasks>({
    moduleUrl: new URL('../speech/speechTasks', import.meta.url),
    processCount: 1,
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });

  async function readFrames(
    path: string,
    stream: VideoStream | undefined,
    context: AttemptContext,
  ) {
    if (!stream) return undefined;
    const frames = decodeFrames(ffmpegPath, path, stream, context.signal);
    const coverSelector = new CoverSelector();
    async function* iterateFrames() {
      for await (const frame of frames) {
        coverSelector.addFrame(frame);
        yield frame;
      }
    }
    const bufferedFrames = Readable.from(iterateFrames(), { highWaterMark: BUFFERED_FRAME_COUNT });
    const screenText = await screenTextReader.readFrames(bufferedFrames, context.signal);
    return { screenText, coverPath: await coverSelector.writeCover(context.workingDirectory) };
  }

  async function readSpeech(
    path: string,
    streamIndex: number | undefined,
    context: AttemptContext,
  ) {
    if (streamIndex === undefined) return undefined;
    const result = await speechPool.run(
      'transcribeAudio',
      { ffmpegPath, path, streamIndex, speech, workingDirectory: context.workingDirectory },
      { timeoutMs: SPEECH_TIMEOUT_MS, signal: context.signal },
    );
    assertDurationWithinLimit(result.durationSeconds);
    return result;
  }

  return {
    async readVideo({ path, subtitleText }, { workingDirectory, signal }) {
      const { videoStream, audioStreamIndex } = await probeVideo(ffprobePath, path, signal);
      const subtitles = subtitleText?.trim();
      const failureController = new AbortController();
      const context = {
        workingDirectory,
        signal: AbortSignal.any([signal, failureController.signal]),
      };
      const branches = [
        readFrames(path, videoStream, context),
        readSpeech(path, subtitles ? undefined : audioStreamIndex, context),
      ] as const;

      try {
        const [frames, audio] = await Promise.all(branches);
        if (!frames?.coverPath && !audio?.durationSeconds && !subtitles) {
          throw createUnreadableMediaError('no frame or audio sample');
        }
        return {
          ...frames,
          transcript: subtitles || audio?.transcript,
          isLowAccuracy: audio?.transcript !== undefined && speech.engine === 'pocketsphinx',
        };
      } finally {
        // When one branch fails, the other stops before the caller deletes the working directory.
        failureController.abort();
        await Promise.allSettled(branches);
      }
    },

    readImages(paths, { signal }) {
      async function* iterateImages() {
        for (const path of paths) {
          const image = await decodeImage(path);
          if (image) yield image;
        }
      }
      return screenTextReader.readImages(iterateImages(), signal);
    },

    async close() {
      await Promise.all([screenTextReader.close(), speechPool.close()]);
    },
  };
}
