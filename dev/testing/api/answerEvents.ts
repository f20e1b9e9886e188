import type { components } from '../../../services/api/schema.generated';
import { toItemSummary } from '../../../services/cache/itemCache';
import { searchItems } from '../../../utils/offlineSearch';
import { chargeUsage, type HandlerContext } from './handlerSupport';

export type AnswerEvent = components['schemas']['AnswerEvent'];

const NOT_FOUND_ANSWER = "I couldn't find that in your saves";

/** Answers with the summary, or else the title, of the ready item that matches `text` best. */
export function answerQuestion({ db, user }: HandlerContext, text: string): AnswerEvent[] {
  chargeUsage(db, 'question');
  const readyItems = db.listVisibleItems(user).filter(({ status }) => status === 'ready');
  const [bestResult] = searchItems(readyItems, text);
  const source = readyItems.find(({ id }) => id === bestResult?.item.id);

  const answer = source ? `${source.summary ?? source.title} [1]` : NOT_FOUND_ANSWER;
  const question = db.addQuestion({ text, answer, sources: source ? [toItemSummary(source)] : [] });
  return [
    ...answer.split(/(?= )/).map((word): AnswerEvent => ({ event: 'token', data: { text: word } })),
    { event: 'sources', data: { item_ids: question.source_item_ids } },
  ];
}

/** Sends the first event at once and the others when `resumption` resolves. */
export function createEventStream(events: AnswerEvent[], resumption: Promise<void>) {
  const chunks = events.map(({ event, data }) =>
    new TextEncoder().encode(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`),
  );

  return new ReadableStream<Uint8Array>({
    async start(controller) {
      for (const chunk of chunks) {
        controller.enqueue(chunk);
        await resumption;
      }
      controller.close();
    },
  });
}
