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

export const MAX_STOP_NOTE = 2000;

/** The days of the drive that leaves a stop, as they stood when the traveller picked a town. */
const heldDriveSchema = z.object({
  toStopId: idSchema,
  /** Its time and the daily limit then. It lapses when they change. */
  minutes: z.int().nonnegative(),
  hours: z.number(),
  /** Through its stops, which tells whether they still stand where they did. */
  straightKm: z.number().default(0),
  /** For each night on the road, the time to it, and the name of its town if it has one. */
  nights: z.array(z.object({ minutes: z.int(), town: text(0, MAX_PLACE_NAME).nullable() })),
});
export type HeldDrive = z.infer<typeof heldDriveSchema>;

/** The road on one side of a town when it was picked for a night. */
const formerRoadSchema = z.object({
  /** Of the leg that it became. It lapses once an end moves, or the trip avoids something else. */
  key: text(1, 200),
  countries: z.array(countryCodeSchema),
  via: viaSchema,
});
export type FormerRoad = z.infer<typeof formerRoadSchema>;

/** Names the night that a stop or an entry was added for, so that two phones make one record. */
export const addedForSchema = text(1, 120).nullable().default(null);

export const stopBodySchema = pointSchema.extend({
  tripId: idSchema,
  order: z.int(),
  /** Empty until reverse geocoding names an unnamed point. */
  name: text(0, MAX_PLACE_NAME),
  /** The traveller typed its name, which then stays when the pin is moved. */
  isRenamed: z.boolean().default(false),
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
  note: text(0, MAX_STOP_NOTE).nullable().default(null),
  /** The kind that search gave its place, such as "town" or "pass". */
  placeKind: text(1, 40).nullable().default(null),
  /** It stays in the list, and out of the route. */
  skipped: z.boolean().default(false),
  /** A stop skipped once under way wins its days back. */
  skippedOn: calendarDaySchema.nullable().default(null),
  /** The traveller stayed on until this day. Being a date, it is the same from two phones. */
  leavesOn: calendarDaySchema.nullable().default(null),
  /** The day on which the traveller chose to sleep here that very night. */
  expectedOn: calendarDaySchema.nullable().default(null),
  drive: heldDriveSchema.nullable().default(null),
  formerRoads: z.array(formerRoadSchema).max(2).nullable().default(null),
  addedFor: addedForSchema,
});

export type StopBody = z.infer<typeof stopBodySchema>;
export type Stop = StopBody & Saved;
