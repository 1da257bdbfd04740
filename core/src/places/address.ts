import { foldName, foldWords } from './spelling.ts';
import { BRAZILIAN_STATES, countryCalled, type TerritoryTest } from './territories.ts';

/** By the letter that their postcodes start with. */
const ARGENTINE_PROVINCES = new Map(
  `A Salta, B Buenos Aires, C Ciudad de Buenos Aires, D San Luis, E Entre Ríos, F La Rioja,
  G Santiago del Estero, H Chaco, J San Juan, K Catamarca, L La Pampa, M Mendoza, N Misiones,
  P Formosa, Q Neuquén, R Río Negro, S Santa Fe, T Tucumán, U Chubut, V Tierra del Fuego,
  W Corrientes, X Córdoba, Y Jujuy, Z Santa Cruz`
    .split(/,\s+/)
    .map(province => [province[0]!, province.slice(2)]),
);

/** The three digits at which each state's postcodes start, highest first. */
const BRAZILIAN_RANGES =
  `900rs 880sc 800pr 790ms 780mt 770to 768ro 737go 730df 728go 700df 699ac 694am 693rr 690am 689ap
  660pa 650ma 640pi 600ce 590rn 580pb 570al 500pe 490se 400ba 300mg 290es 200rj 000sp`.split(/\s+/);

const ARGENTINE_POSTCODE = /\b([A-HJ-NP-Z])\d{4}(?:[A-Z]{3})?\b/i;
const BRAZILIAN_POSTCODE = /\b\d{2}\.?\d{3}-?\d{3}\b/;
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u;
const FLAG_TO_LETTER = 0x1f1e6 - 'A'.charCodeAt(0);
const CODES = new RegExp(
  [
    /\b(?:CEP|C\.?P\.?):? ?[A-Z]?\d[\d.-]{3,}(?:[A-Z]{3}\b)?/,
    ARGENTINE_POSTCODE,
    BRAZILIAN_POSTCODE,
    /\b\d{5,7}\b/,
    // Four digits after a word are a house number, or part of a name.
    /(?:^|[,(]) *\d{4}\b/,
    // A plus code, which map apps give for a spot with no street.
    /\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
const HEADING = /^[([]?(\p{L}+) *[-–—:|/)\]] *(?=\p{L})/u;

/** A code may be mistyped, and a place's region is often a guess, so neither rules a place out. */
const COSTS = { regionUnknown: 0.5, elsewhere: 4 };

function lyingIn(countryCode: string, region?: string): TerritoryTest {
  return place => {
    if (place.countryCode !== countryCode || (region && (place.region ?? region) !== region)) {
      return COSTS.elsewhere;
    }
    return region && !place.region ? COSTS.regionUnknown : 0;
  };
}

function territoryOfCodes(query: string): TerritoryTest | undefined {
  const letter = ARGENTINE_POSTCODE.exec(query)?.[1];
  if (letter) {
    return lyingIn('AR', ARGENTINE_PROVINCES.get(letter.toUpperCase()));
  }
  const digits = BRAZILIAN_POSTCODE.exec(query)?.[0].replace('.', '');
  if (digits) {
    const range = BRAZILIAN_RANGES.find(each => each.slice(0, 3) <= digits)!;
    return lyingIn('BR', BRAZILIAN_STATES.get(range.slice(3)));
  }
  const letters = [...(FLAG.exec(query)?.[0] ?? '')].map(
    half => half.codePointAt(0)! - FLAG_TO_LETTER,
  );
  return letters.length > 0 ? lyingIn(String.fromCharCode(...letters)) : undefined;
}

/** A query without its postcode, flag or leading country, and the territory that those tell. */
export function readCodes(query: string): { text: string; territory?: TerritoryTest } {
  const text = query.replace(CODES, ',').replace(/^[\s,]+/, '');
  const [heading = '', title = ''] = HEADING.exec(text) ?? [];
  const countryCode = countryCalled(foldName(title));
  return {
    text: countryCode ? text.slice(heading.length) : text,
    territory: territoryOfCodes(query) ?? (countryCode ? lyingIn(countryCode) : undefined),
  };
}

/** The folded words of each part of an address. A house number ends its part. */
export function partsOf(text: string): string[][] {
  return text
    .replace(/(\p{L} \d{2,}) (?!de )/giu, '$1,')
    .split(/[,;()]| [-–—] /)
    .map(foldWords)
    .filter(words => words.length > 0);
}

const STREET = /^(av|avda|avenida|r|rua|calle|jr|jiron|ruta|rod|rodovia) | s n$|\b\d+$/;

export function isStreet(part: string[]): boolean {
  return STREET.test(part.join(' '));
}
