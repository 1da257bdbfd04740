import type { Rejection } from '@sulear/core/contract';
import type { StoredRecord } from '@sulear/core/records';
import type { Sqlite, Statement } from '../../platform/sqlite';

export interface LocalRecord extends StoredRecord {
  syncState: 'synced' | 'pending';
  /** Why the server refused this version. */
  rejection: Omit<Rejection, 'id' | 'status'> | null;
}

export function asPending(record: StoredRecord): LocalRecord {
  return { ...record, syncState: 'pending', rejection: null };
}

type Row = Omit<LocalRecord, 'body' | 'deleted' | 'rejection'> &
  Record<'body' | 'rejection', string | null>;

export async function selectRecords(db: Sqlite): Promise<LocalRecord[]> {
  const rows = await db.select<Row>(
    `SELECT id, kind, trip_id AS tripId, updated_at AS updatedAt, body,
            sync_state AS syncState, rejection
     FROM records`,
  );
  return rows.map(row => ({
    ...row,
    deleted: row.body === null,
    body: JSON.parse(row.body ?? 'null'),
    rejection: JSON.parse(row.rejection ?? 'null'),
  }));
}

export function putRecords(records: LocalRecord[]): Statement {
  return [
    `INSERT OR REPLACE INTO records (id, kind, trip_id, updated_at, body, sync_state, rejection)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'tripId', value ->> 'updatedAt',
            value ->> 'body', value ->> 'syncState', value ->> 'rejection'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  ];
}

export function eraseRecords(ids: string[]): Statement {
  return [
    'DELETE FROM records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  ];
}
