import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import { ApiError, parseApiError } from './apiError';
import { REQUEST_TIMEOUT_MS, type Transport } from './httpClient';

const tokenEventSchema = z.object({ text: z.string() });
const sourcesEventSchema = z.object({ item_ids: z.array(z.string()) });

export interface AnswerRequest {
  text: string;
  onToken(text: string): void;
}

/**
 * Posts a question and passes the answer to `onToken` as it arrives. Resolves to the ids of the
 * source items. The timeout restarts with every chunk, so a long answer is not cut off.
 */
export async function streamAnswer(
  transport: Transport,
  accessToken: string,
  { text, onToken }: AnswerRequest,
): Promise<string[]> {
  const controller = new AbortController();
  const withTimeout = <T>(operation: Promise<T>) => awaitNetwork(operation, controller);

  const response = await withTimeout(
    transport.fetch(`${transport.baseUrl}/questions`, {
      method: 'POST',
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ text }),
      signal: controller.signal,
    }),
  );
  if (!response.ok || !response.body) {
    throw parseApiError(await withTimeout(response.json()).catch(() => null), response.status);
  }

  const reader = response.body.getReader();
  for await (const { event, data } of readEvents(() => withTimeout(reader.read()))) {
    if (event === 'token') onToken(tokenEventSchema.parse(JSON.parse(data)).text);
    if (event === 'sources') return sourcesEventSchema.parse(JSON.parse(data)).item_ids;
    if (event === 'error') throw parseApiError(parseJson(data, z.unknown()), null);
  }
  throw new ApiError('network', 'The answer stream ended before its sources event');
}

async function* readEvents(
  readChunk: () => Promise<ReadableStreamReadResult<Uint8Array>>,
): AsyncGenerator<EventSourceMessage> {
  const decoder = new TextDecoder();
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });

  for (let chunk = await readChunk(); !chunk.done; chunk = await readChunk()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    yield* events.splice(0);
  }
}

/** Rejects with an `ApiError` when `operation` fails or is still pending at the timeout. */
function awaitNetwork<T>(operation: Promise<T>, controller: AbortController): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `No data received for ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);

    operation
      .finally(() => clearTimeout(timer))
      .then(resolve, (error) => reject(new ApiError('network', String(error))));
  });
}
