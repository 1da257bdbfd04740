import { sum } from 'es-toolkit/math/sum';
import { positionAt, toLonLat, type LonLat } from '../geo/index.ts';
import { allowingGravel, type FoundRoad, type LegQuestion, type RoadSearch } from './road.ts';

const ENDS = ['from', 'to'] as const;
type End = (typeof ENDS)[number];

/** A road, and the question as it had to be put to get it. */
interface Found<Road> {
  road: Road;
  question: LegQuestion;
}

/** A pin this near to the road counts as on it. */
const ON_ROAD_KM = 1;
/** A foreign road this near to a pin is the other side of the street, not of a river. */
const ACROSS_THE_STREET_KM = 0.2;
const STEPS_INLAND_KM = [1, 2, 4, 8, 16];

/** The road between two pins, or null when there is none that is worth calling so. */
export async function findRoad<Road extends FoundRoad>(
  search: RoadSearch<Road>,
  question: LegQuestion,
): Promise<Road | null> {
  let found = await ask(search, question);
  if (!found) {
    return null;
  }
  for (const end of ENDS) {
    found = await keepToOwnCountry(search, found, end);
  }
  const gapsKm = sum(Object.values(found.road.offRoadKm).filter(km => km > ON_ROAD_KM));
  return gapsKm > found.road.lengthKm ? null : found.road;
}

async function ask<Road extends FoundRoad>(
  search: RoadSearch<Road>,
  question: LegQuestion,
): Promise<Found<Road> | null> {
  const road = await search.find(question);
  if (!road) {
    // The other things to avoid are only weighed, but unpaved roads are forbidden.
    const withGravel = allowingGravel(question);
    return withGravel && ask(search, withGravel);
  }
  const atSea = ENDS.find(end => !question[end].onLand && endsAtSea(road, end));
  if (atSea) {
    return ask(search, { ...question, [atSea]: { ...question[atSea], onLand: true } });
  }
  if (!question.borderFerry && (await sailsAbroad(search, road))) {
    return ask(search, { ...question, borderFerry: true });
  }
  return { road, question };
}

/** The nearest road can be across a border river. Backs away from it until one at home is nearer. */
async function keepToOwnCountry<Road extends FoundRoad>(
  search: RoadSearch<Road>,
  found: Found<Road>,
  end: End,
): Promise<Found<Road>> {
  const tipOf = ({ road }: Found<Road>): LonLat => road.line.at(end === 'from' ? 0 : -1)!;
  const pin = found.question[end];
  const gapKm = found.road.offRoadKm[end];
  const country = gapKm > ACROSS_THE_STREET_KM && (await search.countryAt(toLonLat(pin)));
  const [lon, lat] = tipOf(found);
  if (!country || country === (await search.countryAt([lon, lat]))) {
    return found;
  }
  for (const km of STEPS_INLAND_KM) {
    const joinNear = {
      lat: pin.lat + ((pin.lat - lat) * km) / gapKm,
      lon: pin.lon + ((pin.lon - lon) * km) / gapKm,
    };
    const inland = await ask(search, { ...found.question, [end]: { ...pin, joinNear } });
    if (inland && country === (await search.countryAt(tipOf(inland)))) {
      return inland;
    }
  }
  return found;
}

/** A pin on a ferry's line asks for that ferry. Any other cannot be reached from its deck. */
function endsAtSea({ maneuvers, offRoadKm }: FoundRoad, end: End): boolean {
  return offRoadKm[end] > ON_ROAD_KM && maneuvers.at(end === 'from' ? 0 : -1)?.ferry === true;
}

/** A border is weighed only at its post, and there is none on the water. */
async function sailsAbroad<Road extends FoundRoad>(
  search: RoadSearch<Road>,
  road: Road,
): Promise<boolean> {
  const countryAtKm = (km: number): Promise<string | null> =>
    search.countryAt(positionAt(road, km));
  for (const { ferry, fromKm, toKm } of road.maneuvers) {
    if (ferry && (await countryAtKm(fromKm)) !== (await countryAtKm(toKm))) {
      return true;
    }
  }
  return false;
}
