import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { startPostgres, type PostgresOptions } from '../../dev/stack/postgres.ts';
import { tempDir } from './temp-dir.ts';

/** A throwaway cluster. `restart` brings it back at the same address after `stop` or `kill`. */
export async function startCluster(options?: PostgresOptions) {
  const dir = tempDir('postgres');
  let server = await startPostgres(dir.path, options);
  return {
    url: server.url,
    stop: () => server.stop(),
    kill: () => server.kill(),
    async restart() {
      await server.stop();
      server = await startPostgres(dir.path, { ...options, port: server.port });
    },
    async remove() {
      await server.stop();
      dir.remove();
    },
  };
}

/**
 * An empty database in the test run's cluster. Outside Vitest it gets a cluster of its own, which
 * writes to disk as production does, so that benchmarks are fair.
 */
export async function createDatabase(): Promise<{ url: string; remove(): Promise<unknown> }> {
  const clusterUrl = process.env.TEST_CLUSTER_URL;
  if (!clusterUrl) {
    return startCluster();
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(clusterUrl, `CREATE DATABASE ${name}`);
  return {
    url: new URL(name, clusterUrl).href,
    remove: () => query(clusterUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** The rows of one statement, on a connection of its own. */
export async function query(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}
