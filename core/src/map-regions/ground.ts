import { tripCorridors, type Corridor } from '../corridor/index.ts';
import { bboxOf, type Bbox, type Line } from '../geo/index.ts';
import { pieceLine, type Itinerary, type Stretch } from '../itinerary/index.ts';

/** Where a stretch lies, and so what its region must save. */
export interface Ground {
  stretch: Stretch;
  corridor: Corridor;
  /** Small boxes that follow it. */
  footprint: Bbox[];
}

const FOOTPRINT_DEGREES = 0.1;

function boxesAlong(line: Line): Bbox[] {
  const boxes: Bbox[] = [];
  let from = 0;
  line.forEach((position, index) => {
    const start = line[from]!;
    const degrees = Math.abs(position[0] - start[0]) + Math.abs(position[1] - start[1]);
    if (degrees >= FOOTPRINT_DEGREES || index === line.length - 1) {
      boxes.push(bboxOf(line.slice(from, index + 1))!);
      from = index;
    }
  });
  return boxes;
}

export function overlap(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

const known = new WeakMap<Itinerary, Ground[]>();

export function groundsOf(plan: Itinerary): Ground[] {
  const grounds =
    known.get(plan) ??
    tripCorridors(plan).map((corridor, index) => {
      const stretch = plan.stretches[index]!;
      // Straight lines count too: a leg that waits for its road will likely use the maps near it.
      const guesses = stretch.pieces.filter(piece => !piece.leg.onRoad).map(pieceLine);
      const lines = [...corridor.roads, ...guesses, ...corridor.spots.map(spot => [spot])];
      return { stretch, corridor, footprint: lines.flatMap(boxesAlong) };
    });
  known.set(plan, grounds);
  return grounds;
}
