import type { Height } from '../../contract/index.ts';
import type { Line } from '../../geo/index.ts';
import type { Booth } from '../path.ts';
import type { Steps } from '../../steps/index.ts';
import {
  FLAG,
  METRES_PER_UNIT,
  shrinkOf,
  STEP,
  UNITS_PER_DEGREE,
  type RoadKind,
  type RoadRow,
} from './contents.ts';
import { cellBox, type CellId } from './grid.ts';
import type { Section } from './sections.ts';

/** A cell's roads, to search. An arc is one direction of an edge: `2 × edge`, and one more for back. */
export interface Graph {
  west: number;
  south: number;
  roads: RoadKind[];
  booths: Map<number, Booth>;
  /** For each side, the junction of each of its gates. */
  gates: Int32Array[];

  // For each junction:
  /** Two numbers, in units. */
  positions: Int32Array;
  flags: Int32Array;
  /** 0, or one more than `4 × gate + side`. */
  gateOf: Int32Array;
  /** How many roads of rank 0 meet there, and of rank 1. */
  roadCounts: [Uint8Array, Uint8Array];
  /** An arc that leaves it. */
  firstArc: Int32Array;

  // For each edge:
  /** A position in `roads`. */
  kinds: Int32Array;
  metres: Float32Array;
  densities: Int32Array;
  penalties: Int32Array;

  // For each arc:
  /** The junction that it leads to. */
  heads: Int32Array;
  /** Another that leaves the same junction, or -1. */
  nextArc: Int32Array;
}

/** What is needed only of the edges that are driven or drawn. */
export interface Shapes {
  hasHeights: boolean;
  /** For each edge, where its pairs of numbers end in `bends`, and in `heights`. */
  bendEnds: Int32Array;
  bends: Int32Array;
  heightEnds: Int32Array;
  heights: Int32Array;
  /** For each junction, its height in steps. */
  levels: Int32Array;
}

export interface RoadLine extends Pick<RoadKind, 'rank' | 'surface' | 'ref'> {
  line: Line;
}

type Column = Int32Array;
type Columns = [Column, Column, Column, Column, Column, Column, Column, Column, ...Column[]];

const EDGES_PER_STEP = 1024;

function roadOf(row: RoadRow): RoadKind {
  const [countryCode, ref, surface, rank, kmPerHour, roughness, toll, track, hasLimit, access] =
    row;
  return { countryCode, ref, surface, rank, kmPerHour, roughness, toll, track, hasLimit, access };
}

export function* readGraph({ text, columns }: Section<'graph'>, cell: CellId): Steps<Graph> {
  const [starts, ends, positions, flags, kinds, detours, densities, penalties, ...gates] =
    columns as Columns;
  const [west, south] = cellBox(cell);
  const shrink = shrinkOf(cell);
  const roads = text.roads.map(roadOf);
  const gateOf = new Int32Array(flags.length);
  const roadCounts: Graph['roadCounts'] = [
    new Uint8Array(flags.length),
    new Uint8Array(flags.length),
  ];
  const firstArc = new Int32Array(flags.length).fill(-1);
  const metres = new Float32Array(kinds.length);
  const heads = new Int32Array(2 * kinds.length);
  const nextArc = new Int32Array(2 * kinds.length);
  gates.forEach((junctions, side) =>
    junctions.forEach((junction, gate) => (gateOf[junction] = 4 * gate + side + 1)),
  );

  // Written out for both ends: with no JIT, a call for each would cost as much as the rest.
  let count = 0;
  let x = 0;
  let y = 0;
  let density = 0;
  for (let edge = 0, edges = kinds.length; edge < edges; edge++) {
    const from = count - starts[edge]!;
    if (from === count) {
      positions[2 * count]! += x;
      positions[2 * count++ + 1]! += y;
    }
    const fromX = positions[2 * from]!;
    const fromY = positions[2 * from + 1]!;
    const to = count - ends[edge]!;
    if (to === count) {
      positions[2 * count]! += fromX;
      positions[2 * count++ + 1]! += fromY;
    }
    x = positions[2 * to]!;
    y = positions[2 * to + 1]!;

    const east = (x - fromX) * shrink;
    const chord = Math.sqrt(east * east + (y - fromY) * (y - fromY)) * METRES_PER_UNIT;
    const length = chord + detours[edge]! * STEP.lengthMetres;
    metres[edge] = length > 1 ? length : 1;
    densities[edge] = density += densities[edge]!;
    const { rank } = roads[kinds[edge]!]!;
    if (rank < 2) {
      const counts = roadCounts[rank]!;
      counts[from]!++;
      counts[to]!++;
    }
    const arc = 2 * edge;
    heads[arc] = to;
    nextArc[arc] = firstArc[from]!;
    firstArc[from] = arc;
    heads[arc + 1] = from;
    nextArc[arc + 1] = firstArc[to]!;
    firstArc[to] = arc + 1;
    if (edge % EDGES_PER_STEP === 0) {
      yield;
    }
  }
  const booths = new Map(text.booths);
  return {
    west,
    south,
    roads,
    booths,
    gates,
    positions,
    flags,
    gateOf,
    roadCounts,
    firstArc,
    kinds,
    metres,
    densities,
    penalties,
    heads,
    nextArc,
  };
}

