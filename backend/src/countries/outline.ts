import { bboxOf, type Bbox, type Line, type LonLat } from '@sulear/core/geo';
import Flatbush from 'flatbush';

/** The border of one country: all its rings, packed, with their segments indexed on first use. */
export class Outline {
  readonly countryCode: string;
  readonly bbox: Bbox;
  /** Longitude and latitude in turn. Single precision is good to a metre; the data, to ten. */
  readonly #coordinates: Float32Array;
  /** Where each segment starts in `#coordinates`. */
  readonly #segmentStarts: Uint32Array;
  #index: Flatbush | undefined;

  constructor(countryCode: string, rings: Line[]) {
    const vertices = rings.reduce((count, ring) => count + ring.length, 0);
    this.countryCode = countryCode;
    this.bbox = bboxOf(([] as Line).concat(...rings))!;
    this.#coordinates = new Float32Array(vertices * 2);
    this.#segmentStarts = new Uint32Array(vertices - rings.length);
    let offset = 0;
    let segment = 0;
    for (const ring of rings) {
      for (let index = 0; index < ring.length; index++) {
        if (index < ring.length - 1) {
          this.#segmentStarts[segment++] = offset;
        }
        this.#coordinates[offset++] = ring[index]![0];
        this.#coordinates[offset++] = ring[index]![1];
      }
    }
  }

  /** A ray going east from inside leaves the country one time more than it enters. */
  contains(lon: number, lat: number): boolean {
    if (!this.overlaps([lon, lat, lon, lat])) {
      return false;
    }
    const crossed = this.#segmentsIn([lon, lat, 180, lat]).filter(
      ([x1, y1, x2, y2]) =>
        y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1),
    );
    return crossed.length % 2 === 1;
  }

  /** False only where the border is sure to stay outside the box. */
  mayEnter(box: Bbox): boolean {
    return this.overlaps(box) && this.#segmentsIn(box).length > 0;
  }

  /** Where the border cuts the way between two positions, as shares of that way. */
  cuts(from: LonLat, to: LonLat): number[] {
    const dx = to[0] - from[0];
    const dy = to[1] - from[1];
    return this.#segmentsIn(bboxOf([from, to])!).flatMap(([x1, y1, x2, y2]) => {
      const turn = dx * (y2 - y1) - dy * (x2 - x1);
      const alongWay = ((x1 - from[0]) * (y2 - y1) - (y1 - from[1]) * (x2 - x1)) / turn;
      const alongBorder = ((x1 - from[0]) * dy - (y1 - from[1]) * dx) / turn;
      return alongWay >= 0 && alongWay <= 1 && alongBorder >= 0 && alongBorder <= 1 ? alongWay : [];
    });
  }

  /** The lengths of the border that may touch a box. */
  linesIn(box: Bbox): Line[] {
    this.#index ??= this.#buildIndex();
    const lines: Line[] = [];
    for (const id of this.#index.search(...box).sort((a, b) => a - b)) {
      const [x1, y1, x2, y2] = this.#segment(id);
      const end = lines.at(-1)?.at(-1);
      if (end?.[0] !== x1 || end[1] !== y1) {
        lines.push([[x1, y1]]);
      }
      lines.at(-1)!.push([x2, y2]);
    }
    return lines;
  }

  overlaps(box: Bbox): boolean {
    const own = this.bbox;
    return box[0] <= own[2] && box[2] >= own[0] && box[1] <= own[3] && box[3] >= own[1];
  }

  #segmentsIn(box: Bbox): Segment[] {
    this.#index ??= this.#buildIndex();
    return this.#index.search(...box).map(id => this.#segment(id));
  }

  #segment(id: number): Segment {
    const at = this.#segmentStarts[id]!;
    const all = this.#coordinates;
    return [all[at]!, all[at + 1]!, all[at + 2]!, all[at + 3]!];
  }

  #buildIndex(): Flatbush {
    const index = new Flatbush(this.#segmentStarts.length, 16, Float32Array);
    for (let id = 0; id < index.numItems; id++) {
      const [x1, y1, x2, y2] = this.#segment(id);
      index.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
    }
    index.finish();
    return index;
  }
}

type Segment = [x1: number, y1: number, x2: number, y2: number];
