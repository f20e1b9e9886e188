import { fileURLToPath } from 'node:url';
import { readEnvironment } from '../src/config.js';

/** Returns the environment over defaults that need no set-up beyond a local PostgreSQL server. */
export function readDevEnvironment(): NodeJS.ProcessEnv & { DATABASE_URL: string } {
  const environment = readEnvironment();
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/tuckaway',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../media', import.meta.url)),
    SPEECH_ENGINE: environment.WHISPER_MODEL_DIRECTORY ? 'whisper' : 'pocketsphinx',
    RATE_LIMIT_TOTAL: '0',
    RATE_LIMIT_SAVES: '0',
    RATE_LIMIT_RETRIES: '0',
    RATE_LIMIT_FAILED_INVITES: '0',
    RATE_LIMIT_SIGN_INS: '0',
    ...environment,
  };
}
