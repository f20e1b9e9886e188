import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import serveHandler from 'serve-handler';

const HOST = '127.0.0.1';
const ROOT_DIRECTORY = path.join(import.meta.dirname, '..', '..');

interface HttpServer {
  port: number;
  stop(): Promise<void>;
}

export function formatOrigin(port: number): string {
  return `http://${HOST}:${port}`;
}

async function startHttpServer(listener?: RequestListener): Promise<HttpServer> {
  const server = createServer(listener).listen(0, HOST);
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('No TCP port was bound');
  return {
    port: address.port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePorts(): Promise<[number, number]> {
  const [first, second] = await Promise.all([startHttpServer(), startHttpServer()]);
  await Promise.all([first.stop(), second.stop()]);
  return [first.port, second.port];
}

/** Builds the dev entry for the web. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
  await promisify(execFile)('npx', ['expo', ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves an export. Any path without a file loads the app, as a deep link does on a phone. */
export function startPreviewServer(directory: string): Promise<HttpServer> {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  return startHttpServer((request, response) => void serveHandler(request, response, options));
}

/** Serves a page titled "Note <n>" at each path `/<n>`, for tests that need many distinct items. */
export function startNoteSite(): Promise<HttpServer> {
  return startHttpServer((request, response) => {
    const title = `Note ${Number(request.url?.slice(1))}`;
    response.setHeader('content-type', 'text/html');
    response.end(`<title>${title}</title>
      <meta property="og:title" content="${title}">
      <meta property="og:description" content="A short page that fills a library.">`);
  });
}

/** Starts the API, the worker and the sample site. `failure` rejects if the process exits. */
export function startDevServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');
  return {
    failure: exit.then(([code]) => {
      throw new Error(`The dev server exited with code ${code}`);
    }),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
