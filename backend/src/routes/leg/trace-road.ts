import type { Surface } from '@sulear/core/contract';
import { encodePolyline, placesInOrder, toLonLat } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Edge, LegQuestion } from '@sulear/core/routing';
import type { Query } from '@valhallajs/valhallajs';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { RoadFacts } from '../../map-data/road-facts.ts';
import { routeQuery } from '../engine/route-query.ts';
import type { RoutingEngine, ValhallaEdge } from '../engine/routing-engine.ts';
import type { Road } from './road.ts';

export interface TracedEdge extends Edge {
  /** In a tunnel, on a bridge or aboard a ferry. */
  offGround: boolean;
}

type Nature = Pick<TracedEdge, 'ref' | 'surface' | 'offGround'>;
type EdgeTags = Omit<ValhallaEdge, 'length' | 'end_node'>;

const ATTRIBUTES = [
  'edge.way_id',
  'edge.length',
  'edge.road_class',
  'edge.use',
  'edge.unpaved',
  'edge.speed_limit',
  'edge.tunnel',
  'edge.bridge',
  'node.elapsed_time',
];
const AT_VIA_KM = 0.003;
/** A line that the engine cannot follow is tried in halves, so that little of it stays unknown. */
const MOST_HALVINGS = 7;
const PAVED_UNLESS_MAPPED = ['motorway', 'trunk', 'primary'];

/** Asks the engine which edges of its graph make up a road that it found. */
export async function traceRoad(
  road: Road,
  question: LegQuestion,
  engine: RoutingEngine,
  facts: RoadFacts,
): Promise<TracedEdge[]> {
  const { line, kmAt } = road;
  async function trace(first: number, last: number, halvings: number): Promise<TracedEdge[]> {
    while (first < last && kmAt[first + 1] === kmAt[first]) {
      first++;
    }
    if (first === last) {
      return [];
    }
    const isWhole = last - first === line.length - 1;
    const shape = isWhole ? road.shape : encodePolyline(line.slice(first, last + 1), 6);
    const traced = await engine.trace(traceQuery(shape, question));
    if (traced.length > 0 || halvings === 0 || last - first === 1) {
      return placeEdges(road, kmAt[first]!, kmAt[last]!, traced, facts);
    }
    const middle = (first + last) >> 1;
    return (await trace(first, middle, halvings - 1)).concat(
      await trace(middle, last, halvings - 1),
    );
  }
  const pieces: TracedEdge[][] = [];
  for (const [first, last] of traceable(road, question.via ?? [], engine.traceLimits)) {
    pieces.push(await trace(first, last, MOST_HALVINGS));
  }
  return pieces.flat();
}

export function traceQuery(shape: string, question: LegQuestion): Query {
  const { costing, costing_options } = routeQuery({ ...question, avoid: [] });
  return {
    encoded_polyline: shape,
    shape_match: 'edge_walk',
    costing,
    costing_options,
    // By default Valhalla refuses points that are all 2 km apart, as they are on a straight road.
    trace_options: { breakage_distance: 1_000_000 },
    filters: { action: 'include', attributes: ATTRIBUTES },
  };
}

/** Cuts a line at the engine's limits, and at each via: Valhalla cannot follow it past a point that it added. */
function* traceable(
  road: Road,
  via: readonly Point[],
  limits: RoutingEngine['traceLimits'],
): Generator<[first: number, last: number]> {
  const { kmAt } = road;
  const viaKms = placesInOrder(road, via.map(toLonLat));
  let first = 0;
  for (let last = 1; last < kmAt.length; last++) {
    const isFull = kmAt[last + 1]! - kmAt[first]! > limits.km || last - first + 1 >= limits.points;
    const isVia = viaKms.some(km => Math.abs(km - kmAt[last]!) < AT_VIA_KM);
    if (isFull || isVia || last === kmAt.length - 1) {
      yield [first, last];
      first = last;
    }
  }
}

function placeEdges(
  road: Road,
  startKm: number,
  endKm: number,
  traced: ValhallaEdge[],
  facts: RoadFacts,
): TracedEdge[] {
  const tracedKm = sumBy(traced, edge => edge.length);
  // Valhalla gives no length or time for a road within one edge, and no edge if it loses the road.
  if (tracedKm === 0) {
    const hasLimit = traced.some(edge => 'speed_limit' in edge);
    return road.maneuvers
      .filter(({ fromKm, toKm }) => fromKm < endKm && toKm > startKm)
      .map(({ ferry, ...maneuver }) => {
        const fromKm = Math.max(startKm, maneuver.fromKm);
        const toKm = Math.min(endKm, maneuver.toKm);
        const minutes = (maneuver.minutes * (toKm - fromKm)) / (maneuver.toKm - maneuver.fromKm);
        const nature: Nature = traced[0]
          ? natureOf(traced[0], facts)
          : { ref: null, surface: ferry ? 'ferry' : 'unknown', offGround: ferry };
        return { fromKm, toKm, minutes, hasLimit, ...nature };
      });
  }
  let km = startKm;
  let seconds = 0;
  return traced.map((edge, index) => {
    const fromKm = km;
    const minutes = (edge.end_node.elapsed_time - seconds) / 60;
    const { ref, surface, offGround } = natureOf(edge, facts);
    km = index === traced.length - 1 ? endKm : km + (edge.length * (endKm - startKm)) / tracedKm;
    seconds = edge.end_node.elapsed_time;
    return { fromKm, toKm: km, minutes, ref, surface, offGround, hasLimit: 'speed_limit' in edge };
  });
}

export function natureOf(edge: EdgeTags, facts: RoadFacts): Nature {
  const { ref, surface } = facts.ofWay(edge.way_id);
  const isFerry = edge.use.endsWith('ferry');
  return {
    ref,
    surface: isFerry ? 'ferry' : (surface ?? unmappedSurface(edge)),
    offGround: isFerry || edge.tunnel || edge.bridge,
  };
}

/** Valhalla knows that a track is unpaved, but it calls any other road with no surface paved. */
function unmappedSurface({ unpaved, road_class }: EdgeTags): Surface {
  if (unpaved) {
    return 'unpaved';
  }
  return PAVED_UNLESS_MAPPED.includes(road_class) ? 'paved' : 'unknown';
}
