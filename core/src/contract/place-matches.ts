import { z } from 'zod';
import { MAX_STOPS, pointSchema, text } from '../records/index.ts';
import { listOfKnownKinds } from './known-kinds.ts';
import { MAX_SEARCH_QUERY, PLACE_KINDS, placeSchema } from './places.ts';

/** A plan names most stops twice, as the end of one day and the start of the next, and rests at some. */
export const MAX_NAMES_PER_MATCH = 3 * MAX_STOPS;

const nameSchema = z.object({
  q: text(1, MAX_SEARCH_QUERY),
  isOnePlace: z
    .boolean()
    .optional()
    .describe('It is never read as a list, such as "Salta, Cachi e Cafayate"'),
});

export const matchRequestSchema = z.object({
  stops: z
    .array(z.union([nameSchema, pointSchema]))
    .max(MAX_NAMES_PER_MATCH)
    .describe('In driving order. A point only helps to settle the names beside it.'),
});
export type MatchRequest = z.infer<typeof matchRequestSchema>;

const nameMatchSchema = z.object({
  q: z.string().describe('The name, or one part of a list'),
  fit: z.enum(['close', 'doubtful', 'none']).catch('doubtful'),
  places: listOfKnownKinds(placeSchema, PLACE_KINDS).describe(
    'The first is the match, unless the fit is none',
  ),
});
export type NameMatch = z.infer<typeof nameMatchSchema>;

/** For each stop asked about, a match for each place in it. A point has none. */
export const matchesSchema = z.array(z.array(nameMatchSchema));
