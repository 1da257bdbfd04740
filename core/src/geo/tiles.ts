import type { Bbox } from './bbox.ts';
import { RADIANS_PER_DEGREE, type LonLat } from './distance.ts';

/** What MapLibre's offline manager saves: the tiles that touch a box, at each zoom of a range. */
export interface TileBox {
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
}

/** A rectangle of web-mercator tiles, ends included. Rows count from the north. */
export interface TileRange {
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
}

type Rows = [first: number, last: number];

export const MAX_ZOOM = 22;
const USUAL_TILE_SIZE = 512;

function tileIndex(shareOfWorld: number, zoom: number): number {
  const side = 2 ** zoom;
  return Math.max(0, Math.min(side - 1, Math.floor(shareOfWorld * side)));
}

/** Where a position lies on the square world map, from 0 to 1 eastwards and southwards. */
export function mercatorOf([lon, lat]: LonLat): [x: number, y: number] {
  return [(lon + 180) / 360, 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

export function tileRange([west, south, east, north]: Bbox, zoom: number): TileRange {
  const [left, top] = mercatorOf([west, north]);
  const [right, bottom] = mercatorOf([east, south]);
  return {
    zoom,
    minX: tileIndex(left, zoom),
    minY: tileIndex(top, zoom),
    maxX: tileIndex(right, zoom),
    maxY: tileIndex(bottom, zoom),
  };
}

/**
 * The boxes at the zooms that MapLibre saves of one source: none that the source lacks, and one
 * deeper than asked where its tiles are half the usual size.
 */
export function atSourceZooms(
  boxes: readonly TileBox[],
  source: { minZoom: number; maxZoom: number; tileSize?: number },
): TileBox[] {
  const deeper = Math.log2(USUAL_TILE_SIZE / (source.tileSize ?? USUAL_TILE_SIZE));
  return boxes.map(({ bbox, minZoom, maxZoom }) => ({
    bbox,
    minZoom: Math.max(minZoom + deeper, source.minZoom),
    maxZoom: Math.min(maxZoom + deeper, source.maxZoom),
  }));
}

/** One range for each zoom of the box. */
export function tileRangesOf({ bbox, minZoom, maxZoom }: TileBox): TileRange[] {
  const { minX, minY, maxX, maxY } = tileRange(bbox, maxZoom);
  const ranges: TileRange[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const up = maxZoom - zoom;
    ranges.push({ zoom, minX: minX >> up, minY: minY >> up, maxX: maxX >> up, maxY: maxY >> up });
  }
  return ranges;
}

function tileRangesAt(boxes: readonly TileBox[], zoom: number): TileRange[] {
  return boxes
    .filter(box => box.minZoom <= zoom && zoom <= box.maxZoom)
    .map(box => tileRange(box.bbox, zoom));
}

/** Gives the merged rows that the ranges hold in a column. Columns must be asked west to east. */
function columnSweep(ranges: TileRange[]): (x: number) => Rows[] {
  const ahead = [...ranges].sort((a, b) => b.minX - a.minX);
  let open: TileRange[] = [];
  return x => {
    while (ahead.length > 0 && ahead[ahead.length - 1]!.minX <= x) {
      open.push(ahead.pop()!);
    }
    open = open.filter(range => range.maxX >= x).sort((a, b) => a.minY - b.minY);
    const merged: Rows[] = [];
    for (const { minY, maxY } of open) {
      const previous = merged[merged.length - 1];
      if (previous && minY <= previous[1] + 1) {
        previous[1] = Math.max(previous[1], maxY);
      } else {
        merged.push([minY, maxY]);
      }
    }
    return merged;
  };
}

function subtractRows(kept: Rows[], holes: Rows[]): Rows[] {
  const left: Rows[] = [];
  let next = 0;
  for (const [first, last] of kept) {
    let from = first;
    for (let hole = holes[next]; hole && hole[0] <= last; hole = holes[++next]) {
      if (hole[0] > from) {
        left.push([from, hole[0] - 1]);
      }
      from = Math.max(from, hole[1] + 1);
      if (hole[1] > last) {
        break;
      }
    }
    if (from <= last) {
      left.push([from, last]);
    }
  }
  return left;
}

/**
 * The tiles of `boxes` that no box of `except` holds, as ranges that do not overlap.
 * The cost follows the number of boxes, however many tiles they hold.
 */
export function distinctTiles(
  boxes: readonly TileBox[],
  except: readonly TileBox[] = [],
): TileRange[] {
  return [...eachDistinctRange(boxes, except)];
}

/** The same, one range at a time: boxes that cross like a grid make millions. */
export function* eachDistinctRange(
  boxes: readonly TileBox[],
  except: readonly TileBox[],
): Generator<TileRange> {
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    const wanted = tileRangesAt(boxes, zoom);
    const unwanted = wanted.length > 0 ? tileRangesAt(except, zoom) : [];
    const sides = [...wanted, ...unwanted].flatMap(range => [range.minX, range.maxX + 1]);
    const edges = [...new Set(sides)].sort((a, b) => a - b);
    const wantedRows = columnSweep(wanted);
    const unwantedRows = columnSweep(unwanted);
    for (let index = 1; index < edges.length; index++) {
      const minX = edges[index - 1]!;
      for (const [minY, maxY] of subtractRows(wantedRows(minX), unwantedRows(minX))) {
        yield { zoom, minX, minY, maxX: edges[index]! - 1, maxY };
      }
    }
  }
}

export function countTiles(ranges: readonly TileRange[]): number {
  return ranges.reduce(
    (sum, { minX, minY, maxX, maxY }) => sum + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

export function* eachTile(ranges: readonly TileRange[]): Generator<Tile> {
  for (const { zoom, minX, minY, maxX, maxY } of ranges) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        yield { z: zoom, x, y };
      }
    }
  }
}
