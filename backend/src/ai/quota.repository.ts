import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

/** Counts a user's drafts in each period: `free`, or a subscriber's day. */
@Injectable()
export class QuotaRepository {
  constructor(private readonly database: Database) {}

  async used(userId: string, period: string): Promise<number> {
    const { rows } = await this.database.query<{ used: number }>(
      'SELECT used FROM draft_counts WHERE user_id = $1 AND period = $2',
      [userId, period],
    );
    return rows[0]?.used ?? 0;
  }

  /** Takes one draft under the user's lock, unless `limit` are taken, and gives the new count. */
  async reserve(
    userId: string,
    period: string,
    limit: number,
  ): Promise<number | 'spent' | 'noUser'> {
    const { rows } = await this.database.query<{ used: number | null }>(
      `WITH owner AS (
         SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE
       ), earlier_days AS (
         DELETE FROM draft_counts USING owner
         WHERE user_id = owner.id AND 'free' NOT IN (period, $2) AND period < $2
       ), taken AS (
         INSERT INTO draft_counts AS counts (user_id, period, used) SELECT id, $2, 1 FROM owner
         ON CONFLICT (user_id, period) DO UPDATE SET used = counts.used + 1 WHERE counts.used < $3
         RETURNING used
       )
       SELECT (SELECT used FROM taken) FROM owner`,
      [userId, period, limit],
    );
    return rows[0] ? (rows[0].used ?? 'spent') : 'noUser';
  }

  async giveBack(userId: string, period: string): Promise<void> {
    await this.database.query(
      'UPDATE draft_counts SET used = used - 1 WHERE user_id = $1 AND period = $2',
      [userId, period],
    );
  }
}
