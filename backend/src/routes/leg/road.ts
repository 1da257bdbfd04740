import { decodePolyline, kmBetween, measureLine, toLonLat } from '@sulear/core/geo';
import type { FoundRoad, LegQuestion } from '@sulear/core/routing';
import type { ValhallaLeg } from '../engine/routing-engine.ts';

/** A piece of road between two turns, or one ferry, with the engine's time for it. */
export interface Section {
  fromKm: number;
  toKm: number;
  minutes: number;
  ferry: boolean;
}

export interface Road extends FoundRoad {
  /** The line as the engine wrote it. */
  shape: string;
  sections: Section[];
}

export function toRoad({ shape, maneuvers }: ValhallaLeg, { from, to }: LegQuestion): Road {
  const measured = measureLine(decodePolyline(shape, 6));
  return {
    ...measured,
    shape,
    sections: maneuvers
      .map(maneuver => ({
        fromKm: measured.kmAt[maneuver.begin_shape_index]!,
        toKm: measured.kmAt[maneuver.end_shape_index]!,
        minutes: maneuver.time / 60,
        ferry: maneuver.ferry === true,
      }))
      .filter(section => section.toKm > section.fromKm),
    offRoadKm: {
      from: kmBetween(toLonLat(from), measured.line[0]!),
      to: kmBetween(toLonLat(to), measured.line.at(-1)!),
    },
  };
}
