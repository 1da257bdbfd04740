import FlatQueue from 'flatqueue';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type LonLat } from '../../geo/index.ts';
import { DamagedCell } from '../cells/cell-cache.ts';
import { UNITS_PER_DEGREE } from '../cells/contents.ts';
import { SIDE_STEPS, type CellId } from '../cells/grid.ts';
import type { Graph } from '../cells/read-roads.ts';
import type { Steps } from '../../steps/index.ts';
import type { Snap, Work } from './snaps.ts';
import { LEAST_WEIGHT_PER_KM, type Weights } from './weights.ts';

/** A drive along one edge, between two shares of its length. */
export interface Move {
  cell: CellId;
  edge: number;
  from: number;
  to: number;
}

export interface SearchEnd {
  position: LonLat;
  /** The road may begin or end at any of these. */
  snaps: Snap[];
  /** What a snap's distance from the position counts against it. */
  weightPerKmOff: number;
}

export interface SearchQuestion {
  ends: [from: SearchEnd, to: SearchEnd];
  weights: Weights;
  /** No road may pass these. */
  shut: Snap[];
  /** For each rank of road: this near to the far end it is never left out. */
  keptWithinKm: number[];
}

/**
 * For each rank: a front leaves such roads out once they have led it to greater ones this often.
 * Valhalla does so too, which keeps long legs on the highways, and their search short.
 */
const MOST_CLIMBS = [Infinity, 300, 10];
const ACROSS_A_CELL_KM = 160;
const JUNCTIONS_PER_STEP = 64;
/** A junction is queued as its number, plus this times the number of its cell's visit. */
const VISIT_STRIDE = 1 << 20;

/** How a junction was reached. From `arc` up it is an arc, and below zero the arc from a snap. */
const BY = { nothing: 0, gate: 1, arc: 2 };

/** What the search knows of a cell. A junction has two labels: `2 × junction + front`. */
interface Visit {
  cell: CellId;
  firstId: number;
  /** Null when it must be asked of the cache again. */
  graph: Graph | null;
  shutEdges: Set<number> | null;
  /** For each front, at least how far the cell is from the end that it makes for. */
  leastKmOn: number[];
  weights: Float32Array;
  reachedBy: Int32Array;
  isSettled: Uint8Array;
}

/** The half of a search that spreads from one end. */
class Front {
  readonly queue = new FlatQueue<number>();
  readonly climbs = [0, 0, 0];
  settled = 0;
  hasLeftRoadsOut = false;
  /** By a closure, or by gravel that it may not take. */
  wasBarred = false;
  /** The least that a road could measure which leaves the saved cells where this front did. */
  leastKmOutside = Infinity;
}

/** A* from both ends, which reads a cell only when it gets there. */
export class Search {
  readonly fronts = [new Front(), new Front()] as const;
  private readonly visits: Visit[] = [];
  /** Null for a cell that is not saved. */
  private readonly visitOf = new Map<CellId, Visit | null>();
  private readonly work: Work;
  private readonly question: SearchQuestion;
  private readonly anchors: { lon: number; lat: number; shrink: number }[];
  /** Junctions of the cell in hand that offer no choice, and so need no turn in a queue. */
  private readonly passed: number[] = [];
  private bestWeight = Infinity;
  private best: { visit: Visit; junction: number } | Move | null = null;

  constructor(work: Work, question: SearchQuestion) {
    this.work = work;
    this.question = question;
    this.anchors = question.ends.map(({ position: [lon, lat] }) => ({
      lon,
      lat,
      shrink: Math.cos(lat * RADIANS_PER_DEGREE),
    }));
  }

  /** The lightest road, or null. Then the front with an empty queue tells why there is none. */
  async find(): Promise<Move[] | null> {
    for (const [side, end] of this.question.ends.entries()) {
      for (const snap of end.snaps) {
        this.setOut(side, snap, await this.reopen(snap.cell));
      }
    }
    const { cells } = this.work;
    let { evictions } = cells;
    for (let needed; (needed = await this.work.run(this.spread()));) {
      if (evictions !== cells.evictions) {
        evictions = cells.evictions;
        this.visits.forEach(visit => (visit.graph = null));
      }
      await this.reopen(needed[0]);
      await this.open(needed[1]);
    }
    if (!this.best || 'edge' in this.best) {
      return this.best && [this.best];
    }
    const { visit, junction } = this.best;
    const toStart = await this.retrace(0, visit, junction);
    return toStart.reverse().concat(await this.retrace(1, visit, junction));
  }

  /** Tells whether a front got to both ends of the snap's edge. */
  hasCovered(side: number, { cell, edge }: Snap): boolean {
    const visit = this.visitOf.get(cell);
    const ends = visit?.graph?.heads.subarray(2 * edge, 2 * edge + 2);
    return ends?.every(junction => visit!.isSettled[2 * junction + side]) ?? false;
  }

