import type { Itinerary } from '../itinerary/index.ts';
import { currencyOf, HOME_CURRENCY, toBRL } from '../money/index.ts';
import type { CalendarDay, ExpenseBody, Lodging } from '../records/index.ts';
import { lodgingRate } from './lodging.ts';

/** That of the last stop reached, and reais before the trip starts. */
export function defaultExpenseCurrency({ lastReached }: Itinerary): string {
  return currencyOf(lastReached?.countryCode ?? null);
}

/** The foreign currency in use now or the next one on the road, and dollars if there is none. */
export function converterCurrency({ stops, lastReached }: Itinerary): string {
  const ahead = stops.slice(lastReached?.index).map(({ countryCode }) => currencyOf(countryCode));
  return ahead.find(currency => currency !== HOME_CURRENCY) ?? 'USD';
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
