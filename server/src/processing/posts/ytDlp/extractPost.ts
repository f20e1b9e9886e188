import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import type { PlatformName, PostReference } from '../../../links/platforms.js';
import type { AttemptContext } from '../../content.js';
import { ProcessingError } from '../../processingError.js';
import type { PostDetails } from '../postDetails.js';
import { parseJson } from '../responses/parseJson.js';
import { readResponses } from '../responses/readResponses.js';
import { classifyError } from './classifyError.js';
import { hasVideo, listEntries, mediaInfoSchema, type MediaEntry } from './mediaInfo.js';
import { runYtDlp, type YtDlpOptions } from './runYtDlp.js';

const TIMEOUT_MS = 90_000;
const MAX_RESPONSE_BYTES = 50 * 1024 * 1024;

/** The allow-list holds one extractor, so yt-dlp cannot follow a post's link to another site. */
const EXTRACTOR_NAMES: Record<PlatformName, string> = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  x: 'twitter',
};

interface ExtractedPost extends PostDetails {
  imageUrls: string[];
  /** The post's first video. */
  video?: MediaEntry;
}

/** Runs the metadata pass, which downloads no media. */
export async function extractPost(
  url: string,
  post: PostReference,
  options: YtDlpOptions & AttemptContext,
): Promise<ExtractedPost> {
  const directory = await mkdtemp(join(options.workingDirectory, 'metadata-'));
  const { stdout, errorMessage } = await runYtDlp(
    [
      ['--use-extractors', EXTRACTOR_NAMES[post.platformName], '--flat-playlist'],
      ['--simulate', '--dump-single-json', '--ignore-no-formats-error', '--write-pages'],
      ['--', url],
    ].flat(),
    { ...options, directory, timeoutMs: TIMEOUT_MS, maxResponseBytes: MAX_RESPONSE_BYTES },
  );
  const details = await readResponses(directory, post);
  const info = parseJson(stdout, mediaInfoSchema);

  if (!info) {
    const message = errorMessage ?? 'yt-dlp printed no valid media information';
    const code = classifyError(message);
    // yt-dlp also fails on a readable post, when it has no video or links to another site.
    if (code === 'post_unavailable' && (details?.caption || details?.imageUrls?.length)) {
      return { ...details, imageUrls: details.imageUrls ?? [] };
    }
    throw new ProcessingError(code, message);
  }

  const entries = listEntries(info);
  const video = entries.find(hasVideo);
  // The display name is `channel` on TikTok and `uploader` elsewhere.
  const names =
    post.platformName === 'tiktok' ? [info.channel, info.uploader] : [info.uploader, info.channel];
  return {
    ...details,
    author: details?.author ?? names.find(Boolean) ?? undefined,
    caption: details?.caption ?? info.description ?? undefined,
    imageUrls:
      details?.imageUrls ??
      entries.flatMap((entry) => (entry !== video && entry.thumbnail ? [entry.thumbnail] : [])),
    video,
  };
}
