import type { LonLat } from './distance.ts';

export type Bbox = [west: number, south: number, east: number, north: number];

/** The smallest box round the positions, or null when there are none. */
export function bboxOf(positions: Iterable<LonLat>): Bbox | null {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    box[0] = Math.min(box[0], position[0]);
    box[1] = Math.min(box[1], position[1]);
    box[2] = Math.max(box[2], position[0]);
    box[3] = Math.max(box[3], position[1]);
  }
  return box[0] === Infinity ? null : box;
}
