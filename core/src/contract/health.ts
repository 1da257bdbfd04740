import { z } from 'zod';

export const healthSchema = z.object({ status: z.string(), roads: z.enum(['osm', 'sample']) });
export type Health = z.infer<typeof healthSchema>;
