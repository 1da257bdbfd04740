import { groupBy, planFillUps, type Day, type FillUp, type Itinerary } from '../itinerary/index.ts';
import type { Rates } from '../money/index.ts';
import type { TripBody } from '../records/index.ts';
import { fuelAcross } from './fuel-across.ts';

/** Each day's fill-ups. A country is dearer by the same rule that its border's advice follows. */
export function refuelling(
  trip: TripBody,
  itinerary: Itinerary,
  rates: Rates | null,
): Map<Day, FillUp[]> {
  const { stretches } = itinerary;
  const dearer = stretches.flatMap((left, index) => {
    const border = left.rows.at(-1);
    return border?.kind === 'border' &&
      fuelAcross(trip, { left, entered: stretches[index + 1]! }, rates).advice?.fill === 'before'
      ? [border]
      : [];
  });
  return groupBy(planFillUps(itinerary, dearer), fillUp => fillUp.day);
}
