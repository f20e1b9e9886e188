import { z } from 'zod';
import { idSchema, timestampSchema } from './commonSchemas.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

const positionSchema = z.object({
  // PostgreSQL has no year 0, which ISO 8601 allows.
  timestamp: timestampSchema.refine((text) => !text.startsWith('0000')),
  id: idSchema,
});

/** The sort key of a page's last row. The next page holds the rows that sort below it. */
export type PagePosition = z.infer<typeof positionSchema>;

export const FIRST_POSITION: PagePosition = {
  timestamp: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

function encodeCursor({ timestamp, id }: PagePosition): string {
  return Buffer.from(`${timestamp}|${id}`).toString('base64url');
}

function decodeCursor(cursor: string | undefined, context: z.RefinementCtx): PagePosition {
  if (!cursor) return FIRST_POSITION;
  const [timestamp, id] = Buffer.from(cursor, 'base64url').toString().split('|');
  const position = positionSchema.safeParse({ timestamp, id }).data;
  if (position) return position;
  context.addIssue('cursor must be the next_cursor of an earlier response');
  return z.NEVER;
}

export const pageQuerySchema = z.object({
  cursor: z.string().optional().transform(decodeCursor),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Splits the result of a query with `LIMIT limit + 1` into one page and the next cursor. */
export function splitPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => PagePosition,
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(getPosition(lastRow)) : null,
  };
}
