import { CLOSED_SPOT_KM } from '@sulear/core/itinerary';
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

/** Valhalla's limit. A point holds either carriageway, so that it serves both directions. */
const VIA_RADIUS_METRES = 200;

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

export function routeQuery(question: LegQuestion): Query {
  const { from, to, vehicle, avoid, via = [], shut = [], shortest, borderFerry } = question;
  const costing = vehicle === 'motorcycle' && !shortest ? 'motorcycle' : 'auto';
  return {
    locations: [
      pinLocation(from),
      ...via.map(({ lat, lon }) => ({ lat, lon, type: 'via', radius: VIA_RADIUS_METRES })),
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
        shortest && SHORTEST_COSTS,
        borderFerry && BORDER_FERRY_COSTS,
        ...avoid.map(thing => AVOIDING_COSTS[thing]),
      ),
    },
    directions_type: 'maneuvers',
  };
}
