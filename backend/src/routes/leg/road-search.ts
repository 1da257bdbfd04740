import type { RoadSearch } from '@sulear/core/routing';
import { countryAt } from '../../countries/index.ts';
import { routeQuery } from '../engine/route-query.ts';
import type { RoutingEngine } from '../engine/routing-engine.ts';
import { shutPoints } from './crossings.ts';
import { toRoad, type Road } from './road.ts';

export function searchOn(engine: RoutingEngine): RoadSearch<Road> {
  return {
    async find(question) {
      const answer = await engine.route(routeQuery(question));
      return answer && toRoad(answer, question);
    },
    countryAt: async position => countryAt(...position),
    shutPoints: async (road, closed) => shutPoints(road, closed),
  };
}
