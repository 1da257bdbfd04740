import {
  decodePolyline,
  kmBetween,
  measureLine,
  positionAt,
  toLonLat,
  type MeasuredLine,
} from '@sulear/core/geo';
import { countryAt } from '../../countries/index.ts';
import { routeQuery, type LegQuestion } from '../engine/route-query.ts';
import type { RoutingEngine, ValhallaLeg } from '../engine/routing-engine.ts';

/** A piece of road between two turns, or one ferry, with the engine's time for it. */
export interface Section {
  fromKm: number;
  toKm: number;
  minutes: number;
  ferry: boolean;
}

export interface Road extends MeasuredLine {
  sections: Section[];
  offRoadKm: { from: number; to: number };
}

/** A pin this near to the road counts as on it. */
const ON_ROAD_KM = 1;

/** The road between two pins, or null when there is none that is worth calling so. */
export async function findRoad(engine: RoutingEngine, question: LegQuestion): Promise<Road | null> {
  const answer = await engine.route(routeQuery(question));
  if (!answer) {
    // Valhalla only weighs the other things to avoid, but it forbids unpaved roads.
    const avoid = question.avoid.filter(thing => thing !== 'unpaved');
    return avoid.length < question.avoid.length ? findRoad(engine, { ...question, avoid }) : null;
  }
  const road = toRoad(answer, question);
  for (const end of ['from', 'to'] as const) {
    if (!question[end].onLand && endsAtSea(road, end)) {
      return findRoad(engine, { ...question, [end]: { ...question[end], onLand: true } });
    }
  }
  if (!question.borderFerry && sailsAbroad(road)) {
    return findRoad(engine, { ...question, borderFerry: true });
  }
  const gapsKm = Object.values(road.offRoadKm)
    .filter(km => km > ON_ROAD_KM)
    .reduce((sum, km) => sum + km, 0);
  return gapsKm > road.lengthKm ? null : road;
}

/** A pin on a ferry's line asks for that ferry. Any other cannot be reached from its deck. */
function endsAtSea({ sections, offRoadKm }: Road, end: 'from' | 'to'): boolean {
  return offRoadKm[end] > ON_ROAD_KM && sections.at(end === 'from' ? 0 : -1)?.ferry === true;
}

/** The engine weighs a border only at its post, and there is none on the water. */
function sailsAbroad(road: Road): boolean {
  const countryAtKm = (km: number): string | null => countryAt(...positionAt(road, km));
  return road.sections.some(
    ({ ferry, fromKm, toKm }) => ferry && countryAtKm(fromKm) !== countryAtKm(toKm),
  );
}

function toRoad({ shape, maneuvers }: ValhallaLeg, { from, to }: LegQuestion): Road {
  const measured = measureLine(decodePolyline(shape, 6));
  return {
    ...measured,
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
