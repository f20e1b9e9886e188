import DataLoader from 'dataloader';
import type { RequestHandler } from 'express';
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
  // Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a
  // revoked token fails at once in every API process.
  const callerLoader = new DataLoader((tokens: readonly string[]) => findCallers(db, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async (request, response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const caller = accessToken && (await callerLoader.load(accessToken));
    if (!caller) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    response.locals.caller = caller;
    next();
  };
}
