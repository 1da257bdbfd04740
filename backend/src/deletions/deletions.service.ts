import {
  Inject,
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Database } from '../database/database.ts';
import { SETTINGS, SettingsError, type Settings } from '../settings/settings.ts';
import { appendDeletions } from './deletions-file.ts';
import { DeletionsRepository } from './deletions.repository.ts';

const EVERY_MS = 5_000;

/** Moves each deletion from the database to a file, where it survives the loss of that database. */
@Injectable()
export class DeletionsService implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private timer?: NodeJS.Timeout;
  private moving?: Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly deletions: DeletionsRepository,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await appendDeletions(this.settings.DELETIONS_FILE, []).catch(({ message }: Error) => {
      throw new SettingsError(`DELETIONS_FILE: cannot be written (${message})`);
    });
    this.timer = setInterval(
      () => (this.moving ??= this.move().finally(() => (this.moving = undefined))),
      EVERY_MS,
    ).unref();
  }

  async beforeApplicationShutdown(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all([this.moving, this.move()]);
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
      new Logger(DeletionsService.name).warn({ err });
    }
  }
}
