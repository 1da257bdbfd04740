import { onceEach, type Line } from '../geo/index.ts';
import type { Itinerary, Stretch } from '../itinerary/index.ts';
import { isSameList } from '../lists/index.ts';
import type { CorridorBox } from './box.ts';
import { corridorBoxes } from './corridor-boxes.ts';
import { groundsOf, type Ground } from './ground.ts';
import { RECIPE } from './recipe.ts';
import { isOverview, type MapRegion, type RegionBox, type RegionState } from './region.ts';
import { regroup } from './regroup.ts';
import { SavedTiles } from './saved-tiles.ts';

/** `outdated` was ready, until the route or the detail changed. */
export type StretchStatus = RegionState | 'none' | 'outdated';

export interface StretchMap {
  index: number;
  stretch: Stretch;
  status: StretchStatus;
  region: MapRegion | null;
  /** The region's boxes that are saved or still wanted. */
  kept: RegionBox[];
  /** What the stretch needs beyond those. */
  missing: CorridorBox[];
}

export interface TripMaps {
  stretches: StretchMap[];
  /** Saved maps that the route no longer passes, by country. None while a road is awaited. */
  offRoute: MapRegion[];
  /** Every region, to store in place of the trip's regions before any is changed. */
  regions: MapRegion[];
}

export interface TripMapsOptions {
  streetDetail: boolean;
  newId: () => string;
}

// A download changes its region at every box and an edit makes every stretch anew, but what a
// stretch lacks stays the same until its own road, stops or boxes change.
const lacksFrom = onceEach(
  () => new Map<number, { lines: Line[]; question: string; missing: CorridorBox[] }>(),
);

function lackOf(
  ground: Ground,
  index: number,
  kept: RegionBox[],
  streetDetail: boolean,
): CorridorBox[] {
  const { corridor, lines } = ground;
  const keys = [corridor.overview, ...kept].map(box => box.key);
  const question = [streetDetail, corridor.spots, keys].join();
  const lacks = lacksFrom(lines[0] ?? ground);
  const last = lacks.get(index);
  if (last?.question === question && isSameList(last.lines, lines)) {
    return last.missing;
  }
  const boxes = corridorBoxes(corridor, { streetDetail, saved: new SavedTiles(kept) });
  // A trip that grew elsewhere has a wider overview, which comes with the stretch that grew.
  const missing = boxes.every(isOverview) && kept.some(isOverview) ? [] : boxes;
  lacks.set(index, { lines, question, missing });
  return missing;
}

/** How a trip's stored regions serve its route as it is now. */
export function tripMaps(
  itinerary: Itinerary,
  stored: readonly MapRegion[],
  { streetDetail, newId }: TripMapsOptions,
): TripMaps {
  const grounds = groundsOf(itinerary);
  const regions = regroup(stored, grounds, newId);
  const stretches = grounds.map((ground, index): StretchMap => {
    const region = regions.find(({ stretch }) => stretch === index) ?? null;
    const kept = (region?.boxes ?? []).filter(
      box => box.saved || streetDetail || box.minZoom < RECIPE.streets.minZoom,
    );
    const missing = lackOf(ground, index, kept, streetDetail);
    const state = region?.state ?? 'none';
    const status = state === 'ready' && missing.length > 0 ? 'outdated' : state;
    return { index, stretch: ground.stretch, status, region, kept, missing };
  });
  // The road that a straight line stands for may well run through them.
  const awaitsRoad = itinerary.legs.some(leg => !leg.onRoad && leg.approximate === 'offline');
  const offRoute = awaitsRoad ? [] : regions.filter(({ stretch }) => stretch === null);
  return { stretches, offRoute, regions };
}

export function canDownload({ status }: StretchMap): boolean {
  return status !== 'ready' && status !== 'queued' && status !== 'downloading';
}

/** The boxes that a download of the stretches would fetch. */
export function unsavedOf(maps: readonly StretchMap[]): CorridorBox[] {
  return maps.flatMap(({ kept, missing }) => [...kept.filter(box => !box.saved), ...missing]);
}

/** Every stretch is saved, and no leg's road is unknown. */
export function isAllSaved({ legs }: Itinerary, { stretches }: TripMaps): boolean {
  return (
    stretches.length > 0 &&
    stretches.every(({ status }) => status === 'ready') &&
    legs.every(leg => leg.onRoad)
  );
}

/** Whether "Street detail all the way" adds anything on a map that ends at this zoom. */
export function hasStreets(deepestZoom: number): boolean {
  return deepestZoom >= RECIPE.streets.minZoom;
}
