import { PLACE_KINDS, type PlaceKind } from '@sulear/core/contract';
import { toLonLat, type Bbox, type LonLat } from '@sulear/core/geo';
import { areTwins, SETTLEMENT_KINDS, type Gazetteer, type KnownPlace } from '@sulear/core/places';
import { PlaceFinder } from '@sulear/core/routing';
import { once } from 'es-toolkit/function/once';
import Flatbush from 'flatbush';
import { readPlaceFile, UNITS_PER_DEGREE, type PlaceFile } from './place-file.ts';

export interface IndexedPlace extends KnownPlace {
  /** 0 when unknown. */
  population: number;
}

const TWIN_REACH_KM = 10;

/** Every place of the map data, in memory. */
export class PlaceIndex extends PlaceFinder<number> {
  readonly gazetteer: Gazetteer<IndexedPlace>;
  /** Each is built on first use. */
  private readonly trees = new Map<PlaceKind, { tree: () => Flatbush; firstId: number }>();

  static async load(file: string): Promise<PlaceIndex> {
    return new PlaceIndex(await readPlaceFile(file));
  }

  constructor(private readonly file: PlaceFile) {
    super();
    this.gazetteer = {
      index: file.nameIndex,
      placeAt: id => this.placeAt(id),
      kindAt: id => this.kindAt(id),
      latAt: id => file.lats[id]! / UNITS_PER_DEGREE,
    };
    PLACE_KINDS.forEach((kind, code) => {
      const firstId = file.kinds.indexOf(code);
      const lastId = file.kinds.lastIndexOf(code);
      if (firstId >= 0) {
        this.trees.set(kind, { tree: once(() => this.treeOf(firstId, lastId)), firstId });
      }
    });
  }

  inBox(box: Bbox): IndexedPlace[] {
    const places: IndexedPlace[] = [];
    this.visitBox(box, PLACE_KINDS, id => places.push(this.placeAt(id)));
    return places;
  }

  /** The map's own record of a settlement or pass that another source has. */
  twinOf(place: KnownPlace): IndexedPlace | undefined {
    return this.around(toLonLat(place), TWIN_REACH_KM, [...SETTLEMENT_KINDS, 'pass']).find(other =>
      areTwins(place, other),
    );
  }

  protected visitBox(box: Bbox, kinds: readonly PlaceKind[], visit: (id: number) => void): void {
    for (const kind of kinds) {
      const run = this.trees.get(kind);
      run
        ?.tree()
        .search(...box)
        .forEach(item => visit(run.firstId + item));
    }
  }

  protected positionOf(id: number): LonLat {
    return [this.file.lons[id]! / UNITS_PER_DEGREE, this.file.lats[id]! / UNITS_PER_DEGREE];
  }

  private treeOf(firstId: number, lastId: number): Flatbush {
    const tree = new Flatbush(lastId - firstId + 1);
    for (let id = firstId; id <= lastId; id++) {
      tree.add(...this.positionOf(id));
    }
    tree.finish();
    return tree;
  }

  private kindAt(id: number): PlaceKind {
    return PLACE_KINDS[this.file.kinds[id]!]!;
  }

  protected placeAt(id: number): IndexedPlace {
    const { names, populations, fames, territories, territoryOfPlace } = this.file;
    const [lon, lat] = this.positionOf(id);
    const [countryCode, region] = territories[territoryOfPlace[id]!]!;
    const kind = this.kindAt(id);
    const population = populations[id]!;
    const place = { name: names[id]!, lat, lon, countryCode, kind, region, population };
    return fames[id] ? { ...place, fame: fames[id] / 10 } : place;
  }
}
