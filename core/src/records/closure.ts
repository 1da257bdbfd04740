import { z } from 'zod';
import { MAX_PLACE_NAME } from './stop.ts';
import { idSchema, pointSchema, text, type Saved } from './values.ts';

export const MAX_CLOSURES = 20;

export const closureBodySchema = pointSchema.extend({
  tripId: idSchema,
  type: z.enum(['border', 'ferry', 'other']).default('other'),
  name: text(0, MAX_PLACE_NAME).nullable().default(null),
  /** The last stop reached when it was closed. The legs up to there were driven while it was open. */
  afterStopId: idSchema.nullable().default(null),
});

export type ClosureBody = z.infer<typeof closureBodySchema>;
export type Closure = ClosureBody & Saved;
