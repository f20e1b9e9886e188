import { truncateText } from '../../../text/truncateText.js';
import type { SourcePage } from './dom/sourcePage.js';
import { collapseWhitespace, toComparisonKey } from './dom/strings.js';
import { getText, isEntity, listLines, listValues } from './dom/structuredData.js';
import { listHeadings, MAX_COMPARED_TITLE_LENGTH } from './headings.js';

const TITLE_SEPARATOR_PATTERN = /(\s[-–—·•»/]\s|\s?[|｜]\s?|\s::\s)/;
const MIN_SITE_KEY_LENGTH = 3;
const MAX_SITE_ENTITY_COUNT = 10;
const MIN_COVER_WIDTH_PX = 200;
const MAX_COVER_COUNT = 3;
const MAX_AUTHOR_COUNT = 3;
const AUTHOR_META_NAMES = [
  'author',
  'article:author',
  'dc.creator',
  'dc:creator',
  'dcterm:creator',
  'dcterms.creator',
  'parsely-author',
];

function listSiteKeys(page: SourcePage): string[] {
  const hostname = new URL(page.url).hostname.replace(/^(www|m)\./, '');
  return [
    page.getMetaText('og:site_name'),
    page.getMetaText('application-name'),
    ...page
      .findEntities(/^WebSite$/)
      .slice(0, MAX_SITE_ENTITY_COUNT)
      .map((site) => getText(site.name)),
    getText(page.articleEntity?.publisher),
    hostname,
    ...hostname.split('.').slice(0, -1),
  ]
    .map((name) => toComparisonKey(name ?? ''))
    .filter((key) => key.length >= MIN_SITE_KEY_LENGTH);
}

/** True when `segment` is the site's name, give or take a word such as "The" or "News". */
function isSiteName(segment: string, siteKeys: string[]): boolean {
  const key = toComparisonKey(segment);
  return siteKeys.some((siteKey) => {
    const [shorter, longer] = key.length < siteKey.length ? [key, siteKey] : [siteKey, key];
    return longer.includes(shorter) && shorter.length * 2 >= longer.length;
  });
}

/** Removes a leading site name, and a later one with everything after it. */
function removeSiteName(title: string, siteKeys: string[]): string {
  // Segments are at even indexes and separators at odd ones.
  const parts = title.split(TITLE_SEPARATOR_PATTERN);
  if (parts.length > 1 && isSiteName(parts[0] ?? '', siteKeys)) parts.splice(0, 2);
  const siteIndex = parts.findIndex(
    (part, index) => index > 0 && index % 2 === 0 && isSiteName(part, siteKeys),
  );
  return parts
    .slice(0, siteIndex > 0 ? siteIndex - 1 : undefined)
    .join('')
    .replace(/\s[-–—|]$/, '');
}

/** True when `title` is `heading` with additions for search engines, such as a slogan. */
function isCoreOfTitle(heading: string, title: string): boolean {
  const headingKey = toComparisonKey(heading);
  const titleKey = toComparisonKey(title);
  if (headingKey === titleKey || !titleKey.includes(headingKey)) return false;
  const firstSegmentKey = toComparisonKey(title.split(TITLE_SEPARATOR_PATTERN)[0] ?? '');
  return headingKey === firstSegmentKey || headingKey.length * 2 >= titleKey.length;
}

export function readTitle(page: SourcePage): string | undefined {
  const siteKeys = listSiteKeys(page);
  const headings = listHeadings(page, 'h1')
    .map(({ text }) => text)
    .filter((heading) => heading && !isSiteName(heading, siteKeys));
  const candidates = [
    page.getMetaText('og:title', 'twitter:title'),
    getText(page.articleEntity?.headline),
    page.documentTitle,
    ...headings,
  ].flatMap((candidate) =>
    candidate ? [removeSiteName(truncateText(candidate, MAX_COMPARED_TITLE_LENGTH), siteKeys)] : [],
  );
  const title = candidates.find((candidate) => !isSiteName(candidate, siteKeys)) ?? candidates[0];
  if (!title) return undefined;
  return headings.find((heading) => isCoreOfTitle(heading, title)) ?? title;
}

export function readAuthor(page: SourcePage, byline: string | undefined): string | undefined {
  const [entity] = page.findEntities(/(Recipe|Article|Posting|VideoObject)$/);
  const names = [...new Set(listLines(entity?.author))].slice(0, MAX_AUTHOR_COUNT);
  return [names.join(', '), ...AUTHOR_META_NAMES.map((name) => page.getMetaText(name)), byline]
    .map((name) => collapseWhitespace(name ?? '').replace(/^(by|von|par|por|door):? /i, ''))
    .find((name) => name && !/^https?:|\d{4}/.test(name));
}

export function readDescription(page: SourcePage): string | undefined {
  return page.getMetaText('og:description', 'twitter:description', 'description');
}

const getImageUrl = (image: Element) => image.getAttribute('data-src') ?? image.getAttribute('src');

function isContentImage(image: Element): boolean {
  return (
    (Number(image.getAttribute('width')) || Infinity) >= MIN_COVER_WIDTH_PX &&
    !/logo|icon|avatar|\.svg/i.test(getImageUrl(image) ?? '') &&
    image.closest('article, main, figure') !== null
  );
}

export function listCoverUrls(page: SourcePage): string[] {
  const entityImages = page
    .findEntities(/(Recipe|Product|Article|Posting|VideoObject)$/)
    .map((entity) => listValues(entity.image ?? entity.thumbnailUrl)[0])
    .map((image) => (isEntity(image) ? listValues(image.url ?? image.contentUrl)[0] : image));
  const contentImage = page.listElements('img').find(isContentImage);
  const urls = [
    page.getMetaValue('og:image', 'og:image:secure_url', 'og:image:url'),
    page.getMetaValue('twitter:image', 'twitter:image:src'),
    entityImages[0],
    page
      .listElements('video')
      .map((video) => video.getAttribute('poster'))
      .find(Boolean),
    contentImage && getImageUrl(contentImage),
  ].flatMap((value) => page.resolveUrl(value) ?? []);
  return [...new Set(urls)].slice(0, MAX_COVER_COUNT);
}
