import type { PlaceKind } from '@sulear/core/contract';
import type { LonLat } from '@sulear/core/geo';
import { leastBy } from '@sulear/core/itinerary';
import { prominenceOf } from '@sulear/core/places';
import type { PlaceAround, PlaceIndex } from './place-index.ts';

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

/** From -1 at a town's centre to 0 at its edge, and from there the km beyond it. */
function remoteness(town: PlaceAround): number {
  const radiusKm = RADIUS_KM_PER_ROOT_PERSON * 10 ** (prominenceOf(town) / 2);
  const km = town.kind === 'hamlet' ? town.offKm * HAMLET_HANDICAP : town.offKm;
  return km < radiusKm ? km / radiusKm - 1 : km - radiusKm;
}

/** The town that a position is in or nearest to. One across the border never counts. */
export function nearestTown(
  index: PlaceIndex,
  position: LonLat,
  countryCode: string,
): PlaceAround | null {
  const towns = REACH.flatMap(([withinKm, kinds]) => index.around(position, withinKm, kinds));
  return leastBy(
    towns.filter(town => town.countryCode === countryCode),
    remoteness,
  );
}
