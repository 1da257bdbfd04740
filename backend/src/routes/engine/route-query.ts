import { straightLineKm } from '@sulear/core/geo';
import { CLOSED_SPOT_KM } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import {
  costOptions,
  VIA_REACH_KM,
  WIDE_SEARCH_KM,
  type LegQuestion,
  type Pin,
} from '@sulear/core/routing';
import type { Query } from '@valhallajs/valhallajs';

/** Valhalla's own `shortest` ignores every penalty, and so all that is to be avoided. */
const SHORTEST_COSTS = { use_distance: 0.9 };

const WIDE_SEARCH = {
  hierarchy_limits: {
    1: { max_up_transitions: 400, expand_within_distance: WIDE_SEARCH_KM * 1000 },
  },
};

const PASSING = { type: 'through', radius: VIA_REACH_KM * 1000, rank_candidates: false };
const TURNING = { type: 'via' };
/** A leg may turn back at a point whose neighbours lie within 20° of each other. */
const TURNING_COSINE = 0.94;

function pinLocation({ lat, lon, onLand, joinNear }: Pin): object {
  return {
    ...(joinNear ?? { lat, lon }),
    ...(onLand && { search_filter: { exclude_ferry: true } }),
  };
}

function viaLocation(before: Point, point: Point, after: Point): object {
  const [a, b] = [straightLineKm(before, point), straightLineKm(point, after)];
  const cosine = (a * a + b * b - straightLineKm(before, after) ** 2) / (2 * a * b);
  return { lat: point.lat, lon: point.lon, ...(cosine > TURNING_COSINE ? TURNING : PASSING) };
}

export function routeQuery(question: LegQuestion): Query {
  const { from, to, vehicle, via = [], shut = [], shortest } = question;
  const costing = vehicle === 'motorcycle' && !shortest ? 'motorcycle' : 'auto';
  return {
    locations: [
      pinLocation(from),
      ...via.map((point, at) => viaLocation(via[at - 1] ?? from, point, via[at + 1] ?? to)),
      pinLocation(to),
    ],
    // Unlike a polygon, a location shuts a road only at that point, so a stop beside it is reached.
    ...(shut.length > 0 && {
      exclude_locations: shut.map(({ lat, lon }) => ({
        lat,
        lon,
        radius: CLOSED_SPOT_KM * 1000,
        minimum_reachability: 0,
      })),
    }),
    costing,
    costing_options: {
      [costing]: Object.assign(
        costOptions(question),
        (shortest || (shut.length > 0 && question.closed?.length)) && WIDE_SEARCH,
        shortest && SHORTEST_COSTS,
      ),
    },
    directions_type: 'maneuvers',
  };
}
