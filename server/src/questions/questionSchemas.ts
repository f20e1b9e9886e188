import { z } from 'zod';
import { errorSchema } from '../http/apiError.js';
import { idSchema, timestampSchema, userTextSchema } from '../http/commonSchemas.js';
import { itemSummarySchema } from '../items/itemSchemas.js';

const MAX_QUESTION_LENGTH = 500;

export const questionBodySchema = z.object({
  text: userTextSchema.min(1).max(MAX_QUESTION_LENGTH),
});

export const questionSchema = z
  .object({
    id: idSchema,
    text: z.string(),
    status: z.enum(['pending', 'answered', 'failed']).meta({ id: 'QuestionStatus' }),
    answer: z.string().nullable().describe('A citation [n] refers to the nth entry of sources.'),
    source_item_ids: z.array(idSchema),
    sources: z.array(itemSummarySchema),
    has_removed_sources: z
      .boolean()
      .describe('True when text was removed because its source is no longer visible.'),
    created_at: timestampSchema,
  })
  .meta({ id: 'Question' });
export type Question = z.infer<typeof questionSchema>;

export const questionPageSchema = z
  .object({
    questions: z.array(questionSchema),
    next_cursor: z.string().nullable(),
    ready_item_count: z.int(),
  })
  .meta({ id: 'QuestionPage' });
export type QuestionPage = z.infer<typeof questionPageSchema>;

/** One server-sent event: `token` events, then one `sources` or `error` event. */
export const answerEventSchema = z
  .discriminatedUnion('event', [
    z.object({ event: z.literal('token'), data: z.object({ text: z.string() }) }),
    z.object({ event: z.literal('sources'), data: z.object({ item_ids: z.array(idSchema) }) }),
    z.object({ event: z.literal('error'), data: errorSchema }),
  ])
  .meta({ id: 'AnswerEvent' });
export type AnswerEvent = z.infer<typeof answerEventSchema>;
