import { Inject, Injectable } from '@nestjs/common';
import type { QueryConfig } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Database } from '../database/database.ts';
import { clientOf, spend } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { digest } from './digest.ts';
import { REMEMBERED_SECONDS, type MailedCode } from './mailed-codes.repository.ts';

const HOUR_SECONDS = 3600;

/**
 * Beyond each limit, a few codes are kept for networks that have hardly asked. A stranger who uses
 * up the limit so leaves the owner some, and many strangers still cannot flood the mailbox.
 */
const RESERVED_CODES = 10;
const RESERVED_PER_NETWORK = 2;

/** The limits that guard sign-in. They are counted in the database, so they hold across copies. */
@Injectable()
export class SignInLimits {
  private readonly perClient: RateLimiterPostgres;
  private readonly perMailbox: { codes: number; seconds: number }[];

  constructor(database: Database, @Inject(SETTINGS) settings: Settings) {
    this.perClient = new RateLimiterPostgres({
      storeClient: { query: ({ text, values }: QueryConfig) => database.query(text, values) },
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: 'client',
      points: settings.SIGN_INS_PER_ADDRESS_PER_HOUR,
      duration: HOUR_SECONDS,
    });
    this.perMailbox = [
      { codes: settings.CODES_PER_EMAIL_PER_HOUR, seconds: HOUR_SECONDS },
      { codes: settings.CODES_PER_EMAIL_PER_DAY, seconds: 24 * HOUR_SECONDS },
      // Without this one, the small odds of each day would add up for a patient guesser.
      { codes: 2 * settings.CODES_PER_EMAIL_PER_DAY, seconds: REMEMBERED_SECONDS },
    ].filter(({ codes }) => codes > 0);
  }

  countCall(ip: string): Promise<void> {
    return spend(this.perClient, digest(clientOf(ip)));
  }

  /** Refuses `network` one more code for a mailbox that was sent `earlier`, newest first. */
  checkCode(network: string, earlier: MailedCode[]): void {
    const asked = earlier.filter(code => code.network === network).length;
    const reserved = asked < RESERVED_PER_NETWORK ? RESERVED_CODES : 0;
    const waits = this.perMailbox.map(
      ({ codes, seconds }) => seconds - (earlier[codes + reserved - 1]?.secondsAgo ?? seconds),
    );
    const retryAfterSeconds = Math.ceil(Math.max(0, ...waits));
    if (retryAfterSeconds > 0) {
      throw new Refusal(
        'rate_limited',
        'Too many codes were asked for this mailbox. Use the long code mailed to it, or wait.',
        { retryAfterSeconds, limit: 'codes' },
      );
    }
  }
}
