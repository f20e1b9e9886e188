import { TaskPool } from '../../tasks/taskPool.js';
import type { AttemptContext, DownloadedVideo } from '../content.js';
import type { ScreenTextTasks } from '../screenText/screenTextTasks.js';
import type { SpeechTasks } from '../speech/speechTasks.js';
import { assertDurationWithinLimit, getReadTimeoutMs } from './durationLimit.js';
import { createUnreadableMediaError, type MediaFile } from './ffmpeg.js';
import type { MediaReaderOptions } from './mediaTools.js';
import { probeVideo, type VideoStream } from './probeVideo.js';

export { findMissingMediaTools, type MediaReaderOptions } from './mediaTools.js';

const PHOTO_TIMEOUT_MS = 180_000;
const POOL_OPTIONS = { processCount: 1, environment: { ORT_DISABLE_TELEMETRY: '1' } };

interface StreamContext extends AttemptContext {
  timeoutMs: number;
}

interface VideoContent {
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

/** Starts one OCR process and one speech process, which concurrent calls use in turn. */
export function createMediaReader(options: MediaReaderOptions): MediaReader {
  const { ffmpegPath, ffprobePath, speech } = options;
  const screenTextPool = new TaskPool<ScreenTextTasks>({
    ...POOL_OPTIONS,
    moduleUrl: new URL('../screenText/screenTextTasks', import.meta.url),
  });
  const speechPool = new TaskPool<SpeechTasks>({
    ...POOL_OPTIONS,
    moduleUrl: new URL('../speech/speechTasks', import.meta.url),
  });

  async function readFrames(
    file: MediaFile,
    stream: VideoStream | undefined,
    { workingDirectory, signal, timeoutMs }: StreamContext,
  ) {
    if (!stream) return undefined;
    const { durationSeconds, ...content } = await screenTextPool.run(
      'readFrames',
      { file, stream, workingDirectory },
      { timeoutMs, signal },
    );
    assertDurationWithinLimit(durationSeconds);
    return content;
  }

  async function readSpeech(
    file: MediaFile,
    streamIndex: number | undefined,
    { workingDirectory, signal, timeoutMs }: StreamContext,
  ) {
    if (streamIndex === undefined) return undefined;
    const result = await speechPool.run(
      'transcribeAudio',
      { file, streamIndex, speech, workingDirectory },
      { timeoutMs, signal },
    );
    assertDurationWithinLimit(result.durationSeconds);
    return result;
  }

  return {
    async readVideo({ path, subtitleText }, { workingDirectory, signal }) {
      const { videoStream, audioStreamIndex, durationSeconds } = await probeVideo(
        ffprobePath,
        path,
        signal,
      );
      const file = { path, ffmpegPath };
      const subtitles = subtitleText?.trim();
      const failureController = new AbortController();
      const context = {
        workingDirectory,
        signal: AbortSignal.any([signal, failureController.signal]),
        timeoutMs: getReadTimeoutMs(durationSeconds),
      };
      const branches = [
        readFrames(file, videoStream, context),
        readSpeech(file, subtitles ? undefined : audioStreamIndex, context),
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
      const timeoutMs = paths.length * PHOTO_TIMEOUT_MS;
      return screenTextPool.run('readPhotos', paths, { timeoutMs, signal });
    },

    async close() {
      await Promise.all([screenTextPool.close(), speechPool.close()]);
    },
  };
}
