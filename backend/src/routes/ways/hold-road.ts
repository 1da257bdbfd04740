import { positionAt, roundedPoint } from '@sulear/core/geo';
import { MAX_VIA, type Point } from '@sulear/core/records';
import { findRoad, turningPoints, type KmRange, type LegQuestion } from '@sulear/core/routing';
import { maxBy } from 'es-toolkit/array/maxBy';
import type { RoutingEngine } from '../engine/routing-engine.ts';
import { shutPoints } from '../leg/crossings.ts';
import { searchOn } from '../leg/road-search.ts';
import type { Road } from '../leg/road.ts';
import { apartFrom, kmOf } from './compare-roads.ts';

/** A road as the engine gives it when asked through `via`, with nothing closed. */
export interface HeldRoad {
  road: Road;
  via: Point[];
}

const TRIES = 3;
/** The share of the wanted road that the held one may leave out. */
const MOST_STRAYED = 0.15;
const MOST_LENGTHENING = 1.08;
const LESSER_ROADS = { kmPerMinute: 1, leastKm: 15 };
/** With one in each third of a length, neither direction gains by touching a point and going back. */
const POINTS_PER_RANGE = 3;
/** A shorter length apart is a corner cut through a town, which the way is better without. */
const LEAST_SHARE_OF_LONGEST = 0.3;

/** The middle of the longest run between two turns, where a point cannot be taken for a side road. */
function plainestKm({ maneuvers }: Road, range: KmRange): number {
  const runs = maneuvers.map(({ fromKm, toKm }) => ({
    fromKm: Math.max(fromKm, range.fromKm),
    toKm: Math.min(toKm, range.toKm),
  }));
  const { fromKm, toKm } = maxBy(runs, run => run.toKm - run.fromKm) ?? range;
  return (fromKm + toKm) / 2;
}

/** The engine can miss such roads from one side, so the leg back is tried too. */
function takesLesserRoads({ maneuvers }: Road): boolean {
  const slow = maneuvers.filter(
    maneuver => !maneuver.ferry && kmOf([maneuver]) < maneuver.minutes * LESSER_ROADS.kmPerMinute,
  );
  return kmOf(slow) > LESSER_ROADS.leastKm;
}

function kmsToHold(road: Road, strayed: Road): number[] {
  const ranges = apartFrom(road, [strayed]);
  const leastKm = Math.max(...ranges.map(range => kmOf([range]))) * LEAST_SHARE_OF_LONGEST;
  return ranges
    .filter(range => kmOf([range]) >= leastKm)
    .flatMap(({ fromKm, toKm }) => {
      const stepKm = (toKm - fromKm) / POINTS_PER_RANGE;
      return Array.from({ length: POINTS_PER_RANGE }, (_, step) =>
        plainestKm(road, { fromKm: fromKm + step * stepKm, toKm: fromKm + (step + 1) * stepKm }),
      );
    });
}

/**
 * Finds the points that lead a leg off its `usual` road and along `wanted`. Between them it takes
 * the roads that any leg would, so it sheds the back streets that a search for the shortest picks up.
 */
export async function holdRoad(
  engine: RoutingEngine,
  question: LegQuestion,
  wanted: Road,
  usual: Road,
): Promise<HeldRoad | null> {
  const follows = (road: Road | null, via: Point[]): boolean =>
    road !== null &&
    road.lengthKm <= wanted.lengthKm * MOST_LENGTHENING &&
    kmOf(apartFrom(wanted, [road])) <= wanted.lengthKm * MOST_STRAYED &&
    turningPoints(road, via).length === 0 &&
    shutPoints(road, question.closed).length === 0;
  const heldKms = new Set<number>();
  let strayed: Road | null | undefined = usual;
  for (let tries = 0; strayed && tries < TRIES; tries++) {
    const count = heldKms.size;
    kmsToHold(wanted, strayed).forEach(km => heldKms.add(km));
    if (heldKms.size === count || heldKms.size > MAX_VIA) {
      break;
    }
    const via = [...heldKms].sort((a, b) => a - b).map(km => roundedPoint(positionAt(wanted, km)));
    const back = { ...question, from: question.to, to: question.from, via: via.toReversed() };
    const roads = await Promise.all([
      findRoad(searchOn(engine), { ...question, via }),
      ...(tries > 0 || takesLesserRoads(wanted) ? [findRoad(searchOn(engine), back)] : []),
    ]);
    strayed = roads.find((road, index) => !follows(road, index === 0 ? via : back.via));
    if (strayed === undefined) {
      return { road: roads[0]!, via };
    }
  }
  return null;
}
