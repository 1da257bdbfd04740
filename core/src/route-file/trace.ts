import { sumBy } from 'es-toolkit/math/sumBy';
import { kmBetween, projectOnLine, type LonLat, type MeasuredLine } from '../geo/index.ts';
import type { MeasuredSteps } from '../steps/index.ts';
import { childText } from './xml-walk.ts';

export interface Vertex {
  position: LonLat;
  /** From the start, across any gaps. */
  atKm: number;
  /** As written, or the whole track point that holds it. Few are ever needed, so none is read yet. */
  time?: string;
}

export const MAX_VERTICES = 8192;
/** One fix that is this many strides from both of its neighbours is the receiver's mistake. */
const STRAY = { strides: 100, leastKm: 5, leastPointsBefore: 5 };
/** A segment that starts this far from the last one's end may belong elsewhere in the journey. */
const APART_KM = 10;

/** In milliseconds, or NaN. */
export function timeOf({ time = '' }: Pick<Vertex, 'time'>): number {
  const text = (time.endsWith('</trkpt>') ? childText(time, 'time') : time).trim();
  // Date.parse finds a date in almost any text with a number.
  return /^\d{4}-/.test(text) ? Date.parse(text) : NaN;
}

/** A line of any length, read point by point. It keeps its exact length and a bounded outline. */
export class Trace {
  readonly layer: number;
  /** Of its placemark. */
  name = '';
  /** It is more of the placemark or track that the line before it belongs to. */
  isContinuation = false;
  pointCount = 0;
  /** Without the gaps between segments. */
  lengthKm = 0;
  private kept: Vertex[] = [];
  private last: Vertex | undefined;
  private beforeLast: Vertex | undefined;
  private lengthBeforeLastKm = 0;
  private spacingKm = 0;
  private afterGap = false;

  constructor(layer: number) {
    this.layer = layer;
  }

  startSegment(): void {
    this.afterGap = true;
  }

  /** Whether a new segment, which starts here, fails to follow on. */
  breaksOffAt(position: LonLat): boolean {
    return this.afterGap && kmBetween(this.last?.position ?? position, position) > APART_KM;
  }

  add(position: LonLat, time?: string): void {
    const { last, afterGap } = this;
    const stepKm = last ? kmBetween(last.position, position) : 0;
    if (stepKm > STRAY.leastKm && this.dropIfStray(position, stepKm)) {
      this.add(position, time);
      return;
    }
    this.pointCount++;
    this.afterGap = false;
    if (last && stepKm === 0) {
      return;
    }
    this.beforeLast = last;
    this.lengthBeforeLastKm = this.lengthKm;
    this.lengthKm += afterGap ? 0 : stepKm;
    this.last = { position, atKm: (last?.atKm ?? 0) + stepKm, time };
    this.keepIfSpaced(this.last);
    if (this.kept.length > MAX_VERTICES) {
      this.spaceOut(this.last.atKm / (MAX_VERTICES / 2));
    }
  }

  /** Bounds the outlines of many lines together, the last of which is about to be read. */
  static bound(traces: Trace[]): void {
    traces.at(-1)!.spacingKm =
      traces.length > 2 ? Math.min(...traces.slice(0, -1).map(trace => trace.spacingKm)) : 0;
    if (sumBy(traces, trace => trace.kept.length) > 2 * MAX_VERTICES) {
      const spacingKm = sumBy(traces, trace => trace.lengthKm) / MAX_VERTICES;
      traces.forEach(trace => trace.spaceOut(spacingKm));
    }
  }

  outline(): Vertex[] {
    return !this.last || this.kept.at(-1) === this.last ? this.kept : [...this.kept, this.last];
  }

  /** Takes back the last point if the line only leaps out to it, and comes back to `next`. */
  private dropIfStray(next: LonLat, leapKm: number): boolean {
    const { beforeLast, pointCount } = this;
    if (!beforeLast || pointCount <= STRAY.leastPointsBefore) {
      return false;
    }
    const strideKm = Math.max(beforeLast.atKm / pointCount, kmBetween(beforeLast.position, next));
    if (leapKm < strideKm * STRAY.strides) {
      return false;
    }
    if (this.kept.at(-1) === this.last) {
      this.kept.pop();
    }
    [this.last, this.beforeLast, this.lengthKm] = [beforeLast, undefined, this.lengthBeforeLastKm];
    return true;
  }

  private spaceOut(spacingKm: number): void {
    this.spacingKm = spacingKm;
    this.kept.splice(0).forEach(vertex => this.keepIfSpaced(vertex));
  }

  private keepIfSpaced(vertex: Vertex): void {
    const previous = this.kept[this.kept.length - 1];
    if (!previous || vertex.atKm - previous.atKm >= this.spacingKm) {
      this.kept.push(vertex);
    }
  }
}

export function toMeasuredLine(vertices: Vertex[]): MeasuredLine {
  return {
    line: vertices.map(vertex => vertex.position),
    kmAt: new Float64Array(vertices.map(vertex => vertex.atKm)),
    lengthKm: vertices.at(-1)!.atKm,
  };
}

interface Arc {
  first: number;
  last: number;
  farthest: number;
  bendKm: number;
}

function arcOf(vertices: Vertex[], first: number, last: number): Arc {
  const chord = toMeasuredLine([vertices[first]!, vertices[last]!]);
  const arc = { first, last, farthest: first, bendKm: 0 };
  for (let index = first + 1; index < last; index++) {
    const { offKm } = projectOnLine(chord, vertices[index]!.position);
    if (offKm > arc.bendKm) {
      arc.farthest = index;
      arc.bendKm = offKm;
    }
  }
  return arc;
}

/** Douglas-Peucker to a count: the inner vertices that the shape misses most, by `bendKm` or more. */
export function* thin(vertices: Vertex[], count: number, bendKm: number): MeasuredSteps<Vertex[]> {
  const arcs = [arcOf(vertices, 0, vertices.length - 1)];
  while (arcs.length <= count) {
    yield 0;
    const worst = arcs.reduce((a, b) => (b.bendKm > a.bendKm ? b : a));
    if (worst.bendKm < bendKm) {
      break;
    }
    const { first, farthest, last } = worst;
    const halves = [arcOf(vertices, first, farthest), arcOf(vertices, farthest, last)];
    arcs.splice(arcs.indexOf(worst), 1, ...halves);
  }
  return arcs.slice(1).map(arc => vertices[arc.first]!);
}
