import { z } from 'zod';
import { AVOIDABLE, countryCodeSchema, pointSchema, VEHICLE_TYPES } from '../records/index.ts';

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

const legTownSchema = pointSchema.extend({ name: z.string(), atKm: z.number() });
export type LegTown = z.infer<typeof legTownSchema>;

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
});
export type RoadLeg = z.infer<typeof roadLegSchema>;

export const legAnswerSchema = z.discriminatedUnion('state', [
  roadLegSchema,
  z.object({ state: z.literal('noRoad') }),
]);
export type LegAnswer = z.infer<typeof legAnswerSchema>;

export const legsAnswerSchema = z.object({ legs: z.array(legAnswerSchema) });
export type LegsAnswer = z.infer<typeof legsAnswerSchema>;
