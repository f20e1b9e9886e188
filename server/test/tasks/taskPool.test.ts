import { afterAll, expect, test, vi } from 'vitest';
import { TaskPool, TaskTimeoutError } from '../../src/tasks/taskPool.js';

const moduleUrl = new URL('./fixtures/sampleTasks', import.meta.url);
const pool = new TaskPool({ moduleUrl, processCount: 1 });
const doubleValues = () => pool.run('doubleValues', Float32Array.of(1, 2), { timeoutMs: 60_000 });

afterAll(() => pool.close());

test('passes typed arrays to a task and back', async () => {
  expect(await doubleValues()).toEqual(Float32Array.of(2, 4));
});

test('terminates a task at its timeout and runs the next one', async () => {
  await expect(pool.run('blockEventLoop', null, { timeoutMs: 200 })).rejects.toThrow(
    TaskTimeoutError,
  );
  expect(await doubleValues()).toHaveLength(2);
});

test('rejects an aborted task with the abort reason', async () => {
  const controller = new AbortController();
  const result = pool.run('blockEventLoop', null, { timeoutMs: 60_000, signal: controller.signal });
  controller.abort(new Error('item deleted'));
  await expect(result).rejects.toThrow('item deleted');
});

test('replaces a crashed process', async () => {
  await expect(pool.run('crashProcess', null, { timeoutMs: 60_000 })).rejects.toThrow('SIGKILL');
  expect(await doubleValues()).toHaveLength(2);
});

test('closes after a signal has ended an idle process', async () => {
  const idlePool = new TaskPool({ moduleUrl, processCount: 1 });
  const processId = await idlePool.run('getProcessId', null, { timeoutMs: 60_000 });
  process.kill(processId, 'SIGINT');
  await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow(), 60_000);
  await expect(idlePool.close()).resolves.toBeUndefined();
});
