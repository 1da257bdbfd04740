import dayjs from 'dayjs';
import type { CalendarDay } from '../records/index.ts';

const DAY_MS = 86_400_000;

// Date.parse reads a bare YYYY-MM-DD as UTC, which has no daylight saving to skip a day.

export function addDays(day: CalendarDay, days: number): CalendarDay {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The day that the traveller's own clock shows at `moment`. */
export function localDay(moment: Date = new Date()): CalendarDay {
  return dayjs(moment).format('YYYY-MM-DD');
}
