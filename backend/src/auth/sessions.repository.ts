import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

const LAPSES_AT = `now() + interval '180 days'`;

interface SessionRow {
  sessionId: string;
  /** Null once the account is deleted. */
  userId: string | null;
  /** True once a day at most, so that checking a token is nearly always only a read. */
  needsRenewal: boolean;
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async add(tokenHash: string, userId: string): Promise<void> {
    await this.database.query(
      `INSERT INTO sessions (token_hash, user_id, expires_at)
       VALUES ($1, (SELECT id FROM users WHERE id = $2 FOR KEY SHARE), ${LAPSES_AT})`,
      [tokenHash, userId],
    );
  }

  async find(tokenHash: string): Promise<SessionRow | undefined> {
    const { rows } = await this.database.query<SessionRow>(
      `SELECT id AS "sessionId", user_id AS "userId",
              expires_at < ${LAPSES_AT} - interval '1 day' AS "needsRenewal"
       FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
      [tokenHash],
    );
    return rows[0];
  }

  async renew(tokenHash: string): Promise<void> {
    await this.database.query(
      `UPDATE sessions SET expires_at = ${LAPSES_AT} WHERE token_hash = $1`,
      [tokenHash],
    );
  }

  async remove(userId: string, sessionId: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE user_id = $1 AND id = $2', [
      userId,
      sessionId,
    ]);
  }
}
