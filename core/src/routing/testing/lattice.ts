import { kmBetween, toPoint } from '../../geo/index.ts';
import { cellAt, cellsIn, SIDE_STEPS } from '../cells/grid.ts';
import { sealCell } from '../cells/sections.ts';
import { writeCell } from '../cells/write-cell.ts';
import { SavedRoads } from '../router/saved-roads.ts';

/** Junctions half a degree apart over nine cells, numbered eastwards from the south-west. */
export const SIDE = 6;
export const positionOf = at => [-65.75 + (at % SIDE) / 2, -33.75 + Math.floor(at / SIDE) / 2];
export const pinAt = at => toPoint(positionOf(at));
export const NEIGHBOURS = Array.from({ length: SIDE * SIDE }, (_, at) => at).flatMap(at => [
  ...(at % SIDE < SIDE - 1 ? [[at, at + 1]] : []),
  ...(at + SIDE < SIDE * SIDE ? [[at, at + SIDE]] : []),
]);

/** A road east or north to the next junction. `winding` is its length over the straight line's. */
export function road(from, to, { winding = 1.1, ...kind } = {}) {
  return {
    from,
    to,
    metres: kmBetween(positionOf(from), positionOf(to)) * winding * 1000,
    kind: {
      ...{ countryCode: 'AR', ref: null, surface: 'paved', rank: 0, kmPerHour: 80 },
      ...{ roughness: 0, toll: false, track: false, hasLimit: false, access: 15, ...kind },
    },
  };
}

/** With a ring of empty cells round them. */
export function cellsOf(roads, build = 'one') {
  const edges = new Map(cellsIn([-67, -35, -62.5, -30.5]).map(cell => [cell, []]));
  const junction = at => ({ key: at, position: positionOf(at), height: 100 * at });
  roads.forEach(({ from, to, metres, kind }, index) => {
    const [start, end] = [junction(from), junction(to)];
    const [here, there] = [cellAt(start.position), cellAt(end.position)];
    const edge = { road: kind, metres: metres / 2, density: 0, penalty: 0, bends: [], heights: [] };
    const side = SIDE_STEPS.indexOf(there - here);
    const number = edges.get(here).filter(other => other.to.gate?.side === side).length;
    const middle = gateSide => ({
      key: -1 - index,
      position: start.position.map((degrees, axis) => (degrees + end.position[axis]) / 2),
      height: null,
      gate: here === there ? undefined : { side: gateSide, number },
    });
    edges.get(here).push({ ...edge, from: start, to: middle(side) });
    edges.get(there).push({ ...edge, from: middle(side ^ 1), to: end });
  });
  const countries = [{ countryCode: 'AR', holdsProbe: true, borders: [] }];
  return new Map(
    Array.from(edges, ([cell, own]) => [
      cell,
      sealCell(writeCell(cell, { edges: own, hasHeights: true, countries }), build, cell),
    ]),
  );
}

export function phoneWith(cells, cacheBytes?) {
  const log = { read: [], damaged: [] };
  const store = {
    build: 'one',
    read: async cell => (log.read.push(cell), cells.get(cell) ?? null),
    onDamaged: cell => log.damaged.push(cell),
  };
  const roads = new SavedRoads(store, cacheBytes);
  const route = (from, to, more = {}, signal?) =>
    roads.route({ from: pinAt(from), to: pinAt(to), vehicle: 'car', avoid: [], ...more }, signal);
  return { ...log, roads, route };
}
