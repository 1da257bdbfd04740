import { UNCHECKED_CLOCK, type Clock } from '@sulear/core/sync';
import type { Sqlite, Statement } from '../../platform/sqlite';

export interface SyncProgress {
  cursor: string | null;
  /** When this phone last had everything, by its own clock. */
  syncedAt: number | null;
  clock: Clock;
  /** The copy that this phone made of a trip that is gone, by that trip's id. */
  copyIds: Record<string, string>;
  /** The copies of erased trips, until the traveller has been told. */
  rescuedTripIds: string[];
  /** The copies of trips that the account is no longer on. None is sent unless the traveller keeps it. */
  offeredTripIds: string[];
  /** What each deleted trip's notice was about when it was dismissed. */
  dismissedWork: Record<string, string | null | undefined>;
}

const NO_PROGRESS: SyncProgress = {
  cursor: null,
  syncedAt: null,
  clock: UNCHECKED_CLOCK,
  copyIds: {},
  rescuedTripIds: [],
  offeredTripIds: [],
  dismissedWork: {},
};

export async function selectProgress(db: Sqlite): Promise<SyncProgress> {
  const [row] = await db.select<{ progress: string }>('SELECT progress FROM sync');
  return { ...NO_PROGRESS, ...(row && JSON.parse(row.progress)) };
}

export function putProgress(progress: SyncProgress): Statement {
  return ['INSERT OR REPLACE INTO sync (id, progress) VALUES (1, ?)', [JSON.stringify(progress)]];
}
