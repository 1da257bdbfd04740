import { answersTo, type Traveller } from '@sulear/core/balances';
import { travellerBodySchema } from '@sulear/core/records';
import type { z } from 'zod';

/** Two travellers of one name would become one person. */
export function freeName(others: readonly Traveller[], current?: string): z.ZodString {
  return travellerBodySchema.shape.name.refine(
    name => name === current || !others.some(other => answersTo(other, name)),
    'nameTaken',
  );
}
