import { DatabaseSync } from 'node:sqlite';
import type { Tile } from '@sulear/core/geo';

export interface StoredTile extends Tile {
  body: Uint8Array;
}

export const MBTILES_SCHEMA = `
  CREATE TABLE metadata (name TEXT UNIQUE, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row)`;

/** MBTiles counts rows from the south. */
export function storedRow(zoom: number, y: number): number {
  return 2 ** zoom - 1 - y;
}

export function writeMbtiles(
  file: string,
  metadata: Record<string, string>,
  tiles: Iterable<StoredTile>,
): void {
  const database = new DatabaseSync(file);
  try {
    database.exec(`BEGIN; ${MBTILES_SCHEMA}`);
    const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');
    Object.entries(metadata).forEach(entry => insertMetadata.run(...entry));
    const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
    for (const { z, x, y, body } of tiles) {
      insertTile.run(z, x, storedRow(z, y), body);
    }
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}
