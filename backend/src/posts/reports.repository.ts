import { Injectable } from '@nestjs/common';
import { REPORTS_TO_HIDE } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import { REPORTED_AS, type WritingTable } from './writing.repository.ts';

@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Hides the post or reply when reports from `REPORTS_TO_HIDE` mailboxes stand against it. A mailbox
   * whose report was dismissed never counts again. `sql` is a transaction.
   */
  async add(sql: Sql, table: WritingTable, id: string, reporterId: string): Promise<void> {
    const column = REPORTED_AS[table];
    // The lock lets reports that arrive together count each other.
    await sql.query(
      `INSERT INTO reports (${column}, reporter_id)
       SELECT ${table}.id, users.id FROM users, ${table} WHERE ${table}.id = $1 AND users.id = $2
       FOR KEY SHARE OF users FOR NO KEY UPDATE OF ${table}
       ON CONFLICT DO NOTHING`,
      [id, reporterId],
    );
    await sql.query(
      `WITH standing AS (
         SELECT FROM reports JOIN users ON users.id = reporter_id
         WHERE ${column} = $1 GROUP BY mailbox HAVING NOT bool_or(dismissed)
       )
       UPDATE ${table} SET hidden = true WHERE id = $1 AND $2 <= (SELECT count(*) FROM standing)`,
      [id, REPORTS_TO_HIDE],
    );
  }

  /** Shows the post or reply again and sets its reports aside. Returns whether there is one. */
  async dismiss(table: WritingTable, id: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `WITH dismissed AS (UPDATE reports SET dismissed = true WHERE ${REPORTED_AS[table]} = $1)
       UPDATE ${table} SET hidden = false WHERE id = $1`,
      [id],
    );
    return rowCount === 1;
  }
}
