import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createFetchPolicy } from '../../../src/processing/download/fetchPolicy.js';
import { createHttpClient } from '../../../src/processing/download/httpClient.js';
import { createPostReader } from '../../../src/processing/posts/postReader.js';

/** Resolves every host to loopback, where it allows only `allowedOrigins`. */
export function createLoopbackPolicy(allowedOrigins = []) {
  return createFetchPolicy({
    allowedOrigins,
    lookup: async () => [{ address: '127.0.0.1', family: 4 }],
  });
}

export function createTestReader({ ytDlpPath, allowedOrigins, pageReader }) {
  const fetchPolicy = createLoopbackPolicy(allowedOrigins);
  const httpClient = createHttpClient(fetchPolicy);
  return createPostReader({ ytDlpPath, fetchPolicy, httpClient, pageReader });
}

/** Returns an attempt context whose directory is deleted when the current test ends. */
export function createContext(signal = new AbortController().signal) {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'post-test-'));
  onTestFinished(() => rmSync(workingDirectory, { recursive: true }));
  return { workingDirectory, signal };
}

export function readText(path) {
  return readFileSync(path, 'utf8');
}
