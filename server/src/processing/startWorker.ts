import { setTimeout as sleep } from 'node:timers/promises';
import type { WorkerConfig } from '../config.js';
import type { Logger } from '../logger.js';
import { openResources } from '../openResources.js';
import type { Service } from '../runProcess.js';
import { claimAttempt } from './attempts/attempt.js';
import { runAttempt } from './attempts/runAttempt.js';
import type { FetchPolicy } from './download/fetchPolicy.js';
import { JobConsumer } from './jobConsumer.js';
import type { QueueName } from './jobQueue.js';
import { closeReaders, createReaders } from './readers.js';
import { runSweep } from './runSweep.js';
import type { WorkerServices } from './workerServices.js';

const POLL_INTERVAL_MS = 150;
const ERROR_DELAY_MS = 2_000;
const SWEEPS_PER_HEARTBEAT_TIMEOUT = 3;

export async function startWorker(
  config: WorkerConfig,
  fetchPolicy: FetchPolicy,
  logger: Logger,
): Promise<Service> {
  const resources = await openResources(config, fetchPolicy, logger);
  const jobConsumer = await JobConsumer.start(resources.pool, logger);
  const readers = createReaders(config, fetchPolicy, resources);
  const services = { ...resources, ...readers, config, jobConsumer };
  const stopController = new AbortController();
  const loops = [
    consumeQueue(services, 'pages', config.PAGE_CONCURRENCY, stopController.signal),
    consumeQueue(services, 'media', config.MEDIA_CONCURRENCY, stopController.signal),
    sweepPeriodically(services, stopController.signal),
  ];
  logger.info(`Worker is running with the speech engine ${config.SPEECH_ENGINE}`);

  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
      await Promise.all([closeReaders(readers), jobConsumer.stop()]);
      await resources.close();
    },
  };
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
async function pause(durationMs: number, signal: AbortSignal): Promise<void> {
  await sleep(durationMs, undefined, { signal }).catch(() => undefined);
}

async function consumeQueue(
  services: WorkerServices,
  queueName: QueueName,
  concurrency: number,
  signal: AbortSignal,
): Promise<void> {
  const runningAttempts = new Set<Promise<void>>();
  while (concurrency > 0 && !signal.aborted) {
    try {
      const attempt = await claimAttempt(services, queueName);
      if (attempt) {
        const run = runAttempt(services, attempt, signal).finally(() =>
          runningAttempts.delete(run),
        );
        runningAttempts.add(run);
        if (runningAttempts.size >= concurrency) await Promise.race(runningAttempts);
      } else {
        await pause(POLL_INTERVAL_MS, signal);
      }
    } catch (error) {
      services.logger.error({ err: error, queueName }, 'No job could be taken');
      await pause(ERROR_DELAY_MS, signal);
    }
  }
  await Promise.all(runningAttempts);
}

async function sweepPeriodically(services: WorkerServices, signal: AbortSignal): Promise<void> {
  const timeoutMs = services.config.HEARTBEAT_TIMEOUT_SECONDS * 1000;
  while (!signal.aborted) {
    await runSweep(services);
    await pause(timeoutMs / SWEEPS_PER_HEARTBEAT_TIMEOUT, signal);
  }
}
