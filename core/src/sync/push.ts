import {
  RECENTLY_DELETED_DAYS,
  type Rejection,
  type StoredRecord,
  type SyncRequest,
  type SyncResult,
} from '../contract/index.ts';
import { checkRecord, faultInContent, rejected } from './check-record.ts';
import { CLOCK_TOLERANCE_MS, isClockWrong } from './clock.ts';
import { isSameVersion, mergeRecords } from './merge.ts';
import { compareStamps, DELETED, stampOf, timeOf } from './stamps.ts';

const RECENTLY_DELETED_MS = RECENTLY_DELETED_DAYS * 86_400_000;

export interface Store {
  now: number;
  /** The records with those ids that the sender can see. */
  stored: readonly StoredRecord[];
  /** Asked once for each new record. */
  takeRoom(record: StoredRecord): boolean;
}

export interface Push {
  results: SyncResult[];
  /** The records to store, each once. */
  writes: StoredRecord[];
}

/** Each record of a request as it would be stored, or why it cannot be. */
export function checkPush(
  { records, sentAt }: SyncRequest,
  now: number,
): (StoredRecord | Rejection)[] {
  const checked = records.map(checkRecord);
  return isClockWrong(sentAt ?? now, now)
    ? checked.map(({ id }) => rejected(id, 'wrongClock'))
    : checked;
}

/** A stored stamp can be ahead if the server's clock once was, and an edit must still beat it. */
function isFromTheFuture(
  sent: StoredRecord,
  stored: StoredRecord | undefined,
  now: number,
): boolean {
  const limit = now + CLOCK_TOLERANCE_MS;
  return (
    sent.updatedAt > limit &&
    Object.entries(sent.stamps ?? {}).some(([field, stamp]) => {
      const replaced = stored?.stamps ? stampOf(stored, field) : 0;
      const ahead = compareStamps(replaced, limit) > 0 ? timeOf(replaced) - now : 0;
      return compareStamps(stamp, limit + ahead) > 0;
    })
  );
}

/** The days in Recently deleted count from when the server hears of the delete. */
function erasureOf(trip: StoredRecord, stored: StoredRecord | undefined, now: number): number {
  return stored?.erasesAt && compareStamps(stampOf(trip, DELETED), stampOf(stored, DELETED)) === 0
    ? stored.erasesAt
    : now + RECENTLY_DELETED_MS;
}

/** Decides a push, as if its records came one by one. A result among them is passed on. */
export function mergePush(
  pushed: readonly (StoredRecord | SyncResult)[],
  { now, stored, takeRoom }: Store,
): Push {
  const keyOf = ({ tripId, id }: StoredRecord): string => tripId + id;
  const known = new Map(stored.map(record => [keyOf(record), record]));
  const usedIds = new Set(stored.map(record => record.id));
  const written = new Set<string>();

  function judge(sent: StoredRecord): SyncResult {
    const { id, kind } = sent;
    const key = keyOf(sent);
    const before = known.get(key);
    if (before ? before.kind !== kind : usedIds.has(id)) {
      return rejected(id, 'idInUse');
    }
    if (isFromTheFuture(sent, before, now)) {
      return rejected(id, 'wrongClock');
    }
    if (!before && !takeRoom(sent)) {
      return rejected(id, 'accountFull');
    }
    let record = before ? mergeRecords(before, sent) : sent;
    const isAsSent = record === sent || isSameVersion(record, sent);
    if (record !== before) {
      // Two versions that each fit may be too large together. The sender then keeps its own.
      const fault = !isAsSent && faultInContent(record);
      if (fault) {
        return fault;
      }
      if (kind === 'trip') {
        const isKept = record.deleted && !record.gone;
        record = { ...record, erasesAt: isKept ? erasureOf(record, before, now) : undefined };
      }
      known.set(key, record);
      usedIds.add(id);
      written.add(key);
    }
    return isAsSent ? { id, status: 'accepted' } : { id, status: 'superseded', record };
  }

  const results = pushed.map(sent => ('status' in sent ? sent : judge(sent)));
  return { results, writes: [...written].map(key => known.get(key)!) };
}
