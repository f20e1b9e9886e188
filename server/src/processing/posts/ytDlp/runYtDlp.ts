import { resolve, sep } from 'node:path';
import { execa } from 'execa';
import type { FetchPolicy } from '../../download/fetchPolicy.js';
import { ProcessingError } from '../../processingError.js';
import { findErrorMessage } from './classifyError.js';
import { startFilteringProxy } from './filteringProxy.js';

const SIZE_CHECK_INTERVAL_MS = 100;
const VERSION_TIMEOUT_MS = 30_000;
const USAGE_ERROR_EXIT_CODE = 2;

/** Only protocols that yt-dlp downloads by itself, and therefore through the proxy. */
const PROTOCOL_FILTER = "[protocol~='^(https?|m3u8_native|http_dash_segments)$']";
/** A file with both streams comes first, because TikTok's separate audio is only the music. */
const FORMAT_SELECTOR = [
  `best${PROTOCOL_FILTER}`,
  `bestvideo${PROTOCOL_FILTER}+bestaudio${PROTOCOL_FILTER}`,
  `bestvideo${PROTOCOL_FILTER}`,
].join('/');

const COMMON_ARGUMENTS = [
  // No local state and no remote code.
  ['--ignore-config', '--no-update', '--no-plugin-dirs', '--no-cache-dir'],
  ['--no-js-runtimes', '--no-remote-components'],
  // With few retries, an orphaned process exits as soon as the worker's proxy is gone.
  ['--socket-timeout', '15', '--retries', '1', '--extractor-retries', '1'],
  ['--fragment-retries', '1', '--abort-on-unavailable-fragments'],
  // yt-dlp delegates some HLS streams to ffmpeg, which could bypass the proxy. Merging still works.
  ['--downloader-args', 'ffmpeg_i:-protocol_whitelist none'],
  ['--format', FORMAT_SELECTOR, '--format-sort', 'res:720,vcodec:h264'],
  // The TikTok extractor lists subtitles only when they are requested.
  ['--write-subs', '--sub-langs', 'all'],
  ['--color', 'never', '--no-progress'],
].flat();

export interface YtDlpOptions {
  ytDlpPath: string;
  fetchPolicy: FetchPolicy;
}

export interface RunOptions extends YtDlpOptions {
  directory: string;
  timeoutMs: number;
  /** Limits all responses together, whether or not they declare their length. */
  maxResponseBytes: number;
  signal: AbortSignal;
}

interface RunResult {
  /** May contain cookies, so it must not be logged. */
  stdout: string;
  /** Present when the process failed. */
  errorMessage?: string;
}

/**
 * Runs yt-dlp behind a filtering proxy of its own. Throws when it reaches a limit or a blocked
 * address, or cannot start; returns any other failure for the caller to classify.
 */
export async function runYtDlp(args: string[], options: RunOptions): Promise<RunResult> {
  const { directory, timeoutMs, maxResponseBytes, signal } = options;
  signal.throwIfAborted();
  const proxy = await startFilteringProxy(options.fetchPolicy);
  const isOverSizeLimit = () => proxy.countResponseBytes() > maxResponseBytes;
  let sizeCheckTimer: NodeJS.Timeout | undefined;

  try {
    const subprocess = execa(
      resolveExecutablePath(options.ytDlpPath),
      [...COMMON_ARGUMENTS, '--proxy', proxy.url, ...args],
      {
        cwd: directory,
        extendEnv: false,
        // Without a proxy variable, Python on macOS applies the system's list of proxy exceptions.
        env: { PATH: process.env.PATH, all_proxy: proxy.url },
        stdin: 'ignore',
        timeout: timeoutMs,
        cancelSignal: signal,
        // On SIGINT, unlike SIGTERM, yt-dlp also ends its ffmpeg process.
        killSignal: 'SIGINT',
        reject: false,
      },
    );
    sizeCheckTimer = setInterval(() => {
      if (isOverSizeLimit()) subprocess.kill();
    }, SIZE_CHECK_INTERVAL_MS);
    const result = await subprocess;

    signal.throwIfAborted();
    if (isOverSizeLimit()) {
      throw new ProcessingError('too_large', `yt-dlp exceeds maxResponseBytes ${maxResponseBytes}`);
    }
    if (result.timedOut) {
      throw new ProcessingError('timeout', `yt-dlp exceeds timeoutMs ${timeoutMs}`);
    }
    if (!result.failed) return { stdout: result.stdout };

    if (result.exitCode === undefined || result.exitCode === USAGE_ERROR_EXIT_CODE) {
      throw new Error(`yt-dlp could not run: ${result.shortMessage}\n${result.stderr}`);
    }
    const blockedError = proxy.getBlockedError();
    if (blockedError) throw blockedError;
    return {
      stdout: result.stdout,
      errorMessage: findErrorMessage(result.stderr) ?? `yt-dlp exited with ${result.exitCode}`,
    };
  } finally {
    clearInterval(sizeCheckTimer);
    await proxy.close();
  }
}

export async function isYtDlpInstalled(ytDlpPath: string): Promise<boolean> {
  const result = await execa(ytDlpPath, ['--ignore-config', '--no-plugin-dirs', '--version'], {
    timeout: VERSION_TIMEOUT_MS,
    reject: false,
  });
  return !result.failed;
}

/** A relative path refers to the server's working directory, not to the subprocess's. */
function resolveExecutablePath(path: string): string {
  return path.includes(sep) ? resolve(path) : path;
}
