import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { waitUntil } from './testServer.js';

export const createUrl = () => `https://blog.example/${randomUUID()}`;

export async function saveItem(user, fields = {}) {
  const response = await user
    .post('/items')
    .send({ url: createUrl(), ...fields })
    .expect(201);
  return response.body;
}

export async function getBody(user, path) {
  return (await user.get(path).expect(200)).body;
}

export async function getSaveCount(user) {
  return (await getBody(user, '/usage')).save_count;
}

export async function createFolder(user, name = 'Dinners') {
  return (await user.post('/folders').send({ name }).expect(201)).body;
}

export async function joinFolder(user, folder) {
  return (await user.post('/folders/join').send({ code: folder.invite_code }).expect(200)).body;
}

export async function applyReceipt(user, receipt = 'dev:monthly') {
  return (await user.post('/entitlement').send({ receipt }).expect(200)).body;
}

/** Polls the item until it has `expectedFields`, and returns it. */
export function waitForItem(user, item, expectedFields) {
  return waitUntil(async () => {
    const currentItem = await getBody(user, `/items/${item.id}`);
    expect(currentItem).toMatchObject(expectedFields);
    return currentItem;
  });
}

/** Polls the item until it is ready or failed, and returns it. */
export function waitForResult(user, item) {
  return waitForItem(user, item, { status: expect.stringMatching(/^(ready|failed)$/) });
}
