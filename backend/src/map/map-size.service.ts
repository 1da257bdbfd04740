import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { MAX_TILES_PER_SIZE, type MapSize, type MapSizeRequest } from '@sulear/core/contract';
import {
  countTiles,
  distinctTiles,
  tileRangesOf,
  type TileBox,
  type TileRange,
} from '@sulear/core/geo';
import { Refusal } from '../http/refusal.ts';
import { MapService } from './map.service.ts';
import { TileRepository } from './tile.repository.ts';

/** How long a count may run before other requests get their turn. */
const TURN_MS = 4;

@Injectable()
export class MapSizeService {
  constructor(
    private readonly map: MapService,
    private readonly tiles: TileRepository,
  ) {}

  async measure(request: MapSizeRequest): Promise<MapSize> {
    if (this.tiles.isBlank) {
      throw new Refusal('unavailable', 'This server has no map tiles to save.');
    }
    const boxes = this.atStoredZooms(request.boxes);
    const saved = this.atStoredZooms(request.saved ?? []);
    const ranges = distinctTiles(boxes, saved);
    return {
      tiles: countTiles(ranges),
      bytes: await this.bytesIn(ranges),
      styleBytes: this.map.styleBytes(),
      maxZoom: this.tiles.tileset.maxZoom,
    };
  }

  /** MapLibre asks for no tile outside the style's zoom range. */
  private atStoredZooms(boxes: TileBox[]): TileBox[] {
    const { minZoom, maxZoom } = this.tiles.tileset;
    const stored = boxes.map(box => ({
      bbox: box.bbox,
      minZoom: Math.max(box.minZoom, minZoom),
      maxZoom: Math.min(box.maxZoom, maxZoom),
    }));
    if (countTiles(stored.flatMap(tileRangesOf)) > MAX_TILES_PER_SIZE) {
      throw new Refusal('too_large', `The boxes add up to more than ${MAX_TILES_PER_SIZE} tiles.`);
    }
    return stored;
  }

  private async bytesIn(ranges: TileRange[]): Promise<number> {
    let bytes = 0;
    let turnStart = performance.now();
    for (const range of ranges) {
      for (let x = range.minX; x <= range.maxX; x++) {
        bytes += this.tiles.bytesInColumn(range, x);
        if (performance.now() - turnStart > TURN_MS) {
          await setImmediate();
          turnStart = performance.now();
        }
      }
    }
    return bytes;
  }
}
