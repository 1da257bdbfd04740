import { Inject, Injectable } from '@nestjs/common';
import { Database, type Sql } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';

/** Each table's columns for who made a row, and for the id that tells a resend. */
const COUNTED = {
  posts: { by: 'author_id', key: 'id' },
  replies: { by: 'author_id', key: 'id' },
  reports: { by: 'reporter_id', key: 'coalesce(post_id, reply_id)' },
};

interface Posting {
  table: keyof typeof COUNTED;
  userId: string;
  id: string;
}

/**
 * Limits what the accounts of one mailbox add in any 24 hours. It counts the rows themselves, so
 * a resend or a refusal costs nothing, and a deleted account leaves no count behind.
 */
@Injectable()
export class PostingLimitRepository {
  private readonly perDay: number;

  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.perDay = settings.POSTS_PER_EMAIL_PER_DAY;
  }

  /** Runs `write` in a transaction, or refuses. */
  async within<Result>(posting: Posting, write: (sql: Sql) => Promise<Result>): Promise<Result> {
    // Checked before the lock too, so that a flood past the limit holds no connection waiting.
    await this.check(this.database, posting);
    return this.database.transaction(async sql => {
      await sql.query('SELECT pg_advisory_xact_lock(hashtext(mailbox)) FROM users WHERE id = $1', [
        posting.userId,
      ]);
      await this.check(sql, posting);
      return write(sql);
    });
  }

  private async check(sql: Sql, { table, userId, id }: Posting): Promise<void> {
    if (this.perDay === 0) {
      return;
    }
    const { by, key } = COUNTED[table];
    const { rows } = await sql.query<{ retryAfterSeconds: number }>(
      `SELECT ceil(extract(epoch FROM created_at + interval '24 hours' - now()))::int
                AS "retryAfterSeconds"
       FROM ${table}
       WHERE ${by} IN (SELECT id FROM users WHERE mailbox = (SELECT mailbox FROM users WHERE id = $1))
         AND created_at > now() - interval '24 hours' AND ${key} <> $2
       ORDER BY created_at DESC OFFSET $3 LIMIT 1`,
      [userId, id, this.perDay - 1],
    );
    if (rows[0]) {
      throw new Refusal('rate_limited', `The limit is ${this.perDay} ${table} in 24 hours.`, {
        ...rows[0],
        limit: table,
      });
    }
  }
}
