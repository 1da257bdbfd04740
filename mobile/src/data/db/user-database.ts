import { openSqlite, type Sqlite, type Statement } from '../../platform/sqlite';
import { migrate } from './migrations';
import { asPending, putRecords, selectRecords, type LocalRecord } from './record-queries';
import { putProgress, selectProgress } from './sync-queries';

/** Each account has its own file, so two people who share a phone never see each other's trips. */
function openFile(userId: string): Promise<Sqlite> {
  return openSqlite(`user-${userId}.sqlite`);
}

async function thenClose<Result>(
  db: Sqlite,
  work: (db: Sqlite) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

export async function openUserDatabase(userId: string): Promise<Sqlite> {
  const db = await openFile(userId);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}

export async function readUserRecords(userId: string): Promise<LocalRecord[]> {
  return thenClose(await openUserDatabase(userId), selectRecords);
}

/** Gives a user those of an earlier account's records that it lacks, as its own and unsent. */
export async function copyUserRecords(earlierId: string, userId: string): Promise<void> {
  const [records, { clock }] = await thenClose(
    await openUserDatabase(earlierId),
    async db => [await selectRecords(db), await selectProgress(db)] as const,
  );
  await thenClose(await openUserDatabase(userId), async db => {
    const held = new Set((await selectRecords(db)).map(record => record.id));
    const lacking = records
      .filter(({ id, gone }) => !gone && !held.has(id))
      .map(record =>
        asPending(record.ownerId === earlierId ? { ...record, ownerId: userId } : record),
      );
    // The clock comes too, or stamps that it has already corrected would be shifted again.
    await db.write([putRecords(lacking), putProgress({ ...(await selectProgress(db)), clock })]);
  });
}

/** Drops whatever tables there are, so none added later can be missed. SQLite zeroes their pages. */
export async function eraseUserDatabase(userId: string): Promise<void> {
  await thenClose(await openFile(userId), async db => {
    const tables = await db.select<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
    );
    await db.write([
      ...tables.map(({ name }): Statement => [`DROP TABLE IF EXISTS "${name}"`]),
      ['PRAGMA user_version = 0'],
    ]);
  });
}
