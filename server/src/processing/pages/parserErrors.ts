import { TaskTimeoutError } from '../../tasks/taskPool.js';
import { ProcessingError } from '../processingError.js';

/** When a smaller document times out, the likely cause is a busy machine, so it is retried. */
const LARGE_DOCUMENT_BYTES = 1024 * 1024;

/** Returns undefined unless `cause` shows that a parser process reached one of its limits. */
export function toLimitError(cause: unknown, documentBytes: number): ProcessingError | undefined {
  if (cause instanceof TaskTimeoutError) {
    const code = documentBytes < LARGE_DOCUMENT_BYTES ? 'timeout' : 'too_large';
    return new ProcessingError(code, 'Parsing exceeds its time limit', { cause });
  }
  // A parser process receives SIGKILL at its memory limit.
  if (cause instanceof Error && cause.message.includes('SIGKILL')) {
    return new ProcessingError('too_large', 'Parsing exceeds its memory limit', { cause });
  }
  return undefined;
}
