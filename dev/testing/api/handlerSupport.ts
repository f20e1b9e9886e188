import type { Route, RouteInput, RouteOutput } from '../../../services/api/routes';
import type { Profile, ServerErrorCode } from '../../../services/api/types';
import type { Database } from './Database';

export const SAVE_LIMIT = 10;
export const QUESTION_LIMIT = 20;

export const ERROR_STATUSES: Record<ServerErrorCode, number> = {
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
};

export class ErrorResponse extends Error {
  constructor(readonly code: ServerErrorCode) {
    super(`The in-memory API answered ${code}`);
  }
}

export interface HandlerContext {
  db: Database;
  user: Profile;
  setStatus(status: number): void;
}

export type Handlers<R extends Route> = {
  [Name in R]: (input: RouteInput<Name>, context: HandlerContext) => RouteOutput<Name>;
};

export function throwError(code: ServerErrorCode): never {
  throw new ErrorResponse(code);
}

export function paginate<T>(rows: T[], query: { cursor?: string; limit?: number } = {}) {
  const start = Number(query.cursor ?? 0);
  const end = start + (query.limit ?? 20);
  return { items: rows.slice(start, end), next_cursor: end < rows.length ? String(end) : null };
}

export function chargeUsage(db: Database, type: 'save' | 'question'): void {
  if (db.entitlement.pro) return;
  const limit = type === 'save' ? SAVE_LIMIT : QUESTION_LIMIT;
  if (db.usage[`${type}_count`] >= limit) throwError(`${type}_limit_reached`);
  db.usage[`${type}_count`] += 1;
}
