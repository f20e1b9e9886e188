import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createFetchPolicy } from '../../src/processing/download/fetchPolicy.js';
import { createHttpClient } from '../../src/processing/download/httpClient.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { lookupLoopback } from './support.js';

async function startServer(listener) {
  const server = await startLoopbackServer(listener);
  onTestFinished(() => server.close());
  return server.origin;
}

/** Every hostname resolves to loopback, so no request can leave the test's own servers. */
function createClient(allowedOrigins, lookup = lookupLoopback) {
  const client = createHttpClient(createFetchPolicy({ allowedOrigins, lookup }));
  const readText = (url, options = {}) =>
    client.readResponse(url, options, async ({ body }) => String(await body.read(1000)));
  return { ...client, readText };
}

async function fetchText(listener, options = {}) {
  const origin = await startServer(listener);
  return createClient([origin]).readText(origin, options);
}

const redirect = (response, location) => response.writeHead(302, { location }).end();

describe('address rules', () => {
  test.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'localhost'])(
    'sends no request to an unlisted loopback server named %s',
    async (hostname) => {
      const listener = vi.fn((_request, response) => response.end());
      const url = (await startServer(listener)).replace('127.0.0.1', hostname);
      await expect(createClient([]).readText(url)).rejects.toHaveProperty(
        'code',
        'blocked_address',
      );
      expect(listener).not.toHaveBeenCalled();
    },
  );

  test('checks the target of a redirect', async () => {
    const listener = vi.fn((_request, response) => response.end());
    const blockedOrigin = await startServer(listener);
    await expect(
      fetchText((_request, response) => redirect(response, blockedOrigin)),
    ).rejects.toHaveProperty('code', 'blocked_address');
    expect(listener).not.toHaveBeenCalled();
  });

  test('rejects a redirect to another scheme', async () => {
    await expect(
      fetchText((_request, response) => redirect(response, 'data:text/plain,soup')),
    ).rejects.toHaveProperty('code', 'blocked_address');
  });

  test('connects to the address of a single lookup and keeps the Host header', async () => {
    const origin = await startServer((request, response) => response.end(request.headers.host));
    const url = new URL(origin.replace('127.0.0.1', 'localhost'));
    const lookup = vi.fn(lookupLoopback);
    expect(await createClient([url.origin], lookup).readText(url.href)).toBe(url.host);
    expect(lookup).toHaveBeenCalledOnce();
  });
});

describe('redirects', () => {
  const redirectTimes = (count) => (request, response) => {
    const index = Number(request.url.slice(1));
    return index < count ? redirect(response, `/${index + 1}`) : response.end('soup');
  };

  test('follows 10 redirects', async () => {
    expect(await fetchText(redirectTimes(10))).toBe('soup');
  });

  test('fails at the 11th redirect', async () => {
    await expect(fetchText(redirectTimes(11))).rejects.toHaveProperty('code', 'fetch_failed');
  });

  test('follows a Location header that holds raw UTF-8', async () => {
    const text = await fetchText((request, response) =>
      request.url === '/'
        ? redirect(response, Buffer.from('/crème').toString('latin1'))
        : response.end(request.url),
    );
    expect(text).toBe('/cr%C3%A8me');
  });

  test('keeps cookies within one call only', async () => {
    const origin = await startServer((request, response) => {
      if (request.url !== '/start') return response.end(request.headers.cookie ?? 'none');
      redirect(response.setHeader('set-cookie', 'visit=1'), '/');
    });
    const client = createClient([origin]);
    expect(await client.readText(`${origin}/start`)).toBe('visit=1');
    expect(await client.readText(origin)).toBe('none');
  });

  test('readRedirect sends the given method and header and does not follow', async () => {
    const requests = [];
    const origin = await startServer((request, response) => {
      requests.push([request.method, request.headers['user-agent']]);
      redirect(response, '/soup');
    });
    const options = { method: 'HEAD', headers: { 'User-Agent': 'curl' } };
    expect(await createClient([origin]).readRedirect(origin, options)).toBe(`${origin}/soup`);
    expect(requests).toEqual([['HEAD', 'curl']]);
  });

  test('readRedirect returns undefined for a page', async () => {
    const origin = await startServer((_request, response) => response.write('soup'));
    expect(await createClient([origin]).readRedirect(origin)).toBeUndefined();
  });
});

