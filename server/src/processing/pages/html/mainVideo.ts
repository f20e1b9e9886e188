import type { SourcePage } from './dom/sourcePage.js';
import { listValues } from './dom/structuredData.js';

/** A page with more text than this is an article that embeds a clip. */
const MAX_VIDEO_PAGE_TEXT_LENGTH = 700;
const MAX_DECLARED_ARTICLE_TEXT_LENGTH = 250;
const VIDEO_FILE_PATTERN = /\.(mp4|m4v|mov|webm|mkv|ogv)([?#]|$)/i;
const PLAYLIST_PATTERN = /mpegurl|dash\+xml|\.(m3u8|mpd)\b/i;

function isDecorative(video: Element): boolean {
  const playsAutomatically = video.hasAttribute('autoplay') || video.hasAttribute('loop');
  return playsAutomatically && !video.hasAttribute('controls');
}

function listPlayerUrls(page: SourcePage): (string | null)[] {
  return page
    .listElements('video')
    .filter((video) => !isDecorative(video) && !video.closest('aside, nav, footer'))
    .flatMap((video) => [video, ...video.querySelectorAll('source')])
    .filter((source) => !PLAYLIST_PATTERN.test(source.getAttribute('type') ?? ''))
    .map((source) => source.getAttribute('src'));
}

/** `og:video` often names a player page, so it counts only when it is evidently a file. */
function getOpenGraphVideoUrl(page: SourcePage): string | undefined {
  const url = page.getMetaValue('og:video:secure_url', 'og:video:url', 'og:video') ?? '';
  const isFile = page.getMetaValue('og:video:type')?.startsWith('video/');
  return isFile || VIDEO_FILE_PATTERN.test(url) ? url : undefined;
}

/** Returns the first video file that the page plays or declares. */
export function findVideoUrl(page: SourcePage): string | undefined {
  const entityUrls = page
    .findEntities(/^VideoObject$/)
    .flatMap((video) => listValues(video.contentUrl))
    .filter((url) => typeof url === 'string' && VIDEO_FILE_PATTERN.test(url));
  return [getOpenGraphVideoUrl(page), ...listPlayerUrls(page), ...entityUrls]
    .map((value) => page.resolveUrl(value))
    .find((url) => url && !PLAYLIST_PATTERN.test(url));
}

export function isVideoMainContent(page: SourcePage, textLength: number): boolean {
  if (page.openGraphType.startsWith('video')) return true;
  return (
    textLength <=
    (page.isDeclaredArticle ? MAX_DECLARED_ARTICLE_TEXT_LENGTH : MAX_VIDEO_PAGE_TEXT_LENGTH)
  );
}
