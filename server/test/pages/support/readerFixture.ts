import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeEach } from 'vitest';
import { createLoopbackPolicy } from '../../../dev/standalone/loopbackPolicy.js';
import { createHttpClient } from '../../../src/processing/download/httpClient.js';
import { createPageReader } from '../../../src/processing/pages/pageReader.js';
import { startLoopbackServer } from '../../support/loopbackServer.js';

export const MEGABYTE = 1024 * 1024;

export const respondWith =
  (body, contentType = 'text/html') =>
  (response) =>
    response.writeHead(200, contentType ? { 'content-type': contentType } : {}).end(body);

/** Starts a site and a page reader for a test file. Each test has its own routes and directory. */
export async function startReaderFixture() {
  const routes = new Map();
  let workingDirectory;
  const server = await startLoopbackServer((request, response) => {
    const route = routes.get(request.url);
    return route ? route(response) : response.writeHead(404).end();
  });
  const reader = createPageReader(createHttpClient(createLoopbackPolicy([server.origin])));

  beforeEach(async () => {
    routes.clear();
    workingDirectory = await mkdtemp(join(tmpdir(), 'page-reader-'));
  });
  afterEach(() => rm(workingDirectory, { recursive: true }));
  afterAll(() => Promise.all([reader.close(), server.close()]));

  function readRoute(route, signal = new AbortController().signal) {
    routes.set('/', route);
    return reader.readPage(`${server.origin}/`, { workingDirectory, signal });
  }

  return {
    routes,
    readRoute,
    readBody: (body, contentType) => readRoute(respondWith(body, contentType)),
    getWorkingDirectory: () => workingDirectory,
  };
}
