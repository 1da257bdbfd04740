import { readFile, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { PLACE_KINDS } from '@sulear/core/contract';
import { indexNames, type KnownPlace, type NameIndex } from '@sulear/core/places';
import { atOnce } from '@sulear/core/steps';
import { uniq } from 'es-toolkit/array/uniq';

/** Raise it whenever the same extract would give another file, so that built ones are replaced. */
export const PLACE_INDEX_VERSION = 5;

/** Coordinates are stored as whole numbers, to about a metre. */
export const UNITS_PER_DEGREE = 1e5;

type Territory = [countryCode: string | null, region: string | null];

/** Places as columns, which load faster and weigh less than objects. Each kind is one run. */
export interface PlaceFile {
  version: number;
  names: string[];
  lons: Int32Array;
  lats: Int32Array;
  /** Positions in PLACE_KINDS, ascending. */
  kinds: Uint8Array;
  populations: Uint32Array;
  /** In tenths. */
  fames: Uint8Array;
  territories: Territory[];
  territoryOfPlace: Uint16Array;
  nameIndex: NameIndex;
}

export function toPlaceFile(unsorted: readonly KnownPlace[]): PlaceFile {
  const places = PLACE_KINDS.flatMap(kind => unsorted.filter(place => place.kind === kind));
  const keys = places.map(place => JSON.stringify([place.countryCode, place.region]));
  const territoryIds = new Map(uniq(keys).map((key, id) => [key, id]));
  return {
    version: PLACE_INDEX_VERSION,
    names: places.map(place => place.name),
    lons: Int32Array.from(places, place => Math.round(place.lon * UNITS_PER_DEGREE)),
    lats: Int32Array.from(places, place => Math.round(place.lat * UNITS_PER_DEGREE)),
    kinds: Uint8Array.from(places, place => PLACE_KINDS.indexOf(place.kind)),
    populations: Uint32Array.from(places, place => place.population ?? 0),
    fames: Uint8Array.from(places, place => Math.round((place.fame ?? 0) * 10)),
    territories: [...territoryIds.keys()].map(key => JSON.parse(key) as Territory),
    territoryOfPlace: Uint16Array.from(keys, key => territoryIds.get(key)!),
    nameIndex: atOnce(indexNames(places)),
  };
}

export async function writePlaceFile(file: string, places: readonly KnownPlace[]): Promise<void> {
  await writeFile(file, serialize(toPlaceFile(places)));
}

export async function readPlaceFile(file: string): Promise<PlaceFile> {
  const contents = deserialize(await readFile(file)) as PlaceFile;
  if (contents.version !== PLACE_INDEX_VERSION) {
    throw new Error(`${file} was made by another version of Sulear. Build the map data again.`);
  }
  return contents;
}
