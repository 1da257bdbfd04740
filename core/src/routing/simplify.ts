import {
  KM_PER_DEGREE,
  kmBetween,
  RADIANS_PER_DEGREE,
  type Line,
  type MeasuredLine,
} from '../geo/index.ts';
import type { Steps } from '../steps/index.ts';

/** Phones measure along a leg's line to place nights and fuel, so bends must not be cut short. */
const LEG_LIMITS = { offKm: 0.005, shortening: 0.002 };
const VERTICES_PER_STEP = 64;

/** Douglas and Peucker's method, with a limit on lost length as well as on distance. */
export function* simplify({ line, kmAt }: MeasuredLine, most = LEG_LIMITS): Steps<Line> {
  const kept = [line[0]!];
  const ends = [line.length - 1];
  let first = 0;
  while (ends.length > 0) {
    const last = ends.at(-1)!;
    if (last - first > VERTICES_PER_STEP) {
      yield;
    }
    const { index, offKm } = farthestBetween(line, first, last);
    const isStraight =
      last - first < 2 ||
      (offKm <= most.offKm &&
        kmBetween(line[first]!, line[last]!) >=
          (kmAt[last]! - kmAt[first]!) * (1 - most.shortening));
    if (isStraight) {
      kept.push(line[last]!);
      first = ends.pop()!;
    } else {
      ends.push(index);
    }
  }
  return kept;
}

/** The vertex that lies farthest to the side of the chord from `first` to `last`. */
function farthestBetween(
  line: Line,
  first: number,
  last: number,
): { index: number; offKm: number } {
  const from = line[first]!;
  const dx = line[last]![0] - from[0];
  const dy = line[last]![1] - from[1];
  let index = first + 1;
  let widest = 0;
  for (let candidate = first + 1; candidate < last; candidate++) {
    const vertex = line[candidate]!;
    const area = Math.abs(dx * (vertex[1] - from[1]) - dy * (vertex[0] - from[0]));
    if (area > widest) {
      widest = area;
      index = candidate;
    }
  }
  const shrink = Math.cos(from[1] * RADIANS_PER_DEGREE);
  const chord = Math.sqrt((dx * shrink) ** 2 + dy ** 2);
  return { index, offKm: (widest * shrink * KM_PER_DEGREE) / (chord || 1) };
}
