import { daysBetween } from '../calendar/index.ts';
import {
  compareText,
  type CalendarDay,
  type Stop,
  type TripContent,
  type TripStatus,
} from '../records/index.ts';
import { itineraryOf } from './itinerary.ts';
import type { Answers } from './leg-answers.ts';
import { reachedOnSchema, routeStops } from './stop-order.ts';
import type { TripChange } from './trip-change.ts';

/** A trip that nobody ended gives way to the next one after so many days past its end. */
const LEFT_FOR_DAYS = 30;

type Progress = Pick<TripContent, 'trip' | 'stops'>;

/** Under way from its start date or first mark, until its last stop is reached or it is ended. */
export function statusOf({ trip, stops }: Progress, today: CalendarDay): TripStatus {
  const route = routeStops(stops);
  if (trip.status === 'done' || (route.length > 1 && route.at(-1)!.reachedOn)) {
    return 'done';
  }
  const hasBegun =
    (trip.startDate && trip.startDate <= today) || route.some(stop => stop.reachedOn);
  return hasBegun ? 'active' : trip.status;
}

/**
 * Marks a stop as reached on `day`, and throws at a day that cannot be. A null day takes the mark
 * back, along with later ones, which would leave the stop behind all the same.
 */
export function markReached(
  { trip, stops }: Progress,
  stopId: string,
  day: CalendarDay | null,
  today: CalendarDay,
): TripChange {
  const route = routeStops(stops);
  const index = route.findIndex(({ id }) => id === stopId);
  if (reachedOnSchema(stops, stopId, today).parse(day)) {
    // Whoever meant to stay on somewhere has left it after all.
    const left = route
      .slice(0, Math.max(0, index))
      .filter(({ leavesOn }) => leavesOn && leavesOn > day!);
    return {
      stops: [
        ...left.map(({ id }) => ({ id, leavesOn: day })),
        { id: stopId, reachedOn: day, skipped: false },
      ],
    };
  }
  const cleared = index < 0 ? [] : route.slice(index).filter(stop => stop.reachedOn);
  return {
    // 1.0.0 stored the status that the marks implied.
    ...(cleared.length > 0 && trip.status !== 'planning' && { trip: { status: 'planning' } }),
    stops: cleared.map(({ id }) => ({ id, reachedOn: null, leavesOn: null })),
  };
}

/** The trip with the stops that were skipped on the road put back. Null when it has none. */
export function beforeSkips(content: TripContent, answers: Answers): TripContent | null {
  const start =
    content.stops.some(stop => stop.skipped) && itineraryOf(content, answers).days[0]?.date;
  const wasPlanned = ({ skipped, skippedOn }: Stop): unknown =>
    skipped && skippedOn && start && skippedOn >= start;
  if (!content.stops.some(wasPlanned)) {
    return null;
  }
  const stops = content.stops.map(stop => (wasPlanned(stop) ? { ...stop, skipped: false } : stop));
  return { ...content, stops };
}

/**
 * How late the traveller is, against the plan that they set out with. Negative when early. A stop
 * skipped on the road wins its days back, and one skipped at home was never in that plan.
 */
export function daysOffPlan(content: TripContent, answers: Answers): number {
  const { days } = itineraryOf(content, answers);
  const unskipped = itineraryOf(beforeSkips(content, answers) ?? content, answers);
  return unskipped.daysBehind + days.length - unskipped.days.length;
}

/**
 * The trip under way, else the next to start, else the last edited. Of several under way it is the
 * one that today is a day of, and then the one that began or reached a stop last.
 */
export function homeTrip(
  trips: readonly TripContent[],
  answers: Answers,
  today: CalendarDay,
): TripContent | null {
  /** The last stop is reached, but the traveller is still there, and spending. */
  function isAtItsEnd({ stops }: TripContent): boolean {
    const last = routeStops(stops).at(-1);
    return Boolean(last?.reachedOn && daysBetween(last.reachedOn, today) <= (last.nights ?? 0));
  }

  function rankOf(content: TripContent): [group: number, days: number] {
    const { trip, stops } = content;
    const status = statusOf(content, today);
    if (status !== 'active' && !isAtItsEnd(content)) {
      return status === 'planning' && trip.startDate
        ? [2, daysBetween(today, trip.startDate)]
        : [3, 0];
    }
    const daysPast = daysBetween(
      itineraryOf(content, answers).days.at(-1)?.date ?? trip.startDate ?? today,
      today,
    );
    const events = [trip.startDate, ...stops.map(stop => stop.reachedOn)].flatMap(day => day ?? []);
    const quietDays = daysBetween(events.sort(compareText).at(-1) ?? today, today);
    return daysPast > LEFT_FOR_DAYS ? [3, 0] : [Number(daysPast > 0), Math.abs(quietDays)];
  }

  const ranked = trips
    .map(content => ({ content, rank: trips.length > 1 ? rankOf(content) : ([0, 0] as const) }))
    .sort(
      (a, b) =>
        a.rank[0] - b.rank[0] ||
        a.rank[1] - b.rank[1] ||
        b.content.trip.updatedAt - a.content.trip.updatedAt,
    );
  return ranked[0]?.content ?? null;
}
