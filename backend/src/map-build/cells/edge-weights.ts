// What Valhalla counts against a car beyond a road's time and length, with its default options.
import type { RoadKind } from '@sulear/core/routing';
import { NODE_TYPE, USE, type GraphEdge, type GraphNode } from './graph-tile.ts';

const ROUGHNESS_OF_SURFACE = [0, 0, 0, 0.1, 0.2, 0.5, 1];

/** In seconds. */
const PENALTY = { gate: 330, privateGate: 480, destinationOnly: 600, newName: 5, crossing: 2 };
const PENALTY_OF_USE: Partial<Record<number, number>> = {
  [USE.track]: 300,
  [USE.alley]: 5,
  [USE.livingStreet]: 400,
  [USE.service]: 75,
};
/** Straight on, and then clockwise. */
const PENALTY_OF_TURN = [0.5, 0.75, 1, 1.5, 9.5, 3.5, 2.5, 0.75];
const TURN_FACTOR_OF_DENSITY = [
  1, 1, 1, 1, 1, 1.1, 1.2, 1.3, 1.4, 1.6, 1.9, 2.2, 2.5, 2.8, 3.1, 3.5,
];

export function rideOf(
  edge: GraphEdge,
): Pick<RoadKind, 'surface' | 'kmPerHour' | 'roughness' | 'toll' | 'track'> {
  return {
    surface: edge.isFerry ? 'ferry' : 'unknown',
    kmPerHour: edge.kmPerHour,
    roughness: ROUGHNESS_OF_SURFACE[edge.surface]!,
    toll: edge.toll,
    track: edge.use === USE.track,
  };
}

/** Of coming up `back` and leaving by `edge`. Both start at `node`. */
export function turnPenalty(node: GraphNode, back: GraphEdge, edge: GraphEdge): number {
  const { type, impact, crosses, keepsName } = edge.turnFrom(back);
  const isGate = node.type === NODE_TYPE.gate;
  const turn = crosses ? PENALTY.crossing : PENALTY_OF_TURN[type]!;
  return (
    turn * impact * TURN_FACTOR_OF_DENSITY[node.density]! +
    (keepsName || edge.isLink ? 0 : PENALTY.newName) +
    (isGate && !node.hasAccessTag ? PENALTY.gate : 0) +
    ((isGate || node.type === NODE_TYPE.bollard) && node.isPrivate ? PENALTY.privateGate : 0) +
    (edge.isDestinationOnly && !back.isDestinationOnly ? PENALTY.destinationOnly : 0) +
    (edge.use === back.use ? 0 : (PENALTY_OF_USE[edge.use] ?? 0))
  );
}
