import { expect, test } from 'vitest';
import { toLimitError } from '../../src/processing/pages/parserErrors.js';
import { TaskTimeoutError } from '../../src/tasks/taskPool.js';

test('a small document that times out is retried', () => {
  expect(toLimitError(new TaskTimeoutError(), 50_000)).toMatchObject({
    code: 'timeout',
    isRetryable: true,
  });
});

test('a large document that times out fails without retries', () => {
  expect(toLimitError(new TaskTimeoutError(), 5_000_000)).toMatchObject({
    code: 'too_large',
    isRetryable: false,
  });
});

test('another error is not a limit error', () => {
  expect(toLimitError(new TypeError(), 5_000_000)).toBeUndefined();
});
