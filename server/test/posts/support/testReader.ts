import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createHttpClient } from '../../../src/processing/download/httpClient.js';
import { createPostReader } from '../../../src/processing/posts/postReader.js';
import { createMockHostPolicy } from '../../download/support.js';

export function createTestReader({ ytDlpPath, allowedOrigins, pageReader }) {
  const fetchPolicy = createMockHostPolicy(allowedOrigins);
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
