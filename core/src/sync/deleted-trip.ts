import type { StoredRecord } from '../contract/index.ts';
import { setDeleted } from './edit.ts';
import { onceId } from './once.ts';
import { DELETED, restamp, stampOf, stampsOf, tierOf, timeOf } from './stamps.ts';

/** In a deleted trip's body: the tally of its records on the phone that deleted it. */
const WORK_SEEN = 'workSeen';
const TIER_WEIGHT = BigInt(Number.MAX_SAFE_INTEGER);

/**
 * A sum over the stamps of a trip's records. Each addition and edit raises it, whenever it was
 * made, so a phone with a higher tally than another holds something that the other lacks.
 */
export function tallyOf(records: readonly StoredRecord[]): bigint {
  let tally = BigInt(records.length);
  for (const record of records) {
    for (const [field, stamp] of Object.entries(stampsOf(record))) {
      if (record.kind !== 'trip' || (field !== DELETED && field !== WORK_SEEN)) {
        tally += BigInt(tierOf(stamp)) * TIER_WEIGHT + BigInt(timeOf(stamp));
      }
    }
  }
  return tally;
}

export function workSeen({ body }: StoredRecord): bigint | undefined {
  const seen = body?.[WORK_SEEN];
  return typeof seen === 'string' && /^\d+$/.test(seen) ? BigInt(seen) : undefined;
}

export function withWorkSeen(trip: StoredRecord, tally: bigint): StoredRecord {
  const body = { ...trip.body, [WORK_SEEN]: String(tally) };
  return restamp(trip, { [WORK_SEEN]: stampOf(trip, DELETED) }, body);
}

/** `records` are all of the trip's, its own included, here and below. */
export function deleteTripRecord(
  trip: StoredRecord,
  records: readonly StoredRecord[],
  time: number,
): StoredRecord {
  return withWorkSeen(setDeleted(trip, true, time), tallyOf(records));
}

/** Whether a deleted trip holds work that the phone that deleted it had not seen. */
export function hasUnseenWork(trip: StoredRecord, records: readonly StoredRecord[]): boolean {
  const seen = workSeen(trip);
  const deletedAt = timeOf(stampOf(trip, DELETED));
  // A delete made by 1.0.0 has no tally, so only its time can tell.
  return seen === undefined
    ? records.some(record => record.updatedAt > deletedAt)
    : tallyOf(records) > seen;
}

/** All that is left of a trip that was erased, or that an account no longer belongs to. */
export function markerOf(id: string, gone: StoredRecord['gone']): StoredRecord {
  return { id, kind: 'trip', tripId: id, updatedAt: 0, deleted: true, body: null, gone };
}

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/**
 * The trip and its live records under new ids. References follow wherever they stand, even in a
 * field or kind that this version does not know. Nothing is checked again: one record that the
 * server refused must not cost the rest.
 */
export function copyTrip(
  trip: StoredRecord,
  records: readonly StoredRecord[],
  newId: () => string,
): StoredRecord[] {
  const live = [trip, ...records.filter(({ id, deleted }) => id !== trip.id && !deleted)];
  const ids = new Map(live.map(({ id }) => [id, newId()]));
  const renamed = <Value>(value: Value): Value =>
    JSON.parse(JSON.stringify(value).replace(UUID, id => ids.get(id) ?? id));
  for (const { id, kind, body } of live) {
    if (id === onceId(kind, body!)) {
      ids.set(id, onceId(kind, renamed(body!))!);
    }
  }
  return live.map(({ id, kind, tripId, updatedAt, body, stamps }) =>
    renamed({ id, kind, tripId, updatedAt, deleted: false, body, stamps }),
  );
}
