import ClipperLib, { type Paths, type PolyFillType } from 'clipper-lib';
import { sumBy } from 'es-toolkit/math/sumBy';

const { Clipper, ClipperOffset, ClipType, EndType, JoinType, JS, PolyTree, PolyType } = ClipperLib;
const { pftEvenOdd, pftPositive } = ClipperLib.PolyFillType;

/** Clipper works in whole numbers, so degrees need a scale. */
export function toPaths(rings: number[][][], scale = 1): Paths {
  return rings.map(ring =>
    ring.map(([x, y]) => ({ X: Math.round(x! * scale), Y: Math.round(y! * scale) })),
  );
}

export function toRings(paths: Paths, scale = 1): [x: number, y: number][][] {
  return paths.map(path => [...path, path[0]!].map(({ X, Y }) => [X / scale, Y / scale]));
}

/** Holes wind the other way, so they count against it. */
export function areaOf(paths: Paths): number {
  return sumBy(paths, path => Clipper.Area(path));
}

export function inflate(paths: Paths, margin: number): Paths {
  const offset = new ClipperOffset();
  const inflated: Paths = [];
  offset.AddPaths(paths, JoinType.jtMiter, EndType.etClosedPolygon);
  offset.Execute(inflated, margin);
  return inflated;
}

/** What is left of `paths` without `cut`, as valid polygons: each an outline, then its holes. */
export function subtract(paths: Paths, cut: Paths, fill: PolyFillType = pftEvenOdd): Paths[] {
  const clipper = new Clipper();
  const tree = new PolyTree();
  clipper.AddPaths(paths, PolyType.ptSubject, true);
  clipper.AddPaths(cut, PolyType.ptClip, true);
  clipper.Execute(ClipType.ctDifference, tree, fill, fill);
  return JS.PolyTreeToExPolygons(tree).map(({ outer, holes }) => [outer, ...holes]);
}

/** Cut and simplified rings cross each other, and MapLibre would then flood whole continents. */
export function untangle(paths: Paths): Paths {
  return subtract(paths, [], pftPositive).flat();
}
