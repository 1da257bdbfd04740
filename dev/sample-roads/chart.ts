import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LonLat } from '@sulear/core/geo';

const ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'ferry'] as const;
export const SETTLEMENTS = ['city', 'town', 'village', 'hamlet'] as const;
const NOTES = [
  ...SETTLEMENTS,
  'pt',
  'alt',
  'fuel',
  'camp',
  'border',
  'pass',
  'park',
  'sight',
] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];
export type Note = (typeof NOTES)[number];

export interface ChartPlace {
  name: string;
  position: LonLat;
  /** Each note with the text after it: a population, the name after `pt`, or metres after `alt`. */
  notes: Map<Note, string>;
}

/** The road between two neighbouring places. */
export interface Link {
  from: ChartPlace;
  to: ChartPlace;
  km: number;
  minutes: number;
  country: string;
  roadClass: RoadClass;
  ref: string | undefined;
  gravel: boolean;
  toll: boolean;
  /** A summit on the way, where the road climbs above both places. */
  top: { metres: number; atKm: number } | undefined;
  /** Where fuel is sold on the way, in km from `from`. */
  fuelAtKm: number[];
}

export interface Chart {
  places: ChartPlace[];
  links: Link[];
}

function oneOf<Word extends string>(words: readonly Word[], text = ''): Word {
  const word = words.find(known => known === text);
  if (!word) {
    throw new Error(`"${text}" is none of ${words.join(', ')}`);
  }
  return word;
}

function numberOf(text = ''): number {
  if (!/^-?\d+(\.\d+)?$/.test(text)) {
    throw new Error(`"${text}" is not a number`);
  }
  return Number(text);
}

function listOf(cell = ''): string[] {
  return cell.split(/, */).filter(Boolean);
}

/** Rows with the same coordinates are one place, which is how corridors join. */
function addPlace(places: Map<string, ChartPlace>, cells: string[]): ChartPlace {
  const [lat, lon, name = '', notes] = cells;
  const position: LonLat = [numberOf(lon), numberOf(lat)];
  const place = places.get(position.join()) ?? { name, position, notes: new Map() };
  for (const note of listOf(notes)) {
    const [word, ...rest] = note.split(' ');
    place.notes.set(oneOf(NOTES, word), rest.join(' '));
  }
  places.set(position.join(), place);
  return place;
}

function fuelMarksOf(cell = '', km: number): number[] {
  const marks = listOf(cell.replace(/^fuel at /, '')).map(numberOf);
  if (marks.some(mark => mark <= 0 || mark >= km)) {
    throw new Error(`"${cell}" is not within the link's ${km} km`);
  }
  return marks;
}

function linkOf(from: ChartPlace, to: ChartPlace, cells: string[]): Link {
  const [km, minutes, country = '', road, fuel] = cells;
  const [roadClass, ...details] = listOf(road);
  const top = details.find(detail => detail.startsWith('top '))?.split(' ');
  return {
    from,
    to,
    km: numberOf(km),
    minutes: numberOf(minutes),
    country,
    roadClass: oneOf(ROAD_CLASSES, roadClass),
    ref: details.find(detail => !/^(gravel|toll|top)\b/.test(detail)),
    gravel: details.includes('gravel'),
    toll: details.includes('toll'),
    top: top && { metres: numberOf(top[1]), atKm: numberOf(top[3]) },
    fuelAtKm: fuelMarksOf(fuel, numberOf(km)),
  };
}

/**
 * Reads rows of `lat | lon | place | notes`. Where a road leads there from the row before, the row
 * goes on with `km | minutes | country | road`, and may end with `fuel at 35, 120`.
 */
export function parseChart(text: string): Chart {
  const places = new Map<string, ChartPlace>();
  const links: Link[] = [];
  let previous: ChartPlace | undefined;
  for (const row of text.split('\n').filter(line => /^\s*[^#\s]/.test(line))) {
    const cells = row.split('|').map(cell => cell.trim());
    try {
      const place = addPlace(places, cells);
      if (previous && cells.length > 4) {
        links.push(linkOf(previous, place, cells.slice(4)));
      }
      previous = place;
    } catch (cause) {
      throw new Error(`${(cause as Error).message} in the chart's row: ${row}`, { cause });
    }
  }
  return { places: [...places.values()], links };
}

export function readChart(): Chart {
  const dir = join(import.meta.dirname, 'chart');
  const files = readdirSync(dir).filter(file => file.endsWith('.txt'));
  return parseChart(
    files
      .sort()
      .map(file => readFileSync(join(dir, file), 'utf8'))
      .join('\n'),
  );
}
