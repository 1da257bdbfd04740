import type { Avoidable, Point, VehicleType } from '@sulear/core/records';
import type { Query } from '@valhallajs/valhallajs';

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
  // For all but motorcycles: of two roads that take about as long, the one that burns less fuel.
  use_distance: 0.1,
  // For motorcycles. By default Valhalla counts their gravel five times over.
  use_trails: 0.3,
};

/** 36 minutes to board, and the crossing nearly twice over. It adds nothing to the leg's time. */
const BORDER_FERRY_COSTS = { use_ferry: 0.45 };

const AVOIDING_COSTS: Record<Avoidable, object> = {
  ferries: { use_ferry: 0 },
  tolls: { use_tolls: 0, toll_booth_penalty: HOUR },
  unpaved: { exclude_unpaved: true, use_trails: 0 },
  borders: { country_crossing_penalty: VALHALLA_MAX_PENALTY },
};

export function routeQuery({ from, to, vehicle, avoid, borderFerry }: LegQuestion): Query {
  const costing = vehicle === 'motorcycle' ? 'motorcycle' : 'auto';
  return {
    locations: [from, to].map(({ lat, lon, onLand, joinNear }) => ({
      ...(joinNear ?? { lat, lon }),
      ...(onLand && { search_filter: { exclude_ferry: true } }),
    })),
    costing,
    costing_options: {
      [costing]: Object.assign(
        {},
        USUAL_COSTS,
        borderFerry && BORDER_FERRY_COSTS,
        ...avoid.map(thing => AVOIDING_COSTS[thing]),
      ),
    },
    directions_type: 'maneuvers',
  };
}
