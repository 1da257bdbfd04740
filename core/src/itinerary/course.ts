import type { LegPart, LegTown, RoadLeg } from '../contract/index.ts';
import {
  decodePolyline,
  measureLine,
  projectOnLine,
  sliceLine,
  straightLineKm,
  toLonLat,
  type Line,
  type MeasuredLine,
  type Projection,
} from '../geo/index.ts';
import type { Point } from '../records/index.ts';

const STRAIGHT_LINE_KMH = 60;
export const NEAR_ROAD_KM = 2;

export type CoursePart = Omit<LegPart, 'countryCode'> & { countryCode: string | null };

/** Where a leg goes: by its own road, by a slice of replaced legs, or in a straight line. */
export interface Course {
  lengthKm: number;
  parts: readonly CoursePart[];
  fuelAtKm: readonly number[];
  towns: readonly LegTown[];
  /** Decoded on first use: planning itself needs no geometry. */
  measured: () => MeasuredLine;
}

function lazily(line: () => Line): () => MeasuredLine {
  let measured: MeasuredLine | undefined;
  return () => (measured ??= measureLine(line()));
}

const roadCourses = new WeakMap<RoadLeg, Course>();

export function roadCourse(answer: RoadLeg): Course {
  let course = roadCourses.get(answer);
  if (!course) {
    const whole = {
      countryCode: null,
      km: answer.distanceKm,
      minutes: answer.durationMin,
      ferry: false,
    };
    course = {
      lengthKm: answer.distanceKm,
      parts: answer.parts.length > 0 ? answer.parts : [whole],
      fuelAtKm: answer.fuelAtKm,
      towns: answer.towns,
      measured: lazily(() => decodePolyline(answer.polyline)),
    };
    roadCourses.set(answer, course);
  }
  return course;
}

export function straightCourse(from: Point, to: Point): Course {
  const km = straightLineKm(from, to);
  return {
    lengthKm: km,
    parts: [{ countryCode: null, km, minutes: (km / STRAIGHT_LINE_KMH) * 60, ferry: false }],
    fuelAtKm: [],
    towns: [],
    measured: lazily(() => [toLonLat(from), toLonLat(to)]),
  };
}

/** A drawn line is a little shorter than its road, so places on it are scaled. */
function lineKmPerRoadKm(course: Course): number {
  return (course.lengthKm && course.measured().lengthKm / course.lengthKm) || 1;
}

export function courseLine(course: Course, fromKm: number, toKm: number): Line {
  const scale = lineKmPerRoadKm(course);
  return sliceLine(course.measured(), fromKm * scale, toKm * scale);
}

export function projectOnCourse(course: Course, point: Point): Projection {
  const { atKm, offKm } = projectOnLine(course.measured(), toLonLat(point));
  return { atKm: atKm / lineKmPerRoadKm(course), offKm };
}

/** Driven backwards when `toKm` comes before `fromKm`. */
export function sliceCourse(course: Course, fromKm: number, toKm: number): Course {
  const low = Math.min(fromKm, toKm);
  const high = Math.max(fromKm, toKm);
  const inOrder = <T>(items: T[]): T[] => (toKm < fromKm ? items.reverse() : items);
  const inside = (km: number): boolean => km >= low && km <= high;
  let end = 0;
  const parts = course.parts.flatMap(part => {
    end += part.km;
    const km = Math.min(high, end) - Math.max(low, end - part.km);
    return km > 0 ? [{ ...part, km, minutes: (part.minutes * km) / part.km }] : [];
  });
  return {
    lengthKm: high - low,
    parts: inOrder(parts),
    fuelAtKm: inOrder(course.fuelAtKm.filter(inside).map(km => Math.abs(km - fromKm))),
    towns: inOrder(
      course.towns
        .filter(town => inside(town.atKm))
        .map(town => ({ ...town, atKm: Math.abs(town.atKm - fromKm) })),
    ),
    measured: lazily(() => inOrder(courseLine(course, low, high))),
  };
}

export function joinCourses(courses: readonly Course[]): Course {
  const starts = [0];
  courses.forEach((course, index) => starts.push(starts[index]! + course.lengthKm));
  return {
    lengthKm: starts[courses.length]!,
    parts: courses.flatMap(course => course.parts),
    fuelAtKm: courses.flatMap((course, index) => course.fuelAtKm.map(km => km + starts[index]!)),
    towns: courses.flatMap((course, index) =>
      course.towns.map(town => ({ ...town, atKm: town.atKm + starts[index]! })),
    ),
    measured: lazily(() => courses.flatMap(course => course.measured().line)),
  };
}
