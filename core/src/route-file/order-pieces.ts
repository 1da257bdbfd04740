import { sumBy } from 'es-toolkit/math/sumBy';
import { kmBetween, type LonLat } from '../geo/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';

/** A line, a route or a layer of pins: perhaps one day of the trip. */
export interface Piece {
  name: string;
  first: LonLat;
  last: LonLat;
  lengthKm: number;
  /** In milliseconds, or NaN. */
  startsAt: number;
}

/** A day may begin across town from where the last one ended. */
const MEETING = { mostKm: 10, shareOfLength: 0.1 };
/** Pieces that are listed in order can leave out a ferry or a day, but not this share of the trip. */
const MOST_GAPS = 0.25;
const DAY = '(?:d[ií]a|day|etapa|trecho|tramo|stage)';
/** The ways in which names tell an order, the surest first. */
const NUMBERINGS: [RegExp, (found: string[]) => number][] = [
  [new RegExp(`^\\s*(\\d+)[º°ªoa]? ?${DAY}`, 'i'), ([, day]) => Number(day)],
  [/(20\d\d)[-_.]?([01]\d)[-_.]?([0-3]\d)/, ([, ...date]) => Number(date.join(''))],
  [
    /\b([0-3]\d)[/.-]([01]\d)[/.-](?:20)?(\d\d)\b/,
    ([, ...date]) => Number(date.reverse().join('')),
  ],
  [new RegExp(`\\b(?:${DAY}[\\s_#-]*|d)(\\d+)(?![\\d/])`, 'i'), ([, day]) => Number(day)],
  [/^\s*(\d\d?)(?: ?[-–._)]| (?!de |km))(?!\d)/i, ([, turn]) => Number(turn)],
  [/\b(?:ida|(volta|vuelta|retorno|regreso))\b/i, ([, back]) => (back ? 2 : 1)],
];

/** How near a piece has to come to a place to meet it. */
export function meetingKm({ lengthKm }: Pick<Piece, 'lengthKm'>): number {
  return Math.min(MEETING.mostKm, lengthKm * MEETING.shareOfLength);
}

export function lengthOf(pieces: readonly Piece[]): number {
  return sumBy(pieces, piece => piece.lengthKm);
}

function gapKm(before: Piece, after: Piece): number {
  return kmBetween(before.last, after.first);
}

/** Null unless every piece has a number. */
function sortedBy<T>(pieces: T[], numberOf: (piece: T) => number): T[] | null {
  const numbers = new Map(pieces.map(piece => [piece, numberOf(piece)]));
  return [...numbers.values()].some(Number.isNaN)
    ? null
    : [...pieces].sort((a, b) => numbers.get(a)! - numbers.get(b)!);
}

function inNamedOrder<T extends Piece>(pieces: T[]): T[] | undefined {
  return NUMBERINGS.map(([pattern, numberOf]) =>
    sortedBy(pieces, ({ name }) => {
      const found = pattern.exec(name);
      return found ? numberOf(found) : NaN;
    }),
  ).find(sorted => sorted !== null);
}

function* isInOrder(pieces: Piece[]): MeasuredSteps<boolean> {
  let gapsKm = 0;
  for (const [index, piece] of pieces.slice(0, -1).entries()) {
    yield 0;
    const km = gapKm(piece, pieces[index + 1]!);
    const nearerKm = km - meetingKm(piece);
    if (nearerKm > 0 && pieces.slice(index + 2).some(later => gapKm(piece, later) < nearerKm)) {
      return false;
    }
    gapsKm += km;
  }
  return gapsKm <= lengthOf(pieces) * MOST_GAPS;
}

/** Puts pieces end to start. Each run holds those that follow on, and one run is the usual result. */
export function* runsOf<T extends Piece>(pieces: T[]): MeasuredSteps<T[][]> {
  const left = sortedBy(pieces, piece => piece.startsAt) ?? inNamedOrder(pieces) ?? [...pieces];
  if (yield* isInOrder(left)) {
    return [left];
  }
  const meet = (before: T, after: T): boolean =>
    gapKm(before, after) <= Math.min(meetingKm(before), meetingKm(after));
  // A day's outing that comes back to its town goes before the day that leaves it.
  const take = (found: T[]): T[] =>
    left.splice(left.indexOf(found.find(piece => meet(piece, piece)) ?? found[0]!), 1);
  const runs = [left.splice(0, 1)];
  while (left.length > 0) {
    yield 0;
    const run = runs.at(-1)!;
    const after = left.filter(piece => meet(run.at(-1)!, piece));
    const before = left.filter(piece => meet(piece, run[0]!));
    if (after.length > 0) {
      run.push(...take(after));
    } else if (before.length > 0) {
      run.unshift(...take(before));
    } else {
      runs.push(left.splice(0, 1));
    }
  }
  return runs;
}
