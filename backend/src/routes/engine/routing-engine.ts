import type { Query } from '@valhallajs/valhallajs';

export interface Maneuver {
  begin_shape_index: number;
  end_shape_index: number;
  /** Seconds. */
  time: number;
  ferry?: boolean;
}

export interface ValhallaLeg {
  /** A polyline of precision 6. */
  shape: string;
  maneuvers: Maneuver[];
}

/** Valhalla's codes for unconnected regions, no road near a pin, and no path. */
export const NO_ROAD_CODES: readonly unknown[] = [170, 171, 442];

export abstract class RoutingEngine {
  /** How many routes it should be asked for at once. */
  abstract readonly concurrency: number;

  /** Null only when the engine is sure that there is no road. Any fault rejects. */
  abstract route(query: Query): Promise<ValhallaLeg | null>;
}
