import type { z } from 'zod';
import {
  byOrder,
  calendarDaySchema,
  placeAt,
  type CalendarDay,
  type Stop,
} from '../records/index.ts';
import type { PlannedStop } from './types.ts';

/** A stop that one phone skipped and another reached was visited. */
function isOnRoute({ skipped, reachedOn }: Stop): boolean {
  return !skipped || Boolean(reachedOn);
}

/** The stops that are not skipped, in order. */
export function routeStops(stops: readonly Stop[]): Stop[] {
  return stops.filter(isOnRoute).sort(byOrder);
}

export function skippedStops(stops: readonly Stop[]): { stop: Stop; beforeIndex: number }[] {
  return [...stops]
    .sort(byOrder)
    .flatMap((stop, position) => (isOnRoute(stop) ? [] : [{ stop, position }]))
    .map(({ stop, position }, earlier) => ({ stop, beforeIndex: position - earlier }));
}

/** Among the route's stops, or -1. */
export function lastReachedIndex(stops: readonly Stop[]): number {
  return stops.reduce((last, stop, index) => (stop.reachedOn ? index : last), -1);
}

/** The first stop after `index` that is not a drive-through. The trip's end always counts. */
export function nextStopAfter(stops: readonly PlannedStop[], index: number): PlannedStop | null {
  const ahead = stops.slice(index + 1);
  return ahead.find(({ stop }) => stop.nights !== 0) ?? ahead.at(-1) ?? null;
}

/** The index nearest to the one wanted that puts no stop ahead behind, and no mark out of turn. */
function allowedIndex(route: readonly Stop[], stop: Stop, wanted: number): number {
  const reached = lastReachedIndex(route);
  const others = route.filter(({ id }) => id !== stop.id);
  const day = stop.reachedOn;
  if (!day) {
    const position = route.findIndex(({ id }) => id === stop.id);
    return position >= 0 && position < reached ? wanted : Math.max(wanted, reached + 1);
  }
  const earlier = others.filter(({ reachedOn }) => reachedOn && reachedOn < day).at(-1);
  const later = others.findIndex(({ reachedOn }) => reachedOn && reachedOn > day);
  return Math.max(others.indexOf(earlier!) + 1, Math.min(wanted, later < 0 ? reached : later));
}

/** The rows to write so that a stop, new or moved, stands as near to `index` of the route as it may. */
export function placeOnRoute(stops: readonly Stop[], stop: Stop, index: number): Stop[] {
  const route = routeStops(stops);
  const isOther = ({ id }: Stop): boolean => id !== stop.id;
  const before = route.filter(isOther)[allowedIndex(route, stop, Math.max(0, index))];
  const listed = stops.filter(isOther).sort(byOrder);
  return placeAt(listed, stop, before ? listed.indexOf(before) : Infinity);
}

/** The days on which a stop can have been reached. Null takes the mark back. */
export function reachedOnSchema(
  stops: readonly Stop[],
  stopId: string,
  today: CalendarDay,
): z.ZodType<CalendarDay | null, CalendarDay | null> {
  const listed = [...stops].sort(byOrder);
  const position = listed.findIndex(({ id }) => id === stopId);
  const marks = (some: Stop[]): CalendarDay[] => some.flatMap(stop => stop.reachedOn ?? []);
  const [earlier, later] = [marks(listed.slice(0, position)), marks(listed.slice(position + 1))];
  // 1.0.0 took marks in the future, which must not stand in the way of true ones.
  return calendarDaySchema
    .refine(day => day <= today, 'reachedInFuture')
    .refine(day => earlier.every(mark => mark <= day || mark > today), 'reachedBeforeEarlier')
    .refine(day => later.every(mark => mark >= day), 'reachedAfterLater')
    .nullable();
}
