import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import express from 'express';
import sharp from 'sharp';
import { afterAll } from 'vitest';
import { startLoopbackServer } from './loopbackServer.js';

export const ARTICLE_SENTENCE = 'Tide pools hold anemones, crabs and small fish between the rocks.';

export function renderArticle({ title = 'Life in tide pools', sentence = ARTICLE_SENTENCE } = {}) {
  return `<title>${title}</title>
    <meta property="og:image" content="/cover.png">
    <article><h1>${title}</h1>${`<p>${sentence.concat(' ').repeat(4)}</p>`.repeat(4)}</article>`;
}

export const sendArticle = (_request, response) => response.send(renderArticle());
export const sendStatus = (status) => (_request, response) => response.sendStatus(status);

/** Starts a site whose pages the test adds, until the test file ends. Call it at the top level. */
export async function startTestSite() {
  const cover = await sharp({
    create: { width: 640, height: 400, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const pages = new Map();
  const app = express()
    .get('/cover.png', (_request, response) => response.type('png').send(cover))
    .get('/:name', (request, response) => {
      const page = pages.get(request.params.name);
      if (!page) return response.sendStatus(404);
      page.requestCount += 1;
      return page.handler(request, response);
    });
  const server = await startLoopbackServer(app);
  afterAll(() => server.close());

  return {
    origin: server.origin,
    /** Returns the page; assigning to its `handler` changes later responses. */
    addPage(handler = sendArticle) {
      const name = randomUUID();
      pages.set(name, { url: `${server.origin}/${name}`, handler, requestCount: 0 });
      return pages.get(name);
    },
  };
}

/** Returns a handler that holds each request until `release` is called. */
export function createHeldHandler(handler = sendArticle) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return {
    handler: (request, response) => released.then(() => handler(request, response)),
    release,
  };
}

/** The project's own recipe video, with a voice-over and numbered steps. */
export const RECIPE_VIDEO_PATH = join(
  import.meta.dirname,
  '../../dev/sampleSite/public/videos/lemon-pasta.mp4',
);
