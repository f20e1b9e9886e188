import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ProcessingError } from '../processingError.js';
import type { FetchPolicy } from './fetchPolicy.js';
import { getHeader, getRedirectUrl, HttpSession, type RequestParameters } from './httpSession.js';
import { ResponseBody } from './responseBody.js';

export const MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_REDIRECT_COUNT = 10;
const DEFAULT_TIMEOUT_MS = 30_000;

const NOT_FOUND_STATUS_CODES = new Set([404, 410]);
const REFUSED_STATUS_CODES = new Set([401, 402, 403, 406, 429, 451]);

export interface RequestOptions extends RequestParameters {
  /** Covers the whole call: DNS, every redirect and the body. Defaults to 30 s. */
  timeoutMs?: number;
  /** An aborted call rejects with the signal's reason. */
  signal?: AbortSignal;
}

interface DownloadOptions extends RequestOptions {
  /** Counted after decompression. Defaults to `MAX_DOWNLOAD_BYTES`. */
  maxBytes?: number;
}

interface HttpResponse {
  /** The URL after redirects. */
  url: string;
  contentType: string | undefined;
  body: ResponseBody;
}

/** The one client for outbound HTTP. Expected failures are `ProcessingError`s. */
export interface HttpClient {
  /** Follows redirects and passes a 2xx response to `consume`, then closes the connection. */
  readResponse<Result>(
    url: string,
    options: RequestOptions,
    consume: (response: HttpResponse) => Promise<Result>,
  ): Promise<Result>;
  /** Returns the absolute target of a redirect without requesting it; undefined for a 2xx. */
  readRedirect(url: string, options?: RequestOptions): Promise<string | undefined>;
  /** Writes the body to `path`. A failed download leaves no file. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<void>;
  /** Ends the calls in progress. */
  close(): Promise<void>;
}

function assertSuccessStatus(statusCode: number, url: string): void {
  if (statusCode >= 200 && statusCode < 300) return;
  const message = `${new URL(url).host} responded with status ${statusCode}`;
  if (NOT_FOUND_STATUS_CODES.has(statusCode)) throw new ProcessingError('not_found', message);
  if (REFUSED_STATUS_CODES.has(statusCode)) throw new ProcessingError('fetch_refused', message);
  throw new ProcessingError('fetch_failed', message);
}

async function followRedirects(
  session: HttpSession,
  initialUrl: string,
  parameters: RequestParameters,
): Promise<HttpResponse> {
  let url = initialUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await session.sendRequest(url, parameters);
    const redirectUrl = getRedirectUrl(response, url);
    if (redirectUrl) {
      response.body.destroy();
      url = redirectUrl;
      continue;
    }
    assertSuccessStatus(response.statusCode, url);
    const body = new ResponseBody(response.body, {
      contentEncoding: getHeader(response, 'content-encoding'),
      contentLength: getHeader(response, 'content-length'),
    });
    return { url, contentType: getHeader(response, 'content-type'), body };
  }
  throw new ProcessingError('fetch_failed', `Request exceeds ${MAX_REDIRECT_COUNT} redirects`);
}

export function createHttpClient(policy: FetchPolicy): HttpClient {
  const openSessions = new Set<HttpSession>();

  async function runSession<Result>(
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
    operation: (session: HttpSession) => Promise<Result>,
  ): Promise<Result> {
    signal?.throwIfAborted();
    const session = new HttpSession(policy);
    const closeSession = () => void session.close();
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    timeoutSignal.addEventListener('abort', closeSession);
    signal?.addEventListener('abort', closeSession);
    openSessions.add(session);
    try {
      return await operation(session);
    } catch (error) {
      signal?.throwIfAborted();
      if (!timeoutSignal.aborted) throw error;
      throw new ProcessingError('timeout', `Request exceeds timeoutMs ${timeoutMs}`);
    } finally {
      timeoutSignal.removeEventListener('abort', closeSession);
      signal?.removeEventListener('abort', closeSession);
      openSessions.delete(session);
      await session.close();
    }
  }

  const readResponse: HttpClient['readResponse'] = (url, options, consume) =>
    runSession(options, async (session) => consume(await followRedirects(session, url, options)));

  return {
    readResponse,

    readRedirect: (url, options = {}) =>
      runSession(options, async (session) => {
        const response = await session.sendRequest(url, options);
        const redirectUrl = getRedirectUrl(response, url);
        if (!redirectUrl) assertSuccessStatus(response.statusCode, url);
        return redirectUrl;
      }),

    async downloadFile(url, path, { maxBytes = MAX_DOWNLOAD_BYTES, ...options } = {}) {
      try {
        await readResponse(url, options, ({ body }) =>
          pipeline(body.stream(maxBytes), createWriteStream(path)),
        );
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
    },

    async close() {
      await Promise.all([...openSessions].map((session) => session.close()));
    },
  };
}
