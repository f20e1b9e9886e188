/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
