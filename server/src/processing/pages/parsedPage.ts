import type { LinkContent } from '../content.js';

export const MAX_PAGE_TEXT_LENGTH = 60_000;

export type PageFields = Pick<
  LinkContent,
  'title' | 'author' | 'description' | 'pageText' | 'categoryHint' | 'notice'
>;

export interface PageContent {
  status: 'content';
  fields: PageFields;
  /** Candidates for the cover, best first. */
  coverUrls: string[];
  /** Present when the page's main content is this video file. */
  videoUrl?: string;
}

export type InterstitialType = 'challenge' | 'consent' | 'login';

/** The result of a parse task. Failures are values because an error loses its class in transit. */
export type ParsedPage =
  | PageContent
  | { status: 'redirect'; url: string }
  | { status: 'interstitial'; type: InterstitialType }
  | { status: 'empty' | 'oversized' | 'unreadable' };

export interface DocumentInput {
  bytes: Uint8Array;
  /** The URL after redirects. */
  url: string;
  /** The charset parameter of the Content-Type header. */
  charset?: string;
}
