import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { migrate } from './migrate.ts';

/** What a repository runs its SQL on: the pool, or one transaction. */
export interface Sql {
  query<Row extends pg.QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

@Injectable()
export class Database implements Sql, OnModuleInit, OnApplicationShutdown {
  private readonly pool: pg.Pool;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    this.pool = new pg.Pool({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 10_000,
    });
    // Without listeners, a connection that dies, idle or in use, would end the process.
    const logger = new Logger(Database.name);
    this.pool.on('error', () => undefined);
    this.pool.on('connect', client => client.on('error', error => logger.warn(error.message)));
  }

  onModuleInit(): Promise<void> {
    return migrate(this.settings.DATABASE_URL);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  query<Row extends pg.QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(text, values);
  }

  async transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let broken = false;
    try {
      await client.query('BEGIN');
      const result = await work(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