  private async open(cell: CellId): Promise<Visit | null> {
    let visit = this.visitOf.get(cell) ?? null;
    const graph = visit?.graph ?? (await this.work.cells.graph(cell));
    if (graph && visit) {
      visit.graph = graph;
      return visit;
    }
    const shut = this.question.shut.filter(snap => snap.cell === cell);
    visit = graph && {
      cell,
      firstId: this.visits.length * VISIT_STRIDE,
      graph,
      shutEdges: shut.length > 0 ? new Set(shut.map(snap => snap.edge)) : null,
      leastKmOn: [1, 0].map(end => this.kmToEnd(end, graph, 0) - ACROSS_A_CELL_KM),
      weights: new Float32Array(2 * graph.flags.length),
      reachedBy: new Int32Array(2 * graph.flags.length),
      isSettled: new Uint8Array(2 * graph.flags.length),
    };
    this.visitOf.set(cell, visit);
    if (visit) {
      this.visits.push(visit);
    }
    return visit;
  }

  /** For a cell that was there a moment ago. */
  private async reopen(cell: CellId): Promise<Visit> {
    const visit = await this.open(cell);
    if (!visit) {
      throw new DamagedCell();
    }
    return visit;
  }

  private setOut(side: number, snap: Snap, visit: Visit): void {
    const { ends, weights, shut } = this.question;
    const { cell, edge, road, share } = snap;
    const graph = visit.graph!;
    const isOnEdge = (other: Snap): boolean => other.cell === cell && other.edge === edge;
    const weightTo = (end: number): number => {
      const isShut = shut.some(at => isOnEdge(at) && (at.share - share) * (at.share - end) <= 0);
      this.fronts[side]!.wasBarred ||= isShut;
      const driven = isShut ? Infinity : Math.abs(end - share) * weights.ofEdge(graph, edge);
      return driven + snap.offKm * ends[side]!.weightPerKmOff;
    };
    for (const end of [0, 1]) {
      const arc = 2 * edge + 1 - end;
      const weight = weights.allows(road, arc ^ side) || share === end ? weightTo(end) : Infinity;
      if (weight < Infinity) {
        this.reach(side, visit, graph.heads[arc]!, weight, -1 - arc);
      }
    }
    for (const goal of side === 0 ? ends[1].snaps.filter(isOnEdge) : []) {
      const weight = weightTo(goal.share) + goal.offKm * ends[1].weightPerKmOff;
      const isAllowed = goal.share === share || weights.allows(road, Number(goal.share < share));
      if (isAllowed && weight < this.bestWeight) {
        this.bestWeight = weight;
        this.best = { cell, edge, from: share, to: goal.share };
      }
    }
  }

  /** Goes on until the best road is certain, or until it needs cells: the one it is in, and the next. */
  private *spread(): Steps<[CellId, CellId] | null> {
    const [onward, back] = this.fronts;
    const leastOf = ({ queue }: Front): number => queue.peekValue() ?? Infinity;
    for (let count = 1; leastOf(onward) + leastOf(back) < this.bestWeight; count++) {
      const side = onward.settled <= back.settled ? 0 : 1;
      const needed = this.settleNext(side);
      if (needed) {
        return needed;
      }
      if (count % JUNCTIONS_PER_STEP === 0) {
        yield;
      }
    }
    return null;
  }

  private settleNext(side: 0 | 1): [CellId, CellId] | null {
    const front = this.fronts[side];
    const id = front.queue.peek()!;
    const junction = id % VISIT_STRIDE;
    const visit = this.visits[(id - junction) / VISIT_STRIDE]!;
    const { cell, graph } = visit;
    const label = 2 * junction + side;
    if (visit.isSettled[label]) {
      front.queue.pop();
      return null;
    }
    if (!graph) {
      return [cell, cell];
    }
    const gate = graph.gateOf[junction]! - 1;
    const nextCell = gate < 0 ? cell : cell + SIDE_STEPS[gate & 3]!;
    const beyond = gate < 0 ? null : this.visitOf.get(nextCell);
    if (beyond !== null && !beyond?.graph) {
      return [cell, nextCell];
    }

    front.queue.pop();
    front.settled++;
    visit.isSettled[label] = 1;
    if (beyond) {
      const twin = beyond.graph!.gates[(gate & 3) ^ 1]![gate >> 2]!;
      this.reach(side, beyond, twin, visit.weights[label]!, BY.gate);
    } else if (gate >= 0) {
      const km = this.kmToEnd(0, graph, junction) + this.kmToEnd(1, graph, junction);
      front.leastKmOutside = Math.min(front.leastKmOutside, km);
    }
    this.leave(side, visit, graph, junction);
    while (this.passed.length > 0) {
      this.leave(side, visit, graph, this.passed.pop()!);
    }
    return null;
  }

