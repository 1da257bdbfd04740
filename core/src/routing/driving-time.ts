import { kmBetween, positionAt, type MeasuredLine } from '../geo/index.ts';
import type { VehicleType } from '../records/index.ts';

const WINDOW_KM = 2;
const BEND_WEIGHT = 4;
/** The engine takes a rough track at walking pace, which would turn 25 km into a day and a half. */
const SLOWEST_KM_PER_HOUR = 15;
/** Bends and gravel do not slow a vehicle twice, so on gravel the bends count from this speed. */
const BEFORE_BENDS_KM_PER_HOUR = 75;
/** Of the engine's time. It takes a graded road at 30 to 37 km/h, where travellers do 40 to 50. */
const GRAVEL_PACE = 0.8;

/** Driving time, as a multiple of a car's. */
const VEHICLE_PACE: Record<VehicleType, number> = {
  car: 1,
  motorcycle: 1,
  '4x4': 1,
  other: 1,
  motorhome: 1.2,
};

interface Piece {
  fromKm: number;
  toKm: number;
  minutes: number;
  /** The part of them on gravel with no speed limit, where the engine has halved its speed. */
  slowedMinutes: number;
}

/** The time that a traveller takes for a piece of road, given the engine's. */
export function drivingMinutes(
  road: MeasuredLine,
  { fromKm, toKm, minutes, slowedMinutes }: Piece,
  vehicle: VehicleType,
): number {
  const minutesAt = (kmPerHour: number): number => ((toKm - fromKm) / kmPerHour) * 60;
  const bends = windingFactor(road, fromKm, toKm);
  const unslowed = minutesAt(BEFORE_BENDS_KM_PER_HOUR);
  const bendsOnGravel = minutes > unslowed ? (bends * unslowed) / minutes : bends;
  const winding =
    (minutes - slowedMinutes) * bends + slowedMinutes * Math.max(GRAVEL_PACE, bendsOnGravel);
  return Math.min(winding, minutesAt(SLOWEST_KM_PER_HOUR)) * VEHICLE_PACE[vehicle];
}

/**
 * How many times longer a piece of road takes than its speed says. The engine drives hairpins as
 * fast as straights, so each window is slowed by how much of its length goes into bends.
 */
export function windingFactor(road: MeasuredLine, fromKm = 0, toKm = road.lengthKm): number {
  const km = toKm - fromKm;
  if (km <= 0) {
    return 1;
  }
  const windows = windowsIn(km);
  let straightKm = 0;
  let start = positionAt(road, fromKm);
  for (let window = 1; window <= windows; window++) {
    const end = positionAt(road, fromKm + (km * window) / windows);
    straightKm += kmBetween(start, end);
    start = end;
  }
  return 1 + BEND_WEIGHT * (1 - straightKm / km);
}

export function windowsIn(km: number): number {
  return Math.max(1, Math.round(km / WINDOW_KM));
}
