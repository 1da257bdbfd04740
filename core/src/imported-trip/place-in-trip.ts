import { minBy } from 'es-toolkit/array/minBy';
import { straightLineKm } from '../geo/index.ts';
import { bestInsertion, type Itinerary } from '../itinerary/index.ts';
import type { Point } from '../records/index.ts';
import type { ImportedStop } from '../route-file/index.ts';

/** How far apart two pins of one stop can be. */
const SAME_STOP_KM = { otherName: 0.3, unnamed: 3, sameName: 15 };
/** A place that adds less than this to the route lies along it. */
const MOST_DETOUR_KM = 200;

/** An imported stop is the route's stop at `index` or, if it is new, goes just before that one. */
export interface TripPlace {
  stop: ImportedStop;
  index: number;
  isNew: boolean;
}

type Named = Point & { name: string };

function isSameStop(a: Named, b: Named): boolean {
  const { otherName, unnamed, sameName } = SAME_STOP_KM;
  const km = straightLineKm(a, b);
  const townOf = ({ name }: Named): string => name.split(',')[0]!.toLowerCase();
  return (
    km <= (a.name && b.name ? otherName : unnamed) ||
    (km <= sameName && a.name !== '' && townOf(a) === townOf(b))
  );
}

/** For each stop, the next one of the route that is the same, from `first` on, or -1. */
function twinsInOrder(route: Named[], stops: readonly Named[], first: number): number[] {
  return stops.map(stop => {
    const twin = route.findIndex((other, index) => index >= first && isSameStop(other, stop));
    first = Math.max(first, twin + 1);
    return twin;
  });
}

/** Keeps the stops' order. Each new one takes the shortest detour between its known neighbours. */
function weave(
  route: Named[],
  stops: readonly ImportedStop[],
  twins: number[],
  first: number,
): TripPlace[] {
  const km = (a?: Point, b?: Point): number => (a && b ? straightLineKm(a, b) : 0);
  return stops.map((stop, turn) => {
    const twin = twins[turn]!;
    if (twin >= 0) {
      first = Math.max(first, twin + 1);
      return { stop, index: twin, isNew: false };
    }
    const last = twins.find((index, at) => at > turn && index >= 0) ?? route.length;
    const slots = Array.from({ length: Math.max(1, last - first + 1) }, (_, at) => first + at);
    first = minBy(slots, index => {
      const [before, after] = [route[index - 1], route[index]];
      return km(before, stop) + km(stop, after) - km(before, after);
    })!;
    return { stop, index: first, isNew: true };
  });
}

/** All together after one stop of the route, which the first of them may repeat. */
function after(route: Named[], index: number, stops: readonly ImportedStop[]): TripPlace[] {
  return stops.map((stop, turn) => {
    const isNew = turn > 0 || !isSameStop(route[index]!, stop);
    return { stop, index: index + Number(isNew), isNew };
  });
}

/** Null unless all are places along the route, which may then be listed in any order. */
function scatter(
  itinerary: Itinerary,
  route: Named[],
  stops: readonly ImportedStop[],
): TripPlace[] | null {
  const places: TripPlace[] = [];
  for (const stop of stops) {
    const twin = route.findIndex(other => isSameStop(other, stop));
    const { index, addedKm } =
      twin < 0 ? bestInsertion(itinerary, stop) : { index: twin, addedKm: 0 };
    if (addedKm > MOST_DETOUR_KM) {
      return null;
    }
    places.push({ stop, index, isNew: twin < 0 });
  }
  const kmIntoLeg = ({ stop, index }: TripPlace): number =>
    straightLineKm(route[index - 1] ?? stop, stop);
  return places.sort((a, b) => a.index - b.index || kmIntoLeg(a) - kmIntoLeg(b));
}

/** Where imported stops go in a trip that exists. New ones come in driving order. */
export function placeInTrip(itinerary: Itinerary, stops: readonly ImportedStop[]): TripPlace[] {
  const route = itinerary.stops.map(({ stop }) => stop);
  const [start, end, first, last] = [route[0], route.at(-1), stops[0], stops.at(-1)];
  const ahead = (itinerary.lastReached?.index ?? -1) + 1;
  const twins = twinsInOrder(route, stops, 0);
  const known = twins.filter(twin => twin >= 0).length;
  // The same journey again, perhaps with more stops.
  if (!start || !end || !first || !last || known === stops.length || known > 2) {
    return weave(route, stops, twins, ahead);
  }
  const leadsHome =
    isSameStop(last, start) && straightLineKm(first, end) < straightLineKm(first, start);
  if (isSameStop(first, end) || leadsHome) {
    return after(route, route.length - 1, stops);
  }
  const isOuting = first !== last && isSameStop(first, last);
  if (isOuting) {
    return after(route, twins[0]! >= Math.max(0, ahead - 1) ? twins[0]! : route.length - 1, stops);
  }
  const isJourney =
    isSameStop(last, start) || stops.some(stop => stop.line ?? stop.way ?? stop.via?.length);
  return (isJourney ? null : scatter(itinerary, route, stops)) ?? weave(route, stops, twins, ahead);
}
