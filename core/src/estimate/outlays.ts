import { daysBetween } from '../calendar/index.ts';
import type { TripView } from '../itinerary/index.ts';
import { currencyOf, HOME_CURRENCY, toCentavos } from '../money/index.ts';
import type { CalendarDay, ExpenseCategory } from '../records/index.ts';
import type { Due } from './dues.ts';
import { tiedId } from './payables.ts';

/** An expense, placed in the trip. */
export interface Outlay {
  category: ExpenseCategory;
  countryCode: string | null;
  centavos: number;
  /** As `tripDayOf` gives it. */
  day: number;
  /** It pays for a stay or a planned cost, even one that has since left the route. */
  isTied: boolean;
}

/** Which day of the trip a date is: 0 before it starts, and in a trip with no dates. */
export function tripDayOf({ content, itinerary }: TripView, date: CalendarDay): number {
  const start = itinerary.days[0]?.date ?? content.trip.startDate;
  return start ? Math.max(0, daysBetween(start, date) + 1) : 0;
}

/** An expense is in the country of what it pays for, else of its currency, else of its day. */
export function outlaysOf(view: TripView, dues: readonly Due[]): Outlay[] {
  const { days, countries } = view.itinerary;
  const dueOf = new Map(dues.flatMap(due => (due.id ? [[due.id, due]] : [])));
  const { lodgings, plannedCosts, expenses } = view.content;
  const tieIds = new Set([...lodgings, ...plannedCosts].map(({ id }) => id));
  const countryUsing = new Map(
    countries.map(({ countryCode }) => [currencyOf(countryCode), countryCode]),
  );
  const dayOn = new Map<CalendarDay, number>();

  function countryOf(currency: string, day: number): string | null {
    const { from, to } = days[day - 1] ?? {};
    const byCurrency = countryUsing.get(currency) ?? null;
    // A card is charged in reais, and dollars are taken, in any country.
    const isLocal = currency !== HOME_CURRENCY && currency !== 'USD';
    const holds = byCurrency && (isLocal || from?.countryCode === byCurrency);
    return holds || !to ? byCurrency : to.countryCode;
  }

  return expenses.map(expense => {
    const { category, currency, date, amountBRL } = expense;
    const day = dayOn.get(date) ?? tripDayOf(view, date);
    dayOn.set(date, day);
    const id = tiedId(expense) ?? '';
    const due = dueOf.get(id);
    const countryCode = due ? due.countryCode : countryOf(currency, day);
    return { category, countryCode, centavos: toCentavos(amountBRL), day, isTied: tieIds.has(id) };
  });
}
