import type { z } from 'zod';

/** Returns undefined when `text` is not JSON that matches `schema`. */
export function parseJson<Output>(text: string, schema: z.ZodType<Output>): Output | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
