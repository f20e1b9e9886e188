import { TaskPool } from '../tasks/taskPool.js';
import type { EmbeddingTasks } from './embeddingTasks.js';

/** Includes loading the model, which the first task of a process waits for. */
const EMBEDDING_TIMEOUT_MS = 30_000;

export interface TextEmbedder {
  /** Returns a unit vector for the opening words of `text`, which may be empty. */
  embedText(text: string): Promise<Float32Array>;
  close(): Promise<void>;
}

/** Runs the Universal Sentence Encoder in a child process, since inference blocks its thread. */
export function createTextEmbedder(): TextEmbedder {
  const pool = new TaskPool<EmbeddingTasks>({
    moduleUrl: new URL('./embeddingTasks', import.meta.url),
    processCount: 1,
  });
  return {
    // No abort signal: aborting terminates the process, which costs more than finishing the task.
    embedText: (text) => pool.run('embedText', text, { timeoutMs: EMBEDDING_TIMEOUT_MS }),
    close: () => pool.close(),
  };
}
