import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Server as ProxyServer } from 'proxy-chain';
import { createCertificate } from '../../download/support.js';
import { startLoopbackServer } from '../../support/loopbackServer.js';

const PLATFORM_HOSTS = [
  'www.instagram.com',
  'i.instagram.com',
  'www.tiktok.com',
  'v16.tiktok.com',
  'x.com',
  'api.x.com',
  'cdn.syndication.twimg.com',
];

/**
 * Starts a loopback mock of the platforms for the real yt-dlp at YT_DLP_PATH.
 *
 * A request travels from yt-dlp to a port mapper, to the production proxy, to the mock. The port
 * mapper replaces port 443, which a test cannot bind, and the policy resolves hosts to loopback.
 */
export async function startPlatformMock() {
  const directory = await mkdtemp(join(tmpdir(), 'platform-mock-'));
  const routes = new Map();
  const requestedPaths = [];

  function handleRequest(request, response) {
    const url = new URL(request.url, `https://${request.headers.host}`);
    requestedPaths.push(url.pathname);
    const [, route = 404] = [...routes].findLast(([path]) => url.pathname.endsWith(path)) ?? [];
    if (typeof route === 'function') route(request, response);
    else if (typeof route === 'number') response.writeHead(route).end();
    else if (typeof route === 'string' || Buffer.isBuffer(route)) response.end(route);
    else response.end(JSON.stringify(route));
  }

  const mediaServer = await startLoopbackServer(handleRequest);
  const { tlsOptions } = await createCertificate(directory, 'platform.test');
  const tlsServer = createServer(tlsOptions, handleRequest);
  await once(tlsServer.listen(0, '127.0.0.1'), 'listening');
  const tlsPort = tlsServer.address().port;

  const portMapper = new ProxyServer({
    host: '127.0.0.1',
    port: 0,
    prepareRequestFunction({ request, username: productionProxyPort }) {
      // ffmpeg sends its proxy credentials only after a challenge.
      if (!productionProxyPort) return { requestAuthentication: true };
      request.url = request.url.replace(/:443$/, `:${tlsPort}`);
      return { upstreamProxyUrl: `http://127.0.0.1:${productionProxyPort}` };
    },
  });
  await portMapper.listen();

  return {
    ytDlpPath: await writeWrapper(directory, portMapper.port),
    allowedOrigins: [
      mediaServer.origin,
      ...PLATFORM_HOSTS.map((host) => `https://${host}:${tlsPort}`),
    ],
    requestedPaths,
    /** Answers paths that end in `path` with a handler, a status, a body or JSON. Returns its URL. */
    setRoute(path, route) {
      routes.set(path, route);
      return mediaServer.origin + path;
    },
    reset() {
      routes.clear();
      requestedPaths.length = 0;
    },
    readLastPid: async () => Number(await readFile(join(directory, 'pid'), 'utf8')),
    async close() {
      tlsServer.close();
      await Promise.all([portMapper.close(true), mediaServer.close()]);
      await rm(directory, { recursive: true });
    },
  };
}

/** The wrapper tells the port mapper the production proxy's port, as the proxy user name. */
async function writeWrapper(directory, portMapperPort) {
  const path = join(directory, 'yt-dlp');
  const script = [
    '#!/usr/bin/env bash',
    `echo $$ > '${directory}/pid'`,
    `port_mapper="http://\${all_proxy##*:}:unused@127.0.0.1:${portMapperPort}"`,
    `exec '${process.env.YT_DLP_PATH ?? 'yt-dlp'}' --no-check-certificates "\${@/#$all_proxy/$port_mapper}"`,
  ];
  await writeFile(path, script.join('\n'), { mode: 0o755 });
  return path;
}
