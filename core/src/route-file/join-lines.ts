import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import {
  KM_PER_DEGREE,
  kmBetween,
  nearestWithin,
  positionAt,
  projectOnLine,
  vertexBefore,
  type LonLat,
  type MeasuredLine,
  type Projection,
} from '../geo/index.ts';
import { evenlyChosen } from '../lists/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import { lengthOf, meetingKm, runsOf, type Piece } from './order-pieces.ts';
import { MAX_VERTICES, timeOf, toMeasuredLine, type Trace, type Vertex } from './trace.ts';

/** A file's lines as one, in driving order. */
export interface JoinedLine extends MeasuredLine {
  vertices: Vertex[];
  /** Where each of the lines begins and ends on it. */
  pieces: { trace: Trace; first: number; last: number }[];
  /** Of the lines themselves, without the gaps between them. */
  drawnKm: number;
  pointCount: number;
  /** Each line follows on from another. */
  isChain: boolean;
  /** How many lines are no part of it: walks, and other ways between two of its places. */
  sideLines: number;
}

/** A shorter line is a walk, or a piece of a day. */
export const LEAST_DAY_KM = 30;

interface LinePiece extends Piece {
  trace: Trace;
  vertices: Vertex[];
  shape: MeasuredLine;
  endsAt: number;
}

interface Joint {
  run: LinePiece[];
  isAfter: boolean;
  isBackwards: boolean;
  /** The gap that it leaves, and the gap that would count as none. */
  km: number;
  nearKm: number;
}

const COPY = { samples: 16, mostKm: 0.3 };

function liesOn(copy: LinePiece, { shape }: LinePiece): boolean {
  const isStraight = copy.vertices.length <= COPY.samples;
  const offKm = Math.min(meetingKm(copy), isStraight ? Infinity : COPY.mostKm);
  return evenlyChosen(copy.vertices, COPY.samples).every(({ position }) =>
    nearestWithin(shape, position, offKm),
  );
}

/** Planners write one day twice: along its road, and straight through its stops. */
function* withoutCopies(pieces: LinePiece[]): MeasuredSteps<LinePiece[]> {
  const kept = new Set(pieces);
  for (const copy of pieces) {
    yield 0;
    const km = meetingKm(copy);
    const rivals = [...kept].filter(
      piece =>
        piece !== copy &&
        Math.abs(copy.first[1] - piece.first[1]) * KM_PER_DEGREE <= km &&
        piece.trace.pointCount >= copy.trace.pointCount &&
        kmBetween(copy.first, piece.first) <= km &&
        kmBetween(copy.last, piece.last) <= km,
    );
    if (rivals.some(piece => liesOn(copy, piece))) {
      kept.delete(copy);
    }
  }
  return [...kept];
}

/** A piece that runs through some of another's vertices, in either direction. */
function partOf(piece: Pick<LinePiece, 'trace' | 'name'>, some: Vertex[]): LinePiece {
  const fromKm = some[0]!.atKm;
  const vertices =
    fromKm === 0
      ? some
      : some.map(({ position, atKm, time }) => ({ position, atKm: Math.abs(atKm - fromKm), time }));
  const [first, last] = [vertices[0]!, vertices.at(-1)!];
  return {
    ...piece,
    vertices,
    shape: toMeasuredLine(vertices),
    first: first.position,
    last: last.position,
    lengthKm: last.atKm,
    startsAt: timeOf(first),
    endsAt: timeOf(last),
  };
}

function reversed(run: LinePiece[]): LinePiece[] {
  return run.map(piece => partOf(piece, [...piece.vertices].reverse())).reverse();
}

/** The four ways to put a run before or after the main one. It is turned round only to meet it. */
function jointsOf(main: LinePiece[], run: LinePiece[]): Joint[] {
  const nearKm = meetingKm({ lengthKm: lengthOf(run) });
  return [false, true].flatMap(isBackwards =>
    [true, false].flatMap(isAfter => {
      const own = isAfter === isBackwards ? run.at(-1)!.last : run[0]!.first;
      const km = kmBetween(own, isAfter ? main.at(-1)!.last : main[0]!.first);
      return isBackwards && km > nearKm ? [] : { run, isAfter, isBackwards, km, nearKm };
    }),
  );
}

function* nearestOn(
  main: LinePiece[],
  position: LonLat,
): MeasuredSteps<Projection & { index: number }> {
  const places = [];
  for (const [index, { shape }] of main.entries()) {
    yield 0;
    places.push({ index, ...projectOnLine(shape, position) });
  }
  return minBy(places, place => place.offKm)!;
}

