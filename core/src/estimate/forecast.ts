import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { crossingDay, statusOf, type TripView } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import { fromCentavos, toCentavos, type Rates } from '../money/index.ts';
import {
  EXPENSE_CATEGORIES,
  type CalendarDay,
  type Decimal,
  type ExpenseCategory,
} from '../records/index.ts';
import { allowanceLines, ownAverage, type AllowanceLine, type OwnAverage } from './allowance.ts';
import { fuelDues, lodgingDues, plannedDues, spread, type Due } from './dues.ts';
import { estimate as estimateOf, type Estimate } from './estimate.ts';
import { outlaysOf, tripDayOf } from './outlays.ts';
import { daysLeft, paceOf, type Pace } from './pace.ts';
import { payables } from './payables.ts';
import {
  distinctPassages,
  plannedLines,
  unpricedFerries,
  type Passage,
  type PlannedLine,
} from './planned-costs.ts';
import { stillToPay } from './still-to-pay.ts';
import { tollLines, type TollLine } from './tolls.ts';

/** Up to this many days before the return date are slack. More are a trip not yet planned. */
const SLACK_DAYS = 7;

/** The money of the trip, or of one category or country. */
export interface Tally {
  /** All its lines of the estimate. */
  plannedBRL: Decimal;
  spentBRL: Decimal;
  toPayBRL: Decimal;
  /** What the whole trip should come to. Null once it is over. */
  forecastBRL: Decimal | null;
}

/** What the forecast leaves out for want of a figure. */
type MissingLine = 'route' | 'days' | 'fuel' | 'food' | 'tolls' | 'ferries';

/**
 * The forecast against the budget. With a line missing it is never `under`, and what it leaves is
 * shared among the days that have no allowance, if there are any.
 */
type Verdict =
  | { kind: 'over' | 'under'; amountBRL: Decimal }
  | { kind: 'leaves'; amountBRL: Decimal; aPersonADayBRL: Decimal | null };

export interface Forecast extends Tally {
  categories: Record<ExpenseCategory, Tally>;
  /** In route order. The null one is what belongs to no country. */
  countries: Map<string | null, Tally>;
  allowances: AllowanceLine[];
  average: OwnAverage | null;
  tolls: TollLine[];
  planned: PlannedLine[];
  /** Those ahead that have no fare, each once. */
  ferries: Passage[];
  missing: MissingLine[];
  /** Null with no budget, and for a finished trip. */
  verdict: Verdict | null;
  pace: Pace;
}

type Amount = Pick<Due, 'category' | 'countryCode' | 'centavos'>;

interface Amounts {
  planned: Amount[];
  spent: Amount[];
  /** Null for a finished trip. */
  toPay: Amount[] | null;
}

const sumOf = (amounts: readonly Amount[]): number => sumBy(amounts, amount => amount.centavos);

function tally({ planned, spent, toPay }: Amounts): Tally {
  const [paid, owed] = [sumOf(spent), sumOf(toPay ?? [])];
  return {
    plannedBRL: fromCentavos(sumOf(planned)),
    spentBRL: fromCentavos(paid),
    toPayBRL: fromCentavos(owed),
    forecastBRL: toPay && fromCentavos(paid + owed),
  };
}

/** A tally for each of `keys`, and then for any other that has money. */
function tallyBy<Key>(
  amounts: Amounts,
  keys: readonly Key[],
  keyOf: (amount: Amount) => Key,
): Map<Key, Tally> {
  const planned = groupInMap(amounts.planned, keyOf);
  const spent = groupInMap(amounts.spent, keyOf);
  const toPay = amounts.toPay && groupInMap(amounts.toPay, keyOf);
  return new Map(
    uniq([...keys, ...planned.keys(), ...spent.keys()]).map(key => [
      key,
      tally({
        planned: planned.get(key) ?? [],
        spent: spent.get(key) ?? [],
        toPay: toPay && (toPay.get(key) ?? []),
      }),
    ]),
  );
}

