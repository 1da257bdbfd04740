import { isBehind, type Day, type Itinerary, type PlannedStop } from '@sulear/core/itinerary';
import type { CalendarDay } from '@sulear/core/records';

/** A day's drive, or the days of rest in one bed. */
export interface DayRow {
  first: Day;
  last: Day;
  behind: boolean;
  isToday: boolean;
  /** The stops whose notes it shows. */
  noted: PlannedStop[];
}

/** The stops that a day is spent at or comes to, and on the first day the start. */
export function stopsOf({ day, from, slices, stops }: Day): PlannedStop[] {
  return from.kind === 'stop' && (day === 1 || slices.length === 0) ? [from, ...stops] : stops;
}

function isSameRest(before: Day, day: Day): boolean {
  const rests = before.slices.length === 0 && day.slices.length === 0;
  return rests && (day.stay === before.stay || !day.hasNight);
}

/** A note shows once, on the first of its days that is not behind. With no `today`, none is. */
export function dayRows(itinerary: Itinerary, today: CalendarDay | null): DayRow[] {
  const rows: DayRow[] = [];
  const shown = new Set<PlannedStop>();
  for (const day of itinerary.days) {
    const behind = today !== null && isBehind(itinerary, day, today);
    const row = rows.at(-1);
    if (row?.behind === behind && isSameRest(row.last, day)) {
      row.last = day;
    } else {
      const noted = behind ? [] : stopsOf(day).filter(each => each.stop.note && !shown.has(each));
      noted.forEach(each => shown.add(each));
      rows.push({
        first: day,
        last: day,
        behind,
        isToday: today !== null && day.date === today,
        noted,
      });
    }
  }
  return rows;
}
