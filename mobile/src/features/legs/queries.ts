import type { Way } from '@sulear/core/contract';
import type { KnownLeg } from '@sulear/core/itinerary';
import { readStoredLeg, writeStoredLeg } from '@sulear/core/routing';
import type { Sqlite } from '../../platform/sqlite';

export type LegEntry = [key: string, answer: KnownLeg];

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
    [
      `DELETE FROM ways
       WHERE NOT EXISTS (SELECT 1 FROM legs WHERE legs.key BETWEEN ends AND ends || '~')`,
    ],
  ]);
}

/** The start of the key of every leg between the same two pins. */
function endsOf(key: string): string {
  return `${key.split(';', 2).join(';')};`;
}

export async function selectWays(db: Sqlite, key: string): Promise<Way[]> {
  const rows = await db.select<{ value: string }>(
    'SELECT value FROM ways, json_each(answers) WHERE ends = ? AND ways.key = ?',
    [endsOf(key), key],
  );
  return rows.map(({ value }) => readStoredLeg(value) as Way);
}

/** Two pins keep the ways last asked for between them, for as long as they have a leg. */
export function saveWays(db: Sqlite, key: string, ways: Way[]): Promise<void> {
  return db.write([
    [
      'INSERT OR REPLACE INTO ways (ends, key, answers) VALUES (?, ?, ?)',
      [endsOf(key), key, JSON.stringify(ways.map(writeStoredLeg))],
    ],
  ]);
}
