import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Tile, TileRange } from '@sulear/core/geo';
import { SettingsError } from '../settings/settings.ts';
import { MBTILES_SCHEMA, storedRow, type StoredTile } from './mbtiles.ts';

export interface Tileset {
  minZoom: number;
  maxZoom: number;
  attribution: string;
  /** In pixels, for pictures. */
  tileSize?: number;
}

export interface TileKind {
  /** The setting that names a file of them. */
  setting: string;
  name: string;
  format: string;
  /** Served in place of a tile that the file lacks. */
  absent?: Uint8Array;
}

const VECTOR: TileKind = { setting: 'MAP_TILES', name: 'vector tiles', format: 'pbf' };

/** Reads an .mbtiles file. With none, the map is blank and routes still draw on it. */
export class TileRepository implements OnApplicationShutdown {
  readonly isBlank: boolean;
  readonly tileset: Tileset;
  private readonly database: DatabaseSync;
  private readonly selectTile: StatementSync;
  private readonly sumColumn: StatementSync;

  constructor(
    private readonly file: string | null,
    private readonly kind = VECTOR,
  ) {
    this.isBlank = file === null;
    try {
      this.database = new DatabaseSync(file ?? ':memory:', { readOnly: !this.isBlank });
      // Keeping the read lock spares each tile the system calls of taking it.
      this.database.exec(this.isBlank ? MBTILES_SCHEMA : 'PRAGMA locking_mode = EXCLUSIVE');
      this.selectTile = this.database.prepare(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      );
      this.sumColumn = this.database.prepare(
        `SELECT total(length(tile_data)) AS bytes, count(*) AS stored FROM tiles
         WHERE zoom_level = ? AND tile_column = ? AND tile_row BETWEEN ? AND ?`,
      );
      this.tileset = this.readTileset();
    } catch (error) {
      throw this.unusableFile(error);
    }
  }

  onApplicationShutdown(): void {
    this.database.close();
  }

  find({ z, x, y }: Tile): Uint8Array | undefined {
    const stored = this.selectTile.get(z, x, storedRow(z, y))?.tile_data as Uint8Array | undefined;
    return stored ?? this.kind.absent;
  }

  bytesInColumn({ zoom, minY, maxY }: TileRange, x: number): number {
    const sums = this.sumColumn.get(zoom, x, storedRow(zoom, maxY), storedRow(zoom, minY))!;
    const absent = maxY - minY + 1 - Number(sums.stored);
    return Number(sums.bytes) + absent * (this.kind.absent?.length ?? 0);
  }

  protected *everyTile(): Generator<StoredTile> {
    const all = this.database.prepare(
      'SELECT zoom_level AS z, tile_column AS x, tile_row AS y, tile_data AS body FROM tiles',
    );
    for (const tile of all.iterate() as Iterable<unknown> as Iterable<StoredTile>) {
      yield { ...tile, y: storedRow(tile.z, tile.y) };
    }
  }

  protected unusableFile(cause: unknown): SettingsError {
    const { setting, name } = this.kind;
    return new SettingsError(
      `${setting}: ${this.file} is not an .mbtiles of ${name} (${(cause as Error).message})`,
    );
  }

  private readTileset(): Tileset {
    const format = this.metadata('format') ?? this.kind.format;
    if (format !== this.kind.format) {
      throw new Error(`its format is ${format}`);
    }
    // A file cut from a deeper one often keeps that one's zooms in its metadata.
    return {
      minZoom: this.storedZoom('ASC'),
      maxZoom: this.storedZoom('DESC'),
      attribution: this.metadata('attribution') ?? '',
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
