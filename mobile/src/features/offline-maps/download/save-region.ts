import { PLACES_TO_SAVE, type MapSize } from '@sulear/core/contract';
import { savedBoxesOf, savedShare, tilesIn, type MapRegion } from '@sulear/core/offline-maps';
import { fetchPlacesAlong } from '../../../data/api/places-along';
import type { Sqlite } from '../../../platform/sqlite';
import { savePlaces, type SavedPlace } from '../queries';
import type { RegionBook } from '../region-book';
import { forgetOldViewedTiles, savePack } from './packs';

export interface Downloader {
  userId: string;
  db: Sqlite;
  regions: RegionBook;
  /** Finer than a region's own `progress`, which moves box by box. */
  onProgress: (regionId: string, progress: number) => void;
}

async function fetchPlacesToSave(polyline: string, signal: AbortSignal): Promise<SavedPlace[]> {
  const answers = await Promise.all(
    PLACES_TO_SAVE.map(wanted => fetchPlacesAlong({ ...wanted, polyline }, signal)),
  );
  return answers.flat().map(({ atKm, offKm, ...place }) => place);
}

/**
 * Saves a region's places and then its boxes, until it is ready or the signal stops it. The region
 * is read afresh at each step, since a changed route may deal its boxes out anew meanwhile.
 */
export async function saveRegion(
  { userId, db, regions, onProgress }: Downloader,
  id: string,
  { maxZoom: deepestZoom, ...map }: MapSize,
  signal: AbortSignal,
): Promise<void> {
  const amend = (change: (region: MapRegion) => Partial<MapRegion>): Promise<void> =>
    regions.replace(
      regions.regions.map(region => (region.id === id ? { ...region, ...change(region) } : region)),
    );

  await forgetOldViewedTiles(map.tileBuild);
  while (!signal.aborted) {
    const region = regions.find(id)!;
    const batch = region.places.find(({ polyline }) => polyline);
    const box = region.boxes.find(({ saved }) => !saved);
    if (batch?.polyline) {
      await savePlaces(db, batch.id, await fetchPlacesToSave(batch.polyline, signal));
      await amend(({ places }) => ({
        places: places.map(own =>
          own.id === batch.id ? { ...own, polyline: null, build: map.build } : own,
        ),
      }));
    } else if (box) {
      const before = savedShare(region.boxes, deepestZoom);
      const weight = tilesIn([box], deepestZoom) / tilesIn(region.boxes, deepestZoom);
      if (box.minZoom <= deepestZoom) {
        await savePack(userId, box, {
          signal,
          onProgress: share => onProgress(id, before + share * weight),
        });
      }
      // A pack that another region already has is not fetched again.
      const { tileBuild } = savedBoxesOf(regions.regions).find(({ key }) => key === box.key) ?? map;
      await amend(latest => {
        const boxes = latest.boxes.map(own =>
          own.key === box.key || (!own.saved && own.minZoom > deepestZoom)
            ? { ...own, saved: true, tileBuild }
            : own,
        );
        return { boxes, progress: savedShare(boxes, deepestZoom) };
      });
    } else {
      return amend(() => ({ state: 'ready', progress: 1 }));
    }
  }
}
