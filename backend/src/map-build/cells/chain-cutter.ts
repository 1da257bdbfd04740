import { measureLine, positionAt, sliceLine, type Line, type MeasuredLine } from '@sulear/core/geo';
import {
  cellAt,
  cellBox,
  SIDE_STEPS,
  simplify,
  thinReadings,
  type CellEdge,
  type CellId,
  type CountryRun,
  type Junction,
  type KmRange,
} from '@sulear/core/routing';
import { atOnce } from '@sulear/core/steps';
import { sumBy } from 'es-toolkit/math/sumBy';
import { countryRuns } from '../../countries/index.ts';
import type { RoadFacts } from '../../map-data/road-facts.ts';
import type { Terrain } from '../../map/terrain.ts';
import { countriesOf } from './cell-countries.ts';
import type { Chain } from './chains.ts';
import { NODE_TYPE } from './graph-tile.ts';
import type { Crossroads } from './road-graph.ts';

/** Where a chain changes country or, with a side, cell. */
interface Cut {
  km: number;
  side?: number;
}

type End = Omit<Junction, 'height'>;

const LINE_LIMITS = { offKm: 0.03, shortening: 0.2 };
const HEIGHT_TOLERANCE_METRES = 25;

/** Cuts chains into edges that each lie in one cell and one country. */
export class ChainCutter {
  private lastKey = 0;
  /** By the two cells that a side lies between. */
  private readonly gateCounts = new Map<string, number>();
  private readonly soleCountries = new Map<CellId, string | null>();

  constructor(
    private readonly facts: RoadFacts,
    private readonly terrain: Terrain,
  ) {}

  *cut(chain: Chain): Generator<[CellId, CellEdge]> {
    const edges = chain.links.map(link => link.edge);
    const metres = sumBy(edges, edge => edge.metres);
    const kmPerHour = Math.round(metres / sumBy(edges, edge => edge.metres / edge.kmPerHour));
    const density = Math.round(sumBy(edges, edge => edge.density * edge.metres) / metres);
    const { whole, offGround } = layOut(chain);
    const sides = sideCuts(whole);
    let cell = cellAt(whole.line[0]!);
    const runs = this.countriesAlong(whole, sides.length === 0 ? cell : null);
    const borders = runs.slice(1).map((run): Cut => ({ km: run.fromKm }));
    const cuts = [...sides, ...borders].sort((a, b) => a.km - b.km);

    let from = this.endAt(chain.from);
    let fromKm = 0;
    for (const cut of [...cuts, null]) {
      const toKm = cut?.km ?? whole.lengthKm;
      const to = cut ? this.endAtCut(whole, cut, cell) : this.endAt(chain.to);
      const share = cuts.length > 0 ? (toKm - fromKm) / whole.lengthKm : 1;
      const piece = cuts.length > 0 ? measureLine(sliceLine(whole, fromKm, toKm)) : whole;
      const aloft = offGround
        .filter(range => range.toKm > fromKm && range.fromKm < toKm)
        .map(range => ({
          fromKm: range.fromKm - fromKm,
          toKm: range.toKm < toKm ? range.toKm - fromKm : Infinity,
        }));
      const ground = this.terrain.isBlank ? [] : this.terrain.heightsAlong(piece, aloft);
      const heights = ground[0] ? atOnce(thinReadings(ground, HEIGHT_TOLERANCE_METRES)) : [];
      const heightAt = (km: number): number | null => heights.find(at => at[0] === km)?.[1] ?? null;
      const run = runs.findLast(({ fromKm: km }) => km <= fromKm);
      const edge: CellEdge = {
        from: { ...from, height: heightAt(0) },
        to: { ...to, height: heightAt(piece.lengthKm) },
        road: { ...chain.kind, countryCode: run?.countryCode ?? null, kmPerHour },
        metres: Math.round(piece.lengthKm * 1000),
        density,
        penalty: Math.round(chain.penalty * share),
        bends: atOnce(simplify(piece, LINE_LIMITS)).slice(1, -1),
        heights: heights.filter(([km]) => km > 0 && km < piece.lengthKm),
      };
      yield [cell, edge];
      from = to.gate ? { ...to, gate: { ...to.gate, side: to.gate.side ^ 1 } } : to;
      cell += to.gate ? SIDE_STEPS[to.gate.side]! : 0;
      fromKm = toKm;
    }
  }

  private endAt({ id, node: { position, type } }: Crossroads): End {
    const isBorderPost = type === NODE_TYPE.borderControl;
    return { key: id, position, isBorderPost, booth: this.facts.boothAt(position) };
  }

  private endAtCut(whole: MeasuredLine, { km, side }: Cut, cell: CellId): End {
    const end = { key: --this.lastKey, position: positionAt(whole, km) };
    if (side === undefined) {
      return end;
    }
    const between = [cell, cell + SIDE_STEPS[side]!].sort().join();
    const number = this.gateCounts.get(between) ?? 0;
    this.gateCounts.set(between, number + 1);
    return { ...end, gate: { side, number } };
  }

  /** Most chains lie within one cell that no border crosses, and need no look-up of their own. */
  private countriesAlong(whole: MeasuredLine, cell: CellId | null): CountryRun[] {
    if (cell !== null && !this.soleCountries.has(cell)) {
      const { countries } = countriesOf(cell);
      this.soleCountries.set(cell, countries.length === 1 ? countries[0]!.countryCode : null);
    }
    const countryCode = cell !== null && this.soleCountries.get(cell);
    return countryCode ? [{ countryCode, fromKm: 0, toKm: whole.lengthKm }] : countryRuns(whole);
  }
}

function layOut({ links }: Chain): { whole: MeasuredLine; offGround: KmRange[] } {
  const line: Line = [];
  const vertices = [0];
  for (const { edge } of links) {
    line.pop();
    vertices.push(line.push(...edge.line()) - 1);
  }
  const whole = measureLine(line);
  const kmAt = (link: number): number => whole.kmAt[vertices[link]!]!;
  const offGround = links.flatMap((link, index) =>
    link.offGround ? { fromKm: kmAt(index), toKm: kmAt(index + 1) } : [],
  );
  return { whole, offGround };
}

/** Each place where a line goes from a cell to the next. One through a corner gives two. */
function sideCuts({ line, kmAt }: MeasuredLine): Cut[] {
  const cuts: Cut[] = [];
  let cell = cellAt(line[0]!);
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1]!, line[index]!];
    while (cell !== cellAt(to)) {
      const [here, there] = [cellBox(cell), cellBox(cellAt(to))];
      const [across, up] = ([0, 1] as const).map(axis => {
        const step = Number(there[axis] > here[axis]);
        const share = (here[axis] + step - from[axis]) / (to[axis] - from[axis]);
        return { side: 2 * axis + step, share: there[axis] === here[axis] ? Infinity : share };
      });
      const { side, share } = across!.share < up!.share ? across! : up!;
      const km = kmAt[index - 1]! + share * (kmAt[index]! - kmAt[index - 1]!);
      cuts.push({ km: Math.min(km, kmAt[index]!), side });
      cell += SIDE_STEPS[side]!;
    }
  }
  return cuts;
}
