import { kmBetween, positionAt, type MeasuredLine } from '@sulear/core/geo';
import type { VehicleType } from '@sulear/core/records';

const WINDOW_KM = 2;
const BEND_WEIGHT = 4;

/** Driving time, as a multiple of a car's. */
export const VEHICLE_PACE: Record<VehicleType, number> = {
  car: 1,
  motorcycle: 1,
  '4x4': 1,
  other: 1,
  motorhome: 1.2,
};

/**
 * How many times longer a piece of road takes than its speed says. The engine drives hairpins as
 * fast as straights, so each window is slowed by how much of its length goes into bends.
 */
export function windingFactor(road: MeasuredLine, fromKm = 0, toKm = road.lengthKm): number {
  const km = toKm - fromKm;
  if (km <= 0) {
    return 1;
  }
  const windows = Math.max(1, Math.round(km / WINDOW_KM));
  let straightKm = 0;
  let start = positionAt(road, fromKm);
  for (let window = 1; window <= windows; window++) {
    const end = positionAt(road, fromKm + (km * window) / windows);
    straightKm += kmBetween(start, end);
    start = end;
  }
  return 1 + BEND_WEIGHT * (1 - straightKm / km);
}
