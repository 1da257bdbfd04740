import type { Height } from '../../contract/index.ts';
import { kmBetween, measureLine, sliceLine, type Line, type LonLat } from '../../geo/index.ts';
import { heightAt } from '../../itinerary/index.ts';
import { DamagedCell } from '../cells/cell-cache.ts';
import { FLAG } from '../cells/contents.ts';
import { heightsOf, lineOf, type Graph, type Shapes } from '../cells/read-roads.ts';
import type { Path } from '../path.ts';
import { fromEndToEnd } from '../profile.ts';
import type { Steps } from '../../steps/index.ts';
import type { Move } from './search.ts';
import type { Work } from './snaps.ts';
import { BOARDING_SECONDS, shareOfEnds } from './weights.ts';

/** Of over about 45°. */
function isCorner(before: LonLat, at: LonLat, after: LonLat): boolean {
  const heading = (from: LonLat, to: LonLat): number =>
    Math.atan2(to[1] - from[1], to[0] - from[0]);
  return Math.cos(heading(before, at) - heading(at, after)) < Math.SQRT1_2;
}

/** A path that grows as moves are added to its end. */
export class PathLayer {
  lengthKm = 0;
  private readonly line: Line = [];
  private readonly kmAt = [0];
  private readonly turnsAtKm: number[] = [];
  private readonly edges: Path['edges'] = [];
  private readonly countries: Path['countries'] = [];
  private readonly booths: Path['booths'] = [];
  private heights: Height[] | null = null;

  async add(work: Work, moves: Move[]): Promise<void> {
    for (let next = 0; next < moves.length;) {
      const roads = await work.cells.roads(moves[next]!.cell);
      if (!roads) {
        throw new DamagedCell();
      }
      next = await work.run(this.addInCell(roads.graph, roads.shapes, moves, next));
    }
  }

  finish(): Path {
    const { line, lengthKm, edges, turnsAtKm, countries, booths } = this;
    const heights = this.heights && fromEndToEnd(this.heights, lengthKm);
    return {
      line,
      kmAt: new Float64Array(this.kmAt),
      lengthKm,
      edges,
      turnsAtKm,
      countries,
      booths,
      heights,
    };
  }

  /** Adds the moves from `next` on that are in one cell, and gives the first that is not. */
  private *addInCell(graph: Graph, shapes: Shapes, moves: Move[], next: number): Steps<number> {
    for (const { cell } = moves[next]!; moves[next]?.cell === cell; next++) {
      const move = moves[next]!;
      const edgeKm = graph.metres[move.edge]! / 1000;
      const km = Math.abs(move.to - move.from) * edgeKm;
      if (km > 0 || this.line.length === 0) {
        this.addLine(lineOf(graph, shapes, move.edge), move, km);
        this.addFacts(graph, move, km);
        if (shapes.hasHeights) {
          this.addHeights(heightsOf(graph, shapes, move.edge), move, edgeKm);
        }
        this.lengthKm += km;
      }
      yield;
    }
    return next;
  }

  private addLine(line: Line, { from, to }: Move, km: number): void {
    if (Math.abs(to - from) < 1) {
      const whole = measureLine(line);
      const { lengthKm } = whole;
      line = sliceLine(whole, Math.min(from, to) * lengthKm, Math.max(from, to) * lengthKm);
    }
    if (to < from) {
      line.reverse();
    }
    if (this.line.length > 1 && isCorner(this.line.at(-2)!, line[0]!, line[1]!)) {
      this.turnsAtKm.push(this.lengthKm);
    }
    this.line[0] ??= line[0]!;
    const { kmAt } = this;
    const first = kmAt.length;
    let drawnKm = 0;
    for (let index = 1; index < line.length; index++) {
      this.line.push(line[index]!);
      kmAt.push((drawnKm += kmBetween(line[index - 1]!, line[index]!)));
    }
    // The line cuts the smallest bends, so it is stretched to the road's true length.
    for (let index = first; index < kmAt.length; index++) {
      kmAt[index] = this.lengthKm + km * (drawnKm ? kmAt[index]! / drawnKm : 1);
    }
  }

  private addFacts(graph: Graph, { edge, from, to }: Move, km: number): void {
    const { countryCode, ref, surface, kmPerHour, hasLimit } = graph.roads[graph.kinds[edge]!]!;
    const fromKm = this.lengthKm;
    const toKm = fromKm + km;
    const boardings = surface === 'ferry' ? shareOfEnds(graph, edge, FLAG.quay) : 0;
    const minutes =
      (km / kmPerHour) * 60 + (boardings * Math.abs(to - from) * BOARDING_SECONDS) / 60;
    this.edges.push({ fromKm, toKm, minutes, surface, ref, hasLimit });

    const run = this.countries.at(-1);
    if (countryCode && countryCode !== run?.countryCode) {
      this.countries.push({ countryCode, fromKm: run?.toKm ?? 0, toKm });
    } else if (run) {
      run.toKm = toKm;
    }
    const booth = km > 0 && to % 1 === 0 && graph.booths.get(graph.heads[2 * edge + 1 - to]!);
    if (booth) {
      this.booths.push({ ...booth, atKm: toKm });
    }
  }

  private addHeights(heights: Height[], { from, to }: Move, edgeKm: number): void {
    if (Math.abs(to - from) < 1 && heights.length > 0) {
      const [low, high] = [Math.min(from, to) * edgeKm, Math.max(from, to) * edgeKm];
      heights = [
        [low, heightAt(heights, low)],
        ...heights.filter(([km]) => km > low && km < high),
        [high, heightAt(heights, high)],
      ];
    }
    this.heights ??= [];
    for (const height of to < from ? heights.reverse() : heights) {
      height[0] = this.lengthKm + Math.abs(height[0] - from * edgeKm);
      if (height[0] > (this.heights.at(-1)?.[0] ?? -1)) {
        this.heights.push(height);
      }
    }
  }
}
