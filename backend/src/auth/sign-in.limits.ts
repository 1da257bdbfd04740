import { Inject, Injectable } from '@nestjs/common';
import type { QueryConfig } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Database } from '../database/database.ts';
import { clientOf, spend } from '../http/rate-limit.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { digest } from './digest.ts';

const HOUR_SECONDS = 3600;

/** The limits that guard sign-in. They are counted in the database, so they hold across copies. */
@Injectable()
export class SignInLimits {
  private readonly perClient: RateLimiterPostgres;
  private readonly perEmail: RateLimiterPostgres[];

  constructor(database: Database, @Inject(SETTINGS) settings: Settings) {
    const limiter = (keyPrefix: string, points: number, hours: number): RateLimiterPostgres =>
      new RateLimiterPostgres({
        storeClient: { query: ({ text, values }: QueryConfig) => database.query(text, values) },
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix,
        points,
        duration: hours * HOUR_SECONDS,
      });
    this.perClient = limiter('client', settings.SIGN_INS_PER_ADDRESS_PER_HOUR, 1);
    this.perEmail = [
      limiter('hour', settings.CODES_PER_EMAIL_PER_HOUR, 1),
      limiter('day', settings.CODES_PER_EMAIL_PER_DAY, 24),
    ];
  }

  countCall(ip: string): Promise<void> {
    return spend(this.perClient, digest(clientOf(ip)));
  }

  async countCode(subject: string): Promise<void> {
    for (const limiter of this.perEmail) {
      await spend(limiter, subject);
    }
  }

  /** A mail outage must not lock out those who kept trying. */
  async refundCode(subject: string): Promise<void> {
    await Promise.all(this.perEmail.map(limiter => limiter.reward(subject)));
  }

  /** Only codes that nobody used count against an address. */
  async forgetCodes(subject: string): Promise<void> {
    await Promise.all(this.perEmail.map(limiter => limiter.delete(subject)));
  }
}
