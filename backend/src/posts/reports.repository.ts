import { Injectable } from '@nestjs/common';
import { Database, type Sql } from '../database/database.ts';

@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Hides the post when reports from `hideAt` mailboxes stand against it. A mailbox whose report
   * was dismissed never counts again. `sql` is a transaction.
   */
  async add(sql: Sql, postId: string, reporterId: string, hideAt: number): Promise<void> {
    // The lock lets reports that arrive together count each other.
    await sql.query(
      `INSERT INTO reports (post_id, reporter_id)
       SELECT posts.id, users.id FROM users, posts WHERE posts.id = $1 AND users.id = $2
       FOR KEY SHARE OF users FOR NO KEY UPDATE OF posts
       ON CONFLICT DO NOTHING`,
      [postId, reporterId],
    );
    await sql.query(
      `WITH standing AS (
         SELECT FROM reports JOIN users ON users.id = reporter_id
         WHERE post_id = $1 GROUP BY mailbox HAVING NOT bool_or(dismissed)
       )
       UPDATE posts SET hidden = true WHERE id = $1 AND $2 <= (SELECT count(*) FROM standing)`,
      [postId, hideAt],
    );
  }

  /** Shows the post again and sets its reports aside. Returns whether there is such a post. */
  async dismiss(postId: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `WITH dismissed AS (UPDATE reports SET dismissed = true WHERE post_id = $1)
       UPDATE posts SET hidden = false WHERE id = $1`,
      [postId],
    );
    return rowCount === 1;
  }
}
