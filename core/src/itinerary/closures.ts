import {
  measureLine,
  onceEach,
  positionAt,
  projectOnLine,
  straightLineKm,
  toLonLat,
  toPoint,
  type MeasuredLine,
} from '../geo/index.ts';
import { compareText, type Closure, type Point, type Stop } from '../records/index.ts';
import { courseLine, type Course } from './course.ts';

/** Wide enough for both carriageways, and too narrow for the next street. */
export const CLOSED_SPOT_KM = 0.1;
/** A border or ferry this near is the same crossing: its other post or line, or its old road. */
const SAME_CROSSING_KM = 3;
/** Two phones that close one crossing, from either side, put their closures this close. */
const SAME_CLOSURE_KM = 1;
/** Room for the gaps between a leg's pins and its road, and for a crossing's width. */
const REACH_BEYOND_LEG_KM = 120;

export type CrossedCourse = Pick<Course, 'lengthKm' | 'measured'> & {
  parts: readonly { countryCode: string | null; km: number; ferry: boolean }[];
};

/** The line of each ferry, and the point of each border. */
function crossingLines(course: CrossedCourse): MeasuredLine[] {
  const ranges: [fromKm: number, toKm: number][] = [];
  let toKm = 0;
  course.parts.forEach(({ countryCode, km, ferry }, index) => {
    const before = course.parts[index - 1];
    const fromKm = toKm;
    toKm += km;
    if (ferry && before?.ferry) {
      ranges.at(-1)![1] = toKm;
    } else if (ferry || (before && !before.ferry && before.countryCode !== countryCode)) {
      ranges.push([fromKm, ferry ? toKm : fromKm]);
    }
  });
  return ranges.map(range => measureLine(courseLine(course, ...range)));
}

function middleOf(line: MeasuredLine): Point {
  return toPoint(positionAt(line, line.lengthKm / 2));
}

export function crossingPoints(course: CrossedCourse): Point[] {
  return crossingLines(course).map(middleOf);
}

/** The point at which closing `spot` stops a course, or null when it does not. */
export function shutAt(course: CrossedCourse, spot: Point): Point | null {
  const nearest = projectOnLine(course.measured(), toLonLat(spot));
  if (nearest.offKm > SAME_CROSSING_KM) {
    return null;
  }
  const crossing = crossingLines(course).find(
    line => projectOnLine(line, toLonLat(spot)).offKm <= SAME_CROSSING_KM,
  );
  if (crossing) {
    return middleOf(crossing);
  }
  return nearest.offKm <= CLOSED_SPOT_KM
    ? toPoint(positionAt(course.measured(), nearest.atKm))
    : null;
}

const verdictsOf = onceEach<Course, WeakMap<Closure, boolean>>(() => new WeakMap());

/** The closures that stop a course between two pins. One that is far away costs no geometry. */
export function closuresOn(
  course: Course,
  { from, to }: { from: Point; to: Point },
  closures: readonly Closure[],
): Closure[] {
  return closures.filter(closure => {
    const verdicts = verdictsOf(course);
    if (!verdicts.has(closure)) {
      const roundKm = straightLineKm(from, closure) + straightLineKm(closure, to);
      const mayPass = roundKm <= course.lengthKm + REACH_BEYOND_LEG_KM;
      verdicts.set(closure, mayPass && shutAt(course, closure) !== null);
    }
    return verdicts.get(closure);
  });
}

/** Of ordered stops. */
export function lastReachedId(stops: readonly Stop[]): string | null {
  return stops.filter(stop => stop.reachedOn).at(-1)?.id ?? null;
}

/** The closures that bind a leg of the ordered stops: all but those made after it was driven. */
export function closuresBinding(
  closures: readonly Closure[],
  stops: readonly Stop[],
  legIndex: number,
): Closure[] {
  return closures.filter(
    ({ afterStopId }) =>
      !afterStopId ||
      legIndex >= stops.findIndex(stop => stop.id === afterStopId && stop.reachedOn),
  );
}

export function isSameClosure(a: Point, b: Point): boolean {
  return straightLineKm(a, b) <= SAME_CLOSURE_KM;
}

/** One for each crossing, and the same one on every phone. */
export function distinctClosures(closures: readonly Closure[]): Closure[] {
  const distinct: Closure[] = [];
  const oldestFirst = [...closures].sort(
    (a, b) => a.updatedAt - b.updatedAt || compareText(a.id, b.id),
  );
  for (const closure of oldestFirst) {
    if (!distinct.some(other => isSameClosure(other, closure))) {
      distinct.push(closure);
    }
  }
  return distinct;
}