function verdictOf(spare: number, isWhole: boolean, personDays: number): Verdict {
  const amountBRL = fromCentavos(Math.abs(spare));
  if (spare < 0 || isWhole) {
    return { kind: spare < 0 ? 'over' : 'under', amountBRL };
  }
  const aPersonADayBRL = personDays > 0 ? fromCentavos(Math.floor(spare / personDays)) : null;
  return { kind: 'leaves', amountBRL, aPersonADayBRL };
}

/** What an expense can be tied to. */
function payableDues(estimate: Estimate, planned: PlannedLine[]): Due[] {
  return [...lodgingDues(estimate), ...planned.flatMap(plannedDues)];
}

/** The country under which the forecast counts each expense, by its id. */
export function expenseCountries(view: TripView): Map<string, string | null> {
  const { trip, expenses } = view.content;
  const dues = payableDues(estimateOf(trip, view.itinerary, null), plannedLines(view));
  return new Map(
    outlaysOf(view, dues).map(({ countryCode }, at) => [expenses[at]!.id, countryCode]),
  );
}

/** What the whole trip will cost, from its estimate of fuel and lodging and all its other lines. */
export function forecast(
  view: TripView,
  estimate: Estimate,
  rates: Rates | null,
  today: CalendarDay,
): Forecast {
  const { content, itinerary } = view;
  const { trip } = content;
  const isFinished = statusOf(content, today) === 'done';
  const day = tripDayOf(view, today);
  const firstDayAhead = Math.max(day, itinerary.lastReached?.day ?? 0);
  const isAhead = (when: { day: number }): boolean => !isFinished && when.day >= firstDayAhead;

  const planned = plannedLines(view);
  const payable = payableDues(estimate, planned);
  const outlays = outlaysOf(view, payable);
  const average = isFinished ? null : ownAverage(outlays, day - 1, trip.travellers);
  const allowances = allowanceLines(view, average);
  const tolls = tollLines(trip, itinerary, rates);
  const dues = [
    ...payable,
    ...fuelDues(estimate, itinerary),
    ...allowances.flatMap(line => spread('food', line, line.days)),
    ...tolls.flatMap(line => spread('tolls', line, line.booths)),
  ];
  const toPay = isFinished ? null : stillToPay(dues, outlays, payables(view), firstDayAhead);
  const amounts = { planned: dues, spent: outlays, toPay };
  const whole = tally(amounts);

  const ferries = distinctPassages(
    unpricedFerries(view).filter(({ crossing }) => isAhead(crossingDay(crossing))),
  );
  const lacks: Record<MissingLine, boolean> = {
    fuel: !estimate.fuel,
    food: allowances.some(line => !line.costBRL && line.days.some(isAhead)),
    tolls: tolls.some(line => !line.costBRL && line.booths.some(isAhead)),
    ferries: ferries.length > 0,
    route: !itinerary.legs[0] || itinerary.legs.some(leg => !leg.facts && isAhead(leg.to)),
    days: (itinerary.daysToSpare ?? 0) > SLACK_DAYS,
  };
  const missing = (Object.keys(lacks) as MissingLine[]).filter(line => !isFinished && lacks[line]);
  const route = itinerary.countries.map(country => country.countryCode);
  const daysCounted = sumBy(allowances, line =>
    line.costBRL ? line.days.filter(each => each.day > day).length : 0,
  );
  const daysNotCounted = lacks.food || lacks.days ? daysLeft(view, day) - daysCounted : 0;

  return {
    ...whole,
    categories: Object.fromEntries(
      tallyBy(amounts, EXPENSE_CATEGORIES, amount => amount.category),
    ) as Forecast['categories'],
    countries: tallyBy(amounts, route, amount => amount.countryCode),
    allowances,
    average,
    tolls,
    planned,
    ferries,
    missing,
    verdict:
      trip.budgetBRL && whole.forecastBRL
        ? verdictOf(
            toCentavos(trip.budgetBRL) - toCentavos(whole.forecastBRL),
            missing.length === 0,
            trip.travellers * daysNotCounted,
          )
        : null,
    pace: paceOf(view, outlays, day, toPay && sumOf(toPay)),
  };
}
