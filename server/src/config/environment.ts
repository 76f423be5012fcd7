import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

export const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

const DEVELOPMENT_DEFAULTS = { DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/evenday' };

const databaseUrlSchema = z
  .string({ error: 'required when NODE_ENV is production' })
  .refine(isDatabaseUrl, 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE');

const originListSchema = z
  .string()
  .transform(splitCommaSeparatedList)
  .pipe(z.array(z.string().refine(isOrigin, 'expected an origin such as https://app.example.com, without a path')));

const environmentSchema = z.object({
  NODE_ENV: z.enum(['development', 'test', 'production']).default('development'),
  DATABASE_URL: databaseUrlSchema,
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  CORS_ORIGINS: originListSchema.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SOCKET_TIMEOUT_SECONDS: z.coerce.number().int().min(1).default(20),
  RATE_LIMIT_REQUEST_COUNT: z.coerce.number().int().min(1).default(30),
  RATE_LIMIT_WINDOW_SECONDS: z.coerce.number().int().min(1).default(60),
  INFERENCE_WORKER_COUNT: z.coerce.number().int().min(1).default(2),
  INFERENCE_QUEUE_SIZE: z.coerce.number().int().min(1).default(20),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Validates variables and applies defaults. The error names each invalid variable but never its value. */
export function parseEnvironment(variables: Record<string, unknown>): Environment {
  const defaults = variables.NODE_ENV === 'production' ? {} : DEVELOPMENT_DEFAULTS;
  const result = environmentSchema.safeParse({ ...defaults, ...variables });
  if (!result.success) {
    const messages = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}

/** Reads process.env and ENV_FILE_PATH for commands that run without ConfigModule. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return parseEnvironment(process.env);
}

function isDatabaseUrl(value: string): boolean {
  const url = URL.parse(value);
  return url !== null && ['postgres:', 'postgresql:'].includes(url.protocol) && url.pathname.length > 1;
}

function isOrigin(value: string): boolean {
  return URL.parse(value)?.origin === value;
}

function splitCommaSeparatedList(value: string): string[] {
  return value
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}
