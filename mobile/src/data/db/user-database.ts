import { copyTrip } from '@sulear/core/sync';
import { newId } from '../../platform/ids';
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

/** Whatever tables there are, so none added later can be missed. */
async function tablesOf(db: Sqlite): Promise<string[]> {
  const tables = await db.select<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  return tables.map(({ name }) => name);
}

async function copyTable(from: Sqlite, to: Sqlite, table: string): Promise<void> {
  const rows = await from.select<object>(`SELECT * FROM "${table}"`);
  await to.write(
    rows.map((row): Statement => {
      const columns = Object.keys(row);
      return [
        `INSERT OR IGNORE INTO "${table}" (${columns.map(column => `"${column}"`)})
         VALUES (${columns.map(() => '?')})`,
        Object.values(row),
      ];
    }),
  );
}

/** The new account is on no trip but its own, so one that somebody else owns becomes a copy. */
function madeOwn(
  records: LocalRecord[],
  earlierId: string,
): { own: LocalRecord[]; copyIds: Record<string, string> } {
  const copyIds: Record<string, string> = {};
  const copies = records
    .filter(({ members, ownerId }) => members && ownerId !== earlierId)
    .flatMap(trip => {
      const itsRecords = records.filter(({ tripId }) => tripId === trip.id);
      return copyTrip(trip, itsRecords, (copyIds[trip.id] = newId()));
    });
  const own = [...records.filter(({ tripId }) => !copyIds[tripId]), ...copies].map(
    ({ ownerId, members, inherited, ...record }) => asPending(record),
  );
  return { own, copyIds };
}

/** Gives a user all that it lacks of an earlier account's file, with the records as its own and unsent. */
export async function copyUserDatabase(earlierId: string, userId: string): Promise<void> {
  await thenClose(await openUserDatabase(earlierId), async earlier =>
    thenClose(await openUserDatabase(userId), async db => {
      const held = new Set((await selectRecords(db)).map(record => record.id));
      const lacking = (await selectRecords(earlier)).filter(
        ({ id, gone }) => !gone && !held.has(id),
      );
      const { own, copyIds } = madeOwn(lacking, earlierId);
      // The clock comes too, or stamps that it has already corrected would be shifted again.
      const progress = { ...(await selectProgress(earlier)), cursor: null, syncedAt: null };
      await db.write([
        putRecords(own),
        putProgress({ ...progress, copyIds: { ...progress.copyIds, ...copyIds } }),
      ]);
      for (const table of await tablesOf(earlier)) {
        if (table !== 'records') {
          await copyTable(earlier, db, table);
        }
      }
    }),
  );
}

/** SQLite zeroes the pages of the dropped tables. */
export async function eraseUserDatabase(userId: string): Promise<void> {
  await thenClose(await openFile(userId), async db =>
    db.write([
      ...(await tablesOf(db)).map((table): Statement => [`DROP TABLE IF EXISTS "${table}"`]),
      ['PRAGMA user_version = 0'],
    ]),
  );
}
