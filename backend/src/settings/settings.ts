import { z } from 'zod';
import { limit, listOf, origin, proxy, serverUrl, size } from './setting-types.ts';

/** As AI_MODEL, it stands for whichever model the server has. */
export const ANY_MODEL = 'default';

export const DEFAULT_DELETIONS_FILE = 'deletions.jsonl';

export const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3001),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/$/, '')),
  DATABASE_URL: serverUrl(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  DELETIONS_FILE: z.string().default(DEFAULT_DELETIONS_FILE),
  SMTP_URL: serverUrl(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  CORS_ORIGINS: listOf(origin).default([]),
  TRUST_PROXY: listOf(proxy).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),

  MAX_BODY_KB: size.default(256),
  MAX_BULK_BODY_KB: size.default(4096),
  MAX_RECORDS_PER_ACCOUNT: size.default(200_000),
  REQUESTS_PER_ACCOUNT_PER_MINUTE: limit.default(6000),
  // A mobile carrier puts thousands of phones behind one address.
  REQUESTS_PER_ADDRESS_PER_MINUTE: limit.default(12_000),
  SIGN_INS_PER_ADDRESS_PER_HOUR: limit.default(300),
  POSTS_PER_EMAIL_PER_DAY: limit.default(100),
  CODES_PER_EMAIL_PER_HOUR: limit.default(5),
  CODES_PER_EMAIL_PER_DAY: limit.default(20),

  MAP_DATA_DIR: z.string(),
  MAP_TILES: z.string().optional(),
  MAP_TERRAIN: z.string().optional(),
  VALHALLA_URL: z.url({ protocol: /^https?$/ }).optional(),

  FX_URL: z.url({ protocol: /^https?$/ }).optional(),

  AI_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().default(ANY_MODEL),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: size.max(280).default(120),
});

export type Settings = z.infer<typeof environmentSchema>;

/** The injection token of the settings. */
export const SETTINGS = Symbol('settings');

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Validates the environment once, naming every bad setting. A blank one counts as unset. */
export function parseSettings<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(given), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!parsed.success) {
    throw new SettingsError(
      parsed.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
    );
  }
  return parsed.data;
}

export function readSettings(environment: Environment): Settings {
  return parseSettings(environmentSchema, environment);
}

/** For a command, which should not ask for settings that it has no use for. */
export function readSomeSettings<Name extends keyof Settings>(
  environment: Environment,
  ...names: Name[]
): Pick<Settings, Name> {
  const shape = Object.fromEntries(names.map(name => [name, environmentSchema.shape[name]]));
  return parseSettings<unknown>(z.object(shape), environment) as Pick<Settings, Name>;
}
