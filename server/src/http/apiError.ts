import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_url: 400,
  invalid_receipt: 400,
  invalid_id_token: 401,
  invalid_refresh_token: 401,
  unauthorized: 401,
  save_limit_reached: 402,
  question_limit_reached: 402,
  forbidden: 403,
  not_found: 404,
  folder_not_found: 404,
  invalid_invite_code: 404,
  folder_full: 409,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
      message: z.string(),
    }),
  })
  .meta({ id: 'Error' });

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}
