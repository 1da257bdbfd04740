import { tick } from '@sulear/core/sync';
import pLimit from 'p-limit';
import type { Sqlite } from '../../platform/sqlite';
import { LibraryIndex, type DeletedTrips, type Library } from './library-index';
import type { Records } from './record-draft';
import { RecordEdit } from './record-edit';
import { eraseRecords, putRecords, selectRecords, type LocalRecord } from './record-queries';
import { putProgress, selectProgress, type SyncProgress } from './sync-queries';

export interface Changes {
  /** A marker among them erases the rest of its trip. */
  put: LocalRecord[];
  /** Committed in the same transaction, so the cursor never runs ahead of the records. */
  progress?: Partial<SyncProgress>;
}

/** A change of sync state alone keeps all of these, and so redraws nothing. */
const SHOWN = ['body', 'stamps', 'updatedAt', 'deleted', 'erasesAt', 'members'] as const;

/**
 * One user's synced records, in SQLite and mirrored in memory. Changes go one at a time, each
 * planned on the latest state, and reach memory only once they are on disk.
 */
export class RecordBook implements Records {
  private readonly byId = new Map<string, LocalRecord>();
  private readonly pendingById = new Map<string, LocalRecord>();
  private readonly idsByTrip = new Map<string, Set<string>>();
  private readonly index = new LibraryIndex(tripId => this.recordsOf(tripId));
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);

  private constructor(
    private readonly db: Sqlite,
    readonly deviceTime: () => number,
    private syncProgress: SyncProgress,
  ) {}

  static async open(db: Sqlite, deviceTime = () => Date.now()): Promise<RecordBook> {
    const book = new RecordBook(db, deviceTime, await selectProgress(db));
    book.remember(await selectRecords(db), []);
    return book;
  }

  get library(): Library {
    return this.index.library;
  }

  get deletedTrips(): DeletedTrips {
    return this.index.deletedTrips;
  }

  get records(): ReadonlyMap<string, LocalRecord> {
    return this.byId;
  }

  /** What is to be sent. */
  get pending(): ReadonlyMap<string, LocalRecord> {
    return this.pendingById;
  }

  get progress(): SyncProgress {
    return this.syncProgress;
  }

  recordsOf(tripId: string): LocalRecord[] {
    return Array.from(this.idsByTrip.get(tripId) ?? [], id => this.byId.get(id)!);
  }

  /** Calls back whenever a record has changed. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Makes this phone's own changes, all or none. */
  async edit<Result>(change: (edit: RecordEdit, library: Library) => Result): Promise<Result> {
    let result!: Result;
    await this.commit(() => {
      const clock = tick(this.syncProgress.clock, this.deviceTime());
      const edit = new RecordEdit(this, clock.latest);
      result = change(edit, this.library);
      return {
        put: [...edit.written.values()],
        progress: edit.written.size > 0 ? { clock } : undefined,
      };
    });
    return result;
  }

  commit(plan: () => Changes): Promise<void> {
    return this.inTurn(async () => {
      const { put, progress } = plan();
      if (put.length === 0 && !progress) {
        return;
      }
      const syncProgress = { ...this.syncProgress, ...progress };
      const erased = this.childrenOfMarkers(put);
      await this.db.write([
        ...(put.length > 0 ? [putRecords(put)] : []),
        ...(erased.length > 0 ? [eraseRecords(erased.map(record => record.id))] : []),
        putProgress(syncProgress),
      ]);
      this.syncProgress = syncProgress;
      this.remember(put, erased);
      if (put.length > 0) {
        this.listeners.forEach(listener => listener());
      }
    });
  }

  private childrenOfMarkers(put: LocalRecord[]): LocalRecord[] {
    const gone = new Set(put.filter(record => record.gone).map(marker => marker.id));
    return [...[...gone].flatMap(tripId => this.recordsOf(tripId)), ...put].filter(
      ({ kind, tripId }) => kind !== 'trip' && gone.has(tripId),
    );
  }

  private remember(put: LocalRecord[], erased: LocalRecord[]): void {
    const changed = put.filter(record =>
      SHOWN.some(key => this.byId.get(record.id)?.[key] !== record[key]),
    );
    for (const record of put) {
      const { id, tripId } = record;
      this.byId.set(id, record);
      this.idsByTrip.set(tripId, (this.idsByTrip.get(tripId) ?? new Set<string>()).add(id));
      if (record.syncState === 'pending' && !this.syncProgress.offeredTripIds.includes(tripId)) {
        this.pendingById.set(id, record);
      } else {
        this.pendingById.delete(id);
      }
    }
    for (const { id, tripId } of erased) {
      this.byId.delete(id);
      this.pendingById.delete(id);
      this.idsByTrip.get(tripId)?.delete(id);
    }
    this.index.apply([...changed, ...erased.map(record => ({ ...record, body: null }))]);
  }
}
