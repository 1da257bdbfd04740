import type { Height } from '@sulear/core/contract';
import { mercatorOf, positionAt, type LonLat, type MeasuredLine } from '@sulear/core/geo';
import type { KmRange } from '@sulear/core/routing';
import { clamp } from 'es-toolkit/math/clamp';
import { LRUCache } from 'lru-cache';
import { decodeTerrarium, encodeTerrarium, isWholePng, TILE_PIXELS } from './terrarium.ts';
import { TileRepository, type TileKind, type Tileset } from './tile.repository.ts';

const TERRARIUM: TileKind = {
  setting: 'MAP_TERRAIN',
  name: 'Terrarium heights',
  format: 'png',
  // The sea has no tiles. MapLibre shades a tile's edge from its neighbours, so it gets flat ones.
  absent: encodeTerrarium(new Int16Array(TILE_PIXELS ** 2)),
};

/** Each zoom more would make a saved map's relief four times as large. */
const DEEPEST_SHADED_ZOOM = 9;
/** 128 KB each. */
const DECODED_TILES_KEPT = 768;
const KM_BETWEEN_HEIGHTS = 0.5;
const EARTHLY_METRES = { least: -11_000, most: 9000 };

/** The heights of MAP_TERRAIN. Blank when that is not set. */
export class Terrain extends TileRepository {
  /** The tiles that shade the map, or null for none. */
  readonly relief: Tileset | null;
  private readonly tilesPerSide = 2 ** this.tileset.maxZoom;
  private readonly decoded = new LRUCache<number, Int16Array>({ max: DECODED_TILES_KEPT });

  constructor(file: string | null) {
    super(file, TERRARIUM);
    const { minZoom, maxZoom } = this.tileset;
    const shadedZoom = clamp(DEEPEST_SHADED_ZOOM, minZoom, maxZoom);
    this.relief = this.isBlank
      ? null
      : { ...this.tileset, maxZoom: shadedZoom, tileSize: TILE_PIXELS };
  }

  /** Reads the whole file, and throws if it is damaged or its pictures are not heights. */
  verified(): this {
    try {
      let sample: Uint8Array | undefined;
      for (const { z, x, y, body } of this.everyTile()) {
        if (!body || !isWholePng(body)) {
          throw new Error(`tile ${z}/${x}/${y} is damaged, or is not a PNG`);
        }
        sample = body;
      }
      if (sample) {
        requireHeights(decodeTerrarium(sample));
      } else if (!this.isBlank) {
        throw new Error('it has no tiles');
      }
      return this;
    } catch (error) {
      throw this.unusableFile(error);
    }
  }

  /** In metres, from the four pixels round the position. The sea floor reads as sea level. */
  heightAt(position: LonLat): number {
    const pixels = this.tilesPerSide * TILE_PIXELS;
    const [east, south] = mercatorOf(position);
    const x = clamp(east * pixels - 0.5, 0, pixels - 2);
    const y = clamp(south * pixels - 0.5, 0, pixels - 2);
    const left = Math.floor(x);
    const top = Math.floor(y);
    const above = mix(this.pixel(left, top), this.pixel(left + 1, top), x - left);
    const below = mix(this.pixel(left, top + 1), this.pixel(left + 1, top + 1), x - left);
    return Math.max(0, mix(above, below, y - top));
  }

  /** The ground is read only where the road is on it, so tunnels and bridges are straight lines. */
  heightsAlong(road: MeasuredLine, offGround: readonly KmRange[]): Height[] {
    const grounded: KmRange[] = [{ fromKm: 0, toKm: road.lengthKm }];
    for (const { fromKm, toKm } of offGround) {
      grounded.at(-1)!.toKm = fromKm;
      grounded.push({ fromKm: toKm, toKm: road.lengthKm });
    }
    const heights: Height[] = [];
    for (const { fromKm, toKm } of grounded.filter(range => range.toKm > range.fromKm)) {
      for (let km = fromKm; km < toKm; km += KM_BETWEEN_HEIGHTS) {
        heights.push([km, this.heightAt(positionAt(road, km))]);
      }
      heights.push([toKm, this.heightAt(positionAt(road, toKm))]);
    }
    return heights;
  }

  private pixel(x: number, y: number): number {
    const column = Math.floor(x / TILE_PIXELS);
    const row = Math.floor(y / TILE_PIXELS);
    const key = row * this.tilesPerSide + column;
    let heights = this.decoded.get(key);
    if (!heights) {
      heights = decodeTerrarium(this.find({ z: this.tileset.maxZoom, x: column, y: row })!);
      this.decoded.set(key, heights);
    }
    return heights[(y % TILE_PIXELS) * TILE_PIXELS + (x % TILE_PIXELS)]!;
  }
}

function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

function requireHeights(heights: Int16Array): void {
  const median = heights.sort()[heights.length >> 1]!;
  if (median < EARTHLY_METRES.least || median > EARTHLY_METRES.most) {
    throw new Error(`a tile reads as ${median} m, so it is a picture or Mapbox's Terrain-RGB`);
  }
}
