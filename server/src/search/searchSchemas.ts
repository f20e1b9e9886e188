import { z } from 'zod';
import { orNull, userTextSchema } from '../http/commonSchemas.js';
import { categorySchema, itemSummarySchema } from '../items/itemSchemas.js';

const MAX_QUERY_LENGTH = 500;

export const searchQuerySchema = z.object({
  q: userTextSchema.max(MAX_QUERY_LENGTH),
  category: categorySchema.optional(),
});

const snippetSchema = z
  .object({
    field: z
      .enum(['title', 'summary', 'transcript', 'screen_text', 'caption', 'page_text'])
      .meta({ id: 'SnippetField' }),
    text: z.string(),
    highlights: z
      .array(z.object({ start: z.int(), end: z.int() }))
      .describe('Ordered, disjoint ranges of text in UTF-16 code units; end is exclusive.'),
  })
  .meta({ id: 'Snippet' });
export type Snippet = z.infer<typeof snippetSchema>;

const searchResultSchema = z
  .object({
    item: itemSummarySchema,
    match_type: z.enum(['text', 'related']),
    snippet: orNull(snippetSchema),
  })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({ results: z.array(searchResultSchema) });
