import { getErrorCode, type ErrorCode } from '../services/api/apiError';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';
const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Sign in again.';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  network: 'No connection',
  timeout: 'This is taking too long. Check your connection and try again.',
  unknown: GENERIC_MESSAGE,
  invalid_request: 'That couldn’t be accepted. Check what you entered.',
  invalid_url: 'Only links can be saved',
  invalid_receipt: 'We couldn’t confirm that purchase. Try Restore purchases.',
  invalid_id_token: 'Sign-in failed, try again',
  invalid_refresh_token: SIGNED_OUT_MESSAGE,
  unauthorized: SIGNED_OUT_MESSAGE,
  save_limit_reached: 'Weekly save limit reached',
  question_limit_reached: 'Weekly question limit reached',
  forbidden: 'Only the owner can do that.',
  not_found: 'This is no longer available.',
  folder_not_found: 'That folder is no longer available.',
  invalid_invite_code: 'That code doesn’t work. Check it, or ask for a new one.',
  folder_full: 'This folder is full. It can have up to 20 members.',
  request_too_large: 'That’s too long to save.',
  rate_limited: 'Too many tries. Wait a minute and try again.',
  internal_error: GENERIC_MESSAGE,
  service_unavailable: 'Tuckaway is unavailable right now. Try again in a moment.',
};

/** Words `error` for the user. A newer server may send a code that this version does not know. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)] ?? GENERIC_MESSAGE;
}
