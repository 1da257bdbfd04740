import type { Span, Surface } from '@sulear/core/contract';
import { onceEach, type Bbox, type Line } from '@sulear/core/geo';
import {
  courseLine,
  courseOf,
  isUnrouted,
  partLine,
  wholeLeg,
  type Course,
  type Itinerary,
  type Part,
  type Slice,
} from '@sulear/core/itinerary';

type Lengths = Pick<Itinerary, 'legs'> | { slices: readonly Slice[] };

/** The part of an itinerary that a map draws. */
export type DrawnRoute = Pick<Itinerary, 'stops'> & Lengths;

export const NO_ROUTE: DrawnRoute = { stops: [], legs: [] };

/** The least step between drawn points, in degrees: about a pixel at the zoom where each ends. */
const STEPS = { world: 0.08, continent: 0.02, region: 0.002, street: 0 };
export type Detail = keyof typeof STEPS;

export function detailAt(zoom: number): Detail {
  return zoom < 4 ? 'world' : zoom < 6 ? 'continent' : zoom < 9 ? 'region' : 'street';
}

/** For a map that has not told its zoom yet. At zoom 0 a phone frames about half the world. */
export function detailToFrame([west, south, east, north]: Bbox): Detail {
  return detailAt(Math.log2(180 / Math.max(east - west, north - south)));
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

export function thinned(line: Line, detail: Detail): Line {
  return (thinnedLines(line)[detail] ??= thin(line, STEPS[detail]));
}

export function drawnLine(part: Part, detail: Detail): Line {
  return thinned(partLine(part), detail);
}

type Look = 'road' | 'gravel' | 'ferry' | 'approximate';

/** A length of the route that is drawn in one look. */
export interface Stroke {
  look: Look;
  km: number;
  line: Line;
}

const LOOKS: Record<Surface, Look> = {
  paved: 'road',
  unknown: 'road',
  unpaved: 'gravel',
  ferry: 'ferry',
};

function cutIntoStrokes(course: Course, approximate: boolean): Stroke[] {
  const lookOf = ({ surface }: Span): Look => (approximate ? 'approximate' : LOOKS[surface]);
  const firsts = course.spans.filter(
    (span, index, spans) => index === 0 || lookOf(span) !== lookOf(spans[index - 1]!),
  );
  return firsts.map((span, index) => {
    const toKm = firsts[index + 1]?.fromKm ?? course.lengthKm;
    return {
      look: lookOf(span),
      km: toKm - span.fromKm,
      line: courseLine(course, span.fromKm, toKm),
    };
  });
}

// Legs are made anew at every edit, but an unchanged one keeps its course.
const knownStrokes = onceEach((): Record<string, Stroke[]> => ({}));

export function strokesOf(route: Lengths): Stroke[] {
  return ('slices' in route ? route.slices : route.legs.map(wholeLeg)).flatMap(slice => {
    const { leg, fromKm, toKm } = slice;
    const approximate = isUnrouted(leg);
    const key = `${fromKm} ${toKm} ${approximate}`;
    return (knownStrokes(leg.course)[key] ??= cutIntoStrokes(courseOf([slice]), approximate));
  });
}
