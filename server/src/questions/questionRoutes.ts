import type { Response } from 'express';
import { toApiError } from '../http/errorHandler.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { answerQuestion } from './answerQuestion.js';
import { formatAnswer, type Answer } from './answers.js';
import { listQuestions } from './questionHistory.js';
import { createQuestion, failQuestion, storeAnswer } from './questionLifecycle.js';
import {
  answerEventSchema,
  questionBodySchema,
  questionPageSchema,
  type AnswerEvent,
} from './questionSchemas.js';

/** The last two keep proxies from compressing or buffering the stream. */
const EVENT_STREAM_HEADERS = {
  'Content-Type': 'text/event-stream; charset=utf-8',
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
};

function sendEvent(response: Response, { event, data }: AnswerEvent): void {
  response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
}

function sendAnswer(response: Response, answer: Answer): void {
  for (const text of formatAnswer(answer).match(/\S+\s*/g) ?? []) {
    sendEvent(response, { event: 'token', data: { text } });
  }
  const itemIds = answer.passages.map(({ itemId }) => itemId);
  sendEvent(response, { event: 'sources', data: { item_ids: itemIds } });
}

export const questionRoutes = [
  defineRoute({
    method: 'post',
    path: '/questions',
    summary: 'Ask a question and stream the answer',
    body: questionBodySchema,
    content: { type: 'text/event-stream', schema: answerEventSchema },
    errors: ['question_limit_reached'],
    async handle({ services, userId, body, response }) {
      const questionId = await createQuestion(services.pool, userId, body.text);
      response.set(EVENT_STREAM_HEADERS).flushHeaders();
      try {
        const answer = await answerQuestion(services, userId, body.text);
        // Stored first, so that a client that disconnects finds the answer in its history.
        await storeAnswer(services.pool, questionId, answer);
        sendAnswer(response, answer);
      } catch (error) {
        services.logger.error({ err: error, questionId }, 'Answering failed');
        await failQuestion(services.pool, questionId).catch((refundError: unknown) => {
          services.logger.warn({ err: refundError, questionId }, 'Refund deferred to the sweep');
        });
        const { code, message } = toApiError(error);
        sendEvent(response, { event: 'error', data: { error: { code, message } } });
      }
      response.end();
    },
  }),

  defineRoute({
    method: 'get',
    path: '/questions',
    summary: 'List earlier questions, newest first',
    query: pageQuerySchema,
    result: questionPageSchema,
    handle: ({ services, userId, query, baseUrl }) =>
      listQuestions(services.pool, userId, query, baseUrl),
  }),
];
