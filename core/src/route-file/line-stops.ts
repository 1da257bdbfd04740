import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import {
  kmBetween,
  positionAt,
  straightLineKm,
  toLonLat,
  toPoint,
  vertexBefore,
} from '../geo/index.ts';
import { evenlyChosen } from '../lists/index.ts';
import { MAX_STOPS } from '../records/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import { LEAST_DAY_KM, type JoinedLine } from './join-lines.ts';
import { isPassed, type Placed } from './place-pins.ts';
import { timeOf } from './trace.ts';

/** With the two ends, a line gives 50 stops at most. */
const MAX_INNER_STOPS = 48;
/** A pin this near a place of the line stands for that place. */
const AT_PLACE = { share: 0.02, leastKm: 0.05, mostKm: 5 };
const NIGHT = { leastMs: 6 * 3600_000, mostKm: 10 };
/** A line has turned back where it retraces itself this far, which no hairpin does. */
const RETRACED = { leastKm: 4, strides: 15, mostStrideKm: 2, offKm: 0.1 };
/** A leg is a loop if its ends are within this share of its length. */
const LOOP = { share: 0.1, leastKm: 20 };
/** One leg's points cannot hold more than this. */
const MOST_LEG_KM = 4000;
const VERTICES_PER_STEP = 256;

/** The vertices at which a recording stood still for a night. Halving spares reading every time. */
function* nightsBetween(line: JoinedLine, first: number, last: number): MeasuredSteps<number[]> {
  yield 0;
  const [from, to] = [line.vertices[first]!, line.vertices[last]!];
  if (!(timeOf(to) - timeOf(from) >= NIGHT.leastMs)) {
    return [];
  }
  if (last - first === 1) {
    return to.atKm - from.atKm <= NIGHT.mostKm ? [first] : [];
  }
  const middle = (first + last) >> 1;
  return [
    ...(yield* nightsBetween(line, first, middle)),
    ...(yield* nightsBetween(line, middle, last)),
  ];
}

function* dayEnds(line: JoinedLine): MeasuredSteps<number[]> {
  const { vertices, pieces } = line;
  const ends: number[] = [];
  for (const [index, { trace, first, last }] of pieces.entries()) {
    ends.push(...(yield* nightsBetween(line, first, last)));
    const next = pieces[index + 1];
    if (next) {
      const pauseMs = timeOf(vertices[next.first]!) - timeOf(vertices[last]!);
      const isDay = !next.trace.isContinuation && trace.lengthKm >= LEAST_DAY_KM;
      if (pauseMs >= 0 ? pauseMs >= NIGHT.leastMs : isDay) {
        ends.push(last);
      }
    }
  }
  return ends;
}

/** The far end of each road that is driven there and back. A leg's points cannot turn it round. */
function* turningPoints(measured: JoinedLine): MeasuredSteps<number[]> {
  const { line, kmAt, lengthKm } = measured;
  const turns: { vertex: number; apartKm: number }[] = [];
  for (let vertex = 1; vertex < line.length - 1; vertex++) {
    if (vertex % VERTICES_PER_STEP === 0) {
      yield 0;
    }
    const atKm = kmAt[vertex]!;
    const strideKm = Math.min(RETRACED.mostStrideKm, (kmAt[vertex + 1]! - kmAt[vertex - 1]!) / 2);
    const km = Math.max(RETRACED.leastKm, strideKm * RETRACED.strides);
    const apartAt = (share: number): number =>
      kmBetween(positionAt(measured, atKm - km * share), positionAt(measured, atKm + km * share));
    const isTurn =
      atKm >= km &&
      atKm + km <= lengthKm &&
      [1, 2 / 3, 1 / 3].every(share => apartAt(share) <= RETRACED.offKm + strideKm) &&
      // A receiver that is left on wanders for kilometres without going anywhere.
      kmBetween(line[vertex]!, positionAt(measured, atKm - km)) > km / 4;
    if (isTurn) {
      const rival =
        atKm - (kmAt[turns.at(-1)?.vertex ?? -1] ?? -Infinity) < km ? turns.splice(-1) : [];
      turns.push(minBy([...rival, { vertex, apartKm: apartAt(1) }], turn => turn.apartKm)!);
    }
  }
  return turns.map(turn => turn.vertex);
}

