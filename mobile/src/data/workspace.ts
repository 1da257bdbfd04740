import type { Sqlite } from '../platform/sqlite';
import { RecordBook } from './db/record-book';
import { openUserDatabase } from './db/user-database';

/** What belongs to the signed-in user on this phone. */
export interface Workspace {
  userId: string;
  db: Sqlite;
  book: RecordBook;
}

type Detach = () => unknown;

/** Fills a store from the workspace and starts its jobs. Its result undoes both. */
export type Attach = (workspace: Workspace) => Detach | Promise<Detach>;

let current: Workspace | null = null;
const detachers: Detach[] = [];

export function workspace(): Workspace {
  if (!current) {
    throw new Error('Nobody is signed in.');
  }
  return current;
}

export async function openWorkspace(userId: string, stores: Attach[]): Promise<void> {
  await closeWorkspace();
  const db = await openUserDatabase(userId);
  detachers.push(() => db.close());
  current = { userId, db, book: await RecordBook.open(db) };
  for (const attach of stores) {
    detachers.push(await attach(current));
  }
}

export async function closeWorkspace(): Promise<void> {
  for (const detach of detachers.splice(0).reverse()) {
    await detach();
  }
  current = null;
}
