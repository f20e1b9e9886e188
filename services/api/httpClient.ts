import { AxiosError, create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError, parseApiError } from './apiError';
import type { Route, RouteInput, RouteOutput } from './routes';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface StreamRequest {
  method: string;
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

export type StreamResponse = Pick<Response, 'ok' | 'status' | 'json'> & {
  body: ReadableStream<Uint8Array> | null;
};

/** How requests reach the API. */
export interface Transport {
  baseUrl: string;
  adapter: AxiosRequestConfig['adapter'];
  /** Used for server-sent events, which axios cannot read incrementally on a phone. */
  fetch(url: string, request: StreamRequest): Promise<StreamResponse>;
}

export type RequestOptions<R extends Route> = RouteInput<R> & { signal?: AbortSignal };

export interface HttpResponse<R extends Route> {
  status: number;
  data: RouteOutput<R>;
}

/** Sends one request. Rejects with an `ApiError`, unless `options.signal` aborted it. */
export type HttpClient = <R extends Route>(
  route: R,
  options: RequestOptions<R>,
  accessToken?: string,
) => Promise<HttpResponse<R>>;

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

export function createHttpClient({ baseUrl, adapter }: Transport): HttpClient {
  const client = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async (route: Route, { path, query, body, signal }: UntypedOptions, accessToken) => {
    const [method, pathTemplate = ''] = route.split(' ');
    try {
      return await client.request({
        method,
        url: pathTemplate.replace(/\{(\w+)\}/g, (_, name) =>
          encodeURIComponent(path?.[name] ?? ''),
        ),
        params: query,
        data: body,
        signal,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      });
    } catch (error) {
      throw isAxiosError(error) && !signal?.aborted ? convertAxiosError(error) : error;
    }
  };
}

function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (response?.status) return parseApiError(response.data, response.status);
  return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message);
}
