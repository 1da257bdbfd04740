import { openSqlite, type Sqlite } from '../platform/sqlite';
import { migrate } from './migrations';

/** Each account has its own file, so two people who share a phone never see each other's trips. */
export async function openUserDatabase(userId: string): Promise<Sqlite> {
  const db = await openSqlite(`user-${userId}.sqlite`);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
