import type { ItemSource } from '../items/itemEnums.js';
import { sanitizeText } from '../text/sanitizeText.js';
import { canonicalizeUrl } from './canonicalizeUrl.js';
import { findPlatform, findPostId, type Platform } from './platforms.js';
import { findWrappedTarget, isShortenerUrl } from './redirectors.js';

export interface Link {
  /** What was shared, trimmed. It never holds credentials, because folder members can read it. */
  url: string;
  /** The address that the worker reads, without wrappers. */
  fetchUrl: string;
  /** The key of the duplicate check. */
  canonicalUrl: string;
  source: ItemSource;
  type: 'post' | 'page' | 'short_link';
}

/** The URL parser drops line breaks, which would join two links into one. */
const HTTP_URL_PATTERN = /^https?:\/\/\P{Cc}+$/iu;

/** Classifies a shared URL without any request. Returns null unless it is an HTTP(S) URL. */
export function parseLink(text: string): Link | null {
  const sharedUrl = sanitizeText(text).trim();
  if (!HTTP_URL_PATTERN.test(sharedUrl) || !URL.canParse(sharedUrl)) return null;

  const url = new URL(sharedUrl);
  if (url.username || url.password) {
    url.username = '';
    url.password = '';
    return parseLink(url.href);
  }

  const wrappedTarget = findWrappedTarget(url)?.trim();
  if (wrappedTarget !== undefined) {
    const target = parseLink(wrappedTarget);
    // `target.url` differs when the target held credentials, which the wrapper then holds too.
    return target && { ...target, url: target.url === wrappedTarget ? sharedUrl : target.url };
  }

  const platform = findPlatform(url);
  return {
    url: sharedUrl,
    ...(platform ? classifyPlatformUrl(url, platform) : classifyWebUrl(url)),
  };
}

function classifyWebUrl(url: URL): Omit<Link, 'url'> {
  return {
    fetchUrl: url.href,
    canonicalUrl: canonicalizeUrl(url),
    source: 'web',
    type: isShortenerUrl(url) ? 'short_link' : 'page',
  };
}

function classifyPlatformUrl(url: URL, platform: Platform): Omit<Link, 'url'> {
  const source = platform.name;
  const path = url.pathname.replace(/(?<!\/)\/+$/, '');

  if (platform.shortLinkPattern?.test(url.host + url.pathname)) {
    const canonicalUrl = `https://${url.host}${path}`;
    return { fetchUrl: url.href, canonicalUrl, source, type: 'short_link' };
  }

  const normalizedUrl = new URL(platform.canonicalOrigin + path + url.search);
  const postId = findPostId(platform, normalizedUrl);
  if (postId !== undefined) {
    return {
      fetchUrl: platform.buildPostUrl(postId),
      canonicalUrl: platform.buildPostUrl(platform.getStablePostId?.(postId) ?? postId),
      source,
      type: 'post',
    };
  }

  return { fetchUrl: url.href, canonicalUrl: canonicalizeUrl(normalizedUrl), source, type: 'page' };
}
