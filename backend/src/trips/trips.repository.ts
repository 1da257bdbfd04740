import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/database.ts';
import { visibleTripId, type Membership } from './members.repository.ts';

const RECORD_COUNT = '(SELECT count(*)::integer FROM records WHERE trip_key = $1) AS count';

/**
 * SQL for one probe of the index. Under EXISTS or LIMIT, a planner with no statistics hopes for an
 * early match and reads the whole table instead.
 */
function recordsWithId(id: string): string {
  return `LATERAL (SELECT trip_key FROM records WHERE id = ${id} OFFSET 0)`;
}

@Injectable()
export class TripsRepository {
  /** Gives the key of each, by id. */
  async create(sql: Sql, ownerId: string, tripIds: string[]): Promise<[string, number][]> {
    const { rows } = await sql.query<{ id: string; key: number }>(
      `WITH named AS (
         SELECT id, nextval(pg_get_serial_sequence('trips', 'key')) AS key
         FROM unnest($2::uuid[]) AS id),
       created AS (INSERT INTO trips (key, owner_id) SELECT key, $1 FROM named)
       INSERT INTO trip_members (user_id, trip_id, trip_key) SELECT $1, id, key FROM named
       RETURNING trip_id AS id, trip_key::float8 AS key`,
      [ownerId, tripIds],
    );
    return rows.map(({ id, key }) => [id, key]);
  }

  async setErasure(sql: Sql, tripKey: number, erasesAt: number | undefined): Promise<void> {
    await sql.query('UPDATE trips SET erases_at = $2 WHERE key = $1', [
      tripKey,
      erasesAt && new Date(erasesAt),
    ]);
  }

  /** Lists the members afresh, and gives the trip's record a new revision so that phones pull it. */
  async announceMembers(
    sql: Sql,
    { tripKey, tripId }: Membership,
    revision: number,
  ): Promise<void> {
    await sql.query(
      `WITH listed AS (
         UPDATE trips SET members = (
           SELECT json_agg(json_build_object('userId', id, 'displayName', display_name)
                           ORDER BY joined_revision)
           FROM trip_members JOIN users ON id = user_id
           WHERE trip_key = $1 AND gone IS NULL HAVING count(*) > 1)
         WHERE key = $1)
       UPDATE records SET revision = $3 WHERE id = $2 AND trip_key = $1`,
      [tripKey, tripId, revision],
    );
  }

  /** Those of the record ids that any of the accounts has in a trip. */
  async idsHeldBy(sql: Sql, userIds: string[], ids: string[]): Promise<string[]> {
    const { rows } = await sql.query<{ id: string }>(
      `SELECT DISTINCT wanted AS id
       FROM unnest($2::uuid[]) AS wanted, ${recordsWithId('wanted')} AS found
       WHERE EXISTS (
         SELECT FROM unnest($1::uuid[]) AS holder
         WHERE ${visibleTripId('holder', 'found.trip_key')} IS NOT NULL OFFSET 0)`,
      [userIds, ids],
    );
    return rows.map(({ id }) => id);
  }

  /** Whether any of the trip's record ids is also in one of the account's trips. */
  async clashesWith(sql: Sql, tripKey: number, userId: string): Promise<boolean> {
    const { rowCount } = await sql.query(
      `SELECT FROM records AS own, ${recordsWithId('own.id')} AS found
       WHERE own.trip_key = $1 AND ${visibleTripId('$2', 'found.trip_key')} IS NOT NULL`,
      [tripKey, userId],
    );
    return Boolean(rowCount);
  }

  /** Gives how many records the trip has. */
  async handOver(sql: Sql, tripKey: number, heirId: string): Promise<number> {
    const { rows } = await sql.query<{ count: number }>(
      `UPDATE trips SET owner_id = $2, inherited = true WHERE key = $1 RETURNING ${RECORD_COUNT}`,
      [tripKey, heirId],
    );
    return rows[0]!.count;
  }

  /** Gives how many records went with it. */
  async remove(sql: Sql, tripKey: number): Promise<number> {
    const { rows } = await sql.query<{ count: number }>(
      `DELETE FROM trips WHERE key = $1 RETURNING ${RECORD_COUNT}`,
      [tripKey],
    );
    return rows[0]!.count;
  }
}
