import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_RECORDS_PER_PUSH, SYNC_PROTOCOL, type SyncAnswer } from '@sulear/core/contract';
import { bodySchemas, type StoredRecord } from '@sulear/core/records';
import type { createClient } from './client.ts';

type Client = Pick<ReturnType<typeof createClient>, 'post'>;

export function tripRecord(name = 'Patagônia'): StoredRecord {
  const id = randomUUID();
  const body = bodySchemas.trip.parse({ name, vehicleType: '4x4' });
  return { id, kind: 'trip', tripId: id, updatedAt: 1000, deleted: false, body };
}

export function expenseRecord({ tripId }: StoredRecord, note = 'Nafta en Río Mayo'): StoredRecord {
  const body = bodySchemas.expense.parse({
    tripId,
    amount: '48500',
    currency: 'ARS',
    rateToBRL: '0.0037',
    amountBRL: '179.45',
    category: 'fuel',
    date: '2027-01-15',
    note,
  });
  return { id: randomUUID(), kind: 'expense', tripId, updatedAt: 1000, deleted: false, body };
}

/** A trip and its expenses: `count` records in all. */
export function tripWithExpenses(count: number) {
  const trip = tripRecord();
  return [trip, ...Array.from({ length: count - 1 }, () => expenseRecord(trip))];
}

export function edited(record: StoredRecord, updatedAt: number, change = {}): StoredRecord {
  return { ...record, updatedAt, body: { ...record.body, ...change } };
}

export function tombstone(record: StoredRecord, updatedAt: number): StoredRecord {
  return { ...record, updatedAt, deleted: true, body: null };
}

export function trySync(client: Client, records: unknown[] = [], cursor: string | null = null) {
  return client.post('/sync', { protocol: SYNC_PROTOCOL, cursor, records });
}

export async function sync(...request: Parameters<typeof trySync>): Promise<SyncAnswer> {
  const { status, body } = await trySync(...request);
  assert.equal(status, 200, body.message);
  return body;
}

/** Pushes `records` and pulls to the end, as a new phone would. Returns what it pulled. */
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
