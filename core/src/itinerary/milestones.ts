import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { MarkOf, Span } from '../contract/index.ts';
import { isRestOfRide } from './crossings.ts';
import type { FillUp } from './fill-ups.ts';
import { LONG_WITHOUT_FUEL_KM } from './fuel-gaps.ts';
import { drivenKmAt, drivenKmOn } from './legs.ts';
import { courseOf, factsOf, marksOf } from './road-facts.ts';
import { TOWN_KM } from './stays.ts';
import type { Crossing, Itinerary, Leg, PlannedStop, RoadNight, Slice } from './types.ts';

/** Where stations are closer together than this, none is worth naming. */
const SPARSE_FUEL_KM = 60;
/** A paved village or bridge does not end a gravel road. */
const BRIEF_ASPHALT_KM = 5;
const LEAST_GRAVEL_KM = 1;
const LEAST_CLIMB_METRES = 300;

interface NextFuel {
  /** Driven to the next fuel or, when `atLeast`, to where the known road ends. */
  km: number;
  atLeast: boolean;
}

interface NotableFuel {
  /** Null on a leg with no facts. */
  mark: MarkOf<'fuel'> | null;
  /** Null at the first fuel after a gap, when more follows soon. */
  next: NextFuel | null;
  /** The gap after it is worth a warning. */
  isLast: boolean;
  fillUp: FillUp | null;
}

type Met = { atKm: number } & (
  | { kind: 'stop'; stop: PlannedStop }
  | { kind: 'night'; night: RoadNight }
  | { kind: 'crossing'; crossing: Crossing }
  | { kind: 'toll'; mark: MarkOf<'toll'> }
  | ({ kind: 'fuel' } & NotableFuel)
  | { kind: 'gravel'; lengthKm: number; ref: string | null }
  | { kind: 'highest'; metres: number }
);

/** `atKm` is its place on `courseOf(slices)`, and `km` what has been driven by then, whole. */
export type Milestone = Met & { km: number };

function isOn({ leg, fromKm, toKm }: Slice, atKm: number): boolean {
  return atKm >= fromKm && (atKm < toKm || toKm >= leg.course.lengthKm);
}

function fuelAfter(legs: readonly Leg[], leg: Leg, station: number): NextFuel {
  let km = -drivenKmAt(leg, leg.course.fuelAtKm[station]!);
  for (let on: Leg | undefined = leg; on?.onRoad; on = legs[on.to.index]) {
    const next = on.course.fuelAtKm[on === leg ? station + 1 : 0];
    km += drivenKmAt(on, next ?? on.course.lengthKm);
    if (next !== undefined) {
      return { km: Math.round(km), atLeast: false };
    }
  }
  return { km: Math.round(km), atLeast: true };
}

/** The stations to fill up at, and those at the ends of each length with little fuel, one to a town. */
function notableFuel({ legs, rangeKm }: Itinerary, leg: Leg, fillUps: readonly FillUp[]): Met[] {
  const { fuelAtKm } = leg.course;
  const marks = new Map(marksOf(leg.course, 'fuel').map(mark => [mark.atKm, mark]));
  const fills = new Map(fillUps.filter(each => each.leg === leg).map(each => [each.atKm, each]));
  const longKm = Math.min(LONG_WITHOUT_FUEL_KM, (rangeKm ?? Infinity) / 2);
  const gaps = fuelAtKm.map((_, station) => {
    const next = fuelAfter(legs, leg, station);
    return next.km >= Math.min(SPARSE_FUEL_KM, longKm) ? next : null;
  });
  const gapStarts = fuelAtKm.filter((_, station) => gaps[station]);
  return fuelAtKm.flatMap((atKm, station): Met[] => {
    const next = gaps[station] ?? null;
    const endsAGap =
      drivenKmOn({ leg, fromKm: fuelAtKm[station - 1] ?? 0, toKm: atKm }) >= SPARSE_FUEL_KM &&
      !gapStarts.some(km => km > atKm && km - atKm < TOWN_KM);
    const isLast = next !== null && next.km >= longKm;
    const fillUp = fills.get(atKm) ?? null;
    return next || endsAGap || fillUp
      ? [{ kind: 'fuel', atKm, mark: marks.get(atKm) ?? null, next, isLast, fillUp }]
      : [];
  });
}

function crossingsOn(leg: Leg): Met[] {
  return leg.crossings
    .filter(crossing => !isRestOfRide(crossing))
    .map(crossing => ({ kind: 'crossing', atKm: crossing.atKm, crossing }));
}

function metOn(itinerary: Itinerary, slice: Slice, fillUps: readonly FillUp[]): Met[] {
  const { leg, fromKm, toKm } = slice;
  const nights = leg.roadNights.filter(({ atKm }) => atKm > fromKm && atKm < toKm);
  return [
    ...crossingsOn(leg),
    ...marksOf(leg.course, 'toll').map((mark): Met => ({ kind: 'toll', atKm: mark.atKm, mark })),
    ...notableFuel(itinerary, leg, fillUps),
    ...nights.map((night): Met => ({ kind: 'night', atKm: night.atKm, night })),
  ].filter(({ atKm }) => isOn(slice, atKm));
}

function gravelRoads(spans: readonly Span[]): Met[] {
  const roads: Span[][] = [];
  for (const span of spans.filter(({ surface }) => surface === 'unpaved')) {
    const road = roads.at(-1);
    if (road && span.fromKm - road.at(-1)!.toKm < BRIEF_ASPHALT_KM) {
      road.push(span);
    } else {
      roads.push([span]);
    }
  }
  return roads.flatMap((road): Met[] => {
    const km = sumBy(road, span => span.toKm - span.fromKm);
    const { ref } = maxBy(road, span => span.toKm - span.fromKm)!;
    return km < LEAST_GRAVEL_KM
      ? []
      : [{ kind: 'gravel', atKm: road[0]!.fromKm, lengthKm: Math.round(km), ref }];
  });
}

/** What is worth knowing along any length of the route, in driving order. */
export function milestonesOf(
  itinerary: Itinerary,
  slices: readonly Slice[],
  fillUps: readonly FillUp[] = [],
): Milestone[] {
  const course = courseOf(slices);
  const met: Met[] = [];
  let startKm = 0;
  const starts = slices.map((slice, index) => {
    const atKm = startKm;
    if (index > 0 && slice.leg !== slices[index - 1]!.leg) {
      met.push({ kind: 'stop', atKm, stop: slice.leg.from });
    }
    for (const each of metOn(itinerary, slice, fillUps)) {
      met.push({ ...each, atKm: atKm + each.atKm - slice.fromKm });
    }
    startKm += slice.toKm - slice.fromKm;
    return { ...slice, atKm };
  });
  met.push(...gravelRoads(course.spans));

  const highest = factsOf(course)?.highest;
  const ends = [course.heights?.[0]?.[1] ?? 0, course.heights?.at(-1)?.[1] ?? 0];
  if (highest && highest.metres - Math.max(...ends) >= LEAST_CLIMB_METRES) {
    met.push({ kind: 'highest', ...highest });
  }

  const drivenTo = (placeKm: number): number =>
    sumBy(starts, ({ leg, fromKm, toKm, atKm }) =>
      placeKm > atKm
        ? drivenKmOn({ leg, fromKm, toKm: Math.min(toKm, fromKm + placeKm - atKm) })
        : 0,
    );
  return met
    .sort((a, b) => a.atKm - b.atKm)
    .map(each => ({ ...each, km: Math.round(drivenTo(each.atKm)) }));
}
