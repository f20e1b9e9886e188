import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
]);
/** pg raises these connection errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** True when the same statement may succeed once the database is reachable again. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  const hasSocketCode = 'code' in error && SOCKET_ERROR_CODES.has(String(error.code));
  return hasSocketCode || CONNECTION_MESSAGE_PATTERN.test(error.message);
}

/** A host with several addresses fails with an AggregateError, whose own message is empty. */
export function describeConnectionError(error: unknown): string {
  return String(error instanceof AggregateError ? error.errors[0] : error);
}
