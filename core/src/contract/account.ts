import { z } from 'zod';
import { text } from '../records/index.ts';

export const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'badEmail')
  .check(z.email('badEmail'));

export const CODE_DIGITS = 6;
/** Of the code that a mailbox gets once too many short ones were asked for it. */
export const LONG_CODE_DIGITS = 16;
export const signInCodeSchema = z
  .string()
  .regex(new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${LONG_CODE_DIGITS}})$`), 'badCode');

export const userSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  email: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

/** False while an account has the name that the server gave it, such as "Viajante 4821". */
export function isChosenName(displayName: string): boolean {
  return !/^(?:Viajante|Traveller) \d{4}$/.test(displayName);
}

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  inTrial: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
};

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema.optional(),
  askerId: z
    .uuid()
    .optional()
    .describe('Random, and the same in both calls. Nobody without it can then try the code.'),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({ user: userSchema, entitlement: entitlementSchema });
export type Account = z.infer<typeof accountSchema>;

export const accountChangeSchema = z.object({ displayName: text(1, 40) });
export type AccountChange = z.infer<typeof accountChangeSchema>;
