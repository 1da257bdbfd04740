import { bboxOf, onceEach, straightLineKm, widenBox, type Projection } from '../geo/index.ts';
import type { CalendarDay, Point } from '../records/index.ts';
import { projectOnCourse, type Course } from './course.ts';
import { drivenKmOn } from './legs.ts';
import { indexBoxes } from './nearby.ts';
import { roadAhead, type Fix } from './road-ahead.ts';
import type { Itinerary, Slice } from './types.ts';

export const BESIDE_ROAD_KM = 10;
/** A long day's drive. */
export const LOOK_AHEAD_KM = 800;
export const LOOK_AROUND_KM = 150;
/** What was passed this recently is still at hand, as all of a town is to one who is in it. */
export const JUST_PASSED_KM = 1;
const VERTICES_IN_A_BOX = 32;

export interface PlaceAhead<T> {
  place: T;
  /** Along the road to its turn-off, or else in a straight line. */
  km: number;
  /** From the road; 0 when `km` is a straight line. */
  offKm: number;
}

export interface PlacesAhead<T> {
  /** False off the route, and where its road is not known. */
  byRoad: boolean;
  /** The nearest first. */
  places: PlaceAhead<T>[];
}

/** Places each of the points beside a road once, since a moving position asks again and again. */
const finderOf = onceEach((points: readonly Point[]) => {
  const index = indexBoxes(points.map(({ lat, lon }) => [lon, lat, lon, lat]));
  return onceEach((course: Course) => {
    const { line } = course.measured();
    const beside = new Map<number, Projection>();
    for (let first = 0; first < line.length - 1; first += VERTICES_IN_A_BOX) {
      const last = Math.min(first + VERTICES_IN_A_BOX, line.length - 1);
      const box = widenBox(bboxOf(line.slice(first, last + 1))!, BESIDE_ROAD_KM);
      for (const at of index?.search(...box) ?? []) {
        const place = projectOnCourse(course, points[at]!, first, last);
        if (place.offKm < (beside.get(at)?.offKm ?? BESIDE_ROAD_KM)) {
          beside.set(at, place);
        }
      }
    }
    return beside;
  });
});

function byRoad<T extends Point>(slices: readonly Slice[], places: readonly T[]): PlaceAhead<T>[] {
  const found = new Map<number, PlaceAhead<T>>();
  let startKm = 0;
  for (const slice of slices) {
    for (const [at, { atKm, offKm }] of finderOf(places)(slice.leg.course)) {
      const km = Math.max(0, startKm + drivenKmOn({ ...slice, toKm: atKm }));
      // The first pass counts, unless the place only seemed to lie off the end of the leg before.
      const earlier = found.get(at);
      const isBetter =
        !earlier || (offKm < earlier.offKm - 1 && km - earlier.km < 2 * BESIDE_ROAD_KM);
      if (isBetter && atKm >= slice.fromKm - JUST_PASSED_KM && km <= LOOK_AHEAD_KM) {
        found.set(at, { place: places[at]!, km, offKm });
      }
    }
    startKm += drivenKmOn(slice);
  }
  return [...found.values()].sort((a, b) => a.km - b.km || a.offKm - b.offKm);
}

/** The known road ahead, to the end of the leg that a long day's drive ends on. None off the route. */
export function roadInSight(
  itinerary: Itinerary,
  fix: Fix | null,
  today: CalendarDay | null,
): Slice[] {
  const inSight: Slice[] = [];
  let km = 0;
  for (const slice of roadAhead(itinerary, fix, today)?.slices ?? []) {
    if (!slice.leg.onRoad || km > LOOK_AHEAD_KM) {
      break;
    }
    inSight.push(slice);
    km += drivenKmOn(slice);
  }
  return inSight;
}

/** The position or, with none, the last stop reached. */
export function standpointOf({ lastReached, stops }: Itinerary, fix: Fix | null): Point | null {
  return fix ?? (lastReached ?? stops[0])?.stop ?? null;
}

/** The places ahead of a position or, with none, of the last stop reached. */
export function placesAhead<T extends Point>(
  itinerary: Itinerary,
  fix: Fix | null,
  places: readonly T[],
  today: CalendarDay | null = null,
): PlacesAhead<T> {
  const slices = roadInSight(itinerary, fix, today);
  if (slices.length > 0) {
    return { byRoad: true, places: byRoad(slices, places) };
  }
  const here = standpointOf(itinerary, fix);
  const around = (here ? places : [])
    .map(place => ({ place, km: straightLineKm(here!, place), offKm: 0 }))
    .filter(({ km }) => km <= LOOK_AROUND_KM);
  return { byRoad: false, places: around.sort((a, b) => a.km - b.km) };
}
