import { z } from 'zod';
import { measureLine, toLonLat } from '../geo/index.ts';
import {
  AVOIDABLE,
  countryCodeSchema,
  currencyCodeSchema,
  decimalSchema,
  MAX_VIA,
  pointSchema,
  VEHICLE_TYPES,
  viaSchema,
  wayLabelSchema,
  type Point,
} from '../records/index.ts';
import { listOfKnownKinds } from './known-kinds.ts';
import { buildSchema } from './health.ts';

export const MAX_PAIRS_PER_REQUEST = 50;
export const MAX_WAYS = 4;
/** More than a trip takes, since two phones can each fill it while apart. */
export const MAX_CLOSED = 100;
/** In straight lines. It bounds the work of one leg at a few crossings of the continent. */
const MAX_HELD_KM = 20_000;

/** Tells whether a leg through these points is within the limits. */
export function canHold(from: Point, via: readonly Point[], to: Point): boolean {
  return (
    via.length === 0 ||
    (via.length <= MAX_VIA && measureLine([from, ...via, to].map(toLonLat)).lengthKm <= MAX_HELD_KM)
  );
}

const avoidingSchema = z.array(z.enum(AVOIDABLE)).max(AVOIDABLE.length);

const routingSchema = z.object({
  vehicle: z.enum(VEHICLE_TYPES),
  avoid: avoidingSchema.default([]),
  closed: z
    .array(pointSchema)
    .max(MAX_CLOSED)
    .optional()
    .describe('Spots to keep off. Each also shuts any border crossing or ferry within 3 km.'),
});

const pairSchema = z
  .object({
    from: pointSchema,
    to: pointSchema,
    via: viaSchema.optional().describe('Points that hold the leg to a way, in driving order'),
    avoid: avoidingSchema.optional().describe("In place of the request's"),
  })
  .refine(({ from, via = [], to }) => canHold(from, via, to), {
    path: ['via'],
    message: `These points make a leg of over ${MAX_HELD_KM} km`,
    when: ({ issues }) => issues.length === 0,
  });

export const legsRequestSchema = routingSchema.extend({
  pairs: z.array(pairSchema).max(MAX_PAIRS_PER_REQUEST),
});
export type LegsRequest = z.infer<typeof legsRequestSchema>;

export const waysRequestSchema = routingSchema.extend({ from: pointSchema, to: pointSchema });
export type WaysRequest = z.infer<typeof waysRequestSchema>;

const legPartSchema = z.object({
  countryCode: countryCodeSchema,
  km: z.number(),
  minutes: z.number(),
  ferry: z.boolean(),
});
export type LegPart = z.infer<typeof legPartSchema>;

/** From the largest down. */
export const TOWN_KINDS = ['city', 'town', 'village'] as const;

const legTownSchema = pointSchema.extend({
  name: z.string(),
  atKm: z.number(),
  kind: z.enum(TOWN_KINDS).optional(),
  population: z.int().optional().describe('0 when unknown'),
  campsites: z.int().optional().describe('How many are mapped in and around it'),
});
export type LegTown = z.infer<typeof legTownSchema>;

export const SURFACES = ['paved', 'unpaved', 'unknown', 'ferry'] as const;
export type Surface = (typeof SURFACES)[number];

const spanSchema = z.object({
  fromKm: z.number(),
  toKm: z.number(),
  minutes: z.number(),
  ref: z.string().nullable().describe("The road's number, such as RN 40"),
  surface: z.enum(SURFACES).catch('unknown'),
});
export type Span = z.infer<typeof spanSchema>;

const markBaseSchema = pointSchema.extend({ atKm: z.number(), name: z.string().nullable() });
const nearSchema = z.string().nullable().describe('The settlement that it is in or near');

const markSchema = z.discriminatedUnion('kind', [
  markBaseSchema.extend({
    kind: z.literal('border'),
    from: countryCodeSchema,
    to: countryCodeSchema,
  }),
  markBaseSchema.extend({
    kind: z.literal('ferry'),
    km: z.number().describe('The length of the crossing, which starts at the mark'),
  }),
  markBaseSchema.extend({
    kind: z.literal('toll'),
    near: nearSchema,
    price: z
      .object({ amount: decimalSchema, currency: currencyCodeSchema })
      .nullable()
      .describe('For one vehicle of the kind asked; null when the map has none'),
  }),
  markBaseSchema.extend({ kind: z.literal('fuel'), near: nearSchema }),
]);
export type Mark = z.infer<typeof markSchema>;
export type MarkOf<Kind extends Mark['kind']> = Extract<Mark, { kind: Kind }>;

const knownMarksSchema = listOfKnownKinds(
  markSchema,
  markSchema.options.map(option => option.shape.kind.value),
);

const heightSchema = z.tuple([z.number(), z.number()]);
export type Height = [km: number, metres: number];

const roadLegSchema = z.object({
  state: z.literal('ok'),
  distanceKm: z.number().describe('The whole leg, ferries included'),
  durationMin: z.int(),
  polyline: z.string().describe('Encoded, precision 5'),
  parts: z.array(legPartSchema).describe('In driving order; they add up to the leg'),
  fuelAtKm: z.array(z.number()).describe('Where fuel can be had, from the start of the leg'),
  towns: z.array(legTownSchema).describe('Where a night on the road could be spent'),
  offRoadKm: z
    .object({ from: z.number(), to: z.number() })
    .describe('From each pin to the road that the leg uses'),
  spans: z.array(spanSchema).default([]).describe('In driving order; they add up to the leg'),
  marks: knownMarksSchema
    .default([])
    .describe('In driving order. Ignore kinds that are new to you.'),
  heights: z
    .array(heightSchema)
    .nullable()
    .default(null)
    .describe('Km and metres, with both ends and the highest point; null with no terrain'),
  build: buildSchema,
});
export type RoadLeg = z.infer<typeof roadLegSchema>;

export const legAnswerSchema = z.discriminatedUnion('state', [
  roadLegSchema,
  z.object({ state: z.literal('noRoad'), build: buildSchema.optional() }),
]);
export type LegAnswer = z.infer<typeof legAnswerSchema>;

export const legsAnswerSchema = z.object({ legs: z.array(legAnswerSchema) });
export type LegsAnswer = z.infer<typeof legsAnswerSchema>;

const waySchema = roadLegSchema.extend({
  via: viaSchema.describe('Holds a leg to this way, and reversed, the leg back'),
  label: wayLabelSchema
    .extend({ kind: wayLabelSchema.shape.kind.catch('other') })
    .nullable()
    .describe('What sets it apart from the other ways, and a point of it where it is apart'),
});
export type Way = z.infer<typeof waySchema>;

export const waysAnswerSchema = z.object({
  ways: z.array(waySchema).describe('Up to four, the usual one first. None when there is no road.'),
});
export type WaysAnswer = z.infer<typeof waysAnswerSchema>;

export const shorterAnswerSchema = z.object({
  shorterKm: z
    .array(z.number().nullable())
    .describe(
      'For each pair, the length of a way that is over a quarter shorter than the usual one',
    ),
});
export type ShorterAnswer = z.infer<typeof shorterAnswerSchema>;

/** Over a quarter shorter, and by enough to matter. */
export function isMuchShorter(km: number, usualKm: number): boolean {
  return km < usualKm * 0.75 && km < usualKm - 5;
}
