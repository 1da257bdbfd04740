import type { Height, LegPart, LegTown, Mark, RoadLeg, Span } from '../contract/index.ts';
import {
  decodePolyline,
  measuredOnce,
  onceEach,
  projectOnLine,
  sliceLine,
  straightLineKm,
  toLonLat,
  type Line,
  type MeasuredLine,
  type Projection,
} from '../geo/index.ts';
import { countBefore, runningSums } from '../lists/index.ts';
import type { Point } from '../records/index.ts';
import { pointKey } from './leg-key.ts';

const STRAIGHT_LINE_KMH = 60;
export const NEAR_ROAD_KM = 2;
/** How far a traveller turns off the road for a bed. */
export const BED_REACH_KM = 25;
/** Sums of km differ by less than this only through rounding. */
const SAME_PLACE_KM = 1e-6;

type CoursePart = Omit<LegPart, 'countryCode'> & { countryCode: string | null };

/** Where a leg goes: by its own road, by a slice of replaced legs, or in a straight line. */
export interface Course {
  lengthKm: number;
  parts: readonly CoursePart[];
  fuelAtKm: readonly number[];
  towns: readonly LegTown[];
  /** False when any of it is a straight line, or a road stored before legs had spans and marks. */
  hasFacts: boolean;
  /** They always cover the course. With no facts they are its parts, of unknown surface. */
  spans: readonly Span[];
  marks: readonly Mark[];
  heights: readonly Height[] | null;
  /** Decoded on first use: planning itself needs no geometry. */
  measured: () => MeasuredLine;
}

function lazily(line: () => Line): () => MeasuredLine {
  let measured: MeasuredLine | undefined;
  return () => (measured ??= measuredOnce(line()));
}

function unknownSpans(parts: readonly CoursePart[]): Span[] {
  let toKm = 0;
  return parts.map(({ km, minutes, ferry }) => {
    const fromKm = toKm;
    toKm += km;
    return { fromKm, toKm, minutes, ref: null, surface: ferry ? 'ferry' : 'unknown' };
  });
}

export const roadCourse = onceEach((answer: RoadLeg): Course => {
  const whole = {
    countryCode: null,
    km: answer.distanceKm,
    minutes: answer.durationMin,
    ferry: false,
  };
  const parts = answer.parts.length > 0 ? answer.parts : [whole];
  const hasFacts = answer.spans.length > 0 || answer.distanceKm === 0;
  return {
    lengthKm: answer.distanceKm,
    parts,
    fuelAtKm: answer.fuelAtKm,
    towns: answer.towns,
    hasFacts,
    spans: hasFacts ? answer.spans : unknownSpans(parts),
    marks: answer.marks,
    heights: answer.heights,
    measured: lazily(() => decodePolyline(answer.polyline)),
  };
});

export function straightCourse(from: Point, to: Point): Course {
  const km = straightLineKm(from, to);
  const parts = [{ countryCode: null, km, minutes: (km / STRAIGHT_LINE_KMH) * 60, ferry: false }];
  return {
    lengthKm: km,
    parts,
    fuelAtKm: [],
    towns: [],
    hasFacts: false,
    spans: unknownSpans(parts),
    marks: [],
    heights: null,
    measured: lazily(() => [toLonLat(from), toLonLat(to)]),
  };
}

/** A drawn line is a little shorter than its road, so places on it are scaled. */
function lineKmPerRoadKm(course: Pick<Course, 'lengthKm' | 'measured'>): number {
  return (course.lengthKm && course.measured().lengthKm / course.lengthKm) || 1;
}

/** The whole course gives its own line, so that work on that is done once. */
export function courseLine(
  course: Pick<Course, 'lengthKm' | 'measured'>,
  fromKm: number,
  toKm: number,
): Line {
  const { line } = course.measured();
  if (fromKm === 0 && toKm > course.lengthKm - SAME_PLACE_KM && line.length > 1) {
    return line;
  }
  const scale = lineKmPerRoadKm(course);
  return sliceLine(course.measured(), fromKm * scale, toKm * scale);
}

export function pointOnCourse(course: Course, atKm: number): Point {
  const [lon, lat] = courseLine(course, atKm, atKm)[0]!;
  return { lat, lon };
}

export function projectOnCourse(
  course: Course,
  point: Point,
  firstVertex?: number,
  lastVertex?: number,
): Projection {
  const { atKm, offKm } = projectOnLine(
    course.measured(),
    toLonLat(point),
    firstVertex,
    lastVertex,
  );
  return { atKm: atKm / lineKmPerRoadKm(course), offKm };
}

const projectionsOn = onceEach(() => new Map<string, Projection>());

/** For a stop or an entry, which every edit would otherwise project again. */
export function projectPin(course: Course, pin: Point): Projection {
  const known = projectionsOn(course);
  const key = pointKey(pin);
  return known.get(key) ?? known.set(key, projectOnCourse(course, pin)).get(key)!;
}

const spanStarts = onceEach((course: Course) => runningSums(course.spans, span => span.minutes));

/** The time under way from a course's start to a place on it. */
export function minutesAt(course: Course, atKm: number): number {
  const passed = countBefore(course.spans, span => span.toKm <= atKm);
  const span = course.spans[passed];
  const share = span ? Math.max(0, atKm - span.fromKm) / (span.toKm - span.fromKm || 1) : 0;
  return spanStarts(course)[passed]! + (span?.minutes ?? 0) * share;
}

