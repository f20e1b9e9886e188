import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from './apiError.js';

const WINDOW_MS = 60_000;

/** Requests per minute. 0 disables a limit. */
export interface RateLimits {
  total: number;
  saves: number;
  retries: number;
  failedInvites: number;
  signIns: number;
}

export type RouteRateLimit = Exclude<keyof RateLimits, 'total'>;

export function createRateLimiters(limits: RateLimits): Record<keyof RateLimits, RequestHandler> {
  function createLimiter(name: keyof RateLimits, options: Partial<Options>): RequestHandler {
    const limit = limits[name];
    if (limit === 0) return (_request, _response, next) => next();
    return rateLimit({
      windowMs: WINDOW_MS,
      limit,
      standardHeaders: true,
      legacyHeaders: false,
      handler: (_request, _response, next) =>
        next(new ApiError('rate_limited', `Rate limit ${name} of ${limit} per minute exceeded`)),
      ...options,
    });
  }

  const perUser: Partial<Options> = { keyGenerator: (_request, { locals }) => locals.userId };
  return {
    total: createLimiter('total', perUser),
    saves: createLimiter('saves', perUser),
    retries: createLimiter('retries', perUser),
    failedInvites: createLimiter('failedInvites', { ...perUser, skipSuccessfulRequests: true }),
    signIns: createLimiter('signIns', {}),
  };
}