/** The far point of a leg that comes back to its start, and even cuts in one that is too long. */
function cutsIn(line: JoinedLine, from: Placed, to: Placed): number[] {
  const km = to.atKm - from.atKm;
  const legs = Math.ceil(km / MOST_LEG_KM);
  if (legs > 1) {
    return Array.from({ length: Math.min(legs - 1, MAX_INNER_STOPS) }, (_, cut) =>
      vertexBefore(line, from.atKm + (km * (cut + 1)) / legs),
    );
  }
  const isLoop =
    km > Math.min(LOOP.leastKm, line.lengthKm / 2) &&
    straightLineKm(from.stop, to.stop) < km * LOOP.share;
  if (!isLoop) {
    return [];
  }
  const inner = [...line.line.keys()].slice(
    vertexBefore(line, from.atKm),
    vertexBefore(line, to.atKm) + 1,
  );
  return [maxBy(inner, vertex => kmBetween(toLonLat(from.stop), line.line[vertex]!))!];
}

/**
 * The stops of a journey along a line: its pins in order, and a stop of the line's own wherever it
 * starts, ends, spends a night or turns back with no pin there.
 */
export function* stopsAlong(line: JoinedLine, pins: Placed[]): MeasuredSteps<Placed[]> {
  const { share, leastKm, mostKm } = AT_PLACE;
  const nearKm = Math.min(mostKm, Math.max(leastKm, line.lengthKm * share));
  const stops = [...pins];
  const listed = (): Placed[] => stops.filter(pin => !pin.isShaping);

  function stopAt(vertex: number, nights: number | null, taken?: Placed): Placed | undefined {
    const [position, atKm] = [line.line[vertex]!, line.kmAt[vertex]!];
    const kmTo = (pin: Placed): number => kmBetween(toLonLat(pin.stop), position);
    const near = listed().filter(pin => kmTo(pin) <= nearKm);
    const here = near.filter(pin => pin !== taken && Math.abs(pin.atKm - atKm) <= 2 * nearKm);
    if (here.length > 0 || listed().length >= MAX_STOPS) {
      return minBy(here, kmTo);
    }
    // A pin of another visit, such as the start of a round trip, still tells the name.
    const name = minBy(near, kmTo)?.stop.name ?? '';
    const stop = { name, ...toPoint(position), nights };
    stops.push({ stop, atKm, offKm: 0, layer: -1, isShaping: false, category: '' });
    return stops.at(-1);
  }

  const start = stopAt(0, null);
  const end = line.lengthKm > 0 ? stopAt(line.line.length - 1, null, start) : undefined;
  const most = stops.length + MAX_INNER_STOPS;
  const rankOf = (pin: Placed): number => {
    const side = pin.atKm === 0 ? -1 : Number(pin.atKm === line.lengthKm);
    // Pins far past an end carry the journey on from there.
    return pin === start ? -1 : pin === end ? 1 : isPassed(line, pin) ? 0 : 2 * side;
  };

  function* addAll(vertices: number[], nights: number | null): MeasuredSteps {
    for (const vertex of evenlyChosen(vertices, most - stops.length)) {
      yield 0;
      stopAt(vertex, nights);
    }
    stops.sort((a, b) => rankOf(a) - rankOf(b) || a.atKm - b.atKm);
  }

  yield* addAll(yield* dayEnds(line), null);
  yield* addAll(yield* turningPoints(line), 0);
  const legs = listed();
  yield* addAll(
    legs.slice(1).flatMap((to, index) => cutsIn(line, legs[index]!, to)),
    0,
  );
  return stops;
}
