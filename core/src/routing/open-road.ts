import { projectOnLine, straightLineKm, toLonLat } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { findRoad } from './find-road.ts';
import {
  turningPoints,
  viaAtKm,
  type FoundRoad,
  type LegQuestion,
  type RoadSearch,
} from './road.ts';

/** A border town can have a crossing in every street. Valhalla takes 50. */
const MAX_SHUT_POINTS = 48;
const SAME_POINT_KM = 0.005;
/** How far along the road from a closure a leg lets go of its points, in each try. */
const LET_GO_KM = [0, 50, 200, 800];
/** The points that are kept may lengthen the way round by no more than this. */
const MOST_LENGTHENING = 1.15;

/**
 * The road that keeps off the closed spots. One that never came near them is left as it is. The
 * points at which it meets them are added to `shut`, so that a later search need not find them again.
 */
export async function findOpenRoad<Road extends FoundRoad>(
  search: RoadSearch<Road>,
  question: LegQuestion,
  shut: Point[] = [],
): Promise<Road | null> {
  const { via = [], closed = [] } = question;
  const through = (points: readonly Point[]): Promise<Road | null> =>
    findRoad(search, { ...question, via: points, shut });

  /** Shuts each road at the very point where it meets a closure, so the roads beside it stay open. */
  async function goRound(road: Road | null, points: readonly Point[]): Promise<Road | null> {
    const met = road ? await search.shutPoints(road, closed) : [];
    if (met.length === 0) {
      return road;
    }
    const known = shut.length;
    for (const point of met) {
      if (shut.every(other => straightLineKm(other, point) > SAME_POINT_KM)) {
        shut.push(point);
      }
    }
    const mayTry = shut.length > known && shut.length <= MAX_SHUT_POINTS;
    return mayTry ? goRound(await through(points), points) : null;
  }

  async function goFreelyRound(open: Road | null): Promise<Road | null> {
    const road = await goRound(open, []);
    return road ?? (open && (await search.goRoundOtherwise?.(question, open))) ?? null;
  }

  const held = await through(via);
  if (via.length === 0) {
    return goFreelyRound(held);
  }
  const met = held ? await search.shutPoints(held, closed) : [];
  if (!held || met.length === 0) {
    return held;
  }

  // The points on either side of a closed pass would lead up to it and back down.
  const free = await goFreelyRound(await through([]));
  const metAtKm = met.map(point => projectOnLine(held, toLonLat(point)).atKm);
  const kms = viaAtKm(held, via);
  let tried = Infinity;
  for (const km of LET_GO_KM) {
    const kept = via.filter((_, index) => metAtKm.every(at => Math.abs(kms[index]! - at) > km));
    if (free && kept.length > 0 && kept.length < tried && shut.length <= MAX_SHUT_POINTS) {
      tried = kept.length;
      const road = await goRound(await through(kept), kept);
      const mostKm = Math.max(held.lengthKm, free.lengthKm) * MOST_LENGTHENING;
      if (road && road.lengthKm <= mostKm && turningPoints(road, kept).length === 0) {
        return road;
      }
    }
  }
  return free;
}
