import type { LegAnswer } from '@sulear/core/contract';
import { readStoredLeg, writeStoredLeg } from '@sulear/core/routing';
import type { Sqlite } from '../../platform/sqlite';

export type LegEntry = [key: string, answer: LegAnswer];

export async function selectLegs(db: Sqlite): Promise<LegEntry[]> {
  const rows = await db.select<{ key: string; answer: string }>('SELECT key, answer FROM legs');
  return rows.map(({ key, answer }) => [key, readStoredLeg(answer)]);
}

export function saveLegs(db: Sqlite, saved: LegEntry[], forgotten: string[]): Promise<void> {
  return db.write([
    ['DELETE FROM legs WHERE key IN (SELECT value FROM json_each(?))', [JSON.stringify(forgotten)]],
    [
      `INSERT OR REPLACE INTO legs (key, answer, computed_at)
       SELECT value ->> 0, value ->> 1, ? FROM json_each(?)`,
      [Date.now(), JSON.stringify(saved.map(([key, answer]) => [key, writeStoredLeg(answer)]))],
    ],
  ]);
}
