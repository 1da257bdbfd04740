import type { LegAnswer } from '@sulear/core/contract';
import {
  describePath,
  findOpenRoad,
  fromEndToEnd,
  roundKm,
  standingStill,
  staysPut,
  withLeastGravel,
  type LegQuestion,
} from '@sulear/core/routing';
import { atOnce } from '@sulear/core/steps';
import { countryAt, countryRuns } from '../../countries/index.ts';
import type { LegSources } from './leg-sources.ts';
import { searchOn } from './road-search.ts';
import type { Road } from './road.ts';
import { traceRoad } from './trace-road.ts';

/** Everything about one leg. */
export function computeLeg(question: LegQuestion, sources: LegSources): Promise<LegAnswer> {
  return withLeastGravel(
    question,
    asked => legAsAsked(asked, sources),
    leg => leg,
  );
}

async function legAsAsked(question: LegQuestion, sources: LegSources): Promise<LegAnswer> {
  const road = staysPut(question)
    ? { ...standingStill(question.from), shape: '' }
    : await findOpenRoad(searchOn(sources.engine), question);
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
  const offGround = edges.filter(edge => edge.offGround);
  const heights = terrain.isBlank
    ? null
    : fromEndToEnd(
        terrain.heightsAlong(road, offGround),
        road.lengthKm,
        terrain.heightAt(road.line[0]!),
      );
  const turnsAtKm = road.maneuvers.map(maneuver => maneuver.fromKm);
  const path = { ...road, edges, turnsAtKm, countries, heights, booths: facts.boothsOn(road) };
  const fromCountry = countryAt(from.lon, from.lat);
  const toCountry = countryAt(to.lon, to.lat);
  return {
    ...atOnce(describePath(path, places, { vehicle, fromCountry, toCountry })),
    offRoadKm: { from: roundKm(road.offRoadKm.from), to: roundKm(road.offRoadKm.to) },
    build,
  };
}
