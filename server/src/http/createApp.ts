import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { createAuthenticator } from '../auth/authenticate.js';
import type { ApiConfig } from '../config.js';
import { ApiError } from './apiError.js';
import type { ApiServices } from './apiServices.js';
import { createErrorHandler } from './errorHandler.js';
import { createRateLimiters } from './rateLimits.js';
import { createRequestLogger } from './requestLogger.js';
import { routes } from './routes.js';

export function createApp(
  services: ApiServices,
  config: ApiConfig,
  entryMiddleware: RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    createRequestLogger(services.logger),
    helmet(),
    ...entryMiddleware,
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    },
  );

  const authenticate = createAuthenticator(services.pool);
  const limiters = createRateLimiters(config);
  const parseJson = express.json({ limit: '100kb' });

  for (const route of routes) {
    const middleware: RequestHandler[] = route.isPublic ? [] : [authenticate, limiters.total];
    if (route.rateLimit) middleware.push(limiters[route.rateLimit]);
    if (route.body) middleware.push(parseJson);
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, ...middleware, (request, response) => {
      const baseUrl = config.PUBLIC_BASE_URL ?? `${request.protocol}://${request.host}`;
      return route.run({ services, baseUrl, request, response });
    });
  }

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(services.logger));
  return app;
}
