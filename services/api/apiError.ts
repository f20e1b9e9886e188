import { z } from 'zod';

import type { ServerErrorCode } from './types';

export type ErrorCode = ServerErrorCode | 'network' | 'timeout' | 'unknown';

const errorBodySchema = z.object({
  error: z.object({
    code: z.custom<ServerErrorCode>((code) => typeof code === 'string'),
    message: z.string(),
  }),
});

/** A failed API call. `message` is technical; `getErrorMessage` words `code` for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** The HTTP status, or null when no error response arrived. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

/** Reads an error body. A proxy may answer with a body that is not the API's. */
export function parseApiError(body: unknown, status: number | null): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  return data
    ? new ApiError(data.error.code, data.error.message, status)
    : new ApiError('unknown', `Unrecognized error body with HTTP status ${status}`, status);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function isConnectionError(error: unknown): boolean {
  return ['network', 'timeout'].includes(getErrorCode(error));
}
