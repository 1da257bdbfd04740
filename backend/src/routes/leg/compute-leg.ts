import type { Height, LegAnswer } from '@sulear/core/contract';
import { measureLine, positionAt, straightLineKm, toLonLat } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import { describePath, roundKm, type KmRange } from '@sulear/core/routing';
import { countryAt, countryRuns } from '../../countries/index.ts';
import type { Terrain } from '../../map/terrain.ts';
import type { LegQuestion } from '../engine/route-query.ts';
import { withLeastGravel } from './least-gravel.ts';
import { findOpenRoad } from './open-road.ts';
import type { LegSources } from './leg-sources.ts';
import type { Road } from './road.ts';
import { traceRoad, type TracedEdge } from './trace-road.ts';

const KM_BETWEEN_HEIGHTS = 0.5;

/** Everything about one leg. */
export function computeLeg(question: LegQuestion, sources: LegSources): Promise<LegAnswer> {
  return withLeastGravel(
    question,
    asked => legAsAsked(asked, sources),
    leg => leg,
  );
}

async function legAsAsked(question: LegQuestion, sources: LegSources): Promise<LegAnswer> {
  const { from, to, via } = question;
  const road =
    straightLineKm(from, to) === 0 && !via?.length
      ? standingStill(from)
      : await findOpenRoad(sources.engine, question);
  return road ? describeRoad(road, question, sources) : { state: 'noRoad', build: sources.build };
}

/** The leg that a found road makes. */
export async function describeRoad(
  road: Road,
  question: LegQuestion,
  { engine, places, facts, terrain, build }: LegSources,
): Promise<LegAnswer> {
  const { from, to, vehicle } = question;
  const edges = await traceRoad(road, question, engine, facts);
  const countries = countryRuns(road);
  if (countries.length === 0) {
    return { state: 'noRoad', build };
  }
  const turnsAtKm = road.sections.map(section => section.fromKm);
  const heights = terrain.isBlank ? null : heightsAlong(road, edges, terrain);
  return {
    ...describePath(
      { ...road, edges, turnsAtKm, countries, heights, booths: facts.boothsOn(road) },
      places,
      {
        vehicle,
        fromCountry: countryAt(from.lon, from.lat),
        toCountry: countryAt(to.lon, to.lat),
      },
    ),
    offRoadKm: { from: roundKm(road.offRoadKm.from), to: roundKm(road.offRoadKm.to) },
    build,
  };
}

/** The ground is read only where the road is on it, so tunnels and bridges are straight lines. */
function heightsAlong(road: Road, edges: TracedEdge[], terrain: Terrain): Height[] {
  const grounded: KmRange[] = [{ fromKm: 0, toKm: road.lengthKm }];
  for (const { fromKm, toKm } of edges.filter(edge => edge.offGround)) {
    grounded.at(-1)!.toKm = fromKm;
    grounded.push({ fromKm: toKm, toKm: road.lengthKm });
  }
  const groundAt = (km: number): number => terrain.heightAt(positionAt(road, km));
  const heights: Height[] = [];
  for (const { fromKm, toKm } of grounded.filter(range => range.toKm > range.fromKm)) {
    for (let km = fromKm; km < toKm; km += KM_BETWEEN_HEIGHTS) {
      heights.push([km, groundAt(km)]);
    }
    heights.push([toKm, groundAt(toKm)]);
  }
  return [
    [0, heights[0]?.[1] ?? groundAt(0)],
    ...heights.filter(([km]) => km > 0 && km < road.lengthKm),
    [road.lengthKm, heights.at(-1)?.[1] ?? groundAt(road.lengthKm)],
  ];
}

function standingStill(point: Point): Road {
  const line = [toLonLat(point), toLonLat(point)];
  return { ...measureLine(line), shape: '', sections: [], offRoadKm: { from: 0, to: 0 } };
}
