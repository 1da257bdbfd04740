import { toLonLat, type LonLat } from '../../geo/index.ts';
import { CLOSED_SPOT_KM, shutAt } from '../../itinerary/index.ts';
import type { Point } from '../../records/index.ts';
import { cellAt } from '../cells/grid.ts';
import { readCountryAt } from '../cells/read-places.ts';
import { ferriesOf, type Path } from '../path.ts';
import {
  asCourse,
  offRoadKmOf,
  VIA_REACH_KM,
  WIDE_SEARCH_KM,
  type FoundRoad,
  type LegQuestion,
  type Pin,
  type RoadSearch,
} from '../road.ts';
import type { Steps } from '../../steps/index.ts';
import { PathLayer } from './lay-path.ts';
import { Search, type Move, type SearchEnd, type SearchQuestion } from './search.ts';
import { isAllInReachSaved, nearestSnaps, snapsWithin, type Snap, type Work } from './snaps.ts';
import { Weights } from './weights.ts';

export type SavedRoad = Path & FoundRoad;

type Rules = Omit<SearchQuestion, 'ends'>;
/** Finds where a pin joins the roads, other than at the snaps that it is told to leave out. */
type Joiner = (isLeftOut: (snap: Snap) => boolean) => Promise<SearchEnd>;

/** A saved line can be this far from its road, so the nearer of two carriageways is not certain. */
const PIN = { slackKm: 0.04, weightPerKmOff: 1000 };
const VIA = { slackKm: VIA_REACH_KM, weightPerKmOff: 0 };

const KEPT_WITHIN_KM = {
  usual: [Infinity, 20, 5],
  roundClosure: [Infinity, WIDE_SEARCH_KM, 5],
  everywhere: [Infinity, Infinity, Infinity],
};
/** Roads that lead to fewer junctions than this are a scrap of the map, and a pin joins others. */
const LEAST_JUNCTIONS = 40;
const MOST_SCRAPS = 6;
/** A road this many times as long as one beyond the saved cells might be is not worth showing. */
const MOST_DETOUR = 3;

/** Finds the roads for one question in the saved cells. */
export class CellSearch implements RoadSearch<SavedRoad> {
  /** A search failed that more cells might have answered. */
  hasLackedCells = false;
  private readonly work: Work;

  constructor(work: Work) {
    this.work = work;
  }

  async countryAt(position: LonLat): Promise<string | null> {
    const cell = cellAt(position);
    const countries = await this.work.cells.countries(cell);
    return countries && this.work.run(readCountryAt(countries, cell, position));
  }

  shutPoints(road: SavedRoad, closed: readonly Point[]): Promise<Point[]> {
    function* steps(): Steps<Point[]> {
      const course = asCourse(road, road.countries);
      const points: (Point | null)[] = [];
      for (const spot of closed) {
        yield points.push(shutAt(course, spot));
      }
      return points.filter(point => point !== null);
    }
    return this.work.run(steps());
  }

  async find(question: LegQuestion): Promise<SavedRoad | null> {
    const { from, to, via = [] } = question;
    const weights = new Weights(question);
    const shut: Snap[] = [];
    for (const point of question.shut ?? []) {
      shut.push(...(await snapsWithin(this.work, toLonLat(point), CLOSED_SPOT_KM)));
    }
    const keptWithinKm = KEPT_WITHIN_KM[shut.length > 0 ? 'roundClosure' : 'usual'];

    const layer = new PathLayer();
    const viaAtKm: number[] = [];
    let start = this.joiner(from, PIN, weights);
    for (const [index, pin] of [...via, to].entries()) {
      const goal = this.joiner(pin, index < via.length ? VIA : PIN, weights);
      const found = await this.connect([start, goal], { weights, shut, keptWithinKm });
      if (!found) {
        return null;
      }
      await layer.add(this.work, found.moves);
      viaAtKm.push(layer.lengthKm);
      const { cell, edge } = found.moves.at(-1)!;
      const snaps = found.goal.snaps.filter(snap => snap.cell === cell && snap.edge === edge);
      start = async isLeftOut => ({ ...found.goal, snaps: snaps.filter(at => !isLeftOut(at)) });
    }
    const path = layer.finish();
    return {
      ...path,
      viaAtKm,
      maneuvers: ferriesOf(path).map(ride => ({ ...ride, ferry: true })),
      offRoadKm: offRoadKmOf(path, question),
    };
  }

  private joiner(pin: Pin, { slackKm, weightPerKmOff }: typeof PIN, weights: Weights): Joiner {
    const position = toLonLat(pin.joinNear ?? pin);
    const isDrivable = ({ road }: Snap): boolean =>
      (weights.allows(road, 0) || weights.allows(road, 1)) &&
      !(pin.onLand && road.surface === 'ferry');
    return async isLeftOut => {
      const isSaved = (await this.work.cells.graph(cellAt(position))) !== null;
      const suits = (snap: Snap): boolean => isDrivable(snap) && !isLeftOut(snap);
      const snaps = isSaved ? await nearestSnaps(this.work, position, slackKm, suits) : [];
      return { position, snaps, weightPerKmOff };
    };
  }

  /** Searches again wherever a failure does not yet show that there is no road. */
  private async connect(
    joiners: [Joiner, Joiner],
    rules: Rules,
  ): Promise<{ moves: Move[]; goal: SearchEnd } | null> {
    const scraps: ((snap: Snap) => boolean)[] = [];
    const join = (side: number): Promise<SearchEnd> =>
      joiners[side]!(snap => scraps.some(holds => holds(snap)));
    const ends: SearchQuestion['ends'] = [await join(0), await join(1)];
    for (const { position } of ends.filter(end => end.snaps.length === 0)) {
      this.hasLackedCells ||= !(await isAllInReachSaved(this.work, position));
    }
    while (ends.every(end => end.snaps.length > 0) && scraps.length <= MOST_SCRAPS) {
      const search = new Search(this.work, { ...rules, ends });
      const moves = await search.find();
      if (moves) {
        const leastKm = Math.min(...search.fronts.map(front => front.leastKmOutside));
        const isTooLong = leastKm < Infinity && (await this.kmOf(moves)) > MOST_DETOUR * leastKm;
        this.hasLackedCells ||= isTooLong;
        return isTooLong ? null : { moves, goal: ends[1] };
      }
      const side = search.fronts.findIndex(({ queue }) => queue.length === 0);
      const front = search.fronts[side]!;
      const leavesCells = front.leastKmOutside < Infinity;
      if (front.hasLeftRoadsOut) {
        rules = { ...rules, keptWithinKm: KEPT_WITHIN_KM.everywhere };
      } else if (leavesCells || front.wasBarred || front.settled >= LEAST_JUNCTIONS) {
        this.hasLackedCells ||= leavesCells;
        return null;
      } else {
        const { snaps } = ends[side]!;
        scraps.push(
          snap =>
            search.hasCovered(side, snap) ||
            snaps.some(({ cell, edge }) => cell === snap.cell && edge === snap.edge),
        );
        ends[side] = await join(side);
      }
    }
    return null;
  }

  private async kmOf(moves: Move[]): Promise<number> {
    let metres = 0;
    let graph = null;
    for (const [index, { cell, edge }] of moves.entries()) {
      graph = cell === moves[index - 1]?.cell ? graph : await this.work.cells.graph(cell);
      metres += graph?.metres[edge] ?? 0;
    }
    return metres / 1000;
  }
}
