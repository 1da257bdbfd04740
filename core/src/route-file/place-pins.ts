import {
  nearestWithin,
  projectOnLine,
  straightLineKm,
  toLonLat,
  vertexBefore,
  type LonLat,
  type MeasuredLine,
  type Projection,
} from '../geo/index.ts';
import { evenlyChosen, leastBy } from '../lists/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import type { Pin } from './contents.ts';
import { joinNotes } from './notes.ts';
import { timeOf, type Vertex } from './trace.ts';

export type Placed = Pin & Projection;
type TimedLine = MeasuredLine & { vertices?: Vertex[] };

/** A line passes a pin within a tenth of its own length, and within these bounds. */
const PASSING = { share: 0.1, leastKm: 5, mostKm: 50 };
/** A second pass counts if it comes this nearly as close as the nearest. */
const SAME_ROAD = { share: 0.005, mostKm: 2 };
/** A time farther from any pass is when the pin was made, not when it was visited. */
const MOST_TIME_APART_MS = 3 * 24 * 3600_000;
const MOST_TIMED_PASSES = 32;
/** How far apart two neighbouring pins of one stop can be. */
const DOUBLE_KM = { unnamed: 0.05, sameName: 0.1, atJoin: 0.3, sameNameAtJoin: 10 };
const MOST_DOUBLE_SHARE = 0.01;

export function isPassed(line: MeasuredLine, { offKm }: Projection): boolean {
  const { share, leastKm, mostKm } = PASSING;
  return offKm <= Math.min(mostKm, Math.max(leastKm, line.lengthKm * share));
}

/** Each time that a line goes by a position, in order. */
function passesOf(line: MeasuredLine, position: LonLat): Projection[] {
  const nearest = nearestWithin(line, position, Infinity)!;
  const reachKm = nearest.offKm + Math.min(SAME_ROAD.mostKm, line.lengthKm * SAME_ROAD.share);
  const passes: Projection[] = [];
  let lastKm = -Infinity;
  for (let vertex = 0; vertex < line.line.length - 1;) {
    const place = projectOnLine(line, position, vertex, ++vertex);
    if (place.offKm > reachKm) {
      // The line has to run at least the rest of the distance to come within reach.
      vertex = Math.max(vertex, vertexBefore(line, line.kmAt[vertex]! + place.offKm - reachKm));
      continue;
    }
    if (place.atKm - lastKm > 2 * reachKm) {
      passes.push(place);
    } else if (place.offKm < passes.at(-1)!.offKm) {
      passes[passes.length - 1] = place;
    }
    lastKm = place.atKm;
  }
  return passes.length > 0 ? passes : [nearest];
}

function passAtTime(line: TimedLine, passes: Projection[], time: number): Projection | null {
  const { vertices } = line;
  if (!vertices || passes.length === 1 || Number.isNaN(time)) {
    return null;
  }
  return leastBy(evenlyChosen(passes, MOST_TIMED_PASSES), ({ atKm }) => {
    const index = vertexBefore(line, atKm);
    const [from, to] = [vertices[index]!, vertices[index + 1] ?? vertices[index]!];
    const share = (atKm - from.atKm) / (to.atKm - from.atKm || 1);
    const apart = Math.abs(timeOf(from) * (1 - share) + timeOf(to) * share - time);
    return apart <= MOST_TIME_APART_MS ? apart : Infinity;
  });
}

/**
 * Finds each pin's place on a line. On a road that is driven twice its time decides, or else it
 * follows the pin before it in its layer. `layersFromKm` tells where a layer's own line begins.
 */
export function* placePins(
  line: TimedLine,
  pins: readonly Pin[],
  layersFromKm?: ReadonlyMap<number, number>,
): MeasuredSteps<Placed[]> {
  const placed: Placed[] = [];
  const lastOfLayer = new Map<number, Placed>();
  for (const pin of pins) {
    yield 0;
    const before = lastOfLayer.get(pin.layer);
    const fromKm = before?.atKm ?? layersFromKm?.get(pin.layer) ?? 0;
    const passes = passesOf(line, toLonLat(pin.stop));
    const isReturn = before && straightLineKm(before.stop, pin.stop) <= DOUBLE_KM.unnamed;
    const ahead = passes.filter(({ atKm, offKm }) => atKm >= fromKm - offKm - DOUBLE_KM.unnamed);
    const pass =
      passAtTime(line, passes, timeOf(pin)) ??
      ahead[isReturn ? 1 : 0] ??
      ahead[0] ??
      passes.at(-1)!;
    placed.push({ ...pin, ...pass });
    lastOfLayer.set(pin.layer, placed.at(-1)!);
  }
  return placed;
}

/** As `placePins`, for pins whose order is settled. */
export function* placeInOrder(line: MeasuredLine, pins: readonly Pin[]): MeasuredSteps<Placed[]> {
  return yield* placePins(
    line,
    pins.map(pin => ({ ...pin, layer: 0, time: undefined })),
  );
}

/** One stop from two pins of it. A second name is kept in the note. */
export function merged<T extends Pin>(pin: T, twin: Pin): T {
  const [main, other] = pin.stop.name || !twin.stop.name ? [pin, twin] : [twin, pin];
  const { name, note } = main.stop;
  return {
    ...pin,
    stop: { ...main.stop, ...joinNotes(name, [note, other.stop.name, other.stop.note]) },
  };
}

/** Lists once a stop that ends one day and begins the next, or that a road point doubles. */
export function withoutDoubles(placed: Placed[], isDay: (layer: number) => boolean): Placed[] {
  const mostKm = (placed.at(-1)?.atKm ?? 0) * MOST_DOUBLE_SHARE;
  function isDouble(a: Placed, b: Placed): boolean {
    const km = Math.max(straightLineKm(a.stop, b.stop), Math.abs(b.atKm - a.atKm) / 3);
    const isSameName = a.stop.name !== '' && a.stop.name === b.stop.name;
    if (a.layer !== b.layer && isDay(a.layer) && isDay(b.layer)) {
      return km <= Math.min(mostKm, isSameName ? DOUBLE_KM.sameNameAtJoin : DOUBLE_KM.atJoin);
    }
    return isSameName
      ? a.layer !== b.layer && km <= DOUBLE_KM.sameName
      : !a.stop.name !== !b.stop.name && km <= DOUBLE_KM.unnamed;
  }
  const kept: Placed[] = [];
  for (const pin of placed) {
    const last = kept.at(-1);
    if (last && !last.isShaping && !pin.isShaping && isDouble(last, pin)) {
      kept[kept.length - 1] = { ...merged(last, pin), layer: pin.layer };
    } else {
      kept.push(pin);
    }
  }
  return kept;
}
