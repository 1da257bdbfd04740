import type { Sqlite, Statement } from '../../platform/sqlite';

/** Entry N takes a file from version N to N + 1. A released entry is never edited: add one. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
       id TEXT PRIMARY KEY,
       kind TEXT NOT NULL,
       trip_id TEXT NOT NULL,
       updated_at INTEGER NOT NULL,
       body TEXT,
       sync_state TEXT NOT NULL CHECK (sync_state IN ('synced', 'pending')),
       rejection TEXT
     )`,
    `CREATE TABLE sync (id INTEGER PRIMARY KEY CHECK (id = 1), progress TEXT NOT NULL)`,
    `CREATE TABLE map_regions (id TEXT PRIMARY KEY, region TEXT NOT NULL)`,
    `CREATE TABLE map_places (id TEXT PRIMARY KEY, places TEXT NOT NULL)`,
    `CREATE TABLE legs (key TEXT PRIMARY KEY, answer TEXT NOT NULL, computed_at INTEGER NOT NULL)`,
  ],
];

export async function migrate(db: Sqlite): Promise<void> {
  const [row] = await db.select<{ version: number }>(
    'SELECT user_version AS version FROM pragma_user_version',
  );
  const version = row?.version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('The trips on this phone were saved by a newer version of the app.');
  }
  if (version < MIGRATIONS.length) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await db.write(steps.map((sql): Statement => [sql]));
  }
}
