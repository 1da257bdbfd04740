import Flatbush from 'flatbush';
import {
  countTiles,
  distinctTiles,
  tileRangesOf,
  type TileBox,
  type TileRange,
} from '../geo/index.ts';
import { groupBy } from '../itinerary/index.ts';

/** The tiles of some boxes, indexed once to be asked about often. */
export class SavedTiles {
  private readonly zooms = new Map<number, { ranges: TileRange[]; index: Flatbush }>();

  constructor(boxes: readonly TileBox[]) {
    for (const [zoom, ranges] of groupBy(distinctTiles(boxes), range => range.zoom)) {
      const index = new Flatbush(ranges.length);
      ranges.forEach(({ minX, minY, maxX, maxY }) => index.add(minX, minY, maxX, maxY));
      index.finish();
      this.zooms.set(zoom, { ranges, index });
    }
  }

  get isEmpty(): boolean {
    return this.zooms.size === 0;
  }

  /** Every tile of the box is saved, in one box or across several. */
  covers(box: TileBox): boolean {
    return tileRangesOf(box).every(range => this.countIn(range) === countTiles([range]));
  }

  /** Something of the box is saved at each of its zooms, so a part of it may be covered. */
  touches(box: TileBox): boolean {
    return tileRangesOf(box).every(range => this.countIn(range) > 0);
  }

  private countIn({ zoom, minX, minY, maxX, maxY }: TileRange): number {
    const saved = this.zooms.get(zoom);
    const found = saved?.index.search(minX, minY, maxX, maxY).map(at => saved.ranges[at]!) ?? [];
    return countTiles(
      found.map(range => ({
        zoom,
        minX: Math.max(minX, range.minX),
        minY: Math.max(minY, range.minY),
        maxX: Math.min(maxX, range.maxX),
        maxY: Math.min(maxY, range.maxY),
      })),
    );
  }
}
