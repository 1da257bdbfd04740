import { addDays, daysBetween } from '../calendar/index.ts';
import type { CalendarDay } from '../records/index.ts';
import type { Dated, Itinerary, Leg, PlannedStop, RoadNight } from './types.ts';

function reachedOn(moment: PlannedStop | RoadNight): CalendarDay | null {
  return 'stop' in moment ? moment.stop.reachedOn : null;
}

function follow({ date, day }: Dated, laterDay: number): CalendarDay | null {
  return date && laterDay > day ? addDays(date, laterDay - day) : date;
}

/** Dates every stop and night on the road, from the start date or the last stop reached before it. */
export function setDates(
  stops: readonly PlannedStop[],
  legs: readonly Leg[],
  startDate: CalendarDay | null,
): void {
  const moments = stops.flatMap(stop => [stop, ...(legs[stop.index]?.roadNights ?? [])]);
  let previous: Dated = { day: 1, date: startDate };
  for (const moment of moments) {
    moment.date = reachedOn(moment) ?? follow(previous, moment.day);
    previous = moment;
  }
  // Whoever arrives early has passed the earlier stops by then too.
  let latest: CalendarDay | null = null;
  for (const moment of moments.reverse()) {
    latest = reachedOn(moment) ?? latest;
    if (latest && moment.date && moment.date > latest) {
      moment.date = latest;
    }
  }
  for (const planned of stops) {
    if (planned.date && planned.stop.plannedDate) {
      planned.daysLate = Math.max(0, daysBetween(planned.stop.plannedDate, planned.date));
    }
  }
}

/** "Day 2 of 9", or null when the trip has no dates or today is outside them. */
export function dayOfTrip(
  { stops }: Itinerary,
  today: CalendarDay,
): { day: number; of: number } | null {
  const first = stops.find(stop => stop.date);
  const last = stops.at(-1);
  if (!first?.date || !last?.date) {
    return null;
  }
  const day = first.day + daysBetween(first.date, today);
  const of = first.day + daysBetween(first.date, last.date) + last.nights;
  return day >= 1 && day <= of ? { day, of } : null;
}
