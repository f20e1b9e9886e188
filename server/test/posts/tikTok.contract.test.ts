import { expect, it } from 'vitest';
import { startContractFixture } from './support/contractFixture.js';
import { buildTikTokPage } from './support/platformResponses.js';
import { readText } from './support/testReader.js';

const POST_URL = 'https://www.tiktok.com/@home.cook/video/7000000000000000001';
const POST_PATH = '/video/7000000000000000001';

const { mock, readPost, serveFile } = await startContractFixture();

function buildVideoPage(videoFields) {
  return buildTikTokPage({
    desc: 'Lemon pasta #dinner',
    music: { playUrl: serveFile('music.mp3') },
    video: {
      duration: 12,
      width: 576,
      height: 1024,
      cover: serveFile('cover.jpg'),
      playAddr: serveFile('video.mp4'),
      ...videoFields,
    },
  });
}

function serveSubtitles(language, source, text) {
  const url = mock.setRoute(`/${language}.vtt`, `WEBVTT\n\n00:00.000 --> 00:02.000\n${text}\n`);
  return { Url: url, Format: 'webvtt', LanguageCodeName: language, Source: source };
}

async function downloadVideo() {
  return (await readPost(POST_URL)).downloadVideo();
}

it('reads a video', async () => {
  mock.setRoute(POST_PATH, buildVideoPage());
  const content = await readPost(POST_URL);
  expect(content).toMatchObject({
    kind: 'video',
    title: undefined,
    author: 'Home Cook',
    caption: 'Lemon pasta #dinner',
    imagePaths: [],
  });
  expect(readText(content.coverPath)).toBe('cover.jpg');
  expect(readText((await content.downloadVideo()).path)).toBe('video.mp4');
});

it('selects the 720p format', async () => {
  const bitrateInfo = ['360p', '720p', '1080p'].map((resolution) => ({
    PlayAddr: { UrlKey: `v1_h264_${resolution}_900000`, UrlList: [serveFile(resolution)] },
  }));
  mock.setRoute(POST_PATH, buildVideoPage({ bitrateInfo }));
  expect(readText((await downloadVideo()).path)).toBe('720p');
});

it("sends the page's cookie with the video request", async () => {
  const page = buildVideoPage({ playAddr: 'https://v16.tiktok.com/signed.mp4' });
  mock.setRoute(POST_PATH, (_request, response) => {
    response.setHeader('set-cookie', 'tt_chain_token=abc; Domain=.tiktok.com; Path=/').end(page);
  });
  mock.setRoute('/signed.mp4', (request, response) => response.end(request.headers.cookie));
  expect(readText((await downloadVideo()).path)).toBe('tt_chain_token=abc');
});

it('reads the subtitles in the spoken language, not their translation', async () => {
  const subtitleInfos = [
    serveSubtitles('eng-US', 'MT', 'Boil the water'),
    serveSubtitles('spa-ES', 'ASR', 'Hierve el agua'),
  ];
  mock.setRoute(POST_PATH, buildVideoPage({ subtitleInfos }));
  expect((await downloadVideo()).subtitleText).toBe('Hierve el agua');
});

it('downloads the video when its subtitles fail', async () => {
  const subtitleInfos = [serveSubtitles('eng-US', 'ASR', 'Boil the water')];
  mock.setRoute('/eng-US.vtt', 403);
  mock.setRoute(POST_PATH, buildVideoPage({ subtitleInfos }));
  const video = await downloadVideo();
  expect(readText(video.path)).toBe('video.mp4');
  expect(video.subtitleText).toBeUndefined();
});

it('reads a photo carousel with its title and without its music', async () => {
  const names = ['1.jpg', '2.jpg'];
  const page = buildTikTokPage({
    desc: 'Save this for your trip',
    music: { playUrl: serveFile('music.mp3') },
    video: { duration: 0, cover: serveFile('cover.jpg') },
    imagePost: {
      title: 'Two days in Porto',
      images: names.map((name) => ({ imageURL: { urlList: [serveFile(name)] } })),
    },
  });
  mock.setRoute(POST_PATH, page);
  const content = await readPost(POST_URL.replace('video', 'photo'));
  expect(content).toMatchObject({
    kind: 'post',
    title: 'Two days in Porto',
    caption: 'Save this for your trip',
    downloadVideo: undefined,
  });
  expect(content.imagePaths.map(readText)).toEqual(names);
});

it.each([
  ['a private post', buildTikTokPage(undefined, 10216), 'post_unavailable'],
  ['a removed post', buildTikTokPage(undefined, 10204), 'post_unavailable'],
  ['a region lock', buildTikTokPage(undefined, 10231), 'post_unavailable'],
  ['status 404', 404, 'post_unavailable'],
  ['a bot challenge', '<p>Please wait...</p>', 'fetch_refused'],
  ['a rate limit', 429, 'fetch_refused'],
  ['an outage', 503, 'fetch_failed'],
])('classifies %s', async (_name, route, code) => {
  mock.setRoute(POST_PATH, route);
  await expect(readPost(POST_URL)).rejects.toMatchObject({ code });
});
