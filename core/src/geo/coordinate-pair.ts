import type { Point } from '../records/index.ts';

export type PairProblem =
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  /** Minutes or seconds of 60 or more. */
  | 'badMinutes'
  /** Two latitudes, two longitudes, or a minus sign on a northern or eastern value. */
  | 'conflictingHemispheres';

export type PairReading = { point: Point } | { problem: PairProblem };

interface Angle {
  isNegative: boolean;
  /** Degrees, then any minutes and seconds. */
  parts: number[];
  hemisphere: string | undefined;
}

const MAX_PAIR_CHARS = 120;

const NUMBER = '(\\d{1,3}(?:[.,]\\d+)?)';
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}` +
    `(?: ?°|(?: ?[°:] ?| )${NUMBER}(?: ?'|(?: ?[':] ?| )${NUMBER}(?: ?")?)?)? ?([NSEW])?$`,
);

/** The many ways to write each symbol, and the one that `ANGLE` knows. */
const SPELLINGS: [RegExp, string][] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[−‐‑‒–—]/g, '-'],
  [/[º˚]|(?<=\d)\*/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/NORTE|NORTH/g, 'N'],
  [/SOUTH|SUL|SUR/g, 'S'],
  [/OESTE|WEST|(?<![A-Z])O(?![A-Z])/g, 'W'],
  [/L?ESTE|EAST|(?<![A-Z])L(?![A-Z])/g, 'E'],
  [/[\s()[\]{}]+/g, ' '],
  [/^[ "']*(?:(?:GPS|COORD[A-Z]*) ?:?)?|[ .,;]+$/g, ''],
];
const LABEL = /"?(?:LAT(?:ITUDE?)?|LON(?:G(?:ITUDE?)?)?|LNG)\.?"? ?[:=]? ?/g;

/** Among words, only a figure with decimals or a degree sign can be told from a price or a time. */
const CLEAR_ANGLE = String.raw`(?:\b[NSEWOL] ?)?[+\-−–]?\d{1,3}(?:[.,]\d{1,15}[°º*]?|[°º*] ?\d{1,2}[\d.,'"′″’” ]{0,18}['"′″’”])(?: ?[NSEWOL](?![a-zà-ü\d]))?`;
const PAIR_AMONG_WORDS = new RegExp(
  String.raw`(?<![\d.])${CLEAR_ANGLE}(?: ?[,;/] ?|\s)(?:l(?:on[a-z]*|ng)[.:= ]{1,3})?${CLEAR_ANGLE}(?:, ?[\d.]+[zm]\b)?`,
  'gi',
);

function readAngle(text: string): Angle | null {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text.trim()) ?? [];
  const written = [degrees, minutes, seconds].filter(part => part !== undefined);
  // Only the last part may have a fraction, and bare numbers in a row are not degrees and minutes.
  const isMarked = before || after || /[°:]/.test(text) || written.length === 1;
  if (!degrees || (before && after) || !isMarked || /[.,]/.test(written.slice(0, -1).join(''))) {
    return null;
  }
  const parts = written.map(part => Number(part.replace(',', '.')));
  return { isNegative: sign === '-', parts, hemisphere: before ?? after };
}

/** Every way to cut the text into two angles. A comma may be a decimal mark or the separator. */
function splits(text: string): [Angle, Angle][] {
  const found: [Angle, Angle][] = [];
  for (const cut of text.matchAll(/ ?[,;/|] ?| - | |(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW])/g)) {
    const first = readAngle(text.slice(0, cut.index));
    const second = readAngle(text.slice(cut.index + cut[0].length));
    // A spaced dash could be a minus sign, unless letters give the hemispheres.
    const isClear = cut[0] !== ' - ' || second?.hemisphere;
    if (first && second && isClear && !first.hemisphere === !second.hemisphere) {
      found.push([first, second]);
    }
  }
  return found;
}

function isIn(hemispheres: string, { hemisphere }: Angle): boolean {
  return hemisphere !== undefined && hemispheres.includes(hemisphere);
}

function toDegrees(angle: Angle): number {
  const size = angle.parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const rounded = angle.parts.length > 1 ? Number(size.toFixed(7)) : size;
  return angle.isNegative || isIn('SW', angle) ? 0 - rounded : rounded;
}

function toReading(latitude: Angle, longitude: Angle): PairReading {
  const angles = [latitude, longitude];
  const hasStrayMinus = angles.some(angle => angle.isNegative && isIn('NE', angle));
  if (isIn('EW', latitude) || isIn('NS', longitude) || hasStrayMinus) {
    return { problem: 'conflictingHemispheres' };
  }
  if (angles.some(({ parts }) => parts.slice(1).some(part => part >= 60))) {
    return { problem: 'badMinutes' };
  }
  const point = { lat: toDegrees(latitude), lon: toDegrees(longitude) };
  if (Math.abs(point.lat) > 90) {
    return { problem: 'latitudeOutOfRange' };
  }
  return Math.abs(point.lon) > 180 ? { problem: 'longitudeOutOfRange' } : { point };
}

/** Latitude comes first, unless letters or labels say otherwise. Null for any other text. */
export function readPair(text: string): PairReading | null {
  if (text.length > MAX_PAIR_CHARS) {
    return null;
  }
  const unquoted = text.toUpperCase().replace(/^["“']([^"]*)["”']$/, '$1');
  const plain = SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), unquoted).trim();
  const pair = plain.replace(LABEL, '');
  const [only, ...others] = splits(pair);
  // "-25,43" is one number, on its way to being typed in full, and "08/03" is a date.
  if (!only || others.length > 0 || /^(?:[+-]?\d+,|\d+ ?\/ ?)\d+$/.test(pair)) {
    return null;
  }
  const [first, second] = only;
  const isLongitudeFirst = isIn('EW', first) || /^(?:LON|LNG)/.test(plain);
  return isLongitudeFirst ? toReading(second, first) : toReading(first, second);
}

/** The coordinates in a sentence, and the words before and after them. */
export function findPair(
  text: string,
): { reading: PairReading; before: string; after: string } | null {
  const whole = readPair(text.trim());
  if (whole) {
    return { reading: whole, before: '', after: '' };
  }
  for (const { 0: found, index } of text.matchAll(PAIR_AMONG_WORDS)) {
    // The last letter may be the word "e" or "o", and no hemisphere.
    for (const pair of [found, found.replace(/ [EO]$/i, '')]) {
      const reading = readPair(pair.replace(/, ?[\d.]+[zm]$/i, ''));
      if (reading && /\d{4}.*\d{4}|[°º]|\d.*[-−–WO]/i.test(pair)) {
        const before = text.slice(0, index).replace(/\b(?:lat(?:itude?)?|gps)[.:= ]{1,3}$/i, '');
        return { reading, before, after: text.slice(index + pair.length) };
      }
    }
  }
  return null;
}
