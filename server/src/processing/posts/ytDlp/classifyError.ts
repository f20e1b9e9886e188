import type { ItemErrorCode } from '../../../items/itemEnums.js';

/** Rate limits are tested first, because their messages also mention logging in. */
const REFUSED_PATTERNS = [
  /rate-limit (?:reached|for)/,
  /HTTP Error (?:401|403|429)/,
  /Unexpected response from webpage request/,
  /Unable to (?:extract (?:universal|challenge) data|solve JS challenge)/,
];

const UNAVAILABLE_PATTERNS = [
  /HTTP Error (?:404|410|451)/,
  // Instagram
  /Instagram sent an empty media response/,
  /only available for registered users/,
  /Restricted Video/,
  // TikTok
  /You do not have permission to view this post/,
  /TikTok is requiring login/,
  /may not be comfortable for some audiences/,
  /Your IP address is blocked from accessing this post/,
  /Video not available, status code [1-9]/,
  // X
  /not authorized/i,
  /NSFW tweet requires authentication/,
  /Twitter API says:/,
  /Requested tweet is unavailable/,
  /: Suspended$/,
  // The post holds no video, and its saved response was not recognised.
  /There is no video in this post/,
  /No suitable extractor/,
];

/** Returns yt-dlp's last error. Warnings are skipped, since they contain the same phrases. */
export function findErrorMessage(stderr: string): string | undefined {
  return stderr.split(/\r?\n|\r/).findLast((line) => line.startsWith('ERROR:'));
}

/** Classifies an error of the metadata pass. An unknown message is retryable. */
export function classifyError(message: string): ItemErrorCode {
  if (REFUSED_PATTERNS.some((pattern) => pattern.test(message))) return 'fetch_refused';
  if (UNAVAILABLE_PATTERNS.some((pattern) => pattern.test(message))) return 'post_unavailable';
  return 'fetch_failed';
}
