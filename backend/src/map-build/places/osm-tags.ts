import type { PlaceKind } from '@sulear/core/contract';
import { SERVICE_KINDS, SETTLEMENT_KINDS, type KnownPlace } from '@sulear/core/places';
import { MAX_PLACE_NAME } from '@sulear/core/records';
import type { Tags } from '../scan-extract.ts';

/** What tags say of a place: all but where it is. */
export type Description = Omit<KnownPlace, 'lat' | 'lon' | 'countryCode' | 'region'>;

/** The first rule that fits decides. */
const KIND_RULES: [kind: PlaceKind, key: string, values: string[]][] = [
  ['city', 'place', ['city']],
  ['town', 'place', ['town']],
  ['village', 'place', ['village']],
  ['hamlet', 'place', ['hamlet']],
  ['neighbourhood', 'place', ['suburb', 'borough', 'quarter', 'neighbourhood']],
  ['airport', 'aeroway', ['aerodrome']],
  ['fuel', 'amenity', ['fuel']],
  ['campsite', 'tourism', ['camp_site', 'caravan_site']],
  ['pass', 'mountain_pass', ['yes']],
  ['pass', 'barrier', ['border_control']],
  ['park', 'boundary', ['national_park', 'protected_area']],
  ['park', 'leisure', ['nature_reserve']],
  ['sight', 'tourism', ['attraction', 'viewpoint', 'theme_park']],
  ['sight', 'natural', ['volcano', 'glacier', 'beach', 'hot_spring', 'geyser', 'cave_entrance']],
  ['sight', 'water', ['lake', 'lagoon']],
  ['sight', 'waterway', ['waterfall']],
  ['sight', 'historic', ['archaeological_site']],
  ['sight', 'amenity', ['ferry_terminal']],
  ['hamlet', 'place', ['locality']],
  ['museum', 'tourism', ['museum']],
  // Not motels, which in South America are let by the hour.
  ['hotel', 'tourism', ['hotel', 'guest_house', 'chalet']],
  ['hostel', 'tourism', ['hostel']],
  ['hospital', 'amenity', ['hospital']],
  ['tyres', 'shop', ['tyres']],
  ['mechanic', 'shop', ['car_repair', 'motorcycle_repair', 'truck_repair']],
];

/** Most who mend tyres are mapped as workshops, and only their name or `service` tells. */
const MENDS_TYRES = /^tyres|borracharia|gomer[ií]a|vulcaniza|llanter|montallantas/i;

const LIQUID_FUEL_KEYS = [
  'diesel',
  'gasoline',
  'ethanol',
  'octane_91',
  'octane_95',
  'octane_98',
].map(fuel => `fuel:${fuel}`);
/** Such as "GNC San Martín". One that also sells petrol puts its brand first. */
const NAMED_FOR_GAS = /^(estaci[oó]n (de )?(servicio )?)?GN[CV]\b/i;

/** Most aerodromes with no code are a farm's airstrip. */
const NAMED_AIRPORT = /aero(porto|puerto)|airport/i;

const ALIAS_KEYS = ['name:pt', 'name:es', 'name:en', 'alt_name', 'short_name', 'loc_name', 'iata'];

export const TAG_KEYS = [
  ...KIND_RULES.map(([, key]) => key),
  ...ALIAS_KEYS,
  ...LIQUID_FUEL_KEYS,
  ...['name', 'brand', 'population', 'access', 'wikipedia', 'service', 'fuel:cng'],
  ...['wikidata', 'aerodrome:type', 'type', 'admin_level'],
];

function fameOfAirport(tags: Tags): number {
  if (!tags.iata) {
    return 0;
  }
  return /interna[ct]ional/i.test(`${tags['aerodrome:type']} ${tags.name}`) ? 3.2 : 2.6;
}

/** Mappers keep `neighbourhood` for the smallest, which are often one housing estate. */
function fameOfNeighbourhood({ place, wikipedia, wikidata }: Tags): number {
  if (place === 'neighbourhood') {
    return wikipedia ? 2.2 : 0;
  }
  return wikipedia || wikidata ? 2.8 : 1.8;
}

/** A sight with an encyclopedia article ranks like a small town; a volcano, above its viewpoints. */
function fameOf(kind: PlaceKind, tags: Tags): number {
  if (kind === 'airport' || kind === 'neighbourhood') {
    return kind === 'airport' ? fameOfAirport(tags) : fameOfNeighbourhood(tags);
  }
  if (tags.wikipedia) {
    return 3.6;
  }
  return tags.natural === 'volcano' || tags.natural === 'glacier' ? 3.2 : 0;
}

/** Reads "12345", "12.345", "12 345 (2010)" and the like. */
function readPopulation(value = ''): number {
  const digits = /\d{1,3}(?:[., ]\d{3}(?!\d))+|\d+/.exec(value)?.[0].replace(/\D/g, '') ?? '';
  return digits.length <= 8 ? Number(digits) : 0;
}

/** Many stations have only their natural gas mapped, so that tag alone does not tell. */
function sellsOnlyGas(tags: Tags): boolean {
  const liquids = LIQUID_FUEL_KEYS.map(key => tags[key]);
  return (
    tags['fuel:cng'] === 'yes' &&
    !liquids.includes('yes') &&
    (NAMED_FOR_GAS.test(tags.name ?? '') || liquids.includes('no'))
  );
}

/** The ways of a boundary carry its level too, under the names of their streets. */
function outlinesNeighbourhood({ type, boundary = '', admin_level: level }: Tags): boolean {
  return (
    type === 'boundary' &&
    (boundary === 'administrative' ? level === '10' : /^(neighbou?rhood|suburb)$/.test(boundary))
  );
}

function kindOf(tags: Tags): PlaceKind | undefined {
  const kind = KIND_RULES.find(([, key, values]) => values.includes(tags[key] ?? ''))?.[0];
  if (!kind) {
    return outlinesNeighbourhood(tags) ? 'neighbourhood' : undefined;
  }
  const isAirstrip = kind === 'airport' && !tags.iata && !NAMED_AIRPORT.test(tags.name ?? '');
  if (isAirstrip || (kind === 'fuel' && sellsOnlyGas(tags))) {
    return undefined;
  }
  return kind === 'mechanic' && MENDS_TYRES.test(`${tags.service} ${tags.name}`) ? 'tyres' : kind;
}

export function describeTags(tags: Tags): Description | null {
  const kind = kindOf(tags);
  if (!kind) {
    return null;
  }
  const aliases = ALIAS_KEYS.flatMap(key => tags[key]?.split(';') ?? []);
  const name = (tags.name ?? aliases[0] ?? tags.brand ?? '').trim();
  const isService = SERVICE_KINDS.includes(kind);
  // A hotel with no name is mostly one cabin or wing of another.
  const needsName = !isService || kind === 'hotel';
  if ((needsName && !name) || (isService && (tags.access === 'private' || tags.access === 'no'))) {
    return null;
  }
  const isSettlement = SETTLEMENT_KINDS.includes(kind);
  return {
    kind,
    name: name.slice(0, MAX_PLACE_NAME).toWellFormed(),
    aliases,
    population: isSettlement ? readPopulation(tags.population) : 0,
    fame: isService || isSettlement ? 0 : fameOf(kind, tags),
  };
}
