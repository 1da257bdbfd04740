import { sumBy } from 'es-toolkit/math/sumBy';
import {
  bboxOf,
  cornersOf,
  countTiles,
  MAX_ZOOM,
  tileRangesOf,
  type Bbox,
  type TileBox,
} from '../geo/index.ts';
import type { CorridorBox } from './box.ts';

export type RegionState = 'queued' | 'downloading' | 'paused' | 'ready' | 'failed';

/** Why a region failed or, for `mobileData`, why it paused by itself. */
export type RegionReason =
  'network' | 'stalled' | 'server' | 'diskFull' | 'device' | 'oldApp' | 'mobileData';

export interface RegionBox extends CorridorBox {
  saved: boolean;
  /** What its tiles are stored under: the same for every saved box, and none for 1.0.0's. */
  tileBuild?: string | null;
  /** Set once all the cells round it are stored. The same for every box that has one. */
  cellBuild?: string;
  /** Its second pack, while an update is being fetched. */
  renewal?: { tileBuild: string; saved: boolean };
}

/** The saved map of one country stretch. */
export interface MapRegion {
  id: string;
  tripId: string;
  countryCode: string | null;
  /** The index of the stretch that it last served. Null for maps that the route has left. */
  stretch: number | null;
  bbox: Bbox;
  /** By itself, counting the tiles that it shares with other regions. */
  sizeMB: number;
  state: RegionState;
  reason: RegionReason | null;
  /** The share of its tiles that are saved. */
  progress: number;
  mobileDataAllowed: boolean;
  boxes: RegionBox[];
  /** The batches of places that 1.0.0 saved, until cells take their place. */
  places: { id: string }[];
}

export function isUnderWay({ state }: Pick<MapRegion, 'state'>): boolean {
  return state === 'queued' || state === 'downloading';
}

/** The box round the whole trip, which says nothing of where its region lies. */
export function isOverview(box: TileBox): boolean {
  return box.minZoom === 0;
}

/** Of one box or more. */
export function envelopeOf(boxes: readonly TileBox[]): Bbox {
  const corners = boxes.filter(box => !isOverview(box)).flatMap(({ bbox }) => cornersOf(bbox));
  return bboxOf(corners) ?? boxes[0]!.bbox;
}

/** Each box once, saved if it is so in any of the regions. */
export function boxesOf(regions: readonly MapRegion[]): RegionBox[] {
  const boxes = new Map<string, RegionBox>();
  for (const box of regions.flatMap(region => region.boxes)) {
    if (!boxes.get(box.key)?.saved) {
      boxes.set(box.key, box);
    }
  }
  return [...boxes.values()];
}

export function savedBoxesOf(regions: readonly MapRegion[]): RegionBox[] {
  return boxesOf(regions).filter(box => box.saved);
}

/** Regions that the change leaves alone stay the same objects. */
export function changeBoxes(
  regions: readonly MapRegion[],
  change: (box: RegionBox) => Partial<RegionBox> | false,
): MapRegion[] {
  return regions.map(region => {
    const changes = region.boxes.map(change);
    return changes.some(Boolean)
      ? { ...region, boxes: region.boxes.map((box, index) => ({ ...box, ...changes[index] })) }
      : region;
  });
}

/** Added up box by box, on a map that ends at `deepestZoom`. */
export function tilesIn(boxes: readonly TileBox[], deepestZoom = MAX_ZOOM): number {
  return sumBy(boxes, box =>
    countTiles(tileRangesOf({ ...box, maxZoom: Math.min(box.maxZoom, deepestZoom) })),
  );
}

export function savedShare(boxes: readonly RegionBox[], deepestZoom?: number): number {
  const saved = boxes.filter(box => box.saved);
  return tilesIn(saved, deepestZoom) / (tilesIn(boxes, deepestZoom) || 1);
}

export function withBoxes(
  region: Omit<MapRegion, 'boxes' | 'bbox' | 'progress'>,
  boxes: RegionBox[],
): MapRegion {
  return { ...region, boxes, bbox: envelopeOf(boxes), progress: savedShare(boxes) };
}
