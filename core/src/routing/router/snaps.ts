import { minBy } from 'es-toolkit/array/minBy';
import { measureLine, projectOnLine, widenBox, type LonLat } from '../../geo/index.ts';
import type { CellCache } from '../cells/cell-cache.ts';
import { METRES_PER_UNIT, shrinkOf, UNITS_PER_DEGREE, type RoadKind } from '../cells/contents.ts';
import { cellsIn, type CellId } from '../cells/grid.ts';
import { lineOf, type Graph, type Shapes } from '../cells/read-roads.ts';
import type { Steps } from '../../steps/index.ts';

/** What each part of one question's work is given. */
export interface Work {
  cells: CellCache;
  /** Takes turns with the screen, and throws once the question is cancelled. */
  run<Result>(steps: Steps<Result>): Promise<Result>;
}

/** Where an edge comes nearest to a position. */
export interface Snap {
  cell: CellId;
  edge: number;
  road: RoadKind;
  /** Of the edge's length, from its start. */
  share: number;
  offKm: number;
}

/** As far as the server looks for a road. */
const MOST_REACH_KM = 35;
const REACHES_KM = [0.3, 1.5, 5, 15, MOST_REACH_KM];
const EDGES_PER_STEP = 4096;
/** Room for rounded lengths, and for taking a cell as flat. */
const LEEWAY = { share: 1.03, metres: 50 };

export async function snapsWithin(work: Work, position: LonLat, km: number): Promise<Snap[]> {
  const found: Snap[][] = [];
  for (const cell of cellsIn(widenBox([...position, ...position], km))) {
    const roads = await work.cells.roads(cell);
    found.push(roads ? await work.run(snapsIn(cell, roads.graph, roads.shapes, position, km)) : []);
  }
  return found.flat();
}

/** The nearest snap that `suits`, and those that are up to `slackKm` farther. */
export async function nearestSnaps(
  work: Work,
  position: LonLat,
  slackKm: number,
  suits: (snap: Snap) => boolean,
): Promise<Snap[]> {
  for (const km of REACHES_KM) {
    const snaps = (await snapsWithin(work, position, km + slackKm)).filter(suits);
    const nearest = minBy(snaps, snap => snap.offKm);
    if (nearest && nearest.offKm <= km) {
      return snaps.filter(snap => snap.offKm <= nearest.offKm + slackKm);
    }
  }
  return [];
}

export async function isAllInReachSaved(work: Work, position: LonLat): Promise<boolean> {
  const cells = cellsIn(widenBox([...position, ...position], MOST_REACH_KM));
  return (await Promise.all(cells.map(cell => work.cells.graph(cell)))).every(Boolean);
}

function* snapsIn(
  cell: CellId,
  graph: Graph,
  shapes: Shapes,
  position: LonLat,
  km: number,
): Steps<Snap[]> {
  const { positions, heads, metres } = graph;
  const x = (position[0] - graph.west) * UNITS_PER_DEGREE;
  const y = (position[1] - graph.south) * UNITS_PER_DEGREE;
  const shrink = shrinkOf(cell);
  const metresTo = (junction: number): number =>
    Math.hypot((positions[2 * junction]! - x) * shrink, positions[2 * junction + 1]! - y) *
    METRES_PER_UNIT;
  const snaps: Snap[] = [];
  for (let edge = 0, edges = metres.length; edge < edges; edge++) {
    // An edge that comes near is at least as long as the way between its ends by the position.
    const most = (metres[edge]! + 2000 * km) * LEEWAY.share + LEEWAY.metres;
    const to = heads[2 * edge]!;
    const north = (positions[2 * to + 1]! - y) * METRES_PER_UNIT;
    if (north < most && -north < most && metresTo(to) + metresTo(heads[2 * edge + 1]!) < most) {
      const line = measureLine(lineOf(graph, shapes, edge));
      const { atKm, offKm } = projectOnLine(line, position);
      if (offKm <= km) {
        const road = graph.roads[graph.kinds[edge]!]!;
        snaps.push({ cell, edge, road, share: atKm / (line.lengthKm || 1), offKm });
      }
      yield;
    } else if (edge % EDGES_PER_STEP === 0) {
      yield;
    }
  }
  return snaps;
}
