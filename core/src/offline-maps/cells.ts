import { measureLine, onceEach, type Bbox } from '../geo/index.ts';
import { keptWhileSame } from '../lists/index.ts';
import { cellsNear, withBendsFilled, type CellId } from '../routing/index.ts';
import type { CorridorBox } from './box.ts';
import { RECIPE } from './recipe.ts';
import { changeBoxes, type MapRegion, type RegionBox } from './region.ts';

/** A box that a region has, or one that is only planned. */
export type AnyBox = CorridorBox & Partial<RegionBox>;

const cellsRound = onceEach(([west, south, east, north]: Bbox) =>
  cellsNear([west, east].flatMap(lon => [south, north].map(lat => measureLine([[lon, lat]])))),
);

/** Cells go with the boxes on the road and at its stops, so they follow those through any change of route. */
function cellsBeside({ minZoom, maxZoom, bbox }: CorridorBox): CellId[] {
  const zoom = RECIPE.road.maxZoom;
  return minZoom <= zoom && zoom <= maxZoom ? cellsRound(bbox) : [];
}

// A download asks again after each box that it saves, and saving moves none.
const keptCells = keptWhileSame<Bbox, ReadonlySet<CellId>>();

/** With those inside the bends, so boxes need more cells together than they do apart. */
export function cellsOf(boxes: readonly CorridorBox[]): ReadonlySet<CellId> {
  const end = boxes.at(-1)?.bbox;
  if (!end) {
    return new Set();
  }
  const around = boxes.map(cellsBeside).filter(cells => cells.length > 0);
  return keptCells(end, around, () => withBendsFilled(new Set(around.flat())));
}

/** False for a box that was saved without them: only an update brings its cells. */
export function comesWithCells({ saved, cellBuild }: AnyBox): boolean {
  return !saved || cellBuild !== undefined;
}

/**
 * What saving `boxes` adds to `secured`, which are saved or on their way. Cells of two builds do
 * not fit together, so those of an older one are fetched again.
 */
export function cellsToFetch(
  boxes: readonly AnyBox[],
  secured: readonly AnyBox[],
  cellBuild: string | null,
): CellId[] {
  const all = [...boxes, ...secured];
  const had = cellsOf([
    ...all.filter(box => box.cellBuild === cellBuild),
    ...secured.filter(box => !box.saved),
  ]);
  return [...cellsOf(all.filter(comesWithCells))].filter(cell => !had.has(cell));
}

/** The regions once all of `cells`, which `cellsOf` gave, are stored. */
export function withCells(
  regions: readonly MapRegion[],
  cells: ReadonlySet<CellId>,
  cellBuild: string,
): MapRegion[] {
  const isServed = (box: RegionBox): boolean => cellsBeside(box).every(cell => cells.has(cell));
  return changeBoxes(
    regions,
    box => box.cellBuild !== cellBuild && isServed(box) && { cellBuild },
  ).map(region =>
    region.places.length > 0 && region.boxes.every(box => box.cellBuild)
      ? { ...region, places: [] }
      : region,
  );
}

/** Those of a download that is not whole are left out: a route would go round the holes. */
export function cellsInUse(regions: readonly MapRegion[]): {
  build: string | null;
  cells: ReadonlySet<CellId>;
} {
  const boxes = regions.flatMap(region => region.boxes).filter(box => box.cellBuild);
  return { build: boxes[0]?.cellBuild ?? null, cells: cellsOf(boxes) };
}
