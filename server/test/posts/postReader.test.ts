import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLoopbackPolicy } from '../../dev/standalone/loopbackPolicy.js';
import { parseLink } from '../../src/links/parseLink.js';
import { MAX_VIDEO_SECONDS } from '../../src/processing/content.js';
import { createHttpClient } from '../../src/processing/download/httpClient.js';
import { createPageReader } from '../../src/processing/pages/pageReader.js';
import { isYtDlpInstalled } from '../../src/processing/posts/postReader.js';
import { ProcessingError } from '../../src/processing/processingError.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { buildTikTokPage, buildXPost, buildXResponse } from './support/platformResponses.js';
import { createContext, createTestReader, readText } from './support/testReader.js';
import {
  createYtDlpStandIn,
  PRIVATE_POST_ERROR,
  RATE_LIMIT_ERROR,
} from './support/ytDlpStandIn.js';

const POST_URL = 'https://www.tiktok.com/@cook/video/71';
const SUBTITLES = 'WEBVTT\n\n00:00.000 --> 00:02.000\nBoil the water';
// The reader never decodes the video, so any file serves as one.
const videoPath = import.meta.filename;

const ytDlp = createYtDlpStandIn();
/** Answers `/status/N` with status N, and any other path with that path as the body. */
const imageServer = await startLoopbackServer((request, response) => {
  response.statusCode = Number(/^\/status\/(\d+)/.exec(request.url)?.[1] ?? 200);
  response.end(request.url);
});
const readerOptions = { ytDlpPath: ytDlp.path, allowedOrigins: [imageServer.origin] };
const reader = createTestReader(readerOptions);

afterAll(async () => {
  ytDlp.close();
  await imageServer.close();
});

const buildImageUrls = (...paths) => paths.map((path) => imageServer.origin + path);

function readPost(post, url = POST_URL) {
  ytDlp.setPost(url, post);
  return reader.readPost(parseLink(url), createContext());
}

describe('video posts', () => {
  it("gives the caption, author and cover, and not yt-dlp's generated title", async () => {
    const [coverUrl] = buildImageUrls('/cover');
    const content = await readPost({ videoPath, caption: ' Pasta\n', author: 'Cook', coverUrl });
    expect(content).toMatchObject({
      kind: 'video',
      title: undefined,
      author: 'Cook',
      caption: 'Pasta',
    });
    expect(readText(content.coverPath)).toBe('/cover');
  });

  it('downloads the video only on request', async () => {
    const content = await readPost({ videoPath });
    expect(ytDlp.listCalls().at(-1).args).toContain('--simulate');
    expect(readText((await content.downloadVideo()).path)).toBe(readText(videoPath));
  });

  it('succeeds when the cover cannot be fetched', async () => {
    const [coverUrl] = buildImageUrls('/status/403');
    expect(await readPost({ videoPath, coverUrl })).toMatchObject({
      kind: 'video',
      coverPath: undefined,
    });
  });

  it('gives the text of the only subtitle track', async () => {
    const content = await readPost({ videoPath, subtitles: SUBTITLES });
    expect((await content.downloadVideo()).subtitleText).toBe('Boil the water');
  });

  it('ignores subtitles when the spoken language is unknown among several', async () => {
    const tracks = [{ ext: 'vtt', url: 'https://media.test/a.vtt' }];
    const info = { subtitles: { en: tracks, es: tracks } };
    const content = await readPost({ videoPath, subtitles: SUBTITLES, info });
    expect((await content.downloadVideo()).subtitleText).toBeUndefined();
  });

  it('ignores a machine translation even when it is the only track', async () => {
    const response = buildTikTokPage({
      video: { subtitleInfos: [{ LanguageCodeName: 'en', Source: 'MT' }] },
    });
    const content = await readPost({ videoPath, subtitles: SUBTITLES, response });
    expect((await content.downloadVideo()).subtitleText).toBeUndefined();
  });

  it('rejects the download of a video over the duration limit', async () => {
    const content = await readPost({ videoPath, durationSeconds: MAX_VIDEO_SECONDS + 1 });
    await expect(content.downloadVideo()).rejects.toMatchObject({ code: 'too_large' });
  });

  it('reports a failed download as retryable', async () => {
    const content = await readPost({ downloadError: 'HTTP Error 404' });
    await expect(content.downloadVideo()).rejects.toMatchObject({ code: 'fetch_failed' });
  });

  it('reads a live stream as a post without video', async () => {
    const content = await readPost({ videoPath, caption: 'Live now', info: { is_live: true } });
    expect(content).toMatchObject({ kind: 'post', downloadVideo: undefined });
  });
});

