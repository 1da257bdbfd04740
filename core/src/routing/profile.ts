import type { Height } from '../contract/index.ts';
import { roundKm } from './path.ts';
import type { Steps } from '../steps/index.ts';

export type Reading = [km: number, value: number];

/** About what terrain data is good for. */
const LEAST_TOLERANCE_METRES = 40;
/** Of the leg's whole climb: a point or two on a chart. */
const TOLERANCE_SHARE = 0.02;
const READINGS_PER_STEP = 64;

/** A few of the readings, ends included, whose straight lines pass within `tolerance` of the rest. */
export function* thinReadings(readings: readonly Reading[], tolerance: number): Steps<Reading[]> {
  const kept = [readings[0]!];
  const ends = readings.length > 1 ? [readings.length - 1] : [];
  let first = 0;
  while (ends.length > 0) {
    const last = ends.at(-1)!;
    if (last - first > READINGS_PER_STEP) {
      yield;
    }
    const [fromKm, fromValue] = readings[first]!;
    const slope = (readings[last]![1] - fromValue) / (readings[last]![0] - fromKm || 1);
    let worst = last;
    let widest = tolerance;
    for (let index = first + 1; index < last; index++) {
      const reading = readings[index]!;
      const miss = Math.abs(fromValue + slope * (reading[0] - fromKm) - reading[1]);
      if (miss > widest) {
        widest = miss;
        worst = index;
      }
    }
    if (worst === last) {
      kept.push(readings[last]!);
      first = ends.pop()!;
    } else {
      ends.push(worst);
    }
  }
  return kept;
}

/** Adds the ends of a road that starts or stops off the ground. `metres` is for one never on it. */
export function fromEndToEnd(heights: readonly Height[], lengthKm: number, metres = 0): Height[] {
  return [
    [0, heights[0]?.[1] ?? metres],
    ...heights.filter(height => height[0] > 0 && height[0] < lengthKm),
    [lengthKm, heights.at(-1)?.[1] ?? metres],
  ];
}

/** Enough heights to draw the leg, with both ends and the highest point. */
export function* heightProfile(heights: readonly Height[]): Steps<Height[]> {
  let top = 0;
  let lowest = Infinity;
  heights.forEach(({ 1: metres }, index) => {
    top = metres > heights[top]![1] ? index : top;
    lowest = Math.min(lowest, metres);
  });
  const tolerance = Math.max(LEAST_TOLERANCE_METRES, (heights[top]![1] - lowest) * TOLERANCE_SHARE);
  return [
    ...(yield* thinReadings(heights.slice(0, top + 1), tolerance)),
    ...(yield* thinReadings(heights.slice(top), tolerance)).slice(1),
  ].map(([km, metres]) => [roundKm(km), Math.round(metres)]);
}
