import { z } from 'zod';
import { idSchema, integerBetween, pointSchema, text, type Saved } from './values.ts';

export const MAX_WAIT_HOURS = 24;

/** Which border or ferry it is, whichever way it is crossed. */
export const crossingPlaceSchema = pointSchema.extend({
  /** "AR CL" for a border, "ferry" for a ferry: two crossings can share one spot. */
  between: text(1, 20),
});

export const crossingNoteBodySchema = crossingPlaceSchema.extend({
  tripId: idSchema,
  /** Its place, rounded, so that two phones make the same record. */
  crossing: text(1, 60),
  /** Null leaves the guess. */
  waitMinutes: integerBetween(0, MAX_WAIT_HOURS * 60)
    .nullable()
    .default(null),
  text: text(0, 2000).default(''),
});

export type CrossingPlace = z.infer<typeof crossingPlaceSchema>;
export type CrossingNote = z.infer<typeof crossingNoteBodySchema> & Saved;
