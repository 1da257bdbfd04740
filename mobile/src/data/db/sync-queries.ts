import type { Sqlite, Statement } from '../../platform/sqlite';

export interface SyncProgress {
  cursor: string | null;
  /** When this phone last had everything, by its own clock. */
  syncedAt: number | null;
  /** Copies of trips deleted elsewhere, until the traveller has been told. */
  rescuedTripIds: string[];
}

export async function selectProgress(db: Sqlite): Promise<SyncProgress> {
  const [row] = await db.select<{ progress: string }>('SELECT progress FROM sync');
  return row ? JSON.parse(row.progress) : { cursor: null, syncedAt: null, rescuedTripIds: [] };
}

export function putProgress(progress: SyncProgress): Statement {
  return ['INSERT OR REPLACE INTO sync (id, progress) VALUES (1, ?)', [JSON.stringify(progress)]];
}
