import { sumBy } from 'es-toolkit/math/sumBy';
import type { TripView } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import { Exact, fromCentavos, roundBRL } from '../money/index.ts';
import type { Decimal, ExpenseCategory } from '../records/index.ts';
import type { Weight } from './dues.ts';
import type { Outlay } from './outlays.ts';

/** What an allowance pays for. A repair or a border fee does not come back every day. */
export const DAILY_CATEGORIES: ExpenseCategory[] = ['food', 'other'];
const DAYS_FOR_AVERAGE = 3;

/** spentBRL ÷ days ÷ travellers. */
export interface OwnAverage {
  spentBRL: Decimal;
  days: number;
  eachBRL: Decimal;
}

/** days × people × eachBRL. Both amounts are null while there is nothing to go by. */
export interface AllowanceLine {
  countryCode: string | null;
  days: Weight[];
  people: number;
  eachBRL: Decimal | null;
  source: 'country' | 'trip' | 'average';
  costBRL: Decimal | null;
}

/** Of the `days` that are over, since today's meals are not all in yet. */
export function ownAverage(
  outlays: readonly Outlay[],
  days: number,
  travellers: number,
): OwnAverage | null {
  const spent = sumBy(outlays, ({ category, centavos, day, isTied }) =>
    !isTied && day >= 1 && day <= days && DAILY_CATEGORIES.includes(category) ? centavos : 0,
  );
  if (days < DAYS_FOR_AVERAGE || spent === 0) {
    return null;
  }
  const eachBRL = fromCentavos(Math.round(spent / days / travellers));
  return { spentBRL: fromCentavos(spent), days, eachBRL };
}

/** A day is in the country where it ends. */
export function allowanceLines(
  { content: { trip }, itinerary }: TripView,
  average: OwnAverage | null,
): AllowanceLine[] {
  const { travellers: people, allowanceBRL } = trip;
  const inherited = allowanceBRL ? 'trip' : 'average';
  return [...groupInMap(itinerary.days, day => day.to.countryCode)].map(([countryCode, own]) => {
    const local = trip.countryAllowancesBRL[countryCode ?? ''];
    const eachBRL = local ?? allowanceBRL ?? average?.eachBRL ?? null;
    return {
      countryCode,
      days: own.map(({ day }) => ({ day, weight: 1 })),
      people,
      eachBRL,
      source: local ? 'country' : inherited,
      costBRL: eachBRL && roundBRL(Exact(eachBRL).times(own.length * people)),
    };
  });
}
