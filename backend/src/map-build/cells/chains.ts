import { ANY_ONWARD, type RoadKind } from '@sulear/core/routing';
import type { RoadFacts } from '../../map-data/road-facts.ts';
import { natureOf } from '../../routes/leg/trace-road.ts';
import { rideOf, turnPenalty } from './edge-weights.ts';
import { levelOf, NODE_TYPE, type GraphEdge } from './graph-tile.ts';
import { EdgeSet, isLesser, LESSER, type Crossroads, type RoadGraph } from './road-graph.ts';

type Kind = Omit<RoadKind, 'countryCode' | 'kmPerHour'>;

/** Edges of one kind that follow each other, with no saved road leaving between them. */
export interface Chain {
  from: Crossroads;
  to: Crossroads;
  kind: Kind;
  links: { edge: GraphEdge; offGround: boolean }[];
  /** In seconds, for getting on it and for the crossroads along it. */
  penalty: number;
}

const ROAD_CLASSES = ['motorway', 'trunk', 'primary'];

/** The through roads and the chosen lesser ones, each once. */
export function* chainsOf(
  graph: RoadGraph,
  lesser: EdgeSet,
  facts: RoadFacts,
  onShare: (share: number) => void,
): Generator<Chain> {
  const done = new EdgeSet();
  const savedAt = ({ node, edges }: Crossroads): GraphEdge[] =>
    edges.filter(edge => (!isLesser(edge) || lesser.has(edge)) && graph.accessOf(edge, node));

  function describe(edge: GraphEdge, access: number): { kind: Kind; offGround: boolean } {
    const { roughness, toll, track } = rideOf(edge);
    const tags = {
      way_id: edge.wayId,
      road_class: ROAD_CLASSES[edge.roadClass] ?? 'other',
      use: edge.isFerry ? 'ferry' : 'road',
      unpaved: roughness > 0,
      tunnel: edge.tunnel,
      bridge: edge.bridge,
    };
    const { ref, surface, offGround } = natureOf(tags, facts);
    const rank = levelOf(edge.tile.id);
    const hasLimit = surface === 'unpaved' && edge.hasLimit;
    return { kind: { ref, surface, rank, roughness, toll, track, hasLimit, access }, offGround };
  }

  function goesStraightOn({ node }: Crossroads, saved: GraphEdge[]): boolean {
    if (saved.length !== 2 || node.type === NODE_TYPE.borderControl) {
      return false;
    }
    const [back, onward] = saved as [GraphEdge, GraphEdge];
    const coming = graph.opposite(back);
    const before = describe(coming, graph.accessOf(coming, graph.node(back.end))).kind;
    const after = describe(onward, graph.accessOf(onward, node)).kind;
    const fields = Object.keys(before) as (keyof Kind)[];
    return fields.every(field => before[field] === after[field]) && !facts.boothAt(node.position);
  }

  /** The least of the ways in, since a search on the phone does not know which one it came by. */
  function entryPenalty({ node }: Crossroads, saved: GraphEdge[], edge: GraphEdge): number {
    const others = saved.filter(other => other.id !== edge.id);
    return others.length > 0 ? Math.min(...others.map(back => turnPenalty(node, back, edge))) : 0;
  }

  function follow(from: Crossroads, first: GraphEdge, entry: number): Chain {
    const { kind } = describe(first, graph.accessOf(first, from.node));
    const links: Chain['links'] = [];
    const penalties = { onward: entry, back: 0 };
    for (let edge = first; ;) {
      links.push({ edge, offGround: describe(edge, 0).offGround });
      const to = graph.crossroads(edge.end);
      const saved = savedAt(to);
      const back = graph.opposite(edge);
      if (to.id === from.id || !goesStraightOn(to, saved)) {
        done.add(back);
        penalties.back += entryPenalty(to, saved, back);
        const [goesOn, goesBack] = [
          kind.access & ANY_ONWARD ? 1 : 0,
          kind.access & ~ANY_ONWARD ? 1 : 0,
        ];
        const penalty =
          (goesOn * penalties.onward + goesBack * penalties.back) / (goesOn + goesBack);
        return { from, to, kind, links, penalty };
      }
      edge = saved.find(other => other.id !== back.id)!;
      penalties.onward += turnPenalty(to.node, back, edge);
      penalties.back += turnPenalty(to.node, edge, back);
    }
  }

  const isWanted = (tile: number): boolean => levelOf(tile) < LESSER || lesser.touches(tile);
  for (const from of graph.everyCrossroads(isWanted, onShare)) {
    const saved = savedAt(from);
    for (const edge of goesStraightOn(from, saved) ? [] : saved) {
      if (!done.has(edge)) {
        yield follow(from, edge, entryPenalty(from, saved, edge));
      }
    }
  }
}
