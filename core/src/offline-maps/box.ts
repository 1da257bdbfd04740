import { bboxOf, tileRange, widenBox, type Bbox, type LonLat, type TileBox } from '../geo/index.ts';
import type { Band } from './recipe.ts';

export interface CorridorBox extends TileBox {
  /** Equal for boxes that hold the same tiles. */
  key: string;
}

const STEPS_PER_DEGREE = 1e4;

function widen(bbox: Bbox, km: number): Bbox {
  const down = (degrees: number): number =>
    Math.floor(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const up = (degrees: number): number => Math.ceil(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const [west, south, east, north] = widenBox(bbox, km);
  return [
    Math.max(-180, down(west)),
    Math.max(-90, down(south)),
    Math.min(180, up(east)),
    Math.min(90, up(north)),
  ];
}

/** The band's box round one position or more. */
export function boxRound(positions: readonly LonLat[], band: Band): CorridorBox {
  return boxOver(bboxOf(positions)!, band);
}

export function boxOver(ground: Bbox, { minZoom, maxZoom, marginKm }: Band): CorridorBox {
  const bbox = widen(ground, marginKm);
  const { minX, minY, maxX, maxY } = tileRange(bbox, maxZoom);
  return { key: `${minZoom}-${maxZoom}/${minX}-${maxX}/${minY}-${maxY}`, bbox, minZoom, maxZoom };
}
