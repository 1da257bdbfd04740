import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { straightLineKm, type Projection } from '../geo/index.ts';
import type { CalendarDay, Point } from '../records/index.ts';
import { certaintyOf } from './certainty.ts';
import { NEAR_ROAD_KM, projectOnCourse } from './course.ts';
import { canPass, drivenKmOn } from './legs.ts';
import { wholeLeg } from './road-facts.ts';
import { nextStopAfter } from './stop-order.ts';
import { dayOn } from './today.ts';
import type { Certainty, Itinerary, Leg, PlannedStop, Slice } from './types.ts';

/** Legs whose distances from a position differ by less are on one road. */
const SAME_ROAD_KM = 0.2;
/** A shorter move may be the position wandering, or a turn round a forecourt. */
const REAL_MOVE_KM = 0.3;

type PlaceOnLeg = Projection & { leg: Leg };

/** A position, and the two ends of the last real move that led to it. */
export interface Fix extends Point {
  trail?: [from: Point, to: Point];
}

export interface RoadAhead extends Certainty {
  stop: PlannedStop;
  stopKm: number;
  /** Null when none is mapped on the known road ahead. */
  fuelKm: number | null;
  /** From here to the trip's end. */
  slices: Slice[];
}

/** The fix after the phone gives a new position. */
export function movedTo(last: Fix | null, { lat, lon }: Point): Fix {
  const point = { lat, lon };
  const trail = last?.trail ?? [point, point];
  return {
    ...point,
    trail: straightLineKm(trail[1], point) >= REAL_MOVE_KM ? [trail[1], point] : trail,
  };
}

export function legsAhead({ legs, lastReached }: Itinerary): Leg[] {
  return legs.slice(lastReached?.index ?? 0);
}

/** A point's place on each leg that takes the road nearest to it, in driving order. */
export function placesOnRoad(legs: readonly Leg[], point: Point): PlaceOnLeg[] {
  const places = legs
    .filter(leg => leg.onRoad && canPass(leg, point, NEAR_ROAD_KM))
    .map(leg => ({ leg, ...projectOnCourse(leg.course, point) }))
    .filter(place => place.offKm <= NEAR_ROAD_KM);
  const nearestKm = Math.min(...places.map(place => place.offKm));
  return places.filter(place => place.offKm <= nearestKm + SAME_ROAD_KM);
}

/**
 * Where a position is on the route ahead. On a road that is driven twice the direction of travel
 * decides, then the leg that is nearest to today's drive, and then the earlier.
 */
export function whereOnRoute(
  itinerary: Itinerary,
  fix: Fix,
  today: CalendarDay | null,
): PlaceOnLeg | null {
  const places = placesOnRoad(legsAhead(itinerary), fix);
  const driving = (today && dayOn(itinerary, today)?.slices) || [];
  const isBackwards = ({ course }: Leg): boolean => {
    const [from, to] = (fix.trail ?? []).map(point => projectOnCourse(course, point).atKm);
    return to! < from!;
  };
  return places.length > 1
    ? minBy(
        places,
        ({ leg }) =>
          2 * Number(isBackwards(leg)) + Number(!driving.some(slice => slice.leg === leg)),
      )!
    : (places[0] ?? null);
}

function kmToFuel(slices: readonly Slice[]): number | null {
  let km = 0;
  for (const slice of slices) {
    if (!slice.leg.onRoad) {
      break;
    }
    const toKm = slice.leg.course.fuelAtKm.find(atKm => atKm >= slice.fromKm);
    if (toKm !== undefined) {
      return Math.round(km + drivenKmOn({ ...slice, toKm }));
    }
    km += drivenKmOn(slice);
  }
  return null;
}

/**
 * The road to the next stop and the next mapped fuel, from a position or, with none, from the last
 * stop reached. Null off the route, and at its end.
 */
export function roadAhead(
  itinerary: Itinerary,
  fix: Fix | null,
  today: CalendarDay | null = null,
): RoadAhead | null {
  const [first] = legsAhead(itinerary);
  const place = fix ? whereOnRoute(itinerary, fix, today) : first && { leg: first, atKm: 0 };
  if (!place) {
    return null;
  }
  const { leg, atKm } = place;
  const stop = nextStopAfter(itinerary.stops, leg.from.index)!;
  const legs = itinerary.legs.slice(leg.from.index, stop.index);
  const slices = itinerary.legs.slice(leg.from.index).map(wholeLeg);
  slices[0]!.fromKm = atKm;
  return {
    stop,
    stopKm: fix
      ? Math.round(sumBy(slices.slice(0, legs.length), drivenKmOn))
      : sumBy(legs, each => each.km),
    ...certaintyOf(legs),
    fuelKm: kmToFuel(slices),
    slices,
  };
}
