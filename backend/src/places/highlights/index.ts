import { PLACE_KINDS } from '@sulear/core/contract';
import type { KnownPlace } from '@sulear/core/places';
import { countryCodeSchema, pointSchema } from '@sulear/core/records';
import { z } from 'zod';
import rows from './highlights.json' with { type: 'json' };

/** A place where overlanders go. It is pinned where a vehicle can reach, not at its middle. */
export interface Highlight extends KnownPlace {
  countryCode: string;
  /** 3 is worth a journey, 2 a detour, 1 a stop; 0 is a landmark, or a town to sleep in. */
  stars: number;
  /** Suggested; 0 for what is seen in passing. */
  nights: number;
  /** Its interests, its travel regions, and `rough` where the road is no place for a car. */
  tags: string[];
  /** By language, where the name is not the local one. */
  translations: Partial<Record<string, string>>;
}

const FAME_OF_STARS = [4.2, 5.1, 5.5, 6.3];

const name = z.string().min(1);

const rowSchema = z.strictObject({
  name,
  countryCode: countryCodeSchema,
  region: name,
  kind: z.enum(PLACE_KINDS),
  ...pointSchema.shape,
  stars: z.int().min(0).max(3),
  nights: z.int().min(0),
  tags: z.array(name).default([]),
  translations: z.partialRecord(z.enum(['pt', 'es', 'en']), name).default({}),
  aliases: z.array(name).default([]),
});

export const HIGHLIGHTS = z
  .array(rowSchema)
  .parse(rows)
  .map((row): Highlight => ({
    ...row,
    fame: FAME_OF_STARS[row.stars],
    tags: row.tags.concat(row.kind === 'park' ? 'parks' : []),
    aliases: [...Object.values(row.translations), ...row.aliases],
  }));
