import { PLACE_KINDS } from '@sulear/core/contract';
import type { KnownPlace } from '@sulear/core/places';
import { z } from 'zod';
import { ARGENTINA } from './argentina.ts';
import { BRAZIL } from './brazil.ts';
import { CHILE } from './chile.ts';
import { LANDMARKS } from './landmarks.ts';
import { OTHER_COUNTRIES } from './other-countries.ts';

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

/** A row is `name | kind lat lon stars nights | tags | pt:translation; other name`. */
function readRow(heading: string, row: string): Highlight {
  const [name, facts, tags, others] = row.trim().split(' | ');
  const [kind, ...numbers] = facts!.split(' ');
  const [lat, lon, stars, nights] = numbers.map(Number) as [number, number, number, number];
  const names = others?.split('; ').map(other => other.split(':')) ?? [];
  return {
    name: name!,
    kind: z.enum(PLACE_KINDS).parse(kind),
    lat,
    lon,
    countryCode: heading.slice(0, 2),
    region: heading.slice(3),
    stars,
    nights,
    fame: FAME_OF_STARS[stars],
    tags: (tags?.split(' ') ?? []).concat(kind === 'park' ? 'parks' : []),
    aliases: names.map(parts => parts.at(-1)!),
    translations: Object.fromEntries(names.filter(parts => parts.length > 1)),
  };
}

/** Rows are indented under a heading of their country and region. */
function readCatalogue(catalogue: string): Highlight[] {
  return catalogue
    .trim()
    .split(/\n(?=\S)/)
    .map(section => section.split('\n'))
    .flatMap(([heading, ...rows]) => rows.map(row => readRow(heading!, row)));
}

export const HIGHLIGHTS = [ARGENTINA, BRAZIL, CHILE, OTHER_COUNTRIES, LANDMARKS].flatMap(
  readCatalogue,
);
