import { z } from 'zod';
import { idSchema } from '../records/index.ts';
import { emailSchema } from './account.ts';

/** The owner and those who are still invited count too. */
export const MAX_MEMBERS = 12;
export const INVITATION_DAYS = 30;

export type Role = 'owner' | 'companion';

/** All that the members of a trip learn of each other. */
export const memberSchema = z.object({ userId: idSchema, displayName: z.string() });
export type Member = z.infer<typeof memberSchema> & { role: Role };

/** Somebody else's address is often pasted: from a contact, a link or the end of a sentence. */
function addressIn(pasted: string): string {
  return pasted
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/[.,;]$/, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '');
}

export const newInvitationSchema = z.object({
  email: z.string().max(500, 'badEmail').overwrite(addressIn).pipe(emailSchema),
});
export type NewInvitation = z.infer<typeof newInvitationSchema>;

/** As the owner sees it. */
export const sentInvitationSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  email: z.string(),
  expiresAt: z.iso.datetime(),
  accepted: z.boolean(),
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

/** All that the invited person sees of a trip before accepting. */
export const invitationSchema = z.object({
  id: idSchema,
  tripName: z.string(),
  invitedBy: z.string().describe("The owner's display name"),
  expiresAt: z.iso.datetime(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const acceptanceSchema = z.object({ tripId: idSchema.describe('The next sync brings it') });
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const removalSchema = z.object({
  copyId: idSchema.nullable().describe('If you left: that of the marker that the next sync brings'),
});
export type Removal = z.infer<typeof removalSchema>;
