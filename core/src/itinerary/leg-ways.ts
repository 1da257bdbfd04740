import { minBy } from 'es-toolkit/array/minBy';
import { canHold, type Way } from '../contract/index.ts';
import {
  decodePolyline,
  encodePolyline,
  kmBetween,
  measureLine,
  onceEach,
  placesInOrder,
  positionAt,
  projectOnLine,
  sliceLine,
  straightLineKm,
  toLonLat,
  type Line,
  type MeasuredLine,
  type Projection,
} from '../geo/index.ts';
import { keptWhileSame } from '../lists/index.ts';
import type { ChosenWay, Point, Stop } from '../records/index.ts';
import { NEAR_ROAD_KM, projectOnCourse, type Course } from './course.ts';

// A way is stored for two stops, and which legs follow it is worked out from where the stops stand
// now. So nothing has to be rewritten when another phone adds, moves or reorders them.

/** A stop is on the way within a tenth of the way's length, and within these bounds. */
const ON_THE_WAY = { share: 0.1, leastKm: 5, mostKm: 50 };
/** Stops that lengthen the straight line by more than this make it another journey. */
const MAX_DETOUR = 1.5;
const OUTLINE_STEPS = 48;
const SAME_LENGTH = 0.02;

/** The way that a leg follows, and the stop that it is stored on. */
interface Followed {
  way: ChosenWay;
  holder: Stop;
}

/** The outline to store with `via`: coarse, but with each of those points on it. */
export function outlineOf(road: MeasuredLine, via: readonly Point[]): string {
  const steps = Array.from({ length: OUTLINE_STEPS + 1 }, (_, step) => {
    const atKm = (road.lengthKm * step) / OUTLINE_STEPS;
    return { atKm, position: positionAt(road, atKm) };
  });
  const held = placesInOrder(road, via.map(toLonLat)).map((atKm, index) => ({
    atKm,
    position: toLonLat(via[index]!),
  }));
  const inOrder = [...steps, ...held].sort((a, b) => a.atKm - b.atKm);
  return encodePolyline(inOrder.map(({ position }) => position));
}

const measured = onceEach(({ outline, via }: ChosenWay) => {
  const line = measureLine(decodePolyline(outline));
  return { ...line, viaAtKm: placesInOrder(line, via.map(toLonLat)) };
});

/** Null when one is off the way. A way may end where it began, so its own ends are tried first. */
function placeStops(outline: MeasuredLine, stops: readonly Stop[]): Projection[] | null {
  const { share, leastKm, mostKm } = ON_THE_WAY;
  const reachKm = Math.min(mostKm, Math.max(leastKm, outline.lengthKm * share));
  const ends = new Map([
    [stops[0], 0],
    [stops.at(-1), outline.lengthKm],
  ]);
  const places = [];
  for (const stop of stops) {
    const nearest = projectOnLine(outline, toLonLat(stop));
    if (nearest.offKm > reachKm) {
      return null;
    }
    const atKm = ends.get(stop) ?? nearest.atKm;
    const offKm = kmBetween(toLonLat(stop), positionAt(outline, atKm));
    places.push(offKm <= nearest.offKm + leastKm ? { atKm, offKm } : nearest);
  }
  return places;
}

/** What lies between two places of a way, in that direction. */
function shareOf(
  way: ChosenWay,
  [from, to]: Point[],
  start: Projection,
  end: Projection,
): ChosenWay {
  const outline = measured(way);
  const [low, high] = start.atKm <= end.atKm ? [start, end] : [end, start];
  const inOrder = <T>(items: T[]): T[] => (low === start ? items : items.reverse());
  // The road from a stop beside the way may join it past a point that is near, and turn back for it.
  const isInside = (km: number): boolean =>
    km > low.atKm + low.offKm && km < high.atKm - high.offKm;
  const { label } = way;
  return {
    via: inOrder(way.via.filter((_, index) => isInside(outline.viaAtKm[index]!))),
    avoid: way.avoid,
    label: label && isInside(projectOnLine(outline, toLonLat(label)).atKm) ? label : null,
    outline: between(from!, inOrder(sliceLine(outline, low.atKm, high.atKm)), to!),
  };
}

function between(from: Point, line: Line, to: Point): string {
  return encodePolyline([toLonLat(from), ...line, toLonLat(to)]);
}

function isDetour(stops: readonly Stop[]): boolean {
  const direct = straightLineKm(stops[0]!, stops.at(-1)!);
  return measureLine(stops.map(toLonLat)).lengthKm > direct * MAX_DETOUR;
}

