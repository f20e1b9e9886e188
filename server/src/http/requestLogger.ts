import type { RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/**
 * Logs each request by its route pattern. Headers and URLs stay out of the log, since they hold
 * tokens, invite codes, thumbnail keys and search queries.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startTime);
      const status = response.statusCode;
      logger.info({ method: request.method, route, status, durationMs }, 'Request ended');
    });
    next();
  };
}
