import { runner } from 'node-pg-migrate';
import { packagePath } from '../settings/package-path.ts';

/** Copies of the API that start together wait for each other's lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: packagePath('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