/** The share of each leg between a way's two stops. None once an end has moved off it. */
function shareOut(way: ChosenWay, stops: readonly Stop[]): ChosenWay[] {
  const outline = measured(way);
  const legs = stops.slice(1).map((to, index) => [stops[index]!, to]);
  const places = placeStops(outline, stops);
  if (places) {
    return legs.map((ends, index) => shareOf(way, ends, places[index]!, places[index + 1]!));
  }
  // A stop on another road overrules the points, but not what the traveller wants to avoid.
  return way.avoid && placeStops(outline, [stops[0]!, stops.at(-1)!]) && !isDetour(stops)
    ? legs.map(([from, to]) => ({
        via: [],
        avoid: way.avoid,
        label: null,
        outline: between(from!, [], to!),
      }))
    : [];
}

// Every edit plans the trip again, and leaves most ways and their stops as they were.
const keptShares = keptWhileSame<ChosenWay, ChosenWay[]>();

function sharesOf(way: ChosenWay, stops: readonly Stop[]): ChosenWay[] {
  return keptShares(way, stops, () => shareOut(way, stops));
}

function follow(stops: readonly Stop[]): (Followed | null)[] {
  const followed: (Followed | null)[] = stops.slice(1).map(() => null);
  stops.forEach((holder, first) => {
    const { way } = holder;
    const isEnd = (stop?: Stop): boolean => stop?.id === way?.nextStopId;
    const last = way && (isEnd(stops[first + 1]) ? first + 1 : stops.findIndex(isEnd));
    if (way && last! > first) {
      sharesOf(way, stops.slice(first, last! + 1)).forEach((share, index) => {
        const at = first + index;
        followed[at] = canHold(stops[at]!, share.via, stops[at + 1]!)
          ? { way: share, holder }
          : null;
      });
    }
  });
  return followed;
}

/** The way that each leg of the ordered stops follows. */
export function legWays(stops: readonly Stop[]): (ChosenWay | null)[] {
  return follow(stops).map(followed => followed?.way ?? null);
}

/** The stops, with the shares of these holders' ways stored each on the stop that it leaves. */
function settle(stops: readonly Stop[], holders: (Stop | undefined)[]): Stop[] {
  const followed = follow(stops);
  return stops.map((stop, index) => {
    const share = followed[index];
    const nextStopId = stops[index + 1]?.id;
    const isOwn = share?.holder === stop && stop.way?.nextStopId === nextStopId;
    return share && holders.includes(share.holder) && !isOwn
      ? { ...stop, way: { ...share.way, nextStopId: nextStopId! } }
      : stop;
  });
}

/** The stops once leg `index` takes `way`. Other legs keep theirs. */
export function withWay(stops: readonly Stop[], index: number, way: ChosenWay): Stop[] {
  const nextStopId = stops[index + 1]!.id;
  return settle(stops, [stops[index]]).map((stop, at) =>
    at === index ? { ...stop, way: { ...way, nextStopId } } : stop,
  );
}

function join(first: ChosenWay, second: ChosenWay): ChosenWay {
  const via = [...first.via, ...second.via];
  const road = measureLine([...measured(first).line, ...measured(second).line]);
  return {
    via,
    // Avoiding what one of the two takes would lead off it.
    avoid: first.avoid && second.avoid && first.avoid.filter(each => second.avoid!.includes(each)),
    label: first.label ?? second.label,
    outline: outlineOf(road, via),
  };
}

/** The stops without one that is deleted or skipped. The ways on either side of it are joined. */
export function withoutStop(stops: readonly Stop[], index: number): Stop[] {
  const followed = follow(stops);
  const [before, after] = [followed[index - 1], followed[index]];
  const rest = (list: readonly Stop[]): Stop[] => list.filter((_, at) => at !== index);
  if (before?.holder === after?.holder) {
    return rest(stops);
  }
  const settled = rest(settle(stops, [before?.holder, after?.holder]));
  const around = stops.slice(index - 1, index + 2);
  const joined = before && after && !isDetour(around) && join(before.way, after.way);
  return joined && canHold(around[0]!, joined.via, around[2]!)
    ? withWay(settled, index - 1, joined)
    : settled;
}

/** Tells whether an edit of the stops has let go of a way that some leg was held to. */
export function hasWayLapsed(before: readonly Stop[], after: readonly Stop[]): boolean {
  const holding = (stops: readonly Stop[]): string[] =>
    follow(stops).flatMap(followed => {
      const isHeld = followed?.holder.way?.via.length
        ? followed.way.via.length
        : followed?.way.avoid;
      return isHeld ? followed!.holder.id : [];
    });
  const kept = new Set(holding(after));
  return holding(before).some(id => !kept.has(id));
}

/** Which of the ways a course takes, or -1. Its own points may be others, so it is told by its road. */
export function wayTaken(course: Course, ways: readonly Way[]): number {
  const gapKm = (way: Way): number => Math.abs(way.distanceKm - course.lengthKm);
  const isPassed = (point: Point | null): boolean =>
    !point || projectOnCourse(course, point).offKm <= NEAR_ROAD_KM;
  const alike = ways.filter(
    way => gapKm(way) <= course.lengthKm * SAME_LENGTH && [...way.via, way.label].every(isPassed),
  );
  return ways.indexOf(minBy(alike, gapKm)!);
}
