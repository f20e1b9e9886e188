import type { SessionManager } from '../sessionManager';
import { streamAnswer, type AnswerRequest } from './answerStream';
import type { HttpClient, HttpResponse, RequestOptions, Transport } from './httpClient';
import type { Route, RouteOutput } from './routes';

/** Calls the API as the signed-in user. */
export class ApiClient {
  constructor(
    private readonly transport: Transport,
    private readonly sendRequest: HttpClient,
    private readonly session: SessionManager,
  ) {}

  /** Resolves to the response body. */
  async request<R extends Route>(route: R, options: RequestOptions<R>): Promise<RouteOutput<R>> {
    return (await this.requestWithStatus(route, options)).data;
  }

  requestWithStatus<R extends Route>(
    route: R,
    options: RequestOptions<R>,
  ): Promise<HttpResponse<R>> {
    return this.session.authorize((accessToken) => this.sendRequest(route, options, accessToken));
  }

  streamAnswer(request: AnswerRequest): Promise<string[]> {
    return this.session.authorize((accessToken) =>
      streamAnswer(this.transport, accessToken, request),
    );
  }
}
