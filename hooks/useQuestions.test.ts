import { InMemoryApi } from '../dev/testing/api/InMemoryApi';
import { renderAppHook, runAction } from '../dev/testing/startApp';
import { useDeleteItem } from './useItems';
import { useAsk } from './useQuestions';
import { useUsage } from './useUsage';

async function renderAsk() {
  const api = new InMemoryApi();
  const { id } = api.addItem({ title: 'Lemon pasta', summary: 'Ready in ten minutes.' });
  const app = await renderAppHook(
    () => ({ ...useAsk(), usage: useUsage(), deleteItem: useDeleteItem(id) }),
    { api },
  );
  return { ...app, askQuestion: (text) => runAction(() => app.result.current.askQuestion(text)) };
}

test('shows the answer while it streams, then its sources', async () => {
  const { api, result, askQuestion } = await renderAsk();
  const release = api.hold('answerAfterFirstToken');

  await askQuestion('lemon pasta');
  expect(result.current.current).toMatchObject({
    status: 'streaming',
    answer: 'Ready',
    sources: [],
  });

  await runAction(release);
  expect(result.current.current).toMatchObject({
    status: 'answered',
    answer: 'Ready in ten minutes. [1]',
    sources: [{ title: 'Lemon pasta' }],
  });
});

test('ignores a second question while an answer streams', async () => {
  const { api, askQuestion } = await renderAsk();
  api.hold('answerAfterFirstToken');

  await askQuestion('lemon pasta');
  await askQuestion('lemon pasta');

  expect(api.getRequests('POST /questions')).toHaveLength(1);
});

test('the history holds every question but the current one', async () => {
  const { result, askQuestion } = await renderAsk();

  await askQuestion('lemon');
  await askQuestion('pasta');

  expect(result.current.history.data).toMatchObject([{ text: 'lemon' }]);
});

test('a refused question does not hide an earlier one with the same text', async () => {
  const { api, result, askQuestion } = await renderAsk();
  await askQuestion('lemon');
  api.usage.question_count = 20;

  await askQuestion('lemon');

  expect(result.current.history.data).toMatchObject([{ text: 'lemon' }]);
});

test('an answer updates the usage', async () => {
  const { result, askQuestion } = await renderAsk();
  await askQuestion('lemon');
  expect(result.current.usage.data.question_count).toBe(1);
});

test('reports the weekly limit', async () => {
  const { api, result, askQuestion } = await renderAsk();
  api.usage.question_count = 20;

  await askQuestion('lemon');

  expect(result.current.current).toMatchObject({
    status: 'failed',
    error: { code: 'question_limit_reached' },
  });
});

test('the current answer is withdrawn when its source is deleted', async () => {
  const { result, askQuestion } = await renderAsk();
  await askQuestion('lemon');

  await runAction(() => result.current.deleteItem.mutateAsync());

  expect(result.current.current).toBeNull();
});