  private leave(side: 0 | 1, visit: Visit, graph: Graph, junction: number): void {
    const { weights, keptWithinKm } = this.question;
    const { roads, kinds, heads, nextArc, roadCounts } = graph;
    const front = this.fronts[side];
    const by = visit.reachedBy[2 * junction + side]!;
    const flags = graph.flags[junction]!;
    const weight = visit.weights[2 * junction + side]! + (flags && weights.ofJunction(flags));
    const cameBy = by < 0 ? -1 - by : by - BY.arc;
    const barsGravel =
      weights.keepsToAsphalt && by !== BY.gate && roads[kinds[cameBy >> 1]!]!.roughness === 0;
    const isOnHighways =
      front.climbs[1]! > MOST_CLIMBS[1]! && visit.leastKmOn[side]! > keptWithinKm[1]!;
    const lastRank = isOnHighways ? 0 : this.lastRankAt(side, graph, junction);
    for (let arc = graph.firstArc[junction]!; arc >= 0; arc = nextArc[arc]!) {
      const edge = arc >> 1;
      const road = arc === (cameBy ^ 1) ? null : roads[kinds[edge]!]!;
      if (road && road.rank > lastRank) {
        front.hasLeftRoadsOut = true;
      } else if (road && (visit.shutEdges?.has(edge) || (barsGravel && road.roughness > 0))) {
        front.wasBarred = true;
      } else if (road && weights.allows(road, arc ^ side)) {
        const head = heads[arc]!;
        const highways = roadCounts[0][head]!;
        if (road.rank > 0 && (highways || roadCounts[road.rank - 1]![head])) {
          front.climbs[road.rank]!++;
        }
        if (!visit.isSettled[2 * head + side]) {
          const passes = isOnHighways && highways === 2;
          this.reach(side, visit, head, weight + weights.ofEdge(graph, edge), BY.arc + arc, passes);
        }
      }
    }
  }

  /** That of the least roads which a front still takes from a junction. */
  private lastRankAt(side: 0 | 1, graph: Graph, junction: number): number {
    const { climbs } = this.fronts[side];
    for (let rank = 1; rank < climbs.length; rank++) {
      if (
        climbs[rank]! > MOST_CLIMBS[rank]! &&
        this.kmToEnd(1 - side, graph, junction) > this.question.keptWithinKm[rank]!
      ) {
        return rank - 1;
      }
    }
    return climbs.length - 1;
  }

  private reach(
    side: number,
    visit: Visit,
    junction: number,
    weight: number,
    by: number,
    passes = false,
  ): void {
    const { weights, reachedBy } = visit;
    const label = 2 * junction + side;
    if (visit.isSettled[label] || (reachedBy[label] !== BY.nothing && weights[label]! <= weight)) {
      return;
    }
    const graph = visit.graph!;
    weights[label] = weight;
    reachedBy[label] = by;
    if (reachedBy[label ^ 1] !== BY.nothing) {
      const whole =
        weight + this.question.weights.ofJunction(graph.flags[junction]!) + weights[label ^ 1]!;
      if (whole < this.bestWeight) {
        this.bestWeight = whole;
        this.best = { visit, junction };
      }
    }
    if (passes) {
      this.passed.push(junction);
      return;
    }
    // Half the way on, less half the way back: the fronts' guesses then cancel where they meet.
    const leadKm = this.kmToEnd(1 - side, graph, junction) - this.kmToEnd(side, graph, junction);
    const guess = weight + (leadKm * LEAST_WEIGHT_PER_KM) / 2;
    this.fronts[side]!.queue.push(visit.firstId + junction, guess);
  }

  /** On a flat map, which is near enough for a guess. */
  private kmToEnd(side: number, graph: Graph, junction: number): number {
    const end = this.anchors[side]!;
    const lat = graph.south + graph.positions[2 * junction + 1]! / UNITS_PER_DEGREE;
    const east = graph.west + graph.positions[2 * junction]! / UNITS_PER_DEGREE - end.lon;
    const north = lat - end.lat;
    const shrinks = end.shrink * Math.cos(lat * RADIANS_PER_DEGREE);
    return Math.sqrt(east * east * shrinks + north * north) * KM_PER_DEGREE;
  }

  /** The moves between a junction and one end, from the junction outwards, each as it is driven. */
  private async retrace(side: number, { cell }: Visit, junction: number): Promise<Move[]> {
    const moves: Move[] = [];
    for (let visit = await this.reopen(cell); ;) {
      const by = visit.reachedBy[2 * junction + side]!;
      if (by === BY.gate) {
        const gate = visit.graph!.gateOf[junction]! - 1;
        visit.graph = null;
        cell += SIDE_STEPS[gate & 3]!;
        visit = await this.reopen(cell);
        junction = visit.graph!.gates[(gate & 3) ^ 1]![gate >> 2]!;
        continue;
      }
      const arc = by < 0 ? -1 - by : by - BY.arc;
      const edge = arc >> 1;
      const inner = 1 - (arc & 1);
      const outer =
        by < 0
          ? this.question.ends[side]!.snaps.find(at => at.cell === cell && at.edge === edge)!.share
          : arc & 1;
      moves.push({ cell, edge, from: side ? inner : outer, to: side ? outer : inner });
      if (by < 0) {
        return moves;
      }
      junction = visit.graph!.heads[arc ^ 1]!;
    }
  }
}
