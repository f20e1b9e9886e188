import { StartupError } from './config.js';
import { describeConnectionError, isDatabaseUnavailable } from './db/databaseErrors.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface Service {
  stop(): Promise<void>;
}

function describeStartupFailure(error: unknown): string | undefined {
  if (error instanceof StartupError) return error.message;
  if (!isDatabaseUnavailable(error)) return undefined;
  return `Cannot connect to PostgreSQL at DATABASE_URL. ${describeConnectionError(error)}`;
}

/** Starts an entry point's service, and stops it on SIGINT or SIGTERM. A one-off task has none. */
export async function runProcess(start: () => Promise<Service | undefined>): Promise<void> {
  const service = await start().catch((error: unknown) => {
    const message = describeStartupFailure(error);
    if (!message) throw error;
    process.stderr.write(`${message}\n`);
    process.exit(1);
  });
  if (!service) return;

  // The listeners stay, because npm and a terminal may each deliver the same signal.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await service.stop();
  process.exit(0);
}
