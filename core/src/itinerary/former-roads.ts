import type { LegAnswer } from '../contract/index.ts';
import type { FormerRoad, Point, Stop, VehicleType } from '../records/index.ts';
import { pointOnCourse } from './course.ts';
import { legKey } from './leg-key.ts';
import type { Leg } from './types.ts';

// A leg that is split at a town is routed afresh, and a half may then find a short cut abroad.
// Whoever only picked a bed did not ask for two more borders.

const VIA_SHARES = [0.25, 0.5, 0.75];

/** The two halves of a leg that is split at a town, `atKm` along it. */
export function formerRoadsOf(
  leg: Leg,
  town: Point,
  atKm: number,
  vehicleType: VehicleType,
): FormerRoad[] | null {
  const { course, parts, avoid } = leg;
  if (!leg.onRoad || leg.way || leg.goesRound.length > 0) {
    return null;
  }
  const isAshore = (km: number): boolean =>
    !parts.some(part => part.ferry && part.fromKm <= km && km <= part.toKm);
  const half = (from: Point, to: Point, fromKm: number, toKm: number): FormerRoad => ({
    key: legKey(from, to, { vehicleType, avoid }),
    countries: [...new Set(parts.flatMap(part => part.countryCode ?? []))],
    via: VIA_SHARES.map(share => fromKm + (toKm - fromKm) * share)
      .filter(isAshore)
      .map(km => pointOnCourse(course, km)),
  });
  return [half(leg.from.stop, town, 0, atKm), half(town, leg.to.stop, atKm, course.lengthKm)];
}

/** The points that lead a leg back, if its answer enters a country that its former road did not. */
export function viaOfFormerRoad(
  ends: Stop[],
  key: string,
  answer: LegAnswer | undefined,
): Point[] | null {
  const former = ends.flatMap(stop => stop.formerRoads ?? []).find(road => road.key === key);
  const hasStrayed =
    former &&
    answer?.state === 'ok' &&
    answer.parts.some(({ countryCode }) => countryCode && !former.countries.includes(countryCode));
  return hasStrayed ? former.via : null;
}
