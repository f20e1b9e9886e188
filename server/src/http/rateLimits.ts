import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import type { ApiConfig } from '../config.js';
import { ApiError } from './apiError.js';

const WINDOW_MS = 60_000;

export type RouteRateLimit = 'saves' | 'retries' | 'failedInvites' | 'signIns';

/** A `limit` of 0 disables the limiter. Without a `keyGenerator`, it counts per IP address. */
function createLimiter(limit: number, options: Partial<Options> = {}): RequestHandler {
  if (limit === 0) return (_request, _response, next) => next();
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `The limit of ${limit} requests per minute is exceeded`)),
    ...options,
  });
}

export function createRateLimiters(
  config: ApiConfig,
): Record<RouteRateLimit | 'total', RequestHandler> {
  const perUser: Partial<Options> = {
    keyGenerator: (_request, { locals }) => locals.caller.userId,
  };
  return {
    total: createLimiter(config.RATE_LIMIT_TOTAL, perUser),
    saves: createLimiter(config.RATE_LIMIT_SAVES, perUser),
    retries: createLimiter(config.RATE_LIMIT_RETRIES, perUser),
    failedInvites: createLimiter(config.RATE_LIMIT_FAILED_INVITES, {
      ...perUser,
      skipSuccessfulRequests: true,
    }),
    signIns: createLimiter(config.RATE_LIMIT_SIGN_INS),
  };
}
