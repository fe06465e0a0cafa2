import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error';

const KEY_HELP = 'must be 32 characters or more. Generate one with `openssl rand -base64 48`';
const DATABASE_URL_HELP =
  'must be a PostgreSQL address such as postgres://USER:PASSWORD@localhost:5432/safety';

const databaseUrlSchema = z
  .url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_HELP })
  .transform(addDefaultUser);

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SESSION_KEY: z.string(KEY_HELP).min(32, KEY_HELP),
  SECRETS_KEY: z.string().min(32, KEY_HELP).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8080),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://safety.example.org' })
    .optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a number').int().min(1).default(30_000),
  METRICS_TOKEN: z.string().min(16, 'must be 16 characters or more').optional(),
  PMTILES: z.string().optional(),
  PUSH_SENDER: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address such as smtps://USER:PASSWORD@mail.example.org' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  HEARTBEAT_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  ALLOWED_PRIVATE_RANGES: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** pg falls back to $USER, which a service manager may not set. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

/** Loads `.env` from the working directory. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new StartupError(`${faults.join('; ')}. Set it in the environment or in .env.`);
}
