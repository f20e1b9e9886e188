import { expect, it } from 'vitest';
import { classifyError, findErrorMessage } from '../../src/processing/posts/ytDlp/classifyError.js';

it('finds the last error and skips warnings', () => {
  const stderr = 'ERROR: first\n\rERROR: second\nWARNING: HTTP Error 404';
  expect(findErrorMessage(stderr)).toBe('ERROR: second');
});

it.each([
  ['HTTP Error 429: Too Many Requests', 'fetch_refused'],
  ['Requested content is not available, rate-limit reached or login required', 'fetch_refused'],
  ['You have exceeded the rate-limit for accessing posts anonymously', 'fetch_refused'],
  ['Unable to solve JS challenge', 'fetch_refused'],
  ['HTTP Error 503: Service Unavailable', 'fetch_failed'],
  ['Video not available, status code 0', 'fetch_failed'],
  ['A message from a future version', 'fetch_failed'],
  ['HTTP Error 404: Not Found', 'post_unavailable'],
  ['This content is only available for registered users', 'post_unavailable'],
  ['Restricted Video: You must be 18 years old', 'post_unavailable'],
  ['TikTok is requiring login for access to this content', 'post_unavailable'],
  ['This post may not be comfortable for some audiences', 'post_unavailable'],
  ['Requested tweet is unavailable', 'post_unavailable'],
  ['No suitable extractor found for URL https://blog.example/rate-limits', 'post_unavailable'],
])('classifies "%s" as %s', (message, code) => {
  expect(classifyError(`ERROR: ${message}`)).toBe(code);
});
