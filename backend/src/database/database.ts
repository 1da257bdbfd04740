import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { migrate } from './migrate.ts';

/** What a repository runs its SQL on: the pool, or one transaction. */
export interface Sql {
  query<Row extends pg.QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

/** SQLSTATEs of a lost connection, a standby, a deadlock, a full server and a shutdown. */
const PASSING_FAULT = /^(08|25006|25P03|40|53|57|58)/;

/** A database that is away is a 503, which phones retry. A faulty statement stays an error. */
function rethrow(error: unknown): never {
  const isStatementFault =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !PASSING_FAULT.test(error.code ?? '');
  throw isStatementFault
    ? error
    : new Refusal('unavailable', 'The database is not answering.', { cause: error });
}

@Injectable()
export class Database implements Sql, OnModuleInit, OnApplicationShutdown {
  private readonly pool: pg.Pool;

  constructor(@Inject(SETTINGS) private readonly settings: Pick<Settings, 'DATABASE_URL'>) {
    this.pool = new pg.Pool({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 15_000,
      query_timeout: 15_000,
      // A copy of the API that vanishes must not keep a user's row locked.
      idle_in_transaction_session_timeout: 30_000,
    });
    // Without listeners, a connection that dies, idle or in use, would end the process.
    const logger = new Logger(Database.name);
    this.pool.on('error', () => undefined);
    this.pool.on('connect', client => client.on('error', err => logger.warn({ err })));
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
    return this.pool.query<Row>(text, values).catch(rethrow);
  }

  async transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect().catch(rethrow);
    const sql: Sql = { query: (text, values) => client.query(text, values).catch(rethrow) };
    let broken = false;
    try {
      // With no statistics yet, PostgreSQL takes longer to compile our queries than to run them.
      await sql.query('BEGIN; SET LOCAL jit = off');
      const result = await work(sql);
      await sql.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
