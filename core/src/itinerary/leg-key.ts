import { byOrder, type Point, type Stop, type Trip } from '../records/index.ts';
import type { Pair } from './types.ts';

export type RoutingOptions = Pick<Trip, 'vehicleType' | 'avoid'>;

/** To about a metre. Integers print far quicker than decimals. */
const STEPS_PER_DEGREE = 1e5;

export function pointKey({ lat, lon }: Point): string {
  return `${Math.round(lat * STEPS_PER_DEGREE)},${Math.round(lon * STEPS_PER_DEGREE)}`;
}

/** Holds all that a road answer depends on, so that an edit asks only for the legs it changed. */
export function legKey(from: Point, to: Point, { vehicleType, avoid }: RoutingOptions): string {
  return `${pointKey(from)};${pointKey(to)};${vehicleType};${[...avoid].sort().join()}`;
}

export function endsOfKey(key: string): [from: Point, to: Point] {
  const steps = key.split(/[,;]/, 4);
  const pointAt = (index: number): Point => ({
    lat: Number(steps[index]) / STEPS_PER_DEGREE,
    lon: Number(steps[index + 1]) / STEPS_PER_DEGREE,
  });
  return [pointAt(0), pointAt(2)];
}

/** The pairs that a trip needs answers for, in driving order, each once. */
export function wantedPairs(trip: RoutingOptions, stops: readonly Stop[]): Pair[] {
  const points = [...stops].sort(byOrder).map(({ lat, lon }) => ({ lat, lon }));
  const pairs = new Map<string, Pair>();
  points.slice(1).forEach((to, index) => {
    const from = points[index]!;
    const key = legKey(from, to, trip);
    pairs.set(key, { key, from, to });
  });
  return [...pairs.values()];
}
