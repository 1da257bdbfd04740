import type { LegAnswer } from '../../contract/index.ts';
import { toLonLat } from '../../geo/index.ts';
import type { Point } from '../../records/index.ts';
import { CellCache, DamagedCell, type CellStore } from '../cells/cell-cache.ts';
import type { SavedPlace } from '../cells/contents.ts';
import { cellAt, cellsNear, type CellId } from '../cells/grid.ts';
import { CellPlaces } from '../cells/read-places.ts';
import { roadLines, type RoadLine } from '../cells/read-roads.ts';
import { describePath } from '../describe-path.ts';
import { withLeastGravel } from '../least-gravel.ts';
import { findOpenRoad } from '../open-road.ts';
import { roundKm } from '../path.ts';
import { standingStill, staysPut, type LegQuestion } from '../road.ts';
import { Cancelled, Pacer, stopIfCancelled, type Signal } from '../../steps/index.ts';
import { CellSearch, type SavedRoad } from './cell-search.ts';
import type { Work } from './snaps.ts';

export type SavedQuestion = Pick<
  LegQuestion,
  'from' | 'to' | 'vehicle' | 'avoid' | 'via' | 'closed'
>;
/** `outside` means that more cells might give a road, and `noRoad` that they would not. */
export type SavedAnswer = LegAnswer | { state: 'outside' | 'damaged' | 'cancelled' };

const CACHE_BYTES = 48 * 2 ** 20;
/** As far from its road as a leg looks for a post, a pass or a village to name something by. */
const PLACES_WITHIN_KM = 30;

/** The roads, places and countries in the saved cells of one build. */
export class SavedRoads {
  private readonly pacer = new Pacer();
  private readonly cells: CellCache;

  constructor(store: CellStore, cacheBytes = CACHE_BYTES) {
    this.cells = new CellCache(store, this.pacer, cacheBytes);
  }

  /** The leg that the server would give, as nearly as the saved roads allow. Its `build` is null. */
  async route(question: SavedQuestion, signal?: Signal): Promise<SavedAnswer> {
    try {
      const work = this.work(signal);
      return await withLeastGravel(
        question,
        asked => findLeg(work, asked),
        leg => (leg.state === 'ok' ? leg : undefined),
      );
    } catch (error) {
      return { state: error instanceof Cancelled ? 'cancelled' : ifDamaged('damaged')(error) };
    }
  }

  /** Null where no cell is saved, and far out at sea. */
  countryAt(point: Point): Promise<string | null> {
    return new CellSearch(this.work()).countryAt(toLonLat(point)).catch(ifDamaged(null));
  }

  async placesIn(cell: CellId): Promise<SavedPlace[]> {
    const places = await this.cells.places(cell).catch(ifDamaged(null));
    return [...(places?.values() ?? [])].flat();
  }

  async linesIn(cell: CellId): Promise<RoadLine[]> {
    const roads = await this.cells.roads(cell).catch(ifDamaged(null));
    return roads ? this.pacer.run(roadLines(roads.graph, roads.shapes)) : [];
  }

  private work(signal?: Signal): Work {
    const check = (): void => stopIfCancelled(signal);
    check();
    return {
      cells: this.cells,
      run: steps => {
        check();
        return this.pacer.run(steps, check);
      },
    };
  }
}

function ifDamaged<const Answer>(answer: Answer): (error: unknown) => Answer {
  return error => {
    if (error instanceof DamagedCell) {
      return answer;
    }
    throw error;
  };
}

async function findLeg(work: Work, question: SavedQuestion): Promise<SavedAnswer> {
  const { from, to, vehicle } = question;
  const search = new CellSearch(work);
  for (const pin of [from, to]) {
    if (!(await work.cells.countries(cellAt(toLonLat(pin))))) {
      return { state: 'outside' };
    }
  }
  const fromCountry = await search.countryAt(toLonLat(from));
  const toCountry = await search.countryAt(toLonLat(to));
  const road = staysPut(question)
    ? emptyRoad(from, fromCountry)
    : await findOpenRoad(search, question);
  if (!road?.countries.length) {
    return search.hasLackedCells ? { state: 'outside' } : { state: 'noRoad', build: null };
  }
  const places = new CellPlaces();
  for (const cell of cellsNear([road], PLACES_WITHIN_KM)) {
    places.cells.set(cell, await work.cells.places(cell));
  }
  return {
    ...(await work.run(describePath(road, places, { vehicle, fromCountry, toCountry }))),
    offRoadKm: { from: roundKm(road.offRoadKm.from), to: roundKm(road.offRoadKm.to) },
    build: null,
  };
}

function emptyRoad(point: Point, countryCode: string | null): SavedRoad {
  return {
    ...standingStill(point),
    edges: [],
    booths: [],
    heights: null,
    countries: countryCode ? [{ countryCode, fromKm: 0, toKm: 0 }] : [],
  };
}