describe('responses', () => {
  test.each([
    [404, 'not_found'],
    [403, 'fetch_refused'],
    [429, 'fetch_refused'],
    [503, 'fetch_failed'],
  ])('reports status %i as %s', async (status, code) => {
    await expect(
      fetchText((_request, response) => response.writeHead(status).end()),
    ).rejects.toMatchObject({ code, isRetryable: true });
  });

  test.each([
    ['gzip', gzipSync],
    ['deflate', deflateSync],
    ['br', brotliCompressSync],
  ])('decodes %s', async (encoding, compress) => {
    const text = await fetchText((_request, response) =>
      response.setHeader('content-encoding', encoding).end(compress('soup')),
    );
    expect(text).toBe('soup');
  });

  test('applies the size limit after decompression', async () => {
    await expect(
      fetchText((_request, response) =>
        response.setHeader('content-encoding', 'gzip').end(gzipSync(Buffer.alloc(100_000))),
      ),
    ).rejects.toHaveProperty('code', 'too_large');
  });

  test('rejects an oversized Content-Length without waiting for the body', async () => {
    await expect(
      fetchText((_request, response) => response.setHeader('content-length', 5000).write('soup')),
    ).rejects.toHaveProperty('code', 'too_large');
  });

  test('fails on a body that is cut short', async () => {
    await expect(
      fetchText((_request, response) =>
        response.setHeader('content-length', 500).write('soup', () => response.destroy()),
      ),
    ).rejects.toHaveProperty('code', 'fetch_failed');
  });

  test('closes the connection of an unread body', async () => {
    let closeEvent;
    const origin = await startServer((_request, response) => {
      closeEvent = once(response, 'close');
      response.write('soup');
    });
    const head = await createClient([origin]).readResponse(origin, {}, ({ body }) => body.peek(2));
    expect(String(head)).toBe('so');
    await closeEvent;
  });
});

describe('cancellation', () => {
  test.each([
    ['headers', () => {}],
    ['a body', (_request, response) => response.write('soup')],
  ])('times out while waiting for %s', async (_stage, listener) => {
    await expect(fetchText(listener, { timeoutMs: 100 })).rejects.toHaveProperty('code', 'timeout');
  });

  test('times out while waiting for DNS', async () => {
    const url = (await startServer(() => {})).replace('127.0.0.1', 'localhost');
    const client = createClient([url], () => new Promise(() => {}));
    await expect(client.readText(url, { timeoutMs: 50 })).rejects.toHaveProperty('code', 'timeout');
  });

  test('rejects with the abort reason', async () => {
    const controller = new AbortController();
    await expect(
      fetchText(() => controller.abort(new Error('item deleted')), { signal: controller.signal }),
    ).rejects.toThrow('item deleted');
  });

  test('close ends a call in progress', async () => {
    const origin = await startServer(() => client.close());
    const client = createClient([origin]);
    await expect(client.readText(origin)).rejects.toHaveProperty('code', 'fetch_failed');
  });
});

describe('downloadFile', () => {
  async function prepareDownload(listener) {
    const origin = await startServer(listener);
    const directory = await mkdtemp(join(tmpdir(), 'download-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const path = join(directory, 'file');
    const download = (options) => createClient([origin]).downloadFile(origin, path, options);
    return { directory, path, download };
  }

  test('writes a body of exactly maxBytes', async () => {
    const { path, download } = await prepareDownload((_request, response) => response.end('soup'));
    await download({ maxBytes: 4 });
    expect(await readFile(path, 'utf8')).toBe('soup');
  });

  test('leaves no file when the body exceeds maxBytes', async () => {
    const { directory, download } = await prepareDownload((_request, response) =>
      response.write('soup'),
    );
    await expect(download({ maxBytes: 3 })).rejects.toHaveProperty('code', 'too_large');
    expect(await readdir(directory)).toEqual([]);
  });
});
