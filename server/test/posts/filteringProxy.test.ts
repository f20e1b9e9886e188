import { ProxyAgent, request } from 'undici';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startFilteringProxy } from '../../src/processing/posts/ytDlp/filteringProxy.js';
import { createMockHostPolicy } from '../download/support.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const BODY = 'x'.repeat(10_000);

describe.each([
  ['CONNECT tunnels', true],
  ['forwarded requests', false],
])('%s', (_name, proxyTunnel) => {
  /** Starts a server and a proxy. Only the policy's resolver knows the host media.test. */
  async function startProxy({ isAllowed }) {
    const listener = vi.fn((_request, response) => response.end(BODY));
    const server = await startLoopbackServer(listener);
    const { port } = new URL(server.origin);
    const proxy = await startFilteringProxy(
      createMockHostPolicy(isAllowed ? [`http://media.test:${port}`] : []),
    );
    const dispatcher = new ProxyAgent({ uri: proxy.url, proxyTunnel });
    onTestFinished(() => Promise.all([dispatcher.destroy(), proxy.close(), server.close()]));

    async function readBody(host) {
      const response = await request(`http://${host}:${port}/`, { dispatcher });
      const body = await response.body.text();
      if (response.statusCode !== 200) throw new Error(`Status ${response.statusCode}`);
      return body;
    }
    return { proxy, listener, readBody };
  }

  it('connects to the address that the policy returned', async () => {
    const { readBody } = await startProxy({ isAllowed: true });
    expect(await readBody('media.test')).toBe(BODY);
  });

  it.each(['media.test', '127.0.0.1'])('blocks the non-public host %s', async (host) => {
    const { proxy, listener, readBody } = await startProxy({ isAllowed: false });
    await expect(readBody(host)).rejects.toThrow('403');
    expect(proxy.getBlockedError().code).toBe('blocked_address');
    expect(listener).not.toHaveBeenCalled();
  });

  it('counts the bytes of all responses', async () => {
    const { proxy, readBody } = await startProxy({ isAllowed: true });
    await Promise.all([readBody('media.test'), readBody('media.test')]);
    expect(Math.floor(proxy.countResponseBytes() / BODY.length)).toBe(2);
  });
});
