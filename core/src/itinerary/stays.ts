import { straightLineKm } from '../geo/index.ts';
import type { Lodging, Point } from '../records/index.ts';
import { groupBy, leastBy, sumBy } from './lists.ts';
import { nearestFinder } from './nearby.ts';
import type { Itinerary, Leg, PlannedStop, RoadNight, Stay } from './types.ts';

const STOP_REACH_KM = 50;
/** Two stops this near each other are in one town. */
const TOWN_KM = 10;

/** Gives each entry its stop, and each automatic stop its entries' nights. */
export function attachToStops(lodgings: readonly Lodging[], stops: readonly PlannedStop[]): Stay[] {
  if (lodgings.length === 0) {
    return [];
  }
  const byId = new Map(stops.map(planned => [planned.stop.id, planned]));
  // Of two visits to one place, the one that only drives through comes second.
  const drivesThrough = ({ stop }: PlannedStop): number => Number(stop.nights === 0);
  const nearestTo = nearestFinder(
    [...stops].sort((a, b) => drivesThrough(a) - drivesThrough(b) || a.index - b.index),
    planned => planned.stop,
  );
  const stays = lodgings.map((lodging): Stay => {
    const picked = byId.get(lodging.stopId ?? '');
    const nearestStop = picked ?? nearestTo(lodging);
    const near = nearestStop && straightLineKm(lodging, nearestStop.stop) <= STOP_REACH_KM;
    const stop = picked ?? (near ? nearestStop : null);
    if (stop?.stop.nights === null) {
      stop.nights += lodging.nights;
    }
    return { lodging, stop, nearestStop, roadNight: null };
  });
  // The id settles a tie, so that two phones plan alike.
  return stays.sort((a, b) => byRoute(a, b) || (a.lodging.id < b.lodging.id ? -1 : 1));
}

/** Its stop's index, or a fraction between two stops. */
export function routePosition({ roadNight, nearestStop }: Stay): number {
  return roadNight
    ? roadNight.leg.from.index + roadNight.atKm / (roadNight.leg.course.lengthKm || 1)
    : (nearestStop?.index ?? 0);
}

function byRoute(a: Stay, b: Stay): number {
  return routePosition(a) - routePosition(b);
}

/** Between the towns on either side, which is near enough and decodes no road. */
function roughPlace({ leg: { course, from, to }, atKm }: RoadNight): Point {
  const passed = course.towns.filter(town => town.atKm <= atKm).length;
  const before = course.towns[passed - 1] ?? { lat: from.stop.lat, lon: from.stop.lon, atKm: 0 };
  const after = course.towns[passed] ?? {
    lat: to.stop.lat,
    lon: to.stop.lon,
    atKm: course.lengthKm,
  };
  const share = (atKm - before.atKm) / (after.atKm - before.atKm || 1);
  return {
    lat: before.lat + (after.lat - before.lat) * share,
    lon: before.lon + (after.lon - before.lon) * share,
  };
}

/** A bed at a drive-through serves for the night before it is passed, or the night after. */
function canReplace({ stop }: Stay, night: RoadNight): boolean {
  return !stop || night.day === stop.day || night.day === stop.day - 1;
}

/** Lets each entry that has no stop to sleep at take the nearest free night on the road. */
export function attachToRoadNights(stays: Stay[], legs: readonly Leg[]): void {
  const isPassed = ({ nights, index }: PlannedStop): boolean =>
    nights === 0 && index > 0 && index < legs.length;
  const wayside = stays.filter(
    ({ stop, lodging }) => lodging.nights > 0 && (!stop || isPassed(stop)),
  );
  const nights = wayside.length > 0 ? legs.flatMap(leg => leg.roadNights) : [];
  if (nights.length === 0) {
    return;
  }
  const free = new Set(nights);
  const nearestTo = nearestFinder(nights, roughPlace);
  // Of two entries that want one night, the nearer has it.
  const claims = wayside
    .map(stay => ({ stay, km: straightLineKm(stay.lodging, roughPlace(nearestTo(stay.lodging)!)) }))
    .sort((a, b) => a.km - b.km);
  for (const { stay } of claims) {
    if (free.size === 0) {
      break;
    }
    stay.roadNight = nearestTo(stay.lodging, night => free.has(night) && canReplace(stay, night));
    free.delete(stay.roadNight!);
  }
  stays.sort(byRoute);
}

/**
 * The stop that an entry at `point` would belong to, once for each visit to its town.
 * With several, ask which. With none, offer to make the entry a stop.
 */
export function stopChoices({ stops }: Itinerary, point: Point): PlannedStop[] {
  const kmTo = ({ stop }: PlannedStop): number => straightLineKm(point, stop);
  const nearest = leastBy(stops, kmTo);
  if (!nearest || kmTo(nearest) > STOP_REACH_KM) {
    return [];
  }
  const inTown = stops.filter(({ stop }) => straightLineKm(stop, nearest.stop) <= TOWN_KM);
  // Stops that follow one another are one visit: as many stops out of town come before each.
  let position = 0;
  const visits = groupBy(inTown, ({ index }) => index - position++);
  return [...visits.values()].map(visit => leastBy(visit, kmTo)!);
}

/** The lodging list: by country, in route order. */
export function staysByCountry({
  stays,
}: Itinerary): { countryCode: string | null; stays: Stay[] }[] {
  const groups = groupBy(
    stays,
    ({ lodging, roadNight, nearestStop }) =>
      lodging.countryCode ?? (roadNight ?? nearestStop)?.countryCode ?? null,
  );
  return [...groups].map(([countryCode, own]) => ({ countryCode, stays: own }));
}

/** The stops with nights that no entry covers, and how many. */
export function openNights({ stops, stays }: Itinerary): Map<PlannedStop, number> {
  const staysAt = groupBy(stays, stay => stay.stop);
  const open = stops.map(stop => {
    const covered = sumBy(staysAt.get(stop) ?? [], stay => stay.lodging.nights);
    return [stop, stop.nights - covered] as const;
  });
  return new Map(open.filter(([, nights]) => nights > 0));
}
