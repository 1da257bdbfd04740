import type { LegAnswer, RoadLeg } from '../contract/index.ts';
import type { Stop } from '../records/index.ts';
import { roadCourse, straightCourse } from './course.ts';
import { ReplacedRoads } from './kept-road.ts';
import { legKey, type RoutingOptions } from './leg-key.ts';
import type { Leg } from './types.ts';

const NOTABLE_OFF_ROAD_KM = 1;

export type Route = Pick<Leg, 'key' | 'approximate' | 'onRoad' | 'course' | 'offRoadKm'>;

function notable(offKm: number): number | null {
  return offKm > NOTABLE_OFF_ROAD_KM ? offKm : null;
}

function roadRoute(key: string, road: RoadLeg): Route {
  const offRoadKm = { from: notable(road.offRoadKm.from), to: notable(road.offRoadKm.to) };
  return { key, approximate: null, onRoad: true, course: roadCourse(road), offRoadKm };
}

/** The best known way from each stop to the next. */
export function findRoutes(
  trip: RoutingOptions,
  stops: readonly Stop[],
  answers: ReadonlyMap<string, LegAnswer>,
): Route[] {
  const keys = stops.slice(1).map((to, index) => legKey(stops[index]!, to, trip));
  let replaced: ReplacedRoads | undefined;
  return keys.map((key, index) => {
    const answer = answers.get(key);
    if (answer?.state === 'ok') {
      return roadRoute(key, answer);
    }
    const from = stops[index]!;
    const to = stops[index + 1]!;
    const kept = answer
      ? null
      : (replaced ??= new ReplacedRoads(answers, new Set(keys))).between(from, to);
    return {
      key,
      approximate: answer ? 'noRoad' : 'offline',
      onRoad: kept !== null,
      course: kept ?? straightCourse(from, to),
      offRoadKm: { from: null, to: null },
    };
  });
}

/** A stop with no country yet borrows one, so that it opens no border of its own. */
export function stopCountries(stops: readonly Stop[], routes: readonly Route[]): (string | null)[] {
  const known = stops.map(
    (stop, index) =>
      stop.countryCode ??
      routes[index - 1]?.course.parts.at(-1)?.countryCode ??
      routes[index]?.course.parts[0]?.countryCode,
  );
  let last = known.find(Boolean) ?? null;
  return known.map(countryCode => (last = countryCode ?? last));
}
