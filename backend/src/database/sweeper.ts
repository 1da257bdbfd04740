import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Database } from './database.ts';

const EXPIRING_TABLES = [
  'sign_in_codes',
  'mailed_codes',
  'long_codes',
  'sessions',
  'sync_streams',
  'trip_invitations',
  'counted_invitations',
];
const EVERY_MS = 3_600_000;

/** Removes expired rows, at start and then hourly. No query depends on its having run. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly chores: (() => Promise<void>)[] = [];
  private timer?: NodeJS.Timeout;

  constructor(private readonly database: Database) {}

  /** For what takes more than one DELETE to remove. */
  add(chore: () => Promise<void>): void {
    this.chores.push(chore);
  }

  onApplicationBootstrap(): Promise<void> {
    this.timer = setInterval(() => this.sweep(), EVERY_MS).unref();
    return this.sweep();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async sweep(): Promise<void> {
    try {
      for (const table of EXPIRING_TABLES) {
        await this.database.query(`DELETE FROM ${table} WHERE expires_at < now()`);
      }
      for (const chore of this.chores) {
        await chore();
      }
    } catch (err) {
      new Logger(Sweeper.name).warn({ err });
    }
  }
}
