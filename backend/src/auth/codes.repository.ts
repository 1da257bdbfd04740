import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;

@Injectable()
export class CodesRepository {
  constructor(private readonly database: Database) {}

  /** Replaces any earlier code of the subject. */
  async put(subject: string, codeHash: string): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (subject, code_hash, tries_left, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4))
       ON CONFLICT (subject) DO UPDATE
       SET code_hash = $2, tries_left = $3, expires_at = excluded.expires_at`,
      [subject, codeHash, CODE_TRIES, CODE_MINUTES],
    );
  }

  /** Spends one try, or all on a match. One statement, so that parallel guesses gain nothing. */
  async redeem(subject: string, codeHash: string): Promise<boolean> {
    const { rows } = await this.database.query<{ matches: boolean }>(
      `UPDATE sign_in_codes
       SET tries_left = CASE WHEN code_hash = $2 THEN 0 ELSE tries_left - 1 END
       WHERE subject = $1 AND tries_left > 0 AND expires_at > now()
       RETURNING code_hash = $2 AS matches`,
      [subject, codeHash],
    );
    return rows[0]?.matches ?? false;
  }

  async remove(subject: string): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE subject = $1', [subject]);
  }
}
