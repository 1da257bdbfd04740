import { isDeletedTrip } from '@sulear/core/sync';
import pLimit from 'p-limit';
import type { Sqlite } from '../../platform/sqlite';
import { LibraryIndex, type Library } from './library-index';
import { RecordEdit } from './record-edit';
import { eraseRecords, putRecords, selectRecords, type LocalRecord } from './record-queries';
import { putProgress, selectProgress, type SyncProgress } from './sync-queries';

export interface Changes {
  put: LocalRecord[];
  /** Committed in the same transaction, so the cursor never runs ahead of the records. */
  progress?: Partial<SyncProgress>;
}

/**
 * One user's synced records, in SQLite and mirrored in memory. Changes go one at a time, each
 * planned on the latest state, and reach memory only once they are on disk.
 */
export class RecordBook {
  private readonly byId = new Map<string, LocalRecord>();
  private readonly pendingById = new Map<string, LocalRecord>();
  private readonly index = new LibraryIndex();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);

  private constructor(
    private readonly db: Sqlite,
    private readonly now: () => number,
    private syncProgress: SyncProgress,
  ) {}

  static async open(db: Sqlite, now: () => number = Date.now): Promise<RecordBook> {
    const book = new RecordBook(db, now, await selectProgress(db));
    book.remember(await selectRecords(db), []);
    return book;
  }

  get library(): Library {
    return this.index.library;
  }

  /** Tombstones included. */
  get records(): ReadonlyMap<string, LocalRecord> {
    return this.byId;
  }

  get pending(): ReadonlyMap<string, LocalRecord> {
    return this.pendingById;
  }

  get progress(): SyncProgress {
    return this.syncProgress;
  }

  /** Calls back whenever a record has changed. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Makes the traveller's own changes, all or none. */
  async edit<Result>(
    change: (edit: RecordEdit, library: Library) => Result,
    now = this.now,
  ): Promise<Result> {
    let result!: Result;
    await this.commit(() => {
      const edit = new RecordEdit(this.byId, now());
      result = change(edit, this.library);
      return { put: [...edit.written.values()] };
    });
    return result;
  }

  /** Makes the app's own changes, dated so that any edit or delete on another phone beats them. */
  amend(change: (edit: RecordEdit, library: Library) => void): Promise<void> {
    return this.edit(change, () => 0);
  }

  commit(decide: () => Changes): Promise<void> {
    return this.inTurn(async () => {
      const { put, progress } = decide();
      const syncProgress = { ...this.syncProgress, ...progress };
      const erased = this.childrenOfDeletedTrips(put);
      await this.db.write([
        putRecords(put),
        eraseRecords(erased.map(record => record.id)),
        ...(progress ? [putProgress(syncProgress)] : []),
      ]);
      this.syncProgress = syncProgress;
      this.remember(put, erased);
      if (put.length > 0) {
        this.listeners.forEach(listener => listener());
      }
    });
  }

  private childrenOfDeletedTrips(put: LocalRecord[]): LocalRecord[] {
    const deleted = new Set(put.filter(isDeletedTrip).map(row => row.id));
    return deleted.size === 0
      ? []
      : [...this.byId.values(), ...put].filter(
          row => row.kind !== 'trip' && deleted.has(row.tripId),
        );
  }

  private remember(put: LocalRecord[], erased: LocalRecord[]): void {
    // A change of sync state alone keeps the body, and so redraws nothing.
    const changed = put.filter(record => this.byId.get(record.id)?.body !== record.body);
    for (const record of put) {
      this.byId.set(record.id, record);
      if (record.syncState === 'pending') {
        this.pendingById.set(record.id, record);
      } else {
        this.pendingById.delete(record.id);
      }
    }
    for (const { id } of erased) {
      this.byId.delete(id);
      this.pendingById.delete(id);
    }
    this.index.apply([...changed, ...erased.map(record => ({ ...record, body: null }))]);
  }
}
