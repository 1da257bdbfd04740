import {
  bboxOf,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
  tileRange,
  type Bbox,
  type LonLat,
  type TileBox,
} from '../geo/index.ts';
import type { Band } from './recipe.ts';

export interface CorridorBox extends TileBox {
  /** Equal for boxes that hold the same tiles. */
  key: string;
}

const STEPS_PER_DEGREE = 1e4;

function widen([west, south, east, north]: Bbox, km: number): Bbox {
  const down = (degrees: number): number =>
    Math.floor(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const up = (degrees: number): number => Math.ceil(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const latMargin = km / KM_PER_DEGREE;
  // Degrees of longitude are shortest on the side nearest a pole.
  const farthestLat = Math.min(90, Math.max(-south, north) + latMargin);
  const lonMargin = latMargin / Math.cos(farthestLat * RADIANS_PER_DEGREE);
  return [
    Math.max(-180, down(west - lonMargin)),
    Math.max(-90, down(south - latMargin)),
    Math.min(180, up(east + lonMargin)),
    Math.min(90, up(north + latMargin)),
  ];
}

/** The band's box round one position or more. */
export function boxRound(
  positions: Iterable<LonLat>,
  { minZoom, maxZoom, marginKm }: Band,
): CorridorBox {
  const bbox = widen(bboxOf(positions)!, marginKm);
  const { minX, minY, maxX, maxY } = tileRange(bbox, maxZoom);
  return { key: `${minZoom}-${maxZoom}/${minX}-${maxX}/${minY}-${maxY}`, bbox, minZoom, maxZoom };
}
