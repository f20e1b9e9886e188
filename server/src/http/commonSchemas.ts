import { z } from 'zod';
import { sanitizeText } from '../text/sanitizeText.js';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

/** Text from a user, trimmed and safe to store. */
export const userTextSchema = z.string().overwrite(sanitizeText).trim();

/** `schema.nullable()` would make a named OpenAPI component nullable wherever it is used. */
export function orNull<Schema extends z.ZodType>(schema: Schema): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
