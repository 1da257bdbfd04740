import { idSchema } from '@sulear/core/records';
import { z } from 'zod';

/** What a form holds under `split`. It is null until the traveller changes the usual one. */
export const splitSchema = z
  .object({ payerId: idSchema.nullable(), sharerIds: z.array(idSchema) })
  .refine(({ payerId, sharerIds }) => !payerId || sharerIds.length > 0, 'noSharers')
  .nullable();