describe('photo and text posts', () => {
  it('gives the images that can be fetched in order, with the first as the cover', async () => {
    const content = await readPost({ imageUrls: buildImageUrls('/status/404', '/b', '/c') });
    expect(content.kind).toBe('post');
    expect(content.imagePaths.map(readText)).toEqual(['/b', '/c']);
    expect(content.coverPath).toBe(content.imagePaths[0]);
  });

  it('fetches at most 35 images', async () => {
    const content = await readPost({ imageUrls: buildImageUrls(...Array(50).fill('/a')) });
    expect(content.imagePaths).toHaveLength(35);
  });

  it("throws the image's error when the post has nothing else", async () => {
    await expect(readPost({ imageUrls: buildImageUrls('/status/503') })).rejects.toMatchObject({
      code: 'fetch_failed',
    });
  });

  it('reads the saved response when yt-dlp fails on a link in the post', async () => {
    const response = JSON.stringify(buildXResponse(buildXPost('18', { full_text: 'Read this' })));
    const post = { response, error: 'No suitable extractor found for URL https://blog.example/' };
    expect((await readPost(post, 'https://x.com/i/status/18')).caption).toBe('Read this');
  });

  it('ignores a saved response that it does not recognise', async () => {
    expect((await readPost({ caption: 'Pasta', response: '<html>' })).caption).toBe('Pasta');
  });
});

describe('failures', () => {
  it.each([
    ['a private post', { error: PRIVATE_POST_ERROR }, 'post_unavailable'],
    ['an empty post', {}, 'post_unavailable'],
    ['a rate limit', { error: RATE_LIMIT_ERROR }, 'fetch_refused'],
    ['unexpected output', { info: { formats: 'none' } }, 'fetch_failed'],
  ])('classifies %s', async (_name, post, code) => {
    await expect(readPost(post)).rejects.toMatchObject({ code });
  });

  it('reports an unresolved short link as unavailable', async () => {
    const link = { ...parseLink('https://vm.tiktok.com/ZMabc/'), type: 'post' };
    await expect(reader.readPost(link, createContext())).rejects.toMatchObject({
      code: 'post_unavailable',
    });
  });

  it('names the executable when it is missing', async () => {
    const brokenReader = createTestReader({ ytDlpPath: '/missing/yt-dlp' });
    await expect(brokenReader.readPost(parseLink(POST_URL), createContext())).rejects.toThrow(
      /ENOENT: \/missing\/yt-dlp/,
    );
  });

  it('detects whether yt-dlp is installed', async () => {
    expect(await isYtDlpInstalled(ytDlp.path)).toBe(true);
    expect(await isYtDlpInstalled('/missing/yt-dlp')).toBe(false);
  });
});

describe('readPostMetadata', () => {
  function readMetadata(readPage, signal) {
    const metadataReader = createTestReader({ ...readerOptions, pageReader: { readPage } });
    return metadataReader.readPostMetadata(parseLink(POST_URL), createContext(signal));
  }

  it("gives the caption, author and cover of the post's page", async () => {
    const page = {
      title: 'Cook on TikTok',
      description: 'Pasta',
      coverPath: 'a',
      pageText: 'Log in',
    };
    expect(await readMetadata(async () => page)).toEqual({
      kind: 'post',
      author: 'Cook',
      caption: 'Pasta',
      coverPath: 'a',
    });
  });

  it('reads the Open Graph tags of a script-only page through the page reader', async () => {
    const html = `<title>Instagram</title><div id="root"></div>
      <meta property="og:site_name" content="Instagram">
      <meta property="og:title" content="Home Cook on Instagram: &quot;Lemon pasta&quot;">
      <meta property="og:description" content="9 likes, 1 comment - cook on May 1, 2026: &quot;Lemon pasta&quot;. ">`;
    const server = await startLoopbackServer((_request, response) => {
      response.setHeader('content-type', 'text/html').end(html);
    });
    const pageReader = createPageReader(createHttpClient(createLoopbackPolicy([server.origin])));
    onTestFinished(() => Promise.all([pageReader.close(), server.close()]));

    const content = await readMetadata((_url, context) =>
      pageReader.readPage(server.origin, context),
    );
    expect(content).toEqual({ kind: 'post', author: 'Home Cook', caption: 'Lemon pasta' });
  });

  it('gives nothing when the page is refused', async () => {
    const error = new ProcessingError('fetch_refused', 'Status 403');
    expect(await readMetadata(() => Promise.reject(error))).toBeUndefined();
  });

  it('throws when the signal has aborted', async () => {
    const signal = AbortSignal.abort();
    await expect(readMetadata(() => Promise.reject(signal.reason), signal)).rejects.toBe(
      signal.reason,
    );
  });
});

it('ends the running process on close', async () => {
  const url = 'https://x.com/i/status/99';
  const closingReader = createTestReader(readerOptions);
  ytDlp.setPost(url, { isHanging: true });
  const result = closingReader.readPost(parseLink(url), createContext());
  const { pid } = await vi.waitUntil(
    () => ytDlp.listCalls().find((call) => call.url === url),
    60_000,
  );
  await closingReader.close();
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});
