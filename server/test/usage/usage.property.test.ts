import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyReceipt, getSaveCount, waitForItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';
import { sendArticle, sendStatus, startTestSite } from '../support/testSite.js';

const SAVE_LIMIT = 10;

const site = await startTestSite();
const server = await startTestServer({ allowedOrigins: [site.origin] });
await server.startWorker({ RETRY_DELAYS_SECONDS: '' });

const isBlocked = (model) => !model.isPro && model.saveCount === SAVE_LIMIT;

/** Waits for a chargeable run. Only a free user's successful run stays counted. */
async function finishRun(user, model, entry, succeeds) {
  entry.status = succeeds ? 'ready' : 'failed';
  await waitForItem(user, entry.item, { status: entry.status });
  if (succeeds && !model.isPro) model.saveCount += 1;
}

const operations = {
  async save(user, model, { succeeds }) {
    const page = site.addPage(succeeds ? sendArticle : sendStatus(500));
    const response = await user.post('/items').send({ url: page.url });
    expect(response.status).toBe(isBlocked(model) ? 402 : 201);
    if (isBlocked(model)) return;
    model.entries.push({ page, item: response.body });
    await finishRun(user, model, model.entries.at(-1), succeeds);
  },
  async retry(user, model, { succeeds, index }) {
    const entry = model.entries[index % model.entries.length];
    if (!entry) return;
    entry.page.handler = succeeds ? sendArticle : sendStatus(500);
    const { status } = await user.post(`/items/${entry.item.id}/retry`);
    expect(status).toBe(entry.status === 'failed' && isBlocked(model) ? 402 : 200);
    if (entry.status === 'ready') await waitForItem(user, entry.item, { status: 'ready' });
    else if (!isBlocked(model)) await finishRun(user, model, entry, succeeds);
  },
  async delete(user, model, { index }) {
    const [entry] = model.entries.splice(index % model.entries.length, 1);
    if (entry) await user.delete(`/items/${entry.item.id}`).expect(204);
  },
  async changePlan(user, model) {
    model.isPro = !model.isPro;
    await applyReceipt(user, model.isPro ? 'dev:monthly' : 'dev:expired');
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('save', 'save', 'save', 'retry', 'retry', 'delete', 'changePlan'),
    succeeds: fc.constantFrom(true, true, false),
    index: fc.nat(),
  }),
  { minLength: 60, maxLength: 60 },
);

async function runSteps(steps) {
  const user = await server.signIn();
  const model = { saveCount: 0, isPro: false, entries: [] };
  for (const step of steps) {
    await operations[step.name](user, model, step);
    expect(await getSaveCount(user)).toBe(model.saveCount);
  }
  return model.saveCount;
}

test('random sequences of save, fail, retry, delete and upgrade keep the count right', async () => {
  const sequences = fc.sample(stepsArbitrary, { seed: 20270110, numRuns: 8 });
  const finalCounts = await Promise.all(sequences.map(runSteps));
  expect(finalCounts).toContain(SAVE_LIMIT);
});
