import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_VIDEO_BYTES, type AttemptContext, type LinkContent } from '../content.js';
import type { HttpClient } from '../download/httpClient.js';
import { ProcessingError } from '../processingError.js';
import { DocumentParser } from './documentParser.js';
import { fetchResource } from './fetchResource.js';
import type { PageContent } from './parsedPage.js';

const COVER_TIMEOUT_MS = 5_000;
const VIDEO_TIMEOUT_MS = 10 * 60_000;
const MAX_META_REFRESH_COUNT = 2;

export interface PageReader {
  /** Holds no connection once it returns. Expected failures are `ProcessingError`s. */
  readPage(url: string, context: AttemptContext): Promise<LinkContent>;
  close(): Promise<void>;
}

async function writeImage(bytes: Uint8Array, context: AttemptContext): Promise<string> {
  const path = join(context.workingDirectory, `image-${randomUUID()}`);
  await writeFile(path, bytes);
  return path;
}

export function createPageReader(httpClient: HttpClient): PageReader {
  const parser = new DocumentParser();

  /** Tries the candidates in order within one timeout. A page is complete without its cover. */
  async function downloadCover(urls: string[], context: AttemptContext) {
    const deadline = Date.now() + COVER_TIMEOUT_MS;
    for (const url of urls) {
      const timeoutMs = deadline - Date.now();
      if (timeoutMs <= 0) break;
      const options = { timeoutMs, signal: context.signal, headers: { accept: 'image/*' } };
      const resource = await fetchResource(httpClient, url, options).catch(() => undefined);
      context.signal.throwIfAborted();
      if (resource?.format === 'image') return writeImage(resource.bytes, context);
    }
    return undefined;
  }

  function describeVideo(url: string, { workingDirectory, signal }: AttemptContext): LinkContent {
    const path = join(workingDirectory, `video-${randomUUID()}`);
    const options = { maxBytes: MAX_VIDEO_BYTES, timeoutMs: VIDEO_TIMEOUT_MS, signal };
    return {
      kind: 'video',
      async downloadVideo() {
        await httpClient.downloadFile(url, path, options);
        return { path };
      },
    };
  }

  async function describePage(page: PageContent, context: AttemptContext): Promise<LinkContent> {
    const content = { ...page.fields, coverPath: await downloadCover(page.coverUrls, context) };
    if (page.videoUrl) return { ...content, ...describeVideo(page.videoUrl, context) };
    return { ...content, kind: 'page' };
  }

  return {
    async readPage(savedUrl, context) {
      let url = savedUrl;
      for (let refreshCount = 0; refreshCount <= MAX_META_REFRESH_COUNT; refreshCount++) {
        const resource = await fetchResource(httpClient, url, { signal: context.signal });
        if (resource.format === 'video') return describeVideo(url, context);
        if (resource.format === 'image') {
          const path = await writeImage(resource.bytes, context);
          return { kind: 'page', coverPath: path, imagePaths: [path] };
        }
        const page = await parser.parseDocument(resource.format, resource, context.signal);
        if (page.status === 'content') return describePage(page, context);
        url = page.url;
      }
      const message = `Page exceeds ${MAX_META_REFRESH_COUNT} meta refresh redirects`;
      throw new ProcessingError('fetch_failed', message);
    },

    close: () => parser.close(),
  };
}
