import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Tile, TileRange } from '@sulear/core/geo';
import type { MapData } from '../map-data/map-data.ts';
import { SettingsError } from '../settings/settings.ts';
import { withOsmCredit } from './attribution.ts';
import { MBTILES_SCHEMA, storedRow } from './mbtiles.ts';

export interface Tileset {
  minZoom: number;
  maxZoom: number;
  attribution: string;
}

/** Reads the .mbtiles file. With none, the map is blank and routes still draw on it. */
export class TileRepository implements OnApplicationShutdown {
  readonly isBlank: boolean;
  readonly tileset: Tileset;
  private readonly database: DatabaseSync;
  private readonly selectTile: StatementSync;
  private readonly sumColumn: StatementSync;

  constructor({ tilesFile }: MapData) {
    this.isBlank = tilesFile === null;
    try {
      this.database = new DatabaseSync(tilesFile ?? ':memory:', { readOnly: !this.isBlank });
      // Keeping the read lock spares each tile the system calls of taking it.
      this.database.exec(this.isBlank ? MBTILES_SCHEMA : 'PRAGMA locking_mode = EXCLUSIVE');
      this.selectTile = this.database.prepare(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      );
      this.sumColumn = this.database.prepare(
        `SELECT total(length(tile_data)) AS bytes FROM tiles
         WHERE zoom_level = ? AND tile_column = ? AND tile_row BETWEEN ? AND ?`,
      );
      this.tileset = this.readTileset();
    } catch (error) {
      throw new SettingsError(
        `MAP_TILES: ${tilesFile} is not an .mbtiles of vector tiles (${(error as Error).message})`,
      );
    }
  }

  onApplicationShutdown(): void {
    this.database.close();
  }

  find({ z, x, y }: Tile): Uint8Array | undefined {
    return this.selectTile.get(z, x, storedRow(z, y))?.tile_data as Uint8Array | undefined;
  }

  bytesInColumn({ zoom, minY, maxY }: TileRange, x: number): number {
    return this.sumColumn.get(zoom, x, storedRow(zoom, maxY), storedRow(zoom, minY))!
      .bytes as number;
  }

  private readTileset(): Tileset {
    const format = this.metadata('format') ?? 'pbf';
    if (format !== 'pbf') {
      throw new Error(`its format is ${format}`);
    }
    // A file cut from a deeper one often keeps that one's zooms in its metadata.
    return {
      minZoom: this.storedZoom('ASC'),
      maxZoom: this.storedZoom('DESC'),
      attribution: withOsmCredit(this.metadata('attribution')),
    };
  }

  private metadata(name: string): string | undefined {
    return this.database
      .prepare('SELECT value FROM metadata WHERE name = ?')
      .get(name)
      ?.value?.toString();
  }

  private storedZoom(order: 'ASC' | 'DESC'): number {
    const first = this.database.prepare(`SELECT zoom_level FROM tiles ORDER BY 1 ${order} LIMIT 1`);
    return Number(first.get()?.zoom_level ?? 0);
  }
}
