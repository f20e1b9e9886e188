import { IANAZone } from 'luxon';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/commonSchemas.js';

export const timeZoneSchema = z
  .string()
  .refine((name) => IANAZone.isValidZone(name), 'tz must be an IANA time zone name');

export const profileSchema = z
  .object({
    id: idSchema,
    display_name: z.string(),
    email: z.string().nullable(),
    tz: z.string(),
    created_at: timestampSchema,
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;
