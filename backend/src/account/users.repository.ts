import { Injectable } from '@nestjs/common';
import type { User } from '@sulear/core/contract';
import { Database, type Sql } from '../database/database.ts';
import { isoTime } from '../database/iso-time.ts';

const USER = `id, display_name AS "displayName", email, ${isoTime('created_at')} AS "createdAt"`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findOrCreate(subject: string, email: string, displayName: string): Promise<User> {
    const { rows } = await this.database.query<User>(
      `INSERT INTO users (provider_subject, email, display_name) VALUES ($1, $2, $3)
       ON CONFLICT (provider_subject) DO UPDATE SET email = $2
       RETURNING ${USER}`,
      [subject, email, displayName],
    );
    return rows[0]!;
  }

  async findBy(column: 'id' | 'email', value: string): Promise<User | undefined> {
    const { rows } = await this.database.query<User>(
      `SELECT ${USER} FROM users WHERE ${column} = $1`,
      [value],
    );
    return rows[0];
  }

  /** The spelling that all aliases of an address share. It needs no account. */
  async mailboxOf(email: string): Promise<string> {
    const { rows } = await this.database.query<{ mailbox: string }>(
      'SELECT mailbox_of($1) AS mailbox',
      [email],
    );
    return rows[0]!.mailbox;
  }

  async rename(id: string, displayName: string): Promise<void> {
    await this.database.query('UPDATE users SET display_name = $2 WHERE id = $1', [
      id,
      displayName,
    ]);
  }

  /** The foreign keys take everything else of the user's with it. */
  async remove(sql: Sql, id: string): Promise<void> {
    await sql.query('DELETE FROM users WHERE id = $1', [id]);
  }
}
