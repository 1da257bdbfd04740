import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  MAX_RECORDS_PER_PUSH,
  SYNC_PROTOCOL,
  type StoredRecord,
  type SyncAnswer,
} from '@sulear/core/contract';
import { createRecord, editRecord, setDeleted } from '@sulear/core/sync';
import type { createClient } from './client.ts';

type Client = Pick<ReturnType<typeof createClient>, 'post'>;

export function tripRecord(name = 'Patagônia'): StoredRecord {
  return createRecord('trip', randomUUID(), { name, vehicleType: '4x4' }, 1000);
}

export function expenseRecord({ tripId }: StoredRecord, note = 'Nafta en Río Mayo'): StoredRecord {
  const money = { amount: '48500', currency: 'ARS', rateToBRL: '0.0037', amountBRL: '179.45' };
  const body = { ...money, tripId, category: 'fuel', date: '2027-01-15', note };
  return createRecord('expense', randomUUID(), body, 1000);
}

/** A trip and its expenses: `count` records in all. */
export function tripWithExpenses(count: number) {
  const trip = tripRecord();
  return [trip, ...Array.from({ length: count - 1 }, () => expenseRecord(trip))];
}

export function edited(record: StoredRecord, time: number, change): StoredRecord {
  return editRecord(record, change, time);
}

export function deleted(record: StoredRecord, time: number): StoredRecord {
  return setDeleted(record, true, time);
}

export function trySync(client: Client, records: unknown[] = [], cursor: string | null = null) {
  return client.post('/sync', { protocol: SYNC_PROTOCOL, cursor, records });
}

export async function sync(...request: Parameters<typeof trySync>): Promise<SyncAnswer> {
  const { status, body } = await trySync(...request);
  assert.equal(status, 200, body.message);
  return body;
}

/** Pushes `records` and pulls to the end, as a new phone would. With none, it returns all there are. */
export async function syncAll(client: Client, records: StoredRecord[] = []) {
  const unsent = [...records];
  const pulled: StoredRecord[] = [];
  let answer: SyncAnswer | undefined;
  do {
    answer = await sync(client, unsent.splice(0, MAX_RECORDS_PER_PUSH), answer?.cursor);
    pulled.push(...answer.records);
  } while (unsent.length > 0 || answer.more);
  return pulled;
}

/** Deletes a trip as another phone would, and then erases it with Delete now. */
export async function eraseTrip(client: ReturnType<typeof createClient>, tripId: string) {
  const trip = (await syncAll(client)).find(({ id }) => id === tripId)!;
  await sync(client, [deleted(trip, Date.now())]);
  assert.equal((await client.delete(`/trips/${tripId}`)).status, 204);
}
