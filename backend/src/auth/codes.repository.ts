import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export const CODE_MINUTES = 10;
export const LONG_CODE_HOURS = 24;
const ASKER_TRIES = 5;
/**
 * For a client with no id whose address has changed since it asked. One network cannot use them
 * all, so a stranger's guesses still leave it some.
 */
const TRIES_FROM_ELSEWHERE = 5;
const TRIES_PER_OTHER_NETWORK = 3;

/** Someone who is signing in, as the database knows them: every field is a hash. */
export interface Visitor {
  /** The e-mail address. */
  subject: string;
  /** Shared by all the aliases of that address. */
  mailbox: string;
  network: string;
  askerId?: string;
}

/** Locks a subject's codes in one order, so that parallel calls cannot deadlock. */
const OF_SUBJECT = 'id IN (SELECT id FROM sign_in_codes WHERE subject = $1 ORDER BY id FOR UPDATE)';

@Injectable()
export class CodesRepository {
  constructor(private readonly database: Database) {}

  async add(id: string, { subject, network, askerId }: Visitor, codeHash: string): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (id, subject, code_hash, asker, tried_from, tries_left, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, now() + make_interval(mins => $7))`,
      [id, subject, codeHash, askerId ?? network, askerId ? null : [], ASKER_TRIES, CODE_MINUTES],
    );
  }

  /**
   * Spends one of the visitor's tries on each live code, and ends the one that matches. It is one
   * statement, so that parallel guesses gain nothing.
   */
  async redeem({ subject, network, askerId }: Visitor, codeHash: string): Promise<boolean> {
    const isAsker = 'asker IN ($3, $4)';
    const { rows } = await this.database.query<{ matches: boolean }>(
      `UPDATE sign_in_codes SET
         tries_left = CASE WHEN ${isAsker} THEN tries_left - 1 ELSE tries_left END,
         tried_from = CASE WHEN ${isAsker} THEN tried_from ELSE array_append(tried_from, $3) END,
         expires_at = CASE WHEN code_hash = $2 THEN '-infinity' ELSE expires_at END
       WHERE ${OF_SUBJECT} AND expires_at > now() AND CASE
         WHEN ${isAsker} THEN tries_left > 0
         ELSE cardinality(tried_from) < $5 AND cardinality(array_positions(tried_from, $3)) < $6
       END
       RETURNING code_hash = $2 AS matches`,
      [subject, codeHash, network, askerId, TRIES_FROM_ELSEWHERE, TRIES_PER_OTHER_NETWORK],
    );
    return rows.some(row => row.matches);
  }

  /** Removes a code on which no try was spent. Returns whether there was one. */
  async withdraw(id: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'DELETE FROM sign_in_codes WHERE id = $1 AND tries_left = $2 AND tried_from[1] IS NULL',
      [id, ASKER_TRIES],
    );
    return rowCount === 1;
  }

  async removeAll({ subject }: Visitor): Promise<void> {
    await this.database.query(`DELETE FROM sign_in_codes WHERE ${OF_SUBJECT}`, [subject]);
    await this.database.query('DELETE FROM long_codes WHERE holder = $1', [subject]);
  }

  /**
   * Adds nothing, and returns false, while an earlier long code lasts. Made-up aliases share one,
   * which never takes the place of the code of an account or of the mailbox's plain address.
   */
  async addLong({ subject, mailbox }: Visitor, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `INSERT INTO long_codes (holder, code_hash, expires_at)
       SELECT CASE WHEN $1::text = $2 OR EXISTS (SELECT FROM users WHERE provider_subject = $1)
                   THEN $1 ELSE 'mailbox:' || $2 END,
              $3, now() + make_interval(hours => $4)
       ON CONFLICT (holder) DO UPDATE SET code_hash = $3, expires_at = excluded.expires_at
       WHERE long_codes.expires_at <= now()`,
      [subject, mailbox, codeHash, LONG_CODE_HOURS],
    );
    return rowCount === 1;
  }

  /** Returns whether there was such a code. It is too long to guess, so tries are not counted. */
  async takeLong(codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'DELETE FROM long_codes WHERE code_hash = $1 AND expires_at > now()',
      [codeHash],
    );
    return rowCount === 1;
  }
}
