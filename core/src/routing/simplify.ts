import {
  KM_PER_DEGREE,
  kmBetween,
  RADIANS_PER_DEGREE,
  type Line,
  type MeasuredLine,
} from '../geo/index.ts';

const MAX_DEVIATION_KM = 0.005;
/** Phones measure along the line to place nights and fuel, so bends must not be cut short. */
const MAX_SHORTENING = 0.002;

/** Douglas and Peucker's method, with a limit on lost length as well as on distance. */
export function simplify({ line, kmAt }: MeasuredLine): Line {
  const kept = [line[0]!];
  const ends = [line.length - 1];
  let first = 0;
  while (ends.length > 0) {
    const last = ends.at(-1)!;
    const { index, offKm } = farthestBetween(line, first, last);
    const isStraight =
      last - first < 2 ||
      (offKm <= MAX_DEVIATION_KM &&
        kmBetween(line[first]!, line[last]!) >=
          (kmAt[last]! - kmAt[first]!) * (1 - MAX_SHORTENING));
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
