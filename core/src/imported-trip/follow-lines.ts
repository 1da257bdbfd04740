import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { canHold, MAX_PAIRS_PER_REQUEST, type LegAnswer } from '../contract/index.ts';
import {
  measureLine,
  nearestWithin,
  roundedPoint,
  toLonLat,
  type Line,
  type LonLat,
} from '../geo/index.ts';
import { pairOf, roadCourse, type Pair } from '../itinerary/index.ts';
import { evenlyChosen } from '../lists/index.ts';
import type { Point, Trip } from '../records/index.ts';
import type { ImportedStop } from '../route-file/index.ts';
import { Pacer, type Steps } from '../steps/index.ts';

const ROUNDS = 6;
const MOST_CHECKPOINTS = 200;
/** A line this near the road is on it, or has only pulled in for fuel. */
const ON_ROAD = { shareOfLeg: 0.01, leastKm: 0.2, mostKm: 2 };
/** A line drawn in long strokes misses its road by up to this share of a stroke. */
const STROKE_ERROR = { share: 0.1, mostKm: 15 };
/** A km of the line that is missed is worse than a km driven off it, since drawn lines cut bends. */
const MISSED_WEIGHT = 2;

type Options = Pick<Trip, 'vehicleType' | 'avoid'>;

/** A vertex of the line that the road should pass. */
interface Checkpoint {
  position: LonLat;
  /** The length of line that it stands for. */
  km: number;
  reachKm: number;
}

interface Attempt {
  pair: Pair;
  answer: LegAnswer;
  roadKm: number;
  /** From each checkpoint to the road. */
  offKm: number[];
}

function checkpointsOf(line: Line): Checkpoint[] {
  const { kmAt, lengthKm } = measureLine(line);
  const { shareOfLeg, leastKm, mostKm } = ON_ROAD;
  const onRoadKm = Math.min(mostKm, Math.max(leastKm, lengthKm * shareOfLeg));
  const vertices = evenlyChosen([...line.keys()].slice(1, -1), MOST_CHECKPOINTS);
  return vertices.map((vertex, at) => {
    const strokeKm = Math.sqrt(
      (kmAt[vertex]! - kmAt[vertex - 1]!) * (kmAt[vertex + 1]! - kmAt[vertex]!),
    );
    return {
      position: line[vertex]!,
      km: (kmAt[vertices[at + 1] ?? line.length - 1]! - kmAt[vertices[at - 1] ?? 0]!) / 2,
      reachKm: Math.max(onRoadKm, Math.min(STROKE_ERROR.mostKm, strokeKm * STROKE_ERROR.share)),
    };
  });
}

/** Starts from a leg's usual road, and adds one point wherever the line is still apart from it. */
class LineFollower {
  /** Null once there is nothing more to try. */
  question: Pair | null;
  private readonly usual: Pair;
  private readonly checkpoints: Checkpoint[];
  private readonly attempts: Attempt[] = [];
  private held: number[] = [];

  constructor(from: Point, line: Line, to: Point, options: Options) {
    this.question = this.usual = pairOf(from, to, options);
    this.checkpoints = checkpointsOf([toLonLat(from), ...line, toLonLat(to)]);
  }

  *take(answer: LegAnswer): Steps<void> {
    const pair = this.question!;
    this.question = null;
    if (answer.state !== 'ok') {
      return;
    }
    const road = roadCourse(answer).measured();
    const offKm: number[] = [];
    for (const { position } of this.checkpoints) {
      yield;
      offKm.push(nearestWithin(road, position, Infinity)!.offKm);
    }
    this.attempts.push({ pair, answer, roadKm: answer.distanceKm, offKm });
    this.excuseUnmapped(offKm);
    const added = this.missedRuns(offKm).map(run => maxBy(run, at => offKm[at]!)!);
    this.held = [...this.held, ...added].sort((a, b) => a - b);
    const via = this.held.map(at => roundedPoint(this.checkpoints[at]!.position));
    if (added.length > 0 && canHold(pair.from, via, pair.to)) {
      this.question = pairOf(pair.from, pair.to, { ...this.usual, via });
    }
  }

  /** The attempt that is most like the line. More points are not always better, on a poor map. */
  best(): Attempt | undefined {
    const kmOf = (checkpoints: Checkpoint[]): number => sumBy(checkpoints, ({ km }) => km);
    return minBy(this.attempts, ({ roadKm, offKm }) => {
      const missedKm = kmOf(this.checkpoints.filter(({ reachKm }, at) => offKm[at]! > reachKm));
      return MISSED_WEIGHT * missedKm + Math.max(0, roadKm - kmOf(this.checkpoints) + missedKm);
    });
  }

  /** A road that was led to a point and still misses it has come as near as the map allows. */
  private excuseUnmapped(offKm: number[]): void {
    for (const run of this.missedRuns(offKm)) {
      const nearestKm = Math.max(...run.map(at => (this.held.includes(at) ? offKm[at]! : 0)));
      run.forEach(at => (this.checkpoints[at]!.reachKm += nearestKm));
    }
  }

  private missedRuns(offKm: number[]): number[][] {
    const runs: number[][] = [[]];
    this.checkpoints.forEach(({ reachKm }, at) =>
      offKm[at]! > reachKm ? runs.at(-1)!.push(at) : runs.push([]),
    );
    return runs.filter(run => run.length > 0);
  }
}

/** Holds each leg to its `line` by as few points as will do. It gives the legs' answers too, by key. */
export async function followLines(
  stops: readonly ImportedStop[],
  { vehicleType, avoid }: Options,
  route: (pairs: Pair[]) => Promise<LegAnswer[]>,
): Promise<{ stops: ImportedStop[]; answers: Map<string, LegAnswer> }> {
  const pacer = new Pacer();
  const followers = stops.map((stop, index) => {
    const next = stops[index + 1];
    return stop.line && next && new LineFollower(stop, stop.line, next, { vehicleType, avoid });
  });
  for (let round = 0; round < ROUNDS; round++) {
    const waiting = followers.flatMap(follower => (follower?.question ? follower : []));
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MAX_PAIRS_PER_REQUEST);
      const answers = await route(batch.map(follower => follower.question!));
      for (const [index, follower] of batch.entries()) {
        await pacer.run(follower.take(answers[index]!));
      }
    }
  }
  const chosen = followers.map(follower => follower?.best());
  return {
    stops: stops.map((stop, index) =>
      chosen[index] ? { ...stop, via: [...chosen[index].pair.via], isFollowed: true } : stop,
    ),
    answers: new Map(chosen.flatMap(best => (best ? [[best.pair.key, best.answer]] : []))),
  };
}
