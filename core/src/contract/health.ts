import { z } from 'zod';

export const buildSchema = z
  .string()
  .nullable()
  .default(null)
  .describe('Names the map data and the rules that legs come from. A leg of another build is old.');

export const healthSchema = z.object({
  status: z.string(),
  roads: z.enum(['osm', 'sample']),
  build: buildSchema,
});
export type Health = z.infer<typeof healthSchema>;
