import type { MapSize } from '@sulear/core/contract';
import { cellsOf, withCells, type RegionBox } from '@sulear/core/offline-maps';
import type { Sqlite } from '../../../platform/sqlite';
import { deleteOtherBuilds, saveCells } from '../../saved-roads';
import type { RegionBook } from '../region-book';

/** One go at a region or an update. */
export interface Download {
  userId: string;
  db: Sqlite;
  regions: RegionBook;
  /** Of what was left when this go began. */
  size: MapSize;
  signal: AbortSignal;
  /** The shares of its cells and of its tiles that are stored. */
  onProgress: (cells: number, tiles: number) => void;
}

/** Saves the cells round some boxes, and puts them to use once all are there. */
export async function saveRoads(
  { db, regions, signal }: Download,
  boxes: RegionBox[],
  cellBuild: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const inUse = regions.regions.flatMap(region => region.boxes).filter(box => box.cellBuild);
  const cells = cellsOf([...boxes, ...inUse]);
  await saveCells(cellBuild, cells, signal, onProgress);
  await regions.replace(withCells(regions.regions, cells, cellBuild));
  await deleteOtherBuilds(db, [cellBuild]);
}
