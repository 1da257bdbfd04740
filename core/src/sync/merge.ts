import type { Rejection, SyncResult } from '../contract/index.ts';
import type { StoredRecord } from '../records/index.ts';
import { invalid } from './check-record.ts';

/** The last moment that any clock, however wrong, can show. */
const END_OF_TIME = 8.64e15;
/** Each edit made behind a wrong clock adds 1 to `updatedAt`. */
const MAX_EDITS_BETWEEN_SYNCS = 1_000_000;

export interface Merge {
  results: SyncResult[];
  /** The records to store, one for each id. */
  writes: StoredRecord[];
  /** How many of them are new. */
  added: number;
  /** The trips that this push deletes, whose children are to be erased. */
  deletedTripIds: string[];
}

export function isDeletedTrip(record: StoredRecord): boolean {
  return record.kind === 'trip' && record.deleted;
}

function judge(
  record: StoredRecord,
  known: ReadonlyMap<string, StoredRecord>,
  hasRoom: boolean,
): SyncResult {
  const { id, updatedAt } = record;
  const trip = known.get(record.tripId);
  const stored = known.get(id);
  if (trip && isDeletedTrip(trip)) {
    return { id, status: 'superseded', record: trip };
  }
  // A time at the top of the integers would leave no later one, and so freeze the record.
  if (updatedAt > Math.max(END_OF_TIME, stored?.updatedAt ?? 0) + MAX_EDITS_BETWEEN_SYNCS) {
    return invalid(id, 'updatedAt', 'badDate');
  }
  if (!stored) {
    return hasRoom ? { id, status: 'accepted' } : { id, status: 'rejected', reason: 'accountFull' };
  }
  if (stored.kind !== record.kind || stored.tripId !== record.tripId) {
    return { id, status: 'rejected', reason: 'idInUse' };
  }
  // A tie goes to the stored copy, which the sender then takes, so both phones end alike.
  return updatedAt > stored.updatedAt || isDeletedTrip(record)
    ? { id, status: 'accepted' }
    : { id, status: 'superseded', record: stored };
}

/**
 * Decides a push, as if its records came one by one. `stored` holds the account's copies of those
 * records and of their trips; `room` is how many more records the account may hold.
 */
export function mergePush(
  pushed: readonly (StoredRecord | Rejection)[],
  stored: readonly StoredRecord[],
  room: number,
): Merge {
  const known = new Map(stored.map(record => [record.id, record]));
  const capacity = known.size + room;
  const accepted = new Map<string, StoredRecord>();
  const results = pushed.map(record => {
    if ('status' in record) {
      return record;
    }
    const result = judge(record, known, known.size < capacity);
    if (result.status === 'accepted') {
      known.set(record.id, record);
      accepted.set(record.id, record);
    }
    return result;
  });
  const writes = [...accepted.values()];
  return {
    results,
    writes,
    added: known.size - stored.length,
    deletedTripIds: writes.filter(isDeletedTrip).map(trip => trip.id),
  };
}
