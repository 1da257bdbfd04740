import type { Rejection, StoredRecord } from '@sulear/core/contract';
import type { Sqlite, Statement } from '../../platform/sqlite';

export interface LocalRecord extends StoredRecord {
  syncState: 'synced' | 'pending';
  /** Why the server refused this version. */
  rejection: Omit<Rejection, 'id' | 'status'> | null;
  /** It is pending because of something that the traveller entered here, and still wants. */
  ownWork?: boolean;
}

export function asPending(record: StoredRecord): LocalRecord {
  return { ...record, syncState: 'pending', rejection: null };
}

export function asOwnWork(record: StoredRecord): LocalRecord {
  return { ...asPending(record), ownWork: true };
}

export function asSynced(record: StoredRecord): LocalRecord {
  return { ...record, syncState: 'synced', rejection: null, ownWork: undefined };
}

export async function selectRecords(db: Sqlite): Promise<LocalRecord[]> {
  const rows = await db.select<{ record: string }>('SELECT record FROM records');
  return rows.map(({ record }) => JSON.parse(record));
}

export function putRecords(records: LocalRecord[]): Statement {
  return [
    `INSERT OR REPLACE INTO records (id, record) SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(records)],
  ];
}

export function eraseRecords(ids: string[]): Statement {
  return [
    'DELETE FROM records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  ];
}
