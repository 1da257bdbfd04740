import { onceEach } from '@sulear/core/geo';
import { crossingPoints, shutAt } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { asCourse } from '@sulear/core/routing';
import { countryRuns } from '../../countries/index.ts';
import type { Road } from './road.ts';

const courseOf = onceEach((road: Road) => asCourse(road, countryRuns(road)));

/** The middle of each of a road's border crossings and ferries. */
export function crossingsOn(road: Road): Point[] {
  return crossingPoints(courseOf(road));
}

/** The points at which closures stop a road. */
export function shutPoints(road: Road, closed: readonly Point[] = []): Point[] {
  return closed.flatMap(spot => shutAt(courseOf(road), spot) ?? []);
}
