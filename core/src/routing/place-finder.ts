import type { Place, PlaceKind, PlaceOnLine } from '../contract/index.ts';
import {
  nearestWithin,
  bboxOf,
  kmBetween,
  sliceLine,
  widenBox,
  type Bbox,
  type LonLat,
  type MeasuredLine,
} from '../geo/index.ts';
import type { PlaceAround } from '../places/index.ts';
import type { PlacesNear } from './path.ts';

/** A line is looked up in pieces at least this long: shorter ones cost more than they filter. */
const MIN_PIECE_KM = 20;

/** Finds the places near a line or a position, in any store that can list those in a box. */
export abstract class PlaceFinder<Id> implements PlacesNear {
  *eachAlong(
    line: MeasuredLine,
    withinKm: number,
    kinds: readonly PlaceKind[],
  ): Generator<PlaceOnLine | null> {
    const pieceKm = Math.max(MIN_PIECE_KM, withinKm);
    const candidates = new Set<Id>();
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

  protected abstract visitBox(
    box: Bbox,
    kinds: readonly PlaceKind[],
    visit: (id: Id) => void,
  ): void;

  protected abstract positionOf(id: Id): LonLat;

  /** A new object each time. */
  protected abstract placeAt(id: Id): Place & { population: number };
}
