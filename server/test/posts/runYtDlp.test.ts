import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { classifyError, findErrorMessage } from '../../src/processing/posts/ytDlp/classifyError.js';
import { runYtDlp } from '../../src/processing/posts/ytDlp/runYtDlp.js';
import { createContext, createLoopbackPolicy } from './support/testReader.js';
import { createYtDlpStandIn } from './support/ytDlpStandIn.js';

const POST_URL = 'https://x.com/i/status/18';

const ytDlp = createYtDlpStandIn();
afterAll(() => ytDlp.close());
afterEach(() => vi.unstubAllEnvs());

function runPost(post, { timeoutMs = 60_000, signal } = {}) {
  const context = createContext(signal);
  ytDlp.setPost(POST_URL, post);
  return runYtDlp(['--', POST_URL], {
    ytDlpPath: ytDlp.path,
    fetchPolicy: createLoopbackPolicy(),
    directory: context.workingDirectory,
    signal: context.signal,
    timeoutMs,
    maxResponseBytes: 1024,
  });
}

it('passes neither secrets nor proxy exceptions to the process', async () => {
  vi.stubEnv('NO_PROXY', '*');
  vi.stubEnv('DATABASE_URL', 'postgres://secret');
  await runPost({});
  const { env } = ytDlp.listCalls().at(-1);
  expect(env).not.toHaveProperty('NO_PROXY');
  expect(env).not.toHaveProperty('DATABASE_URL');
});

it('disables local configuration and sets the proxy', async () => {
  await runPost({});
  const { args } = ytDlp.listCalls().at(-1);
  expect(args).toEqual(expect.arrayContaining(['--ignore-config', '--no-plugin-dirs']));
  expect(args[args.indexOf('--proxy') + 1]).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
});

it('throws timeout when the process does not exit', async () => {
  await expect(runPost({ isHanging: true }, { timeoutMs: 200 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it("throws the signal's reason when it has aborted", async () => {
  const signal = AbortSignal.abort();
  await expect(runPost({}, { signal })).rejects.toBe(signal.reason);
});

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
