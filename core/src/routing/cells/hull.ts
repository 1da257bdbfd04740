import { cellBox, cellsIn, SIDE_STEPS, type CellId } from './grid.ts';

/** The groups of cells that touch. */
function patchesOf(cells: ReadonlySet<CellId>): CellId[][] {
  const left = new Set(cells);
  const patches: CellId[][] = [];
  for (const first of cells) {
    if (left.delete(first)) {
      const patch = [first];
      for (let at = 0; at < patch.length; at++) {
        patch.push(...SIDE_STEPS.map(step => patch[at]! + step).filter(next => left.delete(next)));
      }
      patches.push(patch);
    }
  }
  return patches;
}

/** Each row of a patch, stretched to meet every straight line between the ends of two others. */
function convexHull(patch: CellId[]): CellId[] {
  const south = cellBox(Math.min(...patch))[1];
  const wests: number[] = [];
  const easts: number[] = [];
  for (const [lon, lat] of patch.map(cellBox)) {
    wests[lat - south] = Math.min(lon, wests[lat - south] ?? lon);
    easts[lat - south] = Math.max(lon, easts[lat - south] ?? lon);
  }
  const farthest = (ends: number[], row: number, pick: typeof Math.min): number => {
    let end = ends[row]!;
    for (let below = 0; below < row; below++) {
      for (let above = row + 1; above < ends.length; above++) {
        const shift = ((ends[above]! - ends[below]!) * (row - below)) / (above - below);
        end = pick(end, ends[below]! + shift);
      }
    }
    return end;
  };
  return wests.flatMap((_, row) => {
    const west = Math.ceil(farthest(wests, row, Math.min));
    return cellsIn([west, south + row, farthest(easts, row, Math.max), south + row]);
  });
}

/**
 * Adds the cells that a short cut across a bend would pass. Nothing is added between patches that
 * lie apart, and filling any part of the result never reaches outside it.
 */
export function withBendsFilled(cells: ReadonlySet<CellId>): Set<CellId> {
  const patches = patchesOf(cells);
  const filled = new Set([...cells, ...patches.flatMap(convexHull)]);
  // A patch that grew may now touch another.
  return patches.length > 1 && filled.size > cells.size ? withBendsFilled(filled) : filled;
}
