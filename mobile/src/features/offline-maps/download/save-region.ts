import { savedBoxesOf, savedShare, tilesIn, type RegionBox } from '@sulear/core/offline-maps';
import { savePack } from './packs';
import { saveRoads, type Download } from './save-roads';

/**
 * Saves a region's cells and then its boxes, until it is ready or the signal stops it. The region
 * is read afresh at each step, since a changed route may deal its boxes out anew meanwhile.
 */
export async function saveRegion(download: Download, id: string): Promise<void> {
  const { userId, regions, size, signal, onProgress } = download;
  const { maxZoom: deepestZoom, cellBuild } = size;
  // New boxes join the build that the map draws. Only an update moves to another.
  const { tileBuild } = savedBoxesOf(regions.regions)[0] ?? size;

  function amend(isMeant: (box: RegionBox) => boolean, change: Partial<RegionBox>): Promise<void> {
    const boxes = (regions.find(id)?.boxes ?? []).map(box =>
      !box.saved && isMeant(box) ? { ...box, ...change } : box,
    );
    return regions.update(region => region.id === id, {
      boxes,
      progress: savedShare(boxes, deepestZoom),
    });
  }

  while (!signal.aborted) {
    const { boxes } = regions.find(id)!;
    const unsaved = boxes.filter(({ saved }) => !saved);
    const [box] = unsaved;
    const before = savedShare(boxes, deepestZoom);
    if (!box) {
      return regions.update(region => region.id === id, { state: 'ready', progress: 1 });
    } else if (cellBuild && unsaved.some(own => own.cellBuild !== cellBuild)) {
      await saveRoads(download, unsaved, cellBuild, share => onProgress(share, before));
    } else if (box.tileBuild !== tileBuild) {
      await amend(() => true, { tileBuild });
    } else {
      const weight = tilesIn([box], deepestZoom) / tilesIn(boxes, deepestZoom);
      if (box.minZoom <= deepestZoom) {
        await savePack(userId, box, {
          signal,
          onProgress: share => onProgress(1, before + share * weight),
        });
      }
      await amend(own => own.key === box.key || own.minZoom > deepestZoom, {
        saved: true,
        tileBuild,
      });
    }
  }
}
