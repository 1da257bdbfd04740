import { positionAt, toLonLat, type LonLat } from '@sulear/core/geo';
import { countryAt } from '../../countries/index.ts';
import { routeQuery, type LegQuestion } from '../engine/route-query.ts';
import type { RoutingEngine } from '../engine/routing-engine.ts';
import { toRoad, type Road } from './road.ts';

const ENDS = ['from', 'to'] as const;
type End = (typeof ENDS)[number];

/** A road, and the question as it had to be put to get it. */
interface Found {
  road: Road;
  question: LegQuestion;
}

/** A pin this near to the road counts as on it. */
const ON_ROAD_KM = 1;
/** A foreign road this near to a pin is the other side of the street, not of a river. */
const ACROSS_THE_STREET_KM = 0.2;
const STEPS_INLAND_KM = [1, 2, 4, 8, 16];

/** The road between two pins, or null when there is none that is worth calling so. */
export async function findRoad(engine: RoutingEngine, question: LegQuestion): Promise<Road | null> {
  let found = await ask(engine, question);
  if (!found) {
    return null;
  }
  for (const end of ENDS) {
    found = await keepToOwnCountry(engine, found, end);
  }
  const gapsKm = Object.values(found.road.offRoadKm)
    .filter(km => km > ON_ROAD_KM)
    .reduce((sum, km) => sum + km, 0);
  return gapsKm > found.road.lengthKm ? null : found.road;
}

async function ask(engine: RoutingEngine, question: LegQuestion): Promise<Found | null> {
  const answer = await engine.route(routeQuery(question));
  if (!answer) {
    // Valhalla only weighs the other things to avoid, but it forbids unpaved roads.
    const avoid = question.avoid.filter(thing => thing !== 'unpaved');
    return avoid.length < question.avoid.length ? ask(engine, { ...question, avoid }) : null;
  }
  const road = toRoad(answer, question);
  const atSea = ENDS.find(end => !question[end].onLand && endsAtSea(road, end));
  if (atSea) {
    return ask(engine, { ...question, [atSea]: { ...question[atSea], onLand: true } });
  }
  if (!question.borderFerry && sailsAbroad(road)) {
    return ask(engine, { ...question, borderFerry: true });
  }
  return { road, question };
}

/** The nearest road can be across a border river. Backs away from it until one at home is nearer. */
async function keepToOwnCountry(engine: RoutingEngine, found: Found, end: End): Promise<Found> {
  const tipOf = ({ road }: Found): LonLat => road.line.at(end === 'from' ? 0 : -1)!;
  const pin = found.question[end];
  const gapKm = found.road.offRoadKm[end];
  const country = gapKm > ACROSS_THE_STREET_KM && countryAt(...toLonLat(pin));
  const [lon, lat] = tipOf(found);
  if (!country || country === countryAt(lon, lat)) {
    return found;
  }
  for (const km of STEPS_INLAND_KM) {
    const joinNear = {
      lat: pin.lat + ((pin.lat - lat) * km) / gapKm,
      lon: pin.lon + ((pin.lon - lon) * km) / gapKm,
    };
    const inland = await ask(engine, { ...found.question, [end]: { ...pin, joinNear } });
    if (inland && country === countryAt(...tipOf(inland))) {
      return inland;
    }
  }
  return found;
}

/** A pin on a ferry's line asks for that ferry. Any other cannot be reached from its deck. */
function endsAtSea({ sections, offRoadKm }: Road, end: End): boolean {
  return offRoadKm[end] > ON_ROAD_KM && sections.at(end === 'from' ? 0 : -1)?.ferry === true;
}

/** The engine weighs a border only at its post, and there is none on the water. */
function sailsAbroad(road: Road): boolean {
  const countryAtKm = (km: number): string | null => countryAt(...positionAt(road, km));
  return road.sections.some(
    ({ ferry, fromKm, toKm }) => ferry && countryAtKm(fromKm) !== countryAtKm(toKm),
  );
}
