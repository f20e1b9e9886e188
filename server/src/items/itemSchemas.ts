import { z } from 'zod';
import { idSchema, orNull, timestampSchema } from '../http/commonSchemas.js';
import {
  CATEGORIES,
  ITEM_ERROR_CODES,
  ITEM_KINDS,
  ITEM_SOURCES,
  ITEM_STATUSES,
  PROCESSING_NOTICES,
} from './itemEnums.js';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });

/** An item without its long text fields, as lists return it. */
export const itemSummarySchema = z
  .object({
    id: idSchema,
    owner_id: idSchema,
    url: z.string(),
    canonical_url: z.string(),
    source: z.enum(ITEM_SOURCES).meta({ id: 'ItemSource' }),
    kind: z.enum(ITEM_KINDS).meta({ id: 'ItemKind' }),
    title: z
      .string()
      .describe("Until the item is processed: the caption's first line or the host."),
    author: z.string().nullable(),
    thumbnail_url: z.string().nullable(),
    status: z.enum(ITEM_STATUSES).meta({ id: 'ItemStatus' }),
    error: orNull(z.enum(ITEM_ERROR_CODES).meta({ id: 'ItemErrorCode' })).describe(
      'Why the last attempt failed, while the item is failed or waits for a retry.',
    ),
    processing_notice: orNull(z.enum(PROCESSING_NOTICES).meta({ id: 'ProcessingNotice' })),
    next_attempt_at: timestampSchema.nullable().describe('Set while waiting for a retry.'),
    summary: z.string().nullable(),
    category: categorySchema,
    category_locked: z.boolean(),
    created_at: timestampSchema,
    processed_at: timestampSchema.nullable().describe('Set once the item has content.'),
  })
  .meta({ id: 'ItemSummary' });
export type ItemSummary = z.infer<typeof itemSummarySchema>;

export const itemSchema = z
  .object({
    ...itemSummarySchema.shape,
    owner_display_name: z.string(),
    caption: z.string().nullable(),
    transcript: z.string().nullable(),
    screen_text: z.string().nullable(),
    page_text: z.string().nullable(),
    folders: z
      .array(z.object({ id: idSchema, name: z.string() }))
      .describe('Only the folders that the caller belongs to.'),
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof itemSchema>;

export const itemPageSchema = z
  .object({ items: z.array(itemSummarySchema), next_cursor: z.string().nullable() })
  .meta({ id: 'ItemPage' });
export type ItemPage = z.infer<typeof itemPageSchema>;
