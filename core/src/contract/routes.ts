import { z } from 'zod';
import {
  AVOIDABLE,
  countryCodeSchema,
  currencyCodeSchema,
  decimalSchema,
  pointSchema,
  VEHICLE_TYPES,
} from '../records/index.ts';
import { buildSchema } from './health.ts';

export const MAX_PAIRS_PER_REQUEST = 50;

export const legsRequestSchema = z.object({
  vehicle: z.enum(VEHICLE_TYPES),
  pairs: z.array(z.object({ from: pointSchema, to: pointSchema })).max(MAX_PAIRS_PER_REQUEST),
  avoid: z.array(z.enum(AVOIDABLE)).max(AVOIDABLE.length).default([]),
});
export type LegsRequest = z.infer<typeof legsRequestSchema>;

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

const MARK_KINDS: unknown[] = markSchema.options.map(option => option.shape.kind.value);

/** A later server may send kinds that this version does not know. */
const knownMarksSchema = z.preprocess(
  marks => (Array.isArray(marks) ? marks.filter(mark => MARK_KINDS.includes(mark?.kind)) : marks),
  z.array(markSchema),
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
  z.object({ state: z.literal('noRoad') }),
]);
export type LegAnswer = z.infer<typeof legAnswerSchema>;

export const legsAnswerSchema = z.object({ legs: z.array(legAnswerSchema) });
export type LegsAnswer = z.infer<typeof legsAnswerSchema>;
