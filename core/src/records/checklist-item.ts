import { z } from 'zod';
import { epochMillisSchema, idSchema, text, type Saved } from './values.ts';

export const checklistItemBodySchema = z.object({
  tripId: idSchema,
  section: text(1, 60),
  title: text(1, 200),
  done: z.boolean().default(false),
  doneAt: epochMillisSchema.nullable().default(null),
  order: z.int().default(0),
  /** The suggestion it came from, so that no set adds it twice, in either language. */
  suggestion: text(1, 60).nullable().default(null),
  /** The traveller has reworded it, so a suggested item no longer follows the app's language. */
  renamed: z.boolean().default(false),
});

export type ChecklistItemBody = z.infer<typeof checklistItemBodySchema>;
export type ChecklistItem = ChecklistItemBody & Saved;
