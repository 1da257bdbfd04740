import { straightLineKm } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { kmThrough } from './legs.ts';
import { legsAhead, placesOnRoad } from './road-ahead.ts';
import { SAME_TOWN_KM } from './stop-places.ts';
import type { Itinerary, PlannedStop } from './types.ts';

/** Two pins this near each other are one place, picked twice. */
const SAME_PLACE_KM = 0.3;
/** A trip has to have gone this far before it can come back. */
const LEAST_LOOP_KM = 25;

/** A place among the stops for a new one, and about what it would add there. */
export interface Slot {
  index: number;
  addedKm: number;
}

/**
 * Every slot after the start and the last stop reached, the best first: on a road that passes the
 * point, else with the shortest detour. The start again closes a loop, so it goes at the end.
 */
export function slotsFor(itinerary: Itinerary, point: Point): Slot[] {
  const { stops } = itinerary;
  const kmTo = (planned?: PlannedStop): number =>
    planned ? straightLineKm(planned.stop, point) : Infinity;
  const legs = legsAhead(itinerary);
  const passing = new Map(placesOnRoad(legs, point).map(({ leg, offKm }) => [leg, 2 * offKm]));
  const lastKm = stops.length > 0 ? kmTo(stops.at(-1)) : 0;
  const closesLoop = kmTo(stops[0]) <= SAME_TOWN_KM && lastKm >= LEAST_LOOP_KM;
  const [first, onRoad, elsewhere, besideItself] = [0, 1, 2, 3];

  const onTheWay = legs.map(leg => ({
    index: leg.to.index,
    addedKm: passing.get(leg) ?? kmThrough(leg, point) - straightLineKm(leg.from.stop, leg.to.stop),
    rank: passing.has(leg) ? onRoad : elsewhere,
  }));
  const isPastTheEnd = passing.size > 0 && lastKm <= Math.min(...passing.values());
  const atEnd = {
    index: stops.length,
    addedKm: lastKm,
    rank: closesLoop || isPastTheEnd ? first : elsewhere,
  };
  return [atEnd, ...onTheWay]
    .map(({ index, addedKm, rank }) => ({
      index,
      addedKm: Math.max(0, Math.round(addedKm)),
      rank:
        Math.min(kmTo(stops[index - 1]), kmTo(stops[index])) <= SAME_PLACE_KM ? besideItself : rank,
    }))
    .sort((a, b) => a.rank - b.rank || a.addedKm - b.addedKm)
    .map(({ index, addedKm }) => ({ index, addedKm }));
}

export function bestInsertion(itinerary: Itinerary, point: Point): Slot {
  return slotsFor(itinerary, point)[0]!;
}
