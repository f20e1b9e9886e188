import { extname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';

/** `.ts` under tsx and `.js` in the compiled build. */
const MODULE_EXTENSION = extname(import.meta.url);
const ENTRY_PATH = fileURLToPath(new URL(`./taskProcess${MODULE_EXTENSION}`, import.meta.url));
const CLOSE_TIMEOUT_MS = 1_500;
/** A worker keeps six task processes, and V8's default young generation takes 48 MB in each. */
const NODE_ARGUMENTS = ['--max-semi-space-size=4'];
/** A task runs on one thread, so glibc's arena per thread would only retain freed memory. */
const BASE_ENVIRONMENT = { MALLOC_ARENA_MAX: '1' };

type TaskMap<Tasks> = Record<keyof Tasks, (input: never) => unknown>;

interface TaskPoolOptions {
  /** A module that calls `workerpool.worker(tasks)`, without its file extension. */
  moduleUrl: URL;
  processCount: number;
  /** Added to the environment of each process. */
  environment?: Record<string, string>;
}

interface RunOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

export class TaskTimeoutError extends Error {
  override readonly name = 'TaskTimeoutError';
}

/**
 * Runs CPU-bound tasks in reused child processes. A process is terminated when its task times out
 * or is aborted, and a crash in native code rejects only that task. Inputs and results cross by
 * structured clone; a thrown error keeps its message but not its class.
 */
export class TaskPool<Tasks extends TaskMap<Tasks>> {
  private readonly pool: workerpool.Pool;

  constructor({ moduleUrl, processCount, environment }: TaskPoolOptions) {
    this.pool = workerpool.pool(ENTRY_PATH, {
      workerType: 'process',
      minWorkers: processCount,
      maxWorkers: processCount,
      forkArgs: [moduleUrl.href + MODULE_EXTENSION],
      forkOpts: {
        execArgv: [...NODE_ARGUMENTS, ...process.execArgv],
        serialization: 'advanced',
        env: { ...BASE_ENVIRONMENT, ...process.env, ...environment },
      },
    });
  }

  async run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    { timeoutMs, signal }: RunOptions,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    signal?.throwIfAborted();
    const task = this.pool.exec(name, [input]).timeout(timeoutMs);
    const cancelTask = () => void task.cancel();
    signal?.addEventListener('abort', cancelTask);
    try {
      return (await task) as Awaited<ReturnType<Tasks[Name]>>;
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof workerpool.Promise.TimeoutError) {
        throw new TaskTimeoutError(`Task ${name} exceeded timeoutMs ${timeoutMs}`);
      }
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancelTask);
    }
  }

  async close(): Promise<void> {
    // workerpool waits for the exit of each process, also of one that a signal has already ended.
    await Promise.race([this.pool.terminate(true), sleep(CLOSE_TIMEOUT_MS, null, { ref: false })]);
  }
}
