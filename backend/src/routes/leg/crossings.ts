import { onceEach } from '@sulear/core/geo';
import {
  crossingPoints,
  shutAt,
  visitedCountries,
  type CrossedCourse,
} from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { countryRuns } from '../../countries/index.ts';
import type { Road } from './road.ts';

/** As much of a leg as closures need, without the cost of tracing its road. */
const asCourse = onceEach((road: Road): CrossedCourse => {
  const runs = countryRuns(road);
  const countries = visitedCountries(
    runs.map(({ countryCode, fromKm, toKm }) => ({ countryCode, km: toKm - fromKm })),
    runs[0]?.countryCode ?? null,
    runs.at(-1)?.countryCode ?? null,
  );
  const ferries = road.sections.filter(section => section.ferry);
  const ends = [...runs, ...ferries].flatMap(({ fromKm, toKm }) => [fromKm, toKm]);
  const cuts = [...new Set(ends)].sort((a, b) => a - b);
  return {
    lengthKm: road.lengthKm,
    measured: () => road,
    parts: cuts.slice(1).map((toKm, index) => ({
      km: toKm - cuts[index]!,
      countryCode: countries[runs.findIndex(run => toKm <= run.toKm)] ?? null,
      ferry: ferries.some(ferry => ferry.fromKm < toKm && toKm <= ferry.toKm),
    })),
  };
});

/** The middle of each of a road's border crossings and ferries. */
export function crossingsOn(road: Road): Point[] {
  return crossingPoints(asCourse(road));
}

/** The points at which closures stop a road. */
export function shutPoints(road: Road, closed: readonly Point[] = []): Point[] {
  return closed.flatMap(spot => shutAt(asCourse(road), spot) ?? []);
}
