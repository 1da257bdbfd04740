import { straightLineKm, type Projection } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { NEAR_ROAD_KM, projectOnCourse } from './course.ts';
import { drivenKmAt } from './legs.ts';
import { leastBy, sumBy } from './lists.ts';
import { nextStopAfter } from './progress.ts';
import type { Itinerary, Leg, PlannedStop } from './types.ts';

/** Legs whose distances from a position differ by less are on one road: the earlier is meant. */
const SAME_ROAD_KM = 0.2;

type PlaceOnLeg = Projection & { leg: Leg };

export interface RoadAhead {
  stop: PlannedStop;
  stopKm: number;
  /** An approximate leg is in `stopKm`. */
  atLeast: boolean;
  /** Null when none is mapped on the known road ahead. */
  fuelKm: number | null;
}

function legsAhead({ legs, lastReached }: Itinerary): Leg[] {
  return legs.slice(lastReached?.index ?? 0);
}

function kmThrough({ from, to }: Leg, point: Point): number {
  return straightLineKm(from.stop, point) + straightLineKm(point, to.stop);
}

/** Whether the road is long enough to pass by the point. It spares decoding most legs. */
function canPass(leg: Leg, point: Point): boolean {
  const slackKm = (leg.offRoadKm.from ?? 1) + (leg.offRoadKm.to ?? 1) + 2 * NEAR_ROAD_KM;
  return leg.onRoad && kmThrough(leg, point) <= leg.course.lengthKm + slackKm;
}

function locate(legs: readonly Leg[], point: Point): PlaceOnLeg | null {
  const places = legs
    .filter(leg => canPass(leg, point))
    .map(leg => ({ leg, ...projectOnCourse(leg.course, point) }))
    .filter(place => place.offKm <= NEAR_ROAD_KM);
  const nearestKm = Math.min(...places.map(place => place.offKm));
  return places.find(place => place.offKm <= nearestKm + SAME_ROAD_KM) ?? null;
}

/** The index at which a new stop adds least distance: never before the start or a reached stop. */
export function bestInsertion(
  itinerary: Itinerary,
  point: Point,
): { index: number; addedKm: number } {
  const legs = legsAhead(itinerary);
  const last = itinerary.stops.at(-1);
  const atEnd = {
    index: itinerary.stops.length,
    addedKm: last ? straightLineKm(last.stop, point) : 0,
  };
  const onRoad = locate(legs, point);
  const detours = onRoad
    ? [{ index: onRoad.leg.to.index, addedKm: 2 * onRoad.offKm }]
    : legs.map(leg => ({
        index: leg.to.index,
        addedKm: kmThrough(leg, point) - straightLineKm(leg.from.stop, leg.to.stop),
      }));
  const { index, addedKm } = leastBy([atEnd, ...detours], option => option.addedKm)!;
  return { index, addedKm: Math.max(0, Math.round(addedKm)) };
}

function kmToFuel(legs: readonly Leg[], place: PlaceOnLeg): number | null {
  let km = -drivenKmAt(place.leg, place.atKm);
  for (const leg of legs.slice(place.leg.from.index)) {
    if (!leg.onRoad) {
      break;
    }
    const fuelAtKm = leg.course.fuelAtKm.find(atKm => leg !== place.leg || atKm >= place.atKm);
    if (fuelAtKm !== undefined) {
      return Math.round(km + drivenKmAt(leg, fuelAtKm));
    }
    km += leg.km;
  }
  return null;
}

/**
 * The road distances to the next stop and the next mapped fuel, from a position or, with none,
 * from the last stop reached. Null off the route, and at its end.
 */
export function roadAhead(itinerary: Itinerary, position: Point | null): RoadAhead | null {
  const ahead = legsAhead(itinerary);
  const place = position
    ? locate(ahead, position)
    : ahead[0] && { leg: ahead[0], atKm: 0, offKm: 0 };
  if (!place) {
    return null;
  }
  const stop = nextStopAfter(itinerary.stops, place.leg.from.index)!;
  const legs = itinerary.legs.slice(place.leg.from.index, stop.index);
  return {
    stop,
    stopKm: Math.max(0, Math.round(sumBy(legs, leg => leg.km) - drivenKmAt(place.leg, place.atKm))),
    atLeast: legs.some(leg => leg.approximate),
    fuelKm: kmToFuel(itinerary.legs, place),
  };
}
