import { expect, test } from 'vitest';
import { refundUsage } from '../../src/usage/usage.js';
import { applyReceipt, createUrl, getBody, getSaveCount, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const postItem = (user, url = createUrl()) => user.post('/items').send({ url });

async function signInAtLimit() {
  const user = await server.signIn();
  const items = await Promise.all(Array.from({ length: 10 }, () => saveItem(user)));
  return { user, items };
}

async function moveUsageToLastWeek(user) {
  await server.pool.query('UPDATE usage SET week_start = week_start - 7 WHERE user_id = $1', [
    user.id,
  ]);
  await server.pool.query('UPDATE items SET charged_week = charged_week - 7 WHERE owner_id = $1', [
    user.id,
  ]);
}

test('50 concurrent saves by a free user create exactly 10 items', async () => {
  const user = await server.signIn();
  const responses = await Promise.all(Array.from({ length: 50 }, () => postItem(user)));
  expect(responses.filter(({ body }) => body.error?.code === 'save_limit_reached')).toHaveLength(
    40,
  );
  expect((await getBody(user, '/items')).items).toHaveLength(10);
  expect(await getSaveCount(user)).toBe(10);
});

test('a duplicate opens at the limit', async () => {
  const { user, items } = await signInAtLimit();
  expect((await postItem(user, items[0].url)).status).toBe(200);
});

test('deleting an item refunds nothing', async () => {
  const { user, items } = await signInAtLimit();
  await user.delete(`/items/${items[0].id}`).expect(204);
  expect((await postItem(user)).status).toBe(402);
});

test('the count starts again in a new week', async () => {
  const { user } = await signInAtLimit();
  await moveUsageToLastWeek(user);
  await saveItem(user);
  expect(await getSaveCount(user)).toBe(1);
});

test('a pro user is neither limited nor counted', async () => {
  const { user } = await signInAtLimit();
  await applyReceipt(user);
  await saveItem(user);
  expect(await getBody(user, '/usage')).toMatchObject({
    save_count: 10,
    save_limit: null,
    question_limit: null,
  });
});

test('the limit returns when the subscription expires', async () => {
  const { user } = await signInAtLimit();
  await applyReceipt(user);
  await server.pool.query('UPDATE entitlements SET expires_at = now() WHERE user_id = $1', [
    user.id,
  ]);
  expect((await postItem(user)).status).toBe(402);
});

test('a rejected receipt leaves the plan as it was', async () => {
  const user = await server.signIn();
  const entitlement = await applyReceipt(user, 'dev:yearly');
  await user.post('/entitlement').send({ receipt: 'unknown' }).expect(400);
  expect(await getBody(user, '/entitlement')).toEqual(entitlement);
});

test('concurrent refunds of one item credit one save', async () => {
  const { user, items } = await signInAtLimit();
  await Promise.all([1, 2, 3, 4].map(() => refundUsage(server.pool, 'saves', items[0].id)));
  expect(await getSaveCount(user)).toBe(9);
});

test('a refund credits the week that was charged', async () => {
  const { user, items } = await signInAtLimit();
  await moveUsageToLastWeek(user);
  await saveItem(user);
  await refundUsage(server.pool, 'saves', items[0].id);
  const { rows } = await server.pool.query(
    'SELECT saves FROM usage WHERE user_id = $1 ORDER BY week_start',
    [user.id],
  );
  expect(rows).toEqual([{ saves: 9 }, { saves: 1 }]);
});

test("the week resets on Monday 00:00 in the profile's time zone", async () => {
  const user = await server.signIn();
  await user.patch('/me').send({ tz: 'Asia/Tokyo' }).expect(200);
  const resetsAt = new Date((await getBody(user, '/usage')).resets_at);
  expect([resetsAt.getUTCDay(), resetsAt.getUTCHours()]).toEqual([0, 15]);
});
