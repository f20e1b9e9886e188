import { fileURLToPath } from 'node:url';
import { execaNode } from 'execa';
import { afterAll, expect, test, vi } from 'vitest';
import { TaskPool, TaskTimeoutError } from '../../src/tasks/taskPool.js';

const moduleUrl = new URL('./fixtures/sampleTasks', import.meta.url);
const pool = new TaskPool({ moduleUrl, processCount: 1 });
const doubleValues = () => pool.run('doubleValues', Float32Array.of(1, 2), { timeoutMs: 60_000 });
const exceedTimeout = () => pool.run('blockEventLoop', null, { timeoutMs: 200 });
const crashProcess = () => pool.run('crashProcess', null, { timeoutMs: 60_000 });

afterAll(() => pool.close());

test('passes typed arrays to a task and back', async () => {
  expect(await doubleValues()).toEqual(Float32Array.of(2, 4));
});

test('rejects a task at its timeout', async () => {
  await expect(exceedTimeout()).rejects.toThrow(TaskTimeoutError);
});

test('runs the next task after a timeout', async () => {
  await Promise.allSettled([exceedTimeout()]);
  expect(await doubleValues()).toHaveLength(2);
});

test('rejects an aborted task with the abort reason', async () => {
  const controller = new AbortController();
  const result = pool.run('blockEventLoop', null, { timeoutMs: 60_000, signal: controller.signal });
  controller.abort(new Error('item deleted'));
  await expect(result).rejects.toThrow('item deleted');
});

test('rejects a task whose process crashes', async () => {
  await expect(crashProcess()).rejects.toThrow('SIGKILL');
});

test('replaces a crashed process', async () => {
  await Promise.allSettled([crashProcess()]);
  expect(await doubleValues()).toHaveLength(2);
});

test('closes after a signal has ended an idle process', async () => {
  const idlePool = new TaskPool({ moduleUrl, processCount: 1 });
  const processId = await idlePool.run('getProcessId', null, { timeoutMs: 60_000 });
  process.kill(processId, 'SIGINT');
  await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow(), 60_000);
  await expect(idlePool.close()).resolves.toBeUndefined();
});

test('exits without an error message when its parent is killed during a task', async () => {
  const scriptPath = fileURLToPath(new URL('./fixtures/killedParent.ts', import.meta.url));
  // The task's process inherits stderr, so the result is complete only after it has exited.
  const result = await execaNode(scriptPath, { ipc: false, reject: false });
  expect(result).toMatchObject({ signal: 'SIGKILL', stderr: '' });
});
