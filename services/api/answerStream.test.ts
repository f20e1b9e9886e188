import { streamAnswer } from './answerStream';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const SOURCES_EVENT = 'event: sources\ndata: {"item_ids":["a"]}\n\n';
const formatTokenEvent = (text) => `event: token\ndata: ${JSON.stringify({ text })}\n\n`;

function startStream() {
  let controller;
  const body = new ReadableStream({ start: (newController) => void (controller = newController) });
  const fetch = jest.fn(async () => ({ ok: true, status: 200, body }));
  const tokens = [];
  const outcome = streamAnswer({ baseUrl: '', fetch }, 'access-token', {
    text: 'question',
    onToken: (token) => tokens.push(token),
  }).catch((error) => error);

  const sendChunk = (text) => controller.enqueue(new TextEncoder().encode(text));
  return { controller, fetch, tokens, outcome, sendChunk };
}

test('reads events whose chunks end inside a character', async () => {
  const { controller, tokens, outcome } = startStream();

  for (const byte of new TextEncoder().encode(formatTokenEvent('crème 🍋') + SOURCES_EVENT)) {
    controller.enqueue(Uint8Array.of(byte));
  }

  expect(await outcome).toEqual(['a']);
  expect(tokens).toEqual(['crème 🍋']);
});

test('an answer may outlast the timeout while chunks keep arriving', async () => {
  const { outcome, sendChunk } = startStream();

  for (const event of [formatTokenEvent('one'), formatTokenEvent('two'), SOURCES_EVENT]) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    sendChunk(event);
  }

  expect(await outcome).toEqual(['a']);
});

test('an idle stream times out and is aborted', async () => {
  const { fetch, outcome, sendChunk } = startStream();
  sendChunk(formatTokenEvent('one'));

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('an error event rejects with its code', async () => {
  const { outcome, sendChunk } = startStream();
  sendChunk('event: error\ndata: {"error":{"code":"internal_error","message":"failed"}}\n\n');
  expect(await outcome).toMatchObject({ code: 'internal_error' });
});

test('a stream that ends before its sources is a network error', async () => {
  const { controller, outcome, sendChunk } = startStream();
  sendChunk(formatTokenEvent('one'));
  controller.close();
  expect(await outcome).toMatchObject({ code: 'network' });
});
