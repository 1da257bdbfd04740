import {
  ALONG_LIMITS,
  MAX_TILES_PER_SIZE,
  PLACES_TO_SAVE,
  type MapSizeRequest,
} from '@sulear/core/contract';
import {
  atSourceZooms,
  countTiles,
  decodePolyline,
  eachDistinctRange,
  measureLine,
  tileRangesOf,
  type TileBox,
  type TileRange,
} from '@sulear/core/geo';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { inSlices } from '../fair/caller.ts';
import type { DownloadSize } from '../fair/jobs.ts';
import { Refusal } from '../http/refusal.ts';
import type { CellFile } from '../map-data/cell-file.ts';
import type { PlacesService } from '../places/places.service.ts';
import type { Terrain } from './terrain.ts';
import type { TileRepository, Tileset } from './tile.repository.ts';

/** Gzipped. Trips of 350 to 7,700 km in South America gave 30 to 35. */
const BYTES_PER_PLACE = 33;

export class MapSizeService {
  constructor(
    private readonly tiles: TileRepository,
    private readonly terrain: Terrain,
    private readonly places: PlacesService,
    private readonly cells: CellFile,
  ) {}

  async measure(request: MapSizeRequest, hangUp: AbortSignal): Promise<DownloadSize> {
    if (this.tiles.isBlank) {
      throw new Refusal('unavailable', 'This server has no map tiles to save.');
    }
    const sources: [TileRepository, Tileset | null][] = [
      [this.tiles, this.tiles.tileset],
      [this.terrain, this.terrain.relief],
    ];
    const wanted = sources.map(([repository, tileset]) => ({
      repository,
      ranges: tileset
        ? eachDistinctRange(boxesOf(tileset, request.boxes), boxesOf(tileset, request.saved))
        : [],
    }));
    const places = await this.placesAlong(request.roads ?? [], hangUp);
    let tiles = 0;
    let bytes = 0;
    for (const { repository, ranges } of wanted) {
      await inSlices(columnsOf(ranges), hangUp, ([range, x]) => {
        tiles += range.maxY - range.minY + 1;
        bytes += repository.bytesInColumn(range, x);
      });
    }
    const { maxZoom } = this.tiles.tileset;
    const cellBytes = sumBy(uniq(request.cells ?? []), cell => this.cells.sizeOf(cell));
    const placeBytes = places * BYTES_PER_PLACE;
    return { tiles, bytes, placeBytes, cellBytes, cellBuild: this.cells.build, maxZoom };
  }

  private async placesAlong(roads: string[], hangUp: AbortSignal): Promise<number> {
    let km = 0;
    await inSlices(roads, hangUp, road => (km += measureLine(decodePolyline(road)).lengthKm));
    if (km > ALONG_LIMITS.lineKm) {
      throw new Refusal('too_large', `The roads add up to more than ${ALONG_LIMITS.lineKm} km.`);
    }
    let count = 0;
    for (const polyline of roads) {
      for (const wanted of PLACES_TO_SAVE) {
        count += (await this.places.along({ ...wanted, polyline }, hangUp)).length;
      }
    }
    return count;
  }
}

function boxesOf(tileset: Tileset, boxes: TileBox[] = []): TileBox[] {
  const stored = atSourceZooms(boxes, tileset);
  if (countTiles(stored.flatMap(tileRangesOf)) > MAX_TILES_PER_SIZE) {
    throw new Refusal('too_large', `The boxes add up to more than ${MAX_TILES_PER_SIZE} tiles.`);
  }
  return stored;
}

function* columnsOf(ranges: Iterable<TileRange>): Generator<[TileRange, x: number]> {
  for (const range of ranges) {
    for (let x = range.minX; x <= range.maxX; x++) {
      yield [range, x];
    }
  }
}
