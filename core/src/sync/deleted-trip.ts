import { memoize } from 'es-toolkit/function/memoize';
import { v5 } from 'uuid';
import type { StoredRecord } from '../contract/index.ts';
import { rulesOf } from '../records/index.ts';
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
export function markerOf(
  id: string,
  gone: StoredRecord['gone'],
  copyId?: string | null,
): StoredRecord {
  const marker = { id, kind: 'trip', tripId: id, updatedAt: 0, deleted: true, body: null, gone };
  return copyId ? { ...marker, copyId } : marker;
}

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/**
 * The trip and its records under ids made from `copyId`, so two phones' copies of one id merge.
 * References follow wherever they stand, even in a field or kind that this version does not know.
 * Nothing is checked again: one record that the server refused must not cost the rest.
 */
export function copyTrip(
  trip: StoredRecord,
  records: readonly StoredRecord[],
  copyId: string,
): StoredRecord[] {
  const children = new Map(
    records.filter(({ id, body }) => id !== trip.id && body).map(record => [record.id, record]),
  );
  const newIdOf = memoize((id: string): string => {
    const { kind, body } = children.get(id)!;
    const key = id === onceId(kind, body!) && rulesOf(kind)!.once!;
    return key ? onceId(kind, { tripId: copyId, [key]: renamed(body![key]) })! : v5(id, copyId);
  });
  function renamed<Value>(value: Value): Value {
    const json = JSON.stringify(value).replace(UUID, id => (children.has(id) ? newIdOf(id) : id));
    return JSON.parse(json.replaceAll(trip.id, copyId));
  }
  return [{ ...trip, deleted: false }, ...children.values()].map(
    ({ id, kind, tripId, updatedAt, deleted, body, stamps }) =>
      renamed({ id, kind, tripId, updatedAt, deleted, body, stamps }),
  );
}
