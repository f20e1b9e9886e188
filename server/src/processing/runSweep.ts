import { deleteExpiredSessions } from '../auth/sessions.js';
import { purgeDeletedMedia } from '../media/purgeDeletedMedia.js';
import { failAbandonedQuestions } from '../questions/abandonedQuestions.js';
import { recoverAbandonedAttempts } from './attempts/failAttempt.js';
import { deleteAbandonedDirectories } from './attempts/workingDirectory.js';
import type { WorkerServices } from './workerServices.js';

/** Cleans up after dead processes. Every worker sweeps, so each task is safe to run twice. */
export async function runSweep(services: WorkerServices): Promise<void> {
  const results = await Promise.allSettled([
    deleteAbandonedDirectories(services.config),
    recoverAbandonedAttempts(services),
    failAbandonedQuestions(services.pool),
    purgeDeletedMedia(services),
    deleteExpiredSessions(services.pool),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') services.logger.error({ err: result.reason }, 'Sweep failed');
  }
}
