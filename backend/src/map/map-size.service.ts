import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import {
  ALONG_LIMITS,
  MAX_TILES_PER_SIZE,
  PLACES_TO_SAVE,
  type MapSize,
  type MapSizeRequest,
} from '@sulear/core/contract';
import {
  countTiles,
  decodePolyline,
  distinctTiles,
  measureLine,
  tileRangesOf,
  type TileBox,
  type TileRange,
} from '@sulear/core/geo';
import { sumBy } from '@sulear/core/itinerary';
import { Refusal } from '../http/refusal.ts';
import { PlacesService } from '../places/places.service.ts';
import { MapService } from './map.service.ts';
import { TileRepository } from './tile.repository.ts';

/** How long a count may run before other requests get their turn. */
const TURN_MS = 4;

/** Gzipped. Trips of 350 to 7,700 km in South America gave 30 to 35. */
const BYTES_PER_PLACE = 33;

@Injectable()
export class MapSizeService {
  constructor(
    private readonly map: MapService,
    private readonly tiles: TileRepository,
    private readonly places: PlacesService,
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
      placeBytes: (await this.placesAlong(request.roads ?? [])) * BYTES_PER_PLACE,
      maxZoom: this.tiles.tileset.maxZoom,
    };
  }

  private async placesAlong(roads: string[]): Promise<number> {
    if (sumBy(roads, road => measureLine(decodePolyline(road)).lengthKm) > ALONG_LIMITS.lineKm) {
      throw new Refusal('too_large', `The roads add up to more than ${ALONG_LIMITS.lineKm} km.`);
    }
    let count = 0;
    for (const polyline of roads) {
      count += sumBy(PLACES_TO_SAVE, wanted => this.places.along({ ...wanted, polyline }).length);
      await setImmediate();
    }
    return count;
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
