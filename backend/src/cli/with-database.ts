import type { Database } from '../database/database.ts';

/** Runs a command that needs no setting but DATABASE_URL. */
export async function withDatabase(work: (database: Database) => Promise<void>): Promise<void> {
  const { readSomeSettings } = await import('../settings/settings.ts');
  const settings = readSomeSettings(process.env, 'DATABASE_URL');
  const { Database } = await import('../database/database.ts');
  const database = new Database(settings);
  try {
    await database.onModuleInit();
    await work(database);
  } finally {
    await database.onApplicationShutdown();
  }
}
