import { z } from 'zod';
import { LODGING_TYPES } from './trip.ts';
import {
  calendarDaySchema,
  countryCodeSchema,
  idSchema,
  integerBetween,
  pointSchema,
  text,
  type Saved,
} from './values.ts';

export const MAX_STOPS = 500;
export const MAX_PLACE_NAME = 120;

export const nightsSchema = integerBetween(0, 365);

export const stopBodySchema = pointSchema.extend({
  tripId: idSchema,
  order: z.int(),
  /** Empty until reverse geocoding names an unnamed point. */
  name: text(0, MAX_PLACE_NAME),
  /** Null until reverse geocoding, or the traveller, sets it. */
  countryCode: countryCodeSchema.nullable().default(null),
  plannedDate: calendarDaySchema.nullable().default(null),
  /** Null is automatic; 0 is a drive-through. */
  nights: nightsSchema.nullable().default(null),
  reachedOn: calendarDaySchema.nullable().default(null),
  /** Null follows the trip. */
  lodgingStyle: z.enum(LODGING_TYPES).nullable().default(null),
});

export type StopBody = z.infer<typeof stopBodySchema>;
export type Stop = StopBody & Saved;
