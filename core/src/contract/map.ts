import { z } from 'zod';
import { MAX_ZOOM } from '../geo/index.ts';
import { pointSchema } from '../records/index.ts';
import { mapBuildsSchema } from './health.ts';
import { ALONG_LIMITS, alongRequestSchema, PLACE_KINDS, type AlongRequest } from './places.ts';
import { cellBuildSchema } from './health.ts';

/** The only font stacks that the server has, and so the only ones that a saved map can draw. */
export const MAP_FONTS = { regular: 'Geist Medium', bold: 'Geist Bold' } as const;
export type MapFont = (typeof MAP_FONTS)[keyof typeof MAP_FONTS];

/** The places along a road that `placeBytes` weighs, for an app that saves no cells. */
export const PLACES_TO_SAVE: Omit<AlongRequest, 'polyline'>[] = [
  { kinds: PLACE_KINDS.filter(kind => kind !== 'city' && kind !== 'town'), withinKm: 25 },
  { kinds: ['city', 'town'], withinKm: ALONG_LIMITS.townsWithinKm },
];

const MAX_ROADS_PER_SIZE = 1000;
export const MAX_BOXES_PER_SIZE = 5000;
/** Added up box by box, at the zooms that the server's map has. */
export const MAX_TILES_PER_SIZE = 5_000_000;

const { lat, lon } = pointSchema.shape;
const zoomSchema = z.int().min(0).max(MAX_ZOOM);

const tileBoxSchema = z
  .object({
    bbox: z
      .tuple([lon, lat, lon, lat])
      .refine(([west, south, east, north]) => west <= east && south <= north, 'reversedBox')
      .describe('West, south, east, north'),
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
  })
  .refine(box => box.minZoom <= box.maxZoom, 'reversedZooms');

/** One for each square degree. */
const CELL_COUNT = 360 * 180;
const cellSchema = z.int().min(0).lt(CELL_COUNT);

const tileBoxesSchema = z.array(tileBoxSchema).max(MAX_BOXES_PER_SIZE);

export const mapSizeRequestSchema = z.object({
  boxes: tileBoxesSchema,
  saved: tileBoxesSchema.optional().describe('Already on the phone: their tiles are not counted'),
  roads: z
    .array(alongRequestSchema.shape.polyline)
    .max(MAX_ROADS_PER_SIZE)
    .optional()
    .describe('Those whose places are to be saved'),
  cells: z.array(cellSchema).max(CELL_COUNT).optional().describe('The road cells to be saved'),
});
export type MapSizeRequest = z.infer<typeof mapSizeRequestSchema>;

export const mapSizeSchema = mapBuildsSchema.extend({
  tiles: z.int().describe('Distinct tiles to fetch, empty ones too, at the zooms that the map has'),
  bytes: z.int().describe('Their size as sent'),
  styleBytes: z.int().describe('The style, glyphs and sprites, which a phone fetches only once'),
  placeBytes: z.int().describe('About what the places along the roads weigh, gzipped'),
  cellBytes: z.int().default(0).describe('The size of the cells, as sent and as stored'),
  cellBuild: cellBuildSchema,
  maxZoom: zoomSchema.describe('The last zoom that the map has'),
});
export type MapSize = z.infer<typeof mapSizeSchema>;

const pathNumberSchema = z
  .string()
  .regex(/^\d{1,7}$/, 'notWhole')
  .transform(Number);

export const styleQuerySchema = z.object({
  build: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional()
    .describe(
      "Added to the tiles' addresses, to store them apart. They are the present tiles all the same.",
    ),
});
export type StyleQuery = z.infer<typeof styleQuerySchema>;

export const tilePathSchema = z
  .object({ z: pathNumberSchema, x: pathNumberSchema, y: pathNumberSchema })
  .refine(tile => tile.z <= MAX_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z, 'noSuchTile');

export const cellPathSchema = z.object({
  build: z.string(),
  cell: pathNumberSchema.pipe(cellSchema),
});

export const GLYPHS_PER_RANGE = 256;

export const glyphPathSchema = z
  .object({ font: z.enum(MAP_FONTS), first: pathNumberSchema, last: pathNumberSchema })
  .refine(
    ({ first, last }) => first % GLYPHS_PER_RANGE === 0 && last === first + GLYPHS_PER_RANGE - 1,
    'noSuchRange',
  );
export type GlyphPath = z.infer<typeof glyphPathSchema>;
