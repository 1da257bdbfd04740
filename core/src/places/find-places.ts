import { TOWN_KINDS, type FoundPlace, type Place, type PlaceKind } from '../contract/index.ts';
import { toLonLat } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { atOnce, type Steps } from '../steps/index.ts';
import { isStreet, partsOf } from './address.ts';
import { withNewPlaces, type Gazetteer } from './gazetteer.ts';
import { SERVICE_KINDS, SETTLEMENT_KINDS } from './kinds.ts';
import type { Whereabouts } from './lean.ts';
import { DOUBTFUL_COST, type PlaceMatch } from './match-words.ts';
import { nearestTown, type PlaceAround, type PlacesAround } from './nearest-town.ts';
import { prominenceOf } from './prominence.ts';
import { searchInSteps } from './search.ts';
import { foldName, foldWords } from './spelling.ts';
import { FILLERS, kindsMeantBy } from './vocabulary.ts';

/** Places that can be found by name and by position: the server's, or those saved on a phone. */
export interface PlaceSource {
  gazetteers: readonly Gazetteer[];
  index: PlacesAround;
}

interface Wanted extends Whereabouts {
  kinds: readonly PlaceKind[];
}

const MAX_RESULTS = 10;
/** A point is taken to be in the country of the nearest town within this. */
const SAME_COUNTRY_KM = 10;
/** What can be asked for by kind alone. */
const LISTED_KINDS: readonly PlaceKind[] = [...SERVICE_KINDS, 'museum', 'airport'];
const NEAR = new Set([
  ...FILLERS,
  ...'em no na en in near perto cerca internacional international'.split(' '),
]);
/** Each reach is tried in turn, so that a city's thousands are never listed to find ten. */
const WITHIN_KM = { ofTown: [3, 20], airportsOfTown: [50], ofPoint: [3, 20, 75, 250] };
/** A town's airport is its main one, and seldom the airstrip nearest to its centre. */
const AIRPORT_KM_PER_PROMINENCE = 25;

function kindsListedBy(word = ''): readonly PlaceKind[] {
  const kinds = kindsMeantBy(word);
  return kinds.every(kind => LISTED_KINDS.includes(kind)) ? kinds : [];
}

/** Reads "camping em Ushuaia" or "Salto airport" as kinds and where they are wanted, if it says. */
function readKindQuery(
  query: string,
  best: PlaceMatch | undefined,
): { kinds: readonly PlaceKind[]; where: string } {
  const words = foldWords(query);
  // Lago Posadas is a village, not the inns of a lake.
  const isKindFirst = kindsListedBy(words[0]).length > 0 || best?.cost === 0;
  const kinds = kindsListedBy(isKindFirst ? words.shift() : words.pop());
  const isSaid = words.map(word => !NEAR.has(word));
  const where = words.slice(isSaid.indexOf(true), isSaid.lastIndexOf(true) + 1).join(' ');
  // With a number it is an address, which means one of them.
  return { kinds: /\d{3}/.test(where) || partsOf(query).some(isStreet) ? [] : kinds, where };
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

function remoteness(place: PlaceAround): number {
  const headStartKm =
    place.kind === 'airport' ? AIRPORT_KM_PER_PROMINENCE * prominenceOf(place) : 0;
  return place.offKm - headStartKm;
}

function* nearest(
  index: PlacesAround,
  centre: Point,
  reaches: number[],
  kinds: PlaceKind[],
): Steps<Place[]> {
  let found: PlaceAround[] = [];
  for (const km of reaches) {
    found = found.length < MAX_RESULTS ? index.around(toLonLat(centre), km, kinds) : found;
    yield;
  }
  return found.sort((a, b) => remoteness(a) - remoteness(b)).slice(0, MAX_RESULTS);
}

/** The places of a kind round another, nearest first, unless the query names one. */
function* listByKind(
  { gazetteers, index }: PlaceSource,
  query: string,
  wanted: Wanted,
  best: PlaceMatch | undefined,
): Steps<Place[]> {
  const { kinds: asked, where } = readKindQuery(query, best);
  const kinds = asked.filter(kind => wanted.kinds.includes(kind));
  if (kinds.length === 0) {
    return [];
  }
  if (!where) {
    return wanted.near ? yield* nearest(index, wanted.near, WITHIN_KM.ofPoint, kinds) : [];
  }
  const landmarks = wanted.kinds.filter(kind => !SERVICE_KINDS.includes(kind));
  const [town] = yield* searchInSteps(gazetteers, where, { ...wanted, kinds: landmarks, limit: 1 });
  if (!town) {
    return [];
  }
  const reaches = kinds.includes('airport') ? WITHIN_KM.airportsOfTown : WITHIN_KM.ofTown;
  const around = yield* nearest(index, town.place, reaches, kinds);
  if (!best || !kinds.includes(best.place.kind)) {
    return around;
  }
  // Most towns have a hotel of their own name, and whoever types it may mean any of the others.
  const { place } = best;
  const isThere = around.some(({ lat, lon }) => lat === place.lat && lon === place.lon);
  if (best.cost < DOUBTFUL_COST || foldName(place.name).includes(where)) {
    return isThere || town.place.kind === 'city' ? withNewPlaces([place], around) : [];
  }
  return town.cost < DOUBTFUL_COST ? around : [];
}

export function* findPlacesInSteps(
  source: PlaceSource,
  query: string,
  { near, among, kinds }: Wanted,
): Steps<FoundPlace[]> {
  const [here] = near ? source.index.around(toLonLat(near), SAME_COUNTRY_KM, TOWN_KINDS) : [];
  const wanted = { near, among, kinds, countryCode: here?.countryCode };
  const matches = yield* searchInSteps(source.gazetteers, query, { ...wanted, limit: MAX_RESULTS });
  const named: Place[] = matches.map(({ place }) => place);
  // `posadas` is a city before it is a word for inns.
  const towns = named.filter(
    ({ kind, name }) =>
      (kind === 'city' || kind === 'town') && foldName(name).startsWith(foldName(query)),
  );
  const listed = yield* listByKind(source, query, wanted, matches[0]);
  const places = withNewPlaces(listed.length > 0 ? [...towns, ...listed] : [], named);
  const found: FoundPlace[] = [];
  for (const place of places.slice(0, MAX_RESULTS)) {
    found.push(withTown(source.index, place));
    yield;
  }
  return found.filter(place => place.name);
}

/**
 * What a traveller's search gives: places by name, or those of a kind that it asks for. Each that
 * is no settlement comes with its town, whose name it goes by when it has none.
 */
export function findPlaces(source: PlaceSource, query: string, wanted: Wanted): FoundPlace[] {
  return atOnce(findPlacesInSteps(source, query, wanted));
}
