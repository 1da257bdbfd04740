import { createHash } from 'node:crypto';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { cellFault, sealCell, writeCell, type CellId } from '@sulear/core/routing';

const SCHEMA = `
  CREATE TABLE build (name TEXT);
  CREATE TABLE cells (id INTEGER PRIMARY KEY, bytes BLOB)`;

/** What a cell holds that the file lacks, such as one of open sea. */
const EMPTY = writeCell(0, {});

/** The build is named after the cells themselves, so those of one name always fit together. */
export function writeCellFile(file: string, cells: Iterable<[CellId, Uint8Array]>): void {
  const database = new DatabaseSync(file);
  try {
    database.exec(`BEGIN; ${SCHEMA}`);
    const insert = database.prepare('INSERT INTO cells VALUES (?, ?)');
    const hash = createHash('sha256');
    for (const [cell, bytes] of cells) {
      insert.run(cell, bytes);
      hash.update(`${cell}`).update(bytes);
    }
    const build = hash.digest('hex').slice(0, 12);
    database.prepare('INSERT INTO build VALUES (?)').run(build);
    database.function('seal', (bytes, cell) => sealCell(bytes as Uint8Array, build, Number(cell)));
    database.exec('UPDATE cells SET bytes = seal(bytes, id); COMMIT');
  } finally {
    database.close();
  }
}

/** The road cells that phones save. */
export class CellFile {
  readonly build: string;
  private readonly database: DatabaseSync;
  private readonly selectBytes: StatementSync;
  private readonly selectSize: StatementSync;

  constructor(file: string) {
    this.database = new DatabaseSync(file, { readOnly: true });
    this.build = String(this.database.prepare('SELECT name FROM build').get()!.name);
    this.selectBytes = this.database.prepare('SELECT bytes FROM cells WHERE id = ?');
    this.selectSize = this.database.prepare('SELECT length(bytes) AS size FROM cells WHERE id = ?');
  }

  /** Reads every cell of the file. */
  static async isWhole(file: string): Promise<boolean> {
    let cells: CellFile | undefined;
    try {
      cells = new CellFile(file);
      for (const { id, bytes } of cells.database.prepare('SELECT * FROM cells').iterate()) {
        if (await cellFault(bytes as Uint8Array, cells.build, Number(id))) {
          return false;
        }
      }
      return true;
    } catch {
      return false;
    } finally {
      cells?.onApplicationShutdown();
    }
  }

  onApplicationShutdown(): void {
    this.database.close();
  }

  read(cell: CellId): Uint8Array {
    const stored = this.selectBytes.get(cell)?.bytes as Uint8Array | undefined;
    return stored ?? sealCell(EMPTY, this.build, cell);
  }

  sizeOf(cell: CellId): number {
    return Number(this.selectSize.get(cell)?.size ?? EMPTY.length);
  }
}
