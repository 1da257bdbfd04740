import type { CellId } from '../routing/index.ts';
import { cellsOf } from './cells.ts';
import type { MapRegion, RegionBox } from './region.ts';

/** Null for what the server has not built, or has not been heard to. */
export interface ServerBuilds {
  tileBuild: string | null;
  cellBuild: string | null;
}

function everySavedBox(regions: readonly MapRegion[]): RegionBox[] {
  return regions.flatMap(region => region.boxes).filter(box => box.saved);
}

/** The boxes whose tiles an update replaces. A map draws one build, so it is all of them or none. */
export function withOldTiles(
  regions: readonly MapRegion[],
  { tileBuild }: ServerBuilds,
): RegionBox[] {
  return everySavedBox(regions).filter(box => tileBuild && box.tileBuild !== tileBuild);
}

/** The saved boxes whose cells are old or were never fetched. */
export function withOldCells(
  regions: readonly MapRegion[],
  { cellBuild }: ServerBuilds,
): RegionBox[] {
  return everySavedBox(regions).filter(box => cellBuild && box.cellBuild !== cellBuild);
}

export function needsUpdate(regions: readonly MapRegion[], server: ServerBuilds): boolean {
  return withOldTiles(regions, server).length + withOldCells(regions, server).length > 0;
}

export function isRenewed({ renewal }: RegionBox, { tileBuild }: ServerBuilds): boolean {
  return renewal?.tileBuild === tileBuild && renewal.saved;
}

/** What an update has still to fetch: the tiles of `boxes` that `saved` lacks, and `cells`. */
export function restOfUpdate(
  regions: readonly MapRegion[],
  server: ServerBuilds,
): { boxes: RegionBox[]; saved: RegionBox[]; cells: CellId[] } {
  const boxes = withOldTiles(regions, server);
  const current = everySavedBox(regions).filter(box => box.cellBuild === server.cellBuild);
  const had = cellsOf(current);
  return {
    boxes,
    saved: boxes.filter(box => isRenewed(box, server)),
    cells: [...cellsOf([...current, ...withOldCells(regions, server)])].filter(
      cell => !had.has(cell),
    ),
  };
}
