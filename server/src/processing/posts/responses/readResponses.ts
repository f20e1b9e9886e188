import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PlatformName, PostReference } from '../../../links/platforms.js';
import type { PostDetails } from '../postDetails.js';
import { parseInstagramResponse } from './instagramResponse.js';
import { parseTikTokResponse } from './tikTokResponse.js';
import { parseXResponse } from './xResponse.js';

type ResponseParser = (body: string, postId: string) => PostDetails | undefined;

const RESPONSE_PARSERS: Record<PlatformName, ResponseParser> = {
  instagram: parseInstagramResponse,
  tiktok: parseTikTokResponse,
  x: parseXResponse,
};

/**
 * Reads the platform responses that `--write-pages` saved in `directory`, for what yt-dlp does not
 * report. Their formats are undocumented, so a response that is not recognised is ignored.
 */
export async function readResponses(
  directory: string,
  post: PostReference,
): Promise<PostDetails | undefined> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.dump'));
  for (const fileName of fileNames) {
    const body = await readFile(join(directory, fileName), 'utf8');
    const details = RESPONSE_PARSERS[post.platformName](body, post.id);
    if (details) return details;
  }
  return undefined;
}
