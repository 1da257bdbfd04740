import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { packagePath } from '../settings/package-path.ts';
import { SettingsError } from '../settings/settings.ts';

/** Copies of the API that start together wait for each other's lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  // Not from the pool, whose time limits would cut a long migration short.
  const dbClient = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
  });
  await dbClient.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  try {
    await runner({
      dbClient,
      dir: packagePath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    await dbClient.end();
  }
}
