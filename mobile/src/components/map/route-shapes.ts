import { bboxOf, cornersOf, lineBbox, onceEach, type Bbox, type Line } from '@sulear/core/geo';
import { partLine, type Itinerary, type Leg, type Part } from '@sulear/core/itinerary';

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

const thinnedLines = onceEach((): Partial<Record<Detail, Line>> => ({}));

export function drawnLine(part: Part, detail: Detail): Line {
  const line = partLine(part);
  return (thinnedLines(line)[detail] ??= thin(line, STEPS[detail]));
}

export function legBounds({ parts }: Leg): Bbox | null {
  return bboxOf(parts.map(partLine).map(lineBbox).flatMap(cornersOf));
}
