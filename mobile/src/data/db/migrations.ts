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
  [
    'ALTER TABLE records RENAME TO records_in_columns',
    'CREATE TABLE records (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
    `INSERT INTO records (id, record)
     SELECT id, json_patch(
       json_object(
         'id', id, 'kind', kind, 'tripId', trip_id, 'updatedAt', updated_at,
         'deleted', json(iif(body IS NULL, 'true', 'false')),
         'body', json_remove(body, '$.streetDetail'),
         'syncState', sync_state, 'rejection', json(rejection)),
       CASE
         WHEN sync_state = 'pending' AND body IS NOT NULL THEN '{"ownWork": true}'
         WHEN sync_state = 'synced' AND body IS NULL AND kind = 'trip' THEN '{"gone": "erased"}'
         ELSE '{}'
       END)
     FROM records_in_columns`,
    // Version 1 dropped a trip's content as soon as it was deleted. If that delete is unsent, an
    // unreadable cursor makes the phone start over, and fetch the content for Recently deleted.
    `UPDATE sync SET progress = json_set(progress, '$.cursor', 'start over')
     WHERE EXISTS (SELECT 1 FROM records_in_columns
                   WHERE sync_state = 'pending' AND body IS NULL AND kind = 'trip')`,
    'DROP TABLE records_in_columns',
    'CREATE TABLE ways (ends TEXT PRIMARY KEY, key TEXT NOT NULL, answers TEXT NOT NULL)',
  ],
  [
    `CREATE TABLE road_cells (
       build TEXT NOT NULL,
       cell INTEGER NOT NULL,
       bytes BLOB NOT NULL,
       PRIMARY KEY (build, cell)
     )`,
  ],
  [
    `CREATE TABLE place_index (
       key INTEGER NOT NULL,
       page INTEGER NOT NULL,
       json TEXT NOT NULL,
       PRIMARY KEY (key, page)
     )`,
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
