import type { Itinerary } from '../itinerary/index.ts';
import { currencyOf, Exact, HOME_CURRENCY, toBRL } from '../money/index.ts';
import type {
  BodyInputOf,
  CalendarDay,
  Expense,
  ExpenseBody,
  Lodging,
  LodgingBody,
} from '../records/index.ts';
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

type Payment = Pick<ExpenseBody, 'amount' | 'currency' | 'rateToBRL' | 'amountBRL'>;

/** Null when the entry is free or unpriced. */
function paymentFor(lodging: LodgingBody): Payment | null {
  const { cost, currency } = lodging;
  const rateToBRL = lodgingRate(lodging);
  return cost && Number(cost) > 0 && rateToBRL
    ? { amount: cost, currency, rateToBRL, amountBRL: toBRL(cost, rateToBRL) }
    : null;
}

function isSamePayment(a: Payment, b: Payment): boolean {
  return (
    a.currency === b.currency && Exact(a.amount).eq(b.amount) && Exact(a.rateToBRL).eq(b.rateToBRL)
  );
}

/** The expense that pays for an entry, or null when it is free, unpriced or logged already. */
export function expenseForLodging(
  lodging: Lodging,
  expenses: readonly Pick<ExpenseBody, 'lodgingId'>[],
  date: CalendarDay,
): BodyInputOf<'expense'> | null {
  const { id, tripId, name } = lodging;
  const payment = paymentFor(lodging);
  return payment && !expenses.some(({ lodgingId }) => lodgingId === id)
    ? { ...payment, tripId, category: 'lodging', date, note: name, lodgingId: id }
    : null;
}

/**
 * The logged expense that follows a change of its entry's cost, and what it becomes. One that the
 * traveller made differ, such as a deposit, stays as it is.
 */
export function repricedExpense(
  before: Lodging,
  after: LodgingBody,
  expenses: readonly Expense[],
): { expense: Expense; payment: Payment } | null {
  const [old, payment] = [paymentFor(before), paymentFor(after)];
  if (!old || !payment || isSamePayment(old, payment)) {
    return null;
  }
  const expense = expenses.find(each => each.lodgingId === before.id && isSamePayment(each, old));
  return expense ? { expense, payment } : null;
}
