import { straightLineKm } from '@sulear/core/geo';
import { CLOSED_SPOT_KM } from '@sulear/core/itinerary';
import type { Avoidable, Point, VehicleType } from '@sulear/core/records';
import type { Query } from '@valhallajs/valhallajs';
import { WIDE_SEARCH_METRES } from '../../map-data/valhalla-config.ts';

export interface Pin extends Point {
  /** Join the nearest road on land, even where a ferry passes closer. */
  onLand?: boolean;
  /** Join the road nearest to this point, instead of the one nearest to the pin. */
  joinNear?: Point;
}

export interface LegQuestion {
  from: Pin;
  to: Pin;
  vehicle: VehicleType;
  avoid: readonly Avoidable[];
  via?: readonly Point[];
  closed?: readonly Point[];
  /** The points at which roads were found to meet `closed`. Only these go to the engine. */
  shut?: readonly Point[];
  /** Weigh length far above time. */
  shortest?: boolean;
  /** A ferry on the way crosses a border, so ferries must also make up for its formalities. */
  borderFerry?: boolean;
}

const HOUR = 3600;
const VALHALLA_MAX_PENALTY = 12 * HOUR;

const USUAL_COSTS = {
  // A short cut abroad must save more than its borders take. The app shows that wait apart from
  // the driving time, so it is all penalty and no time.
  country_crossing_penalty: 1.5 * HOUR,
  country_crossing_cost: 0,
  // Of two roads that take about as long, the one that burns less fuel.
  use_distance: 0.1,
  // For motorcycles. By default Valhalla counts their gravel five times over.
  use_trails: 0.3,
};

/** 36 minutes to board, and the crossing nearly twice over. It adds nothing to the leg's time. */
const BORDER_FERRY_COSTS = { use_ferry: 0.45 };

/** Valhalla's own `shortest` ignores every penalty, and so all that is to be avoided. */
const SHORTEST_COSTS = { use_distance: 0.9 };

const WIDE_SEARCH = {
  hierarchy_limits: { 1: { max_up_transitions: 400, expand_within_distance: WIDE_SEARCH_METRES } },
};

/** Any road this near will do, so that a point holds either carriageway, and both directions. */
const PASSING = { type: 'through', radius: 200, rank_candidates: false };
const TURNING = { type: 'via' };
/** A leg may turn back at a point whose neighbours lie within 20° of each other. */
const TURNING_COSINE = 0.94;

const AVOIDING_COSTS: Record<Avoidable, object> = {
  ferries: { use_ferry: 0 },
  tolls: { use_tolls: 0, toll_booth_penalty: HOUR },
  unpaved: { exclude_unpaved: true, use_trails: 0 },
  borders: { country_crossing_penalty: VALHALLA_MAX_PENALTY },
};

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
  const { from, to, vehicle, avoid, via = [], shut = [], shortest, borderFerry } = question;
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
        {},
        USUAL_COSTS,
        (shortest || (shut.length > 0 && question.closed?.length)) && WIDE_SEARCH,
        shortest && SHORTEST_COSTS,
        borderFerry && BORDER_FERRY_COSTS,
        ...avoid.map(thing => AVOIDING_COSTS[thing]),
      ),
    },
    directions_type: 'maneuvers',
  };
}
