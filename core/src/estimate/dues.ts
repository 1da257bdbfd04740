import { sumBy } from 'es-toolkit/math/sumBy';
import { type Itinerary } from '../itinerary/index.ts';
import { toCentavos } from '../money/index.ts';
import type { Decimal, ExpenseCategory } from '../records/index.ts';
import type { Estimate } from './estimate.ts';
import type { PlannedLine } from './planned-costs.ts';

/** The share of a line of the estimate that falls on some days of the trip. */
export interface Due {
  category: ExpenseCategory;
  countryCode: string | null;
  centavos: number;
  /** The first and the last. Null when it has no day. */
  days: [number, number] | null;
  /** Its lodging entry or planned cost. Null for a guess. */
  id: string | null;
}

/** How much of a line falls on one day: km, or a price. */
export interface Weight {
  day: number;
  weight: number;
}

/** Shares a line among its days, losing no centavo. */
export function spread(
  category: ExpenseCategory,
  { countryCode, costBRL }: { countryCode: string | null; costBRL: Decimal | null },
  weights: readonly Weight[],
): Due[] {
  const perWeight = toCentavos(costBRL ?? '0') / (sumBy(weights, ({ weight }) => weight) || 1);
  let soFar = 0;
  return weights.map(({ day, weight }) => {
    const before = Math.round(soFar * perWeight);
    soFar += weight;
    const centavos = Math.round(soFar * perWeight) - before;
    return { category, countryCode, centavos, days: [day, day], id: null };
  });
}

/** Days and stretches each cut the same whole km, so laying one over the other gives both. */
export function fuelDues({ countries }: Estimate, { days, stretches }: Itinerary): Due[] {
  const driven = new Map(countries.map(({ countryCode }) => [countryCode, [] as Weight[]]));
  let index = 0;
  let usedKm = 0;
  for (const stretch of stretches) {
    for (let left = stretch.km; left > 0 && days[index];) {
      const { day, km } = days[index]!;
      const weight = Math.min(left, km - usedKm);
      driven.get(stretch.countryCode)!.push({ day, weight });
      left -= weight;
      usedKm += weight;
      if (usedKm === km) {
        index++;
        usedKm = 0;
      }
    }
  }
  return countries.flatMap(({ countryCode, fuel }) =>
    fuel ? spread('fuel', { countryCode, costBRL: fuel.costBRL }, driven.get(countryCode)!) : [],
  );
}

export function lodgingDues({ lodging: { charges } }: Estimate): Due[] {
  return charges.map(({ countryCode, centavos, halt, lodging }) => ({
    category: 'lodging',
    countryCode,
    centavos,
    days: halt && [halt.day, halt.day + Math.max(0, halt.nights - 1)],
    id: lodging?.id ?? null,
  }));
}

export function plannedDues(line: PlannedLine): Due[] {
  const { cost, days, times } = line;
  const alike = Array<Weight>(times).fill({ day: 0, weight: 1 });
  return spread(cost.category, line, alike).map((due, index) => ({
    ...due,
    days: days[index] ?? null,
    id: cost.id,
  }));
}
