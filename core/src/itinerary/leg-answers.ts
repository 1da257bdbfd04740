import type { LegAnswer, RoadLeg } from '../contract/index.ts';
import type { ChosenWay, Closure, Point, Stop } from '../records/index.ts';
import { closuresBinding, closuresOn, distinctClosures } from './closures.ts';
import { roadCourse } from './course.ts';
import { viaOfFormerRoad } from './former-roads.ts';
import { legKey, type LegOptions, type RoutingOptions } from './leg-key.ts';
import { legWays } from './leg-ways.ts';
import { routeStops } from './stop-order.ts';

export type KnownLeg = LegAnswer & {
  /** The length of a much shorter way, once the server has been asked for one. */
  shorterKm?: number | null;
  /** The phone worked it out, and the server's answer is still wanted. */
  fromSavedRoads?: true;
};
type KnownRoad = KnownLeg & RoadLeg;
/** By `legKey`. */
export type Answers = ReadonlyMap<string, KnownLeg>;

/** One question for the server. */
export interface Pair extends Required<LegOptions> {
  key: string;
  from: Point;
  to: Point;
}

/** How far a leg's questions have been answered. */
interface LegAnswers {
  way: ChosenWay | null;
  /** First with nothing closed, then with the closures that each answer ran into. */
  pairs: Pair[];
  /** To the last of them. */
  answer: KnownLeg | undefined;
  /** The last road among their answers. */
  road: KnownRoad | null;
  /** The closures that `road` was asked to keep off. */
  goesRound: Closure[];
}

function barePoint({ lat, lon }: Point): Point {
  return { lat, lon };
}

export function pairOf(from: Point, to: Point, options: LegOptions): Pair {
  const { vehicleType, avoid, via = [], closed = [] } = options;
  return {
    key: legKey(from, to, options),
    from: barePoint(from),
    to: barePoint(to),
    vehicleType,
    avoid,
    via,
    closed: closed.map(barePoint),
  };
}

/**
 * A leg names only the closures that its road runs into. So closing a crossing asks only for the
 * legs that pass it, and reopening it finds their first answers still there.
 */
function followAnswers(open: Pair, answers: Answers, closures: Closure[]): Omit<LegAnswers, 'way'> {
  const round = (closed: Closure[]): Pair => pairOf(open.from, open.to, { ...open, closed });
  const pairs = [open];
  let road: KnownRoad | null = null;
  let goesRound: Closure[] = [];
  for (let closed: Closure[] = []; ; pairs.push(round(closed))) {
    const answer = answers.get(pairs.at(-1)!.key);
    if (answer?.state !== 'ok') {
      // Other ways are asked for with every closure at once, and the usual one is kept as it came.
      const all = !answer && closures.length > 0 ? round(closures) : null;
      const usual = all && answers.get(all.key);
      return all && usual?.state === 'ok'
        ? { pairs: [...pairs.slice(0, -1), all], answer: usual, road: usual, goesRound: closed }
        : { pairs, answer, road, goesRound };
    }
    road = answer;
    goesRound = closed;
    const met = closuresOn(roadCourse(road), open, closures).filter(one => !closed.includes(one));
    if (met.length === 0) {
      return { pairs, answer, road, goesRound };
    }
    closed = [...closed, ...met];
  }
}

/** For each leg of the ordered stops. */
export function findLegAnswers(
  { vehicleType, avoid }: RoutingOptions,
  stops: readonly Stop[],
  answers: Answers,
  closures: Closure[],
): LegAnswers[] {
  return legWays(stops).map((way, index) => {
    const options = { vehicleType, avoid: way?.avoid ?? avoid, via: way?.via };
    const [from, to] = [stops[index]!, stops[index + 1]!];
    const usual = pairOf(from, to, options);
    const via = way ? null : viaOfFormerRoad([from, to], usual.key, answers.get(usual.key));
    const held = via && pairOf(from, to, { ...options, via });
    const open = held && (answers.get(held.key)?.state ?? 'ok') === 'ok' ? held : usual;
    const binding = closuresBinding(closures, stops, index);
    const { pairs, answer, road, goesRound } = followAnswers(open, answers, binding);
    return { way, pairs: held ? [usual, held, ...pairs] : pairs, answer, road, goesRound };
  });
}

/** The pairs that a trip needs answers for, as far as `answers` tell, in driving order and each once. */
export function wantedPairs(
  trip: RoutingOptions,
  stops: readonly Stop[],
  answers: Answers = new Map(),
  closures: readonly Closure[] = [],
): Pair[] {
  const legs = findLegAnswers(trip, routeStops(stops), answers, distinctClosures(closures));
  return [...new Map(legs.flatMap(leg => leg.pairs).map(pair => [pair.key, pair])).values()];
}
