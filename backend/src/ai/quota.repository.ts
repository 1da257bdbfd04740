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
  reserve(userId: string, period: string, limit: number): Promise<number | 'spent' | 'noUser'> {
    return this.database.transaction(async sql => {
      const user = await sql.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
      if (!user.rowCount) {
        return 'noUser';
      }
      await sql.query(
        `DELETE FROM draft_counts
         WHERE user_id = $1 AND period <> 'free' AND $2 <> 'free' AND period < $2`,
        [userId, period],
      );
      const { rows } = await sql.query<{ used: number }>(
        `INSERT INTO draft_counts AS counts (user_id, period, used) VALUES ($1, $2, 1)
         ON CONFLICT (user_id, period) DO UPDATE SET used = counts.used + 1 WHERE counts.used < $3
         RETURNING used`,
        [userId, period, limit],
      );
      return rows[0]?.used ?? 'spent';
    });
  }

  async giveBack(userId: string, period: string): Promise<void> {
    await this.database.query(
      'UPDATE draft_counts SET used = used - 1 WHERE user_id = $1 AND period = $2',
      [userId, period],
    );
  }
}
