import { bboxOf, type Bbox } from './bbox.ts';
import {
  KM_PER_DEGREE,
  kmBetween,
  RADIANS_PER_DEGREE,
  type Line,
  type LonLat,
} from './distance.ts';
import { onceEach } from './once-each.ts';

/** A line of at least one vertex, with the distance from its start to each. */
export interface MeasuredLine {
  line: Line;
  kmAt: Float64Array;
  lengthKm: number;
}

export interface Projection {
  /** Along the line, from its start. */
  atKm: number;
  /** From the line. */
  offKm: number;
}

export function measureLine(line: Line): MeasuredLine {
  const kmAt = new Float64Array(line.length);
  let lengthKm = 0;
  for (let index = 1; index < line.length; index++) {
    lengthKm += kmBetween(line[index - 1]!, line[index]!);
    kmAt[index] = lengthKm;
  }
  return { line, kmAt, lengthKm };
}

/** For a line that several jobs measure, and none changes. */
export const measuredOnce = onceEach(measureLine);

/** The last vertex at or before `km`. */
export function vertexBefore({ kmAt }: MeasuredLine, km: number): number {
  let low = 0;
  let high = kmAt.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (kmAt[middle]! <= km) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function positionAt(measured: MeasuredLine, km: number): LonLat {
  const { line, kmAt } = measured;
  const index = vertexBefore(measured, km);
  const from = line[index]!;
  const to = line[index + 1];
  if (!to || km <= 0) {
    return from;
  }
  const share = (km - kmAt[index]!) / (kmAt[index + 1]! - kmAt[index]!);
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function sliceLine(measured: MeasuredLine, fromKm: number, toKm: number): Line {
  const line = measured.line.slice(
    vertexBefore(measured, fromKm),
    vertexBefore(measured, toKm) + 1,
  );
  line[0] = positionAt(measured, fromKm);
  line.push(positionAt(measured, toKm));
  return line;
}

const VERTICES_PER_RUN = 16;

/** The two corners of the box round each run of a line's vertices. */
const cornersOfRuns = onceEach((line: Line): LonLat[] => {
  const corners: LonLat[] = [];
  for (let first = 0; first < line.length; first += VERTICES_PER_RUN) {
    const box = bboxOf(line.slice(first, first + VERTICES_PER_RUN))!;
    corners.push([box[0], box[1]], [box[2], box[3]]);
  }
  return corners;
});

/** The box round `sliceLine`, for a line that is asked about often: it skips most vertices. */
export function sliceBbox(measured: MeasuredLine, fromKm: number, toKm: number): Bbox {
  const { line } = measured;
  const ends = [positionAt(measured, fromKm), positionAt(measured, toKm)];
  const first = vertexBefore(measured, fromKm) + 1;
  const end = vertexBefore(measured, toKm) + 1;
  const firstRun = Math.ceil(first / VERTICES_PER_RUN);
  const endRun = Math.floor(end / VERTICES_PER_RUN);
  return bboxOf(
    firstRun < endRun
      ? ends.concat(
          line.slice(first, firstRun * VERTICES_PER_RUN),
          cornersOfRuns(line).slice(2 * firstRun, 2 * endRun),
          line.slice(endRun * VERTICES_PER_RUN, end),
        )
      : ends.concat(line.slice(first, end)),
  )!;
}

/** Where the line comes nearest to `position`, looking only from vertex `first` to `last`. */
export function projectOnLine(
  { line, kmAt }: MeasuredLine,
  [lon, lat]: LonLat,
  first = 0,
  last = line.length - 1,
): Projection {
  // A flat plane round the position is exact enough at the distances that matter here.
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearest = Infinity;
  let atKm = 0;
  let x = (line[first]![0] - lon) * shrink;
  let y = line[first]![1] - lat;
  for (let index = first; index <= last; index++) {
    const vertex = line[index]!;
    const dx = (vertex[0] - lon) * shrink - x;
    const dy = vertex[1] - lat - y;
    const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    const squared = (x + dx * share) ** 2 + (y + dy * share) ** 2;
    if (squared < nearest) {
      const startKm = kmAt[Math.max(first, index - 1)]!;
      nearest = squared;
      atKm = startKm + (kmAt[index]! - startKm) * share;
    }
    x += dx;
    y += dy;
  }
  return { atKm, offKm: Math.sqrt(nearest) * KM_PER_DEGREE };
}

/** The km at which a line passes each position, in turn. It may pass the same place twice. */
export function placesInOrder(measured: MeasuredLine, positions: readonly LonLat[]): number[] {
  let km = 0;
  return positions.map(
    position => (km = projectOnLine(measured, position, vertexBefore(measured, km)).atKm),
  );
}

const ROUGH_STEP_KM = 2;

/** A line in even steps: short to send, and enough to find the places for kilometres round it. */
export function roughLine(measured: MeasuredLine): Line {
  const steps = Math.max(1, Math.ceil(measured.lengthKm / ROUGH_STEP_KM));
  return Array.from({ length: steps + 1 }, (_, step) =>
    positionAt(measured, (measured.lengthKm * step) / steps),
  );
}
