import { kmBetween, type LonLat } from './distance.ts';
import { projectOnLine, type MeasuredLine, type Projection } from './measured-line.ts';

const LEAF_SEGMENTS = 8;
/** A piece of line is opened only if it could come this much nearer. */
const WORTHWHILE_SHARE = 0.99;
/** A line that passes a place over and over gets the nearest of its first so many pieces. */
const MOST_REFINEMENTS = 400;

/**
 * Where a line comes nearest to a position, if that is within `withinKm`. It halves the line
 * rather than visit each vertex: no piece strays farther from its ends than its length allows.
 */
export function nearestWithin(
  measured: MeasuredLine,
  position: LonLat,
  withinKm: number,
): Projection | null {
  const { line, kmAt } = measured;
  const kmTo = (vertex: number): number => kmBetween(position, line[vertex]!);
  let nearest: Projection | null = null;
  let refinements = 0;

  function visit(first: number, last: number, firstKm: number, lastKm: number): void {
    const atLeastKm = (firstKm + lastKm - (kmAt[last]! - kmAt[first]!)) / 2;
    if (nearest ? atLeastKm >= nearest.offKm * WORTHWHILE_SHARE : atLeastKm > withinKm) {
      return;
    }
    if (nearest && refinements++ > MOST_REFINEMENTS) {
      return;
    }
    if (last - first <= LEAF_SEGMENTS) {
      const found = projectOnLine(measured, position, first, last);
      nearest = found.offKm <= (nearest?.offKm ?? withinKm) ? found : nearest;
      return;
    }
    const middle = (first + last) >> 1;
    const middleKm = kmTo(middle);
    if (firstKm < lastKm) {
      visit(first, middle, firstKm, middleKm);
      visit(middle, last, middleKm, lastKm);
    } else {
      visit(middle, last, middleKm, lastKm);
      visit(first, middle, firstKm, middleKm);
    }
  }

  visit(0, line.length - 1, kmTo(0), kmTo(line.length - 1));
  return nearest;
}
