import { find as findLinks } from 'linkifyjs';

import type { Source } from '../services/api/types';

const MAX_CAPTION_LENGTH = 10_000;

const WEB_URL = /^(https?):\/\/([^/?#@\s]*@)?([^/?#@\s]+)([/?#]\S*)?$/i;
const HOST_WITHOUT_SCHEME = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]\S*)?$/u;
/** Characters that end a link in prose but that linkifyjs takes as part of its path. */
const LINK_TERMINATORS =
  /[“”«»…、。，！？；：（）【】「」\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\p{Extended_Pictographic}]/gu;

const SOURCE_DOMAINS: [Source, RegExp][] = [
  ['instagram', /(^|\.)(instagram\.com|instagr\.am)$/],
  ['tiktok', /(^|\.)tiktok\.com$/],
  ['x', /(^|\.)(x|twitter)\.com$/],
];

interface SharedText {
  urls: string[];
  caption: string | null;
}

interface LinkRange {
  start: number;
  end: number;
}

/** Finds the web links in shared or typed text. The remaining text is the caption. */
export function parseSharedText(text: string): SharedText {
  const ranges = findLinkRanges(text);
  const urls = ranges.map(({ start, end }) => normalizeUrl(text.slice(start, end)));
  return { urls: [...new Set(urls)], caption: buildCaption(text, ranges) };
}

/** Returns the lower-case host of `url` without its port and `www.` prefix. */
export function getHostname(url: string): string {
  const host = WEB_URL.exec(url)?.[3] ?? url;
  return host.toLowerCase().replace(/^www\.|:\d+$/g, '');
}

/** Returns `url` without its scheme and `www.` prefix. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?/, '');
}

export function getSource(url: string): Source {
  const hostname = getHostname(url);
  return SOURCE_DOMAINS.find(([, domain]) => domain.test(hostname))?.[0] ?? 'web';
}

function findLinkRanges(text: string): LinkRange[] {
  const spacedText = text.replace(LINK_TERMINATORS, (match) => ' '.repeat(match.length));

  // A link on its own is exact, so its final punctuation belongs to it (`/wiki/Apple_Inc.`).
  const trimmedText = spacedText.trim();
  if (WEB_URL.test(trimmedText) || HOST_WITHOUT_SCHEME.test(trimmedText)) {
    const start = spacedText.indexOf(trimmedText);
    return [{ start, end: start + trimmedText.length }];
  }

  // In prose, a bare `word.word` is more often a missing space than a link.
  return findLinks(spacedText, 'url').filter(
    ({ value }) =>
      WEB_URL.test(value) || (HOST_WITHOUT_SCHEME.test(value) && /^www\.|\//i.test(value)),
  );
}

function normalizeUrl(link: string): string {
  const absoluteUrl = WEB_URL.test(link) ? link : `https://${link}`;
  const [, scheme = '', userInfo = '', host = '', path = ''] = WEB_URL.exec(absoluteUrl) ?? [];
  return `${scheme.toLowerCase()}://${userInfo}${host.toLowerCase()}${path}`;
}

function buildCaption(text: string, ranges: LinkRange[]): string | null {
  const segments = [0, ...ranges.map(({ end }) => end)].map((start, index) =>
    text.slice(start, ranges[index]?.start),
  );
  const caption = segments
    .join('')
    .replace(/ ?(\(\)|\[\]|<>|""|“”)/g, '')
    .replace(/[ \t]+/g, ' ')
    .trim()
    .slice(0, MAX_CAPTION_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
  return /[\p{L}\p{N}]/u.test(caption) ? caption : null;
}
