import type { ItemSource } from '../items/itemEnums.js';
import {
  MAX_REDIRECT_COUNT,
  type HttpClient,
  type RequestOptions,
} from '../processing/download/httpClient.js';
import { ProcessingError } from '../processing/processingError.js';
import { parseLink, type Link } from './parseLink.js';

type RedirectReader = Pick<HttpClient, 'readRedirect'>;

/** Shorteners answer a browser's request with a script or an app prompt instead of a redirect. */
const REQUEST_OPTIONS: Partial<Record<ItemSource, RequestOptions>> = {
  instagram: {
    headers: {
      'sec-fetch-mode': 'navigate',
      'sec-fetch-site': 'same-origin',
      'sec-fetch-dest': 'empty',
    },
  },
  tiktok: { method: 'HEAD', headers: { 'user-agent': 'facebookexternalhit/1.1' } },
  web: { headers: { 'user-agent': 'curl' } },
};

const HOME_PATH_PATTERN =
  /^(?:\/[a-z]{2}(?:[-_][a-z]{2})?)?(?:\/(?:home|foryou|explore|index\.\w+))?\/?$/i;
const INTERSTITIAL_HOST_PATTERN = /^(?:accounts?|auth|consent|guce|login|signin|sso)\./;
const INTERSTITIAL_PATH_PATTERN =
  /\/(?:(?:log|sign)[-_]?(?:in|up)|auth(?:wall|orize)?|consent|challenge|checkpoint|404|not[-_]?found)(?:[/.]|$)/i;

/**
 * Follows known shorteners to the first address that is not one, which it does not request. The
 * result keeps `link.url`, and its type is never `short_link`. Throws a `ProcessingError` on a
 * network failure, and the reason of `signal` when that aborts.
 */
export async function resolveShortLink(
  link: Link,
  httpClient: RedirectReader,
  signal: AbortSignal,
): Promise<Link> {
  let currentLink = link;
  for (let redirectCount = 0; currentLink.type === 'short_link'; redirectCount++) {
    if (redirectCount === MAX_REDIRECT_COUNT) {
      throw new ProcessingError('fetch_failed', `Link exceeds ${MAX_REDIRECT_COUNT} redirects`);
    }
    const target = await readTarget(currentLink, httpClient, signal);
    currentLink =
      target && !isGenericPage(target)
        ? target
        : // As a post without an ID, a platform's short link is reported as unavailable.
          { ...currentLink, type: currentLink.source === 'web' ? 'page' : 'post' };
  }
  return { ...currentLink, url: link.url };
}

/** Returns null when the short link has expired or does not redirect to an HTTP(S) URL. */
async function readTarget(
  link: Link,
  httpClient: RedirectReader,
  signal: AbortSignal,
): Promise<Link | null> {
  try {
    const options = { ...REQUEST_OPTIONS[link.source], signal };
    const targetUrl = await httpClient.readRedirect(link.fetchUrl, options);
    return targetUrl === undefined ? null : parseLink(targetUrl);
  } catch (error) {
    if (error instanceof ProcessingError && error.code === 'not_found') return null;
    throw error;
  }
}

/** Unrelated links end at the same login, consent, error or home page, so it identifies none. */
function isGenericPage(link: Link): boolean {
  if (link.type !== 'page') return false;
  const { hostname, pathname } = new URL(link.fetchUrl);
  return (
    HOME_PATH_PATTERN.test(pathname) ||
    INTERSTITIAL_HOST_PATTERN.test(hostname) ||
    INTERSTITIAL_PATH_PATTERN.test(pathname)
  );
}
