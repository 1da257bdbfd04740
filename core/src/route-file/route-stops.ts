import { maxBy } from 'es-toolkit/array/maxBy';
import { measureLine, straightLineKm, toLonLat, type MeasuredLine } from '../geo/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import type { Pin } from './contents.ts';
import type { JoinedLine } from './join-lines.ts';
import { runsOf } from './order-pieces.ts';
import {
  isPassed,
  merged,
  placeInOrder,
  placePins,
  withoutDoubles,
  type Placed,
} from './place-pins.ts';
import { timeOf } from './trace.ts';

const SAME_SPOT_KM = 0.002;
const SAME_NAME_KM = 0.1;
/** Layers are kinds of place, not days, if merging them leaves less than this share of the length. */
const MERGED_LAYERS_SHARE = 0.7;

function lineThrough(pins: readonly Pin[]): MeasuredLine {
  return measureLine(pins.map(pin => toLonLat(pin.stop)));
}

/** The pins, each at its place on the straight line through them all. */
export function inTurn(pins: readonly Pin[]): Placed[] {
  const { kmAt } = lineThrough(pins);
  return pins.map((pin, index) => ({ ...pin, atKm: kmAt[index]!, offKm: 0 }));
}

/** The pins of the routes or layers that follow on from one another, with each join listed once. */
export function* joinLayers(pins: readonly Pin[], layerNames: string[]): MeasuredSteps<Pin[][]> {
  let turn = 0;
  // A folder's pins on either side of a folder inside it are two pieces.
  const layers = groupInMap(
    pins.keys(),
    at => (turn += Number(pins[at]!.layer !== pins[at - 1]?.layer)),
  );
  const pieces = [...layers.values()].map(indexes => {
    const own = indexes.map(at => pins[at]!);
    const { line, lengthKm } = lineThrough(own);
    const name = layerNames[own[0]!.layer] ?? '';
    return { own, name, first: line[0]!, last: line.at(-1)!, lengthKm, startsAt: timeOf(own[0]!) };
  });
  const days = new Set(pieces.flatMap(({ own }) => own[1]?.layer ?? []));
  return (yield* runsOf(pieces)).map(run =>
    withoutDoubles(inTurn(run.flatMap(piece => piece.own)), layer => days.has(layer)),
  );
}

function isSameStop({ stop }: Pin, { stop: other }: Pin): boolean {
  const sameName = stop.name !== '' && stop.name === other.name;
  return straightLineKm(stop, other) <= (sameName ? SAME_NAME_KM : SAME_SPOT_KM);
}

/** Puts each waypoint that is not yet a stop at its place along `line`, between the two ends. */
function* withWaypoints(
  points: Placed[],
  line: MeasuredLine,
  waypoints: readonly Pin[],
): MeasuredSteps<Placed[]> {
  const own = [...points];
  const others: Pin[] = [];
  for (const waypoint of waypoints) {
    yield 0;
    const twins = [...own.keys()].filter(
      at => own[at] === points[at] && isSameStop(own[at]!, waypoint),
    );
    twins.forEach(at => (own[at] = merged(own[at]!, waypoint)));
    if (twins.length === 0) {
      others.push(waypoint);
    }
  }
  const inner = [...own.slice(1, -1), ...(yield* placePins(line, others))];
  inner.sort((a, b) => a.atKm - b.atKm);
  return withoutDoubles([own[0]!, ...inner, ...own.slice(1).slice(-1)], () => false);
}

/** A route's points with the waypoints among them, each with its place on `line` if there is one. */
export function* stopsOfRoute(
  points: readonly Pin[],
  waypoints: readonly Pin[],
  line: JoinedLine | null,
): MeasuredSteps<Placed[]> {
  const onLine = line ? yield* placeInOrder(line, points) : [];
  if (
    line &&
    onLine.every((pin, at) => isPassed(line, pin) && pin.atKm >= (onLine[at - 1]?.atKm ?? 0))
  ) {
    return yield* withWaypoints(onLine, line, waypoints);
  }
  const stops = yield* withWaypoints(inTurn(points), lineThrough(points), waypoints);
  return line ? yield* placeInOrder(line, stops) : stops;
}

/** Pins with no line keep their order. A layer that would drive the trip again is merged into it. */
export function* orderPins(pins: readonly Pin[], layerNames: string[]): MeasuredSteps<Pin[]> {
  // A pin's time is only when it was made.
  const runs = yield* joinLayers(
    pins.map(pin => ({ ...pin, time: undefined })),
    layerNames,
  );
  const kmOf = (some: readonly Pin[]): number => lineThrough(some).lengthKm;
  const listed = runs.flat();
  const main = maxBy(runs, kmOf)!;
  const halfKm = kmOf(main) / 2;
  const startsOver = runs
    .slice(1)
    .some((run, at) => straightLineKm(runs[at]!.at(-1)!.stop, run[0]!.stop) > halfKm);
  if (!startsOver || main.length < 2) {
    return listed;
  }
  const others = runs.filter(run => run !== main).flat();
  const together = yield* stopsOfRoute(main, others, null);
  return kmOf(together) < kmOf(listed) * MERGED_LAYERS_SHARE ? together : listed;
}
