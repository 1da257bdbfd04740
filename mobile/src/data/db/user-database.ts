import { openSqlite, type Sqlite, type Statement } from '../../platform/sqlite';
import { migrate } from './migrations';
import { asPending, putRecords, selectRecords, type LocalRecord } from './record-queries';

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

/** Adds those that the user lacks, as unsent. */
export async function addUserRecords(userId: string, records: LocalRecord[]): Promise<void> {
  await thenClose(await openUserDatabase(userId), async db => {
    const held = new Set((await selectRecords(db)).map(record => record.id));
    await db.write([putRecords(records.filter(record => !held.has(record.id)).map(asPending))]);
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
