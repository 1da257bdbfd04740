import { decodePolyline, measureLine } from '@sulear/core/geo';
import { offRoadKmOf, type FoundRoad, type KmRange, type LegQuestion } from '@sulear/core/routing';
import type { ValhallaLeg } from '../engine/routing-engine.ts';

/** A piece of road between two turns, or one ferry, with the engine's time for it. */
interface Maneuver extends KmRange {
  minutes: number;
  ferry: boolean;
}

export interface Road extends FoundRoad {
  /** The line as the engine wrote it. */
  shape: string;
  maneuvers: Maneuver[];
}

export function toRoad(leg: ValhallaLeg, question: LegQuestion): Road {
  const measured = measureLine(decodePolyline(leg.shape, 6));
  return {
    ...measured,
    shape: leg.shape,
    maneuvers: leg.maneuvers
      .map(maneuver => ({
        fromKm: measured.kmAt[maneuver.begin_shape_index]!,
        toKm: measured.kmAt[maneuver.end_shape_index]!,
        minutes: maneuver.time / 60,
        ferry: maneuver.ferry === true,
      }))
      .filter(maneuver => maneuver.toKm > maneuver.fromKm),
    offRoadKm: offRoadKmOf(measured, question),
  };
}
