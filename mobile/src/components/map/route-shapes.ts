import { bboxOf, type Bbox, type Line } from '@sulear/core/geo';
import { pieceLine, type Itinerary, type Leg, type Piece } from '@sulear/core/itinerary';

/** The part of an itinerary that a map draws. */
export type DrawnRoute = Pick<Itinerary, 'stops' | 'legs'>;

export const NO_ROUTE: DrawnRoute = { stops: [], legs: [] };

/** The least step between drawn points, in degrees: about a pixel at the zoom where each ends. */
const STEPS = { continent: 0.02, region: 0.002, street: 0 };
export type Detail = keyof typeof STEPS;

export function detailAt(zoom: number): Detail {
  return zoom < 6 ? 'continent' : zoom < 9 ? 'region' : 'street';
}

function thin(line: Line, step: number): Line {
  let kept = line[0]!;
  return line.filter((position, index) => {
    const far = Math.abs(position[0] - kept[0]) + Math.abs(position[1] - kept[1]) >= step;
    const keep = far || index === 0 || index === line.length - 1;
    kept = keep ? position : kept;
    return keep;
  });
}

// Pieces are made anew at every edit, but an unchanged leg keeps its course.
const drawnLines = new WeakMap<Leg['course'], Map<string, Line>>();

export function drawnLine(piece: Piece, detail: Detail): Line {
  const lines = drawnLines.get(piece.leg.course) ?? new Map<string, Line>();
  const key = `${detail} ${piece.fromKm} ${piece.toKm}`;
  const line = lines.get(key) ?? thin(pieceLine(piece), STEPS[detail]);
  drawnLines.set(piece.leg.course, lines.set(key, line));
  return line;
}

export function legBounds({ pieces }: Leg): Bbox | null {
  return bboxOf(pieces.flatMap(piece => drawnLine(piece, 'continent')));
}
