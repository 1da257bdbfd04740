import { z } from 'zod';
import { idSchema } from '../records/index.ts';

export type Role = 'owner' | 'companion';

/** All that the members of a trip learn of each other. */
export const memberSchema = z.object({ userId: idSchema, displayName: z.string() });
export type Member = z.infer<typeof memberSchema> & { role: Role };
