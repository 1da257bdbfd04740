import { clamp } from 'es-toolkit/math/clamp';
import {
  KM_PER_DEGREE,
  positionAt,
  RADIANS_PER_DEGREE,
  type Bbox,
  type LonLat,
  type MeasuredLine,
} from '../../geo/index.ts';

/** One square degree, numbered eastwards and then northwards from 180° W, 90° S. */
export type CellId = number;

const COLUMNS = 360;
const ROWS = 180;
/** From a cell to the one on each side: west, east, south, north. `side ^ 1` is the opposite one. */
export const SIDE_STEPS = [-1, 1, -COLUMNS, COLUMNS];

/** Far enough from a route to hold the next pass over the Andes. */
export const SAVED_WITHIN_KM = 300;
const SAMPLE_KM = 20;

const columnAt = (lon: number): number => clamp(Math.floor(lon) + 180, 0, COLUMNS - 1);
const rowAt = (lat: number): number => clamp(Math.floor(lat) + 90, 0, ROWS - 1);

export function cellAt(position: LonLat): CellId {
  return rowAt(position[1]) * COLUMNS + columnAt(position[0]);
}

export function cellBox(cell: CellId): Bbox {
  const west = (cell % COLUMNS) - 180;
  const south = Math.floor(cell / COLUMNS) - 90;
  return [west, south, west + 1, south + 1];
}

export function cellsIn(box: Bbox): CellId[] {
  const cells: CellId[] = [];
  for (let row = rowAt(box[1]), lastRow = rowAt(box[3]); row <= lastRow; row++) {
    for (let column = columnAt(box[0]), last = columnAt(box[2]); column <= last; column++) {
      cells.push(row * COLUMNS + column);
    }
  }
  return cells;
}

/** Every cell that comes within `withinKm` of the lines, in the order that they pass them. */
export function cellsNear(lines: readonly MeasuredLine[], withinKm = SAVED_WITHIN_KM): CellId[] {
  const cells = new Set<CellId>();
  const reach = (withinKm + SAMPLE_KM / 2) / KM_PER_DEGREE;
  for (const line of lines) {
    for (let km = 0; km < line.lengthKm + SAMPLE_KM; km += SAMPLE_KM) {
      const [lon, lat] = positionAt(line, km);
      for (let south = Math.floor(lat - reach); south <= lat + reach; south++) {
        const nearestLat = clamp(lat, south, south + 1);
        const shrink = Math.cos(((lat + nearestLat) / 2) * RADIANS_PER_DEGREE);
        const across = Math.sqrt(reach ** 2 - (nearestLat - lat) ** 2) / shrink;
        const row = rowAt(south) * COLUMNS;
        const last = row + columnAt(lon + across);
        for (let cell = row + columnAt(lon - across); cell <= last; cell++) {
          cells.add(cell);
        }
      }
    }
  }
  return [...cells];
}
