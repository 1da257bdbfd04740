import { leastBy } from './lists.ts';
import type { Leg, RoadNight } from './types.ts';

/** A town this near an end of the drive is where the traveller sleeps already. */
const SAME_TOWN_KM = 5;

type FindTown = (leg: Leg, atKm: number) => Pick<RoadNight, 'town' | 'townIndex'>;

/** Finds the town nearest to a place on a drive, on any of its legs. Ask in driving order. */
export function townFinder(legs: readonly Leg[]): FindTown {
  const startsAt = new Map<Leg, number>();
  let driveKm = 0;
  for (const leg of legs) {
    startsAt.set(leg, driveKm);
    driveKm += leg.course.lengthKm;
  }
  const towns = legs
    .flatMap(leg =>
      leg.course.towns.map(town => ({ leg, town, km: startsAt.get(leg)! + town.atKm })),
    )
    .filter(({ km }) => Math.min(km, driveKm - km) >= SAME_TOWN_KM);

  let ahead = 0;
  return (leg, atKm) => {
    const km = startsAt.get(leg)! + atKm;
    while (ahead < towns.length && towns[ahead]!.km < km) {
      ahead++;
    }
    const either = towns.slice(Math.max(0, ahead - 1), ahead + 1);
    const nearest = leastBy(either, town => Math.abs(town.km - km));
    return { town: nearest?.town ?? null, townIndex: (nearest?.leg ?? leg).to.index };
  };
}
