import { encodePolyline, projectOnLine, sliceLine, toLonLat, type Line } from '@sulear/core/geo';
import { findOpenRoad, type LegQuestion, type RoadSearch } from '@sulear/core/routing';
import type { Query } from '@valhallajs/valhallajs';
import { countryAt } from '../../countries/index.ts';
import { routeQuery } from '../engine/route-query.ts';
import type { RoutingEngine } from '../engine/routing-engine.ts';
import { shutPoints } from './crossings.ts';
import { toRoad, type Road } from './road.ts';

/** A road with more maneuvers than this is not between pins on edges that meet. */
const MOST_NEIGHBOURING_MANEUVERS = 3;
/** On either side of a closed spot. Of a highway, the two together cost about five days. */
const SHUNNED = { km: 0.05, factor: 100_000 };

export function searchOn(engine: RoutingEngine): RoadSearch<Road> {
  return {
    ...searchWith(engine, {}),
    goRoundOtherwise: (question, open) => goRoundByCost(engine, question, open),
  };
}

function searchWith(engine: RoutingEngine, extra: Query): RoadSearch<Road> {
  return {
    async find(question) {
      const answer = await engine.route({ ...routeQuery(question), ...extra });
      return answer && toRoad(answer, question);
    },
    countryAt: async position => countryAt(...position),
    shutPoints: async (road, closed) => shutPoints(road, closed),
  };
}

/**
 * Between pins on one edge, or on two that meet, Valhalla searches from the start alone, and so never
 * enters a shut edge to reach a pin on it. There the closed spot is made very costly instead.
 */
async function goRoundByCost(
  engine: RoutingEngine,
  question: LegQuestion,
  open: Road,
): Promise<Road | null> {
  if (open.maneuvers.length > MOST_NEIGHBOURING_MANEUVERS) {
    return null;
  }
  const { from, to, closed } = question;
  function shunning(line: Line, ends = { from, to }): Promise<Road | null> {
    const costly = { shape: encodePolyline(line, 6), factor: SHUNNED.factor };
    const search = searchWith(engine, { linear_cost_factors: [costly] });
    return findOpenRoad(search, { ...question, ...ends, via: [] });
  }
  const metAtKm = shutPoints(open, closed).map(point => projectOnLine(open, toLonLat(point)).atKm);
  const atKm = Math.max(...metAtKm);
  const spot = sliceLine(open, atKm - SHUNNED.km, atKm + SHUNNED.km);
  const round = await shunning(spot);
  const back = round ? null : await shunning(spot.toReversed(), { from: to, to: from });
  if (!back) {
    return round;
  }
  // Valhalla ignores the direction of a line within one edge. The way back carries it on to a junction.
  return shunning([
    ...sliceLine(open, atKm - SHUNNED.km, open.lengthKm).slice(0, -1),
    ...sliceLine(back, 0, back.maneuvers[0]!.toKm).slice(1),
  ]);
}
