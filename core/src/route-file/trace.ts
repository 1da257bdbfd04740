import { kmBetween, projectOnLine, type LonLat, type MeasuredLine } from '../geo/index.ts';
import type { Steps } from './pacing.ts';

export interface Vertex {
  position: LonLat;
  /** From the start, across any gaps. */
  atKm: number;
  name: string;
}

const MAX_VERTICES = 8192;
/** A bend smaller than this is the wander of a GPS receiver. */
const MIN_BEND_KM = 0.005;

/** A line of any length, read point by point. It keeps its exact length and a bounded outline. */
export class Trace {
  pointCount = 0;
  /** Without the gaps between segments. */
  lengthKm = 0;
  private kept: Vertex[] = [];
  private last: Vertex | undefined;
  private spacingKm = 0;
  private afterGap = false;

  startSegment(): void {
    this.afterGap = true;
  }

  add(position: LonLat, name = ''): void {
    const { last } = this;
    const stepKm = last ? kmBetween(last.position, position) : 0;
    this.pointCount++;
    this.lengthKm += this.afterGap ? 0 : stepKm;
    this.afterGap = false;
    if (last && stepKm === 0) {
      return;
    }
    this.last = { position, atKm: (last?.atKm ?? 0) + stepKm, name };
    this.keepIfSpaced(this.last);
    if (this.kept.length > MAX_VERTICES) {
      this.spacingKm = this.last.atKm / (MAX_VERTICES / 2);
      this.kept.splice(0).forEach(vertex => this.keepIfSpaced(vertex));
    }
  }

  outline(): Vertex[] {
    return !this.last || this.kept.at(-1) === this.last ? this.kept : [...this.kept, this.last];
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
    kmAt: Float64Array.from(vertices, vertex => vertex.atKm),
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

/** Douglas-Peucker to a count: both ends, then always the vertex that the shape misses most. */
export function* thin(vertices: Vertex[], count: number): Steps<Vertex[]> {
  if (vertices.length <= count) {
    return vertices;
  }
  const arcs = [arcOf(vertices, 0, vertices.length - 1)];
  while (arcs.length + 1 < count) {
    yield arcs.length / count;
    const worst = arcs.reduce((a, b) => (b.bendKm > a.bendKm ? b : a));
    if (worst.bendKm < MIN_BEND_KM) {
      break;
    }
    const { first, farthest, last } = worst;
    const halves = [arcOf(vertices, first, farthest), arcOf(vertices, farthest, last)];
    arcs.splice(arcs.indexOf(worst), 1, ...halves);
  }
  return [vertices[0]!, ...arcs.map(arc => vertices[arc.last]!)];
}
