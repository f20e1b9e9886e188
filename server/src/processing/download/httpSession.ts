import { CookieJar } from 'tough-cookie';
import { Agent, buildConnector, request, type Dispatcher } from 'undici';
import { ProcessingError } from '../processingError.js';
import { getPort, type FetchPolicy } from './fetchPolicy.js';
import { ACCEPT_ENCODING } from './responseBody.js';

const REDIRECT_STATUS_CODES = new Set([301, 302, 303, 307, 308]);
const MAX_HEADER_BYTES = 64 * 1024;

const DEFAULT_HEADERS = {
  'user-agent':
    'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Tuckaway/1.0',
  accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  'accept-language': 'en,*;q=0.5',
  'accept-encoding': ACCEPT_ENCODING,
};

export interface RequestParameters {
  method?: 'GET' | 'HEAD';
  headers?: Record<string, string>;
}

export function getHeader(response: Dispatcher.ResponseData, name: string): string | undefined {
  return [response.headers[name]].flat().at(-1);
}

/** Returns the absolute target of a redirect, or undefined for any other response. */
export function getRedirectUrl(response: Dispatcher.ResponseData, baseUrl: string) {
  const location = getHeader(response, 'location');
  if (!REDIRECT_STATUS_CODES.has(response.statusCode) || !location) return undefined;
  // undici decodes headers as Latin-1, and servers send unescaped UTF-8 paths.
  const url = URL.parse(Buffer.from(location, 'latin1').toString(), baseUrl);
  if (!url) throw new ProcessingError('fetch_failed', 'Location header is not a valid URL');
  return url.href;
}

/** The policy runs in the connector because undici does not call `lookup` for IP literals. */
function createPinningConnector(policy: FetchPolicy): buildConnector.connector {
  const connect = buildConnector({});
  return (options, callback) => {
    policy
      .resolveAddress(options.hostname, getPort(options))
      // The TLS server name derives from `options.host`, which keeps the URL's hostname.
      .then(({ address }) => connect({ ...options, hostname: address }, callback))
      .catch((error: Error) => callback(error, null));
  };
}

/** The connections and cookies of one redirect chain. Nothing is shared between users' links. */
export class HttpSession {
  private readonly agent: Agent;
  private readonly cookieJar = new CookieJar();

  constructor(policy: FetchPolicy) {
    this.agent = new Agent({
      connect: createPinningConnector(policy),
      maxHeaderSize: MAX_HEADER_BYTES,
    });
  }

  /** Sends one request and follows no redirect. */
  async sendRequest(
    url: string,
    { method = 'GET', headers }: RequestParameters,
  ): Promise<Dispatcher.ResponseData> {
    const target = URL.parse(url);
    if (target?.protocol !== 'http:' && target?.protocol !== 'https:') {
      throw new ProcessingError('blocked_address', 'URL scheme must be http or https');
    }
    const requestHeaders = new Headers(DEFAULT_HEADERS);
    for (const [name, value] of Object.entries(headers ?? {})) requestHeaders.set(name, value);
    const cookie = await this.cookieJar.getCookieString(url);
    if (cookie) requestHeaders.set('cookie', cookie);

    const response = await request(target, {
      dispatcher: this.agent,
      method,
      headers: Object.fromEntries(requestHeaders),
    }).catch((cause: unknown) => {
      if (cause instanceof ProcessingError) throw cause;
      throw new ProcessingError('fetch_failed', `Request to ${target.host} failed`, { cause });
    });
    // `close` destroys unread bodies, which emits an error that has no other listener.
    response.body.on('error', () => {});
    for (const setCookie of [response.headers['set-cookie'] ?? []].flat()) {
      await this.cookieJar.setCookie(setCookie, url, { ignoreError: true });
    }
    return response;
  }

  /** Closes every connection and rejects every pending read, including one that awaits DNS. */
  async close(): Promise<void> {
    await this.agent.destroy();
  }
}
