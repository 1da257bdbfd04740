import { PLACE_KINDS, type Place, type PlaceKind, type PlaceOnLine } from '@sulear/core/contract';
import {
  bboxOf,
  kmBetween,
  sliceLine,
  widenBox,
  type Bbox,
  type LonLat,
  type MeasuredLine,
} from '@sulear/core/geo';
import type { Gazetteer, PlaceAround } from '@sulear/core/places';
import { byKm, type PlacesNear } from '@sulear/core/routing';
import Flatbush from 'flatbush';
import { nearestWithin } from './nearness.ts';
import { readPlaceFile, UNITS_PER_DEGREE, type PlaceFile } from './place-file.ts';

export interface IndexedPlace extends Place {
  /** 0 when unknown. */
  population: number;
}

/** A line is looked up in pieces at least this long: shorter ones cost more than they filter. */
const MIN_PIECE_KM = 20;

/** Every place of the map data, in memory. */
export class PlaceIndex implements PlacesNear {
  readonly gazetteer: Gazetteer<IndexedPlace>;
  private readonly trees = new Map<PlaceKind, { tree: Flatbush; firstId: number }>();

  static async load(file: string): Promise<PlaceIndex> {
    return new PlaceIndex(await readPlaceFile(file));
  }

  constructor(private readonly file: PlaceFile) {
    this.gazetteer = {
      index: file.nameIndex,
      placeAt: id => this.placeAt(id),
      kindAt: id => this.kindAt(id),
    };
    PLACE_KINDS.forEach((kind, code) => {
      const firstId = file.kinds.indexOf(code);
      const lastId = file.kinds.lastIndexOf(code);
      if (firstId >= 0) {
        const tree = new Flatbush(lastId - firstId + 1);
        for (let id = firstId; id <= lastId; id++) {
          tree.add(...this.positionOf(id));
        }
        tree.finish();
        this.trees.set(kind, { tree, firstId });
      }
    });
  }

  /** The places within `withinKm` of a line, each once, in order along it. */
  along(line: MeasuredLine, withinKm: number, kinds: readonly PlaceKind[]): PlaceOnLine[] {
    return [...this.eachAlong(line, withinKm, kinds)].filter(place => place !== null).sort(byKm);
  }

  /** The same in small steps and no order, with a null for each step that finds nothing. */
  *eachAlong(
    line: MeasuredLine,
    withinKm: number,
    kinds: readonly PlaceKind[],
  ): Generator<PlaceOnLine | null> {
    const pieceKm = Math.max(MIN_PIECE_KM, withinKm);
    const candidates = new Set<number>();
    for (let km = 0; km <= line.lengthKm; km += pieceKm) {
      const box = widenBox(bboxOf(sliceLine(line, km, km + pieceKm))!, withinKm);
      this.visitBox(box, kinds, id => candidates.add(id));
      yield null;
    }
    for (const id of candidates) {
      const projection = nearestWithin(line, this.positionOf(id), withinKm);
      yield projection && Object.assign(this.placeAt(id), projection);
    }
  }

  /** The places within `withinKm` of a position, nearest first. */
  around(position: LonLat, withinKm: number, kinds: readonly PlaceKind[]): PlaceAround[] {
    const found: PlaceAround[] = [];
    this.visitBox(widenBox([...position, ...position], withinKm), kinds, id => {
      const offKm = kmBetween(position, this.positionOf(id));
      if (offKm <= withinKm) {
        found.push(Object.assign(this.placeAt(id), { offKm }));
      }
    });
    return found.sort((a, b) => a.offKm - b.offKm);
  }

  private visitBox(box: Bbox, kinds: readonly PlaceKind[], visit: (id: number) => void): void {
    for (const kind of kinds) {
      const run = this.trees.get(kind);
      run?.tree.search(...box).forEach(item => visit(run.firstId + item));
    }
  }

  private positionOf(id: number): LonLat {
    return [this.file.lons[id]! / UNITS_PER_DEGREE, this.file.lats[id]! / UNITS_PER_DEGREE];
  }

  private kindAt(id: number): PlaceKind {
    return PLACE_KINDS[this.file.kinds[id]!]!;
  }

  private placeAt(id: number): IndexedPlace {
    const { names, populations, territories, territoryOfPlace } = this.file;
    const [lon, lat] = this.positionOf(id);
    const [countryCode, region] = territories[territoryOfPlace[id]!]!;
    const kind = this.kindAt(id);
    return { name: names[id]!, lat, lon, countryCode, kind, region, population: populations[id]! };
  }
}
