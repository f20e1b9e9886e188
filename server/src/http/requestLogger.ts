import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';
import type { Logger } from '../logger.js';

function describeRequest(request: Request, response: Response): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode };
}

/**
 * Logs each request by its route pattern. Headers and URLs stay out of the log, since they hold
 * tokens, invite codes, thumbnail keys and search queries.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }: { responseTime: number }) => ({
      ...describeRequest(request, response),
      responseTime,
    }),
    customErrorObject: describeRequest,
  });
}
