import { UNCHECKED_CLOCK, type Clock } from '@sulear/core/sync';
import type { Sqlite, Statement } from '../../platform/sqlite';

export interface SyncProgress {
  cursor: string | null;
  /** When this phone last had everything, by its own clock. */
  syncedAt: number | null;
  clock: Clock;
  /** The copy that this phone kept of an erased trip, by that trip's id. */
  copyIds: Record<string, string>;
  /** Those copies, until the traveller has been told. */
  rescuedTripIds: string[];
  /** The `unseenWork` of each deleted trip when its notice was dismissed. */
  dismissedWork: Record<string, string | null | undefined>;
}

const NO_PROGRESS: SyncProgress = {
  cursor: null,
  syncedAt: null,
  clock: UNCHECKED_CLOCK,
  copyIds: {},
  rescuedTripIds: [],
  dismissedWork: {},
};

export async function selectProgress(db: Sqlite): Promise<SyncProgress> {
  const [row] = await db.select<{ progress: string }>('SELECT progress FROM sync');
  return { ...NO_PROGRESS, ...(row && JSON.parse(row.progress)) };
}

export function putProgress(progress: SyncProgress): Statement {
  return ['INSERT OR REPLACE INTO sync (id, progress) VALUES (1, ?)', [JSON.stringify(progress)]];
}
