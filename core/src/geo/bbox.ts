import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Line, type LonLat } from './distance.ts';
import { onceEach } from './once-each.ts';

export type Bbox = [west: number, south: number, east: number, north: number];

/** The smallest box round the positions, or null when there are none. */
export function bboxOf(positions: readonly LonLat[]): Bbox | null {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index]!;
    const lon = position[0];
    const lat = position[1];
    // Without a JIT, comparing is several times quicker than calling Math.min.
    west = lon < west ? lon : west;
    south = lat < south ? lat : south;
    east = lon > east ? lon : east;
    north = lat > north ? lat : north;
  }
  return west === Infinity ? null : [west, south, east, north];
}

/** The two positions that span a box. */
export function cornersOf([west, south, east, north]: Bbox): LonLat[] {
  return [
    [west, south],
    [east, north],
  ];
}

export const lineBbox = onceEach((line: Line) => bboxOf(line)!);

/** A box that holds everything within `km` of the given one. It may reach past the world's edges. */
export function widenBox([west, south, east, north]: Bbox, km: number): Bbox {
  const latMargin = km / KM_PER_DEGREE;
  // Degrees of longitude are shortest on the side nearest a pole.
  const farthestLat = Math.min(90, Math.max(-south, north) + latMargin);
  const lonMargin = latMargin / Math.cos(farthestLat * RADIANS_PER_DEGREE);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
