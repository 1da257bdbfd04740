import type { CellId } from '@sulear/core/routing';
import type { Sqlite, Statement } from '../../platform/sqlite';

export async function selectStoredCells(db: Sqlite, build: string): Promise<Set<CellId>> {
  const rows = await db.select<{ cell: CellId }>('SELECT cell FROM road_cells WHERE build = ?', [
    build,
  ]);
  return new Set(rows.map(({ cell }) => cell));
}

/** A cell that is gone comes empty, so that it reads as damaged and no route goes round it. */
export async function selectCell(db: Sqlite, build: string, cell: CellId): Promise<Uint8Array> {
  const [row] = await db.select<{ bytes: ArrayBuffer }>(
    'SELECT bytes FROM road_cells WHERE build = ? AND cell = ?',
    [build, cell],
  );
  return row ? new Uint8Array(row.bytes) : new Uint8Array();
}

export function insertCells(
  db: Sqlite,
  build: string,
  cells: [CellId, Uint8Array][],
): Promise<void> {
  return db.write(
    cells.map(([cell, bytes]) => [
      'INSERT OR REPLACE INTO road_cells (build, cell, bytes) VALUES (?, ?, ?)',
      [build, cell, bytes],
    ]),
  );
}

export function deleteCell(db: Sqlite, build: string, cell: CellId): Promise<void> {
  return db.write([['DELETE FROM road_cells WHERE build = ? AND cell = ?', [build, cell]]]);
}

export function deleteOtherCells(kept: Iterable<CellId>): Statement {
  return [
    'DELETE FROM road_cells WHERE cell NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...kept])],
  ];
}

export function deleteOtherBuilds(db: Sqlite, kept: string[]): Promise<void> {
  return db.write([
    [
      'DELETE FROM road_cells WHERE build NOT IN (SELECT value FROM json_each(?))',
      [JSON.stringify(kept)],
    ],
  ]);
}
