import { onceEach, type Line } from '../geo/index.ts';
import { courseLine } from './course.ts';
import type { Route } from './routes.ts';
import type { Leg, Piece, PlannedStop } from './types.ts';
import { visitedCountries } from './visits.ts';

function cutIntoPieces(leg: Leg): Piece[] {
  const countries = visitedCountries(leg.course.parts, leg.from.countryCode, leg.to.countryCode);
  const pieces: Piece[] = [];
  let piece: Piece | undefined;
  let drivenKm = 0;
  let elapsed = 0;
  leg.course.parts.forEach(({ km, minutes, ferry }, index) => {
    const countryCode = countries[index] ?? null;
    if (piece?.countryCode !== countryCode || piece.ferry !== ferry) {
      const fromKm = piece?.toKm ?? 0;
      piece = { leg, countryCode, ferry, fromKm, toKm: fromKm, km: 0, ferryKm: 0, minutes: 0 };
      pieces.push(piece);
    }
    piece.toKm += km;
    // Rounding the running totals makes the pieces add up to the rounded leg.
    piece.minutes += Math.round(elapsed + minutes) - Math.round(elapsed);
    elapsed += minutes;
    if (ferry) {
      piece.ferryKm = Math.max(1, Math.round(piece.toKm - piece.fromKm));
    } else {
      piece.km += Math.round(drivenKm + km) - Math.round(drivenKm);
      drivenKm += km;
    }
  });
  return pieces;
}

export function buildLeg(
  { key, approximate, onRoad, course, offRoadKm }: Route,
  from: PlannedStop,
  to: PlannedStop,
): Leg {
  const leg: Leg = {
    key,
    from,
    to,
    approximate,
    onRoad,
    course,
    offRoadKm,
    km: 0,
    ferryKm: 0,
    minutes: 0,
    waitMinutes: 0,
    longDay: false,
    pieces: [],
    through: [],
    roadNights: [],
    fuelGaps: [],
  };
  leg.pieces = cutIntoPieces(leg);
  for (const { km, ferryKm, minutes, countryCode } of leg.pieces) {
    leg.km += km;
    leg.ferryKm += ferryKm;
    leg.minutes += minutes;
    const atAnEnd = countryCode === from.countryCode || countryCode === to.countryCode;
    if (countryCode && !atAnEnd && !leg.through.includes(countryCode)) {
      leg.through.push(countryCode);
    }
  }
  return leg;
}

/** What the odometer adds between a leg's start and a place on it. */
export function drivenKmAt({ pieces, ferryKm }: Leg, atKm: number): number {
  if (ferryKm === 0) {
    return atKm;
  }
  return pieces.reduce(
    (km, piece) =>
      piece.ferry && piece.fromKm < atKm ? km - (Math.min(atKm, piece.toKm) - piece.fromKm) : km,
    atKm,
  );
}

// Pieces are made anew at every edit, but an unchanged leg keeps its course.
const linesOf = onceEach(() => new Map<string, Line>());

/** Decoded on first use. An unchanged piece gives the very same line, so work on it can be kept. */
export function pieceLine({ leg, fromKm, toKm }: Piece): Line {
  const lines = linesOf(leg.course);
  const range = `${fromKm} ${toKm}`;
  const line = lines.get(range) ?? courseLine(leg.course, fromKm, toKm);
  lines.set(range, line);
  return line;
}
