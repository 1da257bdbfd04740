import {
  Inject,
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Database } from '../database/database.ts';
import {
  DEFAULT_DELETIONS_FILE,
  SETTINGS,
  SettingsError,
  type Settings,
} from '../settings/settings.ts';
import { appendDeletions } from './deletions-file.ts';
import { DeletionsRepository } from './deletions.repository.ts';

const EVERY_MS = 5_000;

/** Moves each deletion from the database to a file, where it survives the loss of that database. */
@Injectable()
export class DeletionsService implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(DeletionsService.name);
  private timer?: NodeJS.Timeout;
  private moving?: Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly deletions: DeletionsRepository,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const file = this.settings.DELETIONS_FILE;
    try {
      await appendDeletions(file, []);
    } catch (error) {
      const problem = `DELETIONS_FILE: cannot be written (${(error as Error).message})`;
      if (file !== DEFAULT_DELETIONS_FILE) {
        throw new SettingsError(problem);
      }
      // A read-only working folder is a sound set-up, and must not keep travellers from syncing.
      return this.logger.warn(`${problem}. Deletions wait in the database until it is set.`);
    }
    this.timer = setInterval(
      () => (this.moving ??= this.move().finally(() => (this.moving = undefined))),
      EVERY_MS,
    ).unref();
  }

  async beforeApplicationShutdown(): Promise<void> {
    if (this.timer) {
      clearInterval(this.timer);
      await Promise.all([this.moving, this.move()]);
    }
  }

  /** What cannot be written now stays in the database for the next try. */
  private async move(): Promise<void> {
    try {
      await this.database.transaction(async sql => {
        const taken = await this.deletions.take(sql);
        if (taken.length > 0) {
          await appendDeletions(this.settings.DELETIONS_FILE, taken);
        }
      });
    } catch (err) {
      this.logger.warn({ err });
    }
  }
}
