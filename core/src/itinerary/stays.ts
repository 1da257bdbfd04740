import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { straightLineKm } from '../geo/index.ts';
import { groupInMap, leastBy } from '../lists/index.ts';
import type { CalendarDay, Lodging, Point } from '../records/index.ts';
import { BED_REACH_KM, projectPin } from './course.ts';
import { canPass } from './legs.ts';
import { boxAround, indexBoxes, nearestFinder } from './nearby.ts';
import type { Day, Halt, Itinerary, Leg, PlannedStop, Stay } from './types.ts';

export const STOP_REACH_KM = 50;
/** Two stops this near each other are in one town. */
export const TOWN_KM = 10;

/** Gives each entry its stop, and each automatic stop its entries' nights. */
export function attachToStops(
  lodgings: readonly Lodging[],
  stops: readonly PlannedStop[],
  skipped: Itinerary['skipped'],
): Stay[] {
  if (lodgings.length === 0) {
    return [];
  }
  const byId = new Map(stops.map(planned => [planned.stop.id, planned]));
  // Of two visits to one place, the one that only drives through comes second.
  const drivesThrough = ({ stop }: PlannedStop): number => Number(stop.nights === 0);
  const nearestTo = nearestFinder(
    [...stops].sort((a, b) => drivesThrough(a) - drivesThrough(b) || a.index - b.index),
    planned => planned.stop,
    STOP_REACH_KM,
  );
  const stays = lodgings.map((lodging): Stay => {
    const picked = byId.get(lodging.stopId ?? '');
    const nearestStop = picked ?? nearestTo(lodging);
    const near = nearestStop && straightLineKm(lodging, nearestStop.stop) <= STOP_REACH_KM;
    const isSkipped =
      !picked &&
      skipped.some(
        each =>
          each.stop.id === lodging.stopId ||
          (!near && straightLineKm(lodging, each.stop) <= TOWN_KM),
      );
    const stop = picked ?? (near && !isSkipped ? nearestStop : null);
    if (stop?.stop.nights === null) {
      stop.nights += lodging.nights;
    }
    return { lodging, stop, nearestStop, roadNight: null, isSkipped };
  });
  // The id settles a tie, so that two phones plan alike.
  return stays.sort((a, b) => byRoute(a, b) || (a.lodging.id < b.lodging.id ? -1 : 1));
}

/** Neither an option nor the entry of a skipped stop takes a night or is owed. */
export function isPlannedStay({ lodging, isSkipped }: Stay): boolean {
  return lodging.nights > 0 && !isSkipped;
}

/** A stop's index, or a fraction between two stops. */
export function haltPosition(halt: Halt): number {
  return halt.kind === 'stop'
    ? halt.index
    : halt.leg.from.index + halt.atKm / (halt.leg.course.lengthKm || 1);
}

export function routePosition({ roadNight, nearestStop }: Stay): number {
  const halt = roadNight ?? nearestStop;
  return halt ? haltPosition(halt) : 0;
}

export function byRoute(a: Stay, b: Stay): number {
  return routePosition(a) - routePosition(b);
}

/** The entries along a leg. One with no `atKm` is at the stop that the leg leaves. */
export type FindBeds = (leg: Leg) => { stay: Stay; atKm: number | null }[];

/** Finds the entries that have no stop to sleep at, and so can take a night on the road. */
export function bedFinder(stays: readonly Stay[]): FindBeds {
  const atStop = groupInMap(
    stays.filter(stay => isPlannedStay(stay) && !stay.stop?.nights),
    stay => stay.stop,
  );
  const far = atStop.get(null) ?? [];
  const index = indexBoxes(far.map(({ lodging }) => boxAround(lodging, BED_REACH_KM)));
  return leg => [
    ...(atStop.get(leg.from) ?? []).map(stay => ({ stay, atKm: null })),
    ...(index?.search(...boxAround(leg.from.stop, leg.course.lengthKm)) ?? [])
      .filter(at => canPass(leg, far[at]!.lodging, BED_REACH_KM) && !far[at]!.roadNight)
      .flatMap(at => {
        const { atKm, offKm } = projectPin(leg.course, far[at]!.lodging);
        return offKm <= BED_REACH_KM ? [{ stay: far[at]!, atKm }] : [];
      }),
  ];
}

/** Gives each night its entry. Those of one stop follow one another, but for one added for a date. */
export function giveBeds(days: readonly Day[], stays: readonly Stay[]): void {
  const staysAt = groupInMap(stays, stay => stay.roadNight ?? stay.stop);
  const used = new Map<Stay, number>();
  for (const day of days) {
    const own = day.hasNight && staysAt.get(day.to);
    if (own) {
      const turnOf = (stay: Stay): number => {
        const date = stay.lodging.addedFor?.slice(0, day.date?.length);
        if ((used.get(stay) ?? 0) >= stay.lodging.nights || (date && day.date && date > day.date)) {
          return Infinity;
        }
        return Number(date !== day.date);
      };
      day.stay = leastBy(own, turnOf);
    }
    if (day.stay) {
      used.set(day.stay, (used.get(day.stay) ?? 0) + 1);
    }
  }
}

/** Its date has passed, or a stop of a later day has been reached. */
export function isBehind({ lastReached }: Itinerary, day: Day, today: CalendarDay | null): boolean {
  return day.day < (lastReached?.day ?? 0) || Boolean(today && day.date && day.date < today);
}

export function needsBed(itinerary: Itinerary, day: Day, today: CalendarDay | null): boolean {
  const isOnBoard = day.to.kind === 'night' && day.to.part?.ferry;
  return day.hasNight && !day.stay && !isOnBoard && !isBehind(itinerary, day, today);
}

/**
 * The stop that an entry at `point` would belong to, once for each visit to its town.
 * With several, ask which. With none, offer to make the entry a stop.
 */
export function stopChoices({ stops }: Itinerary, point: Point): PlannedStop[] {
  const kmTo = ({ stop }: PlannedStop): number => straightLineKm(point, stop);
  const nearest = minBy(stops, kmTo);
  if (!nearest || kmTo(nearest) > STOP_REACH_KM) {
    return [];
  }
  const inTown = stops.filter(({ stop }) => straightLineKm(stop, nearest.stop) <= TOWN_KM);
  // Stops that follow one another are one visit: as many stops out of town come before each.
  const visits = groupBy(inTown, ({ index }, position) => index - position);
  return Object.values(visits).map(visit => minBy(visit, kmTo)!);
}

export function countryOfStay({ lodging, roadNight, nearestStop }: Stay): string | null {
  return lodging.countryCode ?? (roadNight ?? nearestStop)?.countryCode ?? null;
}

/** The stops with nights still to come that no entry covers, and how many. */
export function openNights(
  itinerary: Itinerary,
  today: CalendarDay | null = null,
): Map<PlannedStop, number> {
  const open = new Map<PlannedStop, number>();
  for (const day of itinerary.days) {
    if (day.to.kind === 'stop' && needsBed(itinerary, day, today)) {
      open.set(day.to, (open.get(day.to) ?? 0) + 1);
    }
  }
  return open;
}
