import { z } from 'zod';
import {
  countryCodeSchema,
  numberBetween,
  pointSchema,
  text,
  type Point,
} from '../records/index.ts';
import { listOfKnownKinds } from './known-kinds.ts';

/** What a search gives unless it names kinds. App 1.0.0 rejects an answer with any other. */
export const DEFAULT_PLACE_KINDS = [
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

/** Stored places name their kind by its position here, so a new one goes at the end. */
export const PLACE_KINDS = [
  ...DEFAULT_PLACE_KINDS,
  'hotel',
  'hostel',
  'hospital',
  'mechanic',
  'tyres',
  'neighbourhood',
  'museum',
  'airport',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const placeSchema = pointSchema.extend({
  name: z.string(),
  countryCode: countryCodeSchema.nullable(),
  kind: z.enum(PLACE_KINDS),
  region: z.string().nullable().describe('The state or province, to tell namesakes apart'),
});
export type Place = z.infer<typeof placeSchema>;

const foundPlaceSchema = placeSchema.extend({
  town: z.string().optional().describe('The settlement that it is in or near'),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;
export const placesSchema = listOfKnownKinds(foundPlaceSchema, PLACE_KINDS);

const kindsSchema = z.array(z.enum(PLACE_KINDS)).min(1).max(PLACE_KINDS.length);

/** Not `z.coerce`, which would read a blank as 0 and so put the point on the equator. */
function inQuery(schema: z.ZodNumber): z.ZodType<number, string> {
  return z.string('required').trim().min(1, 'required').transform(Number).pipe(schema);
}

export const pointQuerySchema = z.object({
  lat: inQuery(pointSchema.shape.lat),
  lon: inQuery(pointSchema.shape.lon),
});

export const MAX_SEARCH_QUERY = 200;
export const MAX_SEARCH_STOPS = 25;

const KINDS_UNSAID = `By default: ${DEFAULT_PLACE_KINDS.join(', ')}`;

const searchText = { q: text(1, MAX_SEARCH_QUERY) };
const hasWholePoint = z.refine<Partial<Point>>(
  ({ lat, lon }) => (lat === undefined) === (lon === undefined),
  'Give both lat and lon',
);

export const searchQuerySchema = pointQuerySchema
  .partial()
  .extend({
    ...searchText,
    kinds: z
      .string()
      .transform((list): unknown => list.split(','))
      .pipe(kindsSchema)
      .optional()
      .describe(`With commas between. ${KINDS_UNSAID}`),
  })
  .check(hasWholePoint);
export const searchRequestSchema = pointSchema
  .partial()
  .extend({
    ...searchText,
    kinds: kindsSchema.optional().describe(KINDS_UNSAID),
    among: z
      .array(pointSchema)
      .max(MAX_SEARCH_STOPS)
      .optional()
      .describe('Stops in order, between any two of which the place may go'),
  })
  .check(hasWholePoint);
export type SearchQuery = z.infer<typeof searchRequestSchema>;

export const ALONG_LIMITS = {
  polylineCharacters: 2_000_000,
  lineKm: 50_000,
  /** When only cities and towns are asked for. */
  townsWithinKm: 300,
  othersWithinKm: 50,
};

/** A number ends with a character up to `^`, and a point is two numbers. */
function isPolyline(encoded: string): boolean {
  return /^[?-~]+[?-^]$/.test(encoded) && encoded.replace(/[_-~]+/g, '').length % 2 === 0;
}

export const alongRequestSchema = z
  .object({
    polyline: z
      .string()
      .max(ALONG_LIMITS.polylineCharacters, `tooLong:${ALONG_LIMITS.polylineCharacters}`)
      .refine(isPolyline, 'Not an encoded polyline')
      .describe('Encoded, precision 5'),
    withinKm: numberBetween(0, ALONG_LIMITS.townsWithinKm),
    kinds: kindsSchema,
  })
  .refine(
    ({ withinKm, kinds }) =>
      withinKm <= ALONG_LIMITS.othersWithinKm ||
      kinds.every(kind => kind === 'city' || kind === 'town'),
    { path: ['withinKm'], message: `between:0:${ALONG_LIMITS.othersWithinKm}` },
  );
export type AlongRequest = z.infer<typeof alongRequestSchema>;

const placeOnLineSchema = placeSchema.extend({
  population: z.int().describe('0 when unknown'),
  fame: z.number().optional().describe('As well known as a town of 10 to this power'),
  atKm: z.number().describe('Along the line, from its start'),
  offKm: z.number().describe('From the line'),
});
export type PlaceOnLine = z.infer<typeof placeOnLineSchema>;
export const placesOnLineSchema = listOfKnownKinds(placeOnLineSchema, PLACE_KINDS);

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
