import { z } from 'zod';

export const buildSchema = z
  .string()
  .nullable()
  .default(null)
  .describe('Names the map data and the rules that legs come from. A leg of another build is old.');

/** Starts the name of a build of the sample roads, so that whatever is kept from one says so. */
export const SAMPLE_BUILD_PREFIX = 'sample-';

/** Roads and places are built together. Tiles can change without them, and they without tiles. */
export const mapBuildsSchema = z.object({
  build: buildSchema,
  tileBuild: buildSchema.describe('Names the tiles. Null until some have been built.'),
});
export type MapBuilds = z.infer<typeof mapBuildsSchema>;

export const cellBuildSchema = z
  .string()
  .nullable()
  .default(null)
  .describe('Names the road cells. Those of two builds do not fit together.');

export const healthSchema = z.object({
  status: z.string(),
  roads: z.enum(['osm', 'sample']),
  ...mapBuildsSchema.shape,
  cellBuild: cellBuildSchema,
});
export type Health = z.infer<typeof healthSchema>;
