import type { RequestHandler } from 'express';
import type { Database } from '../db/pool.js';
import { ApiError } from '../http/apiError.js';
import { findUserId } from './sessions.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on every route that requires an access token. */
    userId: string;
  }
}

export function createAuthenticator(db: Database): RequestHandler {
  return async (request, response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const userId = accessToken && (await findUserId(db, accessToken));
    if (!userId) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    response.locals.userId = userId;
    next();
  };
}
