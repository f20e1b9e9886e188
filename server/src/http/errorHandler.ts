import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../db/databaseErrors.js';
import type { Logger } from '../logger.js';
import { ApiError } from './apiError.js';

/** The shape of the errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'A referenced resource was deleted during the request');
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    const code = clientError.status === 413 ? 'request_too_large' : 'invalid_request';
    return new ApiError(code, clientError.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.destroyed) return logger.warn({ err: error }, 'Response was interrupted');
    if (response.headersSent) return next(error);
    const { status, code, message } = toApiError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    response.status(status).json({ error: { code, message } });
  };
}
