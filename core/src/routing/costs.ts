import type { Avoidable } from '../records/index.ts';
import type { LegQuestion } from './road.ts';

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
  use_ferry: 0.5,
  use_tolls: 0.5,
  toll_booth_penalty: 0,
  exclude_unpaved: false,
};
type CostOptions = typeof USUAL_COSTS;

/** 36 minutes to board, and the crossing nearly twice over. It adds nothing to the leg's time. */
const BORDER_FERRY_COSTS = { use_ferry: 0.45 };

const AVOIDING_COSTS: Record<Avoidable, Partial<CostOptions>> = {
  ferries: { use_ferry: 0 },
  tolls: { use_tolls: 0, toll_booth_penalty: HOUR },
  unpaved: { exclude_unpaved: true, use_trails: 0 },
  borders: { country_crossing_penalty: VALHALLA_MAX_PENALTY },
};

/** What a road is chosen by, on the server and on the phone. The names are Valhalla's. */
export function costOptions({
  avoid,
  borderFerry,
}: Pick<LegQuestion, 'avoid' | 'borderFerry'>): CostOptions {
  return Object.assign(
    { ...USUAL_COSTS, ...(borderFerry && BORDER_FERRY_COSTS) },
    ...avoid.map(thing => AVOIDING_COSTS[thing]),
  );
}
