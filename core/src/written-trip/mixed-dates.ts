import { minBy } from 'es-toolkit/array/minBy';
import type { CalendarDay } from '../records/index.ts';
import { mapInSteps, type Steps } from '../steps/index.ts';
import { nearestDates, spreadOf, type Spread, type WrittenDate } from './dates.ts';
import { Refused, type WrittenLine } from './lines.ts';

interface Reading extends Spread {
  rows: WrittenLine[];
}

/** A plan's dates are seldom further apart than this, on average. */
const USUAL_GAP_DAYS = 7;

function* readingOf(rows: WrittenLine[], today: CalendarDay): Steps<Reading> {
  const whens = rows.map(({ when }) => when);
  return { rows, ...spreadOf(yield* nearestDates(whens, today)) };
}

/** Swaps the day and month of some dates, and leaves none open to another reading. */
function turned(rows: WrittenLine[], turns: (date: WrittenDate) => boolean): Steps<WrittenLine[]> {
  const settle = ({ day, month, year }: WrittenDate): WrittenDate =>
    turns({ day, month }) ? { day: month, month: day, year } : { day, month, year };
  return mapInSteps(rows, row => ({
    ...row,
    when: { ...row.when, dates: row.when.dates.map(settle) },
  }));
}

/**
 * Under another country's settings, Excel swaps the day and month of each date where it can, and
 * leaves those with a figure above 12 as text. Undoes that, or refuses where it cannot be sure.
 */
export function* unmixDates(rows: WrittenLine[], today: CalendarDay): Steps<WrittenLine[]> {
  const isLeftAsText = ({ day, month, isInFigures }: WrittenDate): unknown =>
    isInFigures && Math.max(day, month) > 12;
  if (!rows.some(({ when }) => when.dates.some(isLeftAsText))) {
    return rows;
  }
  const plain = yield* readingOf(rows, today);
  const readings = [
    yield* readingOf(yield* turned(rows, ({ month }) => month > 12), today),
    yield* readingOf(yield* turned(rows, ({ day }) => day <= 12), today),
  ];
  const mixed = minBy(readings, ({ span }) => span)!;
  const readsMore = mixed.dates.length > plain.dates.length;
  const isLikelier =
    (readsMore || mixed.span * 2 < plain.span) &&
    mixed.span <= USUAL_GAP_DAYS * (mixed.dates.length - 1) &&
    (mixed.isOrdered || !plain.isOrdered);
  if (mixed.isOrdered && !plain.isOrdered && mixed.span < plain.span) {
    return mixed.rows;
  }
  // Our own CSV means its long stays.
  if (
    !isLikelier ||
    (plain.isOrdered && rows.some(({ mentions }) => mentions.some(({ own }) => own)))
  ) {
    return rows;
  }
  const moved = new Set(mixed.dates.filter((date, at) => date !== plain.dates[at]));
  if (!readsMore && !(mixed.isOrdered && moved.size > 1)) {
    throw new Refused('mixedDates');
  }
  return mixed.rows;
}
