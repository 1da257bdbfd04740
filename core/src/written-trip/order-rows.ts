import { daysBetween } from '../calendar/index.ts';
import type { CalendarDay } from '../records/index.ts';
import { mapInSteps, type Steps } from '../steps/index.ts';
import { nearestDates } from './dates.ts';
import type { WrittenLine } from './lines.ts';
import { isSameName } from './words.ts';

/** Each row's day by one column, on any count. */
type Days = (number | undefined)[];

/** No plan waits this long among its other days, so a step back over such a gap is a slip. */
const SLIP = { leastDays: 20, usualGaps: 3 };
const MONTH = { days: 31, turnsWithin: 10, leastStepBack: 24 };

function given(days: Days): number[] {
  return days.filter(day => day !== undefined);
}

function stepsBack(days: number[]): [from: number, to: number][] {
  return days.slice(1).flatMap((to, at) => (to < days[at]! ? [[days[at]!, to]] : []));
}

/** A month or a year was mistyped, as when a spreadsheet gives January the old year. */
function hasSlip(days: number[]): boolean {
  const sorted = [...new Set(days)].sort((a, b) => a - b);
  const gaps = sorted.slice(1).map((day, at) => day - sorted[at]!);
  const usual = [...gaps].sort((a, b) => a - b)[(gaps.length - 1) >> 1]!;
  const widest = Math.max(...gaps);
  const edge = sorted[gaps.indexOf(widest)]!;
  return (
    widest > Math.max(SLIP.leastDays, usual * SLIP.usualGaps) &&
    stepsBack(days).some(([from, to]) => from > edge && to <= edge)
  );
}

/** In a long trip, a mistyped month falls among the other days. A last row may have been added. */
function isMonthOut(days: number[]): boolean {
  return stepsBack(days).every(
    ([from, to]) =>
      to !== days.at(-1) && from - to >= MONTH.leastStepBack && from - to <= MONTH.days,
  );
}

/** The way back has a count of its own, or the numbers are days of the month. */
function startsAgain(numbers: number[]): boolean {
  const firsts = [numbers[0], numbers.find(Boolean)];
  return (
    !numbers.includes(1) ||
    stepsBack(numbers).every(
      ([from, to]) =>
        firsts.includes(to) || (from <= MONTH.days && MONTH.days - from + to <= MONTH.turnsWithin),
    )
  );
}

/** A row with no day goes with the one above it. */
function groupsOf(rows: WrittenLine[], days: Days): { day: number; rows: WrittenLine[] }[] {
  const groups = [{ day: -Infinity, rows: [] as WrittenLine[] }];
  rows.forEach((row, at) =>
    days[at] === undefined
      ? groups.at(-1)!.rows.push(row)
      : groups.push({ day: days[at], rows: [row] }),
  );
  return groups;
}

/** How many rows set out from where the one above ended. */
function* linksIn(rows: WrittenLine[]): Steps<number> {
  const legs = rows.map(({ mentions }) => mentions).filter(mentions => mentions.length > 0);
  const links = yield* mapInSteps(
    legs.slice(1),
    (leg, at) => leg.length > 1 && isSameName(leg[0]!.name, legs[at]!.at(-1)!.name),
  );
  return links.filter(Boolean).length;
}

/** A table's rows by their dates or days, unless it is those that seem to be wrong. */
export function* orderRows(rows: WrittenLine[], today: CalendarDay): Steps<WrittenLine[]> {
  const whens = rows.map(({ when }) => when);
  const numbers: Days = whens.map(({ days }) => days[0]);
  const dates: Days = yield* mapInSteps(yield* nearestDates(whens, today), ([date]) =>
    date ? daysBetween(today, date) : undefined,
  );
  const most = Math.max(given(dates).length, given(numbers).length);
  const columns = [dates, numbers].filter(column => given(column).length === most);
  if (columns.some(column => stepsBack(given(column)).length === 0)) {
    return rows;
  }
  const days = columns[0]!;
  const groups = groupsOf(rows, days);
  // A sheet that runs upwards may do so within a day too.
  const sorted = [groups, [...groups].reverse()].map(each =>
    each.sort((a, b) => a.day - b.day).flatMap(group => group.rows),
  );
  const told = given(days);
  const isDoubted = hasSlip(told) || (days === numbers ? startsAgain(told) : isMonthOut(told));
  const orders = isDoubted ? [rows, ...sorted] : [...sorted, rows];
  const links = [];
  for (const order of orders) {
    links.push(yield* linksIn(order));
  }
  return orders[links.indexOf(Math.max(...links))]!;
}
