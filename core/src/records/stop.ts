import { z } from 'zod';
import { avoidSchema, LODGING_TYPES } from './trip.ts';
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

export const MAX_VIA = 48;
export const viaSchema = z.array(pointSchema).max(MAX_VIA);

/** What sets a way apart, and a point of it where no other way runs. */
export const wayLabelSchema = pointSchema.extend({
  kind: z.enum(['border', 'ferry', 'road', 'town', 'other']),
  name: text(1, MAX_PLACE_NAME),
});
export type WayLabel = z.infer<typeof wayLabelSchema>;

export const chosenWaySchema = z.object({
  /** Empty for the usual way. */
  via: viaSchema,
  /** Null follows the trip. */
  avoid: avoidSchema.nullable().default(null),
  label: wayLabelSchema.nullable().default(null),
  /** A coarse polyline from pin to pin, which tells whether a stop is on the way, and where. */
  outline: z.string().regex(/^[?-~]{4,4000}$/),
});
export type ChosenWay = z.infer<typeof chosenWaySchema>;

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
  /** How to get from here to the stop that came next when it was chosen. */
  way: chosenWaySchema.extend({ nextStopId: idSchema }).nullable().default(null),
});

export type StopBody = z.infer<typeof stopBodySchema>;
export type Stop = StopBody & Saved;
