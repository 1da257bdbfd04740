import { PLACES_TO_SAVE } from '@sulear/core/contract';
import { savedShare, tilesIn, type MapRegion } from '@sulear/core/offline-maps';
import { fetchPlacesAlong } from '../../../data/api/places-along';
import type { Sqlite } from '../../../platform/sqlite';
import { savePlaces, type SavedPlace } from '../queries';
import type { RegionBook } from '../region-book';
import { savePack } from './packs';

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
  deepestZoom: number,
  signal: AbortSignal,
): Promise<void> {
  const amend = (change: (region: MapRegion) => Partial<MapRegion>): Promise<void> =>
    regions.replace(
      regions.regions.map(region => (region.id === id ? { ...region, ...change(region) } : region)),
    );

  while (!signal.aborted) {
    const region = regions.find(id)!;
    const batch = region.places.find(({ polyline }) => polyline);
    const box = region.boxes.find(({ saved }) => !saved);
    if (batch?.polyline) {
      await savePlaces(db, batch.id, await fetchPlacesToSave(batch.polyline, signal));
      await amend(({ places }) => ({
        places: places.map(own => (own.id === batch.id ? { ...own, polyline: null } : own)),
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
      await amend(latest => {
        const boxes = latest.boxes.map(own =>
          own.key === box.key || own.minZoom > deepestZoom ? { ...own, saved: true } : own,
        );
        return { boxes, progress: savedShare(boxes, deepestZoom) };
      });
    } else {
      return amend(() => ({ state: 'ready', progress: 1 }));
    }
  }
}
