import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { leastBy } from '../lists/index.ts';
import { timesApart } from '../money/index.ts';
import {
  compareText,
  tripBodySchema,
  type Decimal,
  type Expense,
  type TripContent,
} from '../records/index.ts';

interface Interval {
  km: number;
  litres: number;
}

/** km × sharedBy ÷ litres, to a tenth. */
interface RealConsumption extends Interval {
  kmPerLitre: Decimal;
  /** Over 1 when a group has logged all its vehicles' litres together. */
  sharedBy: number;
}

export interface ConsumptionLog {
  consumption: RealConsumption | null;
  /** The fill-ups whose odometer fits none of those around it. */
  misfits: Expense[];
}

/** The odometer at a fill-up, and the litres bought in its series until then. */
interface Reading extends Interval {
  expense: Expense;
}

const LONGEST_TANK_KM = 1500;
/** Under 2, so that a tank which was never logged stands out. */
const WIDEST_SWING = 1.7;

const hasReading = ({ odometerKm }: Expense): boolean => odometerKm !== null;
const perLitre = ({ km, litres }: Interval): number => km / litres;
const isPossible = (kmPerLitre: number): boolean =>
  tripBodySchema.shape.kmPerLitre.safeParse(kmPerLitre.toFixed(1)).success;

function between(from: Reading, to: Reading): Interval {
  return { km: to.km - from.km, litres: to.litres - from.litres };
}

/** Within a day, the odometer tells the order better than the time of typing does. */
function inDrivingOrder(fillUps: readonly Expense[]): Expense[] {
  const typed = [...fillUps].sort(
    (a, b) => compareText(a.date, b.date) || a.updatedAt - b.updatedAt,
  );
  return Object.values(groupBy(typed, fillUp => fillUp.date)).flatMap(day => {
    const read = day.filter(hasReading).sort((a, b) => b.odometerKm! - a.odometerKm!);
    return day.map(fillUp => (hasReading(fillUp) ? read.pop()! : fillUp));
  });
}

/** Readings between which every litre is known. A fill-up with no litres starts a new series. */
function seriesOf(fillUps: readonly Expense[]): Reading[][] {
  const series: Reading[][] = [[]];
  let litres = 0;
  for (const expense of fillUps) {
    litres += Number(expense.litres);
    if (expense.litres === null) {
      series.push([]);
    }
    if (expense.odometerKm !== null) {
      series.at(-1)!.push({ expense, km: expense.odometerKm, litres });
    }
  }
  return series;
}

/** In a group, a reading follows the nearest one below it, and fill-ups with none are nobody's. */
function pairsOnOneOdometer(fillUps: readonly Expense[]): Expense[][] {
  const latest = new Set<Expense>();
  return fillUps.filter(hasReading).flatMap(fillUp => {
    const before = leastBy(latest, ({ odometerKm }) => {
      const km = fillUp.odometerKm! - odometerKm!;
      return km >= 0 && km <= LONGEST_TANK_KM ? km : Infinity;
    });
    latest.add(fillUp);
    return before && latest.delete(before) ? [[before, fillUp]] : [];
  });
}

/** The median tank. The planned consumption breaks a tie. */
function usualPerLitre(series: readonly Reading[][], planned: Decimal | null): number {
  const tanks = series
    .flatMap(own => own.slice(1).map((to, index) => perLitre(between(own[index]!, to))))
    .filter(isPossible);
  if (planned && tanks.length % 2 === 0) {
    tanks.push(Number(planned));
  }
  return tanks.sort((a, b) => a - b)[(tanks.length - 1) >> 1] ?? NaN;
}

/** Those that fit one of the two before or after, so that a part-filled tank costs no reading. */
function fitting(readings: readonly Reading[], usual: number): Reading[] {
  return readings.filter((reading, index) =>
    readings
      .slice(Math.max(0, index - 2), index + 3)
      .map(other => perLitre(between(other, reading)))
      .some(figure => timesApart(figure, usual) < WIDEST_SWING && isPossible(figure)),
  );
}

/** One vehicle's km per litre. The first fill-up only sets the odometer: its fuel was for the road before. */
export function consumptionLog({
  trip,
  expenses,
}: Pick<TripContent, 'trip' | 'expenses'>): ConsumptionLog {
  const fillUps = inDrivingOrder(expenses.filter(({ category }) => category === 'fuel'));
  const series = (trip.vehicles > 1 ? pairsOnOneOdometer(fillUps) : [fillUps])
    .flatMap(seriesOf)
    .filter(readings => readings.length > 1);
  const usual = usualPerLitre(series, trip.kmPerLitre);
  const sound = series.map(readings => fitting(readings, usual));
  const kept = new Set(sound.flat().map(reading => reading.expense));
  const misfits = [...new Set(series.flat().map(reading => reading.expense))].filter(
    expense => !kept.has(expense),
  );

  const intervals = sound.flatMap(readings =>
    readings[0] ? between(readings[0], readings.at(-1)!) : [],
  );
  const [km, litres] = [sumBy(intervals, each => each.km), sumBy(intervals, each => each.litres)];
  const planned = trip.kmPerLitre ?? km / litres;
  const sharedBy =
    leastBy([1, trip.vehicles], count => timesApart((km * count) / litres, planned)) ?? 1;
  const figure = Math.round((km * sharedBy * 10) / litres) / 10;
  return {
    consumption: isPossible(figure) ? { km, litres, sharedBy, kmPerLitre: String(figure) } : null,
    misfits,
  };
}
