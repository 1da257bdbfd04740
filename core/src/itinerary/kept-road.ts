import type Flatbush from 'flatbush';
import type { LegAnswer } from '../contract/index.ts';
import { straightLineKm, type Projection } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import {
  joinCourses,
  NEAR_ROAD_KM,
  projectOnCourse,
  roadCourse,
  sliceCourse,
  type Course,
} from './course.ts';
import { endsOfKey, pointKey } from './leg-key.ts';
import { groupBy, leastBy } from './lists.ts';
import { boxAround, indexBoxes } from './nearby.ts';

/** A deleted stop that bent the way more than roads usually bend was a detour, not the way. */
const MAX_BEND = 1.27;

interface OldRoad {
  course: Course;
  from: Point;
  to: Point;
  /** For any point near the road, its distances to the two ends add up to no more than this. */
  reachKm: number;
}

// A phone can be offline for days, and each edit would project the same pins again.
const projections = new WeakMap<Course, Map<string, Projection>>();

function placeOn({ course, from, to, reachKm }: OldRoad, point: Point): number | null {
  const key = pointKey(point);
  if (key === pointKey(from)) {
    return 0;
  }
  if (key === pointKey(to)) {
    return course.lengthKm;
  }
  if (straightLineKm(from, point) + straightLineKm(point, to) > reachKm) {
    return null;
  }
  const known = projections.get(course) ?? new Map<string, Projection>();
  const projection = known.get(key) ?? projectOnCourse(course, point);
  projections.set(course, known.set(key, projection));
  return projection.offKm <= NEAR_ROAD_KM ? projection.atKm : null;
}

/** The road answers that a trip no longer asks for, from which its unanswered legs can borrow. */
export class ReplacedRoads {
  private readonly roads: OldRoad[] = [];
  private readonly byStart: Map<string, OldRoad[]>;
  private readonly index: Flatbush | null;

  constructor(answers: ReadonlyMap<string, LegAnswer>, wanted: ReadonlySet<string>) {
    answers.forEach((answer, key) => {
      if (answer.state === 'ok' && !wanted.has(key)) {
        const [from, to] = endsOfKey(key);
        const { distanceKm, offRoadKm } = answer;
        const reachKm = distanceKm + offRoadKm.from + offRoadKm.to + 2 * NEAR_ROAD_KM;
        this.roads.push({ course: roadCourse(answer), from, to, reachKm });
      }
    });
    this.byStart = groupBy(this.roads, road => pointKey(road.from));
    this.index = indexBoxes(this.roads.map(road => boxAround(road.from, road.reachKm)));
  }

  between(from: Point, to: Point): Course | null {
    if (!this.index) {
      return null;
    }
    const sameEnds = this.leaving(from).find(road => pointKey(road.to) === pointKey(to));
    if (sameEnds) {
      return sameEnds.course;
    }
    const ends = this.placesOf(to);
    const starts = ends.size > 0 ? [...this.placesOf(from)] : [];
    const courses = starts.flatMap(([first, fromKm]) => {
      const chain = this.chain(first, from, to, ends);
      const slices = chain.map((road, at) =>
        sliceCourse(road.course, at === 0 ? fromKm : 0, ends.get(road) ?? road.course.lengthKm),
      );
      return slices.length > 0 ? [joinCourses(slices)] : [];
    });
    return leastBy(courses, course => course.lengthKm);
  }

  private leaving(point: Point): OldRoad[] {
    return this.byStart.get(pointKey(point)) ?? [];
  }

  private placesOf(point: Point): Map<OldRoad, number> {
    const places = new Map<OldRoad, number>();
    for (const at of this.index?.search(point.lon, point.lat, point.lon, point.lat) ?? []) {
      const road = this.roads[at]!;
      const atKm = placeOn(road, point);
      if (atKm !== null) {
        places.set(road, atKm);
      }
    }
    return places;
  }

  /** The roads from `first`, through deleted stops, to one of `ends`; none when there is no way. */
  private chain(first: OldRoad, from: Point, to: Point, ends: Map<OldRoad, number>): OldRoad[] {
    const seen = new Set<OldRoad>();
    const follow = (road: OldRoad, start: Point, allowedKm: number): OldRoad[] => {
      if (ends.has(road)) {
        return [road];
      }
      const leftKm = allowedKm - straightLineKm(start, road.to);
      if (seen.has(road) || straightLineKm(road.to, to) > leftKm) {
        return [];
      }
      seen.add(road);
      const rest = this.leaving(road.to)
        .map(next => follow(next, road.to, leftKm))
        .find(roads => roads.length > 0);
      return rest ? [road, ...rest] : [];
    };
    return follow(first, from, straightLineKm(from, to) * MAX_BEND);
  }
}
