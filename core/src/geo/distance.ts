import type { Point } from '../records/index.ts';

/** GeoJSON's order: longitude first. */
export type LonLat = [lon: number, lat: number];
export type Line = LonLat[];

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function toLonLat({ lat, lon }: Point): LonLat {
  return [lon, lat];
}

export function toPoint([lon, lat]: LonLat): Point {
  return { lat, lon };
}

/** To about a metre. */
export function roundedPoint([lon, lat]: LonLat): Point {
  return { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
}

/** Over so few degrees the earth is flat to within a millimetre. Most of a road's steps are shorter. */
const FLAT_DEGREES = 0.05;

/** The great-circle distance. */
export function kmBetween(from: LonLat, to: LonLat): number {
  const east = to[0] - from[0];
  const north = to[1] - from[1];
  if (east * east + north * north < FLAT_DEGREES * FLAT_DEGREES) {
    const across = east * Math.cos(((from[1] + to[1]) / 2) * RADIANS_PER_DEGREE);
    return Math.sqrt(across * across + north * north) * KM_PER_DEGREE;
  }
  const halfLat = Math.sin((north * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin((east * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from[1] * RADIANS_PER_DEGREE) * Math.cos(to[1] * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(halfLat * halfLat + shrink * halfLon * halfLon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, halfChord));
}

export function straightLineKm(from: Point, to: Point): number {
  return kmBetween(toLonLat(from), toLonLat(to));
}

const SAME_SPOT_KM = 0.005;

export function isSameSpot(a: Point, b: Point): boolean {
  return straightLineKm(a, b) <= SAME_SPOT_KM;
}

/** Hardly any road between two towns is straighter than this. */
export function leastRoadKm(from: Point, to: Point): number {
  return straightLineKm(from, to) * 1.1;
}
