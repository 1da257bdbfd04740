import type { Itinerary, TripView } from '../itinerary/index.ts';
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
import { tiedId, type Payable } from './payables.ts';

/**
 * That of the last expense on the road, or of a stop reached since. Paying ahead does not count, nor,
 * once a stop is reached, does a currency that no country of the trip uses.
 */
export function defaultExpenseCurrency(
  { content, itinerary }: TripView,
  today: CalendarDay,
): string {
  const { lastReached, countries } = itinerary;
  const local = countries.map(({ countryCode }) => currencyOf(countryCode));
  const last = content.expenses.find(
    paid => paid.date <= today && !tiedId(paid) && (!lastReached || local.includes(paid.currency)),
  );
  const { startDate } = content.trip;
  const since = lastReached?.stop.reachedOn ?? (startDate && startDate <= today ? startDate : '');
  const isNewer =
    last &&
    (last.date === since
      ? last.updatedAt >= (lastReached?.stop.updatedAt ?? 0)
      : last.date > since);
  return isNewer ? last.currency : currencyOf(lastReached?.countryCode ?? null);
}

/** A stay that has begun was paid for on its first day. One still ahead is being paid for today. */
export function dayOfPayment(
  { days, stays }: Itinerary,
  lodgingId: string,
  today: CalendarDay,
): CalendarDay {
  const stay = stays.find(({ lodging }) => lodging.id === lodgingId);
  const date = (days.find(day => day.stay === stay) ?? stay?.roadNight ?? stay?.nearestStop)?.date;
  return date && date < today ? date : today;
}

/** Whether a sum covers what is owed. Any sum covers a price that was only a guess. */
export function covers(
  payable: Payable,
  { amount, currency, rateToBRL }: Omit<Payment, 'amountBRL'>,
): boolean {
  if (payable.owed === null) {
    return true;
  }
  return currency === payable.currency
    ? Exact(amount).gte(payable.owed)
    : Exact(toBRL(amount, rateToBRL)).gte(payable.owedBRL);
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
