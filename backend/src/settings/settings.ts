import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3001),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/$/, '')),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  CORS_ORIGINS: z
    .string()
    .transform(list => list.split(',').map(origin => origin.trim()))
    .default([]),

  MAP_DATA_DIR: z.string(),
  MAP_TILES: z.string().optional(),
  VALHALLA_URL: z.url({ protocol: /^https?$/ }).optional(),

  FX_URL: z.url({ protocol: /^https?$/ }).optional(),

  AI_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type Settings = z.infer<typeof environmentSchema>;

/** The injection token of the settings. */
export const SETTINGS = Symbol('settings');

export class SettingsError extends Error {}

/** Validates the environment once, naming every bad setting. A blank one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!parsed.success) {
    throw new SettingsError(
      parsed.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  }
  return parsed.data;
}
