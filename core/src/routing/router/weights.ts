// Weighs roads as Valhalla does for the same options, so that the phone chooses as the server
// would. A weight is in seconds.
import { ACCESS, FLAG, STEP, type RoadKind } from '../cells/contents.ts';
import type { Graph } from '../cells/read-roads.ts';
import { costOptions } from '../costs.ts';
import type { LegQuestion } from '../road.ts';

export const BOARDING_SECONDS = 300;
const BOOTH_SECONDS = 15;
const MOST_FERRY_PENALTY = 6 * 3600;
/** The speed at which length is turned into weight. */
const METRES_PER_SECOND = 16;
/** The weight of a km of open road at 135 km/h. No road may weigh less, or a search could miss it. */
export const LEAST_WEIGHT_PER_KM = 25.7;

type WeighedRoad = Pick<RoadKind, 'surface' | 'kmPerHour' | 'roughness' | 'toll' | 'track'>;

export class Weights {
  /** The vehicle's bit of a road's `access`. */
  readonly access: number;
  /** Gravel may lead from a pin to the asphalt, and is barred from there on. */
  readonly keepsToAsphalt: boolean;
  private readonly perSecond: number;
  private readonly perMetre: number;
  private readonly rough: number;
  private readonly track: number;
  private readonly toll: number;
  private readonly ferry: number;
  private readonly boarding: number;
  private readonly booth: number;
  private readonly borderPost: number;

  constructor(question: Pick<LegQuestion, 'vehicle' | 'avoid' | 'borderFerry'>) {
    const options = costOptions(question);
    const rides = question.vehicle === 'motorcycle';
    const dislike = (use: number): number => Math.max(0, 1 - 2 * use);
    this.access = rides ? ACCESS.motorcycle : ACCESS.car;
    this.keepsToAsphalt = options.exclude_unpaved && !rides;
    this.perSecond = 1 - options.use_distance;
    this.perMetre = options.use_distance / METRES_PER_SECOND;
    this.rough = rides ? Math.floor(8 * dislike(options.use_trails) ** 2) : 0.5;
    this.track = rides ? 1 : 4;
    this.toll = (rides ? 2 : 4) * dislike(options.use_tolls);
    this.ferry = 1 + 9 * dislike(options.use_ferry);
    this.boarding = BOARDING_SECONDS + MOST_FERRY_PENALTY * dislike(options.use_ferry);
    this.booth = BOOTH_SECONDS + options.toll_booth_penalty;
    this.borderPost = options.country_crossing_penalty;
  }

  allows(road: RoadKind, arc: number): boolean {
    return (road.access & (this.access << (arc & 1))) !== 0;
  }

  ofRoad(road: WeighedRoad, metres: number, density: number): number {
    const factor =
      (road.surface === 'ferry' ? this.ferry : 0.85 + 0.025 * density) +
      this.rough * road.roughness +
      (road.toll ? this.toll : 0);
    const plain = metres * ((this.perSecond * 3.6) / road.kmPerHour + this.perMetre);
    return plain * factor * (road.track ? this.track : 1);
  }

  /** The same in both directions: getting on a ferry or a toll road counts half at each end. */
  ofEdge(graph: Graph, edge: number): number {
    const road = graph.roads[graph.kinds[edge]!]!;
    let penalty = graph.penalties[edge]! * STEP.penaltySeconds;
    if (road.surface === 'ferry') {
      penalty += this.boarding * shareOfEnds(graph, edge, FLAG.quay);
    }
    if (road.toll) {
      penalty += this.booth * shareOfEnds(graph, edge, FLAG.tollEnd);
    }
    return (
      this.ofRoad(road, graph.metres[edge]!, graph.densities[edge]!) + penalty * this.perSecond
    );
  }

  /** Of driving through a junction with these flags. */
  ofJunction(flags: number): number {
    const penalty =
      (flags & FLAG.borderPost ? this.borderPost : 0) + (flags & FLAG.booth ? this.booth : 0);
    return penalty * this.perSecond;
  }
}

/** A half for each end of an edge that has the flag. */
export function shareOfEnds({ flags, heads }: Graph, edge: number, flag: number): number {
  return (
    (flags[heads[2 * edge]!]! & flag ? 0.5 : 0) + (flags[heads[2 * edge + 1]!]! & flag ? 0.5 : 0)
  );
}
