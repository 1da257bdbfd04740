import type { LegAnswer } from '@sulear/core/contract';
import { encodePolyline, measureLine, straightLineKm, toLonLat } from '@sulear/core/geo';
import { visitedCountries, sumBy } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { NO_FACTS } from '@sulear/core/routing';
import { countryAt, countryRuns, type CountryRun } from '../../countries/index.ts';
import type { PlaceIndex } from '../../places/place-index.ts';
import type { LegQuestion } from '../engine/route-query.ts';
import type { RoutingEngine } from '../engine/routing-engine.ts';
import { findRoad } from './find-road.ts';
import { legParts } from './leg-parts.ts';
import type { Road } from './road.ts';
import { roadside } from './roadside.ts';
import { roundKm } from './round-km.ts';
import { simplify } from './simplify.ts';

/** Everything about one leg. */
export async function computeLeg(
  question: LegQuestion,
  engine: RoutingEngine,
  places: PlaceIndex,
): Promise<LegAnswer> {
  const { from, to, vehicle } = question;
  const road =
    straightLineKm(from, to) === 0 ? standingStill(from) : await findRoad(engine, question);
  const runs = road ? visitedRuns(road, question) : [];
  if (!road || !runs[0]) {
    return { state: 'noRoad' };
  }
  const parts =
    road.sections.length > 0
      ? legParts(road, runs, vehicle)
      : [{ countryCode: runs[0].countryCode, km: 0, minutes: 0, ferry: false }];
  const polyline = encodePolyline(simplify(road));
  return {
    state: 'ok',
    distanceKm: roundKm(sumBy(parts, part => part.km)),
    durationMin: sumBy(parts, part => part.minutes),
    polyline,
    ...NO_FACTS,
    parts,
    ...roadside(road, places),
    offRoadKm: { from: roundKm(road.offRoadKm.from), to: roundKm(road.offRoadKm.to) },
  };
}

function visitedRuns(road: Road, { from, to }: LegQuestion): CountryRun[] {
  const runs = countryRuns(road);
  if (!runs[0]) {
    return [];
  }
  return visitedCountries(
    runs.map(({ countryCode, fromKm, toKm }) => ({ countryCode, km: toKm - fromKm })),
    countryAt(from.lon, from.lat) ?? runs[0].countryCode,
    countryAt(to.lon, to.lat),
  ).map((countryCode, index) => ({ ...runs[index]!, countryCode }));
}

function standingStill(point: Point): Road {
  const line = [toLonLat(point), toLonLat(point)];
  return { ...measureLine(line), sections: [], offRoadKm: { from: 0, to: 0 } };
}
