import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 100;

const MONITOR_SOURCE = `
  const { workerData: maxBytes } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes) process.kill(process.pid, 'SIGKILL');
  }, ${POLL_INTERVAL_MS});
`;

/**
 * Kills this process when its resident memory exceeds `maxBytes`. V8's heap limit does not cover
 * the buffers into which a PDF's streams inflate. A thread polls, because parsing blocks timers.
 */
export function enforceMemoryLimit(maxBytes: number): void {
  new Worker(MONITOR_SOURCE, { eval: true, execArgv: [], workerData: maxBytes }).unref();
}
