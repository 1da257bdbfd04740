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
  // On Hermes, Date's getters keep the time zone that the app started in. Intl asks the phone.
  const [month, day, year] = moment
    .toLocaleDateString('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}
