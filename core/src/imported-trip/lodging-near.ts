import { measureLine, nearestWithin, straightLineKm, toLonLat } from '../geo/index.ts';
import { BED_REACH_KM, canPass, type Itinerary } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { Point } from '../records/index.ts';
import { MAX_IMPORTED_LODGINGS, type ImportedLodging } from '../route-file/index.ts';
import { sortInSteps, type Steps } from '../steps/index.ts';

const SAME_PLACE_KM = 0.1;

type Named = Point & { name: string };

export interface NearLodging {
  /** Those that the trip lacks. Past the limit, the nearest to the road. */
  lodgings: ImportedLodging[];
  /** How many are near the route, and how many of those the trip has already. */
  near: number;
  known: number;
}

/** Gives a test of whether a place is one of `places`, by its name and position. */
export function isAmong(places: readonly Named[]): (place: Named) => boolean {
  const byName = groupInMap(places, ({ name }) => name);
  return place =>
    (byName.get(place.name) ?? []).some(other => straightLineKm(other, place) <= SAME_PLACE_KM);
}

/** Cuts a list of places to those that a traveller would turn off the route for. */
export function* lodgingNear(
  { stops, legs, stays }: Itinerary,
  places: readonly ImportedLodging[],
): Steps<NearLodging> {
  const onlyStop = stops.length === 1 ? [measureLine([toLonLat(stops[0]!.stop)])] : [];
  const isKnown = isAmong(stays.map(stay => stay.lodging));
  const found: { place: ImportedLodging; offKm: number }[] = [];
  let known = 0;
  for (const place of places) {
    yield;
    const roads = legs.filter(leg => canPass(leg, place, BED_REACH_KM));
    const offKm = Math.min(
      ...[...onlyStop, ...roads.map(leg => leg.course.measured())].map(
        line => nearestWithin(line, toLonLat(place), BED_REACH_KM)?.offKm ?? Infinity,
      ),
    );
    if (offKm <= BED_REACH_KM && isKnown(place)) {
      known++;
    } else if (offKm <= BED_REACH_KM) {
      found.push({ place, offKm });
    }
  }
  const nearestFirst = yield* sortInSteps(found, (a, b) => a.offKm - b.offKm);
  const room = Math.max(0, MAX_IMPORTED_LODGINGS - stays.length);
  return {
    lodgings: nearestFirst.slice(0, room).map(({ place }) => place),
    near: found.length + known,
    known,
  };
}
