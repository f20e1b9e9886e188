import { mkdtemp, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_SECONDS,
  type AttemptContext,
  type DownloadedVideo,
} from '../../content.js';
import { ProcessingError } from '../../processingError.js';
import { convertSubtitlesToText } from '../subtitles.js';
import type { MediaEntry } from './mediaInfo.js';
import { runYtDlp, type YtDlpOptions } from './runYtDlp.js';

const TIMEOUT_MS = 15 * 60_000;
/** Allows for subtitles, HTTP headers and TLS records beside a video of the maximum size. */
const MAX_RESPONSE_BYTES = Math.round(MAX_VIDEO_BYTES * 1.05);
const MAX_SUBTITLE_BYTES = 5 * 1024 * 1024;

const INFO_FILE_NAME = 'info.json';
/** Incomplete and unmerged files have a second extension. */
const VIDEO_FILE_PATTERN = /^video\.\w+$/;
const SUBTITLE_FILE_PATTERN = /^subtitles\.spoken\.(?:vtt|srt)$/;

/** Runs the download pass for `entry`, a result of the metadata pass. */
export async function downloadVideo(
  entry: MediaEntry,
  spokenLanguages: string[] | undefined,
  options: YtDlpOptions & AttemptContext,
): Promise<DownloadedVideo> {
  if ((entry.duration ?? 0) > MAX_VIDEO_SECONDS) {
    throw new ProcessingError('too_large', `Video duration exceeds ${MAX_VIDEO_SECONDS} s`);
  }

  const directory = await mkdtemp(join(options.workingDirectory, 'video-'));
  const subtitles = selectSubtitles(entry, spokenLanguages);
  await writeFile(join(directory, INFO_FILE_NAME), JSON.stringify({ ...entry, subtitles }));
  const { stdout, errorMessage } = await runYtDlp(
    [
      ['--load-info-json', INFO_FILE_NAME, '--no-clean-info-json'],
      // `end` is the empty allow-list: this pass reads no page.
      ['--use-extractors', 'end'],
      ['--output', 'video.%(ext)s', '--output', 'subtitle:subtitles.%(ext)s'],
      ['--max-filesize', String(MAX_VIDEO_BYTES)],
      // Otherwise a failed subtitle download would skip the video.
      ['--ignore-errors'],
    ].flat(),
    { ...options, directory, timeoutMs: TIMEOUT_MS, maxResponseBytes: MAX_RESPONSE_BYTES },
  );

  // The exit code is 0 for a skipped video, and 1 when only the subtitles failed.
  const video = await findFile(directory, VIDEO_FILE_PATTERN);
  if (video ? video.size > MAX_VIDEO_BYTES : stdout.includes('larger than max-filesize')) {
    throw new ProcessingError('too_large', `Video size exceeds ${MAX_VIDEO_BYTES} bytes`);
  }
  if (!video) throw new ProcessingError('fetch_failed', errorMessage ?? 'yt-dlp wrote no video');
  return { path: video.path, subtitleText: await readSubtitleText(directory) };
}

/** Keeps one track that is known to be in the spoken language: a translation is no transcript. */
function selectSubtitles(
  entry: MediaEntry,
  spokenLanguages: string[] | undefined,
): MediaEntry['subtitles'] {
  const languages = Object.keys(entry.subtitles ?? {});
  const candidateLanguages = spokenLanguages ?? (languages.length === 1 ? languages : []);
  const track = candidateLanguages
    .flatMap((language) => entry.subtitles?.[language] ?? [])
    .find(({ ext, url }) => (ext === 'vtt' || ext === 'srt') && /^https?:/.test(url ?? ''));
  return track ? { spoken: [track] } : {};
}

async function readSubtitleText(directory: string): Promise<string | undefined> {
  const file = await findFile(directory, SUBTITLE_FILE_PATTERN);
  if (!file || file.size > MAX_SUBTITLE_BYTES) return undefined;
  return convertSubtitlesToText(await readFile(file.path, 'utf8')) || undefined;
}

async function findFile(directory: string, namePattern: RegExp) {
  const name = (await readdir(directory)).find((fileName) => namePattern.test(fileName));
  if (name === undefined) return undefined;
  const path = join(directory, name);
  return { path, size: (await stat(path)).size };
}
