import { AxiosError, type AxiosAdapter } from 'axios';

import type { Transport } from '../../../services/api/httpClient';
import type { Route, RouteOutput } from '../../../services/api/routes';
import type { ServerErrorCode } from '../../../services/api/types';
import { device } from '../device';
import { accountHandlers } from './accountHandlers';
import { answerQuestion, createEventStream, type AnswerEvent } from './answerEvents';
import { Database } from './Database';
import { folderHandlers } from './folderHandlers';
import { ERROR_STATUSES, ErrorResponse, throwError, type HandlerContext } from './handlerSupport';
import { itemHandlers } from './itemHandlers';
import { Sessions } from './Sessions';

/** `network` fails before the server sees the request; `responseLost` fails after it. */
type Failure = ServerErrorCode | 'network' | 'responseLost';

interface RecordedRequest {
  route: string;
  path?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: { aborted: boolean };
}

type Handler = (request: RecordedRequest, context: HandlerContext) => unknown;

/** The server's routes without processing or ranking, with switches that make them fail or wait. */
export class InMemoryApi extends Database {
  readonly sessions = new Sessions();
  /** Replaces the events of every answer. */
  answerEvents: AnswerEvent[] | null = null;

  private readonly requests: RecordedRequest[] = [];
  private readonly failures = new Map<string, Failure>();
  private readonly holds = new Map<string, Promise<void>>();
  private readonly stubs = new Map<string, unknown>();

  // Each group of handlers is checked against the generated types where it is defined.
  private readonly handlers = {
    ...this.sessions.handlers,
    ...accountHandlers,
    ...folderHandlers,
    ...itemHandlers,
    'POST /questions': ({ body }: { body: { text: string } }, context: HandlerContext) =>
      this.answerEvents ?? answerQuestion(context, body.text),
  } as unknown as Record<string, Handler>;

  /** Makes `route` fail until the returned function is called. */
  fail(route: Route, failure: Failure = 'internal_error'): () => void {
    this.failures.set(route, failure);
    return () => void this.failures.delete(route);
  }

  /** Delays the responses of `route` until the returned function is called. */
  hold(route: Route | 'answerAfterFirstToken'): () => void {
    let release: () => void;
    this.holds.set(route, new Promise((resolve) => (release = resolve)));
    return () => release();
  }

  /** Makes `route` answer with `body`. */
  stub<R extends Route>(route: R, body: RouteOutput<R>): void {
    this.stubs.set(route, body);
  }

  getRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private readonly adapter: AxiosAdapter = async (config) => {
    const request = {
      ...this.matchRoute(`${config.method?.toUpperCase()} ${config.url}`),
      query: config.params,
      body: config.data && JSON.parse(config.data),
      signal: config.signal,
    };
    const result = await rejectAfterTimeout(
      this.handleRequest(request, config.headers.Authorization),
      config.timeout,
    );

    const response = { ...result, statusText: '', headers: {}, config };
    if (result.status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  readonly transport: Transport = {
    baseUrl: 'https://api.example',
    adapter: this.adapter,
    fetch: async (_url, { headers, body, signal }) => {
      const request = { route: 'POST /questions', body: JSON.parse(body), signal };
      const { status, data } = await this.handleRequest(request, headers.Authorization);
      const ok = status === 200;
      const resumption = this.holds.get('answerAfterFirstToken') ?? Promise.resolve();
      return {
        ok,
        status,
        json: async () => JSON.parse(data),
        body: ok ? createEventStream(JSON.parse(data), resumption) : null,
      };
    },
  };

  private matchRoute(requestLine: string): Pick<RecordedRequest, 'route' | 'path'> {
    for (const route of Object.keys(this.handlers)) {
      const match = requestLine.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      if (match) return { route, path: { ...match.groups } };
    }
    throw new Error(`The in-memory API has no route for ${requestLine}`);
  }

  private async handleRequest(request: RecordedRequest, authorizationHeader: unknown) {
    const failure = device.isOnline ? this.failures.get(request.route) : 'network';
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (failure === 'network') throw networkError;

    this.requests.push(request);
    await this.holds.get(request.route);
    const errorCode = failure === 'responseLost' ? undefined : failure;
    const response = this.runHandler(request, authorizationHeader, errorCode);
    if (failure === 'responseLost') throw networkError;
    return response;
  }

  private runHandler(
    request: RecordedRequest,
    authorizationHeader: unknown,
    errorCode?: ServerErrorCode,
  ) {
    try {
      if (errorCode) throwError(errorCode);
      let status = 200;
      const isPublic = request.route in this.sessions.handlers;
      const context: HandlerContext = {
        db: this,
        user: isPublic ? this.user : this.sessions.authenticate(authorizationHeader),
        setStatus: (newStatus) => (status = newStatus),
      };
      const body =
        this.stubs.get(request.route) ?? this.handlers[request.route]?.(request, context);
      return body === undefined
        ? { status: 204, data: '' }
        : { status, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof ErrorResponse)) throw error;
      const { code, message } = error;
      return { status: ERROR_STATUSES[code], data: JSON.stringify({ error: { code, message } }) };
    }
  }
}

/** Rejects as axios's XHR adapter does. */
function rejectAfterTimeout<T>(operation: Promise<T>, timeoutMs: number | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
      timeoutMs,
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
