import { beforeAll, describe, expect, it } from 'vitest';
import { failAbandonedQuestions } from '../../src/questions/abandonedQuestions.js';
import { createQuestion } from '../../src/questions/questionLifecycle.js';
import { askQuestion, createItemFactory, PASTA, RUNNING, SQUATS } from '../search/support.js';
import { createFolder, getBody, joinFolder } from '../support/actions.js';
import { startTestServer, waitUntil } from '../support/testServer.js';

const server = await startTestServer();
const addItem = createItemFactory(server);

const listQuestions = async (user) => (await getBody(user, '/questions')).questions;
const getQuestionCount = async (user) => (await getBody(user, '/usage')).question_count;

describe('POST /questions', () => {
  it('streams token events and then one sources event', async () => {
    const { events } = await askQuestion(await server.signIn(), 'sushi');
    expect(events.map(({ event }) => event).join(' ')).toMatch(/^(token ){2,}sources$/);
  });

  it('tells proxies not to buffer the stream', async () => {
    const { headers } = await askQuestion(await server.signIn(), 'sushi');
    expect(headers).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'x-accel-buffering': 'no',
    });
  });

  it('counts a question that finds nothing', async () => {
    const user = await server.signIn();
    await askQuestion(user, 'sushi');
    expect(await getQuestionCount(user)).toBe(1);
  });

  it('stores the question without NUL characters', async () => {
    const user = await server.signIn();
    await askQuestion(user, 'lemon\u0000 pasta');
    expect(await listQuestions(user)).toMatchObject([{ text: 'lemon pasta' }]);
  });

  it('finishes the answer after the client disconnects', async () => {
    const user = await server.signIn();
    await addItem(user, PASTA);
    const response = await fetch(`${server.origin}/questions`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.session.access_token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ text: 'what was the lemon pasta' }),
    });
    await response.body.cancel();
    await waitUntil(async () =>
      expect(await listQuestions(user)).toMatchObject([{ status: 'answered' }]),
    );
  });
});

describe('the 21st question of a week', () => {
  let user;
  let response;
  beforeAll(async () => {
    user = await server.signIn();
    for (let count = 0; count < 20; count++) await askQuestion(user, '?');
    response = await user.post('/questions').send({ text: '?' });
  });

  it('is refused', () => {
    expect(response).toMatchObject({
      status: 402,
      body: { error: { code: 'question_limit_reached' } },
    });
  });

  it('is not stored', async () => {
    expect(await listQuestions(user)).toHaveLength(20);
  });
});

describe('a question whose answer cannot be stored', () => {
  let user;
  let events;
  beforeAll(async () => {
    user = await server.signIn();
    const item = await addItem(user, PASTA);
    await server.pool.query(`ALTER TABLE answer_passages ADD CHECK (item_id <> '${item.id}')`);
    ({ events } = await askQuestion(user, 'what was the lemon pasta'));
  });

  it('streams only an error event', () => {
    expect(events).toMatchObject([{ event: 'error', data: { error: { code: 'internal_error' } } }]);
  });

  it('is marked as failed', async () => {
    expect(await listQuestions(user)).toMatchObject([{ status: 'failed', answer: null }]);
  });

  it('is refunded', async () => {
    expect(await getQuestionCount(user)).toBe(0);
  });
});

describe('failAbandonedQuestions', () => {
  async function createPendingQuestion(user, ageMinutes) {
    const questionId = await createQuestion(server.pool, user.id, 'sushi');
    await server.pool.query(
      'UPDATE questions SET created_at = now() - make_interval(mins => $2) WHERE id = $1',
      [questionId, ageMinutes],
    );
  }

  it.each([
    [5, 'failed'],
    [0, 'pending'],
  ])('leaves a question that is %i minutes old as %s', async (ageMinutes, status) => {
    const user = await server.signIn();
    await createPendingQuestion(user, ageMinutes);
    await failAbandonedQuestions(server.pool);
    expect(await listQuestions(user)).toMatchObject([{ status }]);
  });

  it('refunds a question once when two sweeps run together', async () => {
    const user = await server.signIn();
    await createPendingQuestion(user, 5);
    await createPendingQuestion(user, 0);
    await Promise.all([failAbandonedQuestions(server.pool), failAbandonedQuestions(server.pool)]);
    expect(await getQuestionCount(user)).toBe(1);
  });
});

describe('GET /questions', () => {
  it('returns the streamed answer with its sources', async () => {
    const user = await server.signIn();
    const item = await addItem(user, PASTA);
    const { answer } = await askQuestion(user, 'what was the lemon pasta');
    expect(await getBody(user, '/questions')).toMatchObject({
      questions: [{ answer, sources: [{ id: item.id }], has_removed_sources: false }],
      ready_item_count: 1,
    });
  });

  it('pages from the newest question to the oldest', async () => {
    const user = await server.signIn();
    for (const text of ['1', '2', '3']) await askQuestion(user, text);
    const firstPage = await getBody(user, '/questions?limit=2');
    const secondPage = await getBody(user, `/questions?limit=2&cursor=${firstPage.next_cursor}`);
    expect(firstPage.questions).toMatchObject([{ text: '3' }, { text: '2' }]);
    expect(secondPage).toMatchObject({ questions: [{ text: '1' }], next_cursor: null });
  });

  it("drops a deleted source's text and renumbers the other citations", async () => {
    const user = await server.signIn();
    const items = [await addItem(user, SQUATS), await addItem(user, RUNNING)];
    const { sourceIds } = await askQuestion(user, 'which workouts did I save');
    await user.delete(`/items/${sourceIds[0]}`).expect(204);

    const remainingItem = items.find(({ id }) => id === sourceIds[1]);
    expect(await listQuestions(user)).toMatchObject([
      {
        answer: `Here's what I found in your saves:\n- ${remainingItem.title} [1]`,
        source_item_ids: [remainingItem.id],
        has_removed_sources: true,
      },
    ]);
  });

  it('hides a shared source from the history and the export of a member who left', async () => {
    const [owner, member] = [await server.signIn(), await server.signIn()];
    const folder = await createFolder(owner);
    await joinFolder(member, folder);
    const item = await addItem(owner, PASTA, { folder_id: folder.id });
    expect((await askQuestion(member, 'what was the lemon pasta')).sourceIds).toEqual([item.id]);
    await member.post(`/folders/${folder.id}/leave`).expect(204);

    const questions = [
      { answer: null, sources: [], source_item_ids: [], has_removed_sources: true },
    ];
    expect(await getBody(member, '/questions')).toMatchObject({ questions, ready_item_count: 0 });
    expect(await getBody(member, '/me/export')).toMatchObject({ questions });
  });
});
