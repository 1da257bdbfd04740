import type { LonLat } from '@sulear/core/geo';
import { ACCESS, reversedAccess, Weights } from '@sulear/core/routing';
import FlatQueue from 'flatqueue';
import type { Report } from '../progress.ts';
import { rideOf, turnPenalty } from './edge-weights.ts';
import { levelOf, NODE_TYPE, type GraphEdge, type GraphId } from './graph-tile.ts';
import { EdgeSet, isLesser, LESSER, type RoadGraph } from './road-graph.ts';

/** How far a search goes: until it has met so many junctions of through roads, or so many in all. */
interface Reach {
  through: number;
  all: number;
}

const REACH = {
  place: { through: 100, all: 3000 },
  crossing: { through: 20, all: 2000 },
  deadEnd: { through: 20, all: 300 },
};
/** Roads that lead to fewer junctions than this are a scrap of the map, which Valhalla passes over. */
const LEAST_JUNCTIONS = 50;
const MOST_SCRAPS = 20;

const WEIGHTS = new Weights({ vehicle: 'car', avoid: [] });

/** A way out, which ends with `edge`. */
interface Trail {
  edge: GraphEdge;
  before: Trail | null;
  weight: number;
}

/**
 * The lesser roads worth saving: those that join the through roads to a place, a border or a ferry,
 * and those by which a through road goes on where the map ends it.
 */
export function chooseLesserRoads(graph: RoadGraph, places: LonLat[], report: Report): EdgeSet {
  const chosen = new EdgeSet();

  /** Tells whether the edges led anywhere. */
  function join(edges: GraphEdge[], reach: Reach): boolean {
    let isOneWay = false;
    for (const access of [ACCESS.car, reversedAccess(ACCESS.car)]) {
      const { trails, junctions } = spread(graph, edges, access, reach);
      for (const { edge } of trails) {
        if (isLesser(edge)) {
          isOneWay ||= edge.access !== reversedAccess(edge.access);
          chosen.add(edge);
          chosen.add(graph.opposite(edge));
        }
      }
      if (!isOneWay) {
        return trails.size > 0 || junctions >= LEAST_JUNCTIONS;
      }
    }
    return true;
  }

  places.forEach((position, index) => {
    graph
      .edgesNear(position)
      .take(MOST_SCRAPS)
      .some(edge => !isLesser(edge) || join([edge, graph.opposite(edge)], REACH.place));
    report('joining villages to the through roads', index / places.length);
  });

  const onShare = (share: number): void => report('joining borders and loose ends', share);
  for (const { node, edges } of graph.everyCrossroads(() => true, onShare)) {
    const lesser = edges.filter(isLesser);
    if (lesser.length > 0 && lesser.length === edges.length - 1) {
      join(edges, REACH.deadEnd);
    }
    for (const edge of lesser) {
      if (edge.crossesBorder || edge.isFerry || node.type === NODE_TYPE.borderControl) {
        join([edge], REACH.crossing);
      }
    }
  }
  return chosen;
}

/**
 * Drives out by some edges in every direction, and gives every step of the best ways to where the
 * through roads go on. So a back street that only leads to a road already reached is left out.
 */
function spread(
  graph: RoadGraph,
  first: GraphEdge[],
  access: number,
  reach: Reach,
): { trails: Set<Trail>; junctions: number } {
  const queue = new FlatQueue<Trail>();
  const settled = new Set<GraphId>();
  const onThroughRoads: Trail[] = [];
  function follow(edge: GraphEdge, before: Trail | null, weight: number): void {
    weight += WEIGHTS.ofRoad(rideOf(edge), edge.metres, edge.density);
    queue.push({ edge, before, weight }, weight);
  }

  first.filter(edge => edge.access & access).forEach(edge => follow(edge, null, 0));
  let last: Trail | undefined;
  while (queue.length > 0 && onThroughRoads.length < reach.through && settled.size < reach.all) {
    const trail = queue.pop()!;
    const { id, node, edges } = graph.crossroads(trail.edge.end);
    if (settled.has(id)) {
      continue;
    }
    settled.add(id);
    last = trail;
    if (levelOf(id) < LESSER) {
      onThroughRoads.push(trail);
    }
    const back = graph.opposite(trail.edge);
    for (const edge of edges) {
      if (edge.id !== back.id && !settled.has(edge.end) && graph.accessOf(edge, node) & access) {
        follow(edge, trail, trail.weight + turnPenalty(node, back, edge));
      }
    }
  }

  const goingOn = queue.ids.slice(0, queue.length).filter(({ edge }) => !isLesser(edge));
  // An island with no through road keeps its longest way, so that it is still there to drive on.
  const isIsland = queue.length === 0 && settled.size >= LEAST_JUNCTIONS;
  const ends = [goingOn, onThroughRoads, isIsland ? [last!] : []].find(list => list.length > 0);
  const trails = new Set(ends);
  // A Set also visits what is added to it meanwhile.
  trails.forEach(({ before }) => before && trails.add(before));
  return { trails, junctions: settled.size };
}
