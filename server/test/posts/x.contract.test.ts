import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { startContractFixture } from './support/contractFixture.js';
import { buildXMedia, buildXPost, buildXResponse } from './support/platformResponses.js';
import { createContext, readText } from './support/testReader.js';

const POST_ID = '1800000000000000001';
const POST_URL = `https://x.com/home_cook/status/${POST_ID}`;

const { mock, readPost, serveFile } = await startContractFixture();

function serveApi(route) {
  mock.setRoute('/guest/activate.json', { guest_token: '1' });
  mock.setRoute('/TweetResultByRestId', route);
}

function servePost(legacy, fields) {
  serveApi(buildXResponse(buildXPost(POST_ID, legacy, fields)));
}

function buildMediaPost(slides) {
  return {
    full_text: 'Lemon pasta https://t.co/media',
    extended_entities: { media: slides.map(buildXMedia) },
  };
}

function buildLinkPost(targetUrl) {
  return {
    full_text: 'Read this https://t.co/link',
    entities: { urls: [{ url: 'https://t.co/link', expanded_url: targetUrl }] },
  };
}

/** Serves an HLS stream with separate video, audio and subtitle playlists. Returns its URL. */
async function serveHlsStream() {
  const cwd = createContext().workingDirectory;
  await execa({ cwd })`ffmpeg -f lavfi -i color=size=64x64:duration=1 -f hls video.m3u8`;
  await execa({ cwd })`ffmpeg -f lavfi -i sine=duration=1 -f hls audio.m3u8`;
  for (const name of readdirSync(cwd)) mock.setRoute(`/${name}`, readFileSync(join(cwd, name)));
  mock.setRoute(
    '/0.vtt',
    'WEBVTT\n\n00:00:00.000 --> 00:00:01.000\n<X-word-ms ms=1>Boil it</X-word-ms>\n',
  );
  mock.setRoute(
    '/text.m3u8',
    '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n0.vtt\n#EXT-X-ENDLIST',
  );
  const playlist = [
    '#EXTM3U',
    '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="Audio",URI="audio.m3u8"',
    '#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="English",LANGUAGE="en",URI="text.m3u8"',
    '#EXT-X-STREAM-INF:BANDWIDTH=9000,RESOLUTION=64x64,CODECS="mp4a.40.2,avc1.4d001e",AUDIO="audio"',
    'video.m3u8',
  ];
  return mock.setRoute('/master.m3u8', playlist.join('\n'));
}

it('reads a video', async () => {
  servePost(buildMediaPost([{ imageUrl: serveFile('cover.jpg'), videoUrl: serveFile('1.mp4') }]));
  const content = await readPost(POST_URL);
  expect(content).toMatchObject({
    kind: 'video',
    title: undefined,
    author: 'Home Cook',
    caption: 'Lemon pasta',
  });
  expect(readText(content.coverPath)).toBe('cover.jpg');
  expect(readText((await content.downloadVideo()).path)).toBe('1.mp4');
});

it('downloads only the first of several videos', async () => {
  const imageUrl = serveFile('cover.jpg');
  servePost(
    buildMediaPost(['1.mp4', '2.mp4'].map((name) => ({ imageUrl, videoUrl: serveFile(name) }))),
  );
  const content = await readPost(POST_URL);
  expect(readText((await content.downloadVideo()).path)).toBe('1.mp4');
  expect(mock.requestedPaths).not.toContain('/2.mp4');
});

it('merges the tracks of an HLS stream and reads its subtitles', async () => {
  servePost(
    buildMediaPost([{ imageUrl: serveFile('cover.jpg'), videoUrl: await serveHlsStream() }]),
  );
  const video = await (await readPost(POST_URL)).downloadVideo();
  const { stdout } = await execa`ffprobe -show_entries stream=codec_type -of csv=p=0 ${video.path}`;
  expect(stdout.split('\n')).toEqual(['video', 'audio']);
  expect(video.subtitleText).toBe('Boil it');
});

it('reads photos', async () => {
  const names = ['1.jpg', '2.jpg'];
  servePost(buildMediaPost(names.map((name) => ({ imageUrl: serveFile(name) }))));
  const content = await readPost(`${POST_URL}/photo/2`);
  expect(content).toMatchObject({ kind: 'post', caption: 'Lemon pasta' });
  expect(content.imagePaths.map(readText)).toEqual(names);
});

it('reads the full text of a long post with its line breaks', async () => {
  const text = 'Three rules:\n\n1. Salt\n2. Fat\n3. Acid';
  servePost(
    { full_text: 'Three rules…' },
    { note_tweet: { note_tweet_results: { result: { text } } } },
  );
  expect(await readPost(POST_URL)).toMatchObject({ kind: 'post', caption: text });
});

it('reads a post that links to another site without following the link', async () => {
  const targetUrl = serveFile('article');
  servePost(buildLinkPost(targetUrl));
  expect((await readPost(POST_URL)).caption).toBe(`Read this ${targetUrl}`);
  expect(mock.requestedPaths).not.toContain('/article');
});

it.each(['summary', 'summary_large_image', 'player'])(
  'reads a post with a %s card',
  async (name) => {
    const value = { type: 'STRING', string_value: serveFile('article') };
    const binding_values = ['card_url', 'player_url'].map((key) => ({ key, value }));
    servePost({ full_text: 'Read this' }, { card: { legacy: { name, binding_values } } });
    expect(await readPost(POST_URL)).toMatchObject({ kind: 'post', caption: 'Read this' });
  },
);

it('reads the text of a post that links to another post, not the text of that one', async () => {
  const targetUrl = 'https://x.com/other/status/17';
  serveApi((request, response) => {
    const post = request.url.includes(POST_ID)
      ? buildXPost(POST_ID, buildLinkPost(targetUrl))
      : buildXPost('17', { full_text: 'Another post' });
    response.end(JSON.stringify(buildXResponse(post)));
  });
  expect((await readPost(POST_URL)).caption).toBe(`Read this ${targetUrl}`);
});

it('reads the syndication API when the main API is rate limited', async () => {
  serveApi(429);
  mock.setRoute('/tweet-result', {
    id_str: POST_ID,
    text: 'One\nTwo',
    user: { name: 'Home Cook' },
    mediaDetails: [buildXMedia({ imageUrl: serveFile('1.jpg') })],
  });
  const content = await readPost(POST_URL);
  expect(content.caption).toBe('One\nTwo');
  expect(content.imagePaths.map(readText)).toEqual(['1.jpg']);
});

it.each([
  ['a protected post', { __typename: 'TweetUnavailable', reason: 'Protected' }],
  ['an age-restricted post', { __typename: 'TweetUnavailable', reason: 'NsfwLoggedOut' }],
  ['a suspended account', { __typename: 'TweetUnavailable', reason: 'Suspended' }],
  ['a deleted post', { __typename: 'TweetTombstone', tombstone: { text: { text: 'Deleted' } } }],
  ['an empty result', undefined],
])('reports %s as unavailable', async (_name, result) => {
  serveApi(buildXResponse(result));
  await expect(readPost(POST_URL)).rejects.toMatchObject({ code: 'post_unavailable' });
});

it('reports an outage as retryable', async () => {
  serveApi(503);
  await expect(readPost(POST_URL)).rejects.toMatchObject({ isRetryable: true });
});
