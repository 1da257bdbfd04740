import type { Itinerary } from '../itinerary/index.ts';
import { currencyOf, toBRL } from '../money/index.ts';
import type { CalendarDay, ExpenseBody, Lodging } from '../records/index.ts';
import { lodgingRate } from './lodging.ts';

/** That of the last stop reached, and reais before the trip starts. */
export function defaultExpenseCurrency({ lastReached }: Itinerary): string {
  return currencyOf(lastReached?.countryCode ?? null);
}

/** The expense that pays for an entry, or null when it is free, unpriced or logged already. */
export function expenseForLodging(
  lodging: Lodging,
  expenses: readonly Pick<ExpenseBody, 'lodgingId'>[],
  date: CalendarDay,
): ExpenseBody | null {
  const { id, tripId, cost, currency, name } = lodging;
  const rateToBRL = lodgingRate(lodging);
  if (
    !cost ||
    Number(cost) === 0 ||
    !rateToBRL ||
    expenses.some(({ lodgingId }) => lodgingId === id)
  ) {
    return null;
  }
  return {
    tripId,
    amount: cost,
    currency,
    rateToBRL,
    amountBRL: toBRL(cost, rateToBRL),
    category: 'lodging',
    date,
    note: name,
    lodgingId: id,
  };
}
