import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseLink } from '../../../src/links/parseLink.js';

interface ScriptedPost {
  caption?: string;
  author?: string;
  /** Makes it a video post. The download pass copies this file. */
  videoPath?: string;
  durationSeconds?: number;
  /** WebVTT text. */
  subtitles?: string;
  /** Images are fetched by the HTTP client, so the test's own server must serve them. */
  coverUrl?: string;
  imageUrls?: string[];
  /** The text of the metadata pass's ERROR line. */
  error?: string;
  /** The text of the download pass's ERROR line. */
  downloadError?: string;
  /** A platform response, as `--write-pages` saves it. */
  response?: string;
  /** Fields that replace those of the printed JSON. */
  info?: object;
  /** The process runs until it is killed. */
  isHanging?: boolean;
}

export const PRIVATE_POST_ERROR = '[TikTok] 1: You do not have permission to view this post';
export const RATE_LIMIT_ERROR = '[TikTok] 1: Unable to download webpage: HTTP Error 429';

/** Creates an executable that stands in for yt-dlp. A post that was not set answers 404. */
export function createYtDlpStandIn() {
  const directory = mkdtempSync(join(tmpdir(), 'yt-dlp-stand-in-'));
  const path = join(directory, 'yt-dlp');
  const posts = {};
  symlinkSync(join(import.meta.dirname, 'ytDlpExecutable.js'), path);
  writeFileSync(join(directory, 'posts.json'), '{}');
  writeFileSync(join(directory, 'calls.jsonl'), '');

  return {
    path,
    /** Sets or replaces the post at `url`, which may have any shape that names the post. */
    setPost(url: string, post: ScriptedPost) {
      posts[parseLink(url).fetchUrl] = post;
      writeFileSync(join(directory, 'posts.json'), JSON.stringify(posts));
    },
    /** Returns the `url`, `args`, `env` and `pid` of each pass so far. */
    listCalls() {
      const lines = readFileSync(join(directory, 'calls.jsonl'), 'utf8').split('\n');
      return lines.filter(Boolean).map((line) => JSON.parse(line));
    },
    close() {
      rmSync(directory, { recursive: true });
    },
  };
}
