import { memoize } from 'es-toolkit/function/memoize';
import { planFillUps, type Day, type FillUp, type Itinerary } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import type { Rates } from '../money/index.ts';
import type { TripBody } from '../records/index.ts';
import { fuelAcross, pumpPrice } from './fuel-across.ts';

/** Each day's fill-ups. A country is dearer by the same rule that its border's advice follows. */
export function refuelling(
  trip: TripBody,
  itinerary: Itinerary,
  rates: Rates | null,
): Map<Day, FillUp[]> {
  const { stretches } = itinerary;
  // A price takes several long divisions, and a trip may enter one country many times.
  const priceIn = memoize((countryCode: string | null) => pumpPrice(trip, countryCode, rates));
  const dearer = stretches.flatMap((left, index) => {
    const border = left.rows.at(-1);
    const sides = { left, entered: stretches[index + 1]! };
    return border?.kind === 'border' &&
      fuelAcross(trip, sides, rates, priceIn).advice?.fill === 'before'
      ? [border]
      : [];
  });
  return groupInMap(planFillUps(itinerary, dearer), fillUp => fillUp.day);
}
