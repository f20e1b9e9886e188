import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // pg attaches the client, with its connection settings, and row values to its errors.
  return pino(
    { level, redact: { paths: ['err.client', 'err.detail'], remove: true } },
    destination,
  );
}
