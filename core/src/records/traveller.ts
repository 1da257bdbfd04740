import { z } from 'zod';
import { idSchema, text, type Saved } from './values.ts';

export const travellerBodySchema = z.object({
  tripId: idSchema,
  name: text(1, 40),
  userId: idSchema.nullable().default(null),
  /** Nobody typed the name, so the account's own shows for as long as it is a member. */
  followsAccount: z.boolean().default(false),
  /** Another record of the same person. */
  sameAs: idSchema.nullable().default(null),
  /**
   * Shares no new expense. Null follows the account's membership. A traveller is never deleted,
   * since a phone with no signal may be naming them in an expense.
   */
  left: z.boolean().nullable().default(null),
  /** The account, or the first spelling of the name, so that two phones make the same record. */
  addedFor: text(1, 1000).nullable().default(null),
});

export type TravellerRecord = z.infer<typeof travellerBodySchema> & Saved;
