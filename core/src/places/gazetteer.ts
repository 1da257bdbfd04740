import type { PlaceKind } from '../contract/index.ts';
import { straightLineKm } from '../geo/index.ts';
import { atOnce } from '../steps/index.ts';
import { SERVICE_KINDS, SETTLEMENT_KINDS } from './kinds.ts';
import { indexNames, type NameIndex } from './name-index.ts';
import type { KnownPlace } from './prominence.ts';
import { foldName } from './spelling.ts';

/** Places with the index of their names. Build it once and search it often. */
export interface Gazetteer<Item extends KnownPlace = KnownPlace> {
  index: NameIndex;
  placeAt: (position: number) => Item;
  /** These two spare the cost of putting all of a place together. */
  kindAt: (position: number) => PlaceKind;
  latAt: (position: number) => number;
}

const TWINS_WITHIN_KM = { service: 0.1, other: 8 };

export function gazetteerOf<Item extends KnownPlace>(
  places: readonly Item[],
  index: NameIndex = atOnce(indexNames(places)),
): Gazetteer<Item> {
  return {
    index,
    placeAt: position => places[position]!,
    kindAt: position => places[position]!.kind,
    latAt: position => places[position]!.lat,
  };
}

function groupOf({ kind }: KnownPlace): string {
  if (SERVICE_KINDS.includes(kind)) {
    return kind;
  }
  return SETTLEMENT_KINDS.includes(kind) || kind === 'neighbourhood' ? 'settlement' : 'sight';
}

function namesOf({ name, aliases = [] }: KnownPlace): string[] {
  return [name, ...aliases].map(foldName);
}

/** Whether two records, perhaps from two sources, stand for one place. */
export function areTwins(a: KnownPlace, b: KnownPlace): boolean {
  const withinKm = SERVICE_KINDS.includes(a.kind) ? TWINS_WITHIN_KM.service : TWINS_WITHIN_KM.other;
  if (a.countryCode !== b.countryCode || straightLineKm(a, b) > withinKm) {
    return false;
  }
  const names = namesOf(a);
  return groupOf(a) === groupOf(b) && namesOf(b).some(name => names.includes(name));
}

/** The first places as they stand, and after them those of the others that are not among them. */
export function withNewPlaces<Item extends KnownPlace>(
  first: readonly Item[],
  others: readonly Item[],
): Item[] {
  return [...first, ...others.filter(other => !first.some(place => areTwins(place, other)))];
}
