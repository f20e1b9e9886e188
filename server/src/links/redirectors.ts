/** Hosts that only redirect, to a target on any site. */
const SHORTENER_HOSTS: ReadonlySet<string> = new Set([
  'a.co',
  'amzn.eu',
  'amzn.to',
  'bit.ly',
  'buff.ly',
  'cutt.ly',
  'dlvr.it',
  'goo.gl',
  'ift.tt',
  'is.gd',
  'lnkd.in',
  'ow.ly',
  'rb.gy',
  'rebrand.ly',
  'shorturl.at',
  't.co',
  't.ly',
  'tiny.cc',
  'tinyurl.com',
  'trib.al',
  'youtu.be',
]);

/** Outbound link trackers: a pattern for the host and path, and the parameters with the target. */
const WRAPPERS: readonly { pattern: RegExp; parameters: readonly string[] }[] = [
  {
    pattern: /^(?:www\.)?google\.(?:com|(?:com?\.)?[a-z]{2})\/url$/,
    parameters: ['url', 'q'],
  },
  { pattern: /^l\.(?:instagram\.com|threads\.(?:com|net))\/$/, parameters: ['u'] },
  { pattern: /^lm?\.(?:facebook|messenger)\.com\/l\.php$/, parameters: ['u'] },
  { pattern: /^(?:\w+\.)?tiktokv?\.com\/link\/v2\/*$/, parameters: ['target'] },
  { pattern: /^(?:www\.|m\.)?youtube\.com\/redirect$/, parameters: ['q'] },
  { pattern: /^out\.reddit\.com\//, parameters: ['url'] },
  { pattern: /^[\w-]+\.safelinks\.protection\.outlook\.com\//, parameters: ['url'] },
];

export function isShortenerUrl(url: URL): boolean {
  return SHORTENER_HOSTS.has(url.hostname.replace(/^www\./, '')) && url.pathname !== '/';
}

/** Returns the unvalidated target of a wrapper, or undefined when `url` is not a wrapper. */
export function findWrappedTarget(url: URL): string | undefined {
  const wrapper = WRAPPERS.find(({ pattern }) => pattern.test(url.host + url.pathname));
  return wrapper?.parameters.map((name) => url.searchParams.get(name) ?? '').find(Boolean);
}