export function kmAfter(course: Course, minutes: number): number {
  const starts = spanStarts(course);
  const passed = Math.max(0, countBefore(starts, start => start <= minutes) - 1);
  const span = course.spans[passed];
  return span
    ? span.fromKm + ((span.toKm - span.fromKm) * (minutes - starts[passed]!)) / (span.minutes || 1)
    : course.lengthKm;
}

/** The height in metres at a place, on the slope between the two heights beside it. */
export function heightAt(heights: readonly Height[], atKm: number): number {
  const next = countBefore(heights, height => height[0] < atKm);
  if (next === 0 || next === heights.length) {
    return heights[Math.max(0, next - 1)]?.[1] ?? 0;
  }
  const [fromKm, from] = heights[next - 1]!;
  const [toKm, to] = heights[next]!;
  return from + Math.round(((to - from) * (atKm - fromKm)) / (toKm - fromKm));
}

function sliceSpan(span: Span, fromKm: number, toKm: number): Span[] {
  const start = Math.max(Math.min(fromKm, toKm), span.fromKm);
  const end = Math.min(Math.max(fromKm, toKm), span.toKm);
  if (end <= start) {
    return [];
  }
  const minutes = (span.minutes * (end - start)) / (span.toKm - span.fromKm);
  return toKm < fromKm
    ? [{ ...span, fromKm: fromKm - end, toKm: fromKm - start, minutes }]
    : [{ ...span, fromKm: start - fromKm, toKm: end - fromKm, minutes }];
}

function sliceMark(course: Course, mark: Mark, fromKm: number, toKm: number): Mark[] {
  const backwards = toKm < fromKm;
  const [low, high] = backwards ? [toKm, fromKm] : [fromKm, toKm];
  if (mark.kind === 'ferry') {
    const start = Math.max(low, mark.atKm);
    const end = Math.min(high, mark.atKm + mark.km);
    if (end - start < SAME_PLACE_KM) {
      return [];
    }
    const boardsAt = backwards ? end : start;
    const { lat, lon } = boardsAt === mark.atKm ? mark : pointOnCourse(course, boardsAt);
    return [{ ...mark, lat, lon, atKm: Math.abs(boardsAt - fromKm), km: end - start }];
  }
  // A mark on a cut goes with the road after it, so that no toll is paid twice.
  const toTheEnd = low < high && high > course.lengthKm - SAME_PLACE_KM;
  if (mark.atKm < low || (mark.atKm >= high && !toTheEnd)) {
    return [];
  }
  const atKm = Math.abs(mark.atKm - fromKm);
  return mark.kind === 'border' && backwards
    ? [{ ...mark, atKm, from: mark.to, to: mark.from }]
    : [{ ...mark, atKm }];
}

/** The heights between two places and at both, with their km unchanged. */
export function sliceHeights(heights: readonly Height[], low: number, high: number): Height[] {
  const between = heights.filter(([km]) => km > low && km < high);
  return [[low, heightAt(heights, low)], ...between, [high, heightAt(heights, high)]];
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
    const [from, to] = [Math.max(low, end - part.km), Math.min(high, end)];
    const minutes = minutesAt(course, to) - minutesAt(course, from);
    return to > from ? [{ ...part, km: to - from, minutes }] : [];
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
    hasFacts: course.hasFacts,
    spans: inOrder(course.spans.flatMap(span => sliceSpan(span, fromKm, toKm))),
    marks: inOrder(course.marks.flatMap(mark => sliceMark(course, mark, fromKm, toKm))).sort(
      (a, b) => a.atKm - b.atKm,
    ),
    heights:
      course.heights &&
      inOrder(sliceHeights(course.heights, low, high)).map(([km, metres]) => [
        Math.abs(km - fromKm),
        metres,
      ]),
    measured: lazily(() => inOrder([...courseLine(course, low, high)])),
  };
}

export function joinCourses(courses: readonly Course[]): Course {
  const starts = [0];
  courses.forEach((course, index) => starts.push(starts[index]! + course.lengthKm));
  const moved = <T extends { atKm: number }>(items: readonly T[], index: number): T[] =>
    items.map(item => ({ ...item, atKm: item.atKm + starts[index]! }));
  const heights = courses.flatMap((course, index) =>
    (course.heights ?? []).map(([km, metres]): Height => [km + starts[index]!, metres]),
  );
  const hasHeights = courses.every(course => course.heights || course.lengthKm === 0);
  return {
    lengthKm: starts[courses.length]!,
    parts: courses.flatMap(course => course.parts),
    fuelAtKm: courses.flatMap((course, index) => course.fuelAtKm.map(km => km + starts[index]!)),
    towns: courses.flatMap((course, index) => moved(course.towns, index)),
    hasFacts: courses.every(course => course.hasFacts),
    spans: courses.flatMap((course, index) =>
      course.spans.map(span => ({
        ...span,
        fromKm: span.fromKm + starts[index]!,
        toKm: span.toKm + starts[index]!,
      })),
    ),
    marks: courses.flatMap((course, index) => moved(course.marks, index)),
    heights: hasHeights && heights.length > 0 ? heights : null,
    measured: lazily(() => courses.flatMap(course => course.measured().line)),
  };
}