export function* readShapes({ text, columns }: Section<'shapes'>, { heads }: Graph): Steps<Shapes> {
  const [bendEnds, bends, levels, heightEnds, heights] = columns as Columns;
  let count = 0;
  let level = 0;
  let bendEnd = 0;
  let heightEnd = 0;
  for (let edge = 0, edges = bendEnds.length; edge < edges; edge++) {
    bendEnds[edge] = bendEnd += 2 * bendEnds[edge]!;
    heightEnds[edge] = heightEnd += 2 * heightEnds[edge]!;
    for (let arc = 2 * edge + 1; arc >= 2 * edge; arc--) {
      level = heads[arc] === count ? (levels[count++]! += level) : levels[heads[arc]!]!;
    }
    if (edge % EDGES_PER_STEP === 0) {
      yield;
    }
  }
  return { hasHeights: text.hasHeights, bendEnds, bends, heightEnds, heights, levels };
}

export function lineOf(graph: Graph, { bendEnds, bends }: Shapes, edge: number): Line {
  const { west, south, positions, heads } = graph;
  const from = 2 * heads[2 * edge + 1]!;
  const to = 2 * heads[2 * edge]!;
  let x = positions[from]!;
  let y = positions[from + 1]!;
  const line: Line = [[west + x / UNITS_PER_DEGREE, south + y / UNITS_PER_DEGREE]];
  for (let at = edge && bendEnds[edge - 1]!, end = bendEnds[edge]!; at <= end; at += 2) {
    x = at < end ? x + bends[at]! : positions[to]!;
    y = at < end ? y + bends[at + 1]! : positions[to + 1]!;
    line.push([west + x / UNITS_PER_DEGREE, south + y / UNITS_PER_DEGREE]);
  }
  return line;
}

/** By km from the edge's start. There are none where it is off the ground. */
export function heightsOf(graph: Graph, shapes: Shapes, edge: number): Height[] {
  const { heightEnds, heights, levels } = shapes;
  const from = graph.heads[2 * edge + 1]!;
  const to = graph.heads[2 * edge]!;
  const lengthKm = graph.metres[edge]! / 1000;
  const found: Height[] = [];
  let km = 0;
  let level = levels[from]!;
  if (!(graph.flags[from]! & FLAG.offGround)) {
    found.push([0, level * STEP.heightMetres]);
  }
  for (let at = edge && heightEnds[edge - 1]!; at < heightEnds[edge]!; at += 2) {
    km += heights[at]! * STEP.heightKm;
    level += heights[at + 1]!;
    found.push([Math.min(km, lengthKm), level * STEP.heightMetres]);
  }
  if (!(graph.flags[to]! & FLAG.offGround)) {
    found.push([lengthKm, levels[to]! * STEP.heightMetres]);
  }
  return found;
}

/** All of a cell's roads. Edges that follow each other and look the same are one line. */
export function* roadLines(graph: Graph, shapes: Shapes): Steps<RoadLine[]> {
  const { roads, kinds, heads } = graph;
  const lines: RoadLine[] = [];
  for (let edge = 0; edge < kinds.length; edge++) {
    const { rank, surface, ref } = roads[kinds[edge]!]!;
    const line = lineOf(graph, shapes, edge);
    const last = heads[2 * edge + 1] === heads[2 * edge - 2] ? lines.at(-1) : undefined;
    if (last?.rank === rank && last.surface === surface && last.ref === ref) {
      last.line.push(...line.slice(1));
    } else {
      lines.push({ line, rank, surface, ref });
      yield;
    }
  }
  return lines;
}
