import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Visitor } from './codes.repository.ts';

/** How long an unused code counts against its mailbox. */
export const REMEMBERED_SECONDS = 30 * 86_400;

export interface MailedCode {
  network: string;
  secondsAgo: number;
}

@Injectable()
export class MailedCodesRepository {
  constructor(private readonly database: Database) {}

  /** Counts one more and gives its id, unless `check` throws at the earlier ones, newest first. */
  add(
    { subject, mailbox, network }: Visitor,
    check: (earlier: MailedCode[]) => void,
  ): Promise<string> {
    return this.database.transaction(async sql => {
      await sql.query('SELECT pg_advisory_xact_lock(hashtext($1))', [mailbox]);
      const earlier = await sql.query<MailedCode>(
        `SELECT network, $2 - extract(epoch FROM expires_at - now())::float AS "secondsAgo"
         FROM mailed_codes WHERE mailbox = $1 AND expires_at > now() ORDER BY expires_at DESC`,
        [mailbox, REMEMBERED_SECONDS],
      );
      check(earlier.rows);
      const { rows } = await sql.query<{ id: string }>(
        `INSERT INTO mailed_codes (subject, mailbox, network, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(secs => $4)) RETURNING id`,
        [subject, mailbox, network, REMEMBERED_SECONDS],
      );
      return rows[0]!.id;
    });
  }

  async remove(id: string): Promise<void> {
    await this.database.query('DELETE FROM mailed_codes WHERE id = $1', [id]);
  }

  /** Only this address's: at some hosts an alias is another person, who must not renew its guesses. */
  async removeAll({ subject, mailbox }: Visitor): Promise<void> {
    await this.database.query('DELETE FROM mailed_codes WHERE mailbox = $1 AND subject = $2', [
      mailbox,
      subject,
    ]);
  }
}
