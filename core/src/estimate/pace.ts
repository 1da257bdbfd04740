import { sumBy } from 'es-toolkit/math/sumBy';
import { type TripView } from '../itinerary/index.ts';
import { fromCentavos, toCentavos } from '../money/index.ts';
import type { Decimal } from '../records/index.ts';
import { tripDayOf, type Outlay } from './outlays.ts';

/** totalBRL ÷ days. */
interface Daily {
  totalBRL: Decimal;
  days: number;
  aDayBRL: Decimal;
}

export interface Pace {
  /** From the first day to today. Null before the trip. */
  spent: Daily | null;
  /** What the budget leaves for each day to come. Null with no budget, or none left. */
  left: Daily | null;
  /** What is still to pay, over those same days. */
  toPay: Daily | null;
}

function daily(centavos: number, days: number): Daily | null {
  return centavos > 0 && days > 0
    ? { totalBRL: fromCentavos(centavos), days, aDayBRL: fromCentavos(Math.round(centavos / days)) }
    : null;
}

/** After `day`, up to the later of the return date and the route's end. The last day counts itself. */
export function daysLeft(view: TripView, day: number): number {
  const { returnDate } = view.content.trip;
  const { days, legs } = view.itinerary;
  const back = returnDate ? tripDayOf(view, returnDate) : 0;
  const planned = legs.length > 0 || days.length > 1 ? days.length : 0;
  const last = Math.max(back, planned);
  return last > 0 && last === day ? 1 : Math.max(0, last - day);
}

/** No date is stored for End trip, so such a trip lasted until its last arrival or expense. */
function daysLasted({ itinerary }: TripView, outlays: readonly Outlay[]): number {
  const { days, lastReached, nextStop } = itinerary;
  return nextStop
    ? outlays.reduce(
        (last, { day }) => (day <= days.length ? Math.max(last, day) : last),
        lastReached?.day ?? 0,
      )
    : days.length;
}

/** `toPay` is null once the trip is finished. */
export function paceOf(
  view: TripView,
  outlays: readonly Outlay[],
  day: number,
  toPay: number | null,
): Pace {
  const { budgetBRL } = view.content.trip;
  const gone = toPay === null ? Math.min(day, daysLasted(view, outlays)) : day;
  const toCome = toPay === null ? 0 : daysLeft(view, day);
  const onTheRoad = sumBy(outlays, each => (each.day >= 1 && each.day <= gone ? each.centavos : 0));
  const remaining = toCentavos(budgetBRL ?? '0') - sumBy(outlays, each => each.centavos);
  return {
    spent: daily(onTheRoad, gone),
    left: daily(remaining, toCome),
    toPay: daily(toPay ?? 0, toCome),
  };
}
