import { z } from 'zod';
import { addedForSchema, MAX_PLACE_NAME, nightsSchema } from './stop.ts';
import { LODGING_TYPES } from './trip.ts';
import {
  countryCodeSchema,
  currencyCodeSchema,
  decimalSchema,
  idSchema,
  pointSchema,
  positiveDecimalSchema,
  text,
  type Saved,
} from './values.ts';

export const lodgingBodySchema = pointSchema.extend({
  tripId: idSchema,
  type: z.enum(LODGING_TYPES).meta({ unknownAs: 'lodging' }),
  name: text(1, MAX_PLACE_NAME),
  nights: nightsSchema,
  /** For the whole stay. Null keeps the estimate's guess. */
  cost: decimalSchema.nullable().default(null),
  currency: currencyCodeSchema,
  rateToBRL: positiveDecimalSchema.nullable().default(null),
  notes: text(0, 2000).nullable().default(null),
  countryCode: countryCodeSchema.nullable().default(null),
  /** The stop that the traveller picked. Null means the nearest one. */
  stopId: idSchema.nullable().default(null),
  addedFor: addedForSchema,
});

export type LodgingBody = z.infer<typeof lodgingBodySchema>;
export type Lodging = LodgingBody & Saved;
