import { addDays, daysBetween } from '../calendar/index.ts';
import type { CalendarDay } from '../records/index.ts';
import { statusOf } from './progress.ts';
import { stayUntil, type TripChange } from './trip-change.ts';
import type { Day, Halt, Itinerary, PlannedStop, Stay, TripView } from './types.ts';

/** A stop's date has passed, and it is not marked as reached. */
export interface Question {
  stop: PlannedStop;
  /** The stops of the later days that have passed too, one for each. */
  later: PlannedStop[];
  /** Moves the stop's day to today, and the later ones with it. */
  notYet: TripChange;
  /** When that day is not the drive's first: the answer of one who has not set out at all. */
  notLeft: { stop: PlannedStop; change: TripChange } | null;
}

export interface Today {
  /** Null when the trip has no dates, or today is outside them. */
  day: Day | null;
  /** The days until the first one; 0 from then on. */
  startsIn: number;
  /** Negative when early. */
  daysBehind: number;
  /** The stop where today ends is marked as reached. */
  hasArrived: boolean;
  /** The first day after today with any driving. */
  nextDrive: Day | null;
  /** Until it is answered, all the rest is only what was planned. */
  question: Question | null;
}

export interface OneMoreNight {
  at: Halt;
  change: TripChange;
  /** The stops ahead that would miss their pinned dates. */
  pinned: { stop: PlannedStop; daysLate: number }[];
  /** The entries ahead with an expense, which would be reached later than planned. */
  paid: Stay[];
  /** Past the return date. */
  daysOver: number;
}

export function dayOn({ days }: Itinerary, date: CalendarDay): Day | null {
  const first = days[0]?.date;
  return (first && days[daysBetween(first, date)]) || null;
}

/** Where the traveller is last known to be on a day: where it began, or a stop reached since. */
export function lastHaltOn({ lastReached }: Itinerary, day: Day): Halt {
  return lastReached?.day === day.day ? lastReached : day.from;
}

/** Stays on until `leavesOn`, and expects the beds chosen ahead as much later. */
function stayOn({ content, itinerary }: TripView, halt: Halt, leavesOn: CalendarDay): TripChange {
  const change = stayUntil(content, halt, leavesOn);
  const days = daysBetween(halt.date!, leavesOn) - halt.nights;
  const expected = itinerary.stops
    .filter(({ stop, behind }) => stop.expectedOn && !behind)
    .map(({ stop, date }) => ({ id: stop.id, expectedOn: addDays(date!, days) }));
  return { ...change, stops: [...(change.stops ?? []), ...expected] };
}

function questionOf(view: TripView, today: CalendarDay): Question | null {
  const { itinerary } = view;
  const { days, stops, lastReached } = itinerary;
  const isAsked = ({ behind, stop, index }: PlannedStop): boolean =>
    !behind && (stop.nights !== 0 || index === stops.length - 1);
  const [stop, ...later] = days
    .slice((lastReached?.day ?? 1) - 1)
    .filter(({ date }) => date && date < today)
    .flatMap(day => day.stops.filter(isAsked).slice(-1));
  if (!stop) {
    return null;
  }
  const from = lastHaltOn(itinerary, days[stop.day - 1]!);
  const left = lastReached ?? stops[0]!;
  return {
    stop,
    later,
    notYet: stayOn(view, from, today),
    notLeft: from === left ? null : { stop: left, change: stayOn(view, left, today) },
  };
}

export function todayOf(view: TripView, today: CalendarDay): Today {
  const { days, daysBehind } = view.itinerary;
  const day = dayOn(view.itinerary, today);
  return {
    day,
    startsIn: Math.max(
      0,
      daysBetween(today, days[0]?.date ?? view.content.trip.startDate ?? today),
    ),
    daysBehind,
    hasArrived: day?.to.kind === 'stop' && day.to.reached,
    nextDrive: days.find(({ date, slices }) => date && date > today && slices.length > 0) ?? null,
    question: statusOf(view.content, today) === 'active' ? questionOf(view, today) : null,
  };
}

/**
 * Another night where the traveller woke, or has arrived, which moves every later date by a day.
 * Null unless today is a day of a trip under way, with no question open.
 */
export function oneMoreNight(view: TripView, today: CalendarDay): OneMoreNight | null {
  const { content, itinerary } = view;
  const day = dayOn(itinerary, today);
  if (
    !day ||
    !itinerary.legs[0] ||
    statusOf(content, today) !== 'active' ||
    questionOf(view, today)
  ) {
    return null;
  }
  const at = lastHaltOn(itinerary, day);
  const leavingDay = at.day + at.nights;
  const isAhead = (halt: Halt | null): boolean =>
    halt !== null &&
    halt !== at &&
    halt.day >= leavingDay &&
    !(halt.kind === 'stop' && halt.behind);
  const paidIds = new Set(content.expenses.map(expense => expense.lodgingId));
  return {
    at,
    change: stayOn(view, at, addDays(at.date!, at.nights + 1)),
    pinned: itinerary.stops
      .filter(planned => planned.stop.plannedDate && isAhead(planned))
      .map(stop => ({ stop, daysLate: daysBetween(stop.stop.plannedDate!, stop.date!) + 1 }))
      .filter(({ daysLate }) => daysLate > 0),
    // For one who is early, the night brings a stay back towards the date that it was paid for.
    paid: (itinerary.daysBehind < 0 ? [] : itinerary.stays).filter(
      stay =>
        paidIds.has(stay.lodging.id) &&
        !stay.isSkipped &&
        isAhead(stay.roadNight ?? stay.nearestStop),
    ),
    daysOver: Math.max(0, 1 - (itinerary.daysToSpare ?? Infinity)),
  };
}
