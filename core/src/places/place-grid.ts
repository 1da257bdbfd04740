import type { Place, PlaceKind } from '../contract/index.ts';
import { kmBetween, widenBox, type Bbox, type LonLat } from '../geo/index.ts';
import type { PlaceAround, PlacesAround } from './nearest-town.ts';

export type CountedPlace = Place & { population: number };

const SQUARES_PER_DEGREE = 4;

const squareOf = (degrees: number): number => Math.floor(degrees * SQUARES_PER_DEGREE);
const keyOf = (x: number, y: number): number => y * 360 * SQUARES_PER_DEGREE + x;

/** Places by position. Unlike a tree it is filled one place at a time, so a phone can pause. */
export class PlaceGrid implements PlacesAround {
  readonly places: CountedPlace[] = [];
  /** A number is a far cheaper key than a text made of numbers. */
  private readonly placesAtLat = new Map<number, CountedPlace[]>();
  private readonly squaresOfKind = new Map<PlaceKind, Map<number, CountedPlace[]>>();

  /** A place that it already has is left out. */
  add(place: CountedPlace): void {
    const abreast = this.placesAtLat.get(place.lat);
    if (abreast?.some(({ kind, lon }) => kind === place.kind && lon === place.lon)) {
      return;
    }
    this.placesAtLat.set(place.lat, abreast ? [...abreast, place] : [place]);
    this.addDistinct(place);
  }

  /** In place of `add`, for the places of another grid, which have no doubles among them. */
  addDistinct(place: CountedPlace): void {
    let squares = this.squaresOfKind.get(place.kind);
    if (!squares) {
      this.squaresOfKind.set(place.kind, (squares = new Map()));
    }
    const square = keyOf(squareOf(place.lon), squareOf(place.lat));
    const neighbours = squares.get(square);
    if (neighbours) {
      neighbours.push(place);
    } else {
      squares.set(square, [place]);
    }
    this.places.push(place);
  }

  inBox([west, south, east, north]: Bbox, kinds: readonly PlaceKind[]): CountedPlace[] {
    const found: CountedPlace[] = [];
    for (const squares of kinds.flatMap(kind => this.squaresOfKind.get(kind) ?? [])) {
      for (let y = squareOf(south); y <= squareOf(north); y++) {
        for (let x = squareOf(west); x <= squareOf(east); x++) {
          for (const place of squares.get(keyOf(x, y)) ?? []) {
            if (
              place.lon >= west &&
              place.lon <= east &&
              place.lat >= south &&
              place.lat <= north
            ) {
              found.push(place);
            }
          }
        }
      }
    }
    return found;
  }

  around(position: LonLat, withinKm: number, kinds: readonly PlaceKind[]): PlaceAround[] {
    return this.inBox(widenBox([...position, ...position], withinKm), kinds)
      .map(place => ({ ...place, offKm: kmBetween(position, [place.lon, place.lat]) }))
      .filter(({ offKm }) => offKm <= withinKm)
      .sort((a, b) => a.offKm - b.offKm);
  }
}

export function placeKey({ kind, lat, lon }: Place): string {
  return `${kind} ${lat} ${lon}`;
}
