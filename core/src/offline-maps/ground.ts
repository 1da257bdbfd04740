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

const VERTICES_PER_SAMPLE = 128;

/** Some vertices, evenly spread. A short line gives its middle. */
const samplesOf = onceEach((line: Line): LonLat[] => {
  const count = Math.ceil(line.length / VERTICES_PER_SAMPLE);
  return Array.from(
    { length: count },
    (_, at) => line[Math.floor(((at + 0.5) * line.length) / count)]!,
  );
});

function overlap(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

function holds(box: Bbox, at: LonLat): boolean {
  return box[0] <= at[0] && at[0] <= box[2] && box[1] <= at[1] && at[1] <= box[3];
}

export function passesThrough({ lines, corridor }: Ground, box: Bbox): boolean {
  const isInBox = (position: LonLat): boolean => holds(box, position);
  if (corridor.spots.some(isInBox)) {
    return true;
  }
  const near = lines.filter(line => overlap(lineBbox(line), box));
  // Most boxes hold a stop or a sample, which spares following any road.
  return (
    near.some(line => samplesOf(line).some(isInBox)) ||
    near.some(line => footprintOf(line).some(own => overlap(own, box)))
  );
}

export const groundsOf = onceEach((itinerary: Itinerary): Ground[] =>
  tripCorridors(itinerary).map((corridor, index) => {
    const stretch = itinerary.stretches[index]!;
    return { stretch, corridor, lines: stretch.parts.map(partLine) };
  }),
);
