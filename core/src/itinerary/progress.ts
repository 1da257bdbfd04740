import type { CalendarDay, Stop, Trip, TripStatus } from '../records/index.ts';
import { leastBy } from './lists.ts';
import type { Itinerary, PlannedStop } from './types.ts';

/** The first stop after `index` that is not a drive-through. The trip's end always counts. */
export function nextStopAfter(stops: readonly PlannedStop[], index: number): PlannedStop | null {
  const ahead = stops.slice(index + 1);
  return ahead.find(({ stop }) => stop.nights !== 0) ?? ahead.at(-1) ?? null;
}

/**
 * The stops to write and the trip's new status, when a stop is reached on `day`.
 * A null day takes the mark back, along with later ones, which would still cover it.
 */
export function markReached(
  { stops, lastReached }: Itinerary,
  { stop, index }: PlannedStop,
  day: CalendarDay | null,
): { stops: Stop[]; status: TripStatus } {
  if (day) {
    const farthest = Math.max(index, lastReached?.index ?? 0);
    return {
      stops: [{ ...stop, reachedOn: day }],
      status: farthest > 0 && farthest === stops.length - 1 ? 'done' : 'active',
    };
  }
  const marked = stops.filter(planned => planned.stop.reachedOn);
  const cleared = marked.filter(planned => planned.index >= index);
  return {
    stops: cleared.map(planned => ({ ...planned.stop, reachedOn: null })),
    status: cleared.length < marked.length ? 'active' : 'planning',
  };
}

/** Active, or still being planned although its start has come. */
export function mayBeUnderWay(
  { status, startDate }: Pick<Trip, 'status' | 'startDate'>,
  today: CalendarDay,
): boolean {
  return status === 'active' || (status === 'planning' && startDate !== null && startDate <= today);
}

/** The latest active trip, else the next to start, else the last edited. */
export function homeTrip<T extends Pick<Trip, 'status' | 'startDate' | 'updatedAt'>>(
  trips: readonly T[],
  today: CalendarDay,
): T | null {
  const latestFirst = [...trips].sort((a, b) => b.updatedAt - a.updatedAt);
  const startsAt = ({ status, startDate }: T): number =>
    status === 'planning' && startDate && startDate >= today ? Date.parse(startDate) : Infinity;
  return (
    latestFirst.find(trip => trip.status === 'active') ??
    leastBy(latestFirst, startsAt) ??
    latestFirst[0] ??
    null
  );
}
