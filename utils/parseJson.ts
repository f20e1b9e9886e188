import type { ZodType } from 'zod';

/** Returns null when `json` is absent, is not JSON, or does not match `schema`. */
export function parseJson<T>(json: string | null, schema: ZodType<T>): T | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
