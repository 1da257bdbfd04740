import { z } from 'zod';
import { countryCodeSchema, pointSchema } from '../records/index.ts';

export const PLACE_KINDS = [
  'city',
  'town',
  'village',
  'hamlet',
  'park',
  'sight',
  'pass',
  'fuel',
  'campsite',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const placeSchema = pointSchema.extend({
  name: z.string(),
  countryCode: countryCodeSchema.nullable(),
  kind: z.enum(PLACE_KINDS),
  region: z.string().nullable().describe('The state or province, to tell namesakes apart'),
});
export type Place = z.infer<typeof placeSchema>;
export const placesSchema = z.array(placeSchema);

export const MAX_POINTS_PER_REVERSE = 500;

export const reverseRequestSchema = z.object({
  points: z.array(pointSchema).max(MAX_POINTS_PER_REVERSE),
});
export type ReverseRequest = z.infer<typeof reverseRequestSchema>;

export const reverseAnswerSchema = z.object({
  countryCode: countryCodeSchema.nullable(),
  name: z.string().nullable(),
});
export type ReverseAnswer = z.infer<typeof reverseAnswerSchema>;
