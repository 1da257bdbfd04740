import { bboxOf, lineBbox, onceEach, type Bbox, type Line, type LonLat } from '../geo/index.ts';
import { partLine, type Itinerary, type Stretch } from '../itinerary/index.ts';
import type { Corridor } from './corridor-boxes.ts';
import { tripCorridors } from './trip-corridors.ts';

/** Where a stretch lies, and so what its region must save. */
export interface Ground {
  stretch: Stretch;
  corridor: Corridor;
  /** Straight ones too: a leg that waits for its road will likely use the maps near it. */
  lines: Line[];
}

const FOOTPRINT_DEGREES = 0.1;

/** Small boxes that follow the line. */
const footprintOf = onceEach((line: Line): Bbox[] => {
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
});

function overlap(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

function holds(box: Bbox, at: LonLat): boolean {
  return box[0] <= at[0] && at[0] <= box[2] && box[1] <= at[1] && at[1] <= box[3];
}

export function passesThrough({ lines, corridor }: Ground, box: Bbox): boolean {
  return (
    // Most boxes hold a stop or the middle of a road, which spares following any road.
    corridor.spots.some(spot => holds(box, spot)) ||
    lines.some(line => holds(box, line[line.length >> 1]!)) ||
    lines.some(
      line => overlap(lineBbox(line), box) && footprintOf(line).some(own => overlap(own, box)),
    )
  );
}

export const groundsOf = onceEach((itinerary: Itinerary): Ground[] =>
  tripCorridors(itinerary).map((corridor, index) => {
    const stretch = itinerary.stretches[index]!;
    return { stretch, corridor, lines: stretch.parts.map(partLine) };
  }),
);
