import { expect, it } from 'vitest';
import { startContractFixture } from './support/contractFixture.js';
import {
  buildInstagramPage,
  buildInstagramResponse,
  buildLegacyInstagramResponse,
} from './support/platformResponses.js';
import { readText } from './support/testReader.js';

const POST_URL = 'https://www.instagram.com/reel/Cabc123/?igsh=a';
const CAPTION = 'Lemon pasta 🍋\n\n1. Boil\n2. Toss';
const HOME_PAGE = '<script id="__eqmc" type="application/json">{"l":"token"}</script>';

const { mock, readPost, serveFile } = await startContractFixture();

/** Serves the endpoints of the extractor both before and after its rewrite in 2026.07.04. */
function serveResponses(legacyResponse, response) {
  mock.setRoute('/', HOME_PAGE);
  mock.setRoute('/get_ruling_for_content/', { status: 'ok' });
  mock.setRoute('/graphql/query/', legacyResponse);
  mock.setRoute('/api/graphql', response);
  mock.setRoute('/p/Cabc123', buildInstagramPage(response));
}

function servePost(slides) {
  serveResponses(
    buildLegacyInstagramResponse(CAPTION, slides),
    buildInstagramResponse(CAPTION, slides),
  );
}

it('reads a reel', async () => {
  servePost([{ imageUrl: serveFile('cover.jpg'), videoUrl: serveFile('reel.mp4') }]);
  const content = await readPost(POST_URL);
  expect(content).toMatchObject({
    kind: 'video',
    title: undefined,
    author: 'Home Cook',
    caption: CAPTION,
    imagePaths: [],
  });
  expect(readText(content.coverPath)).toBe('cover.jpg');
  expect(readText((await content.downloadVideo()).path)).toBe('reel.mp4');
});

it('prefers the file with sound to a silent DASH track', async () => {
  const dashManifest = `<MPD xmlns="urn:mpeg:dash:schema:mpd:2011"><Period><AdaptationSet>
    <Representation id="v" mimeType="video/mp4" codecs="avc1.4d401f" width="720" height="1280">
      <BaseURL>${serveFile('silent.mp4')}</BaseURL>
    </Representation>
  </AdaptationSet></Period></MPD>`;
  servePost([{ imageUrl: serveFile('cover.jpg'), videoUrl: serveFile('reel.mp4'), dashManifest }]);
  const content = await readPost(POST_URL);
  expect(readText((await content.downloadVideo()).path)).toBe('reel.mp4');
});

it('reads a single photo', async () => {
  servePost([{ imageUrl: serveFile('photo.jpg') }]);
  const content = await readPost(POST_URL);
  expect(content).toMatchObject({ kind: 'post', author: 'Home Cook', caption: CAPTION });
  expect(content.imagePaths.map(readText)).toEqual(['photo.jpg']);
});

it('reads the photos of a carousel in order', async () => {
  const names = ['1.jpg', '2.jpg', '3.jpg'];
  servePost(names.map((name) => ({ imageUrl: serveFile(name) })));
  const content = await readPost(POST_URL);
  expect(content).toMatchObject({ kind: 'post', title: undefined, caption: CAPTION });
  expect(content.imagePaths.map(readText)).toEqual(names);
});

it('reads the photo and the video of a mixed carousel', async () => {
  servePost([
    { imageUrl: serveFile('photo.jpg') },
    { imageUrl: serveFile('cover.jpg'), videoUrl: serveFile('clip.mp4') },
  ]);
  const content = await readPost(POST_URL);
  expect(content.imagePaths.map(readText)).toEqual(['photo.jpg']);
  expect(readText((await content.downloadVideo()).path)).toBe('clip.mp4');
});

it('reports a private or removed post as unavailable', async () => {
  serveResponses({ data: { xdt_shortcode_media: null } }, { data: { xig_polaris_media: null } });
  await expect(readPost(POST_URL)).rejects.toMatchObject({ code: 'post_unavailable' });
});

it('reports a redirect to the login page as a refusal', async () => {
  const redirectToLogin = (_request, response) =>
    response.writeHead(302, { location: '/accounts/login/' }).end();
  serveResponses(429, 429);
  mock.setRoute('/p/Cabc123', redirectToLogin);
  mock.setRoute('/accounts/login/', '<title>Login</title>');
  await expect(readPost(POST_URL)).rejects.toMatchObject({ code: 'fetch_refused' });
});
