import type { Query } from '@valhallajs/valhallajs';

interface ValhallaManeuver {
  begin_shape_index: number;
  end_shape_index: number;
  /** Seconds. */
  time: number;
  ferry?: boolean;
}

export interface ValhallaLeg {
  /** A polyline of precision 6. */
  shape: string;
  maneuvers: ValhallaManeuver[];
  /** Other roads between the same ends, when the query asks for them. */
  alternates?: ValhallaLeg[];
}

export interface RouteAnswer {
  trip?: { legs: ValhallaLeg[] };
  alternates?: RouteAnswer[];
}

export function legOf({ trip, alternates = [] }: RouteAnswer): ValhallaLeg | undefined {
  const leg = trip?.legs[0];
  return leg && { ...leg, alternates: alternates.flatMap(other => legOf(other) ?? []) };
}

/** An edge of the graph, with the attributes that a trace asks for. */
export interface ValhallaEdge {
  way_id: number;
  /** Km. */
  length: number;
  road_class: string;
  use: string;
  unpaved: boolean;
  /** Only where one is mapped. */
  speed_limit?: number | 'unlimited';
  tunnel: boolean;
  bridge: boolean;
  /** Seconds from the start of the trace. */
  end_node: { elapsed_time: number };
}

/** Valhalla's codes for unconnected regions, no road near a pin or under a shunned line, and no path. */
export const NO_ROAD_CODES: readonly unknown[] = [170, 171, 233, 442];
/** Those, and its code for a line that it cannot follow. */
export const NO_TRACE_CODES: readonly unknown[] = [...NO_ROAD_CODES, 443];

export abstract class RoutingEngine {
  /** How many routes it should be asked for at once. */
  abstract readonly concurrency: number;
  /** The longest line that it traces at once. */
  abstract readonly traceLimits: { km: number; points: number };

  /** Null only when the engine is sure that there is no road. Any fault rejects. */
  abstract route(query: Query): Promise<ValhallaLeg | null>;

  /** The edges under a line. Empty when the engine cannot follow it. Any fault rejects. */
  abstract trace(query: Query): Promise<ValhallaEdge[]>;
}
