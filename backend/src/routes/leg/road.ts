import {
  decodePolyline,
  kmBetween,
  measureLine,
  placesInOrder,
  positionAt,
  projectOnLine,
  sliceLine,
  toLonLat,
  type MeasuredLine,
} from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { LegQuestion } from '../engine/route-query.ts';
import type { ValhallaLeg } from '../engine/routing-engine.ts';

/** A piece of road between two turns, or one ferry, with the engine's time for it. */
export interface Section {
  fromKm: number;
  toKm: number;
  minutes: number;
  ferry: boolean;
}

export interface Road extends MeasuredLine {
  /** The line as the engine wrote it. */
  shape: string;
  sections: Section[];
  offRoadKm: { from: number; to: number };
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

const TURN = { probeKm: 0.5, withinKm: 20, asideKm: 0.04 };

/** The points that a road reaches only to turn back, on the spot or by the other carriageway. */
export function turningPoints(road: Road, via: readonly Point[]): Point[] {
  const viaAtKm = placesInOrder(road, via.map(toLonLat));
  return via.filter((_, index) => {
    const km = viaAtKm[index]!;
    const onward = measureLine(sliceLine(road, km, km + TURN.withinKm));
    return projectOnLine(onward, positionAt(road, km - TURN.probeKm)).offKm < TURN.asideKm;
  });
}
