import { join } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { execa, execaNode } from 'execa';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MAX_VIDEO_BYTES } from '../../src/processing/content.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { startContractFixture } from './support/contractFixture.js';
import { buildXMedia, buildXPost, buildXResponse } from './support/platformResponses.js';
import { createContext } from './support/testReader.js';

const POST_URL = 'https://x.com/i/status/18';
const WAIT_OPTIONS = { timeout: 60_000 };

const { mock, readPost, serveFile } = await startContractFixture();

function serveVideoPost(videoUrl) {
  const media = [buildXMedia({ imageUrl: serveFile('cover.jpg'), videoUrl })];
  const post = buildXPost('18', { full_text: 'Lemon pasta', extended_entities: { media } });
  mock.setRoute('/guest/activate.json', { guest_token: '1' });
  mock.setRoute('/TweetResultByRestId', buildXResponse(post));
}

/** Serves a video that arrives slowly enough never to finish, yet never times out. */
function serveSlowVideoPost() {
  const videoUrl = mock.setRoute('/slow.mp4', (_request, response) => {
    response.writeHead(200, { 'content-length': 100_000_000 });
    const timer = setInterval(() => response.write('x'), 100);
    response.on('close', () => clearInterval(timer));
  });
  serveVideoPost(videoUrl);
}

async function waitForSlowDownload() {
  await vi.waitUntil(() => mock.requestedPaths.includes('/slow.mp4'), WAIT_OPTIONS);
}

function streamEndlessBody(_request, response) {
  const chunk = Buffer.alloc(1024 * 1024);
  const body = new Readable({ read: () => body.push(chunk) });
  pipeline(body, response, () => {});
}

async function downloadVideo(signal) {
  return (await readPost(POST_URL, signal)).downloadVideo();
}

/** An orphan that has exited remains a zombie in a container without an init process. */
async function isRunning(pid) {
  const { stdout } = await execa({ reject: false })`ps -o stat= -p ${pid}`;
  return /^\s*[^Z\s]/.test(stdout);
}

async function startBlockedServer() {
  const listener = vi.fn((_request, response) => response.end('internal'));
  const server = await startLoopbackServer(listener);
  onTestFinished(() => server.close());
  return { origin: server.origin, listener };
}

it('blocks a video at a non-public address', async () => {
  const server = await startBlockedServer();
  serveVideoPost(`${server.origin}/video.mp4`);
  await expect(downloadVideo()).rejects.toMatchObject({ code: 'blocked_address' });
  expect(server.listener).not.toHaveBeenCalled();
});

it('blocks a redirect to a non-public address', async () => {
  const server = await startBlockedServer();
  const redirect = (_request, response) =>
    response.writeHead(302, { location: server.origin }).end();
  serveVideoPost(mock.setRoute('/video.mp4', redirect));
  await expect(downloadVideo()).rejects.toMatchObject({ code: 'blocked_address' });
  expect(server.listener).not.toHaveBeenCalled();
});

it.each(['rtmp', 'rtsp', 'ftp'])('does not download over %s', async (scheme) => {
  serveVideoPost(serveFile('video.mp4').replace('http', scheme));
  await expect(downloadVideo()).rejects.toThrow('Requested format is not available');
});

it('gives ffmpeg no network access when yt-dlp delegates a stream to it', async () => {
  const playlist = [
    '#EXTM3U',
    '#EXT-X-TARGETDURATION:1',
    `#EXT-X-KEY:METHOD=SAMPLE-AES,URI="${serveFile('key')}"`,
    '#EXTINF:1,',
    serveFile('segment.ts'),
    '#EXT-X-ENDLIST',
  ];
  serveVideoPost(mock.setRoute('/video.m3u8', playlist.join('\n')));
  await expect(downloadVideo()).rejects.toThrow('ffmpeg exited');
  expect(mock.requestedPaths).not.toContain('/key');
});

it('rejects a video whose Content-Length exceeds the limit', async () => {
  const sendHeaders = (_request, response) =>
    response.writeHead(200, { 'content-length': MAX_VIDEO_BYTES + 1 }).write('x');
  serveVideoPost(mock.setRoute('/video.mp4', sendHeaders));
  await expect(downloadVideo()).rejects.toMatchObject({ code: 'too_large' });
});

it('stops a video that never ends', async () => {
  serveVideoPost(mock.setRoute('/video.mp4', streamEndlessBody));
  await expect(downloadVideo()).rejects.toMatchObject({ code: 'too_large' });
});

it('stops a platform response that never ends', async () => {
  mock.setRoute('/guest/activate.json', streamEndlessBody);
  await expect(readPost(POST_URL)).rejects.toMatchObject({ code: 'too_large' });
});

it('reports a failed video request as retryable', async () => {
  serveVideoPost(mock.setRoute('/video.mp4', 404));
  await expect(downloadVideo()).rejects.toMatchObject({ code: 'fetch_failed' });
});

it('ends yt-dlp when the signal aborts', async () => {
  serveSlowVideoPost();
  const controller = new AbortController();
  const download = downloadVideo(controller.signal);
  await waitForSlowDownload();
  controller.abort();
  await expect(download).rejects.toBe(controller.signal.reason);
  expect(await isRunning(await mock.readLastPid())).toBe(false);
});

it('leaves no yt-dlp process when the worker is killed', async () => {
  serveSlowVideoPost();
  const { ytDlpPath, allowedOrigins } = mock;
  const { workingDirectory } = createContext();
  const worker = execaNode(
    join(import.meta.dirname, 'support/downloadWorker.ts'),
    [JSON.stringify({ url: POST_URL, ytDlpPath, allowedOrigins, workingDirectory })],
    { nodeOptions: ['--import', 'tsx'], reject: false },
  );
  await waitForSlowDownload();
  const pid = await mock.readLastPid();
  expect(await isRunning(pid)).toBe(true);
  worker.kill('SIGKILL');
  await expect.poll(() => isRunning(pid), WAIT_OPTIONS).toBe(false);
});
