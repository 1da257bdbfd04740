import {
  changeBoxes,
  isRenewed,
  tilesIn,
  withOldCells,
  withOldTiles,
  type RegionBox,
} from '@sulear/core/offline-maps';
import { freeUnusedPacks, savePack } from './packs';
import { saveRoads, type Download } from './save-roads';

/**
 * Brings every saved map up to the server's, unless the signal stops it. The new cells and the new
 * tiles are each stored beside the old, and take their place in one write once they are whole.
 */
export async function saveUpdate(download: Download): Promise<void> {
  const { userId, regions, size, signal, onProgress } = download;
  const { maxZoom: deepestZoom, tileBuild, cellBuild } = size;
  const amend = (change: (box: RegionBox) => Partial<RegionBox> | false): Promise<void> =>
    regions.replace(changeBoxes(regions.regions, change));

  const lackingCells = withOldCells(regions.regions, size);
  if (cellBuild && lackingCells.length > 0) {
    await saveRoads(download, lackingCells, cellBuild, share => onProgress(share, 0));
  }

  let old;
  while (tileBuild && !signal.aborted && (old = withOldTiles(regions.regions, size)).length > 0) {
    const left = old.filter(box => !isRenewed(box, size));
    const [box] = left;
    if (!box) {
      await amend(() => ({ tileBuild, renewal: undefined }));
      return freeUnusedPacks(userId, regions);
    }
    const [all, rest, own] = [old, left, [box]].map(boxes => tilesIn(boxes, deepestZoom));
    const mark = (saved: boolean): Promise<void> =>
      amend(({ key }) => key === box.key && { renewal: { tileBuild, saved } });
    if (box.minZoom <= deepestZoom) {
      await mark(false);
      await savePack(
        userId,
        { ...box, tileBuild },
        {
          signal,
          onProgress: share => onProgress(1, 1 - (rest! - share * own!) / all!),
        },
      );
    }
    await mark(true);
  }
}
