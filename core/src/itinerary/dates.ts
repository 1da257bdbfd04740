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

/** The day of the trip that a date is, or null when the trip has no dates. */
function dayNumber({ stops }: Itinerary, date: CalendarDay | null): number | null {
  const first = stops.find(stop => stop.date);
  return first?.date && date ? first.day + daysBetween(first.date, date) : null;
}

/** The trip's days, with those lost or gained on the way so far. */
export function daysInAll(itinerary: Itinerary): number {
  const last = itinerary.stops.at(-1);
  const arrival = dayNumber(itinerary, last?.date ?? null);
  return last && arrival !== null ? arrival + last.nights : itinerary.totals.days;
}

/** "Day 2 of 9", or null when the trip has no dates or today is outside them. */
export function dayOfTrip(
  itinerary: Itinerary,
  today: CalendarDay,
): { day: number; of: number } | null {
  const day = dayNumber(itinerary, today) ?? 0;
  const of = daysInAll(itinerary);
  return day >= 1 && day <= of ? { day, of } : null;
}
