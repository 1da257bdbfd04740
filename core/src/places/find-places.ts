import type { FoundPlace, Place, PlaceKind } from '../contract/index.ts';
import { toLonLat } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { nearestTown, type PlacesAround } from './nearest-town.ts';
import { SERVICE_KINDS, SETTLEMENT_KINDS } from './prominence.ts';
import { searchPlaces, withNewPlaces, type Gazetteer } from './search.ts';
import { foldName, foldWords } from './spelling.ts';
import { FILLERS, kindsMeantBy } from './vocabulary.ts';

/** Places that can be found by name and by position: the server's, or those saved on a phone. */
export interface PlaceSource {
  gazetteers: readonly Gazetteer[];
  index: PlacesAround;
}

interface Wanted {
  near: Point | null;
  kinds: readonly PlaceKind[];
}

const MAX_RESULTS = 10;
const NEAR = new Set([...FILLERS, ...'em no na en in near perto cerca'.split(' ')]);
/** Each reach is tried in turn, so that a city's thousands are never listed to find ten. */
const WITHIN_KM = { ofTown: [3, 20], ofPoint: [3, 20, 75, 250] };

/** Reads "camping em Ushuaia" as kinds of service and where they are wanted, which may be unsaid. */
function readServiceQuery(query: string, wanted: Wanted): { kinds: PlaceKind[]; where: string } {
  const [first = '', ...rest] = foldWords(query);
  const start = rest.findIndex(word => !NEAR.has(word));
  return {
    kinds: kindsMeantBy(first).filter(
      kind => SERVICE_KINDS.includes(kind) && wanted.kinds.includes(kind),
    ),
    where: start < 0 ? '' : rest.slice(start).join(' '),
  };
}

function withTown(index: PlacesAround, place: Place): FoundPlace {
  const { name, lat, lon, countryCode, kind, region } = place;
  const found = { name, lat, lon, countryCode, kind, region };
  const town =
    countryCode &&
    !SETTLEMENT_KINDS.includes(kind) &&
    nearestTown(index, [lon, lat], countryCode)?.name;
  return town ? { ...found, name: name || town, town } : found;
}

function nearest(
  index: PlacesAround,
  centre: Point,
  reaches: number[],
  kinds: PlaceKind[],
): Place[] {
  let found: Place[] = [];
  for (const km of reaches) {
    found = found.length < MAX_RESULTS ? index.around(toLonLat(centre), km, kinds) : found;
  }
  return found.slice(0, MAX_RESULTS);
}

/** The services round a place, nearest first, unless the query names one. */
function servicesFor(
  { gazetteers, index }: PlaceSource,
  query: string,
  wanted: Wanted,
  best: Place | undefined,
): Place[] {
  const { kinds, where } = readServiceQuery(query, wanted);
  if (kinds.length === 0) {
    return [];
  }
  const landmarks = wanted.kinds.filter(kind => !SERVICE_KINDS.includes(kind));
  const [town] = where
    ? searchPlaces(gazetteers, where, { ...wanted, kinds: landmarks, limit: 1 })
    : [];
  const centre = where ? town?.place : wanted.near;
  const around = centre
    ? nearest(index, centre, where ? WITHIN_KM.ofTown : WITHIN_KM.ofPoint, kinds)
    : [];
  const isNamed = where && best && kinds.includes(best.kind) && foldName(best.name).includes(where);
  if (!isNamed) {
    return around;
  }
  // Most towns have a hotel of their own name, and whoever types it may mean any of the others.
  const isThere = around.some(({ lat, lon }) => lat === best.lat && lon === best.lon);
  return isThere || town?.place.kind === 'city' ? withNewPlaces([best], around) : [];
}

/**
 * What a traveller's search gives: places by name, or the services that it asks for. Each that is
 * no settlement comes with its town, whose name it goes by when it has none.
 */
export function findPlaces(source: PlaceSource, query: string, wanted: Wanted): FoundPlace[] {
  const matches = searchPlaces(source.gazetteers, query, { ...wanted, limit: MAX_RESULTS });
  const named: Place[] = matches.map(({ place }) => place);
  // `posadas` is a city before it is a word for inns.
  const towns = named.filter(
    ({ kind, name }) =>
      (kind === 'city' || kind === 'town') && foldName(name).startsWith(foldName(query)),
  );
  const services = servicesFor(source, query, wanted, named[0]);
  return withNewPlaces(services.length > 0 ? [...towns, ...services] : [], named)
    .slice(0, MAX_RESULTS)
    .map(place => withTown(source.index, place))
    .filter(place => place.name);
}
