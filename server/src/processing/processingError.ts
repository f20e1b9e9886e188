import type { ItemErrorCode } from '../items/itemEnums.js';

const PERMANENT_ERROR_CODES: ReadonlySet<ItemErrorCode> = new Set([
  'blocked_address',
  'unsupported_type',
  'too_large',
  'post_unavailable',
  'no_content',
  'unreadable_media',
]);

/** An expected failure of one attempt. The worker treats any other error as `internal_error`. */
export class ProcessingError extends Error {
  override readonly name = 'ProcessingError';

  constructor(
    readonly code: ItemErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get isRetryable(): boolean {
    return !PERMANENT_ERROR_CODES.has(this.code);
  }
}
