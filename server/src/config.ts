import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { z } from 'zod';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

const countSchema = z.coerce.number().int().min(0);
export const portSchema = countSchema.max(65_535);
export const listSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean),
);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const storageConfigSchema = databaseConfigSchema.extend({ MEDIA_DIRECTORY: z.string() });

export const apiConfigSchema = storageConfigSchema.extend({
  PORT: portSchema.default(3000),
  PUBLIC_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/$/, ''))
    .optional(),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  RATE_LIMIT_TOTAL: countSchema.default(600),
  RATE_LIMIT_SAVES: countSchema.default(120),
  RATE_LIMIT_RETRIES: countSchema.default(10),
  RATE_LIMIT_FAILED_INVITES: countSchema.default(10),
  RATE_LIMIT_SIGN_INS: countSchema.default(60),
});
export type ApiConfig = z.infer<typeof apiConfigSchema>;

export const productionApiConfigSchema = apiConfigSchema
  .required({ PUBLIC_BASE_URL: true })
  .extend({
    GOOGLE_CLIENT_IDS: listSchema.pipe(z.array(z.string()).min(1)),
  });

export const workerConfigSchema = storageConfigSchema
  .extend({
    TEMPORARY_DIRECTORY: z.string().default(tmpdir()),
    PAGE_CONCURRENCY: countSchema.default(16),
    MEDIA_CONCURRENCY: countSchema.default(1),
    RETRY_DELAYS_SECONDS: listSchema
      .pipe(z.array(z.coerce.number<string>().min(0)))
      .default([30, 120, 600]),
    HEARTBEAT_TIMEOUT_SECONDS: z.coerce.number().min(1).default(30),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    FFPROBE_PATH: z.string().default('ffprobe'),
    YT_DLP_PATH: z.string().default('yt-dlp'),
    SPEECH_ENGINE: z.enum(['whisper', 'pocketsphinx']).default('whisper'),
    WHISPER_MODEL_DIRECTORY: z.string().default(''),
    POCKETSPHINX_MODEL_DIRECTORY: z.string().default('/usr/share/pocketsphinx/model/en-us'),
  })
  .refine((config) => config.SPEECH_ENGINE !== 'whisper' || config.WHISPER_MODEL_DIRECTORY, {
    path: ['WHISPER_MODEL_DIRECTORY'],
    error: 'Required unless SPEECH_ENGINE is pocketsphinx',
  });
export type WorkerConfig = z.infer<typeof workerConfigSchema>;

/** A problem that the operator must fix. It is reported without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Returns the non-empty variables of the environment, over those of `server/.env`. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const config = schema.safeParse(environment);
  if (config.success) return config.data;
  throw new StartupError(`Invalid configuration:\n${z.prettifyError(config.error)}`);
}
