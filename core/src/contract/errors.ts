import { z } from 'zod';

/** Each refusal's code and status. The app words a refusal from its code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  wrong_code: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  resend_all: 409,
  account_deleted: 410,
  too_large: 413,
  ai_failed: 422,
  update_required: 426,
  rate_limited: 429,
  ai_quota: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The limits that a traveller can meet, which the app words each in its own way. */
export const NAMED_LIMITS = [
  'posts',
  'replies',
  'reports',
  'codes',
  'invitations',
  'members',
] as const;
export type NamedLimit = (typeof NAMED_LIMITS)[number];

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  // A limit that only a newer server knows must not make the refusal unreadable.
  limit: z.enum(NAMED_LIMITS).optional().catch(undefined).describe('Which one was met, if any'),
});
