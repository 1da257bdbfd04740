import { Injectable } from '@nestjs/common';
import { Database, type Sql } from '../database/database.ts';
import type { Deletion } from './deletions-file.ts';

@Injectable()
export class DeletionsRepository {
  constructor(private readonly database: Database) {}

  /** Takes out those that the triggers have noted. */
  async take(sql: Sql): Promise<Deletion[]> {
    const { rows } = await sql.query<{ deletion: Deletion }>(
      `DELETE FROM deletions RETURNING json_strip_nulls(
         json_build_object('at', at, 'kind', kind, 'id', id, 'tripId', trip_id)) AS deletion`,
    );
    return rows.map(row => row.deletion);
  }

  /** Those that this database has yet to see. One who joined a trip again later stays in it. */
  async undone(deletions: Deletion[]): Promise<Deletion[]> {
    const { rows } = await this.database.query<{ value: Deletion }>(
      `SELECT value FROM jsonb_array_elements($1),
         jsonb_to_record(value) AS given (at timestamptz, kind text, id uuid, "tripId" uuid)
       WHERE CASE given.kind
         WHEN 'post' THEN EXISTS (SELECT FROM posts WHERE id = given.id)
         WHEN 'reply' THEN EXISTS (SELECT FROM replies WHERE id = given.id)
         ELSE EXISTS (SELECT FROM users WHERE id = given.id) AND NOT EXISTS (
           SELECT FROM trip_members WHERE user_id = given.id AND trip_id = given."tripId"
             AND (gone IS NOT NULL OR joined_at > given.at))
       END`,
      [JSON.stringify(deletions)],
    );
    return rows.map(row => row.value);
  }

  /**
   * Ends the sessions, codes and invitations, since any may have been revoked after the backup. Gives
   * how many sessions ended. A deleted account's stay, to tell its phones that it is gone.
   */
  async endWaysIn(): Promise<number> {
    const { rowCount } = await this.database.query(
      `WITH short AS (DELETE FROM sign_in_codes), long AS (DELETE FROM long_codes),
         invitations AS (DELETE FROM trip_invitations)
       DELETE FROM sessions WHERE user_id IS NOT NULL`,
    );
    return rowCount ?? 0;
  }
}