/**
 * Adds each run to the longest: at the nearer end, or as a side trip where it branches off. The
 * whole goes the way that most of it was drawn.
 */
function* mainLine(runs: LinePiece[][]): MeasuredSteps<LinePiece[]> {
  const main = maxBy(runs, lengthOf)!;
  const left = new Set(runs.filter(run => run !== main));
  let turnedKm = 0;
  while (left.size > 0) {
    const joints = [...left].flatMap(run => jointsOf(main, run));
    const { run, isAfter, isBackwards, km, nearKm } = minBy(joints, joint => joint.km)!;
    left.delete(run);
    const [first, last] = [run[0]!.first, run.at(-1)!.last];
    const ends = [yield* nearestOn(main, first), yield* nearestOn(main, last)];
    const fork = minBy(ends, end => end.offKm)!;
    if (ends.every(end => end.offKm <= nearKm) && kmBetween(first, last) > nearKm) {
      continue;
    }
    if (km <= nearKm + 2 * fork.offKm) {
      main.splice(isAfter ? main.length : 0, 0, ...(isBackwards ? reversed(run) : run));
      turnedKm += isBackwards ? lengthOf(run) : 0;
    } else if (lengthOf(run) >= LEAST_DAY_KM) {
      const piece = main[fork.index]!;
      const at = vertexBefore(piece.shape, fork.atKm);
      const cut = { position: positionAt(piece.shape, fork.atKm), atKm: fork.atKm };
      const before = partOf(piece, [...piece.vertices.slice(0, at + 1), cut]);
      main.splice(
        fork.index,
        1,
        before,
        ...run,
        partOf(piece, [cut, ...piece.vertices.slice(at + 1)]),
      );
    }
  }
  return turnedKm > lengthOf(main) / 2 ? reversed(main) : main;
}

function* concatenate(
  ordered: LinePiece[],
): MeasuredSteps<Omit<JoinedLine, 'isChain' | 'sideLines'>> {
  const isTooFine = sumBy(ordered, piece => piece.vertices.length - 1) > MAX_VERTICES;
  const spacingKm = isTooFine ? lengthOf(ordered) / MAX_VERTICES : 0;
  const vertices: Vertex[] = [];
  const pieces: JoinedLine['pieces'] = [];
  for (const { trace, vertices: own, first: start } of ordered) {
    yield 0;
    const [first, previous] = [vertices.length, vertices.at(-1)];
    const fromKm = previous ? previous.atKm + kmBetween(previous.position, start) : 0;
    own.forEach(({ position, atKm: ownKm, time }, index) => {
      const atKm = fromKm + ownKm;
      if (index === 0 || index === own.length - 1 || atKm - vertices.at(-1)!.atKm >= spacingKm) {
        vertices.push({ position, atKm, time });
      }
    });
    pieces.push({ trace, first, last: vertices.length - 1 });
  }
  const traces = [...new Set(ordered.map(piece => piece.trace))];
  return {
    ...toMeasuredLine(vertices),
    vertices,
    pieces,
    drawnKm: sumBy(traces, trace => trace.lengthKm),
    pointCount: sumBy(traces, trace => trace.pointCount),
  };
}

/** Joins lines by their times, or else end to start. Null when they have no points. */
export function* joinLines(
  traces: Trace[],
  layerNames: string[],
): MeasuredSteps<JoinedLine | null> {
  const pieces: LinePiece[] = [];
  for (const trace of traces.filter(each => each.pointCount > 0)) {
    yield 0;
    pieces.push(
      partOf({ trace, name: `${trace.name} ${layerNames[trace.layer]}` }, trace.outline()),
    );
  }
  if (pieces.length === 0) {
    return null;
  }
  // Planners stamp their lines with made-up times, which overlap.
  const byTime = [...pieces].sort((a, b) => a.startsAt - b.startsAt);
  const isRecorded = byTime
    .slice(1)
    .every(({ startsAt }, at) => startsAt >= byTime[at]!.endsAt && startsAt > byTime[at]!.startsAt);
  if (isRecorded) {
    return { ...(yield* concatenate(byTime)), isChain: true, sideLines: 0 };
  }
  const distinct = yield* withoutCopies(pieces.map(piece => ({ ...piece, startsAt: NaN })));
  const runs = yield* runsOf(distinct);
  const main = yield* mainLine(runs);
  return {
    ...(yield* concatenate(main)),
    isChain: runs.length === 1,
    sideLines: distinct.length - new Set(main.map(piece => piece.trace)).size,
  };
}
