import { bboxOf, type Bbox, type Line, type LonLat } from '@sulear/core/geo';
import { sumBy } from 'es-toolkit/math/sumBy';
import Flatbush from 'flatbush';

export interface Country {
  countryCode: string;
  bbox: Bbox;
  /** Where each ring's first and last vertices are in the world's coordinates. */
  rings: [first: number, last: number][];
}

type Segment = [x1: number, y1: number, x2: number, y2: number];

/** The border of one country, whose segments are indexed on first use. */
export class Outline {
  readonly countryCode: string;
  readonly bbox: Bbox;
  readonly #rings: Country['rings'];
  /** Longitude and latitude in turn. Single precision is good to a metre; the data, to ten. */
  readonly #coordinates: Float32Array;
  #index: { tree: Flatbush; starts: Uint32Array } | undefined;

  constructor({ countryCode, bbox, rings }: Country, coordinates: Float32Array) {
    this.countryCode = countryCode;
    this.bbox = bbox;
    this.#rings = rings;
    this.#coordinates = coordinates;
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
    const lines: Line[] = [];
    for (const start of this.#startsIn(box).sort((a, b) => a - b)) {
      const [x1, y1, x2, y2] = this.#segmentAt(start);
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
    return this.#startsIn(box).map(start => this.#segmentAt(start));
  }

  /** Where each segment that may touch the box starts in the coordinates. */
  #startsIn(box: Bbox): number[] {
    const { tree, starts } = (this.#index ??= this.#buildIndex());
    return tree.search(...box).map(id => starts[id]!);
  }

  #segmentAt(start: number): Segment {
    const all = this.#coordinates;
    return [all[start]!, all[start + 1]!, all[start + 2]!, all[start + 3]!];
  }

  #buildIndex(): { tree: Flatbush; starts: Uint32Array } {
    const starts = new Uint32Array(sumBy(this.#rings, ([first, last]) => (last - first) / 2));
    const tree = new Flatbush(starts.length, 16, Float32Array);
    for (const [first, last] of this.#rings) {
      for (let start = first; start < last; start += 2) {
        const [x1, y1, x2, y2] = this.#segmentAt(start);
        const id = tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
        starts[id] = start;
      }
    }
    tree.finish();
    return { tree, starts };
  }
}
