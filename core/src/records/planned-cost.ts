import { z } from 'zod';
import { crossingPlaceSchema } from './crossing-note.ts';
import { EXPENSE_CATEGORIES } from './expense.ts';
import { MAX_PLACE_NAME } from './stop.ts';
import {
  currencyCodeSchema,
  decimalSchema,
  idSchema,
  positiveDecimalSchema,
  text,
  type Saved,
} from './values.ts';

export const plannedCostBodySchema = z.object({
  tripId: idSchema,
  name: text(1, MAX_PLACE_NAME),
  /** Zero says that it is free, as some ferries are. */
  amount: decimalSchema,
  currency: currencyCodeSchema,
  /** Null only when it is free. */
  rateToBRL: positiveDecimalSchema.nullable().default(null),
  category: z.enum(EXPENSE_CATEGORIES),
  perPerson: z.boolean().default(false),
  /** With no stop and no crossing, it is the whole trip's. */
  stopId: idSchema.nullable().default(null),
  /** It is paid each time that the route crosses here. */
  crossing: crossingPlaceSchema.nullable().default(null),
  /** For a ferry's fare: its place, rounded, so that two phones make the same record. */
  fareAt: text(1, 60).nullable().default(null),
});

export type PlannedCostBody = z.infer<typeof plannedCostBodySchema>;
export type PlannedCost = PlannedCostBody & Saved;
