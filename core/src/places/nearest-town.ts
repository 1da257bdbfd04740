import { minBy } from 'es-toolkit/array/minBy';
import type { PlaceKind, PlaceOnLine } from '../contract/index.ts';
import { kmBetween, toLonLat, type LonLat } from '../geo/index.ts';
import { prominenceOf } from './prominence.ts';

export type PlaceAround = Omit<PlaceOnLine, 'atKm'>;

export interface PlacesAround {
  /** The places within `withinKm` of a position, nearest first. */
  around(position: LonLat, withinKm: number, kinds: readonly PlaceKind[]): PlaceAround[];
}

/** Beyond these, a name would mislead more than help. */
const REACH: [withinKm: number, kinds: PlaceKind[]][] = [
  [50, ['city', 'town']],
  [25, ['village']],
  [8, ['hamlet']],
];

/** Makes a town of 10,000 reach 1 km from its centre, and a city of a million about 7 km. */
const RADIUS_KM_PER_ROOT_PERSON = 0.01;
/** Few people know a hamlet's name, so it must be this much nearer than a town to be chosen. */
const HAMLET_HANDICAP = 3;

/** Stations and campsites stand on the roads out of a town. */
const OUTSKIRTS = { radii: 2, km: 1.5 };

/** Positions in one square share a look round its centre, and none is farther from that. */
const SQUARE = { degrees: 0.1, fromCentreKm: 8 };

function radiusKmOf(town: PlaceAround): number {
  return RADIUS_KM_PER_ROOT_PERSON * 10 ** (prominenceOf(town) / 2);
}

/** Whether the position that a town was found from is in it or on its outskirts. */
export function isInTown(town: PlaceAround): boolean {
  return town.offKm <= OUTSKIRTS.radii * radiusKmOf(town) + OUTSKIRTS.km;
}

/** From -1 at a town's centre to 0 at its edge, and from there the km beyond it. */
function remoteness(town: PlaceAround, offKm = town.offKm, radiusKm = radiusKmOf(town)): number {
  const km = town.kind === 'hamlet' ? offKm * HAMLET_HANDICAP : offKm;
  return km < radiusKm ? km / radiusKm - 1 : km - radiusKm;
}

/** The town that a position is in or nearest to. One across the border never counts. */
export function nearestTown(
  index: PlacesAround,
  position: LonLat,
  countryCode: string,
  reachKm = Infinity,
): PlaceAround | null {
  const towns = REACH.flatMap(([withinKm, kinds]) =>
    index.around(position, Math.min(withinKm, reachKm), kinds),
  );
  const inCountry = towns.filter(town => town.countryCode === countryCode);
  return minBy(inCountry, town => remoteness(town)) ?? null;
}

interface Contender {
  town: PlaceAround;
  position: LonLat;
  radiusKm: number;
  withinKm: number;
  /** From anywhere in the square. */
  leastRemoteness: number;
}

function contendersRound(index: PlacesAround, centre: LonLat, reachKm: number): Contender[] {
  return REACH.flatMap(([kindKm, kinds]) => {
    const withinKm = Math.min(kindKm, reachKm);
    return index.around(centre, withinKm + SQUARE.fromCentreKm, kinds).map(town => {
      const radiusKm = radiusKmOf(town);
      const leastRemoteness = remoteness(town, town.offKm - SQUARE.fromCentreKm, radiusKm);
      return { town, position: toLonLat(town), radiusKm, withinKm, leastRemoteness };
    });
  }).sort((a, b) => a.leastRemoteness - b.leastRemoteness);
}

/** `nearestTown` for thousands of positions that crowd together, as a city's hotels do. */
export function townFinder(
  index: PlacesAround,
  reachKm: number,
): (position: LonLat, countryCode: string) => PlaceAround | null {
  const contendersOfSquare: Record<string, Contender[]> = {};
  return (from, countryCode) => {
    const x = Math.round(from[0] / SQUARE.degrees);
    const y = Math.round(from[1] / SQUARE.degrees);
    const centre: LonLat = [x * SQUARE.degrees, y * SQUARE.degrees];
    const contenders = (contendersOfSquare[`${x} ${y}`] ??= contendersRound(
      index,
      centre,
      reachKm,
    ));
    let best: { town: PlaceAround; offKm: number } | null = null;
    let least = Infinity;
    for (const { town, position, radiusKm, withinKm, leastRemoteness } of contenders) {
      if (leastRemoteness >= least) {
        break;
      }
      const offKm = kmBetween(from, position);
      const own = remoteness(town, offKm, radiusKm);
      if (own < least && offKm <= withinKm && town.countryCode === countryCode) {
        best = { town, offKm };
        least = own;
      }
    }
    return best && { ...best.town, offKm: best.offKm };
  };
}
