#!/usr/bin/env node
// Imitates yt-dlp's two passes. `createYtDlpStandIn` links it into a directory with its script.
import { appendFileSync, copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const standInDirectory = dirname(process.argv[1]);
const args = process.argv.slice(2);

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function reportError(message) {
  console.error(`ERROR: ${message}`);
  process.exitCode = 1;
}

function runMetadataPass(url, post) {
  if (post.response) writeFileSync('response.dump', post.response);
  if (post.error) {
    console.log('null');
    return reportError(post.error);
  }
  const info = {
    webpage_url: url,
    title: 'Video by someone',
    description: post.caption,
    uploader: post.author,
    thumbnail: post.coverUrl,
    duration: post.durationSeconds,
    formats: post.videoPath || post.downloadError ? [{ vcodec: 'h264' }] : [],
    subtitles: post.subtitles && { en: [{ ext: 'vtt', url: 'https://media.test/en.vtt' }] },
    entries: post.imageUrls?.map((thumbnail) => ({ thumbnail, formats: [] })),
    ...post.info,
  };
  console.log(JSON.stringify(info));
}

function runDownloadPass(info, post) {
  if (post.downloadError) return reportError(post.downloadError);
  copyFileSync(post.videoPath, 'video.mp4');
  if (info.subtitles.spoken) writeFileSync('subtitles.spoken.vtt', post.subtitles);
}

function runPass() {
  const isDownload = args.includes('--load-info-json');
  const info = isDownload ? readJson(args[args.indexOf('--load-info-json') + 1]) : undefined;
  const url = info?.webpage_url ?? args.at(-1);
  const call = { url, args, env: process.env, pid: process.pid };
  appendFileSync(join(standInDirectory, 'calls.jsonl'), `${JSON.stringify(call)}\n`);

  const post = readJson(join(standInDirectory, 'posts.json'))[url] ?? { error: 'HTTP Error 404' };
  if (post.isHanging) setInterval(() => {}, 1000);
  else if (isDownload) runDownloadPass(info, post);
  else runMetadataPass(url, post);
}

if (args.includes('--version')) console.log('2026.12.12');
else runPass();
