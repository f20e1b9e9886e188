import type { RequestHandler } from 'express';
import { batchCalls } from '../db/batchCalls.js';
import type { Database } from '../db/pool.js';
import { ApiError } from '../http/apiError.js';
import { findCallers, type Caller } from './sessions.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on every route that requires an access token. */
    caller: Caller;
  }
}

export function createAuthenticator(db: Database): RequestHandler {
  const findCaller = batchCalls((tokens: readonly string[]) => findCallers(db, tokens));
  return async (request, response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const caller = accessToken && (await findCaller(accessToken));
    if (!caller) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    response.locals.caller = caller;
    next();
  };
}
