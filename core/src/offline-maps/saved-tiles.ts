import Flatbush from 'flatbush';
import { tileRangesOf, type TileBox, type TileRange } from '../geo/index.ts';

/** Equal keys stand for equal tiles. */
type Box = TileBox & { key?: string };

/** A box's ranges, each at the index of its zoom. */
type RangesByZoom = (TileRange | undefined)[];

/** The part that a range takes of the square world map, from 0 to 1. */
function extentOf({ zoom, minX, minY, maxX, maxY }: TileRange): [number, number, number, number] {
  const side = 1 << zoom;
  return [minX / side, minY / side, (maxX + 1) / side, (maxY + 1) / side];
}

function meets(a: TileRange, b: TileRange | undefined): b is TileRange {
  return (
    b !== undefined && a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY
  );
}

/** Takes the first box that meets the range out of it, and asks the later ones for each side left. */
function isFilled(range: TileRange, boxes: RangesByZoom[], first = 0): boolean {
  const { zoom, minX, minY, maxX, maxY } = range;
  for (let at = first; at < boxes.length; at++) {
    const saved = boxes[at]![zoom];
    if (meets(range, saved)) {
      const left = minX < saved.minX ? saved.minX : minX;
      const right = maxX > saved.maxX ? saved.maxX : maxX;
      const has = (side: Partial<TileRange>): boolean =>
        isFilled({ ...range, ...side }, boxes, at + 1);
      return (
        (left === minX || has({ maxX: left - 1 })) &&
        (right === maxX || has({ minX: right + 1 })) &&
        (saved.minY <= minY || has({ minX: left, maxX: right, maxY: saved.minY - 1 })) &&
        (saved.maxY >= maxY || has({ minX: left, maxX: right, minY: saved.maxY + 1 }))
      );
    }
  }
  return false;
}

/** The tiles of some boxes, indexed once to be asked about often. */
export class SavedTiles {
  private readonly boxes: RangesByZoom[] = [];
  private readonly index: Flatbush | null = null;
  private readonly keys: Set<string | undefined>;

  constructor(boxes: readonly Box[]) {
    this.keys = new Set(boxes.map(box => box.key));
    const withTiles = boxes.map(tileRangesOf).filter(ranges => ranges.length > 0);
    if (withTiles.length > 0) {
      this.index = new Flatbush(withTiles.length);
      for (const ranges of withTiles) {
        this.index.add(...extentOf(ranges[0]!));
        this.boxes.push([...Array<undefined>(ranges[0]!.zoom), ...ranges]);
      }
      this.index.finish();
    }
  }

  get isEmpty(): boolean {
    return this.index === null;
  }

  /** Every tile of the box is saved, in one box or across several. */
  covers(box: Box): boolean {
    return (box.key !== undefined && this.keys.has(box.key)) || this.atEveryZoom(box, isFilled);
  }

  /** Something of the box is saved at each of its zooms, so a part of it may be covered. */
  touches(box: TileBox): boolean {
    return this.atEveryZoom(box, (range, near) =>
      near.some(saved => meets(range, saved[range.zoom])),
    );
  }

  private atEveryZoom(
    box: TileBox,
    holds: (range: TileRange, near: RangesByZoom[]) => boolean,
  ): boolean {
    // The deepest zoom is the likeliest to be missing.
    const ranges = tileRangesOf(box).reverse();
    const found = ranges[0] && this.index?.search(...extentOf(ranges[0]));
    const near = found?.map(at => this.boxes[at]!) ?? [];
    return ranges.every(range => holds(range, near));
  }
}
