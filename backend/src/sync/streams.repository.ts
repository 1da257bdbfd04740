import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/database.ts';

// Forgetting a stream loses nothing: its phone is asked to send everything again.
const LAPSES_AT = `now() + interval '1 year'`;
const MAX_STREAMS_PER_USER = 1000;

/** Counts the answers given to each phone. */
@Injectable()
export class StreamsRepository {
  async open(sql: Sql, userId: string, streamId: string): Promise<void> {
    await sql.query(
      `WITH forgotten AS (
         DELETE FROM sync_streams WHERE user_id = $1 AND expires_at <= (
           SELECT expires_at FROM sync_streams WHERE user_id = $1
           ORDER BY expires_at DESC OFFSET $3 LIMIT 1))
       INSERT INTO sync_streams (user_id, id, exchanges, expires_at)
       VALUES ($1, $2, 1, ${LAPSES_AT})`,
      [userId, streamId, MAX_STREAMS_PER_USER - 1],
    );
  }

  /** The new count, or nothing if the phone has seen more exchanges than this database has. */
  async advance(
    sql: Sql,
    userId: string,
    streamId: string,
    seenExchanges: number,
  ): Promise<number | undefined> {
    const { rows } = await sql.query<{ exchanges: number }>(
      `UPDATE sync_streams SET exchanges = exchanges + 1, expires_at = ${LAPSES_AT}
       WHERE user_id = $1 AND id = $2 AND exchanges >= $3
       RETURNING exchanges::float8`,
      [userId, streamId, seenExchanges],
    );
    return rows[0]?.exchanges;
  }
}
