import type { Point, Trip } from '../records/index.ts';

export type RoutingOptions = Pick<Trip, 'vehicleType' | 'avoid'>;

/** All that a road answer depends on, beside its two ends. */
export interface LegOptions extends RoutingOptions {
  via?: Point[];
  closed?: Point[];
}

/** To about a metre. Integers print far quicker than decimals. */
const STEPS_PER_DEGREE = 1e5;

export function pointKey({ lat, lon }: Point): string {
  return `${Math.round(lat * STEPS_PER_DEGREE)},${Math.round(lon * STEPS_PER_DEGREE)}`;
}

/**
 * Holds all that a road answer depends on, so that an edit asks only for the legs it changed. Legs
 * are stored under it, so a key with no points or closures must stay as 1.0.0 wrote it.
 */
export function legKey(from: Point, to: Point, options: LegOptions): string {
  const { vehicleType, avoid, via, closed } = options;
  return (
    `${pointKey(from)};${pointKey(to)};${vehicleType};${[...avoid].sort().join()}` +
    (via?.length ? `;via ${via.map(pointKey).join(' ')}` : '') +
    (closed?.length ? `;closed ${closed.map(pointKey).sort().join(' ')}` : '')
  );
}

export function endsOfKey(key: string): [from: Point, to: Point] {
  const steps = key.split(/[,;]/, 4);
  const pointAt = (index: number): Point => ({
    lat: Number(steps[index]) / STEPS_PER_DEGREE,
    lon: Number(steps[index + 1]) / STEPS_PER_DEGREE,
  });
  return [pointAt(0), pointAt(2)];
}
