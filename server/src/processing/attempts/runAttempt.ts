import { TaskTimeoutError } from '../../tasks/taskPool.js';
import { requeueItem } from '../jobQueue.js';
import { ProcessingError } from '../processingError.js';
import type { WorkerServices } from '../workerServices.js';
import { renewHeartbeat, writeIfCurrent, type Attempt } from './attempt.js';
import { failAttempt, getRetryDelaySeconds } from './failAttempt.js';
import { processItem } from './processItem.js';
import {
  createWorkingDirectory,
  deleteWorkingDirectory,
  touchWorkingDirectory,
} from './workingDirectory.js';

const HEARTBEATS_PER_TIMEOUT = 6;

/** Runs one attempt and records its outcome. It never rejects. */
export async function runAttempt(
  services: WorkerServices,
  attempt: Attempt,
  stopSignal: AbortSignal,
): Promise<void> {
  const { item, queueName } = attempt;
  const logger = services.logger.child({ itemId: item.id, attemptNumber: item.attempt_number });
  const startTime = performance.now();
  try {
    await processWithHeartbeat({ ...services, logger }, attempt, stopSignal);
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ queueName, durationMs }, 'Attempt finished');
  } catch (cause) {
    logger.warn({ err: cause }, 'Attempt failed');
    const error = toProcessingError(cause);
    const retryDelaySeconds = getRetryDelaySeconds(services.config, item, error);
    await writeIfCurrent(services, item, (db) =>
      // An attempt that a shutdown interrupted does not count as a failure.
      stopSignal.aborted
        ? requeueItem(db, item.id, queueName)
        : failAttempt(db, item, error, retryDelaySeconds),
    ).catch((writeError: unknown) => {
      logger.error({ err: writeError }, 'Failure was not recorded; a sweep will requeue the item');
    });
  }
}

async function processWithHeartbeat(
  services: WorkerServices,
  attempt: Attempt,
  stopSignal: AbortSignal,
): Promise<void> {
  const { config, pool, logger } = services;
  const workingDirectory = await createWorkingDirectory(config);
  const obsoleteController = new AbortController();
  const signal = AbortSignal.any([stopSignal, obsoleteController.signal]);

  async function sendHeartbeat(): Promise<void> {
    await touchWorkingDirectory(workingDirectory);
    if (await renewHeartbeat(pool, attempt.item)) return;
    obsoleteController.abort(new Error('The item was deleted or requeued'));
  }
  const timer = setInterval(
    () => void sendHeartbeat().catch((err: unknown) => logger.warn({ err }, 'Heartbeat failed')),
    (config.HEARTBEAT_TIMEOUT_SECONDS * 1000) / HEARTBEATS_PER_TIMEOUT,
  );

  try {
    await processItem(services, attempt, { workingDirectory, signal });
  } finally {
    clearInterval(timer);
    await deleteWorkingDirectory(workingDirectory);
  }
}

function toProcessingError(error: unknown): ProcessingError {
  if (error instanceof ProcessingError) return error;
  const code = error instanceof TaskTimeoutError ? 'timeout' : 'internal_error';
  return new ProcessingError(code, String(error), { cause: error });
}
