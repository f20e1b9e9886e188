import { mkdtemp, readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { WorkerConfig } from '../../config.js';

const DIRECTORY_PREFIX = 'tuckaway-attempt-';

export function createWorkingDirectory(config: WorkerConfig): Promise<string> {
  return mkdtemp(join(config.TEMPORARY_DIRECTORY, DIRECTORY_PREFIX));
}

/** Marks the directory as in use for another heartbeat timeout. */
export function touchWorkingDirectory(path: string): Promise<void> {
  const now = new Date();
  return utimes(path, now, now);
}

export function deleteWorkingDirectory(path: string): Promise<void> {
  // A terminated child process may still be writing; the retries outlast it.
  return rm(path, { recursive: true, force: true, maxRetries: 5 });
}

/** Deletes the working directories that a killed worker left on this machine. */
export async function deleteAbandonedDirectories(config: WorkerConfig): Promise<void> {
  const cutoffMs = Date.now() - config.HEARTBEAT_TIMEOUT_SECONDS * 1000;
  const names = await readdir(config.TEMPORARY_DIRECTORY);
  for (const name of names.filter((name) => name.startsWith(DIRECTORY_PREFIX))) {
    const path = join(config.TEMPORARY_DIRECTORY, name);
    // The directory's attempt may have ended since the listing.
    const stats = await stat(path).catch(() => undefined);
    if (stats && stats.mtimeMs < cutoffMs) await deleteWorkingDirectory(path);
  }
}
