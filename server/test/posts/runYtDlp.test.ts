import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { createLoopbackPolicy } from '../../dev/standalone/loopbackPolicy.js';
import { runYtDlp } from '../../src/processing/posts/ytDlp/runYtDlp.js';
import { createContext } from './support/testReader.js';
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

it('disables local configuration', async () => {
  await runPost({});
  const { args } = ytDlp.listCalls().at(-1);
  expect(args).toEqual(expect.arrayContaining(['--ignore-config', '--no-plugin-dirs']));
});

it('sets the proxy', async () => {
  await runPost({});
  const { args } = ytDlp.listCalls().at(-1);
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
