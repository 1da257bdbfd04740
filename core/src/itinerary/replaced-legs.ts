import { minBy } from 'es-toolkit/array/minBy';
import type Flatbush from 'flatbush';
import type { LegAnswer } from '../contract/index.ts';
import { straightLineKm, type Projection } from '../geo/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { Point } from '../records/index.ts';
import {
  BED_REACH_KM,
  joinCourses,
  NEAR_ROAD_KM,
  projectPin,
  roadCourse,
  sliceCourse,
  type Course,
} from './course.ts';
import { endsOfKey, pointKey } from './leg-key.ts';
import { boxAround, indexBoxes } from './nearby.ts';

/** A deleted stop that bent the route more than roads usually bend was a detour. */
const MAX_BEND = 1.27;

interface OldLeg {
  course: Course;
  from: Point;
  to: Point;
  /** For any point of the road, its distances to the two ends add up to no more than this. */
  reachKm: number;
}

function placeOn(
  { course, from, to, reachKm }: OldLeg,
  point: Point,
  nearKm: number,
): Projection | null {
  const key = pointKey(point);
  if (key === pointKey(from) || key === pointKey(to)) {
    return { atKm: key === pointKey(from) ? 0 : course.lengthKm, offKm: 0 };
  }
  const throughKm = straightLineKm(from, point) + straightLineKm(point, to);
  return throughKm > reachKm + 2 * nearKm ? null : projectPin(course, point);
}

/** The road answers that a trip no longer asks for, from which its unanswered legs can borrow. */
export class ReplacedLegs {
  private readonly legs: OldLeg[] = [];
  private readonly byStart: Map<string, OldLeg[]>;
  private readonly beds: ReadonlySet<string>;
  private readonly index: Flatbush | null;

  /** `beds` has the `pointKey` of each stop that was picked for being beside the road. */
  constructor(
    answers: ReadonlyMap<string, LegAnswer>,
    wanted: ReadonlySet<string>,
    beds: ReadonlySet<string>,
  ) {
    this.beds = beds;
    answers.forEach((answer, key) => {
      if (answer.state === 'ok' && !wanted.has(key)) {
        const [from, to] = endsOfKey(key);
        const { distanceKm, offRoadKm } = answer;
        const reachKm = distanceKm + offRoadKm.from + offRoadKm.to;
        this.legs.push({ course: roadCourse(answer), from, to, reachKm });
      }
    });
    this.byStart = groupInMap(this.legs, leg => pointKey(leg.from));
    this.index = indexBoxes(this.legs.map(leg => boxAround(leg.from, leg.reachKm + BED_REACH_KM)));
  }

  /** The course with the fewest `faults`, and among those the shortest. */
  between(from: Point, to: Point, faults: (course: Course) => number): Course | null {
    if (!this.index) {
      return null;
    }
    const best = (courses: Course[]): Course | null =>
      courses.length > 1
        ? minBy(
            courses.sort((a, b) => a.lengthKm - b.lengthKm),
            faults,
          )!
        : (courses[0] ?? null);
    const sameEnds = this.leaving(from).filter(leg => pointKey(leg.to) === pointKey(to));
    if (sameEnds.length > 0) {
      return best(sameEnds.map(leg => leg.course));
    }
    const ends = this.placesOf(to);
    const starts = ends.size > 0 ? [...this.placesOf(from)] : [];
    const courses = starts.flatMap(([first, fromKm]) => {
      const chain = this.chain(first, from, to, ends);
      const slices = chain.map((leg, at) =>
        sliceCourse(leg.course, at === 0 ? fromKm : 0, ends.get(leg) ?? leg.course.lengthKm),
      );
      return slices.length > 0 ? [joinCourses(slices)] : [];
    });
    return best(courses);
  }

  private leaving(point: Point): OldLeg[] {
    return this.byStart.get(pointKey(point)) ?? [];
  }

  private placesOf(point: Point): Map<OldLeg, number> {
    const nearKm = this.beds.has(pointKey(point)) ? BED_REACH_KM : NEAR_ROAD_KM;
    const places = this.index!.search(point.lon, point.lat, point.lon, point.lat).flatMap(at => {
      const place = placeOn(this.legs[at]!, point, nearKm);
      return place ? [{ leg: this.legs[at]!, ...place }] : [];
    });
    // A bed belongs to the road that passes nearest to it.
    const reachKm = Math.min(nearKm, ...places.map(({ offKm }) => offKm + NEAR_ROAD_KM));
    return new Map(
      places.filter(({ offKm }) => offKm <= reachKm).map(({ leg, atKm }) => [leg, atKm]),
    );
  }

  /** The legs from `first`, through deleted stops, to one of `ends`; none when they do not connect. */
  private chain(first: OldLeg, from: Point, to: Point, ends: Map<OldLeg, number>): OldLeg[] {
    const seen = new Set<OldLeg>();
    const follow = (leg: OldLeg, start: Point, allowedKm: number): OldLeg[] => {
      if (ends.has(leg)) {
        return [leg];
      }
      const leftKm = allowedKm - straightLineKm(start, leg.to);
      if (seen.has(leg) || straightLineKm(leg.to, to) > leftKm) {
        return [];
      }
      seen.add(leg);
      const rest = this.leaving(leg.to)
        .map(next => follow(next, leg.to, leftKm))
        .find(legs => legs.length > 0);
      return rest ? [leg, ...rest] : [];
    };
    return follow(first, from, straightLineKm(from, to) * MAX_BEND);
  }
}
