import type { Place } from '../contract/index.ts';
import { eachInSteps, type Steps } from '../steps/index.ts';
import { foldWords, soundOf } from './spelling.ts';
import { equivalentsOf, FILLERS } from './vocabulary.ts';

/** What people call the countries of South America in Portuguese, Spanish and English, folded. */
export const COUNTRY_NAMES: Record<string, string[]> = {
  AR: ['argentina'],
  BO: ['bolivia'],
  BR: ['brasil', 'brazil'],
  CL: ['chile'],
  CO: ['colombia'],
  EC: ['equador', 'ecuador'],
  GF: ['guiana francesa', 'guayana francesa', 'french guiana'],
  GY: ['guiana', 'guyana'],
  PE: ['peru'],
  PY: ['paraguai', 'paraguay'],
  SR: ['suriname', 'surinam'],
  UY: ['uruguai', 'uruguay'],
  VE: ['venezuela'],
};

/** The three-letter codes of ISO 3166, and those seen in sport and on number plates. */
const COUNTRY_CODES: Record<string, string[]> = {
  AR: ['arg'],
  BO: ['bol'],
  BR: ['bra'],
  CL: ['chl', 'chi', 'ch'],
  CO: ['col'],
  EC: ['ecu', 'equ'],
  GF: ['guf'],
  GY: ['guy'],
  PE: ['per'],
  PY: ['pry', 'par'],
  SR: ['sur'],
  UY: ['ury', 'uru', 'rou'],
  VE: ['ven'],
};

/** By their two-letter codes. */
export const BRAZILIAN_STATES = new Map(
  `ac Acre, al Alagoas, am Amazonas, ap Amapá, ba Bahia, ce Ceará, df Distrito Federal,
  es Espírito Santo, go Goiás, ma Maranhão, mg Minas Gerais, ms Mato Grosso do Sul, mt Mato Grosso,
  pa Pará, pb Paraíba, pe Pernambuco, pi Piauí, pr Paraná, rj Rio de Janeiro,
  rn Rio Grande do Norte, ro Rondônia, rr Roraima, rs Rio Grande do Sul, sc Santa Catarina,
  se Sergipe, sp São Paulo, to Tocantins`
    .split(/,\s+/)
    .map(state => [state.slice(0, 2), state.slice(3)]),
);

/** What addresses and travellers call some regions, folded. */
const OTHER_REGION_NAMES: Record<string, string[]> = {
  Aysén: ['aysen del general carlos ibanez del campo'],
  'Buenos Aires': ['bs as', 'bsas'],
  'Ciudad de Buenos Aires': [
    'buenos aires',
    'bs as',
    'bsas',
    'caba',
    'capital federal',
    'cdad autonoma de buenos aires',
    'ciudad autonoma de buenos aires',
  ],
  Magallanes: ['magallanes y la antartica chilena', 'magallanes y de la antartica chilena'],
  'Metropolitana de Santiago': ['santiago', 'metropolitana', 'rm'],
  'Tierra del Fuego': ['tdf', 'tierra del fuego antartida e islas del atlantico sur'],
};

/** Words that may stand between a name and its territory. */
const LEAD_INS = new Set(
  `de del do da em no na en in el la los the of
  estado provincia province pcia prov departamento depto dpto region regiao state`.split(/\s+/),
);

const SHORTEST_PREFIX = 3;
const COSTS = { whole: 0.3, unfinished: 1.4, regionUnknown: 2 };

export interface Region {
  countryCode: string | null;
  name: string;
  key: string;
}

/** The cost of taking a place as lying in a territory, infinite when it does not. */
export type TerritoryTest = (place: Place) => number;

function keyOf(words: string[]): string {
  return words
    .filter(word => !FILLERS.has(word))
    .map(word => soundOf(equivalentsOf(word)[0]!))
    .join(' ');
}

export function* regionsOf(places: readonly Place[]): Steps<Region[]> {
  const distinct = new Map<string, Place>();
  yield* eachInSteps(places, place => distinct.set(`${place.countryCode} ${place.region}`, place));
  return [...distinct.values()].flatMap(({ countryCode, region }) =>
    region ? { countryCode, name: region, key: keyOf(foldWords(region)) } : [],
  );
}

function costOfTyping(typed: string, name: string): number {
  if (typed === name) {
    return COSTS.whole;
  }
  return typed.length >= SHORTEST_PREFIX && name.startsWith(typed) ? COSTS.unfinished : Infinity;
}

const COUNTRY_SPELLINGS = Object.entries(COUNTRY_NAMES).flatMap(([code, names]) =>
  [code.toLowerCase(), ...COUNTRY_CODES[code]!, ...names].map(name => ({ code, name })),
);

/** The two-letter code of the country with this folded name or code. */
export function countryCalled(typed: string): string | undefined {
  return COUNTRY_SPELLINGS.find(({ name }) => name === typed)?.code;
}

function countryTests(words: string[]): TerritoryTest[] {
  const typed = words.join(' ');
  return COUNTRY_SPELLINGS.filter(({ name }) => costOfTyping(typed, name) < Infinity).map(
    ({ code, name }) =>
      place =>
        place.countryCode === code ? costOfTyping(typed, name) : Infinity,
  );
}

function regionTests(words: string[], regions: Region[]): TerritoryTest[] {
  const whole = words.join(' ');
  const state = BRAZILIAN_STATES.get(whole);
  const known = Object.keys(OTHER_REGION_NAMES).filter(name =>
    OTHER_REGION_NAMES[name]!.includes(whole),
  );
  const typed = FILLERS.has(words[0]!) ? '' : keyOf(words);
  const costOf = ({ countryCode, name, key }: Region): number =>
    (name === state && countryCode === 'BR') || known.includes(name)
      ? COSTS.whole
      : costOfTyping(typed, key);
  return regions
    .filter(region => costOf(region) < Infinity)
    .map(region => place => {
      if (
        place.countryCode !== region.countryCode ||
        (place.region ?? region.name) !== region.name
      ) {
        return Infinity;
      }
      return costOf(region) + (place.region ? 0 : COSTS.regionUnknown);
    });
}

/** Reads words as a region, a country, or both in that order; null when they are neither. */
export function readTerritory(all: string[], regions: Region[]): TerritoryTest | null {
  const first = all.findIndex(word => !LEAD_INS.has(word));
  if (first < 0) {
    return null;
  }
  const words = all.slice(first);
  const tests = [...countryTests(words), ...regionTests(words, regions)];
  for (const inCountry of words.length > 1 ? countryTests(words.slice(-1)) : []) {
    for (const inRegion of regionTests(words.slice(0, -1), regions)) {
      tests.push(place => Math.max(inCountry(place), inRegion(place)));
    }
  }
  return tests.length
    ? place => tests.reduce((least, test) => Math.min(least, test(place)), Infinity)
    : null;
}
