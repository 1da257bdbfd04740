import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { groupInMap } from '../lists/index.ts';
import { passesThrough, type Ground } from './ground.ts';
import {
  boxesOf,
  isOverview,
  tilesIn,
  withBoxes,
  type MapRegion,
  type RegionBox,
  type RegionState,
} from './region.ts';

interface Claim {
  stretch: number | null;
  boxes: RegionBox[];
}

/** Regions that merge take the first of these that any of them has. */
const LEADING_STATES: RegionState[] = ['downloading', 'queued', 'failed', 'paused', 'ready'];

/**
 * The fewest stretches that between them use the region's boxes. So a stretch that was split keeps
 * its maps on both sides, while a return by the same road takes nothing from the way out.
 */
function claimsOn(region: MapRegion, grounds: Ground[]): Claim[] {
  const own = region.boxes.filter(box => !isOverview(box));
  const usedBy = (ground: Ground): RegionBox[] =>
    ground.stretch.countryCode === (region.countryCode ?? ground.stretch.countryCode)
      ? own.filter(box => passesThrough(ground, box.bbox))
      : [];
  const shift = (stretch: number): number => Math.abs(stretch - (region.stretch ?? 0));
  const candidates: Claim[] = [];
  for (const stretch of [...grounds.keys()].sort((a, b) => shift(a) - shift(b))) {
    const boxes = usedBy(grounds[stretch]!);
    candidates.push({ stretch, boxes });
    // No later stretch can do better, and this is nearly always the first.
    if (boxes.length === own.length) {
      break;
    }
  }

  const unclaimed = new Set(own);
  const gain = ({ boxes }: Claim): number => boxes.filter(box => unclaimed.has(box)).length;
  const claims: Claim[] = [];
  let best;
  while ((best = maxBy(candidates.filter(gain), gain))) {
    best.boxes.forEach(box => unclaimed.delete(box));
    claims.push({ ...best, boxes: [...region.boxes.filter(isOverview), ...best.boxes] });
  }
  const left = (claims.length > 0 ? [...unclaimed] : region.boxes).filter(box => box.saved);
  return left.length > 0 ? [...claims, { stretch: null, boxes: left }] : claims;
}

function portionOf(region: MapRegion, boxes: RegionBox[]): MapRegion {
  if (boxes.length === region.boxes.length) {
    return region;
  }
  const sizeMB = (region.sizeMB * tilesIn(boxes)) / tilesIn(region.boxes);
  const portion = withBoxes({ ...region, sizeMB }, boxes);
  return boxes.every(box => box.saved) ? { ...portion, state: 'ready', reason: null } : portion;
}

function split(region: MapRegion, grounds: Ground[], newId: () => string): MapRegion[] {
  const waiting = region.state === 'downloading' ? 'queued' : region.state;
  return claimsOn(region, grounds).map(({ stretch, boxes }, index) =>
    portionOf({ ...region, stretch, ...(index > 0 && { id: newId(), state: waiting }) }, boxes),
  );
}

function merge(regions: MapRegion[]): MapRegion {
  const leader = minBy(regions, ({ state }) => LEADING_STATES.indexOf(state))!;
  if (regions.length === 1) {
    return leader;
  }
  const batches = new Map(regions.flatMap(({ places }) => places.map(batch => [batch.id, batch])));
  const sizeMB = sumBy(regions, region => region.sizeMB);
  return withBoxes({ ...leader, sizeMB, places: [...batches.values()] }, boxesOf(regions));
}

/**
 * Deals a trip's boxes out to its present stretches: at most one region for each, and one for each
 * country's maps that the route has left. No saved box is lost.
 */
export function regroup(
  regions: readonly MapRegion[],
  grounds: Ground[],
  newId: () => string,
): MapRegion[] {
  const portions = regions.flatMap(region => split(region, grounds, newId));
  return [...groupInMap(portions, portion => portion.stretch ?? portion.countryCode).values()].map(
    merge,
  );
}
